import { createPopulatedUser } from './support/populatedUser';
import { buildRouteRequest, PROTECTED_ROUTES } from './support/routeTable';
import { createUser, sendToServer } from './support/sharedServer';

let owner: Awaited<ReturnType<typeof createPopulatedUser>>;

beforeAll(async () => {
  owner = await createPopulatedUser();
});

describe.each(PROTECTED_ROUTES)('%s', (route) => {
  const sendWithToken = (token?: string) =>
    sendToServer({ ...buildRouteRequest(route, owner.id), token });

  test.each([undefined, 'unknown-token'])('returns 401 for the token %s', async (token) => {
    expect((await sendWithToken(token)).status).toBe(401);
  });

  test('reveals nothing to another user', async () => {
    const { status, body } = await sendWithToken((await createUser()).token);

    const text = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
    expect(status === 404).toBe(route.includes(':id'));
    expect(text).not.toMatch(new RegExp(`${owner.id}|${owner.user.profile.id}|2026-03`));
  });

  test('lets another user change nothing', async () => {
    const expected = (await owner.user.get('/me/export')).body;

    await sendWithToken((await createUser()).token);

    expect(await owner.user.get('/me/export')).toMatchObject({ status: 200, body: expected });
  });
});
