import { isInRange, listMonthKeys, type CalendarEntry, type TimeRange } from '../../calendar';
import { sortBy } from '../../collections';
import type { RecordIndex, RecordReader } from '../../records';
import { addMinutes } from '../../time';
import { findRunningEntry } from '../time/timeEntry';
import { isOpenStatus, jobKind, type Job, type JobFields } from './job';

export const JOB_COLOR = '#A34800';

export function getJobLink(jobId: string): string {
  return `/jobs/${jobId}`;
}

export function getJobEntryKey(jobId: string): string {
  return `job ${jobId}`;
}

export function getJobRange({
  scheduledAt,
  durationMinutes,
}: Pick<JobFields, 'scheduledAt' | 'durationMinutes'>): TimeRange | null {
  return scheduledAt ? { start: scheduledAt, end: addMinutes(scheduledAt, durationMinutes) } : null;
}

const jobsByMonth: RecordIndex<Job, number> = {
  kind: jobKind,
  name: 'month',
  getKeys(job) {
    const range = job.status === 'cancelled' ? null : getJobRange(job);
    return range ? listMonthKeys(range.start, range.end) : [];
  },
};

export interface ScheduledJob extends TimeRange {
  job: Job;
}

/** The jobs that overlap `range` and are not cancelled, in order of start. */
export function listScheduledJobs(
  records: RecordReader,
  range: TimeRange,
  isIncluded: (job: Job) => boolean,
): ScheduledJob[] {
  const monthJobs = listMonthKeys(range.start, range.end).flatMap((key) =>
    records.listByIndex(jobsByMonth, key).filter(isIncluded),
  );
  const scheduledJobs = [...new Set(monthJobs)].flatMap((job) => {
    const jobRange = getJobRange(job);
    return jobRange && isInRange(jobRange, range) ? { ...jobRange, job } : [];
  });
  return sortBy(
    scheduledJobs,
    ({ start }) => start,
    ({ job }) => job.id,
  );
}

/** The jobs assigned to `userId`. A completed job raises no alert, nor does the one being timed. */
export function listJobEntries(
  records: RecordReader,
  range: TimeRange,
  { userId, label }: { userId: string; label: string },
): CalendarEntry[] {
  const assignedJobs = listScheduledJobs(records, range, (job) => job.assigneeIds.includes(userId));
  return assignedJobs.map(({ job, start, end }) => {
    const hasAlerts =
      isOpenStatus(job.status) && findRunningEntry(records, userId)?.jobId !== job.id;
    return {
      key: getJobEntryKey(job.id),
      title: job.title,
      start,
      end,
      allDay: false,
      color: JOB_COLOR,
      label,
      link: getJobLink(job.id),
      locationName: job.address,
      lat: job.lat,
      lng: job.lng,
      reminders: hasAlerts ? job.reminders : [],
      travelAlert: hasAlerts && job.travelAlert,
      travelMode: job.travelMode,
    };
  });
}
