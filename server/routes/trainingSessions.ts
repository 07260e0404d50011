import { pipeline } from 'node:stream/promises';
import { Router } from 'express';
import { trainingSessionCollection } from '@domain/trainingSession';
import { statsQuerySchema } from '@domain/trainingStats';
import type { Database } from '../db/database';
import { trainingSessionStore } from '../db/trainingSessions';
import { getTrainingStats } from '../db/trainingStats';
import { generateSessionsCsv } from '../exports/sessionsCsv';
import { requireCaller } from '../http/authentication';
import { parseInput } from '../http/input';
import { createCollectionRouter } from './collection';

export function createTrainingSessionRouter(db: Database): Router {
  const { filtersSchema } = trainingSessionCollection;
  const router = Router();

  router.get('/stats', async ({ query }, response) => {
    const { userId } = requireCaller(response);
    const filters = parseInput(filtersSchema, query);
    response.json(await getTrainingStats(db, userId, filters, parseInput(statsQuerySchema, query)));
  });

  router.get('/export', async ({ query }, response) => {
    const { userId } = requireCaller(response);
    const csv = generateSessionsCsv(db, userId, parseInput(filtersSchema, query));
    await pipeline(csv, response.attachment('trotwell-training.csv'));
  });

  // Last, because its `/:id` route also matches the paths above.
  return router.use(createCollectionRouter(db, trainingSessionCollection, trainingSessionStore));
}
