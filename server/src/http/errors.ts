import { createConflictError, createNotFoundError, Refusal } from '@daycomb/core/errors';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { ErrorRequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { getDatabaseError } from '../db/connect';

const UNIQUE_VIOLATION = '23505';
const FOREIGN_KEY_VIOLATION = '23503';

export class RateLimitRefusal extends Refusal {
  constructor(readonly retryAfterMs: number) {
    const delay = formatDistanceStrict(0, retryAfterMs, { roundingMethod: 'ceil' });
    super(429, 'rate_limited', `Too many attempts. Try again in ${delay}.`);
  }
}

/** Express and its body parsers raise errors that carry an HTTP status. */
function getParserStatus(error: unknown): number | undefined {
  const isParserError = error instanceof URIError || (error instanceof Error && 'expose' in error);
  return isParserError && 'status' in error ? Number(error.status) : undefined;
}

/** Converts any error to what the client is told. Unexpected errors are logged. */
export function toRefusal(error: unknown, logger: Logger): Refusal {
  if (error instanceof Refusal) return error;

  const databaseCode = getDatabaseError(error)?.code;
  if (databaseCode === UNIQUE_VIOLATION) return createConflictError('This already exists.');
  if (databaseCode === FOREIGN_KEY_VIOLATION) return createNotFoundError();

  const parserStatus = getParserStatus(error);
  if (parserStatus === 413) return new Refusal(413, 'too_large', 'This is too large to send.');
  if (parserStatus !== undefined && parserStatus < 500) {
    return new Refusal(400, 'invalid_input', 'The request could not be read.');
  }

  logger.error({ err: error }, 'unexpected error');
  return new Refusal(500, 'internal', 'Something went wrong on our side. Try again shortly.');
}

export function setRefusalStatus(response: Response, refusal: Refusal): Response {
  if (refusal instanceof RateLimitRefusal) {
    response.set('Retry-After', String(Math.ceil(refusal.retryAfterMs / 1000)));
  }
  return response.status(refusal.status);
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, next) => {
    const refusal = toRefusal(error, logger);
    if (response.headersSent) next(refusal);
    else setRefusalStatus(response, refusal).type('json').json({ error: refusal });
  };
}
