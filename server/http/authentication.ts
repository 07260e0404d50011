import type { RequestHandler, Response } from 'express';
import { verifyToken } from '../db/authTokens';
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
  return async (request, response, next) => {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const userId = token && (await verifyToken(db, token));
    if (token && userId) response.locals.caller = { userId, token };
    next();
  };
}

export function requireCaller(response: Response): Caller {
  if (!response.locals.caller) throw new UnauthorizedError();
  return response.locals.caller;
}
