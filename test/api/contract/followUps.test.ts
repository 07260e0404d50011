import { getDayFromToday, SAMPLE_FIELDS, type TestUser } from '../../support/testUser';
import { CONTRACT_TARGETS } from '../support/sharedServer';

const DONE_AT = '2026-06-01T10:00:00.000Z';

describe.each(CONTRACT_TARGETS)('follow-ups on the $name', ({ createUser }) => {
  let user: TestUser;
  let horseId: string;

  beforeEach(async () => {
    user = await createUser();
    horseId = (await user.createHorse()).id;
  });

  const createFollowUp = (daysAhead: number, fields = {}) =>
    user.createRecord({ horseId, followUpDate: getDayFromToday(daysAhead), ...fields });
  const listOpen = async (query = {}) =>
    (await user.get('/health-records', { followUp: 'open', ...query })).body;

  test('open ones are paged soonest first', async () => {
    const [third, first, second] = [
      await createFollowUp(9),
      await createFollowUp(2),
      await createFollowUp(5),
    ];
    await createFollowUp(1, { followUpDoneAt: DONE_AT });
    await user.createRecord({ horseId });

    const firstPage = await listOpen({ limit: 2 });
    const secondPage = await listOpen({ cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...secondPage.items]).toEqual([first, second, third]);
  });

  test.each([
    ['changing the date reopens it', { followUpDate: getDayFromToday(8) }, null],
    ['resending the same date keeps it done', { followUpDate: getDayFromToday(3) }, DONE_AT],
    ['changing the title keeps it done', { title: 'Shoes' }, DONE_AT],
  ])('after it is done, %s', async (_name, changes, expectedDoneAt) => {
    const { id } = await createFollowUp(3, { followUpDoneAt: DONE_AT });

    expect((await user.patch(`/health-records/${id}`, changes)).body.followUpDoneAt).toBe(
      expectedDoneAt,
    );
  });

  test('a recheck closes the follow-up', async () => {
    await user.createRecord({ horseId, recheckOfId: (await createFollowUp(3)).id });

    expect((await listOpen()).items).toEqual([]);
  });

  test('a record dated in the future cannot be a recheck', async () => {
    const recheck = {
      horseId,
      recheckOfId: (await createFollowUp(3)).id,
      date: getDayFromToday(3),
    };

    const { body } = await user.post('/health-records', {
      ...SAMPLE_FIELDS['/health-records'],
      ...recheck,
    });

    expect(Object.keys(body.fields)).toEqual(['date']);
  });
});
