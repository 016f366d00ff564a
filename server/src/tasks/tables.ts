import { pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';

/** One row for each graphile-worker pool that may hold locked jobs. */
export const workerHeartbeats = pgTable('worker_heartbeats', {
  poolId: text().primaryKey(),
  seenAt: instant().notNull(),
});
