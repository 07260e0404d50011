import sql from 'sql-template-tag';
import * as z from 'zod';
import type { Appointment, AppointmentFields } from '@domain/appointment';
import { idSchema, instantSchema } from '@domain/fields';
import { buildOptionalCondition } from './statements';
import { Store } from './store';

const keySchema = z.object({ startsAt: instantSchema, id: idSchema });

export const appointmentStore = new Store<AppointmentFields, Appointment>({
  tableName: 'appointments',
  fieldNames: [
    'horseId',
    'type',
    'startsAt',
    'provider',
    'location',
    'notes',
    'reminderOn',
    'status',
  ],
  buildConditions: ({ horseId, status, from, to }) => sql`
    ${buildOptionalCondition(sql`horse_id = ${horseId}`)}
    ${buildOptionalCondition(sql`status = ${status}`)}
    ${buildOptionalCondition(sql`starts_at >= ${from}`)}
    ${buildOptionalCondition(sql`starts_at <= ${to}`)}`,
  getSortOrder: ({ order }) => ({ keySchema, direction: order === 'desc' ? 'DESC' : 'ASC' }),
});
