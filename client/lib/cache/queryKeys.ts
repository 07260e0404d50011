import type { Collection, ListFilters } from '@domain/collection';

export type ListKey = [
  path: string,
  kind: 'list',
  filters: ListFilters,
  mode: 'paged' | 'complete',
];

export const REPORT_KEY_PREFIX = ['report'];
export const PROFILE_KEY = ['profile'];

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
