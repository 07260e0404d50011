import { SAMPLE_FIELDS, type TestUser } from '../../support/testUser';
import type { Transport } from '../../support/transport';
import { waitUntil } from '../../support/waitUntil';
import { startDatabaseProxy } from '../support/databaseProxy';
import { startExtraServer } from '../support/extraServer';
import { createUser, databaseUrl, signIn } from '../support/sharedServer';

let proxy: Awaited<ReturnType<typeof startDatabaseProxy>>;
let send: Transport;
let user: TestUser;
let horseId: string;

beforeAll(async () => {
  proxy = await startDatabaseProxy(databaseUrl);
  ({ send } = await startExtraServer({ DATABASE_URL: proxy.url }));
  user = await createUser(send);
  horseId = (await user.createHorse()).id;
});

afterAll(() => proxy.stop());

const saveRecord = () =>
  user.post('/health-records', { ...SAMPLE_FIELDS['/health-records'], horseId });

// Every outage must end in recovery without a restart, and with the same token.
afterEach(async () => {
  proxy.setMode('forward');
  await waitUntil(async () => (await saveRecord()).status === 201);
});

test.each(['refuse', 'ignore'] as const)(
  'requests return 503 while the proxy is set to %s',
  async (mode) => {
    proxy.setMode(mode);

    const responses = await Promise.all([
      send({ method: 'GET', path: '/healthz' }),
      signIn(user.credentials, send),
      user.get('/horses'),
      saveRecord(),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([503, 503, 503, 503]);
  },
);

test('connections that drop in the middle of transactions give only 201 or 503', async () => {
  const intervalId = setInterval(proxy.dropConnections, 40);
  const statuses = new Set<number>();

  for (let round = 0; round < 30; round++) {
    for (const { status } of await Promise.all(Array.from({ length: 8 }, saveRecord)))
      statuses.add(status);
  }
  clearInterval(intervalId);

  expect([...statuses].filter((status) => status !== 201)).toEqual([503]);
});
