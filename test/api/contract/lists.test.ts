import type { TestUser } from '../../support/testUser';
import { CONTRACT_TARGETS } from '../support/sharedServer';

describe.each(CONTRACT_TARGETS)('lists on the $name', ({ createUser }) => {
  let user: TestUser;
  let horseId: string;

  beforeEach(async () => {
    user = await createUser();
    horseId = (await user.createHorse({ name: 'Juniper' })).id;
  });

  test('horses sort by name regardless of case and accents', async () => {
    for (const name of ['Zola', 'élan', 'bramble', 'Fern']) await user.createHorse({ name });

    const horses = await user.listAll('/horses', { limit: 2 });

    expect(horses.map(({ name }) => name)).toEqual(['bramble', 'élan', 'Fern', 'Juniper', 'Zola']);
  });

  describe.each(['/health-records', '/training-sessions'] as const)('%s', (path) => {
    beforeEach(async () => {
      const dates = ['2026-05-02', '2026-05-03', '2026-05-01', '2026-05-02', '2026-05-04'];
      for (const [index, date] of dates.entries()) {
        await user.createRow(path, { horseId, date, rating: index + 1 });
      }
    });

    test('sorts by newest day, then latest created', async () => {
      const rows = await user.listAll(path, { limit: 2 });

      expect(rows.map(({ rating }) => rating)).toEqual([5, 2, 4, 1, 3]);
    });

    test('includes both ends of a date range', async () => {
      const rows = await user.listAll(path, { from: '2026-05-02', to: '2026-05-03' });

      expect(rows.map(({ rating }) => rating)).toEqual([2, 4, 1]);
    });
  });

  test.each([{ limit: 201 }, { limit: 0 }, { limit: 'ten' }, { from: '2027-02-30' }])(
    'the query %j returns 422',
    async (query) => {
      const { status, body } = await user.get('/training-sessions', query);

      expect(status).toBe(422);
      expect(Object.keys(body.fields)).toEqual(Object.keys(query));
    },
  );
});
