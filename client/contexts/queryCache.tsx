import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { buildPersistOptions } from '@/lib/cache/persistence';
import { createQueryClient } from '@/lib/cache/queryClient';
import { useSession } from './session';

/** Gives each session its own cache, and renders `children` once it is restored from storage. */
export function QueryCacheProvider({ children }: PropsWithChildren): ReactElement {
  const { storage } = useSession();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => buildPersistOptions(storage));
  const [isRestored, setIsRestored] = useState(false);

  function finishRestore(): void {
    // Writes are throttled, so even recent stored data can miss the last save.
    void queryClient.invalidateQueries();
    setIsRestored(true);
  }

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      onSuccess={finishRestore}
      onError={finishRestore}
    >
      {isRestored && children}
    </PersistQueryClientProvider>
  );
}
