import { randomUUID } from 'node:crypto';
import { createTemporaryDatabase } from '../../support/database';
import { SAMPLE_FIELDS, signUpUser } from '../../support/testUser';
import { waitUntil } from '../../support/waitUntil';
import { startExtraServer } from '../support/extraServer';
import { createUser } from '../support/sharedServer';

const CLIENT_COUNT = 8;
const SAVES_PER_CLIENT = 50;

test('after a kill during a stream of retried saves, every confirmed save is stored once', async () => {
  let current = await startExtraServer();
  const user = await createUser((request) => current.send(request));
  const session = {
    ...SAMPLE_FIELDS['/training-sessions'],
    horseId: (await user.createHorse()).id,
  };
  const confirmedIds: string[] = [];
  let failureCount = 0;

  async function trySave(id: string) {
    const response = await user.post('/training-sessions', { ...session, id }).catch(() => null);
    if (!response) failureCount += 1;
    return response && response.status < 300;
  }

  async function runClient() {
    for (let index = 0; index < SAVES_PER_CLIENT; index++) {
      const id = randomUUID();
      await waitUntil(() => trySave(id));
      confirmedIds.push(id);
    }
  }

  const clients = Array.from({ length: CLIENT_COUNT }, runClient);
  await waitUntil(() => confirmedIds.length > 20);
  await current.server.stop('SIGKILL');
  current = await startExtraServer();
  await Promise.all(clients);

  const storedIds = (await user.listAll('/training-sessions')).map(({ id }) => id);
  expect(failureCount).toBeGreaterThan(0);
  expect(storedIds.sort()).toEqual(confirmedIds.sort());
});

test('two servers that start at once on an empty database serve the same users', async () => {
  const database = await createTemporaryDatabase();
  try {
    const environment = { DATABASE_URL: database.url };
    const [first, second] = await Promise.all([
      startExtraServer(environment),
      startExtraServer(environment),
    ]);
    const user = await signUpUser(first.send);
    const horse = await user.createHorse();

    const { body } = await second.send({ method: 'GET', path: '/horses', token: user.token });

    expect(body.items).toEqual([horse]);
  } finally {
    await database.drop();
  }
});
