import type { Instant } from '@daycomb/core/time';
import type { ServerContext } from '../context';
import { defineTopic, publishMessage } from '../realtime/messageBus';
import type { Write } from '../sync/write';
import { leasedJobs } from './tables';

/**
 * Background work that waits on an outside service, one run at a time for each subject. As a `Task`
 * it would occupy one of few worker slots, and stay locked for hours if its process were killed.
 */
export interface LeasedJob {
  name: string;
  /** Per server process. */
  maxConcurrentRunCount: number;
  /** Resolves to the time of the next run, or null. `signal` aborts at shutdown or lease loss. */
  run(context: ServerContext, subjectId: string, signal: AbortSignal): Promise<Instant | null>;
}

/** Carries the name of a job that has a run due. */
export const jobDueTopic = defineTopic<string>('leasedJob');

/** Requests a run once `write` commits. If one is in progress, another follows it. */
export async function enqueueLeasedJob(
  { db, now }: Write,
  { name }: LeasedJob,
  subjectId: string,
): Promise<void> {
  await db
    .insert(leasedJobs)
    .values({ name, subjectId, dueAt: now })
    .onConflictDoUpdate({ target: [leasedJobs.name, leasedJobs.subjectId], set: { dueAt: now } });
  await publishMessage(db, jobDueTopic, name);
}

/** The time on the server's clock, plus `delayMs`. */
export function getInstant({ adapters }: ServerContext, delayMs = 0): Instant {
  return new Date(adapters.clock.now().getTime() + delayMs).toISOString();
}
