import { QueryClient } from '@tanstack/react-query';
import { isTransientError } from '../apiError';

export const STALE_TIME_MS = 10_000;
const RETRY_INTERVAL_MS = 15_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The reported connectivity is often wrong on a weak signal, so always try the request.
        networkMode: 'always',
        refetchOnReconnect: 'always',
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        retry: false,
        refetchInterval: ({ state }) => isTransientError(state.error) && RETRY_INTERVAL_MS,
      },
      // The default mode queues an offline mutation and sends it on reconnect.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
