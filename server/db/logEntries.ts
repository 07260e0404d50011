import sql, { type Sql } from 'sql-template-tag';
import * as z from 'zod';
import type { ListFilters } from '@domain/collection';
import { daySchema, idSchema, instantSchema } from '@domain/fields';
import type { SortOrder } from './paging';
import { buildOptionalCondition } from './statements';

export const NEWEST_FIRST: SortOrder = {
  keySchema: z.object({ date: daySchema, createdAt: instantSchema, id: idSchema }),
  direction: 'DESC',
};

export function buildLogConditions({ horseId, from, to }: ListFilters): Sql {
  return sql`
    ${buildOptionalCondition(sql`horse_id = ${horseId}`)}
    ${buildOptionalCondition(sql`date >= ${from}`)}
    ${buildOptionalCondition(sql`date <= ${to}`)}`;
}
