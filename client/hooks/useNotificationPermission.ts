import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/contexts/services';
import { UNPERSISTED } from '@/lib/cache/queryKeys';
import { storePermission } from '@/lib/notifications/storedPermission';
import type { NotificationPermission } from '@/types/reminders';

interface PermissionState {
  /** `unsupported` if this platform cannot schedule notifications, undefined while loading. */
  permission: NotificationPermission | 'unsupported' | undefined;
  requestPermission(): Promise<void>;
}

export function useNotificationPermission(): PermissionState {
  const { reminders } = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: [UNPERSISTED, 'notificationPermission'],
    queryFn: async () => {
      if (!reminders) return 'unsupported';
      const currentPermission = await reminders.permission();
      if (currentPermission !== 'undetermined') await storePermission(currentPermission);
      return currentPermission;
    },
    // It can change in system settings whenever the app is in the background.
    staleTime: 0,
  });

  async function requestPermission(): Promise<void> {
    if (!reminders) return;
    await storePermission(await reminders.requestPermission());
    await refetch();
  }

  return { permission, requestPermission };
}
