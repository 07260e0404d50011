import type { TestUser } from '../support/testUser';
import { createUser } from './support/sharedServer';

let user: TestUser;

beforeAll(async () => {
  user = await createUser();
  const horseId = (await user.createHorse()).id;
  // 31 May 2026 is a Sunday.
  await user.createSession({ horseId, date: '2026-05-31', durationMin: 30, rating: 4 });
  await user.createSession({ horseId, date: '2026-06-01', durationMin: 45, rating: 7 });
  await user.createSession({
    horseId,
    date: '2026-06-01',
    type: 'hack',
    rating: 9,
    notes: 'Woods',
  });
});

const getStats = async (query = {}) => (await user.get('/training-sessions/stats', query)).body;

test('totals are computed overall, by type and by week', async () => {
  expect(await getStats()).toEqual({
    count: 3,
    minutes: 75,
    averageRating: 6.67,
    daysTrained: 2,
    firstDate: '2026-05-31',
    byType: [
      { type: 'flatWork', count: 2, minutes: 75, averageRating: 5.5 },
      { type: 'hack', count: 1, minutes: 0, averageRating: 9 },
    ],
    byPeriod: [
      { start: '2026-05-25', count: 1, minutes: 30, averageRating: 4 },
      { start: '2026-06-01', count: 2, minutes: 45, averageRating: 8 },
    ],
  });
});

test.each([
  [{ weekStartsOn: 0 }, ['2026-05-31']],
  [{ weekStartsOn: 6 }, ['2026-05-30']],
  [{ period: 'month' }, ['2026-05-01', '2026-06-01']],
  [{ period: 'year' }, ['2026-01-01']],
])('%j gives periods that start on %j', async (query, expectedStarts) => {
  expect((await getStats(query)).byPeriod.map(({ start }) => start)).toEqual(expectedStarts);
});

test.each([{ type: 'hack' }, { q: 'woods' }, { to: '2026-05-31' }])(
  '%j counts one session',
  async (query) => {
    expect((await getStats(query)).count).toBe(1);
  },
);

test('no matches give zero totals and a null average', async () => {
  expect(await getStats({ type: 'clinic' })).toEqual({
    count: 0,
    minutes: 0,
    averageRating: null,
    daysTrained: 0,
    firstDate: null,
    byType: [],
    byPeriod: [],
  });
});
