import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useToday } from '@/contexts/clock';
import { formatTime } from '@/lib/format/dates';
import { getFollowUpReminderTime } from '@/lib/notifications/followUpNotifications';
import { isValidDay } from '@domain/fields';
import type { HealthRecord, HealthRecordFields } from '@domain/healthRecord';
import { Banner } from '../feedback/Banner';
import { ReminderNotice } from '../notifications/ReminderNotice';

interface FollowUpReminderNoticeProps {
  control: Control<HealthRecordFields>;
  existing: HealthRecord | undefined;
}

export function FollowUpReminderNotice({
  control,
  existing,
}: FollowUpReminderNoticeProps): ReactElement | null {
  const today = useToday();
  const [followUpDate, noticeDays] = useWatch({
    control,
    name: ['followUpDate', 'followUpNoticeDays'],
  });
  if (!isValidDay(followUpDate)) return null;

  if (existing?.followUpDoneAt && existing.followUpDate === followUpDate) {
    return <Banner icon="check" color="training" message="No reminder: this follow-up is done." />;
  }

  const dueTime = getFollowUpReminderTime(followUpDate);
  return (
    <ReminderNotice
      times={noticeDays ? [getFollowUpReminderTime(followUpDate, noticeDays), dueTime] : [dueTime]}
      tooLateMessage={
        followUpDate === today
          ? `No reminder: it’s already past ${formatTime(dueTime)}. It will show as due today.`
          : 'No reminder: that date has passed.'
      }
    />
  );
}
