import { Router } from 'express';
import { profileSchema } from '@domain/account';
import type { ServerContext } from '../context';
import { deleteUser, getProfile, updateProfile } from '../db/users';
import { requireCaller } from '../http/authentication';
import { parseInput, readBody } from '../http/input';

export function createMeRouter({ db }: ServerContext): Router {
  const router = Router();

  router.get('/', async (_request, response) => {
    response.json(await getProfile(db, requireCaller(response).userId));
  });

  router.patch('/', async (request, response) => {
    const { userId } = requireCaller(response);
    const body = readBody(request);
    response.json(
      await updateProfile(db, userId, (previous) =>
        parseInput(profileSchema, { ...previous, ...body }),
      ),
    );
  });

  router.delete('/', async (_request, response) => {
    await deleteUser(db, requireCaller(response).userId);
    response.status(204).end();
  });

  return router;
}
