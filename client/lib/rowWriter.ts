import type { QueryClient } from '@tanstack/react-query';
import type { Collection, StoredRow } from '@domain/collection';
import { healthRecordCollection, type HealthRecord } from '@domain/healthRecord';
import { hasStatus } from './apiError';
import { cacheSavedRow, evictDeletedRow } from './cache/cacheUpdates';
import { predictParentUpdate } from './followUps/recheckEffects';
import type { RowChange } from './notifications/planInputs';
import type { Session } from './sessionManager';

export interface RowWriter<Fields, Row> {
  createRow(id: string, fields: Fields): Promise<Row>;
  updateRow(id: string, changes: Partial<Fields>): Promise<Row>;
  deleteRow(id: string): Promise<void>;
}

function listSideEffects(
  queryClient: QueryClient,
  change: RowChange,
  isCreate: boolean,
): RowChange[] {
  const { collection, id } = change;
  if (collection !== healthRecordCollection) return [];
  const row = change.row as HealthRecord | undefined;
  const parent = predictParentUpdate(queryClient, { id, row, isCreate });
  return parent ? [{ collection, id: parent.id, row: parent }] : [];
}

/** Sends each write immediately. On success, applies it to the cache and to the notifications. */
export function createRowWriter<Fields extends object, Row extends StoredRow>(
  { sendRequest, notifications }: Pick<Session, 'sendRequest' | 'notifications'>,
  queryClient: QueryClient,
  collection: Collection<Fields, Row>,
): RowWriter<Fields, Row> {
  const { path } = collection;

  function applyWrite(id: string, row: Row | undefined, isCreate = false): void {
    const change = { collection, id, row };
    const changes = [change, ...listSideEffects(queryClient, change, isCreate)];
    for (const { id: changedId, row: changedRow } of changes) {
      if (changedRow) cacheSavedRow<StoredRow>(queryClient, collection, changedRow);
      else evictDeletedRow(queryClient, collection, changedId);
    }
    void notifications?.reconcile(changes);
  }

  return {
    async createRow(id, fields) {
      const row = await sendRequest<Row>({ method: 'POST', path, body: { ...fields, id } });
      applyWrite(id, row, true);
      return row;
    },
    async updateRow(id, changes) {
      const row = await sendRequest<Row>({ method: 'PATCH', path: `${path}/${id}`, body: changes });
      applyWrite(id, row);
      return row;
    },
    async deleteRow(id) {
      try {
        await sendRequest({ method: 'DELETE', path: `${path}/${id}` });
      } catch (error) {
        // A retry after a lost response finds the row already deleted.
        if (!hasStatus(error, 404)) throw error;
      }
      applyWrite(id, undefined);
    },
  };
}
