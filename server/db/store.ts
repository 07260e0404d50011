import sql, { raw, type Sql } from 'sql-template-tag';
import type { ListFilters, Page, PageQuery, StoredRow } from '@domain/collection';
import type { Database, Queryable } from './database';
import { buildPageClauses, toPage, type SortOrder } from './paging';
import { buildColumnList, buildInsertValues, buildSelectList, requireRow } from './statements';
import { runUserTransaction } from './users';

const BATCH_SIZE = 250;

export interface RowKey {
  ownerId: string;
  id: string;
}

export interface UpsertResult<Row> {
  row: Row;
  isCreated: boolean;
}

/** Validates a request against the stored row, and returns the values to write. */
export type FieldsParser<Fields> = (previous: Fields | undefined) => Fields;

interface TableDefinition<Fields, Row> {
  tableName: string;
  fieldNames: (keyof Row & string)[];
  /** Values that are stored with a row but never returned. */
  buildInternalFields?(fields: Fields): object;
  buildConditions(filters: ListFilters): Sql;
  getSortOrder(filters: ListFilters): SortOrder;
}

export function buildKeyCondition({ ownerId, id }: RowKey): Sql {
  return sql`owner_id = ${ownerId} AND id = ${id}`;
}

/** Owner-scoped access to one table. A missing row throws NotFoundError. */
export class Store<Fields extends object, Row extends StoredRow & Fields> {
  protected readonly table: Sql;
  protected readonly selectList: Sql;

  constructor(private readonly definition: TableDefinition<Fields, Row>) {
    const { tableName, fieldNames } = definition;
    this.table = raw(tableName);
    this.selectList = buildSelectList(['id', 'ownerId', ...fieldNames, 'createdAt', 'updatedAt']);
  }

  async list(
    db: Queryable,
    ownerId: string,
    filters: ListFilters,
    page: PageQuery,
  ): Promise<Page<Row>> {
    const order = this.definition.getSortOrder(filters);
    const rows = await db.query<Row>(sql`
      SELECT ${this.selectList} FROM ${this.table}
      WHERE owner_id = ${ownerId} ${this.definition.buildConditions(filters)}
      ${buildPageClauses(order, page)}`);
    return toPage(rows, order, page.limit);
  }

  /** Yields every matching row in non-empty batches, holding no connection between them. */
  async *listInBatches(
    db: Queryable,
    ownerId: string,
    filters: ListFilters = {},
  ): AsyncGenerator<Row[]> {
    let cursor: string | undefined;
    do {
      const page = await this.list(db, ownerId, filters, { limit: BATCH_SIZE, cursor });
      if (page.items.length > 0) yield page.items;
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
  }

  async get(db: Queryable, key: RowKey): Promise<Row> {
    return requireRow(await db.query<Row>(this.buildSelect(key)));
  }

  /** Idempotent: a repeated `key` overwrites the row with the later values. */
  create(db: Database, key: RowKey, parseFields: FieldsParser<Fields>): Promise<UpsertResult<Row>> {
    return this.upsert(db, key, parseFields(undefined));
  }

  update(db: Database, key: RowKey, parseFields: FieldsParser<Fields>): Promise<Row> {
    return db.runTransaction(async (transaction) => {
      const rows = await transaction.query<Row>(sql`${this.buildSelect(key)} FOR NO KEY UPDATE`);
      const { row } = await this.upsert(transaction, key, parseFields(requireRow(rows)));
      return row;
    });
  }

  async delete(db: Database, key: RowKey): Promise<void> {
    // Without the user's lock, a horse's cascade can deadlock with a write to a recheck chain.
    const statement = this.buildDelete(key);
    requireRow(
      await runUserTransaction(db, key.ownerId, (transaction) => transaction.query(statement)),
    );
  }

  protected buildSelect(key: RowKey): Sql {
    return sql`SELECT ${this.selectList} FROM ${this.table} WHERE ${buildKeyCondition(key)}`;
  }

  protected buildDelete(key: RowKey): Sql {
    return sql`DELETE FROM ${this.table} WHERE ${buildKeyCondition(key)} RETURNING id`;
  }

  protected async upsert(db: Queryable, key: RowKey, fields: Fields): Promise<UpsertResult<Row>> {
    const values = { ...fields, ...this.definition.buildInternalFields?.(fields) };
    // xmax is 0 only in a row version that an INSERT produced.
    const rows = await db.query<Row & { isCreated?: boolean }>(sql`
      INSERT INTO ${this.table} ${buildInsertValues({ ...values, ...key })}
      ON CONFLICT (owner_id, id) DO UPDATE
      SET (${buildColumnList(values)}, updated_at) = (${buildColumnList(values, 'excluded.')}, now())
      RETURNING ${this.selectList}, xmax = 0 AS "isCreated"`);
    const { isCreated = false, ...row } = requireRow(rows);
    return { row: row as Row, isCreated };
  }
}
