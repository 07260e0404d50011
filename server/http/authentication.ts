import DataLoader from 'dataloader';
import type { RequestHandler, Response } from 'express';
import { verifyTokens } from '../db/authTokens';
import type { Database } from '../db/database';
import { UnauthorizedError } from '../errors';

interface Caller {
  userId: string;
  token: string;
}

declare module 'express-serve-static-core' {
  interface Locals {
    caller?: Caller;
  }
}

/** Sets `response.locals.caller` if the request has a valid bearer token. */
export function identifyCaller(db: Database): RequestHandler {
  // Requests that arrive together share one query. Nothing is cached, so revocation is immediate.
  const ownerLoader = new DataLoader((tokens: readonly string[]) => verifyTokens(db, tokens), {
    cache: false,
    batchScheduleFn: (dispatch) => setImmediate(dispatch),
  });

  return async (request, response, next) => {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const userId = token && (await ownerLoader.load(token));
    if (token && userId) response.locals.caller = { userId, token };
    next();
  };
}

export function requireCaller(response: Response): Caller {
  if (!response.locals.caller) throw new UnauthorizedError();
  return response.locals.caller;
}
