import type { Router } from 'express';
import { healthRecordCollection } from '@domain/healthRecord';
import type { Database } from '../db/database';
import { healthRecordStore } from '../db/healthRecords';
import { readRowKey } from '../http/input';
import { createCollectionRouter } from './collection';

export function createHealthRecordRouter(db: Database): Router {
  const router = createCollectionRouter(db, healthRecordCollection, healthRecordStore);

  router.get('/:id/rechecks', async (request, response) => {
    response.json({ items: await healthRecordStore.listChain(db, readRowKey(request, response)) });
  });

  return router;
}
