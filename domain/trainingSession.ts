import type * as z from 'zod';
import type { Collection, StoredRow } from './collection';
import { buildEnumSchema, buildIntegerSchema, buildTextSchema, MAX_LENGTH } from './fields';
import {
  compareNewestFirst,
  logEntrySchema,
  logFiltersSchema,
  matchesLogFilters,
} from './logEntry';
import { foldText } from './search';

export const TRAINING_TYPE_LABELS = {
  flatWork: 'Flat Work',
  jumping: 'Jumping',
  poles: 'Poles',
  crossCountry: 'Cross Country',
  hack: 'Hack',
  groundWork: 'Ground Work',
  clinic: 'Clinic',
  competitionPreparation: 'Competition Preparation',
  competition: 'Competition',
  other: 'Other',
};
export type TrainingType = keyof typeof TRAINING_TYPE_LABELS;

const typeSchema = buildEnumSchema(TRAINING_TYPE_LABELS, 'Choose a type.');

const fieldsSchema = logEntrySchema.extend({
  type: typeSchema,
  durationMin: buildIntegerSchema(1, 600, 'Enter whole minutes, from 1 to 600.').nullable(),
});

export type TrainingSessionFields = z.output<typeof fieldsSchema>;
export type TrainingSession = StoredRow & TrainingSessionFields;

export const trainingSessionCollection: Collection<TrainingSessionFields, TrainingSession> = {
  path: '/training-sessions',
  fieldsSchema,
  filtersSchema: logFiltersSchema.extend({
    type: typeSchema.optional(),
    q: buildTextSchema(MAX_LENGTH.other).optional(),
  }),
  defaults: { notes: '', durationMin: null },
  matchesFilters: (session, filters) =>
    matchesLogFilters(session, filters) &&
    (!filters.type || session.type === filters.type) &&
    (!filters.q || foldText(session.notes).includes(foldText(filters.q))),
  compareRows: compareNewestFirst,
};
