import sql, { type Sql } from 'sql-template-tag';
import type { HealthRecord, HealthRecordFields } from '@domain/healthRecord';
import { ValidationError } from '../errors';
import type { Queryable } from './database';
import type { RowKey } from './store';

/** Closes the follow-up that the record `key` rechecks. */
export async function closeRecheckedFollowUp(
  transaction: Queryable,
  { ownerId, id }: RowKey,
  { recheckOfId, horseId, date }: HealthRecordFields,
): Promise<void> {
  const rows = await transaction.query(sql`
    UPDATE health_records
    SET updated_at = now(), follow_up_done_at =
      CASE WHEN follow_up_date IS NOT NULL THEN coalesce(follow_up_done_at, now()) END
    WHERE owner_id = ${ownerId} AND id = ${recheckOfId} AND id <> ${id}
      AND horse_id = ${horseId} AND date <= ${date}
    RETURNING id`);
  if (rows.length === 0) {
    throw new ValidationError({ recheckOfId: 'Choose an earlier record of the same horse.' });
  }
}

/** Links the rechecks of `record` to its parent, and reopens a parent that is left with none. */
export async function detachFromChain(transaction: Queryable, record: HealthRecord): Promise<void> {
  const { ownerId, id, recheckOfId: parentId } = record;
  await transaction.query(sql`
    UPDATE health_records SET recheck_of_id = ${parentId}, updated_at = now()
    WHERE owner_id = ${ownerId} AND recheck_of_id = ${id}`);
  await transaction.query(sql`
    UPDATE health_records SET follow_up_done_at = NULL, updated_at = now()
    WHERE owner_id = ${ownerId} AND id = ${parentId} AND NOT EXISTS (
      SELECT FROM health_records
      WHERE owner_id = ${ownerId} AND recheck_of_id = ${parentId} AND id <> ${id})`);
}

/** Selects the ids of every record that is connected to the record `key`, including itself. */
export function buildChainIdsQuery({ ownerId, id }: RowKey): Sql {
  return sql`
    WITH RECURSIVE ancestors AS (
      SELECT id, recheck_of_id FROM health_records WHERE owner_id = ${ownerId} AND id = ${id}
      UNION
      SELECT parent.id, parent.recheck_of_id FROM ancestors JOIN health_records parent
        ON parent.owner_id = ${ownerId} AND parent.id = ancestors.recheck_of_id
    ), chain AS (
      SELECT id FROM ancestors WHERE recheck_of_id IS NULL
      UNION
      SELECT child.id FROM chain JOIN health_records child
        ON child.owner_id = ${ownerId} AND child.recheck_of_id = chain.id
    )
    SELECT id FROM chain`;
}
