import sql, { type Sql } from 'sql-template-tag';
import type { Day } from '@domain/days';
import type { HealthRecord, HealthRecordFields } from '@domain/healthRecord';
import { ValidationError } from '../errors';
import type { Queryable } from './database';
import type { RowKey } from './store';

const CHAIN_ORDER_FIELDS = { date: 'This date would put a recheck before the record it follows.' };

/** Closes the follow-up that the record `key` rechecks. */
export async function closeRecheckedFollowUp(
  transaction: Queryable,
  { ownerId, id }: RowKey,
  { recheckOfId, horseId, date }: HealthRecordFields,
): Promise<void> {
  const [parent] = await transaction.query<{ date: Day }>(sql`
    UPDATE health_records
    SET updated_at = now(), follow_up_done_at =
      CASE WHEN follow_up_date IS NOT NULL THEN coalesce(follow_up_done_at, now()) END
    WHERE owner_id = ${ownerId} AND id = ${recheckOfId} AND id <> ${id} AND horse_id = ${horseId}
    RETURNING date`);
  if (!parent) {
    throw new ValidationError({ recheckOfId: 'Choose an earlier record of the same horse.' });
  }
  if (parent.date > date) throw new ValidationError(CHAIN_ORDER_FIELDS);
}

/** Rejects a `date` that would put `record` before its parent or after one of its rechecks. */
export async function checkChainOrder(
  transaction: Queryable,
  record: HealthRecord,
  date: Day,
): Promise<void> {
  const conflicts = await transaction.query(sql`
    SELECT FROM health_records
    WHERE owner_id = ${record.ownerId} AND (
      (id = ${record.recheckOfId} AND date > ${date})
      OR (recheck_of_id = ${record.id} AND date < ${date}))`);
  if (conflicts.length > 0) throw new ValidationError(CHAIN_ORDER_FIELDS);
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
