import { randomUUID } from 'node:crypto';
import type { ApiRequest } from '@/types/apiClient';
import { appointmentCollection } from '@domain/appointment';
import { buildSaveSchema, pageQuerySchema, type Collection } from '@domain/collection';
import { getWorldwideDays } from '@domain/days';
import { UNKNOWN_HORSE_MESSAGE } from '@domain/fields';
import { healthRecordCollection } from '@domain/healthRecord';
import { horseCollection } from '@domain/horse';
import { recurringReminderCollection } from '@domain/recurringReminder';
import { trainingSessionCollection } from '@domain/trainingSession';
import type { TestResponse } from '../support/transport';
import { parseOrReject, rejectAsNotFound, rejectFields } from './responses';

const COLLECTIONS: Collection[] = [
  horseCollection,
  healthRecordCollection,
  trainingSessionCollection,
  appointmentCollection,
  recurringReminderCollection,
];

/** The REST collections of one user. */
export class FakeCollections {
  private readonly tables = new Map(
    COLLECTIONS.map((collection) => [collection, new Map<string, any>()]),
  );
  private lastWriteTime = 0;

  constructor(private readonly ownerId: string) {}

  handle({ method, path, query = {}, body = {} }: ApiRequest): TestResponse {
    const [, name, id, ...extraSegments] = path.split('/');
    const collection = COLLECTIONS.find((candidate) => candidate.path === `/${name}`);
    if (!collection || extraSegments.length > 0) rejectAsNotFound();
    if (!id) return method === 'GET' ? this.list(collection, query) : this.create(collection, body);

    const row = this.getTable(collection).get(id) ?? rejectAsNotFound();
    if (method === 'GET') return { status: 200, body: row };
    if (method === 'PATCH')
      return { status: 200, body: this.save(collection, id, { ...row, ...body }) };
    return this.delete(collection, id);
  }

  private getTable(collection: Collection) {
    return this.tables.get(collection)!;
  }

  private list(collection: Collection, query) {
    const filters = parseOrReject(collection.filtersSchema, query);
    const { limit, cursor } = parseOrReject(pageQuerySchema, {
      ...query,
      limit: query.limit?.toString(),
    });
    const compareRows = (first, second) => collection.compareRows(first, second, filters);
    const rows = [...this.getTable(collection).values()]
      .filter((row) => collection.matchesFilters(row, filters))
      .filter((row) => !cursor || compareRows(row, JSON.parse(cursor)) > 0)
      .sort(compareRows);
    const nextCursor = rows.length > limit ? JSON.stringify(rows[limit - 1]) : null;
    return { status: 200, body: { items: rows.slice(0, limit), nextCursor } };
  }

  private create(collection: Collection, body) {
    const id = body.id ?? randomUUID();
    const status = this.getTable(collection).has(id) ? 200 : 201;
    const row = this.save(collection, id, { ...collection.defaults, ...body });
    const recheckedRecord = this.getTable(collection).get(row.recheckOfId);
    if (recheckedRecord?.followUpDate) recheckedRecord.followUpDoneAt ??= row.createdAt;
    return { status, body: row };
  }

  private save(collection: Collection, id: string, input: object) {
    const previous = this.getTable(collection).get(id);
    const context = { getPossibleDays: getWorldwideDays, previous };
    const fields: any = parseOrReject(buildSaveSchema(collection, context), input);
    if (fields.horseId && !this.getTable(horseCollection).has(fields.horseId)) {
      rejectFields({ horseId: UNKNOWN_HORSE_MESSAGE });
    }

    // Strictly increasing, so that creation order holds under a frozen clock.
    this.lastWriteTime = Math.max(Date.now(), this.lastWriteTime + 1);
    const updatedAt = new Date(this.lastWriteTime).toISOString();
    const row = {
      id,
      ownerId: this.ownerId,
      createdAt: updatedAt,
      ...(collection === horseCollection && { photoFileId: null }),
      ...previous,
      ...fields,
      updatedAt,
    };
    this.getTable(collection).set(id, row);
    return row;
  }

  private delete(collection: Collection, id: string) {
    this.getTable(collection).delete(id);
    for (const table of this.tables.values()) {
      for (const row of table.values()) {
        if (row.horseId === id) table.delete(row.id);
      }
    }
    return { status: 204 };
  }
}
