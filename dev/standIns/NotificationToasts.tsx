import { Logo } from '@/components/art/Logo';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import type { ScheduledNotification } from '@/types/reminders';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { MemoryReminders } from './memoryReminders';

const POLL_INTERVAL_MS = 500;

/** Shows the due notifications of `reminders` one at a time, each until it is tapped. */
export function NotificationToasts({
  reminders,
}: {
  reminders: MemoryReminders;
}): ReactElement | null {
  const [queue, setQueue] = useState<ScheduledNotification[]>([]);

  useEffect(() => {
    const intervalId = setInterval(() => {
      const due = reminders.deliverDue();
      if (due.length > 0) setQueue((current) => [...current, ...due]);
    }, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [reminders]);

  const [notification, ...remaining] = queue;
  if (!notification) return null;

  return (
    <Card isFlush style={styles.toast}>
      <ListRow
        leading={<Logo size={40} />}
        title={notification.title}
        subtitle={notification.body}
        onPress={() => {
          setQueue(remaining);
          reminders.emitTap(notification.link);
        }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    top: 8,
    left: 8,
    right: 8,
    maxWidth: 420,
    boxShadow: '0 6px 24px rgba(0, 0, 0, 0.35)',
  },
});
