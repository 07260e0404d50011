import * as z from 'zod';
import { compareKeys, type Collection, type RuleContext, type StoredRow } from './collection';
import type { Day } from './days';
import type { FieldMessages } from './errors';
import {
  buildEnumSchema,
  buildIntegerSchema,
  buildRequiredTextSchema,
  daySchema,
  idSchema,
  instantSchema,
  MAX_LENGTH,
} from './fields';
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
  followUpDoneAt: instantSchema.nullable(),
  followUpNoticeDays: buildIntegerSchema(1, 30, 'Choose from 1 to 30 days.').nullable(),
  recheckOfId: idSchema.nullable(),
});

export type HealthRecordFields = z.output<typeof fieldsSchema>;
export type HealthRecord = StoredRow & HealthRecordFields;

export type FollowUp = HealthRecord & { followUpDate: Day };

export function hasOpenFollowUp(record: HealthRecord): record is FollowUp {
  return record.followUpDate !== null && record.followUpDoneAt === null;
}

function checkRules(
  { horseId, date, followUpDate, recheckOfId }: HealthRecordFields,
  { getPossibleDays, previous }: RuleContext<HealthRecordFields>,
): FieldMessages {
  const today = getPossibleDays(new Date());
  // An unchanged date may be past, so that old records stay editable.
  const isNewDate = followUpDate !== null && followUpDate !== previous?.followUpDate;
  if (isNewDate && followUpDate < today.from) {
    return { followUpDate: 'The follow-up date can’t be in the past.' };
  }
  // An edit cannot remove the link, except by moving the record to another horse.
  const isRecheck = recheckOfId || (previous?.recheckOfId && previous.horseId === horseId);
  if (isRecheck && date > today.to) return { date: 'A recheck can’t be dated in the future.' };
  return {};
}

/** Changing or clearing the follow-up date resets its completion. */
function deriveFields(
  { followUpDate }: HealthRecordFields,
  previous: HealthRecordFields | undefined,
): Partial<HealthRecordFields> {
  const isChanged = previous !== undefined && followUpDate !== previous.followUpDate;
  return isChanged || followUpDate === null ? { followUpDoneAt: null } : {};
}

function compareSoonestFollowUp(first: HealthRecord, second: HealthRecord): number {
  return (
    compareKeys(first.followUpDate ?? '', second.followUpDate ?? '') ||
    compareKeys(first.id, second.id)
  );
}

export const healthRecordCollection: Collection<HealthRecordFields, HealthRecord> = {
  path: '/health-records',
  fieldsSchema,
  filtersSchema: logFiltersSchema.extend({ followUp: z.literal('open', 'Use "open".').optional() }),
  defaults: {
    notes: '',
    followUpDate: null,
    followUpDoneAt: null,
    followUpNoticeDays: null,
    recheckOfId: null,
  },
  checkRules,
  deriveFields,
  matchesFilters: (record, filters) =>
    matchesLogFilters(record, filters) && (!filters.followUp || hasOpenFollowUp(record)),
  compareRows: (first, second, { followUp }) =>
    followUp ? compareSoonestFollowUp(first, second) : compareNewestFirst(first, second),
};
