import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Settings } from '../settings';

const CONNECTION_TIMEOUT_MS = 10_000;
const IDLE_TIMEOUT_MS = 300_000;

/** Runs queries, either on the pool or inside a transaction. */
export type Queryable = Omit<NodePgDatabase, 'transaction'>;
export type Database = NodePgDatabase & { $client: pg.Pool };

export function connectDatabase(settings: Settings, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: settings.databaseUrl,
    max: settings.databasePoolSize,
    // A new connection has to prepare its statements and load the catalogue again.
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // JIT compilation takes longer than any query here takes to run. The default page cost, made
    // for spinning disks, scans a whole table to read one page of records by id.
    options: '-c jit=off -c random_page_cost=1.1 -c timezone=UTC',
  });
  function logConnectionError(error: Error) {
    logger.warn({ err: error }, 'database connection lost');
  }
  // An unhandled error event, on an idle or a checked-out client, would end the process.
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return drizzle(pool, { casing: 'snake_case' });
}

/** The error that PostgreSQL raised, if `error` is a failed query. */
export function getDatabaseError(error: unknown): pg.DatabaseError | undefined {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof pg.DatabaseError ? cause : undefined;
}
