import type { ScheduledNotification } from '@/types/reminders';
import type { RecurringReminder } from '@domain/recurringReminder';
import { describeRepeat, listOccurrences } from '../recurrence';

const SCHEDULED_OCCURRENCE_COUNT = 10;

export function buildRecurringNotifications(
  reminder: RecurringReminder,
  horseName: string,
  now: Date,
): ScheduledNotification[] {
  const from = new Date(now.getTime() + 1);
  const occurrences = listOccurrences(reminder, { from, maxCount: SCHEDULED_OCCURRENCE_COUNT + 1 });
  const continuesAfterLast = occurrences.length > SCHEDULED_OCCURRENCE_COUNT;

  return occurrences.slice(0, SCHEDULED_OCCURRENCE_COUNT).map((at, index) => ({
    id: `reminder:${reminder.id}:${at.getTime()}`,
    at,
    title: `${horseName}: ${reminder.title}`,
    body:
      continuesAfterLast && index === SCHEDULED_OCCURRENCE_COUNT - 1
        ? 'Open Trotwell to keep this reminder coming.'
        : describeRepeat(reminder),
    link: `/reminders/${reminder.id}`,
  }));
}
