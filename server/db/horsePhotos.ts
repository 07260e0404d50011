import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import type { Horse } from '@domain/horse';
import type { Database, Queryable } from './database';
import { horseStore } from './horses';
import { requireRow } from './statements';
import { buildKeyCondition, type RowKey } from './store';

/** Replaces the horse's photo, or removes it if `jpeg` is null. */
export function setHorsePhoto(db: Database, key: RowKey, jpeg: Buffer | null): Promise<Horse> {
  const { ownerId, id } = key;
  return db.runTransaction(async (transaction) => {
    await transaction.query(sql`
      UPDATE horses SET photo_file_id = ${jpeg && randomUUID()}, updated_at = now()
      WHERE ${buildKeyCondition(key)}`);
    const horse = await horseStore.get(transaction, key);
    await transaction.query(
      sql`DELETE FROM horse_photos WHERE owner_id = ${ownerId} AND horse_id = ${id}`,
    );
    if (jpeg)
      await transaction.query(sql`INSERT INTO horse_photos VALUES (${ownerId}, ${id}, ${jpeg})`);
    return horse;
  });
}

export async function getHorsePhoto(db: Queryable, { ownerId, id }: RowKey): Promise<Buffer> {
  const rows = await db.query<{ jpeg: Buffer }>(
    sql`SELECT jpeg FROM horse_photos WHERE owner_id = ${ownerId} AND horse_id = ${id}`,
  );
  return requireRow(rows).jpeg;
}
