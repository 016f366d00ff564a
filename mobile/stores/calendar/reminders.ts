import { listUpcomingReminders } from '@daycomb/core/calendar';
import type { Reminder } from '@daycomb/core/reminders';
import type { ReminderContext } from '../feature';
import { joinDetails } from '../format';
import { listEntries } from './entries';
import { formatEntryPeriod } from './format';

/** Plans the reminders of every feature's calendar entries. */
export function planEntryReminders({ records, now, zone }: ReminderContext): Reminder[] {
  const reminders = listUpcomingReminders((range) => listEntries(records, range, zone), now, zone);
  return reminders.map(({ key, fireAt, entry }) => ({
    key,
    kind: 'reminder',
    fireAt,
    title: entry.title,
    body: joinDetails(formatEntryPeriod(entry), entry.locationName),
    link: entry.link ?? '/',
  }));
}
