import { useQueryClient } from '@tanstack/react-query';
import { useSession } from '@/contexts/session';
import { hasStatus } from '@/lib/apiError';
import { cacheSavedRow, evictDeletedRow } from '@/lib/cache/cacheUpdates';
import type { ApiRequest } from '@/types/apiClient';
import type { Collection, StoredRow } from '@domain/collection';

interface RowWrites<Fields, Row> {
  createRow(id: string, fields: Fields): Promise<Row>;
  updateRow(id: string, changes: Partial<Fields>): Promise<Row>;
  deleteRow(id: string): Promise<void>;
}

/** Sends a write immediately and, on success, applies it to the cache. Nothing is queued. */
export function useRowWrites<Fields extends object, Row extends StoredRow>(
  collection: Collection<Fields, Row>,
): RowWrites<Fields, Row> {
  const { sendRequest } = useSession();
  const queryClient = useQueryClient();
  const { path } = collection;

  async function saveRow(request: ApiRequest): Promise<Row> {
    const row = await sendRequest<Row>(request);
    cacheSavedRow(queryClient, collection, row);
    return row;
  }

  async function deleteRow(id: string): Promise<void> {
    try {
      await sendRequest({ method: 'DELETE', path: `${path}/${id}` });
    } catch (error) {
      // A retry after a lost response finds the row already deleted.
      if (!hasStatus(error, 404)) throw error;
    }
    evictDeletedRow(queryClient, collection, id);
  }

  return {
    createRow: (id, fields) => saveRow({ method: 'POST', path, body: { ...fields, id } }),
    updateRow: (id, changes) => saveRow({ method: 'PATCH', path: `${path}/${id}`, body: changes }),
    deleteRow,
  };
}
