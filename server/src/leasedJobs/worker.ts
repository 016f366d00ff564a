import { randomUUID } from 'node:crypto';
import type { Instant } from '@daycomb/core/time';
import { and, eq, isNull, lte, not, sql } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { isAnyOf } from '../db/columns';
import { getInstant, jobDueTopic, type LeasedJob } from './leasedJob';
import { leasedJobs } from './tables';

export const LEASE_DURATION_MS = 30_000;
const POLL_INTERVAL_MS = 1000;
const ERROR_RETRY_DELAY_MS = 10_000;

interface ActiveRun {
  controller: AbortController;
  finished: Promise<void>;
}

/** Runs one kind of job in this process, and takes over runs whose lease has expired. */
export class LeasedJobWorker {
  private readonly workerId = randomUUID();
  private readonly activeRuns = new Map<string, ActiveRun>();
  private timer?: ReturnType<typeof setInterval>;
  private lastPoll = Promise.resolve();
  private isPollQueued = false;
  private isStopped = false;

  constructor(
    private readonly context: ServerContext,
    private readonly job: LeasedJob,
  ) {}

  start(): void {
    this.timer = setInterval(() => this.requestPoll(), POLL_INTERVAL_MS).unref();
    this.context.bus.subscribe(jobDueTopic, (name) => {
      if (name === this.job.name) this.requestPoll();
    });
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    clearInterval(this.timer);
    await this.lastPoll;
    const runs = [...this.activeRuns.values()];
    for (const { controller } of runs) controller.abort();
    await Promise.all(runs.map(({ finished }) => finished));
  }

  private requestPoll(): void {
    if (this.isStopped || this.isPollQueued) return;
    this.isPollQueued = true;
    this.lastPoll = this.lastPoll.then(() => this.poll()).catch((error) => this.logError(error));
  }

  private async poll(): Promise<void> {
    this.isPollQueued = false;
    if (this.activeRuns.size > 0) await this.renewLeases();
    for (const { subjectId } of await this.claimDueRuns()) this.startRun(subjectId);
  }

  private matchOwnLeases(subjectIds: string[]) {
    return and(
      eq(leasedJobs.name, this.job.name),
      isAnyOf(leasedJobs.subjectId, subjectIds),
      eq(leasedJobs.workerId, this.workerId),
    );
  }

  private async renewLeases(): Promise<void> {
    const rows = await this.context.db
      .update(leasedJobs)
      .set({ leasedUntil: getInstant(this.context, LEASE_DURATION_MS) })
      .where(this.matchOwnLeases([...this.activeRuns.keys()]))
      .returning({ subjectId: leasedJobs.subjectId });
    const renewedIds = new Set(rows.map(({ subjectId }) => subjectId));
    for (const [subjectId, { controller }] of this.activeRuns) {
      if (!renewedIds.has(subjectId)) controller.abort();
    }
  }

  private claimDueRuns() {
    const { context, job, activeRuns, workerId } = this;
    const claimableAt = sql`coalesce(${leasedJobs.leasedUntil}, ${leasedJobs.dueAt})`;
    const isThisJob = eq(leasedJobs.name, job.name);
    const isActiveHere = isAnyOf(leasedJobs.subjectId, [...activeRuns.keys()]);
    const dueIds = context.db
      .select({ subjectId: leasedJobs.subjectId })
      .from(leasedJobs)
      .where(and(isThisJob, lte(claimableAt, getInstant(context)), not(isActiveHere)))
      .orderBy(claimableAt)
      .limit(job.maxConcurrentRunCount - activeRuns.size)
      .for('update', { skipLocked: true });
    return context.db
      .update(leasedJobs)
      .set({ workerId, dueAt: null, leasedUntil: getInstant(context, LEASE_DURATION_MS) })
      .where(and(isThisJob, sql`${leasedJobs.subjectId} = any(array${dueIds})`))
      .returning({ subjectId: leasedJobs.subjectId });
  }

  private startRun(subjectId: string): void {
    const controller = new AbortController();
    const finished = this.runJob(subjectId, controller.signal)
      .then((nextRunAt) => this.releaseLease(subjectId, nextRunAt))
      .catch((error) => this.logError(error))
      .finally(() => {
        this.activeRuns.delete(subjectId);
        this.requestPoll();
      });
    this.activeRuns.set(subjectId, { controller, finished });
  }

  private async runJob(subjectId: string, signal: AbortSignal): Promise<Instant | null> {
    try {
      return await this.job.run(this.context, subjectId, signal);
    } catch (error) {
      if (!signal.aborted) this.logError(error);
      return getInstant(this.context, ERROR_RETRY_DELAY_MS);
    }
  }

  private async releaseLease(subjectId: string, nextRunAt: Instant | null): Promise<void> {
    const { db } = this.context;
    const isOwnLease = this.matchOwnLeases([subjectId]);
    if (!nextRunAt) await db.delete(leasedJobs).where(and(isOwnLease, isNull(leasedJobs.dueAt)));
    const dueAt = sql`least(${leasedJobs.dueAt}, ${nextRunAt}::timestamptz)`;
    await db.update(leasedJobs).set({ workerId: null, leasedUntil: null, dueAt }).where(isOwnLease);
  }

  private logError(error: unknown): void {
    this.context.logger.warn({ job: this.job.name, err: error }, 'leased job failed');
  }
}
