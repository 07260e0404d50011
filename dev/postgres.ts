import { userInfo } from 'node:os';
import { Client, DatabaseError, escapeIdentifier } from 'pg';

const UNDEFINED_DATABASE = '3D000';

export function getDatabaseUrl(): string {
  const user = encodeURIComponent(userInfo().username);
  return process.env.DATABASE_URL || `postgres://${user}@localhost/trotwell_dev`;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

export function quoteDatabaseName(databaseUrl: string): string {
  return escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

export async function executeSql<Row>(
  databaseUrl: string,
  text: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Runs `text` in the maintenance database of the server that `databaseUrl` names. */
export function executeAdminSql(databaseUrl: string, text: string): Promise<unknown> {
  return executeSql(replaceDatabaseName(databaseUrl, 'postgres'), text);
}

function explainConnectionFailure(databaseUrl: string, error: Error): string {
  const { host, port, user } = new Client(databaseUrl);
  // pg raises a missing password itself, as a plain Error.
  if (error instanceof DatabaseError || error.message.startsWith('SASL')) {
    return `PostgreSQL at ${host}:${port} refused the user "${user}" (${error.message}). Set DATABASE_URL=postgres://USER:PASSWORD@${host}:${port}/trotwell_dev with a role that has CREATEDB.`;
  }
  return `PostgreSQL is not running at ${host}:${port}. Start it, or set DATABASE_URL to a running server.`;
}

/** Rejects with a one-line message that names the cause and the remedy. */
export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await executeSql(databaseUrl, 'SELECT 1').catch((error: DatabaseError) => {
      if (error.code !== UNDEFINED_DATABASE) throw error;
      return executeAdminSql(databaseUrl, `CREATE DATABASE ${quoteDatabaseName(databaseUrl)}`);
    });
  } catch (error) {
    throw new Error(explainConnectionFailure(databaseUrl, error as Error));
  }
}
