import { getJobEntryKey, listScheduledJobs } from '../business';
import {
  eventsByMonth,
  getEventLink,
  handoverKind,
  listMonthKeys,
  LONG_RUNNING_KEY,
  type TimeRange,
} from '../calendar';
import type { RecordReader } from '../records';
import { getHandoverLink } from '../sharing';
import type { Commitment } from './commitments';

/** The key of an entry without its occurrence, which all entries of one series have in common. */
export function getSourceKey({ key }: Commitment): string {
  return key.replace(/\?.*/, '');
}

/**
 * The source keys of what another user has put, or can move, into the `range` of `userId`: jobs that
 * another user scheduled, invitations, events of shared calendars, and hand-overs.
 */
export function getSharedSourceKeys(
  records: RecordReader,
  range: TimeRange,
  userId: string,
): Set<string> {
  const jobKeys = listScheduledJobs(
    records,
    range,
    ({ assigneeIds, scheduledById }) => scheduledById !== userId && assigneeIds.includes(userId),
  ).map(({ job }) => getJobEntryKey(job.id));
  const eventKeys = ([LONG_RUNNING_KEY, ...listMonthKeys(range.start, range.end)] as const)
    .flatMap((monthKey) => records.listByIndex(eventsByMonth, monthKey))
    .filter(({ ownerId, calendarId }) => ownerId !== userId || calendarId !== null)
    .map(({ id }) => getEventLink(id));
  const handoverKeys = records
    .listBy(handoverKind, 'assigneeId', userId)
    .map(({ id }) => getHandoverLink(id));
  return new Set([...jobKeys, ...eventKeys, ...handoverKeys]);
}
