import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Omits headers, bodies and query strings, which hold tokens and users' text. */
export function logRequests(logger: Logger): RequestHandler {
  return ({ method, path }, response, next) => {
    const startTime = performance.now();
    response.on('finish', () => {
      const durationMs = Math.round(performance.now() - startTime);
      logger.info({ method, path, status: response.statusCode, durationMs }, 'request');
    });
    next();
  };
}
