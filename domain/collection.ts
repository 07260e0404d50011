import * as z from 'zod';
import type { DayRange, Instant } from './days';
import type { FieldMessages } from './errors';
import { buildIntegerSchema } from './fields';

const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;

/** The fields that the server sets on every row. */
export interface StoredRow {
  id: string;
  ownerId: string;
  createdAt: Instant;
  updatedAt: Instant;
}

export interface Page<Row> {
  items: Row[];
  nextCursor: string | null;
}

/** The query parameters of all lists. A collection's `filtersSchema` picks those it supports. */
export interface ListFilters {
  horseId?: string;
  from?: string;
  to?: string;
  followUp?: 'open';
  type?: string;
  q?: string;
  status?: string;
  order?: 'asc' | 'desc';
}

export interface RuleContext<Fields> {
  /** The days that `date` can fall on for the user. The server does not know their time zone. */
  getPossibleDays(date: Date): DayRange;
  /** The stored values, or undefined for a new row. */
  previous: Fields | undefined;
}

/** What the app and the server both know about one REST collection. */
export interface Collection<Fields extends object = object, Row extends StoredRow = StoredRow> {
  path: string;
  fieldsSchema: z.ZodType<Fields>;
  filtersSchema: z.ZodType<ListFilters>;
  /** Values for the fields that a create request may omit. */
  defaults: Partial<Fields>;
  /** Rules that depend on the date, the stored row or several fields. */
  checkRules?(fields: Fields, context: RuleContext<Fields>): FieldMessages;
  /** Returns the changes that follow from other changes. */
  deriveFields?(fields: Fields, previous: Fields | undefined): Partial<Fields>;
  /** With `compareRows`, lets the app insert a saved row into its cached lists. */
  matchesFilters(row: Row, filters: ListFilters): boolean;
  compareRows(first: Row, second: Row, filters: ListFilters): number;
}

const LIMIT_MESSAGE = `Use a whole number from 1 to ${MAX_PAGE_SIZE}.`;
export const CURSOR_MESSAGE = 'Use the nextCursor of an earlier page.';

export const pageQuerySchema = z.object({
  limit: z
    .string(LIMIT_MESSAGE)
    .transform(Number)
    .pipe(buildIntegerSchema(1, MAX_PAGE_SIZE, LIMIT_MESSAGE))
    .default(DEFAULT_PAGE_SIZE),
  cursor: z.string(CURSOR_MESSAGE).optional(),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

/** Returns the complete validation of one save, for both the form and the route. */
export function buildSaveSchema<Fields extends object>(
  collection: Collection<Fields>,
  context: RuleContext<Fields>,
): z.ZodType<Fields> {
  const { fieldsSchema, checkRules, deriveFields } = collection;
  if (!checkRules && !deriveFields) return fieldsSchema;

  return fieldsSchema.transform((fields, { addIssue }) => {
    for (const [name, message] of Object.entries(checkRules?.(fields, context) ?? {})) {
      addIssue({ code: 'custom', path: [name], message });
    }
    return { ...fields, ...deriveFields?.(fields, context.previous) };
  });
}

/** Compares by code unit, which is how PostgreSQL orders days, instants and UUIDs. */
export function compareKeys(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
