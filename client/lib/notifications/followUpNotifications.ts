import { nextMonday } from 'date-fns/nextMonday';
import { setHours } from 'date-fns/setHours';
import type { ScheduledNotification } from '@/types/reminders';
import { addToDay, parseDay, toDay, type Day } from '@domain/days';
import { HEALTH_TYPE_LABELS } from '@domain/healthRecord';
import { formatCount } from '../format/text';
import type { PlanInputs } from './planInputs';

type FollowUpInput = PlanInputs['followUps'][number];

const REMINDER_HOUR = 9;
// The app may stay closed for weeks, so several summaries are scheduled ahead.
const SUMMARY_WEEK_COUNT = 4;

export function getFollowUpReminderTime(followUpDate: Day, daysEarlier = 0): Date {
  return setHours(parseDay(addToDay(followUpDate, { days: -daysEarlier })), REMINDER_HOUR);
}

export function formatNoticePeriod(dayCount: number): string {
  return dayCount % 7 === 0 ? formatCount(dayCount / 7, 'week') : formatCount(dayCount, 'day');
}

function formatDaysLeft(dayCount: number): string {
  if (dayCount === 0) return 'today';
  return dayCount === 1 ? 'tomorrow' : `in ${formatNoticePeriod(dayCount)}`;
}

export function buildFollowUpNotifications(
  followUp: FollowUpInput,
  horseName: string,
): ScheduledNotification[] {
  const { id, type, title, followUpDate, followUpNoticeDays } = followUp;
  const subject =
    type === 'other' ? 'follow-up' : `${HEALTH_TYPE_LABELS[type].toLowerCase()} follow-up`;

  return (followUpNoticeDays ? [followUpNoticeDays, 0] : [0]).map((daysEarlier) => {
    const at = getFollowUpReminderTime(followUpDate, daysEarlier);
    return {
      id: `followUp:${id}:${at.getTime()}`,
      at,
      title: `${horseName}: ${subject} ${formatDaysLeft(daysEarlier)}`,
      body: title,
      link: `/health/${id}`,
    };
  });
}

/** One summary for each coming Monday on which something will be overdue if nothing is done. */
export function buildOverdueSummaries(
  followUps: FollowUpInput[],
  now: Date,
): ScheduledNotification[] {
  const dueDates = followUps.map(({ followUpDate }) => followUpDate).sort();
  const [firstDueDate] = dueDates;
  if (!firstDueDate) return [];

  const yesterday = addToDay(toDay(now), { days: -1 });
  const firstMonday = toDay(
    nextMonday(parseDay(firstDueDate > yesterday ? firstDueDate : yesterday)),
  );

  return Array.from({ length: SUMMARY_WEEK_COUNT }, (_, weeks) => {
    const monday = addToDay(firstMonday, { weeks });
    const at = getFollowUpReminderTime(monday);
    const overdueCount = dueDates.filter((dueDate) => dueDate < monday).length;
    return {
      id: `overdueSummary:${at.getTime()}`,
      at,
      title: `${formatCount(overdueCount, 'follow-up')} overdue`,
      body: 'Tap to see what’s waiting.',
      link: '/follow-ups',
    };
  });
}
