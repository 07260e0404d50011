import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A calendar day as `YYYY-MM-DD`. It has no time zone, and string order is date order. */
export type Day = string;

/** An ISO 8601 timestamp in UTC with milliseconds, so string order is time order. */
export type Instant = string;

export interface DayRange {
  from: Day;
  to: Day;
}

export const MIN_DAY: Day = '1980-01-01';
export const MAX_DAY: Day = '2100-12-31';

const HOUR_MS = 3_600_000;
const MIN_UTC_OFFSET_HOURS = -12;
const MAX_UTC_OFFSET_HOURS = 14;

/** Returns the day of `date` in the local time zone. */
export function toDay(date: Date): Day {
  return formatISO(date, { representation: 'date' });
}

/** Returns the start of `day` in the local time zone. */
export function parseDay(day: Day): Date {
  return parseISO(day);
}

export function addToDay(day: Day, duration: Duration): Day {
  return toDay(add(parseDay(day), duration));
}

export function countDaysBetween(from: Day, to: Day): number {
  return differenceInCalendarDays(parseDay(to), parseDay(from));
}

export function getYear(day: Day): number {
  return Number(day.slice(0, 4));
}

/** Returns the range of days that `date` falls on across all time zones. */
export function getWorldwideDays(date: Date): DayRange {
  const getDayAtOffset = (hours: number): Day =>
    new Date(date.getTime() + hours * HOUR_MS).toISOString().slice(0, 10);
  return { from: getDayAtOffset(MIN_UTC_OFFSET_HOURS), to: getDayAtOffset(MAX_UTC_OFFSET_HOURS) };
}

/** Returns the `dayCount` days that end on `today`. */
export function getLastDays(dayCount: number, today: Day): DayRange {
  return { from: addToDay(today, { days: 1 - dayCount }), to: today };
}

export function clampDay(day: Day, max: Day = MAX_DAY): Day {
  if (day < MIN_DAY) return MIN_DAY;
  return day > max ? max : day;
}

export function getLocalDays(date: Date): DayRange {
  return { from: toDay(date), to: toDay(date) };
}

/** Returns the local clock time of `date` as `HH:mm`. */
export function toClockTime(date: Date): string {
  return formatISO(date, { representation: 'time' }).slice(0, 5);
}

/** Returns the moment at which the local clock shows `clockTime` on `day`. */
export function combineDayAndTime(day: Day, clockTime: string): Date {
  return parseISO(`${day}T${clockTime}`);
}
