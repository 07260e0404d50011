import * as z from 'zod';
import { countDaysBetween, type Day, type DayRange, type Instant } from './days';
import { daySchema } from './fields';

const MAX_DAY_COUNT = 62;

function isValidRange({ from, to }: DayRange): boolean {
  return from <= to && countDaysBetween(from, to) < MAX_DAY_COUNT;
}

export const calendarQuerySchema = z
  .object({ from: daySchema, to: daySchema })
  .refine(isValidRange, { path: ['to'], error: `Ask for 1 to ${MAX_DAY_COUNT} days.` });

export type CalendarItem = { id: string; horseId: string; label: string } & (
  | { kind: 'health' | 'followUp' | 'training'; date: Day }
  | { kind: 'appointment'; startsAt: Instant }
);
