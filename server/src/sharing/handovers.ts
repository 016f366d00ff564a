import {
  findHandoverOccurrence,
  getHandoverTarget,
  handoverKind,
  type CalendarEvent,
  type Handover,
} from '@daycomb/core/calendar';
import { deleteRecord, updateRecord, type Change } from '@daycomb/core/records';
import { createHandover, releaseHandover, withdrawHandover } from '@daycomb/core/sharing';
import { and, eq, exists, ne, type SQL } from 'drizzle-orm';
import { events } from '../calendar/tables';
import { serveCommand } from '../sync/commandRoute';
import type { Write } from '../sync/write';
import { loadEventWithRole } from './access';
import { postInvitation } from './invitations';
import { syncedHandovers } from './synced';
import { handovers } from './tables';

/** `condition` may refer to both `events` and `handovers`. */
export async function deleteHandoversOfEvents(write: Write, condition: SQL | undefined) {
  const matchingEvent = write.db
    .select({ id: events.id })
    .from(events)
    .where(and(eq(events.id, handovers.eventId), condition));
  const matches = await write.loadWhere(syncedHandovers, exists(matchingEvent));
  await write.apply(matches.map(({ id }) => deleteRecord(handoverKind, id)));
}

/** For events that leave a calendar: deletes the hand-overs that rested on a role in it. */
export function deleteDelegatedHandovers(write: Write, eventCondition: SQL) {
  return deleteHandoversOfEvents(
    write,
    and(eventCondition, ne(handovers.senderId, events.ownerId)),
  );
}

function retargetHandover(handover: Handover, candidates: CalendarEvent[]): Change {
  for (const event of candidates) {
    const occurrence = findHandoverOccurrence(event, handover);
    if (occurrence) {
      return updateRecord(handoverKind, handover.id, getHandoverTarget(event, occurrence));
    }
  }
  return deleteRecord(handoverKind, handover.id);
}

/** Makes each hand-over of `event` follow its occurrence, or deletes it if that no longer exists. */
export async function retargetHandovers(write: Write, event: CalendarEvent, tail?: CalendarEvent) {
  const eventHandovers = await write.loadWhere(syncedHandovers, eq(handovers.eventId, event.id));
  if (eventHandovers.length === 0) return;
  const candidates = tail ? [event, tail] : [event];
  await write.apply(eventHandovers.map((handover) => retargetHandover(handover, candidates)));
}

export const handoverCommands = [
  serveCommand(createHandover, {
    async prepare(write, { eventId }) {
      await loadEventWithRole(write, eventId);
      await write.loadWhere(syncedHandovers, eq(handovers.eventId, eventId));
    },
    finish: (write, { id, conversationId }) =>
      postInvitation(write, conversationId, { type: 'handover', targetId: id }),
  }),
  serveCommand(withdrawHandover, { prepare: (write, { id }) => write.load(syncedHandovers, id) }),
  serveCommand(releaseHandover, { prepare: (write, { id }) => write.load(syncedHandovers, id) }),
];
