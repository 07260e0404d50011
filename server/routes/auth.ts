import { Router } from 'express';
import {
  signInSchema,
  signUpSchema,
  WRONG_CREDENTIALS_MESSAGE,
  type AuthResponse,
} from '@domain/account';
import type { ServerContext } from '../context';
import { issueToken, revokeToken } from '../db/authTokens';
import { findCredentials, getProfile, insertUser } from '../db/users';
import { HttpError } from '../errors';
import { requireCaller } from '../http/authentication';
import { parseInput, readBody } from '../http/input';

export function createAuthRouter({ db, passwordHasher }: ServerContext): Router {
  const router = Router();

  router.post('/signup', async (request, response) => {
    const { password, ...user } = parseInput(signUpSchema, readBody(request));
    const passwordHash = await passwordHasher.hash(password);
    const profile = await insertUser(db, { ...user, passwordHash });
    const token = await issueToken(db, profile.id);
    response.status(201).json({ token, profile } satisfies AuthResponse);
  });

  router.post('/signin', async (request, response) => {
    const { email, password } = parseInput(signInSchema, readBody(request));
    const user = await findCredentials(db, email);
    const isValid = await passwordHasher.verify(password, user?.passwordHash);
    if (!user || !isValid) throw new HttpError(401, WRONG_CREDENTIALS_MESSAGE);

    const token = await issueToken(db, user.id);
    response.json({ token, profile: await getProfile(db, user.id) } satisfies AuthResponse);
  });

  router.post('/signout', async (_request, response) => {
    await revokeToken(db, requireCaller(response).token);
    response.status(204).end();
  });

  return router;
}
