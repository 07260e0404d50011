import { generateEmail, generatePassword, signUpUser } from '../../support/testUser';
import { CONTRACT_TARGETS, signIn } from '../support/sharedServer';

describe.each(CONTRACT_TARGETS)('accounts on the $name', ({ send, createUser }) => {
  function signUp(fields) {
    const body = { displayName: 'Alex', email: generateEmail(), password: generatePassword() };
    return send({ method: 'POST', path: '/auth/signup', body: { ...body, ...fields } });
  }

  test('sign-up returns a token that reads the new profile', async () => {
    const email = generateEmail();
    const user = await signUpUser(send, { email, displayName: ' Zoë 🐴 ' });

    expect(user.profile).toMatchObject({ email, displayName: 'Zoë 🐴', onboardedAt: null });
    expect((await user.get('/me')).body).toEqual(user.profile);
  });

  test('sign-up returns 409 for an e-mail that differs only in case and outer spaces', async () => {
    const email = `Rider${generateEmail().toUpperCase()} `;
    await signUp({ email });

    expect(await signUp({ email: email.trim().toLowerCase() })).toMatchObject({
      status: 409,
      body: { fields: { email: 'This e-mail is already in use.' } },
    });
  });

  test.each([
    ['email', 'rider.example.com'],
    ['email', 'a@example.com\nBcc: b@example.com'],
    ['displayName', '   '],
    ['password', 'x7!kq2z'],
    ['password', 'é'.repeat(37)],
  ])('sign-up rejects %s %j', async (field, value) => {
    const { status, body } = await signUp({ [field]: value });

    expect(status).toBe(422);
    expect(Object.keys(body.fields)).toEqual([field]);
  });

  test('sign-in ignores case and outer spaces in the e-mail', async () => {
    const { credentials, profile } = await createUser();
    const email = ` ${credentials.email.toUpperCase()} `;

    expect(await signIn({ ...credentials, email }, send)).toMatchObject({
      status: 200,
      body: { profile },
    });
  });

  test('sign-in accepts either Unicode form of an accented password', async () => {
    const password = `é${generatePassword()}`;
    const { credentials } = await signUpUser(send, { password });

    const response = await signIn({ ...credentials, password: password.normalize('NFD') }, send);

    expect(response.status).toBe(200);
  });

  test('sign-in rejects extra characters after a 72-byte password', async () => {
    const password = generatePassword().repeat(2);
    const { credentials } = await signUpUser(send, { password });

    expect((await signIn({ ...credentials, password: `${password}x` }, send)).status).toBe(401);
  });

  test('a wrong password and an unknown e-mail get the same 401', async () => {
    const { credentials } = await createUser();

    const wrongPassword = await signIn({ ...credentials, password: generatePassword() }, send);
    const unknownEmail = await signIn({ ...credentials, email: generateEmail() }, send);

    expect(wrongPassword.status).toBe(401);
    expect(unknownEmail).toMatchObject({ status: 401, body: wrongPassword.body });
  });

  test('sign-out revokes the token immediately', async () => {
    const user = await createUser();

    expect((await user.post('/auth/signout')).status).toBe(204);
    expect((await user.get('/me')).status).toBe(401);
  });

  test('PATCH /me keeps omitted fields and returns instants in UTC', async () => {
    const user = await createUser();

    await user.patch('/me', { onboardedAt: '2027-01-08T10:00:00+02:00' });

    expect((await user.get('/me')).body).toEqual({
      ...user.profile,
      onboardedAt: '2027-01-08T08:00:00.000Z',
    });
  });

  test('a deleted account cannot sign in', async () => {
    const user = await createUser();

    expect((await user.delete('/me')).status).toBe(204);
    expect((await signIn(user.credentials, send)).status).toBe(401);
  });
});
