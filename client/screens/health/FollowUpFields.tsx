import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import type { Choice } from '@/components/ChoiceChips';
import { FollowUpReminderNotice } from '@/components/followUps/FollowUpReminderNotice';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { DateField } from '@/components/forms/DateField';
import { useToday } from '@/contexts/clock';
import { useOpenFollowUps } from '@/hooks/useFollowUps';
import { useRecentEntries } from '@/hooks/useRecentEntries';
import {
  findLastUsedInterval,
  FOLLOW_UP_INTERVALS,
  type FollowUpInterval,
} from '@/lib/followUps/intervals';
import { formatNoticePeriod } from '@/lib/notifications/followUpNotifications';
import { addToDay, type Day } from '@domain/days';
import { isValidDay } from '@domain/fields';
import {
  healthRecordCollection,
  type HealthRecord,
  type HealthRecordFields,
} from '@domain/healthRecord';

const NOTICE_CHOICES = [
  { value: null, label: 'Off' },
  ...[1, 3, 7, 14].map((value) => ({ value, label: `${formatNoticePeriod(value)} before` })),
];

function buildIntervalChoices(date: Day, lastUsed: FollowUpInterval | undefined): Choice<Day>[] {
  return FOLLOW_UP_INTERVALS.map((interval) => ({
    value: addToDay(date, interval.duration),
    label: interval.label,
    ...(interval === lastUsed && {
      icon: 'repeat',
      accessibilityLabel: `${interval.label}, same as last time`,
    }),
  }));
}

interface FollowUpFieldsProps {
  control: Control<HealthRecordFields>;
  existing: HealthRecord | undefined;
}

export function FollowUpFields({ control, existing }: FollowUpFieldsProps): ReactElement {
  const today = useToday();
  const [horseId, title, date, followUpDate] = useWatch({
    control,
    name: ['horseId', 'title', 'date', 'followUpDate'],
  });
  const recentRecords = useRecentEntries(healthRecordCollection, { horseId });
  const openFollowUps = useOpenFollowUps(horseId);
  const earlierRecords = [...recentRecords, ...openFollowUps].filter(
    (record) => record.id !== existing?.id && record.date <= today,
  );
  const lastUsedInterval = findLastUsedInterval(earlierRecords, horseId, title);

  return (
    <>
      <DateField
        isClearable
        control={control}
        name="followUpDate"
        label="Follow-up date"
        hint={lastUsedInterval ? `Last time: ${lastUsedInterval.label}` : 'Optional'}
        presets={isValidDay(date) ? buildIntervalChoices(date, lastUsedInterval) : undefined}
        minDay={today}
      />
      <FollowUpReminderNotice control={control} existing={existing} />
      {isValidDay(followUpDate) && (
        <ChoiceField
          control={control}
          name="followUpNoticeDays"
          label="Advance notice"
          hint="Time to book the visit"
          choices={NOTICE_CHOICES}
        />
      )}
    </>
  );
}
