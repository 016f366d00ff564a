import { addDays, getDayStart, toLocalDate, type Instant, type LocalDate } from '../time';
import type { TravelFields } from './event';

/** `end` is exclusive. */
export interface TimeRange {
  start: Instant;
  end: Instant;
}

/**
 * One occurrence of anything that the calendar shows, whatever its source. An all-day entry runs
 * from midnight to midnight in the viewer's zone: see `getDateRange`.
 */
export interface CalendarEntry extends TimeRange, TravelFields {
  /** Unique across sources, and unchanged when the entry is edited. */
  key: string;
  title: string;
  allDay: boolean;
  /** `#RRGGBB`. */
  color: string;
  /** A short name of the entry's group, such as its category. */
  label: string;
  /** Minutes before the start. */
  reminders: number[];
  /** The in-app path that opens the entry, or null if it has no screen. */
  link: string | null;
  /** Set if the user has handed the entry over to another user, and is not going themselves. */
  assigneeId?: string;
}

/** The instants from the start of `firstDate` to the end of `lastDate` in `zone`. */
export function getDateRange(firstDate: LocalDate, lastDate: LocalDate, zone: string): TimeRange {
  return { start: getDayStart(firstDate, zone), end: getDayStart(addDays(lastDate, 1), zone) };
}

/** The inverse of `getDateRange`. A range that ends at midnight does not cover the next date. */
export function getCoveredDates({ start, end }: TimeRange, zone: string) {
  const lastInstant = end > start ? new Date(Date.parse(end) - 1).toISOString() : start;
  return { firstDate: toLocalDate(start, zone), lastDate: toLocalDate(lastInstant, zone) };
}

/** An entry of zero length is in the range that contains its start. */
export function isInRange(entry: TimeRange, range: TimeRange): boolean {
  return entry.start < range.end && (entry.end > range.start || entry.start === range.start);
}

/** Orders by start, then all-day before timed, then longer before shorter. */
export function compareEntries(first: CalendarEntry, second: CalendarEntry): number {
  if (first.start !== second.start) return first.start < second.start ? -1 : 1;
  if (first.allDay !== second.allDay) return first.allDay ? -1 : 1;
  if (first.end !== second.end) return first.end > second.end ? -1 : 1;
  return first.key < second.key ? -1 : 1;
}
