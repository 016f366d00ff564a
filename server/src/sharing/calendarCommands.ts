import { sharedCalendarKind } from '@daycomb/core/calendar';
import { requireRecord } from '@daycomb/core/records';
import {
  createSharedCalendar,
  deleteSharedCalendar,
  findCalendarMember,
  inviteCalendarMember,
  removeCalendarMember,
  renameSharedCalendar,
  setCalendarRole,
} from '@daycomb/core/sharing';
import { and, eq, sql } from 'drizzle-orm';
import { events, sharedCalendars } from '../calendar/tables';
import { openDirectConversation } from '../chat/directConversations';
import { serveCommand } from '../sync/commandRoute';
import type { UserWrite } from '../sync/write';
import { recordRemoval } from './access';
import { signalCardChanges } from './cardSignals';
import { deleteDelegatedHandovers, deleteHandoversOfEvents } from './handovers';
import { postInvitation } from './invitations';
import { loadPersonalFields, loadPreferences } from './preferences';
import { syncedCalendarMembers, syncedSharedCalendars } from './synced';
import { calendarMembers, handovers } from './tables';

async function loadCalendarAndMembers(write: UserWrite, { calendarId }: { calendarId: string }) {
  await write.load(syncedSharedCalendars, calendarId);
  await write.loadWhere(syncedCalendarMembers, eq(calendarMembers.calendarId, calendarId));
}

/** The events that a former member added stay in the calendar, and pass to its owner. */
async function transferEventsToOwner(write: UserWrite, calendarId: string, formerMemberId: string) {
  const { ownerId } = requireRecord(write.records, sharedCalendarKind, calendarId);
  const isAddedByMember = and(
    eq(events.calendarId, calendarId),
    eq(events.ownerId, formerMemberId),
  );
  const eventIds = await write.stamps.markWhere(events, isAddedByMember);
  const calendarFields = await loadPersonalFields(write, ownerId, [calendarId]);
  await write.db
    .update(events)
    // The owner may have imported an event with the same `uid`, which is unique per owner.
    .set({ ...calendarFields, ownerId, uid: sql`gen_random_uuid()::text` })
    .where(isAddedByMember);

  // An event holds its owner's personal fields, so their preference for it no longer applies.
  for (const { targetId } of await loadPreferences(write, ownerId, eventIds)) {
    const eventFields = await loadPersonalFields(write, ownerId, [targetId]);
    await write.db.update(events).set(eventFields).where(eq(events.id, targetId));
  }
}

/** A hand-over discloses its event, so it ends with its sender's right to edit the calendar. */
function deleteHandoversSentBy(write: UserWrite, calendarId: string, senderId: string) {
  return deleteHandoversOfEvents(
    write,
    and(eq(events.calendarId, calendarId), eq(handovers.senderId, senderId)),
  );
}

export const sharedCalendarCommands = [
  serveCommand(createSharedCalendar, {
    prepare: (write) =>
      write.loadWhere(syncedSharedCalendars, eq(sharedCalendars.ownerId, write.userId)),
  }),
  serveCommand(renameSharedCalendar, {
    prepare: (write, { id }) => write.load(syncedSharedCalendars, id),
  }),
  serveCommand(deleteSharedCalendar, {
    async prepare(write, { id }) {
      await write.load(syncedSharedCalendars, id);
      await deleteDelegatedHandovers(write, eq(events.calendarId, id));
    },
  }),
  serveCommand(inviteCalendarMember, {
    prepare: loadCalendarAndMembers,
    async finish(write, { calendarId, userId, role }) {
      if (findCalendarMember(write.records, calendarId, userId)?.status !== 'invited') return;
      const conversationId = await openDirectConversation(write, write.userId, userId);
      await postInvitation(write, conversationId, { type: 'calendar', targetId: calendarId, role });
    },
  }),
  serveCommand(setCalendarRole, {
    prepare: loadCalendarAndMembers,
    async finish(write, { calendarId, userId, role }) {
      if (role === 'view') await deleteHandoversSentBy(write, calendarId, userId);
    },
  }),
  serveCommand(removeCalendarMember, {
    prepare: loadCalendarAndMembers,
    async finish(write, { calendarId, userId }) {
      await deleteHandoversSentBy(write, calendarId, userId);
      await transferEventsToOwner(write, calendarId, userId);
      await recordRemoval(write, calendarId, userId);
      await write.stamps.markViewerChange(sharedCalendars, [calendarId]);
      await signalCardChanges(write, [calendarId]);
    },
  }),
];
