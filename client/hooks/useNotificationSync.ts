import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from '@/contexts/session';
import { useIsOnline } from './useIsOnline';
import { useNotificationPermission } from './useNotificationPermission';

/** Reconciles on mount, on return to the app, and when permission or connectivity changes. */
export function useNotificationSync(): void {
  const { notifications } = useSession();
  const { permission } = useNotificationPermission();
  const isOnline = useIsOnline();

  useEffect(() => {
    void notifications?.reconcile();
  }, [notifications, permission, isOnline]);

  useEffect(
    () =>
      focusManager.subscribe((isFocused) => {
        if (isFocused) void notifications?.reconcile();
      }),
    [notifications],
  );
}
