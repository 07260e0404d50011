import { randomUUID } from 'node:crypto';
import { foldText } from '@domain/search';
import { executeSql } from '../../dev/postgres';
import { toColumnName } from '../../server/db/statements';

/** Inserts `rows` in one statement, for amounts that would take too long through the API. */
export async function insertRows(
  databaseUrl: string,
  tableName: string,
  ownerId: string,
  rows: Record<string, unknown>[],
) {
  const now = new Date().toISOString();
  const records = rows.map((row) => {
    const searchText = foldText(String(row.notes));
    const fields = {
      id: randomUUID(),
      ownerId,
      createdAt: now,
      updatedAt: now,
      searchText,
      ...row,
    };
    return Object.fromEntries(
      Object.entries(fields).map(([name, value]) => [toColumnName(name), value]),
    );
  });
  await executeSql(
    databaseUrl,
    `INSERT INTO ${tableName} SELECT * FROM json_populate_recordset(NULL::${tableName}, $1)`,
    [JSON.stringify(records)],
  );
}
