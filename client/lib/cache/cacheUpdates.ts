import type { Query, QueryClient } from '@tanstack/react-query';
import { appointmentCollection } from '@domain/appointment';
import type { Collection, ListFilters, StoredRow } from '@domain/collection';
import { healthRecordCollection } from '@domain/healthRecord';
import { horseCollection } from '@domain/horse';
import { recurringReminderCollection } from '@domain/recurringReminder';
import { trainingSessionCollection } from '@domain/trainingSession';
import { flattenList, removeFromList, upsertIntoList, type CachedList } from './listPatches';
import { buildListKeyPrefix, buildRowKey, REPORT_KEY_PREFIX, type ListKey } from './queryKeys';

const ENTRY_COLLECTIONS: Collection<object, StoredRow & { horseId: string }>[] = [
  healthRecordCollection,
  trainingSessionCollection,
  appointmentCollection,
  recurringReminderCollection,
];

function findListQueries(queryClient: QueryClient, collection: Collection): Query[] {
  return queryClient.getQueryCache().findAll({ queryKey: buildListKeyPrefix(collection) });
}

function patchLists<Row extends StoredRow>(
  queryClient: QueryClient,
  collection: Collection<object, Row>,
  patchList: (list: CachedList<Row>, filters: ListFilters) => CachedList<Row>,
): void {
  // A response that is in flight predates the write and would undo the patch.
  void queryClient.cancelQueries({ queryKey: buildListKeyPrefix(collection) });

  for (const { queryKey, state } of findListQueries(queryClient, collection)) {
    const list = state.data as CachedList<Row> | undefined;
    const [, , filters] = queryKey as ListKey;
    if (list) {
      queryClient.setQueryData(queryKey, patchList(list, filters), {
        updatedAt: state.dataUpdatedAt,
      });
    }
    // A refetch requests every loaded page in sequence, so a longer list relies on the patch.
    if (!list || list.pages.length === 1) {
      void queryClient.invalidateQueries({ queryKey, exact: true });
    }
  }
}

export function cacheSavedRow<Row extends StoredRow>(
  queryClient: QueryClient,
  collection: Collection<object, Row>,
  row: Row,
): void {
  const queryKey = buildRowKey(collection, row.id);
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueriesData({ queryKey }, row);

  patchLists(queryClient, collection, (list, filters) =>
    collection.matchesFilters(row, filters)
      ? upsertIntoList(list, row, (first, second) => collection.compareRows(first, second, filters))
      : removeFromList(list, ({ id }) => id === row.id),
  );
  void queryClient.invalidateQueries({ queryKey: REPORT_KEY_PREFIX });
}

export function evictDeletedRow(
  queryClient: QueryClient,
  collection: Collection,
  id: string,
): void {
  patchLists(queryClient, collection, (list) => removeFromList(list, (row) => row.id === id));
  if (collection === horseCollection) {
    for (const entries of ENTRY_COLLECTIONS) {
      patchLists(queryClient, entries, (list) => removeFromList(list, (row) => row.horseId === id));
    }
  }
  void queryClient.invalidateQueries({
    queryKey: REPORT_KEY_PREFIX,
    // A report about the deleted row would only return 404.
    predicate: ({ queryHash }) => !queryHash.includes(id),
  });
}

/** Returns the most recently loaded version of every row in the cached lists of `collection`. */
export function listCachedRows<Row extends StoredRow>(
  queryClient: QueryClient,
  collection: Collection<object, Row>,
): Row[] {
  const rows = findListQueries(queryClient, collection)
    .sort((first, second) => first.state.dataUpdatedAt - second.state.dataUpdatedAt)
    .flatMap(({ state }) => (state.data ? flattenList(state.data as CachedList<Row>) : []));
  return [...new Map(rows.map((row) => [row.id, row])).values()];
}
