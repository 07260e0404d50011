import { generateEmail, type TestUser } from '../../support/testUser';
import { CONTRACT_TARGETS, signIn } from '../support/sharedServer';

const FARRIER = { role: 'farrier', name: 'Tom', phone: '+442079460958' };
const DETAILS = {
  phone: '+14155550132',
  address: '1 High St\nBath',
  yardName: 'Oak Yard',
  yardAddress: 'Mill Rd',
  contacts: [FARRIER],
};

describe.each(CONTRACT_TARGETS)('the profile on the $name', ({ send, createUser }) => {
  let user: TestUser;

  beforeEach(async () => {
    user = await createUser();
  });

  test('stores contact details', async () => {
    await user.patch('/me', DETAILS);

    expect((await user.get('/me')).body).toMatchObject(DETAILS);
  });

  test('clears each contact detail that is null', async () => {
    await user.patch('/me', DETAILS);

    await user.patch('/me', Object.fromEntries(Object.keys(DETAILS).map((name) => [name, null])));

    expect((await user.get('/me')).body).toEqual(user.profile);
  });

  test('stores an international number as E.164', async () => {
    expect((await user.patch('/me', { phone: '+44 (0)20-7946-0958' })).body.phone).toBe(
      '+442079460958',
    );
  });

  test.each([
    ['phone', { phone: '020 7946 0958' }],
    ['contacts', { contacts: Array(21).fill(FARRIER) }],
    ['contacts.0.role', { contacts: [{ ...FARRIER, role: 'groom' }] }],
    ['contacts.1.phone', { contacts: [FARRIER, { ...FARRIER, phone: '+44 1' }] }],
  ])('rejects an invalid %s', async (expectedField, changes) => {
    expect(Object.keys((await user.patch('/me', changes)).body.fields)).toEqual([expectedField]);
  });

  test('lets the e-mail be corrected before onboarding ends', async () => {
    const email = generateEmail();

    await user.patch('/me', { email });

    expect((await signIn({ ...user.credentials, email }, send)).status).toBe(200);
  });

  test('returns 409 for a corrected e-mail that is in use', async () => {
    const { email } = (await createUser()).profile;

    expect((await user.patch('/me', { email })).status).toBe(409);
  });

  test.each([{ email: 'new@example.com' }, { onboardedAt: null }])(
    'rejects %j after onboarding',
    async (changes) => {
      await user.patch('/me', { onboardedAt: new Date().toISOString() });

      expect((await user.patch('/me', changes)).status).toBe(422);
    },
  );
});
