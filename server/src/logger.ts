import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type Logger } from 'pino';

/** An SMTP server quotes the recipient in its reply, which becomes the error's message. */
const EMAIL_ADDRESS_PATTERN = /[^\s<>(/\\]{1,64}@[^\s<>/\\]+/g;

/** Keeps only fields that hold no user content: query parameters and request data are dropped. */
export function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError)
    return { query: error.query, ...serializeError(error.cause) };
  if (error instanceof Error) {
    return { type: error.name, stack: error.stack?.replace(EMAIL_ADDRESS_PATTERN, '[address]') };
  }
  return { type: typeof error };
}

export function createLogger(level: string): Logger {
  return pino({ level, serializers: { err: serializeError } });
}
