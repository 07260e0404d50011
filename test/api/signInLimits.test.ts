import { createHttpTransport } from '../support/transport';
import { startExtraServer } from './support/extraServer';
import { createUser, sendToServer, serverUrl, signIn } from './support/sharedServer';

let credentials: { email: string; password: string };

beforeEach(async () => {
  ({ credentials } = await createUser());
});

// The server trusts a proxy on loopback, so this header sets the client's address.
const createTransportFrom = (hostNumber: number) =>
  createHttpTransport(serverUrl, { 'X-Forwarded-For': `127.0.1.${hostNumber}` });

async function sendWrongPasswords(count: number, send = sendToServer) {
  const body = { ...credentials, password: 'wrong' };
  const responses = await Promise.all(Array.from({ length: count }, () => signIn(body, send)));
  return responses.map(({ status }) => status).sort();
}

test('of concurrent wrong passwords from one address, exactly ten are checked', async () => {
  expect(await sendWrongPasswords(13)).toEqual([...Array(10).fill(401), 429, 429, 429]);
});

test('the 429 states the time to wait', async () => {
  await sendWrongPasswords(10);

  const { headers, body } = await signIn(credentials);

  expect(body.message).toBe('Too many tries. Try again in 15 minutes.');
  expect(Number(headers!.get('Retry-After'))).toBeGreaterThan(14 * 60);
});

test('one blocked address does not lock out another', async () => {
  await sendWrongPasswords(60, createTransportFrom(1));

  expect((await signIn(credentials, createTransportFrom(2))).status).toBe(200);
});

test('50 wrong passwords across addresses block every address', async () => {
  for (const hostNumber of [1, 2, 3, 4, 5])
    await sendWrongPasswords(10, createTransportFrom(hostNumber));

  expect((await signIn(credentials, createTransportFrom(6))).status).toBe(429);
});

test('a right password clears the count', async () => {
  await sendWrongPasswords(9);
  await signIn(credentials);

  expect(await sendWrongPasswords(10)).not.toContain(429);
});

test('a server that starts later enforces the same count', async () => {
  await sendWrongPasswords(10);
  const { send } = await startExtraServer();

  expect((await signIn(credentials, send)).status).toBe(429);
});
