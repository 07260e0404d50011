import type { Request, RequestHandler, Response } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { HttpError } from '../errors';

const WINDOW_SECONDS = 60;

const rejectRequest: RequestHandler = (_request, _response, next) =>
  next(
    new HttpError(429, 'Too many tries. Wait a minute, then try again.', {
      retryAfterSeconds: WINDOW_SECONDS,
    }),
  );

/** An IPv6 client is identified by its subnet, because it can rotate addresses within it. */
export function getAddressKey(request: Request): string {
  return ipKeyGenerator(request.ip ?? '');
}

export function getCallerKey(request: Request, response: Response): string {
  return response.locals.caller?.userId ?? getAddressKey(request);
}

export function limitRequestsPerMinute(
  limit: number,
  keyGenerator: (request: Request, response: Response) => string,
): RequestHandler {
  const windowMs = WINDOW_SECONDS * 1000;
  return rateLimit({ windowMs, limit, keyGenerator, handler: rejectRequest, legacyHeaders: false });
}
