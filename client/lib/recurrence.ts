import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { MAX_DAY, toDay, type Day, type Instant } from '@domain/days';
import { REPEAT_LABELS, type Schedule } from '@domain/recurringReminder';

interface OccurrenceLimits {
  from: Date;
  lastDay?: Day;
  maxCount?: number;
}

function getStepDays({ repeat, intervalWeeks }: Schedule): number {
  if (repeat === 'daily') return 1;
  return 7 * (repeat === 'everyNWeeks' ? (intervalWeeks ?? 1) : 1);
}

export function getFirstOccurrence({ firstAt, firstAtLocal }: Schedule): Date {
  return parseISO(firstAtLocal ?? firstAt);
}

/** Returns the `firstAtLocal` of `firstAt` in the device's time zone. */
export function toLocalDateTime(firstAt: Instant): string {
  return formatISO(firstAt).slice(0, 16);
}

/** Always counts from the first: adding a month twice to 31 January would give 28 March. */
function getOccurrence(schedule: Schedule, index: number): Date {
  const first = getFirstOccurrence(schedule);
  return schedule.repeat === 'monthly'
    ? addMonths(first, index)
    : addDays(first, index * getStepDays(schedule));
}

/** Returns an index whose predecessors are all before `date`, so old occurrences are skipped. */
function findStartIndex(schedule: Schedule, date: Date): number {
  const first = getFirstOccurrence(schedule);
  const index =
    schedule.repeat === 'monthly'
      ? differenceInCalendarMonths(date, first)
      : Math.floor(differenceInCalendarDays(date, first) / getStepDays(schedule));
  return Math.max(0, index);
}

/** Occurrences keep the local clock time of `firstAt`. An inactive reminder has none. */
export function listOccurrences(
  schedule: Schedule,
  { from, lastDay = MAX_DAY, maxCount = Infinity }: OccurrenceLimits,
): Date[] {
  if (!schedule.active) return [];
  const endDay = schedule.endDate && schedule.endDate < lastDay ? schedule.endDate : lastDay;

  const occurrences: Date[] = [];
  for (let index = findStartIndex(schedule, from); occurrences.length < maxCount; index++) {
    const occurrence = getOccurrence(schedule, index);
    if (toDay(occurrence) > endDay) break;
    if (occurrence >= from) occurrences.push(occurrence);
  }
  return occurrences;
}

export function describeRepeat({ repeat, intervalWeeks }: Schedule): string {
  if (repeat !== 'everyNWeeks') return REPEAT_LABELS[repeat];
  return intervalWeeks === 1 ? REPEAT_LABELS.weekly : `Every ${intervalWeeks} weeks`;
}
