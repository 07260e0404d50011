import { startOfWeek } from 'date-fns/startOfWeek';
import {
  addToDay,
  countDaysBetween,
  getYear,
  parseDay,
  toDay,
  type Day,
  type DayRange,
} from '@domain/days';
import type { Period } from '@domain/trainingStats';
import { formatDayAndMonth, formatWithYear } from './format/dates';
import { weekStartsOn } from './weekStart';

const MAX_WEEKLY_SPAN_DAYS = 120;
const MAX_MONTHLY_SPAN_DAYS = 730;

export function getPeriodStart(day: Day, period: Period): Day {
  if (period === 'year') return `${getYear(day)}-01-01`;
  if (period === 'month') return `${day.slice(0, 7)}-01`;
  return toDay(startOfWeek(parseDay(day), { weekStartsOn }));
}

export function getWeekRange(day: Day): DayRange {
  const from = getPeriodStart(day, 'week');
  return { from, to: addToDay(from, { days: 6 }) };
}

/** Returns the start of every period that overlaps the range. */
export function listPeriodStarts({ from, to }: DayRange, period: Period): Day[] {
  const starts: Day[] = [];
  for (
    let start = getPeriodStart(from, period);
    start <= to;
    start = addToDay(start, { [`${period}s`]: 1 })
  ) {
    starts.push(start);
  }
  return starts;
}

export function choosePeriod({ from, to }: DayRange): Period {
  const spanDays = countDaysBetween(from, to);
  if (spanDays <= MAX_WEEKLY_SPAN_DAYS) return 'week';
  return spanDays <= MAX_MONTHLY_SPAN_DAYS ? 'month' : 'year';
}

export function formatWeek(weekStart: Day, today: Day): string {
  const weeksAgo = Math.floor(countDaysBetween(weekStart, today) / 7);
  if (weeksAgo === 0) return 'This week';
  if (weeksAgo === 1) return 'Last week';
  const format = getYear(weekStart) === getYear(today) ? formatDayAndMonth : formatWithYear;
  return `Week of ${format(weekStart)}`;
}
