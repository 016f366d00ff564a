import type { TimeRange } from '../../calendar';
import { sumBy } from '../../collections';
import { defineKind, type RecordReader } from '../../records';
import { MINUTE_MS, type Instant } from '../../time';

export interface TimeEntry {
  id: string;
  businessId: string;
  jobId: string;
  /** Null once the user's account is deleted. */
  userId: string | null;
  startedAt: Instant;
  /** Null while the timer runs. */
  endedAt: Instant | null;
}

export const timeEntryKind = defineKind<TimeEntry>(
  'timeEntry',
  ({ endedAt }) => endedAt?.slice(0, 7) ?? null,
);

export function listRunningEntries(records: RecordReader): TimeEntry[] {
  return records.listBy(timeEntryKind, 'endedAt', null);
}

export function findRunningEntry(records: RecordReader, userId: string): TimeEntry | undefined {
  return listRunningEntries(records).find((entry) => entry.userId === userId);
}

/** A running entry is measured up to `now`. */
export function getElapsedMs({ startedAt, endedAt }: TimeEntry, now: Instant): number {
  return Math.max(0, Date.parse(endedAt ?? now) - Date.parse(startedAt));
}

/** A running entry ends at `now`. */
export function getEntryRange({ startedAt, endedAt }: TimeEntry, now: Instant): TimeRange {
  return { start: startedAt, end: endedAt ?? (now > startedAt ? now : startedAt) };
}

/** Drops the seconds of both ends, so that the result agrees with the times that are displayed. */
export function countWorkedMinutes({ start, end }: TimeRange): number {
  return Math.floor(Date.parse(end) / MINUTE_MS) - Math.floor(Date.parse(start) / MINUTE_MS);
}

export function sumWorkedMinutes(entries: TimeEntry[], now: Instant): number {
  return sumBy(entries, (entry) => countWorkedMinutes(getEntryRange(entry, now)));
}
