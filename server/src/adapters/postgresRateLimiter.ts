import { getOrCreate } from '@daycomb/core/collections';
import { Refusal } from '@daycomb/core/errors';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { getTableName } from 'drizzle-orm';
import pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { rateLimits } from '../http/tables';
import type { RateLimit, RateLimiter } from '../ports';

/** Counts in PostgreSQL, so that a limit holds across server processes. */
export function createPostgresRateLimiter(connectionString: string): RateLimiter {
  // Counters need no durability, so these connections do not wait for the disk.
  const pool = new pg.Pool({ connectionString, max: 3, options: '-c synchronous_commit=off' });
  // The pool discards a broken idle client by itself; an unhandled event would end the process.
  pool.on('error', () => undefined);
  const limiters = new Map<string, RateLimiterPostgres>();

  function createLimiter(limit: RateLimit) {
    return new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: getTableName(rateLimits),
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: limit.name,
      points: limit.maxCount,
      duration: limit.windowSeconds,
      inMemoryBlockOnConsumed: limit.maxCount + 1,
    });
  }

  return {
    async consume(limit, key) {
      try {
        await getOrCreate(limiters, limit.name, () => createLimiter(limit)).consume(key);
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        const delay = formatDistanceStrict(0, error.msBeforeNext, { roundingMethod: 'ceil' });
        throw new Refusal(429, 'rate_limited', `Too many attempts. Try again in ${delay}.`);
      }
    },
    close: () => pool.end(),
  };
}
