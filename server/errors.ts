import { VALIDATION_MESSAGE, type FieldMessages } from '@domain/errors';

interface HttpErrorOptions extends ErrorOptions {
  fields?: FieldMessages;
  retryAfterSeconds?: number;
}

/** An error whose `message` and `fields` are sent to the client and shown to the user. */
export class HttpError extends Error {
  readonly status: number;
  readonly fields: FieldMessages | undefined;
  readonly retryAfterSeconds: number | undefined;

  constructor(status: number, message: string, options: HttpErrorOptions = {}) {
    super(message, options);
    this.status = status;
    this.fields = options.fields;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

export class UnauthorizedError extends HttpError {
  constructor() {
    super(401, 'Please sign in again.');
  }
}

export class NotFoundError extends HttpError {
  constructor() {
    super(404, 'We couldn’t find that. It may have been deleted.');
  }
}

export class ValidationError extends HttpError {
  constructor(fields: FieldMessages) {
    super(422, VALIDATION_MESSAGE, { fields });
  }
}
