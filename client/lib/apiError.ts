import type { ErrorBody, FieldMessages } from '@domain/errors';

const OFFLINE_MESSAGE = 'You’re offline. Check your connection and retry.';
const UNKNOWN_FAILURE_MESSAGE = 'Something went wrong. Please retry.';

/** Holds neither the token nor the request body, so it is safe to log. */
export class ApiError extends Error {
  /** Null if there was no response: no network, or a timeout. */
  readonly status: number | null;
  readonly fields: FieldMessages;

  constructor(status: number | null, body?: Partial<ErrorBody>) {
    super(body?.message ?? (status === null ? OFFLINE_MESSAGE : UNKNOWN_FAILURE_MESSAGE));
    this.status = status;
    this.fields = body?.fields ?? {};
  }
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

export function isNetworkError(error: unknown): boolean {
  return error instanceof ApiError && error.status === null;
}

/** True if the same request can succeed later. */
export function isTransientError(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  return error.status === null || error.status === 429 || error.status >= 500;
}

/** Returns a message that is fit to show. */
export function describeError(error: unknown): string {
  if (!(error instanceof ApiError)) return UNKNOWN_FAILURE_MESSAGE;
  return Object.values(error.fields)[0] ?? error.message;
}
