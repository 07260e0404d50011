import * as fc from 'fast-check';
import { startSmtpServer } from '../../support/smtpServer';
import { startExtraServer } from '../support/extraServer';
import { createPopulatedUser } from '../support/populatedUser';
import { buildRouteRequest, PROTECTED_ROUTES } from '../support/routeTable';

let smtp: Awaited<ReturnType<typeof startSmtpServer>>;
let serverUrl: string;

beforeAll(async () => {
  smtp = await startSmtpServer();
  serverUrl = (await startExtraServer(smtp.environment)).server.url;
});

afterAll(() => smtp.stop());

const isSlowRoute = (route: string) => /^DELETE|\/auth\//.test(route);

const ROUTES = [
  ...PROTECTED_ROUTES,
  ...['signup', 'signin', 'forgot', 'reset'].map((name) => `POST /auth/${name}`),
];

const FIELD_NAMES = `id name birthYear breed gender horseId type date rating title notes durationMin
  followUpDate followUpDoneAt followUpNoticeDays recheckOfId startsAt provider reminderOn status
  firstAt repeat intervalWeeks endDate active firstAtLocal email displayName phone
  address contacts onboardedAt __proto__ constructor`.split(/\s+/);

const QUERY_NAMES =
  'limit cursor horseId from to type q followUp status order period weekStartsOn today'.split(' ');

const encodeCursor = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');
const ID = '00000000-0000-0000-0000-000000000000';

const anyText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    '',
    '\0',
    'a\ud800',
    '1e999',
    '-1',
    '0000-00-00',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
    'x'.repeat(3000),
  ),
  fc
    .constantFrom(
      null,
      [],
      { name: '\0', id: ID },
      { date: '2027-02-30', createdAt: 'now', id: ID },
    )
    .map(encodeCursor),
);

// JSON source text, since JSON.stringify can produce neither 1e999 nor very deep nesting.
const anyJsonSource = fc.oneof(
  anyText.map((text) => JSON.stringify(text)),
  fc.json({ maxDepth: 2 }),
  fc.constantFrom('1e999', '-0', '99999999999999999999', '['.repeat(10_000) + ']'.repeat(10_000)),
  anyText.map((name) => JSON.stringify([{ role: 'farrier', name, phone: '+442079460958' }])),
);

const AUTH_FIELD_NAMES = 'email password currentPassword newPassword code displayName'.split(' ');

const buildCorruptionArbitrary = (route: string) =>
  fc.record({
    field: fc.tuple(
      fc.constantFrom(...(route.includes('/auth/') ? AUTH_FIELD_NAMES : FIELD_NAMES)),
      anyJsonSource,
    ),
    parameters: fc.array(fc.tuple(fc.constantFrom(...QUERY_NAMES), anyText), { maxLength: 2 }),
  });

/** Sends a valid request to `route` with one body field and some query parameters corrupted. */
async function sendCorrupted(route: string, { user, id }, { field: [name, source], parameters }) {
  const { method, path, query, body } = buildRouteRequest(route, id, user.credentials);
  const search = new URLSearchParams([...Object.entries(query), ...parameters]);
  const response = await fetch(`${serverUrl}${path}?${search}`, {
    method,
    headers: { Authorization: `Bearer ${user.token}`, 'Content-Type': 'application/json' },
    body: body && `${JSON.stringify(body).slice(0, -1)},"${name}":${source}}`,
  });
  return { status: response.status, text: await response.text() };
}

test.each(ROUTES)('%s never fails with a server error on generated input', async (route) => {
  let owner = await createPopulatedUser();

  await fc.assert(
    fc.asyncProperty(fc.noBias(buildCorruptionArbitrary(route)), async (corruption) => {
      const { status, text } = await sendCorrupted(route, owner, corruption);

      expect(status).toBeLessThan(500);
      // A successful request may have removed the token or the row that the next one needs.
      if (status === 204) owner = await createPopulatedUser();
      if (status >= 400) expect(JSON.parse(text).message).toMatch(/^[A-Z].*\.$/);
    }),
    { numRuns: isSlowRoute(route) ? 20 : 120 },
  );
});
