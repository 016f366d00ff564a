import { getParticipantId, type CalendarEvent } from '@daycomb/core/calendar';
import { and, eq } from 'drizzle-orm';
import { syncedEvents } from '../calendar/synced';
import type { TableWithId } from '../sync/syncedTable';
import type { UserWrite, Write } from '../sync/write';
import { syncedCalendarMembers } from './synced';
import { calendarMembers, removals } from './tables';

/** Locks without an access check, for a row that the user is about to join. */
export async function lockRow({ db }: Write, table: TableWithId, id: string): Promise<void> {
  await db.select({ id: table.id }).from(table).where(eq(table.id, id)).for('no key update');
}

/** Loads the record that `canEditCalendar` and `canEditEvent` read. */
export async function loadCalendarMember(write: Write, calendarId: string | null, userId: string) {
  if (!calendarId) return;
  const memberId = getParticipantId(calendarId, userId);
  await write.loadWhere(syncedCalendarMembers, eq(calendarMembers.id, memberId));
}

/** Locks and loads an event that the user sees, with their role in its calendar. */
export async function loadEventWithRole(write: UserWrite, eventId: string): Promise<CalendarEvent> {
  const event = await write.load(syncedEvents, eventId);
  await loadCalendarMember(write, event.calendarId, write.userId);
  return event;
}

export async function recordRemoval({ db, now }: Write, targetId: string, userId: string) {
  await db
    .insert(removals)
    .values({ targetId, userId, removedAt: now })
    .onConflictDoUpdate({ target: [removals.userId, removals.targetId], set: { removedAt: now } });
}

export async function findRemovalTime({ db, userId }: UserWrite, targetId: string) {
  const [removal] = await db
    .select()
    .from(removals)
    .where(and(eq(removals.userId, userId), eq(removals.targetId, targetId)));
  return removal?.removedAt;
}
