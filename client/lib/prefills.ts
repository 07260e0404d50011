import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import {
  APPOINTMENT_TYPE_LABELS,
  type Appointment,
  type AppointmentFields,
} from '@domain/appointment';
import { addToDay, clampDay, combineDayAndTime, toDay, type Day, type Instant } from '@domain/days';
import type { HealthRecord, HealthRecordFields } from '@domain/healthRecord';
import type { Contact } from '@domain/profile';
import type { TrainingSessionFields } from '@domain/trainingSession';
import { listFittingContacts } from './contacts';
import { HEALTH_TYPE_BY_PROVIDER, PROVIDER_BY_HEALTH_TYPE } from './visitTypes';

/** Returns 09:00 on `day`, by default tomorrow, or the next full hour if that has passed. */
export function suggestStartTime(day?: Day | null): Instant {
  const now = new Date();
  const morning = combineDayAndTime(day ?? addToDay(toDay(now), { days: 1 }), '09:00');
  return (morning > now ? morning : startOfHour(addHours(now, 1))).toISOString();
}

export function prefillAppointment(
  record: HealthRecord,
  contacts: Contact[],
): Partial<AppointmentFields> {
  const type = PROVIDER_BY_HEALTH_TYPE[record.type];
  return {
    horseId: record.horseId,
    type,
    startsAt: suggestStartTime(record.followUpDate),
    provider: listFittingContacts(contacts, type)[0]?.name ?? null,
  };
}

export function prefillSession({
  horseId,
  startsAt,
  provider,
}: Appointment): Pick<TrainingSessionFields, 'horseId' | 'date' | 'notes'> {
  return {
    horseId,
    date: clampDay(toDay(new Date(startsAt)), toDay(new Date())),
    notes: provider ? `With ${provider}.` : '',
  };
}

export function prefillHealthRecord(appointment: Appointment): Partial<HealthRecordFields> {
  const { type } = appointment;
  return {
    ...prefillSession(appointment),
    type: HEALTH_TYPE_BY_PROVIDER[type],
    title: type === 'other' ? 'Visit' : `${APPOINTMENT_TYPE_LABELS[type]} visit`,
  };
}
