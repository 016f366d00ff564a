import { MAX_REMINDER_MINUTES } from '../accounts';
import { sortBy } from '../collections';
import { MAX_SCHEDULED_REMINDER_COUNT } from '../reminders';
import {
  addMinutes,
  combineDateAndTime,
  MINUTES_PER_DAY,
  toLocalDate,
  type Instant,
} from '../time';
import type { CalendarEntry, TimeRange } from './entry';

/** The reminders of an all-day entry count back from this time on its first date. */
export const ALL_DAY_REMINDER_TIME = '09:00';
const LOOKAHEAD_DAY_COUNTS = [21, 120, 400];

export interface EntryReminder {
  key: string;
  fireAt: Instant;
  minutesBefore: number;
  entry: CalendarEntry;
}

/** The reminders of `entry`, including those in the past. */
export function listEntryReminders(entry: CalendarEntry, zone: string): EntryReminder[] {
  const referenceTime = entry.allDay
    ? combineDateAndTime(toLocalDate(entry.start, zone), ALL_DAY_REMINDER_TIME, zone)
    : entry.start;
  return entry.reminders.map((minutesBefore) => ({
    key: `${entry.key} ${minutesBefore}`,
    fireAt: addMinutes(referenceTime, -minutesBefore),
    minutesBefore,
    entry,
  }));
}

/** The nearest future reminders. The search widens only until it has as many as a phone holds. */
export function listUpcomingReminders(
  listEntries: (range: TimeRange) => CalendarEntry[],
  now: Instant,
  zone: string,
): EntryReminder[] {
  let reminders: EntryReminder[] = [];
  for (const dayCount of LOOKAHEAD_DAY_COUNTS) {
    const latestFireAt = addMinutes(now, dayCount * MINUTES_PER_DAY);
    reminders = listEntries({ start: now, end: addMinutes(latestFireAt, MAX_REMINDER_MINUTES) })
      .flatMap((entry) => listEntryReminders(entry, zone))
      .filter(({ fireAt }) => fireAt > now && fireAt < latestFireAt);
    if (reminders.length >= MAX_SCHEDULED_REMINDER_COUNT) break;
  }
  return sortBy(reminders, ({ fireAt }) => fireAt).slice(0, MAX_SCHEDULED_REMINDER_COUNT);
}
