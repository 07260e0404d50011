import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useNow, useToday } from '@/contexts/clock';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { formatDayAndTime } from '@/lib/format/dates';
import { Banner } from '../feedback/Banner';
import { PermissionBanner } from './PermissionBanner';

interface ReminderNoticeProps {
  times: Date[];
  /** Shown if none of `times` is in the future. */
  tooLateMessage: string;
}

/** Says in a form when reminders will fire, or why none will. Asks for permission if needed. */
export function ReminderNotice({ times, tooLateMessage }: ReminderNoticeProps): ReactElement {
  const now = useNow();
  const today = useToday();
  const { permission, requestPermission } = useNotificationPermission();

  const promptUser = useEffectEvent(requestPermission);
  useEffect(() => {
    if (permission === 'undetermined') void promptUser();
  }, [permission]);

  const labels = times.filter((time) => time > now).map((time) => formatDayAndTime(time, today));
  if (labels.length === 0) return <Banner icon="clock" message={tooLateMessage} />;

  const message = `${labels.length === 1 ? 'Reminder' : 'Reminders'} on ${labels.join(' and ')}`;
  return (
    <>
      {permission !== 'denied' && <Banner icon="bell" color="primary" message={message} />}
      <PermissionBanner />
    </>
  );
}
