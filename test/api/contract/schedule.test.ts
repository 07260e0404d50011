import type { TestUser } from '../../support/testUser';
import { CONTRACT_TARGETS } from '../support/sharedServer';

describe.each(CONTRACT_TARGETS)('the $name', ({ createUser }) => {
  let user: TestUser;
  let horseId: string;

  beforeEach(async () => {
    user = await createUser();
    horseId = (await user.createHorse()).id;
  });

  test.each([
    ['scheduled', 'done', 200],
    ['scheduled', 'cancelled', 200],
    ['done', 'done', 200],
    ['done', 'cancelled', 422],
    ['cancelled', 'scheduled', 422],
  ])(
    'changing an appointment from %s to %s returns %i',
    async (status, nextStatus, expectedStatus) => {
      const { id } = await user.createRow('/appointments', { horseId, status });

      expect((await user.patch(`/appointments/${id}`, { status: nextStatus })).status).toBe(
        expectedStatus,
      );
    },
  );

  test.each([
    [{}, ['early', 'middle', 'late']],
    [{ order: 'desc' }, ['late', 'middle', 'early']],
    [{ status: 'done' }, ['early']],
    [{ from: '2026-05-01T11:00:00+02:00', to: '2026-05-01T10:00:00Z' }, ['middle', 'late']],
  ])('appointments with %j are %j', async (query, expectedNotes) => {
    await user.createRow('/appointments', {
      horseId,
      notes: 'late',
      startsAt: '2026-05-01T05:00:00-05:00',
    });
    await user.createRow('/appointments', {
      horseId,
      notes: 'early',
      startsAt: '2026-05-01T08:00:00Z',
      status: 'done',
    });
    await user.createRow('/appointments', {
      horseId,
      notes: 'middle',
      startsAt: '2026-05-01T09:00:00Z',
    });

    const rows = await user.listAll('/appointments', { limit: 1, ...query });

    expect(rows.map(({ notes }) => notes)).toEqual(expectedNotes);
  });

  test('a reminder cannot be patched to everyNWeeks without intervalWeeks', async () => {
    const { id } = await user.createRow('/reminders', { horseId });

    const { body } = await user.patch(`/reminders/${id}`, { repeat: 'everyNWeeks' });

    expect(Object.keys(body.fields)).toEqual(['intervalWeeks']);
  });

  test('a reminder may end on its first local day, west of UTC too', async () => {
    const fields = { horseId, firstAt: '2026-05-01T20:00:00-07:00', endDate: '2026-05-01' };

    expect((await user.createRow('/reminders', fields)).endDate).toBe('2026-05-01');
  });
});
