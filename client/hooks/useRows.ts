import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useSession } from '@/contexts/session';
import { hasStatus } from '@/lib/apiError';
import { evictDeletedRow, listCachedRows } from '@/lib/cache/cacheUpdates';
import { flattenList, type CachedList } from '@/lib/cache/listPatches';
import { MAX_PERSISTED_PAGE_COUNT, truncatePages } from '@/lib/cache/persistence';
import { STALE_TIME_MS } from '@/lib/cache/queryClient';
import { buildListKey, buildRowKey } from '@/lib/cache/queryKeys';
import { fetchAllRows, fetchPage } from '@/lib/collectionRequests';
import type { Collection, ListFilters, StoredRow } from '@domain/collection';

export interface RowList<Row> {
  query: UseInfiniteQueryResult<Row[]>;
  /** Reloads the list from its first page. */
  refresh(): Promise<unknown>;
}

// A refetch requests every loaded page, so a list that is scrolled far does it less often.
const LONG_LIST_STALE_TIME_MS = 15 * 60_000;

/**
 * A list that loads one page at a time. `getTimeFilters` is called for each request and is not
 * part of the cache key, so a list that is relative to now is still there days later, offline.
 */
export function usePagedRows<Row extends StoredRow>(
  collection: Collection<object, Row>,
  filters: ListFilters,
  getTimeFilters?: () => ListFilters,
): RowList<Row> {
  const { sendRequest } = useSession();
  const queryClient = useQueryClient();
  const queryKey = buildListKey(collection, filters, 'paged');

  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) =>
      fetchPage(sendRequest, collection, {
        ...filters,
        ...getTimeFilters?.(),
        cursor: pageParam ?? undefined,
      }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenList<Row>,
    staleTime: ({ state }) =>
      !state.isInvalidated && (state.data?.pages.length ?? 0) > MAX_PERSISTED_PAGE_COUNT
        ? LONG_LIST_STALE_TIME_MS
        : STALE_TIME_MS,
    refetchOnReconnect: true,
  });

  function refresh(): Promise<unknown> {
    queryClient.setQueryData<CachedList<Row>>(queryKey, (list) => list && truncatePages(list, 1));
    return query.refetch();
  }

  return { query, refresh };
}

/** A list that is loaded completely or not at all. It is cached as a single page. */
export function useAllRows<Row extends StoredRow>(
  collection: Collection<object, Row>,
  filters: ListFilters = {},
): RowList<Row> {
  const { sendRequest } = useSession();
  const query = useInfiniteQuery({
    queryKey: buildListKey(collection, filters, 'complete'),
    queryFn: async () => ({
      items: await fetchAllRows(sendRequest, collection, filters),
      nextCursor: null,
    }),
    initialPageParam: null,
    getNextPageParam: () => null,
    select: flattenList<Row>,
  });
  return { query, refresh: query.refetch };
}

export function useRow<Row extends StoredRow>(
  collection: Collection<object, Row>,
  id: string,
): UseQueryResult<Row> {
  const { sendRequest } = useSession();
  const queryClient = useQueryClient();

  async function fetchRow(): Promise<Row> {
    try {
      const path = `${collection.path}/${encodeURIComponent(id)}`;
      return await sendRequest<Row>({ method: 'GET', path });
    } catch (error) {
      if (hasStatus(error, 404)) evictDeletedRow(queryClient, collection, id);
      throw error;
    }
  }

  return useQuery({
    queryKey: buildRowKey(collection, id),
    queryFn: fetchRow,
    // The lists are the durable cache. A row query only lives while a screen shows it.
    initialData: () => listCachedRows(queryClient, collection).find((row) => row.id === id),
    initialDataUpdatedAt: 0,
    gcTime: 0,
  });
}
