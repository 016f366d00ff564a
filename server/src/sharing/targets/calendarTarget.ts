import { findCalendarMember, upsertCalendarMember } from '@daycomb/core/sharing';
import { eq } from 'drizzle-orm';
import { sharedCalendars } from '../../calendar/tables';
import { findRemovalTime } from '../access';
import { syncedCalendarMembers, syncedSharedCalendars } from '../synced';
import { calendarMembers } from '../tables';
import type { InvitationTarget } from './target';

export const calendarTarget: InvitationTarget = {
  table: sharedCalendars,

  async findState(write, { targetId, senderId }) {
    const [calendar] = await write.loadWhere(
      syncedSharedCalendars,
      eq(sharedCalendars.id, targetId),
    );
    if (calendar?.ownerId !== senderId) return undefined;

    await write.loadWhere(syncedCalendarMembers, eq(calendarMembers.calendarId, targetId));
    return {
      details: { title: calendar.name, participantCount: calendar.memberIds.length },
      hasJoined: calendar.memberIds.includes(write.userId),
      removedAt: await findRemovalTime(write, targetId),
    };
  },

  async accept(write, { targetId: calendarId, role: grantedRole }) {
    const { records, userId } = write;
    // The owner can change an invitee's role after the card is sent.
    const role = findCalendarMember(records, calendarId, userId)?.role ?? grantedRole ?? 'view';
    await write.apply([
      upsertCalendarMember(records, { calendarId, userId, role, status: 'accepted' }),
    ]);
    await write.stamps.markViewerChange(sharedCalendars, [calendarId]);
  },

  async decline(write, { targetId }) {
    const member = findCalendarMember(write.records, targetId, write.userId);
    if (!member) return;
    await write.apply([upsertCalendarMember(write.records, { ...member, status: 'declined' })]);
  },
};
