import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useSession } from '@/contexts/session';
import { UNPERSISTED } from '@/lib/cache/queryKeys';

/** State in the user's device storage. It is undefined while loading, and null if unset. */
export function useStoredValue<Value>(
  key: string,
): [value: Value | null | undefined, setValue: (value: Value | null) => Promise<void>] {
  const { storage } = useSession();
  const queryClient = useQueryClient();
  const { data } = useQuery({
    queryKey: [UNPERSISTED, key],
    queryFn: async () => (await storage.read<Value>(key)) ?? null,
    staleTime: 'static',
  });

  const setValue = useCallback(
    (value: Value | null) => {
      queryClient.setQueryData([UNPERSISTED, key], value);
      return value === null ? storage.remove(key) : storage.write(key, value);
    },
    [key, queryClient, storage],
  );

  return [data, setValue];
}
