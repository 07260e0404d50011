import sql, { type Sql } from 'sql-template-tag';
import type { ListFilters } from '@domain/collection';
import type { StatsQuery, TrainingStats } from '@domain/trainingStats';
import type { Queryable } from './database';
import { requireRow } from './statements';
import { buildSessionConditions } from './trainingSessions';

const TOTALS = sql`
  coalesce(sum(session_count), 0) AS count,
  coalesce(sum(minutes), 0) AS minutes,
  round(sum(rating_sum)::numeric / sum(session_count), 2) AS "averageRating"`;

function buildPeriodStart({ period, weekStartsOn }: StatsQuery): Sql {
  return period === 'week'
    ? sql`date - (date_part('dow', date)::int - ${weekStartsOn} + 7) % 7`
    : sql`date_trunc(${period}, date::timestamp)::date`;
}

export async function getTrainingStats(
  db: Queryable,
  ownerId: string,
  filters: ListFilters,
  query: StatsQuery,
): Promise<TrainingStats> {
  // One scan yields a subtotal per day and per type. Every other figure sums those few rows.
  const rows = await db.query<TrainingStats>(sql`
    WITH subtotals AS (
      SELECT date, type, count(*)::int AS session_count, sum(duration_min)::int AS minutes,
        sum(rating)::int AS rating_sum
      FROM training_sessions
      WHERE owner_id = ${ownerId} ${buildSessionConditions(filters)}
      GROUP BY GROUPING SETS (date, type)
    ), by_type AS (
      SELECT type, ${TOTALS} FROM subtotals WHERE type IS NOT NULL GROUP BY type
    ), by_period AS (
      SELECT ${buildPeriodStart(query)} AS start, ${TOTALS}
      FROM subtotals WHERE date IS NOT NULL GROUP BY 1
    )
    SELECT ${TOTALS}, count(*) AS "daysTrained", min(date) AS "firstDate",
      (SELECT coalesce(json_agg(by_type ORDER BY count DESC, type), '[]') FROM by_type) AS "byType",
      (SELECT coalesce(json_agg(by_period ORDER BY start), '[]') FROM by_period) AS "byPeriod"
    FROM subtotals WHERE date IS NOT NULL`);
  return requireRow(rows);
}
