import sql, { empty, join, raw, type Sql } from 'sql-template-tag';
import { NotFoundError } from '../errors';

// Field names are interpolated into SQL. They come from code or from the output of a zod object
// schema, which strips unknown keys, and never directly from a request.
export function toColumn(fieldName: string): Sql {
  return raw(fieldName.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`));
}

/** Builds `horse_id AS "horseId", …`. */
export function buildSelectList(fieldNames: readonly string[]): Sql {
  return join(fieldNames.map((name) => sql`${toColumn(name)} AS "${raw(name)}"`));
}

/** Builds `(horse_id, …) VALUES ($1, …)`. */
export function buildInsertValues(fields: object): Sql {
  return sql`(${join(Object.keys(fields).map(toColumn))}) VALUES (${join(Object.values(fields))})`;
}

/** Builds `horse_id = $1, …`. */
export function buildAssignments(fields: object): Sql {
  return join(Object.entries(fields).map(([name, value]) => sql`${toColumn(name)} = ${value}`));
}

/** Builds `AND condition`, or nothing if a parameter of `condition` is undefined. */
export function buildOptionalCondition(condition: Sql): Sql {
  return condition.values.includes(undefined) ? empty : sql`AND ${condition}`;
}

export function requireRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new NotFoundError();
  return row;
}
