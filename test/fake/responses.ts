import type * as z from 'zod';
import { ApiError } from '@/lib/apiError';
import { toFieldMessages, VALIDATION_MESSAGE } from '@domain/errors';

export function rejectFields(fields): never {
  throw new ApiError(422, { message: VALIDATION_MESSAGE, fields });
}

export function rejectAsNotFound(): never {
  throw new ApiError(404, { message: 'Not found.' });
}

export function parseOrReject<Output>(schema: z.ZodType<Output>, input: unknown) {
  const result = schema.safeParse(input);
  return result.success ? result.data : rejectFields(toFieldMessages(result.error.issues));
}
