import * as z from 'zod';
import { compareKeys, type Collection, type StoredRow } from './collection';
import { getYear, MAX_DAY, MIN_DAY } from './days';
import type { FieldMessages } from './errors';
import {
  buildEnumSchema,
  buildIntegerSchema,
  buildNullableTextSchema,
  buildRequiredTextSchema,
  MAX_LENGTH,
} from './fields';

export const GENDER_LABELS = {
  mare: 'Mare',
  gelding: 'Gelding',
  stallion: 'Stallion',
  other: 'Other',
};

export const MAX_PHOTO_SIDE_PX = 1024;

const BIRTH_YEAR_MESSAGE = 'The birth year must be between 1980 and this year.';

const fieldsSchema = z.object({
  name: buildRequiredTextSchema(MAX_LENGTH.name, 'Enter your horse’s name.'),
  birthYear: buildIntegerSchema(getYear(MIN_DAY), getYear(MAX_DAY), BIRTH_YEAR_MESSAGE).nullable(),
  breed: buildNullableTextSchema(MAX_LENGTH.other),
  gender: buildEnumSchema(GENDER_LABELS, 'Choose a gender.'),
  trainer: buildNullableTextSchema(MAX_LENGTH.other),
});

export type HorseFields = z.output<typeof fieldsSchema>;
export type Horse = StoredRow & HorseFields & { photoFileId: string | null };

const nameCollator = new Intl.Collator('en');

export const horseCollection: Collection<HorseFields, Horse> = {
  path: '/horses',
  fieldsSchema,
  filtersSchema: z.object({}),
  defaults: { birthYear: null, breed: null, trainer: null },
  checkRules: ({ birthYear }, { getPossibleDays }): FieldMessages =>
    birthYear !== null && birthYear > getYear(getPossibleDays(new Date()).to)
      ? { birthYear: BIRTH_YEAR_MESSAGE }
      : {},
  matchesFilters: () => true,
  compareRows: (first, second) =>
    nameCollator.compare(first.name, second.name) || compareKeys(first.id, second.id),
};
