import { groupEntriesByDay, getMonthRange, type CalendarEntry } from '@/lib/calendar';
import type { CalendarItem } from '@domain/calendar';
import type { Day } from '@domain/days';
import { recurringReminderCollection } from '@domain/recurringReminder';
import { useHorseLookup } from './useHorses';
import { useReport } from './useReport';
import { useAllRows } from './useRows';

interface CalendarQuery {
  data: Map<Day, CalendarEntry[]> | undefined;
  error: unknown;
  refetch(): Promise<unknown>;
}

export function useCalendar(monthStart: Day): CalendarQuery {
  const range = getMonthRange(monthStart);
  const findHorse = useHorseLookup();
  const itemsQuery = useReport<{ items: CalendarItem[] }>('/calendar', range);
  const remindersQuery = useAllRows(recurringReminderCollection).query;
  // A cached month can still hold the entries of a deleted horse.
  const items = itemsQuery.data?.items.filter(({ horseId }) => findHorse(horseId));

  return {
    data: items && remindersQuery.data && groupEntriesByDay(items, remindersQuery.data, range),
    error: itemsQuery.error ?? remindersQuery.error,
    refetch: () => Promise.all([itemsQuery.refetch(), remindersQuery.refetch()]),
  };
}
