import { categoryKind, eventKind } from '@daycomb/core/calendar';
import { getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { defineSyncedTable } from '../sync/syncedTable';
import { categories, events } from './tables';

/** A subquery of the users who have accepted their membership of a shared calendar. */
export function selectCalendarMembers(calendarId: SQLWrapper): SQL {
  return sql`
    select member.user_id from calendar_members member
    where member.calendar_id = ${calendarId} and member.status = 'accepted'`;
}

export const syncedCategories = defineSyncedTable({
  kind: categoryKind,
  table: categories,
  fields: getTableColumns(categories),
  viewers: sql`select ${categories.userId}`,
});

export const syncedEvents = defineSyncedTable({
  kind: eventKind,
  table: events,
  fields: getTableColumns(events),
  viewers: sql`
    select ${events.ownerId}
    union all ${selectCalendarMembers(events.calendarId)}
    union all select attendee.user_id from event_attendees attendee
      where attendee.event_id = ${events.id} and attendee.status = 'accepted'`,
});
