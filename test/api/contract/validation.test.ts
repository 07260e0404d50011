import { getDayFromToday, SAMPLE_FIELDS, type TestUser } from '../../support/testUser';
import { CONTRACT_TARGETS } from '../support/sharedServer';

const INVALID_FIELDS = [
  ['/horses', 'name', '   '],
  ['/horses', 'name', 'x'.repeat(51)],
  ['/horses', 'name', 'nul\0byte'],
  ['/horses', 'gender', 'Mare'],
  ['/horses', 'birthYear', 1979],
  ['/horses', 'birthYear', new Date().getFullYear() + 2],
  ['/health-records', 'date', '2027-02-30'],
  ['/health-records', 'date', '2101-01-01'],
  ['/health-records', 'title', ''],
  ['/health-records', 'followUpDate', getDayFromToday(-2)],
  ['/training-sessions', 'durationMin', -5],
  ['/training-sessions', 'durationMin', 601],
  ['/training-sessions', 'rating', 11],
  ['/training-sessions', 'rating', 6.5],
  ['/training-sessions', 'rating', '7'],
  ['/appointments', 'startsAt', '2027-03-10T09:00'],
  ['/appointments', 'startsAt', '2027-02-30T09:00:00Z'],
  ['/appointments', 'reminderOn', 'yes'],
  ['/reminders', 'intervalWeeks', 53],
  ['/reminders', 'endDate', '2026-03-08'],
] as const;

describe.each(CONTRACT_TARGETS)('validation on the $name', ({ createUser }) => {
  let user: TestUser;
  let horseId: string;

  beforeAll(async () => {
    user = await createUser();
    horseId = (await user.createHorse()).id;
  });

  describe.each(INVALID_FIELDS)('%s with %s %j', (path, field, value) => {
    const expected = { status: 422, body: { fields: { [field]: expect.any(String) } } };

    test('cannot be created', async () => {
      const body = { ...SAMPLE_FIELDS[path], horseId, [field]: value };

      expect(await user.post(path, body)).toMatchObject(expected);
    });

    test('cannot be patched', async () => {
      const { id } = await user.createRow(path, { horseId });

      expect(await user.patch(`${path}/${id}`, { [field]: value })).toMatchObject(expected);
    });
  });

  test('text is trimmed, and blank optional text becomes null', async () => {
    expect(await user.createHorse({ name: '  Fern ', breed: '  ' })).toMatchObject({
      name: 'Fern',
      breed: null,
    });
  });

  test.each(['🐴'.repeat(50), `Bob'); DROP TABLE horses; --`, '<b>"Fern"</b> \\ %'])(
    'the name %j is stored unchanged',
    async (name) => {
      expect((await user.createHorse({ name })).name).toBe(name);
    },
  );
});
