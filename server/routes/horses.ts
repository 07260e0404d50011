import type { Router } from 'express';
import * as z from 'zod';
import { getWorldwideDays } from '@domain/days';
import { daySchema } from '@domain/fields';
import { horseCollection } from '@domain/horse';
import { logFiltersSchema } from '@domain/logEntry';
import type { Database } from '../db/database';
import { getHorsePhoto, setHorsePhoto } from '../db/horsePhotos';
import { getHorseRatings, getHorseSummary } from '../db/horseReports';
import { horseStore } from '../db/horses';
import { parseInput, readRowKey } from '../http/input';
import { normalizePhoto } from '../photos/normalizePhoto';
import { readPhotoUpload } from '../photos/readUpload';
import { createCollectionRouter } from './collection';

const summaryQuerySchema = z.object({
  today: daySchema.default(() => getWorldwideDays(new Date()).to),
});

export function createHorseRouter(db: Database): Router {
  const router = createCollectionRouter(db, horseCollection, horseStore);

  router.get('/:id/summary', async (request, response) => {
    const key = readRowKey(request, response);
    const { today } = parseInput(summaryQuerySchema, request.query);
    response.json(await getHorseSummary(db, key, today));
  });

  router.get('/:id/ratings', async (request, response) => {
    const key = readRowKey(request, response);
    response.json(await getHorseRatings(db, key, parseInput(logFiltersSchema, request.query)));
  });

  router.post('/:id/photo', async (request, response) => {
    const key = readRowKey(request, response);
    // Throws 404 before any work is spent on the upload.
    await horseStore.get(db, key);
    const jpeg = await normalizePhoto(await readPhotoUpload(request, response));
    response.json(await setHorsePhoto(db, key, jpeg));
  });

  router.get('/:id/photo', async (request, response) => {
    const jpeg = await getHorsePhoto(db, readRowKey(request, response));
    response.type('jpeg').send(jpeg);
  });

  router.delete('/:id/photo', async (request, response) => {
    await setHorsePhoto(db, readRowKey(request, response), null);
    response.status(204).end();
  });

  return router;
}
