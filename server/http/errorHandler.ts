import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import type { ErrorBody } from '@domain/errors';
import { HttpError, NotFoundError } from '../errors';
import { NOT_JSON_MESSAGE } from './input';

function toHttpError(error: Error & { status?: number }): HttpError {
  if (error instanceof HttpError) return error;
  // The router throws URIError for a path with invalid percent-encoding.
  if (error instanceof URIError || error.status === 404) return new NotFoundError();
  if (error.status === 413) return new HttpError(413, 'The request is larger than 64 kB.');
  if (error.status && error.status < 500) return new HttpError(400, NOT_JSON_MESSAGE);
  return new HttpError(500, 'Something went wrong on our side. Try again.', { cause: error });
}

export function handleErrors(logger: Logger): ErrorRequestHandler {
  // Express recognizes an error handler by its four parameters.
  return (error: Error, _request, response, _next) => {
    const { status, message, fields, retryAfterSeconds, cause } = toHttpError(error);
    if (cause) logger.error({ err: cause }, 'request failed');

    if (response.headersSent) {
      // Aborting keeps the client from treating a partial download as complete.
      response.destroy();
      return;
    }
    if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
    response.status(status).json({ message, fields } satisfies ErrorBody);
  };
}
