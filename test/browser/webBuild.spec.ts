import { expect, test } from './support/fixtures';

test('the root redirects to the app', async ({ request, baseURL }) => {
  expect((await request.get('/')).url()).toBe(`${baseURL}/app`);
});

test('a hashed script is compressed and cached for good', async ({ request }) => {
  const [scriptPath] = (await (await request.get('/app')).text()).match(/\/app\/_expo\/\S+\.js/)!;

  const response = await request.get(scriptPath);

  expect(response.headers()).toMatchObject({
    'content-encoding': 'br',
    'cache-control': 'public, max-age=31536000, immutable',
  });
});

test('a missing hashed file returns 404 instead of the page', async ({ request }) => {
  expect((await request.get('/app/_expo/static/js/web/old.js')).status()).toBe(404);
});

test('the API allows no other origin', async ({ request }) => {
  const response = await request.get('/healthz', { headers: { Origin: 'https://other.example' } });

  expect(response.headers()).not.toHaveProperty('access-control-allow-origin');
});
