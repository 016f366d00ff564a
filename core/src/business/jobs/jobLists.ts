import type { TimeRange } from '../../calendar';
import { groupBy, sortBy } from '../../collections';
import type { RecordReader } from '../../records';
import { JOB_STATUSES, jobKind, type Job, type JobStatus } from './job';
import { listScheduledJobs } from './jobEntries';

export const JOB_FILTERS = ['current', ...JOB_STATUSES, 'all'] as const;
export type JobFilter = (typeof JOB_FILTERS)[number];

const JOB_GROUP_NAMES = ['today', 'earlier', 'upcoming', 'unscheduled'] as const;
export type JobGroupName = (typeof JOB_GROUP_NAMES)[number];

export interface JobGroup {
  /** Null for a list that is not divided. */
  name: JobGroupName | null;
  jobs: readonly Job[];
}

function getSortTime({ scheduledAt, createdAt }: Job): number {
  return Date.parse(scheduledAt ?? createdAt);
}

export function sortNewestFirst(jobs: Job[]): Job[] {
  return sortBy(
    jobs,
    (job) => -getSortTime(job),
    ({ id }) => id,
  );
}

function listJobsByStatus(
  records: RecordReader,
  businessId: string,
  statuses: readonly JobStatus[],
) {
  return statuses
    .flatMap((status) => records.listBy(jobKind, 'status', status))
    .filter((job) => job.businessId === businessId);
}

/** Today's jobs, completed ones included, and then every other open job. */
function listCurrentGroups(
  records: RecordReader,
  businessId: string,
  today: TimeRange,
): JobGroup[] {
  const todayJobs = new Set(
    listScheduledJobs(records, today, (job) => job.businessId === businessId).map(({ job }) => job),
  );
  const openJobs = listJobsByStatus(records, businessId, ['scheduled', 'in_progress']);

  function getGroupName(job: Job): JobGroupName {
    if (todayJobs.has(job)) return 'today';
    if (job.scheduledAt === null) return 'unscheduled';
    return job.scheduledAt < today.start ? 'earlier' : 'upcoming';
  }

  const jobs = sortBy([...new Set([...todayJobs, ...openJobs])], getSortTime, ({ id }) => id);
  const jobsByGroupName = groupBy(jobs, getGroupName);
  return JOB_GROUP_NAMES.map((name) => ({ name, jobs: jobsByGroupName.get(name) ?? [] }));
}

export function listJobGroups(
  records: RecordReader,
  businessId: string,
  filter: JobFilter,
  today: TimeRange,
): JobGroup[] {
  if (filter === 'current') return listCurrentGroups(records, businessId, today);
  const jobs = listJobsByStatus(records, businessId, filter === 'all' ? JOB_STATUSES : [filter]);
  const sortedJobs = sortNewestFirst(jobs);
  return [{ name: null, jobs: filter === 'scheduled' ? sortedJobs.reverse() : sortedJobs }];
}
