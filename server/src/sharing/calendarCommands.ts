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
import { loadPersonalFields } from './preferences';
import { syncedCalendarMembers, syncedSharedCalendars } from './synced';
import { calendarMembers, handovers } from './tables';

async function loadCalendarAndMembers(write: UserWrite, { calendarId }: { calendarId: string }) {
  await write.load(syncedSharedCalendars, calendarId);
  await write.loadWhere(syncedCalendarMembers, eq(calendarMembers.calendarId, calendarId));
}

/** The events that a former member added stay in the calendar, and pass to its owner. */
async function transferEventsToOwner(write: UserWrite, calendarId: string, formerMemberId: string) {
  const { ownerId } = requireRecord(write.records, sharedCalendarKind, calendarId);
  const personalFields = await loadPersonalFields(write, ownerId, [calendarId]);
  await write.db
    .update(events)
    // An imported `uid` could collide with one of the owner's.
    .set({ ...personalFields, ownerId, uid: sql`${events.id}::text` })
    .where(and(eq(events.calendarId, calendarId), eq(events.ownerId, formerMemberId)));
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
  serveCommand(setCalendarRole, { prepare: loadCalendarAndMembers }),
  serveCommand(removeCalendarMember, {
    prepare: loadCalendarAndMembers,
    async finish(write, { calendarId, userId }) {
      const isInCalendar = eq(events.calendarId, calendarId);
      await deleteHandoversOfEvents(write, and(isInCalendar, eq(handovers.senderId, userId)));
      await write.stamps.markWhere(events, and(isInCalendar, eq(events.ownerId, userId)));
      await transferEventsToOwner(write, calendarId, userId);
      await recordRemoval(write, calendarId, userId);
      await write.stamps.markViewerChange(sharedCalendars, [calendarId]);
      await signalCardChanges(write, [calendarId]);
    },
  }),
];
