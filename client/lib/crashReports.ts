import type { ApiClient, ApiRequest } from '@/types/apiClient';
import type { CrashReporter } from '@/types/services';
import { ApiError } from './apiError';

// No network, a wrong password or an invalid field is normal use, not a defect.
const EXPECTED_STATUSES = [null, 401, 404, 409, 422];
const STACK_FRAME = /^\s+at /;

/** Keeps the error's name and stack frames. Its message can quote user data, so it is dropped. */
export function redactError(error: unknown): Error {
  const { name, message, stack = '' } = error instanceof Error ? error : new Error();
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => STACK_FRAME.test(line));
  return Object.assign(new Error(name), { name, stack: [name, ...frames].join('\n') });
}

function recordSafely(reporter: CrashReporter | undefined, error: Error): void {
  try {
    if (reporter?.isEnabled()) reporter.recordError(error);
  } catch {
    // No feature depends on reporting.
  }
}

export function reportError(reporter: CrashReporter | undefined, error: unknown): void {
  recordSafely(reporter, redactError(error));
}

/** Returns a client that reports unexpected failures by method, route and status. */
export function addFailureReporting(
  apiClient: ApiClient,
  reporter: CrashReporter | undefined,
): ApiClient {
  async function sendRequest<Body>(request: ApiRequest): Promise<Body> {
    try {
      return await apiClient.sendRequest<Body>(request);
    } catch (error) {
      if (error instanceof ApiError && !EXPECTED_STATUSES.includes(error.status)) {
        const route = request.path.replace(/[\da-f-]{36}/g, ':id');
        recordSafely(reporter, new Error(`${request.method} ${route} returned ${error.status}`));
      }
      throw error;
    }
  }

  return { baseUrl: apiClient.baseUrl, sendRequest };
}
