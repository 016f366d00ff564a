import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type Logger } from 'pino';

/** Keeps only fields that hold no user content: query parameters and request data are dropped. */
function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError)
    return { query: error.query, ...serializeError(error.cause) };
  if (error instanceof Error) return { type: error.name, stack: error.stack };
  return { type: typeof error };
}

export function createLogger(level: string): Logger {
  return pino({ level, serializers: { err: serializeError } });
}
