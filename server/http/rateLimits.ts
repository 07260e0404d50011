import type { Request, RequestHandler, Response } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import type { ErrorBody } from '@domain/errors';

const WINDOW_MS = 60_000;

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
  const message: ErrorBody = { message: 'Too many tries. Wait a minute, then try again.' };
  return rateLimit({ windowMs: WINDOW_MS, limit, keyGenerator, message });
}
