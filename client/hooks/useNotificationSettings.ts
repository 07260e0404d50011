import { useQuery } from '@tanstack/react-query';
import { OVERDUE_SUMMARY_KEY } from '@/constants/storageKeys';
import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { UNPERSISTED } from '@/lib/cache/queryKeys';
import { TEST_NOTIFICATION_ID } from '@/lib/notifications/reconciler';
import type { ScheduledNotification } from '@/types/reminders';
import { useStoredValue } from './useStoredValue';

const TEST_DELAY_MS = 3000;
// The system has no event for a change to its pending notifications.
const POLL_INTERVAL_MS = 2000;

interface NotificationSettings {
  pending: ScheduledNotification[] | undefined;
  hasOverdueSummary: boolean;
  setOverdueSummary(isEnabled: boolean): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  sendTestNotification(): Promise<void>;
}

export function useNotificationSettings(): NotificationSettings {
  const { reminders } = useServices();
  const { notifications } = useSession();
  const [hasOverdueSummary, storeOverdueSummary] = useStoredValue<boolean>(OVERDUE_SUMMARY_KEY);
  const { data: pending } = useQuery({
    queryKey: [UNPERSISTED, 'pendingNotifications'],
    queryFn: async () => (await notifications?.listPending()) ?? [],
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
  });

  return {
    pending,
    hasOverdueSummary: hasOverdueSummary ?? false,
    async setOverdueSummary(isEnabled) {
      await storeOverdueSummary(isEnabled);
      await notifications?.reconcile();
    },
    async openExactAlarmSettings() {
      await reminders?.openExactAlarmSettings?.();
      // Whether an alarm is exact is decided when it is set.
      await notifications?.rearmAll();
    },
    async sendTestNotification() {
      await reminders?.schedule(
        new Date(Date.now() + TEST_DELAY_MS),
        'Reminders are working',
        'This is how Trotwell tells you what’s due.',
        { id: TEST_NOTIFICATION_ID, link: '/settings/notifications' },
      );
    },
  };
}
