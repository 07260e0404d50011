import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSession } from '@/contexts/session';
import { buildReportKey } from '@/lib/cache/queryKeys';

export interface ReportOptions {
  isEnabled?: boolean;
  /** Parameters that change daily. They are not in the cache key, so the last report stays. */
  timeQuery?: object;
  /** Returns the report of the previous `query` until the current one loads. */
  keepsPreviousData?: boolean;
}

export function useReport<Report>(
  path: string,
  query?: object,
  { isEnabled = true, timeQuery, keepsPreviousData }: ReportOptions = {},
): UseQueryResult<Report> {
  const { sendRequest } = useSession();
  return useQuery({
    queryKey: buildReportKey(path, query),
    queryFn: () => sendRequest<Report>({ method: 'GET', path, query: { ...query, ...timeQuery } }),
    enabled: isEnabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
