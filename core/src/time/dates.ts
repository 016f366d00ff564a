/** A point in time, in UTC: `2027-03-31T09:00:00.000Z`. Instants compare as strings. */
export type Instant = string;
/** A calendar date in no zone: `2027-03-31`. */
export type LocalDate = string;
/** A wall-clock time in no zone: `2027-03-31T09:00:00`. */
export type LocalDateTime = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = 24 * 60;

// Local dates are computed as UTC dates, because date-fns would use the host's zone.

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** 0 is Sunday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

export function getWeekStart(date: LocalDate, firstWeekday: number): LocalDate {
  return addDays(date, -((getWeekday(date) - firstWeekday + 7) % 7));
}

export function listDates(firstDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index));
}

export function addMinutes(instant: Instant, minuteCount: number): Instant {
  return new Date(Date.parse(instant) + minuteCount * MINUTE_MS).toISOString();
}

export function countMinutesBetween(from: Instant, to: Instant): number {
  return (Date.parse(to) - Date.parse(from)) / MINUTE_MS;
}
