import type { Job } from '../business';
import type { CalendarEntry, TimeRange } from '../calendar';
import { addDays, addMinutes, getDayStart, toLocalDate, type Instant } from '../time';
import { selectTrips } from '../travel';
import { isSamePosition } from './commitments';

/** Covers work that runs past midnight, without reaching the next morning from the afternoon. */
const MIN_LOOKAHEAD_MINUTES = 6 * 60;

/** The rest of today, and at least `MIN_LOOKAHEAD_MINUTES`. */
export function getPackUpRange(now: Instant, zone: string): TimeRange {
  const midnight = getDayStart(addDays(toLocalDate(now, zone), 1), zone);
  const earliestEnd = addMinutes(now, MIN_LOOKAHEAD_MINUTES);
  return { start: now, end: midnight > earliestEnd ? midnight : earliestEnd };
}

/** The first of the sorted `entries` that requires leaving the address of `job`. */
export function findPackUpTrip(
  job: Pick<Job, 'lat' | 'lng'>,
  entries: CalendarEntry[],
  now: Instant,
): CalendarEntry | undefined {
  return selectTrips(entries, now).find((trip) => trip.lat !== null && !isSamePosition(job, trip));
}
