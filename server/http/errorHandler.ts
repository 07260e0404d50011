import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import type { ErrorBody } from '@domain/errors';
import { HttpError, NotFoundError } from '../errors';
import { NOT_JSON_MESSAGE } from './input';

function toHttpError(error: Error & { status?: number }, hasBody: boolean): HttpError {
  if (error instanceof HttpError) return error;

  if (error.status === 413) return new HttpError(413, 'The request is larger than 64 kB.');
  if (error.status && error.status < 500) {
    // A request with a body failed in the JSON parser. Any other has a bad path.
    const isBodyError = hasBody && !(error instanceof URIError);
    return isBodyError ? new HttpError(400, NOT_JSON_MESSAGE) : new NotFoundError();
  }
  return new HttpError(500, 'Something went wrong on our side. Try again.', { cause: error });
}

export function handleErrors(logger: Logger): ErrorRequestHandler {
  // Express recognizes an error handler by its four parameters.
  return (error: Error, request, response, _next) => {
    const hasJsonBody = Boolean(request.is('json'));
    const { status, message, fields, retryAfterSeconds, cause } = toHttpError(error, hasJsonBody);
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
