import { EventEmitter } from 'node:events';
import { Logger, parseCronItems, run, type TaskList, type WorkerEvents } from 'graphile-worker';
import type { ServerContext } from '../context';
import {
  HEARTBEAT_INTERVAL_MS,
  recordHeartbeat,
  releaseJobs,
  unlockAbandonedJobs,
} from './jobLocks';

const CONCURRENT_JOB_COUNT = 8;
const MAX_REMEMBERED_JOB_COUNT = 1000;

interface WorkerPool {
  id: string;
  isRunning: boolean;
  /** The latest jobs that succeeded, whether or not the pool could store that. */
  succeededJobIds: string[];
  stop(): Promise<void>;
}

async function startWorkerPool(context: ServerContext): Promise<WorkerPool> {
  const tasks = context.features.flatMap((feature) => feature.tasks ?? []);
  const taskList: TaskList = {};
  for (const task of tasks) {
    taskList[task.name] = (payload, helpers) => task.run(context, payload as never, helpers);
  }
  const cronItems = tasks.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule }] : [],
  );

  const pool: WorkerPool = {
    id: '',
    isRunning: true,
    succeededJobIds: [],
    stop: () => runner.stop(),
  };
  const events = new EventEmitter() as WorkerEvents;
  events.on('pool:create', ({ workerPool }) => (pool.id = workerPool.id));
  events.on('stop', () => (pool.isRunning = false));
  events.on('job:success', ({ job }) => {
    pool.succeededJobIds = [...pool.succeededJobIds, job.id].slice(-MAX_REMEMBERED_JOB_COUNT);
  });
  events.on('job:error', ({ job, error }) => {
    context.logger.warn({ task: job.task_identifier, err: error }, 'task failed');
  });

  const runner = await run({
    pgPool: context.db.$client,
    concurrency: CONCURRENT_JOB_COUNT,
    noHandleSignals: true,
    taskList,
    events,
    parsedCronItems: parseCronItems(cronItems),
    logger: new Logger(() => (_level, message) => context.logger.debug(message)),
    // With batching, a failure to store a job's result stops the pool. Without it, that failure is
    // an unhandled rejection, which ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
  return pool;
}

/** Runs queued and scheduled tasks. Returns a function that finishes the jobs in progress. */
export async function startWorker(context: ServerContext): Promise<() => Promise<void>> {
  let pool = await startWorkerPool(context);

  async function superviseWorkerPools() {
    try {
      if (!pool.isRunning) {
        await releaseJobs(context.db, pool.id, pool.succeededJobIds);
        pool = await startWorkerPool(context);
      }
      await recordHeartbeat(context.db, pool.id);
      await unlockAbandonedJobs(context.db);
    } catch (error) {
      context.logger.warn({ err: error }, 'worker heartbeat failed');
    }
  }

  let lastCheck = superviseWorkerPools();
  await lastCheck;
  const timer = setInterval(() => {
    lastCheck = lastCheck.then(superviseWorkerPools);
  }, HEARTBEAT_INTERVAL_MS);

  return async () => {
    clearInterval(timer);
    await lastCheck;
    if (pool.isRunning) await pool.stop();
  };
}
