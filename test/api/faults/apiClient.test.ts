import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { inspect } from 'node:util';
import { createAxiosApiClient } from '../../../platform/axiosApiClient';

const HANDLERS = {
  '/lost': (response) => response.destroy(),
  '/slow': (response) => setTimeout(() => response.end('{}'), 30_000).unref(),
  '/truncated': (response) =>
    response.writeHead(200, { 'Content-Length': 99 }).write('{"id"', () => response.destroy()),
  '/captive-portal': (response) => response.end('<h1>Log in to this Wi-Fi</h1>'),
  '/bad-gateway': (response) => response.writeHead(502).end('<h1>Bad Gateway</h1>'),
};

const server = createServer((request, response) => HANDLERS[request.url!](response));

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => void server.close().closeAllConnections());

function captureFailure(path: string) {
  const client = createAxiosApiClient(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
  return client
    .sendRequest({ method: 'POST', path, token: 'secret-token', body: { notes: 'secret-note' } })
    .catch((error) => error);
}

test.each(['/lost', '/slow', '/truncated', '/captive-portal'])(
  'the response of %s gives the retry message',
  async (path) => {
    expect(await captureFailure(path)).toMatchObject({
      status: null,
      message: 'You’re offline. Check your connection and retry.',
    });
  },
);

test('a proxy’s error page keeps its status and gets a readable message', async () => {
  expect(await captureFailure('/bad-gateway')).toMatchObject({
    status: 502,
    message: 'Something went wrong. Please retry.',
  });
});

test('an error holds neither the token nor the request body', async () => {
  expect(inspect(await captureFailure('/lost'), { depth: null })).not.toContain('secret-');
});
