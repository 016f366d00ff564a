import Joi from 'joi';
import {
  calendarMemberKind,
  eventKind,
  getParticipantId,
  GRANTED_ROLES,
  sharedCalendarKind,
  type CalendarMember,
  type GrantedRole,
  type SharedCalendar,
} from '../calendar';
import { createConflictError, createForbiddenError } from '../errors';
import {
  createRecord,
  defineCommand,
  deleteRecord,
  requireRecord,
  updateRecord,
  type Change,
  type CommandContext,
  type RecordReader,
} from '../records';
import { idInputSchema, idSchema, textSchema } from '../validation';
import { createParticipant } from './participants';

const MAX_OWNED_CALENDAR_COUNT = 50;

type MemberKey = Pick<CalendarMember, 'calendarId' | 'userId'>;

const calendarSchema = Joi.object<Pick<SharedCalendar, 'id' | 'name'>>({
  id: idSchema.required(),
  name: textSchema.max(60).required().label('Name'),
});
const memberKeySchemas = { calendarId: idSchema.required(), userId: idSchema.required() };
const memberRoleSchema = Joi.object<MemberKey & { role: GrantedRole }>({
  ...memberKeySchemas,
  role: Joi.valid(...GRANTED_ROLES).required(),
});

function assertCalendarOwner({ records, userId }: CommandContext, calendarId: string): void {
  if (requireRecord(records, sharedCalendarKind, calendarId).ownerId !== userId) {
    throw createForbiddenError('Only the owner of this calendar can do this.');
  }
}

function requireNonOwnerMember(records: RecordReader, { calendarId, userId }: MemberKey) {
  const member = requireRecord(records, calendarMemberKind, getParticipantId(calendarId, userId));
  if (member.role === 'owner') throw createConflictError('A calendar always keeps its owner.');
  return member;
}

export function findCalendarMember(records: RecordReader, calendarId: string, userId: string) {
  return records.get(calendarMemberKind, getParticipantId(calendarId, userId));
}

export function upsertCalendarMember(
  records: RecordReader,
  { calendarId, userId, role, status }: Omit<CalendarMember, 'id' | 'displayName'>,
): Change {
  const member = findCalendarMember(records, calendarId, userId);
  if (member) return updateRecord(calendarMemberKind, member.id, { role, status });
  const members = records.listBy(calendarMemberKind, 'calendarId', calendarId);
  const participant = createParticipant(records, members, { targetId: calendarId, userId, status });
  return createRecord(calendarMemberKind, { ...participant, calendarId, role });
}

export const createSharedCalendar = defineCommand({
  method: 'POST',
  path: '/calendars',
  schema: calendarSchema,
  getChanges({ id, name }, { records, userId }) {
    if (records.listBy(sharedCalendarKind, 'ownerId', userId).length >= MAX_OWNED_CALENDAR_COUNT) {
      throw createConflictError(`You can own up to ${MAX_OWNED_CALENDAR_COUNT} shared calendars.`);
    }
    return [
      createRecord(sharedCalendarKind, { id, name, ownerId: userId, memberIds: [userId] }),
      upsertCalendarMember(records, { calendarId: id, userId, role: 'owner', status: 'accepted' }),
    ];
  },
});

export const renameSharedCalendar = defineCommand({
  method: 'PATCH',
  path: '/calendars/:id',
  schema: calendarSchema,
  getChanges({ id, name }, context) {
    assertCalendarOwner(context, id);
    return [updateRecord(sharedCalendarKind, id, { name })];
  },
});

/** Each event returns to the user who added it. On the server, the foreign key does that. */
export const deleteSharedCalendar = defineCommand({
  method: 'DELETE',
  path: '/calendars/:id',
  schema: idInputSchema,
  getChanges({ id }, context) {
    assertCalendarOwner(context, id);
    const eventChanges = context.records
      .listBy(eventKind, 'calendarId', id)
      .map((event) => updateRecord(eventKind, event.id, { calendarId: null }));
    return [...eventChanges, deleteRecord(sharedCalendarKind, id)];
  },
});

/** The server also sends the invitee a card. */
export const inviteCalendarMember = defineCommand({
  method: 'PUT',
  path: '/calendars/:calendarId/members/:userId',
  schema: memberRoleSchema,
  getChanges(input, context) {
    assertCalendarOwner(context, input.calendarId);
    const member = findCalendarMember(context.records, input.calendarId, input.userId);
    if (member?.status === 'accepted') return [];
    return [upsertCalendarMember(context.records, { ...input, status: 'invited' })];
  },
});

export const setCalendarRole = defineCommand({
  method: 'PATCH',
  path: '/calendars/:calendarId/members/:userId',
  schema: memberRoleSchema,
  getChanges(input, context) {
    assertCalendarOwner(context, input.calendarId);
    const { id } = requireNonOwnerMember(context.records, input);
    return [updateRecord(calendarMemberKind, id, { role: input.role })];
  },
});

/** The owner removes any other member; a member who removes themselves leaves. */
export const removeCalendarMember = defineCommand<MemberKey>({
  method: 'DELETE',
  path: '/calendars/:calendarId/members/:userId',
  schema: Joi.object(memberKeySchemas),
  getChanges(input, context) {
    if (input.userId !== context.userId) assertCalendarOwner(context, input.calendarId);
    return [deleteRecord(calendarMemberKind, requireNonOwnerMember(context.records, input).id)];
  },
});
