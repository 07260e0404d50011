import { randomUUID } from 'node:crypto';
import { getDayFromToday, SAMPLE_FIELDS, type TestUser } from '../support/testUser';
import { createUser, queryDatabase } from './support/sharedServer';

let user: TestUser;
let horseId: string;
let injury, firstRecheck, secondRecheck;

const getPath = (record) => `/health-records/${record.id}`;
const isOpen = async (record) => (await user.get(getPath(record))).body.followUpDoneAt === null;
const listChainRatings = async (record) =>
  (await user.get(`${getPath(record)}/rechecks`)).body.items.map(({ rating }) => rating);

beforeEach(async () => {
  user = await createUser();
  horseId = (await user.createHorse()).id;
  const createRecord = (date: string, rating: number, parent?) =>
    user.createRecord({
      horseId,
      date,
      rating,
      recheckOfId: parent?.id,
      followUpDate: getDayFromToday(7),
    });
  injury = await createRecord('2026-01-01', 3);
  firstRecheck = await createRecord('2026-02-01', 5, injury);
  secondRecheck = await createRecord('2026-03-01', 7, firstRecheck);
});

test('every record returns the whole chain, oldest first', async () => {
  for (const record of [injury, firstRecheck, secondRecheck]) {
    expect(await listChainRatings(record)).toEqual([3, 5, 7]);
  }
});

test('deleting a middle record links its neighbors and reopens nothing', async () => {
  await user.delete(getPath(firstRecheck));

  expect(await listChainRatings(injury)).toEqual([3, 7]);
  expect(await isOpen(injury)).toBe(false);
});

test('deleting the only recheck reopens its parent', async () => {
  await user.delete(getPath(secondRecheck));

  expect(await isOpen(firstRecheck)).toBe(true);
});

test('deleting all rechecks concurrently reopens the first record', async () => {
  await Promise.all([firstRecheck, secondRecheck].map((record) => user.delete(getPath(record))));

  expect(await isOpen(injury)).toBe(true);
});

test('moving a record to another horse takes it out of its chain', async () => {
  await user.patch(getPath(firstRecheck), { horseId: (await user.createHorse()).id });

  expect(await listChainRatings(injury)).toEqual([3, 7]);
  expect(await listChainRatings(firstRecheck)).toEqual([5]);
});

test('a repeated create leaves the chain intact', async () => {
  await user.post('/health-records', { ...firstRecheck, rating: 6 });

  expect(await listChainRatings(injury)).toEqual([3, 6, 7]);
});

test('a repeated create without the link reopens the parent', async () => {
  await user.post('/health-records', { ...secondRecheck, recheckOfId: null });

  expect(await isOpen(firstRecheck)).toBe(true);
});

test('PATCH ignores recheckOfId', async () => {
  const { body } = await user.patch(getPath(injury), { recheckOfId: secondRecheck.id });

  expect(body.recheckOfId).toBeNull();
});

test('a horse with a chain can be deleted', async () => {
  expect((await user.delete(`/horses/${horseId}`)).status).toBe(204);
});

test.each([
  ['an unknown record', async () => ({ recheckOfId: randomUUID() })],
  ['another horse’s record', async () => ({ horseId: (await user.createHorse()).id })],
  ['itself', async () => ({ id: injury.id })],
])('a recheck of %s returns 422', async (_name, buildFields) => {
  const recheck = { ...SAMPLE_FIELDS['/health-records'], horseId, recheckOfId: injury.id };

  const { body } = await user.post('/health-records', { ...recheck, ...(await buildFields()) });

  expect(Object.keys(body.fields)).toEqual(['recheckOfId']);
});

test('a record whose follow-up date has passed can still be edited', async () => {
  await queryDatabase("UPDATE health_records SET follow_up_date = '2026-02-01' WHERE id = $1", [
    injury.id,
  ]);

  const { status } = await user.patch(getPath(injury), {
    title: 'Fixed',
    followUpDate: '2026-02-01',
  });

  expect(status).toBe(200);
});

test.each([
  ['before its parent', { date: '2025-12-31' }],
  ['after its own recheck', { date: '2026-03-02' }],
])('a recheck cannot be moved %s', async (_name, changes) => {
  expect(Object.keys((await user.patch(getPath(firstRecheck), changes)).body.fields)).toEqual([
    'date',
  ]);
});

test('a recheck cannot be moved to the future, even with recheckOfId cleared', async () => {
  const { status } = await user.patch(getPath(secondRecheck), {
    date: '2099-01-01',
    recheckOfId: null,
  });

  expect(status).toBe(422);
});

test('a repeated create does not reopen a follow-up that was dealt with', async () => {
  await user.post('/health-records', injury);

  expect(await isOpen(injury)).toBe(false);
});

test('a recheck cannot be created before its parent', async () => {
  const { body } = await user.post('/health-records', {
    ...firstRecheck,
    id: randomUUID(),
    date: '2025-12-31',
  });

  expect(Object.keys(body.fields)).toEqual(['date']);
});
