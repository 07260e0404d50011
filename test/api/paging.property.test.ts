import * as fc from 'fast-check';
import { insertRows } from '../support/bulkInsert';
import { createUser, databaseUrl } from './support/sharedServer';

const PATH = '/training-sessions';

// Few distinct days and one creation time, so that most of the order depends on the tie-breakers.
const anyDate = fc.constantFrom('2026-01-01', '2026-01-02', '2026-01-03');
const anyWrites = fc.record({ insertedDate: anyDate, deletedIndex: fc.nat(40) });

async function checkPaging(dates: string[], limit: number, writesBetweenPages) {
  const user = await createUser();
  const horseId = (await user.createHorse()).id;
  const rows = dates.map((date) => ({
    id: crypto.randomUUID(),
    horseId,
    type: 'hack',
    date,
    rating: 5,
    notes: '',
  }));
  await insertRows(databaseUrl, 'training_sessions', user.profile.id, rows);
  const survivingIds = new Set(rows.map(({ id }) => id));
  const pendingWrites = [...writesBetweenPages];

  const receivedIds: string[] = [];
  let cursor;
  do {
    const { items, nextCursor } = (await user.get(PATH, { limit, cursor })).body;
    receivedIds.push(...items.map(({ id }) => id));
    cursor = nextCursor;

    const writes = pendingWrites.shift();
    if (writes) await user.createSession({ horseId, date: writes.insertedDate });
    const deletedId = rows[writes?.deletedIndex]?.id;
    if (deletedId && survivingIds.delete(deletedId)) await user.delete(`${PATH}/${deletedId}`);
  } while (cursor);

  expect(receivedIds).toEqual([...new Set(receivedIds)]);
  expect(receivedIds).toEqual(expect.arrayContaining([...survivingIds]));
}

test('paging returns every session exactly once while others are added and deleted', async () => {
  const anyDates = fc.array(anyDate, { minLength: 10, maxLength: 30 });
  const anyLimit = fc.integer({ min: 1, max: 7 });

  await fc.assert(fc.asyncProperty(anyDates, anyLimit, fc.array(anyWrites), checkPaging), {
    numRuns: 25,
  });
});
