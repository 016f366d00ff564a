import { findNearestOccurrence, type CalendarEvent } from '@daycomb/core/calendar';
import { sortBy } from '@daycomb/core/collections';
import { useClock } from '../clock';

/** The next occurrence of each of `events` that has not ended before today, nearest first. */
export function listUpcomingEvents(events: CalendarEvent[]) {
  const { today } = useClock.getState();
  const upcomingEvents = events
    .filter(({ lastDate }) => lastDate === null || lastDate >= today)
    .flatMap((event) => {
      const occurrence = findNearestOccurrence(event, today);
      return occurrence ? { id: event.id, occurrence } : [];
    });
  return sortBy(upcomingEvents, ({ occurrence }) => occurrence.start);
}
