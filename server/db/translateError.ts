import { DatabaseError } from 'pg';
import { EMAIL_IN_USE_MESSAGE } from '@domain/credentials';
import { UNKNOWN_HORSE_MESSAGE } from '@domain/fields';
import { HttpError, UnauthorizedError, ValidationError } from '../errors';

// SQLSTATE classes: connection, authorization, missing database, rollback (deadlock), resources,
// prerequisite state, operator intervention.
const UNAVAILABLE_SQLSTATE = /^(08|28|3D|40|53|55|57)/;

/** Maps an error from pg to its HTTP error. An unexpected SQL error is returned unchanged. */
export function translateDatabaseError(error: unknown): Error {
  // Socket errors and timeouts are plain Errors: the server never replied.
  if (!(error instanceof DatabaseError) || UNAVAILABLE_SQLSTATE.test(error.code ?? '')) {
    return new HttpError(503, 'Trotwell is unavailable just now. Try again in a moment.', {
      cause: error,
    });
  }
  switch (error.constraint) {
    case 'email_unique':
      return new HttpError(409, EMAIL_IN_USE_MESSAGE, { fields: { email: EMAIL_IN_USE_MESSAGE } });
    case 'horse_exists':
      return new ValidationError({ horseId: UNKNOWN_HORSE_MESSAGE });
    case 'owner_exists':
      return new UnauthorizedError();
    default:
      return error;
  }
}
