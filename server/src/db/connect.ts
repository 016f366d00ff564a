import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Settings } from '../settings';

export const CONNECTION_TIMEOUT_MS = 10_000;
const IDLE_TIMEOUT_MS = 300_000;
const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;

/** Runs queries, either on the pool or inside a transaction. */
export type Queryable = Omit<NodePgDatabase, 'transaction'>;
export type Database = NodePgDatabase & { $client: pg.Pool };

/** Drizzle's own pooled transaction never releases a client whose BEGIN fails, which drains the pool. */
function createTransactionRunner(pool: pg.Pool): NodePgDatabase['transaction'] {
  const databasesByClient = new WeakMap<pg.PoolClient, NodePgDatabase>();
  return async (work, config) => {
    const client = await pool.connect();
    const db = databasesByClient.get(client) ?? drizzle(client, DRIZZLE_CONFIG);
    databasesByClient.set(client, db);
    return db.transaction(work, config).finally(() => client.release());
  };
}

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
  return Object.assign(drizzle(pool, DRIZZLE_CONFIG), {
    transaction: createTransactionRunner(pool),
  });
}

/** The error that PostgreSQL raised, if `error` is a failed query. */
export function getDatabaseError(error: unknown): pg.DatabaseError | undefined {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof pg.DatabaseError ? cause : undefined;
}
