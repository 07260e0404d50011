import { useEffect, useState } from 'react';
import { deviceStorage } from '@/lib/storage';

const STORAGE_KEY = 'walkthroughSeen';

/** `isSeen` is undefined while loading. */
export function useWalkthroughSeen(): [isSeen: boolean | undefined, markSeen: () => void] {
  const [isSeen, setIsSeen] = useState<boolean>();

  useEffect(() => {
    void deviceStorage.read<boolean>(STORAGE_KEY).then((value) => setIsSeen(value ?? false));
  }, []);

  function markSeen(): void {
    setIsSeen(true);
    void deviceStorage.write(STORAGE_KEY, true);
  }

  return [isSeen, markSeen];
}
