import Joi from 'joi';
import { attendeeKind, getParticipantId, requireEditableEvent, type Attendee } from '../calendar';
import { createNotFoundError } from '../errors';
import {
  createRecord,
  defineCommand,
  deleteRecord,
  updateRecord,
  type Change,
  type RecordReader,
} from '../records';
import { idSchema } from '../validation';
import { createParticipant } from './participants';

const attendeeSchema = Joi.object<Pick<Attendee, 'eventId' | 'userId'>>({
  eventId: idSchema.required(),
  userId: idSchema.required(),
});

export function findAttendee(records: RecordReader, eventId: string, userId: string) {
  return records.get(attendeeKind, getParticipantId(eventId, userId));
}

export function upsertAttendee(
  records: RecordReader,
  { eventId, userId, status }: Pick<Attendee, 'eventId' | 'userId' | 'status'>,
): Change {
  const attendee = findAttendee(records, eventId, userId);
  if (attendee) return updateRecord(attendeeKind, attendee.id, { status });
  const attendees = records.listBy(attendeeKind, 'eventId', eventId);
  const participant = createParticipant(records, attendees, { targetId: eventId, userId, status });
  return createRecord(attendeeKind, { ...participant, eventId });
}

/** The server also sends the invitee a card. */
export const inviteAttendee = defineCommand({
  method: 'PUT',
  path: '/events/:eventId/attendees/:userId',
  schema: attendeeSchema,
  getChanges({ eventId, userId }, context) {
    const { ownerId } = requireEditableEvent(context, eventId);
    const status = findAttendee(context.records, eventId, userId)?.status;
    if (userId === ownerId || status === 'accepted') return [];
    return [upsertAttendee(context.records, { eventId, userId, status: 'invited' })];
  },
});

export const removeAttendee = defineCommand({
  method: 'DELETE',
  path: '/events/:eventId/attendees/:userId',
  schema: attendeeSchema,
  getChanges({ eventId, userId }, context) {
    requireEditableEvent(context, eventId);
    return [deleteRecord(attendeeKind, getParticipantId(eventId, userId))];
  },
});

/** Declines an event after having accepted it. */
export const leaveEvent = defineCommand<{ eventId: string }>({
  method: 'POST',
  path: '/events/:eventId/leave',
  schema: Joi.object({ eventId: idSchema.required() }),
  getChanges({ eventId }, { records, userId }) {
    const attendee = findAttendee(records, eventId, userId);
    if (!attendee) throw createNotFoundError();
    return [updateRecord(attendeeKind, attendee.id, { status: 'declined' })];
  },
});
