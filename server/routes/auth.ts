import { Router } from 'express';
import { signInSchema, signUpSchema, WRONG_CREDENTIALS_MESSAGE } from '@domain/credentials';
import { runWithPassword } from '../auth/authenticate';
import { rejectCommonPassword } from '../auth/commonPasswords';
import type { ServerContext } from '../context';
import { issueToken, revokeOtherTokens, revokeToken } from '../db/authTokens';
import { getProfile, insertUser } from '../db/users';
import { HttpError } from '../errors';
import { requireCaller } from '../http/authentication';
import { parseInput, readBody } from '../http/input';
import { getAddressKey } from '../http/rateLimits';

export function createAuthRouter(context: ServerContext): Router {
  const { db, passwordHasher } = context;
  const router = Router();

  router.post('/signup', async (request, response) => {
    const { password, ...user } = parseInput(signUpSchema, readBody(request));
    rejectCommonPassword('password', password);
    const passwordHash = await passwordHasher.hash(password);
    const profile = await insertUser(db, { ...user, passwordHash });
    response.status(201).json({ token: await issueToken(db, profile.id), profile });
  });

  router.post('/signin', async (request, response) => {
    const credentials = parseInput(signInSchema, readBody(request));
    const attempt = { ...credentials, address: getAddressKey(request) };
    const auth = await runWithPassword(context, attempt, async (transaction, userId) => ({
      token: await issueToken(transaction, userId),
      profile: await getProfile(transaction, userId),
    }));
    if (!auth) throw new HttpError(401, WRONG_CREDENTIALS_MESSAGE);
    response.json(auth);
  });

  router.post('/signout', async (_request, response) => {
    await revokeToken(db, requireCaller(response).token);
    response.status(204).end();
  });

  router.post('/signout-others', async (_request, response) => {
    const { userId, token } = requireCaller(response);
    await revokeOtherTokens(db, userId, token);
    response.status(204).end();
  });

  return router;
}
