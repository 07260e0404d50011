import type * as z from 'zod';
import type { Collection, RuleContext, StoredRow } from './collection';
import type { FieldMessages } from './errors';
import { buildEnumSchema, buildRequiredTextSchema, daySchema, MAX_LENGTH } from './fields';
import {
  compareNewestFirst,
  logEntrySchema,
  logFiltersSchema,
  matchesLogFilters,
} from './logEntry';

export const HEALTH_TYPE_LABELS = {
  veterinary: 'Veterinary',
  farrier: 'Farrier',
  dentist: 'Dentist',
  saddleFit: 'Saddle Fit',
  injury: 'Injury',
  illness: 'Illness',
  nutrition: 'Nutrition',
  rehabilitation: 'Rehabilitation',
  therapy: 'Therapy',
  other: 'Other',
};
export type HealthType = keyof typeof HEALTH_TYPE_LABELS;

const fieldsSchema = logEntrySchema.extend({
  type: buildEnumSchema(HEALTH_TYPE_LABELS, 'Choose a type.'),
  title: buildRequiredTextSchema(MAX_LENGTH.title, 'Enter a title.'),
  followUpDate: daySchema.nullable(),
});

export type HealthRecordFields = z.output<typeof fieldsSchema>;
export type HealthRecord = StoredRow & HealthRecordFields;

function checkRules(
  { followUpDate }: HealthRecordFields,
  { today, previous }: RuleContext<HealthRecordFields>,
): FieldMessages {
  // An unchanged date may be past, so that old records stay editable.
  const isNewDate = followUpDate !== null && followUpDate !== previous?.followUpDate;
  return isNewDate && followUpDate < today.from
    ? { followUpDate: 'The follow-up date can’t be in the past.' }
    : {};
}

export const healthRecordCollection: Collection<HealthRecordFields, HealthRecord> = {
  path: '/health-records',
  fieldsSchema,
  filtersSchema: logFiltersSchema,
  defaults: { notes: '', followUpDate: null },
  checkRules,
  matchesFilters: matchesLogFilters,
  compareRows: compareNewestFirst,
};
