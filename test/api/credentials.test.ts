import { generateEmail, generatePassword, type TestUser } from '../support/testUser';
import {
  createUser,
  queryDatabase,
  sendToServer,
  signIn,
  signInUser,
} from './support/sharedServer';

let user: TestUser;

beforeEach(async () => {
  user = await createUser();
});

const changePassword = (fields = {}) =>
  user.post('/auth/password', {
    currentPassword: user.credentials.password,
    newPassword: generatePassword(),
    ...fields,
  });

const ageTokens = (days: number) =>
  queryDatabase(
    'UPDATE auth_tokens SET last_used_at = last_used_at - make_interval(days => $1) WHERE owner_id = $2',
    [days, user.profile.id],
  );

test.each(['password1', 'QWERTYUIOP', '12345678'])(
  'sign-up rejects the well-known %s',
  async (password) => {
    const body = { displayName: 'Alex', email: generateEmail(), password };

    const response = await sendToServer({ method: 'POST', path: '/auth/signup', body });

    expect(response.body.fields).toEqual({ password: expect.stringContaining('well known') });
  },
);

test('a changed password signs in', async () => {
  const password = generatePassword();

  await changePassword({ newPassword: password });

  expect((await signIn({ ...user.credentials, password })).status).toBe(200);
});

test.each([{ currentPassword: 'wrong' }, { newPassword: 'iloveyou' }])(
  'a password change with %j returns 422',
  async (fields) => {
    const { status, body } = await changePassword(fields);

    expect(status).toBe(422);
    expect(Object.keys(body.fields)).toEqual(Object.keys(fields));
  },
);

test.each([
  ['changing the password', () => changePassword()],
  ['signing out of other devices', () => user.post('/auth/signout-others')],
])('%s revokes every token except the caller’s', async (_name, sendRequest) => {
  const otherDevice = await signInUser(user.credentials);

  await sendRequest();

  expect((await otherDevice.get('/me')).status).toBe(401);
  expect((await user.get('/me')).status).toBe(200);
});

test('a token expires after a year without use', async () => {
  await ageTokens(367);

  expect((await user.get('/me')).status).toBe(401);
});

test('using a token extends its life', async () => {
  await ageTokens(300);
  await user.get('/me');
  await ageTokens(300);

  expect((await user.get('/me')).status).toBe(200);
});
