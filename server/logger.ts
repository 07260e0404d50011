import { destination, pino, type Level, type Logger } from 'pino';

// pino's own serializer copies every property, and pg and body-parser errors hold user data.
function serializeError(error: Error & { code?: string }): object {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

/** Writes JSON lines to standard output, buffered for at most a second. */
export function createLogger(level: Level): Logger {
  return pino(
    { level, serializers: { err: serializeError } },
    destination({ sync: false, minLength: 4096, periodicFlush: 1000 }),
  );
}
