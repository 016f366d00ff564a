import { Logger, parseCronItems, run, type Runner, type TaskList } from 'graphile-worker';
import type { ServerContext } from '../context';

const CONCURRENT_JOB_COUNT = 8;

export async function startWorker(context: ServerContext): Promise<Runner> {
  const tasks = context.features.flatMap((feature) => feature.tasks ?? []);
  const taskList: TaskList = {};
  for (const task of tasks) {
    taskList[task.name] = (payload, helpers) => task.run(context, payload as never, helpers);
  }
  const cronItems = tasks.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule }] : [],
  );

  const runner = await run({
    pgPool: context.db.$client,
    concurrency: CONCURRENT_JOB_COUNT,
    noHandleSignals: true,
    taskList,
    parsedCronItems: parseCronItems(cronItems),
    logger: new Logger(() => (_level, message) => context.logger.debug(message)),
  });
  runner.events.on('job:error', ({ job, error }) => {
    context.logger.warn({ task: job.task_identifier, err: error }, 'task failed');
  });
  return runner;
}
