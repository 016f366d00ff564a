import { getOrCreate } from '@daycomb/core/collections';
import { getTableName } from 'drizzle-orm';
import pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { CONNECTION_TIMEOUT_MS } from '../db/connect';
import { RateLimitRefusal } from '../http/errors';
import { rateLimits } from '../http/tables';
import type { RateLimit, RateLimiter } from '../ports';

/** Counts in PostgreSQL, so that a limit holds across server processes. */
export function createPostgresRateLimiter(connectionString: string): RateLimiter {
  // Counters need no durability, so these connections do not wait for the disk.
  const pool = new pg.Pool({
    connectionString,
    max: 3,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    options: '-c synchronous_commit=off',
  });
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
        throw error instanceof RateLimiterRes ? new RateLimitRefusal(error.msBeforeNext) : error;
      }
    },
    close: () => pool.end(),
  };
}
