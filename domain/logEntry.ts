import * as z from 'zod';
import { compareKeys, type ListFilters, type StoredRow } from './collection';
import { daySchema, horseIdSchema, notesSchema, ratingSchema } from './fields';

/** The fields that health records and training sessions share. */
export const logEntrySchema = z.object({
  horseId: horseIdSchema,
  date: daySchema,
  rating: ratingSchema,
  notes: notesSchema,
});

export type LogEntry = StoredRow & z.output<typeof logEntrySchema>;

export const logFiltersSchema = z
  .object({ horseId: horseIdSchema, from: daySchema, to: daySchema })
  .partial();

export function matchesLogFilters(entry: LogEntry, { horseId, from, to }: ListFilters): boolean {
  return (
    (!horseId || entry.horseId === horseId) &&
    (!from || entry.date >= from) &&
    (!to || entry.date <= to)
  );
}

export function compareNewestFirst(first: LogEntry, second: LogEntry): number {
  return (
    compareKeys(second.date, first.date) ||
    compareKeys(second.createdAt, first.createdAt) ||
    compareKeys(second.id, first.id)
  );
}
