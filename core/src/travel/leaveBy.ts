import type { CalendarEntry, TimeRange } from '../calendar';
import { addMinutes, MINUTES_PER_DAY, type Instant } from '../time';

const BUFFER_MINUTES = 10;
const REFINEMENT_WINDOW_MINUTES = 120;
const REFINEMENT_INTERVAL_MINUTES = 30;
const RETRY_INTERVAL_MINUTES = 5;
const MAX_TRIP_COUNT = 20;
/** A reminder must be in the future when it is scheduled. */
const OVERDUE_ALERT_DELAY_MS = 10_000;

/** The travel time from the device to one trip's place. It holds no position. */
export interface TravelEstimate {
  /** Null if the travel time is unavailable. */
  travelMinutes: number | null;
  computedAt: Instant;
  /** When the "leave now" alert fires or has fired. */
  alertAt: Instant | null;
}

export function getLeaveBy(start: Instant, travelMinutes: number): Instant {
  return addMinutes(start, -travelMinutes - BUFFER_MINUTES);
}

/** Travel times are computed for the entries that start in this range. */
export function getTripRange(now: Instant): TimeRange {
  return { start: now, end: addMinutes(now, MINUTES_PER_DAY) };
}

/** A trip is a future timed entry with coordinates, or with a typed place and travel alerts on. */
export function selectTrips(entries: CalendarEntry[], now: Instant): CalendarEntry[] {
  return entries
    .filter(({ allDay, start, assigneeId }) => !allDay && start > now && !assigneeId)
    .filter(({ lat, locationName, travelAlert }) => lat !== null || (travelAlert && locationName))
    .slice(0, MAX_TRIP_COUNT);
}

/** Changes with every edit that invalidates the trip's estimate. */
export function getTripKey({ key, start, lat, lng, travelMode }: CalendarEntry): string {
  return [key, start, lat, lng, travelMode].join(' ');
}

export function isEstimateStale(estimate: TravelEstimate, start: Instant, now: Instant): boolean {
  const { travelMinutes, computedAt } = estimate;
  if (travelMinutes === null) return now >= addMinutes(computedAt, RETRY_INTERVAL_MINUTES);

  const windowStart = addMinutes(start, -REFINEMENT_WINDOW_MINUTES);
  const staleAt =
    computedAt < windowStart ? windowStart : addMinutes(computedAt, REFINEMENT_INTERVAL_MINUTES);
  return now >= staleAt;
}

/** A trip alerts once: at its leave-by time, or at once if a new estimate puts that in the past. */
export function createEstimate(
  start: Instant,
  travelMinutes: number | null,
  now: Instant,
  previous?: TravelEstimate,
): TravelEstimate {
  const estimate = { travelMinutes, computedAt: now };
  if (previous?.alertAt && previous.alertAt <= now) {
    return { ...estimate, alertAt: previous.alertAt };
  }
  if (travelMinutes === null) return { ...estimate, alertAt: null };

  const leaveBy = getLeaveBy(start, travelMinutes);
  const earliestAlertAt = new Date(Date.parse(now) + OVERDUE_ALERT_DELAY_MS).toISOString();
  return { ...estimate, alertAt: leaveBy > earliestAlertAt ? leaveBy : earliestAlertAt };
}
