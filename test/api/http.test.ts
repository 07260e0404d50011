import { randomUUID } from 'node:crypto';
import { SAMPLE_FIELDS, signUpUser, type TestUser } from '../support/testUser';
import { createUser, queryDatabase, sendToServer, serverUrl } from './support/sharedServer';

let user: TestUser;

beforeAll(async () => {
  user = await createUser();
});

test.each([
  ['malformed JSON', 'application/json', '{"name":', 400],
  ['a form', 'application/x-www-form-urlencoded', 'name=Fern', 400],
  ['an array', 'application/json', '[]', 422],
  ['null', 'application/json', 'null', 422],
  ['over 64 kB', 'application/json', JSON.stringify({ name: 'x'.repeat(66_000) }), 413],
])(
  'a body that is %s is rejected with a message',
  async (_name, contentType, body, expectedStatus) => {
    const response = await fetch(`${serverUrl}/horses`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${user.token}`, 'Content-Type': contentType },
      body,
    });

    expect(response.status).toBe(expectedStatus);
    expect(await response.json()).toMatchObject({ message: expect.any(String) });
  },
);

test.each(['/unknown', '/horses/%E0%A4%A'])('GET %s returns 404', async (path) => {
  expect((await user.get(path)).status).toBe(404);
});

test('a forged cursor returns 422', async () => {
  const cursor = Buffer.from('{"date":"1; DROP"}').toString('base64url');

  expect((await user.get('/training-sessions', { cursor })).status).toBe(422);
});

test('API responses are not cacheable', async () => {
  expect((await user.get('/me')).headers!.get('Cache-Control')).toBe('no-store');
});

test('concurrent creates with one id insert exactly once', async () => {
  const body = { ...SAMPLE_FIELDS['/horses'], id: randomUUID() };

  const responses = await Promise.all([1, 2, 3, 4].map(() => user.post('/horses', body)));

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 200, 201]);
});

test('concurrent patches of different fields are all kept', async () => {
  const path = `/horses/${(await user.createHorse()).id}`;
  const changes = [{ name: 'Fern' }, { breed: 'Fell' }, { trainer: 'Sam' }, { birthYear: 2010 }];

  await Promise.all(changes.map((change) => user.patch(path, change)));

  expect((await user.get(path)).body).toMatchObject(Object.assign({}, ...changes));
});

test('a password is stored as a bcrypt hash of cost 12', async () => {
  const { profile } = await signUpUser(sendToServer);

  const [row] = await queryDatabase('SELECT password_hash FROM users WHERE id = $1', [profile.id]);

  expect(row.password_hash).toMatch(/^\$2b\$12\$/);
});

test('a token is stored as its SHA-256 hash', async () => {
  const rows = await queryDatabase(
    'SELECT owner_id FROM auth_tokens WHERE token_hash = sha256($1)',
    [Buffer.from(user.token)],
  );

  expect(rows).toEqual([{ owner_id: user.profile.id }]);
});
