import sql, { raw, type Sql } from 'sql-template-tag';
import type { ListFilters } from '@domain/collection';
import type { Day } from '@domain/days';
import type { HorseRatings, HorseSummary } from '@domain/horseReports';
import type { Queryable } from './database';
import { buildLogConditions } from './logEntries';
import { requireRow } from './statements';
import { buildKeyCondition, type RowKey } from './store';

function buildEntrySource(tableName: string, { ownerId, id }: RowKey): Sql {
  return sql`FROM ${raw(tableName)} WHERE owner_id = ${ownerId} AND horse_id = ${id}`;
}

export async function getHorseSummary(
  db: Queryable,
  key: RowKey,
  today: Day,
): Promise<HorseSummary> {
  const selectCount = (tableName: string): Sql =>
    sql`(SELECT count(*) ${buildEntrySource(tableName, key)})`;
  const selectLatestRating = (tableName: string): Sql => sql`(
    SELECT rating ${buildEntrySource(tableName, key)} AND date <= ${today}
    ORDER BY date DESC, created_at DESC, id DESC LIMIT 1)`;

  const rows = await db.query<HorseSummary>(sql`
    SELECT
      json_build_object(
        'healthRecords', ${selectCount('health_records')},
        'trainingSessions', ${selectCount('training_sessions')},
        'appointments', ${selectCount('appointments')},
        'reminders', ${selectCount('recurring_reminders')}) AS counts,
      ${selectLatestRating('health_records')} AS "latestHealthRating",
      ${selectLatestRating('training_sessions')} AS "latestPerformanceRating"
    FROM horses WHERE ${buildKeyCondition(key)}`);
  return requireRow(rows);
}

export async function getHorseRatings(
  db: Queryable,
  key: RowKey,
  { from, to }: ListFilters,
): Promise<HorseRatings> {
  const selectDailyAverages = (tableName: string): Sql => sql`(
    SELECT coalesce(json_agg(points ORDER BY date), '[]') FROM (
      SELECT date, round(avg(rating), 2) AS rating
      ${buildEntrySource(tableName, key)} ${buildLogConditions({ from, to })}
      GROUP BY date) AS points)`;

  const rows = await db.query<HorseRatings>(sql`
    SELECT
      ${selectDailyAverages('health_records')} AS health,
      ${selectDailyAverages('training_sessions')} AS performance
    FROM horses WHERE ${buildKeyCondition(key)}`);
  return requireRow(rows);
}
