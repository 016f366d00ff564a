import { canEditEvent, eventKind, findNearestOccurrence, isSeries } from '@daycomb/core/calendar';
import { requireRecord } from '@daycomb/core/records';
import { findAttendee, upsertAttendee } from '@daycomb/core/sharing';
import { toLocalDate } from '@daycomb/core/time';
import { eq } from 'drizzle-orm';
import { syncedEvents } from '../../calendar/synced';
import { events } from '../../calendar/tables';
import { findRemovalTime, loadCalendarMember } from '../access';
import { enableTravelAlert } from '../preferences';
import { syncedAttendees } from '../synced';
import { eventAttendees } from '../tables';
import type { InvitationTarget } from './target';

export const eventTarget: InvitationTarget = {
  table: events,

  async findState(write, { targetId, senderId }) {
    const [event] = await write.loadWhere(syncedEvents, eq(events.id, targetId));
    if (!event) return undefined;
    await loadCalendarMember(write, event.calendarId, senderId);
    const occurrence = findNearestOccurrence(event, toLocalDate(write.now, event.timeZone));
    if (!occurrence || !canEditEvent(write.records, event, senderId)) return undefined;

    const attendees = await write.loadWhere(syncedAttendees, eq(eventAttendees.eventId, targetId));
    const participantCount =
      1 + attendees.filter((attendee) => attendee.status === 'accepted').length;
    const status = findAttendee(write.records, targetId, write.userId)?.status;
    const { title, locationName, start, end, allDay, timeZone } = occurrence;
    const timing = { start, end, allDay, timeZone };
    return {
      details: { title, locationName, timing, participantCount, isRepeating: isSeries(event) },
      hasJoined: status === 'accepted' || event.ownerId === write.userId,
      hasDeclined: status === 'declined',
      removedAt: await findRemovalTime(write, targetId),
    };
  },

  async accept(write, { targetId: eventId }) {
    const { records, userId } = write;
    await write.apply([upsertAttendee(records, { eventId, userId, status: 'accepted' })]);
    await enableTravelAlert(write, eventId, requireRecord(records, eventKind, eventId).calendarId);
    await write.stamps.markViewerChange(events, [eventId]);
  },

  async decline(write, { targetId: eventId }) {
    const { records, userId } = write;
    await write.apply([upsertAttendee(records, { eventId, userId, status: 'declined' })]);
  },
};
