import { sql } from 'drizzle-orm';
import type { Database, Queryable } from '../db/connect';
import { workerHeartbeats } from './tables';

export const HEARTBEAT_INTERVAL_MS = 10_000;
const HEARTBEAT_TIMEOUT = '1 minute';

export async function recordHeartbeat(db: Queryable, poolId: string): Promise<void> {
  const seenAt = sql`now()`;
  await db
    .insert(workerHeartbeats)
    .values({ poolId, seenAt })
    .onConflictDoUpdate({ target: workerHeartbeats.poolId, set: { seenAt } });
}

/** graphile-worker itself releases the jobs of a killed process only after four hours. */
export async function unlockAbandonedJobs(db: Queryable): Promise<void> {
  await db.execute(sql`
    with expired as (
      delete from ${workerHeartbeats}
      where seen_at < now() - ${HEARTBEAT_TIMEOUT}::interval returning pool_id
    )
    select graphile_worker.force_unlock_workers(array_agg(pool_id))
    from expired having count(*) > 0`);
}

/** Unlocks the jobs of a stopped pool, and completes `succeededJobIds` so that they do not rerun. */
export function releaseJobs(
  db: Database,
  poolId: string,
  succeededJobIds: string[],
): Promise<void> {
  return db.transaction(async (transaction) => {
    await transaction.execute(sql`select graphile_worker.force_unlock_workers(array[${poolId}])`);
    await transaction.execute(
      sql`select graphile_worker.complete_jobs(${sql.param(succeededJobIds)})`,
    );
  });
}
