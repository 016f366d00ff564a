import {
  attendeeKind,
  calendarMemberKind,
  handoverKind,
  preferenceKind,
  sharedCalendarKind,
} from '@daycomb/core/calendar';
import { getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { selectCalendarMembers, syncedEvents } from '../calendar/synced';
import { events, sharedCalendars } from '../calendar/tables';
import { isAnyOf } from '../db/columns';
import { defineSyncedTable } from '../sync/syncedTable';
import { calendarMembers, calendarPreferences, eventAttendees, handovers } from './tables';

function selectEventViewers(eventId: SQLWrapper): SQL {
  return sql`
    select event_viewer.id from ${events}, lateral (${syncedEvents.viewers}) as event_viewer(id)
    where ${events.id} = ${eventId}`;
}

function selectDisplayName(userId: SQLWrapper): SQL<string> {
  // Drizzle drops table names from a field's top-level columns, so the subquery is nested.
  const subquery = sql`select display_name from users where users.id = ${userId}`;
  return sql`(${subquery})`;
}

export const syncedSharedCalendars = defineSyncedTable({
  kind: sharedCalendarKind,
  table: sharedCalendars,
  fields: {
    ...getTableColumns(sharedCalendars),
    memberIds: sql<string[]>`array(${selectCalendarMembers(sharedCalendars.id)} order by 1)`,
  },
  viewers: selectCalendarMembers(sharedCalendars.id),
});

export const syncedCalendarMembers = defineSyncedTable({
  kind: calendarMemberKind,
  table: calendarMembers,
  fields: {
    ...getTableColumns(calendarMembers),
    displayName: selectDisplayName(calendarMembers.userId),
  },
  viewers: selectCalendarMembers(calendarMembers.calendarId),
  getCompanions(ids) {
    const calendarIds = sql`select calendar_id from calendar_members where ${isAnyOf(calendarMembers.id, ids)}`;
    return [{ table: sharedCalendars, where: sql`${sharedCalendars.id} in (${calendarIds})` }];
  },
});

export const syncedAttendees = defineSyncedTable({
  kind: attendeeKind,
  table: eventAttendees,
  fields: {
    ...getTableColumns(eventAttendees),
    displayName: selectDisplayName(eventAttendees.userId),
  },
  viewers: selectEventViewers(eventAttendees.eventId),
});

export const syncedPreferences = defineSyncedTable({
  kind: preferenceKind,
  table: calendarPreferences,
  fields: getTableColumns(calendarPreferences),
  viewers: sql`select ${calendarPreferences.userId}`,
});

export const syncedHandovers = defineSyncedTable({
  kind: handoverKind,
  table: handovers,
  fields: getTableColumns(handovers),
  viewers: sql`
    select ${handovers.assigneeId} where ${handovers.assigneeId} is not null
    union all ${selectEventViewers(handovers.eventId)}`,
});
