import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import * as z from 'zod';
import {
  buildSaveSchema,
  pageQuerySchema,
  type Collection,
  type StoredRow,
} from '@domain/collection';
import { getWorldwideDays } from '@domain/days';
import { idSchema } from '@domain/fields';
import type { Database } from '../db/database';
import type { Store } from '../db/store';
import { requireCaller } from '../http/authentication';
import { parseInput, readBody, readRowKey } from '../http/input';

const clientIdSchema = z.object({ id: idSchema.optional() });

/** List, read, create, update and delete for one collection. */
export function createCollectionRouter<Fields extends object, Row extends StoredRow & Fields>(
  db: Database,
  collection: Collection<Fields, Row>,
  store: Store<Fields, Row>,
): Router {
  const router = Router();

  function parseFields(input: object, previous: Fields | undefined): Fields {
    const context = { getPossibleDays: getWorldwideDays, previous };
    return parseInput(buildSaveSchema(collection, context), input);
  }

  router.get('/', async ({ query }, response) => {
    const { userId } = requireCaller(response);
    const filters = parseInput(collection.filtersSchema, query);
    response.json(await store.list(db, userId, filters, parseInput(pageQuerySchema, query)));
  });

  router.post('/', async (request, response) => {
    const ownerId = requireCaller(response).userId;
    const body = readBody(request);
    const { id = randomUUID() } = parseInput(clientIdSchema, body);
    const { row, isCreated } = await store.create(db, { ownerId, id }, (previous) =>
      parseFields({ ...collection.defaults, ...body }, previous),
    );
    response.status(isCreated ? 201 : 200).json(row);
  });

  router.get('/:id', async (request, response) => {
    response.json(await store.get(db, readRowKey(request, response)));
  });

  router.patch('/:id', async (request, response) => {
    const key = readRowKey(request, response);
    const body = readBody(request);
    response.json(
      await store.update(db, key, (previous) => parseFields({ ...previous, ...body }, previous)),
    );
  });

  router.delete('/:id', async (request, response) => {
    await store.delete(db, readRowKey(request, response));
    response.status(204).end();
  });

  return router;
}
