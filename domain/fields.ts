import * as z from 'zod';
import { MAX_DAY, MIN_DAY, type Day } from './days';

export const MAX_LENGTH = { name: 50, title: 80, notes: 2000, other: 200 } as const;
export const MIN_RATING = 1;
export const MAX_RATING = 10;

// PostgreSQL stores neither a NUL byte nor an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

export function buildTextSchema(maxLength: number, typeMessage = 'Enter text.'): z.ZodString {
  return z
    .string(typeMessage)
    .trim()
    .normalize('NFC')
    .max(maxLength, `Use ${maxLength.toLocaleString('en')} characters or fewer.`)
    .refine(
      (text) => !UNSTORABLE_CHARACTER.test(text),
      'This has a character that can’t be saved.',
    );
}

export function buildRequiredTextSchema(maxLength: number, emptyMessage: string): z.ZodString {
  return buildTextSchema(maxLength, emptyMessage).min(1, emptyMessage);
}

/** Blank text parses to null. */
export function buildNullableTextSchema(
  maxLength: number,
): z.ZodType<string | null, string | null> {
  return buildTextSchema(maxLength)
    .nullable()
    .transform((text) => text || null);
}

export function buildIntegerSchema(min: number, max: number, message: string): z.ZodInt {
  return z.int(message).min(min, message).max(max, message);
}

export function listEnumValues<Value extends string>(labels: Record<Value, string>): Value[] {
  return Object.keys(labels) as Value[];
}

export function buildEnumSchema<Value extends string>(
  labels: Record<Value, string>,
  message: string,
): z.ZodType<Value, Value> {
  return z.literal(listEnumValues(labels), message);
}

export const idSchema = z.guid('This is not a valid id.').toLowerCase();

export const UNKNOWN_HORSE_MESSAGE = 'Choose one of your horses.';
export const horseIdSchema = z.guid(UNKNOWN_HORSE_MESSAGE).toLowerCase();

const DAY_RANGE_MESSAGE = 'Choose a date between 1980 and 2100.';

export const daySchema = z.iso
  .date('Enter a real date.')
  .refine((day) => day >= MIN_DAY && day <= MAX_DAY, DAY_RANGE_MESSAGE);

export function isValidDay(value: unknown): value is Day {
  return daySchema.safeParse(value).success;
}

const INSTANT_MESSAGE = 'Enter a real date and time.';

export const instantSchema = z
  .string(INSTANT_MESSAGE)
  // ISO 8601 allows omitting the seconds and the colon of the offset, and zod does not.
  .overwrite((text) =>
    text.replace(/T\d\d:\d\d(?!:)/, '$&:00').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'),
  )
  .pipe(z.iso.datetime({ offset: true, error: INSTANT_MESSAGE }))
  .transform((instant) => new Date(instant).toISOString())
  .refine((instant) => isValidDay(instant.slice(0, 10)), DAY_RANGE_MESSAGE);

export const ratingSchema = buildIntegerSchema(
  MIN_RATING,
  MAX_RATING,
  'Choose a rating from 1 to 10.',
);

export const notesSchema = buildTextSchema(MAX_LENGTH.notes)
  .nullable()
  .transform((notes) => notes ?? '');

export const toggleSchema = z.boolean('Choose on or off.');
