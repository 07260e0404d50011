import { randomBytes } from 'node:crypto';
import {
  createDatabaseIfMissing,
  executeAdminSql,
  getDatabaseUrl,
  quoteDatabaseName,
  replaceDatabaseName,
} from '../../dev/postgres';

/** Creates an empty database on the server that DATABASE_URL names. */
export async function createTemporaryDatabase() {
  const name = `trotwell_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(getDatabaseUrl(), name);
  await createDatabaseIfMissing(url);
  return {
    name,
    url,
    drop: () => executeAdminSql(url, `DROP DATABASE ${quoteDatabaseName(url)} WITH (FORCE)`),
  };
}
