import sql, { type Sql } from 'sql-template-tag';
import { APPOINTMENT_TYPE_LABELS } from '@domain/appointment';
import type { CalendarItem } from '@domain/calendar';
import type { DayRange } from '@domain/days';
import { TRAINING_TYPE_LABELS } from '@domain/trainingSession';
import type { Queryable } from './database';
import { HAS_OPEN_FOLLOW_UP } from './healthRecords';

function buildTypeLabel(labels: Record<string, string>): Sql {
  return sql`${JSON.stringify(labels)}::jsonb ->> type`;
}

export async function listCalendarItems(
  db: Queryable,
  ownerId: string,
  { from, to }: DayRange,
): Promise<CalendarItem[]> {
  const datedItems = await db.query<CalendarItem>(sql`
    SELECT 'health' AS kind, id, horse_id AS "horseId", title AS label, date
    FROM health_records WHERE owner_id = ${ownerId} AND date BETWEEN ${from} AND ${to}
    UNION ALL
    SELECT 'followUp', id, horse_id, title, follow_up_date
    FROM health_records
    WHERE owner_id = ${ownerId} AND ${HAS_OPEN_FOLLOW_UP} AND follow_up_date BETWEEN ${from} AND ${to}
    UNION ALL
    SELECT 'training', id, horse_id, ${buildTypeLabel(TRAINING_TYPE_LABELS)}, date
    FROM training_sessions WHERE owner_id = ${ownerId} AND date BETWEEN ${from} AND ${to}
    ORDER BY date, kind, id`);

  // A day of margin at each end covers every time zone. The app assigns the local day.
  const appointments = await db.query<CalendarItem>(sql`
    SELECT 'appointment' AS kind, id, horse_id AS "horseId",
      ${buildTypeLabel(APPOINTMENT_TYPE_LABELS)} AS label, starts_at AS "startsAt"
    FROM appointments
    WHERE owner_id = ${ownerId} AND status <> 'cancelled'
      AND starts_at >= ${from}::date - 1 AND starts_at < ${to}::date + 2
    ORDER BY starts_at, id`);

  return [...datedItems, ...appointments];
}
