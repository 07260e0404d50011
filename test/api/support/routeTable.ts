import { generateEmail, SAMPLE_FIELDS } from '../../support/testUser';
import { COLLECTION_PATHS } from './populatedUser';

/** Every route that needs a token. */
export const PROTECTED_ROUTES = [
  'POST /auth/signout',
  'POST /auth/signout-others',
  'POST /auth/password',
  'GET /me',
  'PATCH /me',
  'DELETE /me',
  'GET /me/export',
  'GET /calendar',
  'GET /horses/:id/summary',
  'GET /horses/:id/ratings',
  'GET /horses/:id/photo',
  'POST /horses/:id/photo',
  'DELETE /horses/:id/photo',
  'GET /training-sessions/stats',
  'GET /training-sessions/export',
  'GET /health-records/:id/rechecks',
  ...COLLECTION_PATHS.flatMap((path) => [
    `GET ${path}`,
    `POST ${path}`,
    `GET ${path}/:id`,
    `PATCH ${path}/:id`,
    `DELETE ${path}/:id`,
  ]),
];

function buildAuthBody(path: string, { email, password }) {
  if (!path.startsWith('/auth')) return {};
  const secrets = { password, currentPassword: password, newPassword: password, code: '12345678' };
  return {
    ...secrets,
    displayName: 'Alex',
    email: path === '/auth/signup' ? generateEmail() : email,
  };
}

/** Builds a valid request to `route` that refers to the row `id` wherever it can. */
export function buildRouteRequest(route: string, id: string, credentials) {
  const [method, pathPattern] = route.split(' ') as [any, string];
  const hasBody = method === 'POST' || method === 'PATCH';
  return {
    method,
    path: pathPattern.replace(':id', id),
    query: route === 'GET /calendar' ? { from: '2026-03-01', to: '2026-03-31' } : { horseId: id },
    body: hasBody
      ? {
          ...SAMPLE_FIELDS[pathPattern],
          ...buildAuthBody(pathPattern, credentials),
          horseId: id,
          notes: 'Changed',
          breed: 'Changed',
        }
      : undefined,
  };
}
