import { Router } from 'express';
import { calendarQuerySchema } from '@domain/calendar';
import { listCalendarItems } from '../db/calendar';
import type { Database } from '../db/database';
import { requireCaller } from '../http/authentication';
import { parseInput } from '../http/input';

export function createCalendarRouter(db: Database): Router {
  return Router().get('/', async ({ query }, response) => {
    const { userId } = requireCaller(response);
    const range = parseInput(calendarQuerySchema, query);
    response.json({ items: await listCalendarItems(db, userId, range) });
  });
}
