import { Pool, TypeOverrides, types, type PoolClient } from 'pg';
import type { Logger } from 'pino';
import sql, { type Sql } from 'sql-template-tag';
import type { Instant } from '@domain/days';
import { translateDatabaseError } from './translateError';

export interface Queryable {
  query<Row>(statement: Sql): Promise<Row[]>;
}

export interface Database extends Queryable {
  pool: Pool;
  runTransaction<Result>(callback: (transaction: Queryable) => Promise<Result>): Promise<Result>;
}

const CONNECTION_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 10_000;

/** Converts `2027-01-08 09:00:00.12+00` to ISO 8601 without allocating a Date. */
function parseUtcTimestamp(text: string): Instant {
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${text.slice(20, -3).padEnd(3, '0')}Z`;
}

const typeParsers = new TypeOverrides();
// The default DATE parser returns local midnight, which shifts the day in JSON.
typeParsers.setTypeParser(types.builtins.DATE, String);
typeParsers.setTypeParser(types.builtins.TIMESTAMPTZ, parseUtcTimestamp);
typeParsers.setTypeParser(types.builtins.INT8, Number);
typeParsers.setTypeParser(types.builtins.NUMERIC, Number);

// Values are always parameters, so the set of statement texts is small and fixed.
const statementNames = new Map<string, string>();

async function executePrepared<Row>(connection: Pool | PoolClient, statement: Sql): Promise<Row[]> {
  const { text, values } = statement;
  const name = statementNames.get(text) ?? `statement_${statementNames.size}`;
  statementNames.set(text, name);
  try {
    return (await connection.query({ name, text, values })).rows;
  } catch (error) {
    throw translateDatabaseError(error);
  }
}

async function runTransaction<Result>(
  pool: Pool,
  callback: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect().catch((error: unknown) => {
    throw translateDatabaseError(error);
  });
  const transaction: Queryable = { query: (statement) => executePrepared(client, statement) };
  try {
    await transaction.query(sql`BEGIN`);
    const result = await callback(transaction);
    await transaction.query(sql`COMMIT`);
    client.release();
    return result;
  } catch (error) {
    // Passing an error to release() destroys the connection instead of pooling it.
    await client.query('ROLLBACK').then(
      () => client.release(),
      (rollbackError: Error) => client.release(rollbackError),
    );
    throw error;
  }
}

export function connectDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    types: typeParsers,
    onConnect: async (client) => {
      // An 'error' event without a listener terminates the process.
      client.on('error', (err) => logger.warn({ err }, 'database connection lost'));
      await client.query("SET TimeZone = 'UTC'; SET DateStyle = 'ISO'");
    },
  });
  pool.on('error', () => logger.debug('idle database connection removed from the pool'));

  return {
    pool,
    query: (statement) => executePrepared(pool, statement),
    runTransaction: (callback) => runTransaction(pool, callback),
  };
}
