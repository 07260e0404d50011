import sql, { empty } from 'sql-template-tag';
import * as z from 'zod';
import { daySchema, idSchema } from '@domain/fields';
import type { HealthRecord, HealthRecordFields } from '@domain/healthRecord';
import { NotFoundError } from '../errors';
import type { Database, Queryable } from './database';
import { buildLogConditions, NEWEST_FIRST } from './logEntries';
import type { SortOrder } from './paging';
import {
  buildChainIdsQuery,
  checkChainOrder,
  closeRecheckedFollowUp,
  detachFromChain,
} from './rechecks';
import { Store, type FieldsParser, type RowKey, type UpsertResult } from './store';
import { runUserTransaction } from './users';

export const HAS_OPEN_FOLLOW_UP = sql`follow_up_date IS NOT NULL AND follow_up_done_at IS NULL`;

const SOONEST_FOLLOW_UP_FIRST: SortOrder = {
  keySchema: z.object({ followUpDate: daySchema, id: idSchema }),
  direction: 'ASC',
};

/** Each write can relink other records, so one user's writes run one at a time. */
class HealthRecordStore extends Store<HealthRecordFields, HealthRecord> {
  override create(
    db: Database,
    key: RowKey,
    parseFields: FieldsParser<HealthRecordFields>,
  ): Promise<UpsertResult<HealthRecord>> {
    return runUserTransaction(db, key.ownerId, async (transaction) => {
      const [previous] = await transaction.query<HealthRecord>(this.buildSelect(key));
      const fields = parseFields(previous);
      const isLinkUnchanged =
        fields.horseId === previous?.horseId && fields.recheckOfId === previous.recheckOfId;
      if (previous && !isLinkUnchanged) await detachFromChain(transaction, previous);
      if (fields.recheckOfId && !isLinkUnchanged)
        await closeRecheckedFollowUp(transaction, key, fields);
      // A late retry must not reopen a follow-up that was dealt with in the meantime.
      if (fields.followUpDate === previous?.followUpDate)
        fields.followUpDoneAt ??= previous.followUpDoneAt;
      return this.upsert(transaction, key, fields);
    });
  }

  override update(
    db: Database,
    key: RowKey,
    parseFields: FieldsParser<HealthRecordFields>,
  ): Promise<HealthRecord> {
    return runUserTransaction(db, key.ownerId, async (transaction) => {
      const previous = await this.get(transaction, key);
      const fields = parseFields(previous);
      const isMoved = fields.horseId !== previous.horseId;
      if (isMoved) await detachFromChain(transaction, previous);
      else if (fields.date !== previous.date)
        await checkChainOrder(transaction, previous, fields.date);
      const recheckOfId = isMoved ? null : previous.recheckOfId;
      return (await this.upsert(transaction, key, { ...fields, recheckOfId })).row;
    });
  }

  override delete(db: Database, key: RowKey): Promise<void> {
    return runUserTransaction(db, key.ownerId, async (transaction) => {
      await detachFromChain(transaction, await this.get(transaction, key));
      await transaction.query(this.buildDelete(key));
    });
  }

  async listChain(db: Queryable, key: RowKey): Promise<HealthRecord[]> {
    const chain = await db.query<HealthRecord>(sql`
      SELECT ${this.selectList} FROM health_records
      WHERE owner_id = ${key.ownerId} AND id = ANY (ARRAY(${buildChainIdsQuery(key)}))
      ORDER BY date, created_at, id`);
    if (chain.length === 0) throw new NotFoundError();
    return chain;
  }
}

export const healthRecordStore = new HealthRecordStore({
  tableName: 'health_records',
  fieldNames: [
    'horseId',
    'type',
    'date',
    'rating',
    'title',
    'notes',
    'followUpDate',
    'followUpDoneAt',
    'followUpNoticeDays',
    'recheckOfId',
  ],
  buildConditions: (filters) =>
    sql`${buildLogConditions(filters)} ${filters.followUp ? sql`AND ${HAS_OPEN_FOLLOW_UP}` : empty}`,
  getSortOrder: ({ followUp }) => (followUp ? SOONEST_FOLLOW_UP_FIRST : NEWEST_FIRST),
});
