import * as z from 'zod';
import { compareKeys, type Collection, type RuleContext, type StoredRow } from './collection';
import type { FieldMessages } from './errors';
import {
  buildEnumSchema,
  buildIntegerSchema,
  buildRequiredTextSchema,
  daySchema,
  horseIdSchema,
  instantSchema,
  MAX_LENGTH,
  toggleSchema,
} from './fields';

export const REPEAT_LABELS = {
  daily: 'Daily',
  weekly: 'Weekly',
  everyNWeeks: 'Every few weeks',
  monthly: 'Monthly',
};

const INTERVAL_MESSAGE = 'Enter a number of weeks, from 1 to 52.';

const fieldsSchema = z.object({
  horseId: horseIdSchema,
  title: buildRequiredTextSchema(MAX_LENGTH.title, 'Enter a title.'),
  firstAt: instantSchema,
  /** `firstAt` as the user's clock showed it, which keeps the time of day in any time zone. */
  firstAtLocal: z.iso
    .datetime({ local: true, precision: -1, error: 'Enter a real date and time.' })
    .nullable(),
  repeat: buildEnumSchema(REPEAT_LABELS, 'Choose how often.'),
  intervalWeeks: buildIntegerSchema(1, 52, INTERVAL_MESSAGE).nullable(),
  endDate: daySchema.nullable(),
  active: toggleSchema,
});

export const scheduleSchema = fieldsSchema.omit({ horseId: true, title: true });

export type Schedule = z.output<typeof scheduleSchema>;
export type RecurringReminderFields = z.output<typeof fieldsSchema>;
export type RecurringReminder = StoredRow & RecurringReminderFields;

function checkRules(
  { firstAt, repeat, intervalWeeks, endDate }: RecurringReminderFields,
  { getPossibleDays }: RuleContext<RecurringReminderFields>,
): FieldMessages {
  if (repeat === 'everyNWeeks' && intervalWeeks === null)
    return { intervalWeeks: INTERVAL_MESSAGE };
  if (endDate !== null && endDate < getPossibleDays(new Date(firstAt)).from) {
    return { endDate: 'The end date can’t be before the first date.' };
  }
  return {};
}

export const recurringReminderCollection: Collection<RecurringReminderFields, RecurringReminder> = {
  path: '/reminders',
  fieldsSchema,
  filtersSchema: z.object({ horseId: horseIdSchema.optional() }),
  defaults: { firstAtLocal: null, intervalWeeks: null, endDate: null, active: true },
  checkRules,
  // A client that changes only `firstAt` would otherwise leave the old clock time in force.
  deriveFields: ({ firstAt, firstAtLocal }, previous) =>
    firstAt !== previous?.firstAt && firstAtLocal === previous?.firstAtLocal
      ? { firstAtLocal: null }
      : {},
  matchesFilters: (reminder, { horseId }) => !horseId || reminder.horseId === horseId,
  compareRows: (first, second) =>
    compareKeys(first.firstAt, second.firstAt) || compareKeys(first.id, second.id),
};
