import { sql } from 'drizzle-orm';
import type { JobHelpers } from 'graphile-worker';
import type { ServerContext } from '../context';
import type { Queryable } from '../db/connect';

/** Background work. It runs at least once, and is retried with backoff if it throws. */
export interface Task<Payload> {
  name: string;
  /** A crontab schedule in UTC, for a task that runs without being enqueued. */
  schedule?: string;
  run(context: ServerContext, payload: Payload, helpers: JobHelpers): Promise<void>;
}

interface EnqueueOptions {
  runAt?: Date;
  /** Replaces a waiting job with the same key. */
  jobKey?: string;
  /** Jobs in one queue run one at a time. */
  queueName?: string;
  maxAttempts?: number;
}

/** Pass a transaction as `db` to enqueue the task only if that transaction commits. */
export async function enqueueTask<Payload>(
  db: Queryable,
  task: Task<Payload>,
  payload: Payload,
  { runAt, jobKey, queueName, maxAttempts }: EnqueueOptions = {},
): Promise<void> {
  await db.execute(sql`
    select graphile_worker.add_job(${task.name}, ${JSON.stringify(payload)}::json,
      run_at => ${runAt?.toISOString() ?? null}::timestamptz,
      job_key => ${jobKey ?? null}::text,
      queue_name => ${queueName ?? null}::text,
      max_attempts => ${maxAttempts ?? null}::int)`);
}
