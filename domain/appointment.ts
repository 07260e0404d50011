import * as z from 'zod';
import { compareKeys, type Collection, type ListFilters, type StoredRow } from './collection';
import type { FieldMessages } from './errors';
import {
  buildEnumSchema,
  buildNullableTextSchema,
  horseIdSchema,
  instantSchema,
  MAX_LENGTH,
  notesSchema,
  toggleSchema,
} from './fields';

export const APPOINTMENT_TYPE_LABELS = {
  veterinarian: 'Veterinarian',
  farrier: 'Farrier',
  dentist: 'Dentist',
  massageBodyWork: 'Massage/Body Work',
  nutritionist: 'Nutritionist',
  trainer: 'Trainer',
  saddleFitter: 'Saddle Fitter',
  other: 'Other',
};
export type AppointmentType = keyof typeof APPOINTMENT_TYPE_LABELS;

const statusSchema = z.literal(['scheduled', 'done', 'cancelled'], 'Choose a status.');

const fieldsSchema = z.object({
  horseId: horseIdSchema,
  type: buildEnumSchema(APPOINTMENT_TYPE_LABELS, 'Choose a type.'),
  startsAt: instantSchema,
  provider: buildNullableTextSchema(MAX_LENGTH.other),
  location: buildNullableTextSchema(MAX_LENGTH.other),
  notes: notesSchema,
  reminderOn: toggleSchema,
  status: statusSchema,
});

const filtersSchema = z
  .object({
    horseId: horseIdSchema,
    status: statusSchema,
    from: instantSchema,
    to: instantSchema,
    order: z.literal(['asc', 'desc'], 'Use "asc" or "desc".'),
  })
  .partial();

export type AppointmentFields = z.output<typeof fieldsSchema>;
export type Appointment = StoredRow & AppointmentFields;

function matchesFilters(
  appointment: Appointment,
  { horseId, status, from, to }: ListFilters,
): boolean {
  return (
    (!horseId || appointment.horseId === horseId) &&
    (!status || appointment.status === status) &&
    (!from || appointment.startsAt >= from) &&
    (!to || appointment.startsAt <= to)
  );
}

function compareEarliestFirst(first: Appointment, second: Appointment): number {
  return compareKeys(first.startsAt, second.startsAt) || compareKeys(first.id, second.id);
}

export const appointmentCollection: Collection<AppointmentFields, Appointment> = {
  path: '/appointments',
  fieldsSchema,
  filtersSchema,
  defaults: { provider: null, location: null, notes: '', reminderOn: false, status: 'scheduled' },
  checkRules: ({ status }, { previous }): FieldMessages =>
    previous && previous.status !== 'scheduled' && status !== previous.status
      ? { status: `This appointment is already ${previous.status}.` }
      : {},
  matchesFilters,
  compareRows: (first, second, { order }) =>
    order === 'desc' ? compareEarliestFirst(second, first) : compareEarliestFirst(first, second),
};
