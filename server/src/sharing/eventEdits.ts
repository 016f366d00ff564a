import {
  attendeeKind,
  eventKind,
  getParticipantId,
  getPreferenceId,
  preferenceKind,
} from '@daycomb/core/calendar';
import { createRecord } from '@daycomb/core/records';
import { eq, sql } from 'drizzle-orm';
import { events } from '../calendar/tables';
import type { Write } from '../sync/write';
import { deleteDelegatedHandovers, retargetHandovers } from './handovers';
import { syncedAttendees, syncedPreferences } from './synced';
import { calendarPreferences, eventAttendees } from './tables';

interface EventEdit {
  id: string;
  /** The id of the series that the edit may have split off. */
  newId?: string;
  calendarId?: string | null;
}

/** Gives the series `tailId` the attendees, preferences and cards of the one it was split from. */
async function copySharingToTail(write: Write, headId: string, tailId: string): Promise<void> {
  const attendees = await write.loadWhere(syncedAttendees, eq(eventAttendees.eventId, headId));
  const preferences = await write.loadWhere(
    syncedPreferences,
    eq(calendarPreferences.targetId, headId),
  );
  await write.apply([
    ...attendees.map((attendee) => {
      const id = getParticipantId(tailId, attendee.userId);
      return createRecord(attendeeKind, { ...attendee, id, eventId: tailId });
    }),
    ...preferences.map((preference) => {
      const id = getPreferenceId(tailId, preference.userId);
      return createRecord(preferenceKind, { ...preference, id, targetId: tailId });
    }),
  ]);
  await write.db.execute(sql`
    insert into invitation_splits (invitation_id, event_id)
    select id, ${tailId}::uuid from invitations where target_id = ${headId} and type = 'event'
    union select invitation_id, ${tailId}::uuid from invitation_splits where event_id = ${headId}`);
}

/** Updates what depends on an event, after a command has changed it. */
export async function propagateEventEdit(write: Write, { id, newId, calendarId }: EventEdit) {
  const event = write.records.get(eventKind, id);
  if (!event) return;
  const tail = newId && newId !== id ? write.records.get(eventKind, newId) : undefined;

  if (tail) await copySharingToTail(write, id, tail.id);
  await retargetHandovers(write, event, tail);
  if (calendarId !== undefined) {
    const movedEventId = (tail ?? event).id;
    await deleteDelegatedHandovers(write, eq(events.id, movedEventId));
    await write.stamps.markViewerChange(events, [movedEventId]);
  }
}
