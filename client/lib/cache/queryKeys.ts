import type { Collection, ListFilters } from '@domain/collection';

export type ListKey = [
  path: string,
  kind: 'list',
  filters: ListFilters,
  mode: 'paged' | 'complete',
];

export const REPORT_KEY_PREFIX = ['report'];

/** Starts the key of a query whose data has its own storage, and is not persisted with the cache. */
export const UNPERSISTED = 'unpersisted';

export function buildListKey(
  collection: Collection,
  filters: ListFilters,
  mode: ListKey[3],
): ListKey {
  return [collection.path, 'list', filters, mode];
}

export function buildListKeyPrefix(collection: Collection): string[] {
  return [collection.path, 'list'];
}

export function buildRowKey(collection: Collection, id: string): string[] {
  return [collection.path, 'row', id];
}

/** A report is data that the server derives from rows. Every write invalidates all reports. */
export function buildReportKey(path: string, query: object = {}): unknown[] {
  return [...REPORT_KEY_PREFIX, path, query];
}
