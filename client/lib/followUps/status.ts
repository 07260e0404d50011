import { countDaysBetween, type Day } from '@domain/days';
import { formatShortDay } from '../format/dates';
import { formatCount } from '../format/text';

export type Urgency = 'overdue' | 'today' | 'upcoming';

export function getUrgency(followUpDate: Day, today: Day): Urgency {
  if (followUpDate === today) return 'today';
  return followUpDate < today ? 'overdue' : 'upcoming';
}

export function describeDueDate(followUpDate: Day, today: Day): string {
  const daysLeft = countDaysBetween(today, followUpDate);
  if (daysLeft < 0) return `${formatCount(-daysLeft, 'day')} overdue`;
  if (daysLeft === 0) return 'Due today';
  return daysLeft === 1 ? 'Due tomorrow' : `Due ${formatShortDay(followUpDate, today)}`;
}
