import type { Request, Response } from 'express';
import type * as z from 'zod';
import { toFieldMessages } from '@domain/errors';
import { idSchema } from '@domain/fields';
import type { RowKey } from '../db/store';
import { HttpError, NotFoundError, ValidationError } from '../errors';
import { requireCaller } from './authentication';

export const NOT_JSON_MESSAGE = 'The request body is not JSON.';

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw new ValidationError(toFieldMessages(result.error.issues));
  return result.data;
}

export function readBody(request: Request): object {
  const body: unknown = request.body;
  if (body === undefined) throw new HttpError(400, NOT_JSON_MESSAGE);
  if (typeof body !== 'object' || body === null || Array.isArray(body)) {
    throw new HttpError(422, 'The request body must be a JSON object.', { fields: {} });
  }
  return body;
}

/** Returns the caller's id and the `:id` parameter. A malformed id is a 404, like a missing row. */
export function readRowKey(request: Request, response: Response): RowKey {
  const ownerId = requireCaller(response).userId;
  const id = idSchema.safeParse(request.params.id).data;
  if (!id) throw new NotFoundError();
  return { ownerId, id };
}
