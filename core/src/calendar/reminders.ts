import { addMinutes, combineDateAndTime, toLocalDate, type Instant } from '../time';
import type { CalendarEntry } from './entry';

/** The reminders of an all-day entry count back from this time on its first date. */
export const ALL_DAY_REMINDER_TIME = '09:00';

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
