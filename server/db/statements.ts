import sql, { empty, join, raw, type Sql } from 'sql-template-tag';
import { NotFoundError } from '../errors';

const columnNames: Record<string, string> = {};

// Field names are interpolated into SQL. They come from code or from the output of a zod object
// schema, which strips unknown keys, and never directly from a request.
export function toColumnName(fieldName: string): string {
  return (columnNames[fieldName] ??= fieldName.replace(/[A-Z]/g, '_$&').toLowerCase());
}

/** Builds `horse_id AS "horseId", …`. */
export function buildSelectList(fieldNames: readonly string[]): Sql {
  return raw(fieldNames.map((name) => `${toColumnName(name)} AS "${name}"`).join());
}

/** Builds `horse_id, …`, with `prefix` before each column. */
export function buildColumnList(fields: object, prefix = ''): Sql {
  return raw(
    Object.keys(fields)
      .map((name) => prefix + toColumnName(name))
      .join(),
  );
}

/** Builds `(horse_id, …) VALUES ($1, …)`. */
export function buildInsertValues(fields: object): Sql {
  return sql`(${buildColumnList(fields)}) VALUES (${join(Object.values(fields))})`;
}

/** Builds `AND condition`, or nothing if a parameter of `condition` is undefined. */
export function buildOptionalCondition(condition: Sql): Sql {
  return condition.values.includes(undefined) ? empty : sql`AND ${condition}`;
}

export function requireRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new NotFoundError();
  return row;
}
