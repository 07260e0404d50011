import { randomUUID } from 'node:crypto';
import type { AuthResponse } from '@domain/profile';
import type { TestResponse, Transport } from './transport';

export const generateEmail = () => `${randomUUID()}@example.com`;
export const generatePassword = () => randomUUID();

/** Returns the UTC day `offset` days from now. */
export const getDayFromToday = (offset: number) =>
  new Date(Date.now() + offset * 86_400_000).toISOString().slice(0, 10);

/** The required fields of each collection, apart from `horseId`. */
export const SAMPLE_FIELDS = {
  '/horses': { name: 'Juniper', gender: 'mare' },
  '/health-records': { type: 'farrier', date: '2026-03-10', rating: 7, title: 'Trim' },
  '/training-sessions': { type: 'flatWork', date: '2026-03-10', rating: 6 },
  '/appointments': { type: 'farrier', startsAt: '2026-03-10T09:00:00.000Z' },
  '/reminders': { title: 'Hoof oil', firstAt: '2026-03-10T07:00:00.000Z', repeat: 'weekly' },
};

function requireCreated({ status, body }: TestResponse) {
  if (status !== 201) {
    throw new Error(`Expected status 201, received ${status}: ${JSON.stringify(body)}`);
  }
  return body;
}

export type TestUser = ReturnType<typeof createTestUser>;

export function createTestUser(
  send: Transport,
  { token, profile }: AuthResponse,
  password: string,
) {
  const post = (path: string, body?: object) => send({ method: 'POST', path, body, token });
  const createRow = async (path: keyof typeof SAMPLE_FIELDS, fields = {}) =>
    requireCreated(await post(path, { ...SAMPLE_FIELDS[path], ...fields }));

  async function listAll(path: string, query = {}): Promise<any[]> {
    const { items, nextCursor } = (
      await send({ method: 'GET', path, query: { limit: 200, ...query }, token })
    ).body;
    return nextCursor === null
      ? items
      : [...items, ...(await listAll(path, { ...query, cursor: nextCursor }))];
  }

  return {
    token,
    profile,
    credentials: { email: profile.email, password },
    post,
    get: (path: string, query?: object) => send({ method: 'GET', path, query, token }),
    patch: (path: string, body: object) => send({ method: 'PATCH', path, body, token }),
    delete: (path: string) => send({ method: 'DELETE', path, token }),
    listAll,
    createRow,
    createHorse: (fields = {}) => createRow('/horses', fields),
    createRecord: (fields: object) => createRow('/health-records', fields),
    createSession: (fields: object) => createRow('/training-sessions', fields),
  };
}

export async function signUpUser(send: Transport, fields = {}) {
  const body = {
    displayName: 'Alex',
    email: generateEmail(),
    password: generatePassword(),
    ...fields,
  };
  const auth = requireCreated(await send({ method: 'POST', path: '/auth/signup', body }));
  return createTestUser(send, auth, body.password);
}

export async function signUpOnboardedUser(send: Transport) {
  const user = await signUpUser(send);
  await user.patch('/me', { onboardedAt: new Date().toISOString() });
  return user;
}
