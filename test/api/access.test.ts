import { createPopulatedUser } from './support/populatedUser';
import { buildRouteRequest, PROTECTED_ROUTES } from './support/routeTable';
import { createUser, sendToServer } from './support/sharedServer';

let owner: Awaited<ReturnType<typeof createPopulatedUser>>;

beforeAll(async () => {
  owner = await createPopulatedUser();
});

describe.each(PROTECTED_ROUTES)('%s', (route) => {
  const sendAs = ({ token, credentials }) =>
    sendToServer({ ...buildRouteRequest(route, owner.id, credentials), token });

  test.each([undefined, 'unknown-token'])('returns 401 for the token %s', async (token) => {
    expect((await sendAs({ ...owner.user, token })).status).toBe(401);
  });

  test('reveals nothing to another user', async () => {
    const { status, body } = await sendAs(await createUser());

    const text = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
    expect(status === 404).toBe(route.includes(':id'));
    expect(text).not.toMatch(new RegExp(`${owner.id}|${owner.user.profile.id}|2026-03`));
  });

  test('lets another user change nothing', async () => {
    const expected = (await owner.user.get('/me/export')).body;

    await sendAs(await createUser());

    expect(await owner.user.get('/me/export')).toMatchObject({ status: 200, body: expected });
  });
});
