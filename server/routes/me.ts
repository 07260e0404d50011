import { pipeline } from 'node:stream/promises';
import { Router } from 'express';
import { buildProfileUpdateSchema } from '@domain/profile';
import type { ServerContext } from '../context';
import { deleteUser, getProfile, updateProfile } from '../db/users';
import { generateAccountJson } from '../exports/accountJson';
import { requireCaller } from '../http/authentication';
import { parseInput, readBody } from '../http/input';

export function createMeRouter({ db, attemptLimiter }: ServerContext): Router {
  const router = Router();

  router.get('/', async (_request, response) => {
    response.json(await getProfile(db, requireCaller(response).userId));
  });

  router.patch('/', async (request, response) => {
    const { userId } = requireCaller(response);
    const body = readBody(request);
    response.json(
      await updateProfile(db, userId, (previous) =>
        parseInput(buildProfileUpdateSchema(previous), { ...previous, ...body }),
      ),
    );
  });

  router.delete('/', async (_request, response) => {
    const { id, email } = await getProfile(db, requireCaller(response).userId);
    await attemptLimiter.clearAll(email);
    await deleteUser(db, id);
    response.status(204).end();
  });

  router.get('/export', async (_request, response) => {
    const profile = await getProfile(db, requireCaller(response).userId);
    await pipeline(generateAccountJson(db, profile), response.attachment('trotwell.json'));
  });

  return router;
}
