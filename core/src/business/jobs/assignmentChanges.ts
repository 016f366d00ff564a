import type { RecordIndex, RecordReader } from '../../records';
import type { Instant } from '../../time';
import { isOpenStatus, jobKind, type Job } from './job';

/** The start of each open job that is assigned to one user, by job id. */
export type AssignmentSnapshot = Record<string, Instant | null>;

export interface AssignmentChange {
  type: 'assigned' | 'moved' | 'cancelled';
  job: Job;
}

const openJobsByAssignee: RecordIndex<Job> = {
  kind: jobKind,
  name: 'openAssignee',
  getKeys: ({ status, assigneeIds }) => (isOpenStatus(status) ? assigneeIds : []),
};

export function listOpenAssignedJobs(records: RecordReader, userId: string): Job[] {
  return records.listByIndex(openJobsByAssignee, userId);
}

export function getAssignmentSnapshot(records: RecordReader, userId: string): AssignmentSnapshot {
  const jobs = listOpenAssignedJobs(records, userId);
  return Object.fromEntries(jobs.map(({ id, scheduledAt }) => [id, scheduledAt]));
}

/** What other users have changed in the jobs of `userId` since `snapshot` was taken. */
export function listAssignmentChanges(
  records: RecordReader,
  userId: string,
  snapshot: AssignmentSnapshot,
): AssignmentChange[] {
  const changes: AssignmentChange[] = [];
  for (const job of listOpenAssignedJobs(records, userId)) {
    if (!(job.id in snapshot)) changes.push({ type: 'assigned', job });
    else if (snapshot[job.id] !== job.scheduledAt) changes.push({ type: 'moved', job });
  }
  for (const jobId of Object.keys(snapshot)) {
    const job = records.get(jobKind, jobId);
    if (job?.status === 'cancelled') changes.push({ type: 'cancelled', job });
  }
  return changes.filter(({ job }) => job.scheduledById !== userId);
}
