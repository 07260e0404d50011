import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import type { ListFilters } from '@domain/collection';
import type { JsonStorage } from '../storage';
import { UNPERSISTED, type ListKey } from './queryKeys';

type PersistedQuery = PersistedClient['clientState']['queries'][number];

// Android fails to read an AsyncStorage entry larger than about 2 MB.
const MAX_CACHE_BYTES = 1_000_000;
const MAX_QUERY_COUNT = 80;
export const MAX_PERSISTED_PAGE_COUNT = 3;

/** True for the lists that the tabs open on, which must survive any amount of filtering. */
function isPrimaryList(queryKey: QueryKey): boolean {
  const [, kind, filters, mode] = queryKey as ListKey;
  if (kind !== 'list') return false;
  const isFiltered = Object.entries(filters).some(([name, value]) => name !== 'order' && value);
  return mode === 'complete' || !isFiltered;
}

// Lists and reports both have their filters at index 2.
function isSearch(queryKey: QueryKey): boolean {
  return Boolean((queryKey[2] as ListFilters | undefined)?.q);
}

function compareByPriority(first: PersistedQuery, second: PersistedQuery): number {
  return (
    Number(isPrimaryList(second.queryKey)) - Number(isPrimaryList(first.queryKey)) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

export function truncatePages<Page>(
  list: InfiniteData<Page>,
  pageCount: number,
): InfiniteData<Page> {
  return { pages: list.pages.slice(0, pageCount), pageParams: list.pageParams.slice(0, pageCount) };
}

/** Keeps the data of a query whose refetch failed, without the error. */
function compactQuery(query: PersistedQuery): PersistedQuery {
  const data =
    query.queryKey[1] === 'list'
      ? truncatePages(query.state.data as InfiniteData<unknown>, MAX_PERSISTED_PAGE_COUNT)
      : query.state.data;
  return {
    ...query,
    state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null },
  };
}

export function serializeCache(client: PersistedClient): string {
  const candidates = [...client.clientState.queries].sort(compareByPriority);
  const queries: PersistedQuery[] = [];
  let totalBytes = 0;
  for (const query of candidates.slice(0, MAX_QUERY_COUNT).map(compactQuery)) {
    const byteCount = new TextEncoder().encode(JSON.stringify(query)).length;
    if (totalBytes + byteCount > MAX_CACHE_BYTES) continue;
    totalBytes += byteCount;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

export function buildPersistOptions(
  storage: JsonStorage,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    maxAge: Infinity,
    persister: createAsyncStoragePersister({
      key: 'queryCache',
      storage: storage.textStorage,
      serialize: serializeCache,
    }),
    dehydrateOptions: {
      shouldDehydrateQuery: ({ queryKey, state }) =>
        state.data !== undefined && queryKey[0] !== UNPERSISTED && !isSearch(queryKey),
    },
  };
}
