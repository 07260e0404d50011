import { setTimeout as sleep } from 'node:timers/promises';
import { spawnServer } from '../support/serverProcess';
import { signUpUser } from '../support/testUser';
import { startExtraServer } from './support/extraServer';
import { createUser, signIn } from './support/sharedServer';

test('start-up fails with a message that names each invalid variable', async () => {
  await expect(spawnServer({ DATABASE_URL: '', PORT: 'eighty' })).rejects.toThrow(
    /code 1.*DATABASE_URL: must be a URL.*PORT:/,
  );
});

test('SIGTERM lets a request in flight finish', async () => {
  const { server, send } = await startExtraServer();
  await send({ method: 'GET', path: '/healthz' });
  const signUp = signUpUser(send);
  await sleep(150);

  const exitCode = await server.stop();

  expect((await signUp).profile.displayName).toBe('Alex');
  expect(exitCode).toBe(0);
});

test('logs contain no token, password, e-mail or user text', async () => {
  const { server, send } = await startExtraServer();
  const user = await createUser(send);
  await user.createHorse({ name: 'Secretariat' });
  await user.get('/training-sessions', { q: 'Secretariat' });

  await server.stop();

  const log = server.logLines.join('\n');
  expect(log).toContain('"path":"/horses","status":201');
  for (const secret of [user.token, ...Object.values(user.credentials), 'Secretariat']) {
    expect(log).not.toContain(secret);
  }
});

test('the request limit applies to each user separately', async () => {
  const { send } = await startExtraServer({ RATE_LIMIT_PER_MINUTE: '2' });
  const [user, otherUser] = [await createUser(send), await createUser(send)];
  await user.get('/me');
  await user.get('/me');

  expect((await user.get('/me')).status).toBe(429);
  expect((await otherUser.get('/me')).status).toBe(200);
});

test('sign-in calls over the limit for an address return 429 with Retry-After', async () => {
  const { send } = await startExtraServer({ AUTH_RATE_LIMIT_PER_MINUTE: '1' });
  const { credentials } = await createUser(send);

  const { status, headers } = await signIn(credentials, send);

  expect(status).toBe(429);
  expect(Number(headers!.get('Retry-After'))).toBeGreaterThan(0);
});
