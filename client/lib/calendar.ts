import type { CalendarItem } from '@domain/calendar';
import { addToDay, parseDay, toDay, type Day, type DayRange } from '@domain/days';
import type { RecurringReminder } from '@domain/recurringReminder';
import { listPeriodStarts } from './periods';
import { listOccurrences } from './recurrence';

export interface CalendarEntry {
  kind: CalendarItem['kind'] | 'reminder';
  id: string;
  horseId: string;
  label: string;
  day: Day;
  /** Undefined for an entry that has a day but no time. */
  at?: Date;
}

export function getMonthRange(monthStart: Day): DayRange {
  return { from: monthStart, to: addToDay(monthStart, { months: 1, days: -1 }) };
}

/** Returns the whole weeks that overlap the month. */
export function listMonthWeeks(monthStart: Day): Day[][] {
  return listPeriodStarts(getMonthRange(monthStart), 'week').map((weekStart) =>
    Array.from({ length: 7 }, (_, days) => addToDay(weekStart, { days })),
  );
}

function toEntry(item: CalendarItem): CalendarEntry {
  if (item.kind !== 'appointment') return { ...item, day: item.date };
  const at = new Date(item.startsAt);
  return { ...item, at, day: toDay(at) };
}

function expandReminder(reminder: RecurringReminder, { from, to }: DayRange): CalendarEntry[] {
  const { id, horseId, title: label } = reminder;
  const occurrences = listOccurrences(reminder, { from: parseDay(from), lastDay: to });
  return occurrences.map((at) => ({ kind: 'reminder', id, horseId, label, at, day: toDay(at) }));
}

/** Within a day, entries without a time come first. */
export function groupEntriesByDay(
  items: CalendarItem[],
  reminders: RecurringReminder[],
  range: DayRange,
): Map<Day, CalendarEntry[]> {
  const entries = [
    ...items.map(toEntry),
    ...reminders.flatMap((reminder) => expandReminder(reminder, range)),
  ];
  entries.sort((first, second) => (first.at?.getTime() ?? 0) - (second.at?.getTime() ?? 0));

  const entriesByDay = new Map<Day, CalendarEntry[]>();
  for (const entry of entries)
    entriesByDay.set(entry.day, [...(entriesByDay.get(entry.day) ?? []), entry]);
  return entriesByDay;
}
