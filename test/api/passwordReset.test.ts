import { startSmtpServer } from '../support/smtpServer';
import { generateEmail, generatePassword, type TestUser } from '../support/testUser';
import type { Transport } from '../support/transport';
import { startExtraServer } from './support/extraServer';
import { createUser, queryDatabase, sendToServer, signIn } from './support/sharedServer';

let smtp: Awaited<ReturnType<typeof startSmtpServer>>;
let send: Transport;

beforeAll(async () => {
  smtp = await startSmtpServer();
  ({ send } = await startExtraServer(smtp.environment));
});

afterAll(() => smtp.stop());

const requestCode = (email: string, transport = send) =>
  transport({ method: 'POST', path: '/auth/forgot', body: { email } });

describe('a delivered code', () => {
  const newPassword = generatePassword();
  let user: TestUser;
  let email: string;
  let code: string;

  beforeEach(async () => {
    user = await createUser();
    email = user.profile.email;
    await requestCode(email);
    code = await smtp.waitForResetCode(email);
  });

  const resetPassword = (fields = {}) =>
    send({ method: 'POST', path: '/auth/reset', body: { email, code, newPassword, ...fields } });

  const sendWrongCodes = (count: number) =>
    Promise.all(Array.from({ length: count }, () => resetPassword({ code: '00000000' })));

  test('signs in to the same account, even when typed with spaces', async () => {
    const response = await resetPassword({ code: ` ${code.slice(0, 4)} ${code.slice(4)} ` });

    expect(response).toMatchObject({ status: 200, body: { profile: user.profile } });
  });

  test('replaces the password', async () => {
    await resetPassword();

    expect((await signIn(user.credentials)).status).toBe(401);
    expect((await signIn({ email, password: newPassword })).status).toBe(200);
  });

  test('revokes older tokens', async () => {
    await resetPassword();

    expect((await user.get('/me')).status).toBe(401);
  });

  test('clears the count of wrong passwords', async () => {
    await Promise.all(Array.from({ length: 10 }, () => signIn({ email, password: 'wrong' })));

    await resetPassword();

    expect((await signIn({ email, password: newPassword })).status).toBe(200);
  });

  test('works once, even for concurrent requests', async () => {
    const responses = await Promise.all([resetPassword(), resetPassword()]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
  });

  test.each([
    [4, 200],
    [5, 422],
  ])('after %i wrong codes returns %i', async (count, expectedStatus) => {
    await sendWrongCodes(count);

    expect((await resetPassword()).status).toBe(expectedStatus);
  });

  test.each([
    [14, 200],
    [15, 422],
  ])('after %i minutes returns %i', async (minutes, expectedStatus) => {
    await queryDatabase(
      'UPDATE reset_codes SET expires_at = expires_at - make_interval(mins => $1) WHERE email = $2',
      [minutes, email],
    );

    expect((await resetPassword()).status).toBe(expectedStatus);
  });

  test('is void once a mistyped e-mail is corrected', async () => {
    const correctedEmail = generateEmail();
    await user.patch('/me', { email: correctedEmail });

    expect((await resetPassword()).status).toBe(422);
    expect((await resetPassword({ email: correctedEmail })).status).toBe(422);
  });

  test('is stored as a bcrypt hash', async () => {
    const [row] = await queryDatabase('SELECT code_hash FROM reset_codes WHERE email = $1', [
      email,
    ]);

    expect(row.code_hash).toMatch(/^\$2b\$/);
  });
});

test('an unknown address gets 204 and no mail', async () => {
  const extra = await startExtraServer(smtp.environment);
  const email = generateEmail();

  const { status } = await requestCode(email, extra.send);
  await extra.server.stop();

  expect(status).toBe(204);
  expect(smtp.listMessages(email)).toEqual([]);
});

test('the sixth request in an hour gets 204 and no mail', async () => {
  const extra = await startExtraServer(smtp.environment);
  const { email } = (await createUser()).profile;

  const responses = await Promise.all(
    Array.from({ length: 6 }, () => requestCode(email, extra.send)),
  );
  await extra.server.stop();

  expect(responses.map(({ status }) => status)).toEqual(Array(6).fill(204));
  expect(smtp.listMessages(email)).toHaveLength(5);
});

test('a server without SMTP_URL returns 503', async () => {
  expect(await requestCode(generateEmail(), sendToServer)).toMatchObject({
    status: 503,
    body: { message: expect.stringContaining('can’t send e-mail') },
  });
});
