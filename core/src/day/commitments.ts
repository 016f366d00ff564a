import { getJobEntryKey, isOpenStatus, listScheduledJobs } from '../business';
import type { CalendarEntry, TimeRange } from '../calendar';
import type { RecordReader } from '../records';
import type { Place } from '../travel';

/** A period in which a person is occupied. Every `CalendarEntry` has these fields. */
export type Commitment = Pick<
  CalendarEntry,
  'key' | 'title' | 'start' | 'end' | 'lat' | 'lng' | 'travelMode' | 'link'
>;

type Position = Pick<Place, 'lat' | 'lng'>;

export function isSamePosition(first: Position, second: Position): boolean {
  return first.lat === second.lat && first.lng === second.lng;
}

/** Removes all-day entries, handed-over entries and completed jobs from the entries of `range`. */
export function selectCommitments(
  records: RecordReader,
  entries: CalendarEntry[],
  range: TimeRange,
): CalendarEntry[] {
  const closedJobs = listScheduledJobs(records, range, ({ status }) => !isOpenStatus(status));
  const closedJobKeys = new Set(closedJobs.map(({ job }) => getJobEntryKey(job.id)));
  return entries.filter(
    ({ key, allDay, assigneeId }) => !allDay && !assigneeId && !closedJobKeys.has(key),
  );
}
