import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSession } from '@/contexts/session';
import { buildReportKey } from '@/lib/cache/queryKeys';

export function useReport<Report>(path: string, query?: object): UseQueryResult<Report> {
  const { sendRequest } = useSession();
  return useQuery({
    queryKey: buildReportKey(path, query),
    queryFn: () => sendRequest<Report>({ method: 'GET', path, query }),
  });
}
