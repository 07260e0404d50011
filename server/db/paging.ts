import sql, { empty, join, raw, type Sql } from 'sql-template-tag';
import type * as z from 'zod';
import { CURSOR_MESSAGE, type Page, type PageQuery } from '@domain/collection';
import { ValidationError } from '../errors';
import { toColumnName } from './statements';

export interface SortOrder {
  /** The sort fields, most significant first. The last one is unique. */
  keySchema: z.ZodObject;
  direction: 'ASC' | 'DESC';
}

function encodeCursor(row: object, { keySchema }: SortOrder): string {
  return Buffer.from(JSON.stringify(row, Object.keys(keySchema.shape))).toString('base64url');
}

function decodeCursor(cursor: string, { keySchema }: SortOrder): unknown[] {
  try {
    return Object.values(keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString())));
  } catch {
    throw new ValidationError({ cursor: CURSOR_MESSAGE });
  }
}

/** Builds the keyset condition, ORDER BY and LIMIT. One extra row reveals a following page. */
export function buildPageClauses(order: SortOrder, { limit, cursor }: PageQuery): Sql {
  const columns = Object.keys(order.keySchema.shape).map((name) => raw(toColumnName(name)));
  const operator = raw(order.direction === 'ASC' ? '>' : '<');
  const afterCursor =
    cursor === undefined
      ? empty
      : sql`AND (${join(columns)}) ${operator} (${join(decodeCursor(cursor, order))})`;
  const sortList = join(columns.map((column) => sql`${column} ${raw(order.direction)}`));
  return sql`${afterCursor} ORDER BY ${sortList} LIMIT ${limit + 1}`;
}

export function toPage<Row extends object>(
  rows: Row[],
  order: SortOrder,
  limit: number,
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  const nextCursor = lastItem && rows.length > limit ? encodeCursor(lastItem, order) : null;
  return { items, nextCursor };
}
