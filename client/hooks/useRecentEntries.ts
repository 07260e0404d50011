import { useQueryClient } from '@tanstack/react-query';
import { useToday } from '@/contexts/clock';
import { listCachedRows } from '@/lib/cache/cacheUpdates';
import type { Collection, ListFilters } from '@domain/collection';
import { compareNewestFirst, type LogEntry } from '@domain/logEntry';
import { usePagedRows } from './useRows';

/**
 * Returns the latest entries up to today, newest first. Until the server responds they come from
 * the other cached lists, so a form has its hints immediately and offline.
 */
export function useRecentEntries<Row extends LogEntry>(
  collection: Collection<object, Row>,
  filters: ListFilters,
): Row[] {
  const queryClient = useQueryClient();
  const pastFilters = { ...filters, to: useToday() };
  const { query } = usePagedRows(collection, pastFilters);
  return (
    query.data ??
    listCachedRows(queryClient, collection)
      .filter((row) => collection.matchesFilters(row, pastFilters))
      .sort(compareNewestFirst)
  );
}
