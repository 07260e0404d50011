import { useNow, useToday } from '@/contexts/clock';
import { formatDayAndTime } from '@/lib/format/dates';
import { listOccurrences } from '@/lib/recurrence';
import type { Schedule } from '@domain/recurringReminder';

export function useDescribeStatus(): (schedule: Schedule) => string {
  const now = useNow();
  const today = useToday();
  return (schedule) => {
    const [next] = listOccurrences(schedule, { from: now, maxCount: 1 });
    if (next) return `Next: ${formatDayAndTime(next, today)}`;
    return schedule.active ? 'Ended' : 'Paused';
  };
}
