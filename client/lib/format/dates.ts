import { getCalendars, getLocales } from 'expo-localization';
import { countDaysBetween, getYear, toDay, type Day } from '@domain/days';

const locale = getLocales()[0].languageTag;

/** Parses and formats in UTC, so the result does not depend on the device's time zone. */
function createDayFormatter(options: Intl.DateTimeFormatOptions): (day: Day) => string {
  const formatter = new Intl.DateTimeFormat(locale, {
    ...options,
    timeZone: 'UTC',
    calendar: 'gregory',
  });
  return (day) => formatter.format(new Date(`${day}T12:00:00Z`));
}

const formatWithWeekday = createDayFormatter({ weekday: 'short', day: 'numeric', month: 'short' });
export const formatWithYear = createDayFormatter({
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});
export const formatDayAndMonth = createDayFormatter({ day: 'numeric', month: 'short' });
export const formatShortMonth = createDayFormatter({ month: 'short', year: 'numeric' });
export const formatLongMonth = createDayFormatter({ month: 'long', year: 'numeric' });
export const formatWeekdayInitial = createDayFormatter({ weekday: 'narrow' });
export const formatLongDay = createDayFormatter({
  weekday: 'long',
  day: 'numeric',
  month: 'long',
  year: 'numeric',
});

/** "Tue 16 Feb" in the year of `today`, otherwise "16 Feb 2026". */
export function formatShortDay(day: Day, today: Day): string {
  return getYear(day) === getYear(today) ? formatWithWeekday(day) : formatWithYear(day);
}

const RELATIVE_DAY_LABELS = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

export function formatRelativeDay(day: Day, today: Day): string {
  return RELATIVE_DAY_LABELS.get(countDaysBetween(today, day)) ?? formatShortDay(day, today);
}

/** Creates the formatter on every call, because it captures the current time zone. */
export function formatTime(date: Date): string {
  const [{ uses24hourClock }] = getCalendars();
  if (uses24hourClock === null) return date.toLocaleTimeString(locale, { timeStyle: 'short' });
  return date.toLocaleTimeString(locale, {
    hour: uses24hourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24hourClock ? 'h23' : 'h12',
  });
}

/** "Tue 16 Feb at 09:00". */
export function formatDayAndTime(date: Date, today: Day): string {
  return `${formatShortDay(toDay(date), today)} at ${formatTime(date)}`;
}
