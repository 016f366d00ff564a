import Joi from 'joi';
import { createConflictError } from '../errors';
import { defineCommand, requireRecord, updateRecord } from '../records';
import { createOptionalTextSchema, idInputSchema, idSchema, textSchema } from '../validation';
import {
  assertGroupAdmin,
  CONVERSATION_TYPES,
  conversationKind,
  MAX_GROUP_SIZE,
  getConversationLane,
  membershipKind,
  requireMembership,
  type ConversationType,
} from './conversation';

const groupNameSchema = textSchema.max(60).label('Group name');

export const memberIdsSchema = Joi.array()
  .items(idSchema)
  .unique()
  .min(1)
  .max(MAX_GROUP_SIZE)
  .messages({ 'array.min': 'Choose at least one person' })
  .label('Members');

export interface NewConversation {
  id: string;
  type: ConversationType;
  /** The users other than the creator. */
  memberIds: string[];
  name?: string | null;
}

export const newConversationSchema = Joi.object<NewConversation>({
  id: idSchema.required(),
  type: Joi.valid(...CONVERSATION_TYPES).required(),
  memberIds: memberIdsSchema.required(),
  name: groupNameSchema.allow(null),
});

export const REPORT_REASONS = ['spam', 'harassment', 'inappropriate', 'other'] as const;

export interface NewReport {
  conversationId: string;
  /** Absent when the whole conversation is reported. */
  messageId?: string;
  reason: (typeof REPORT_REASONS)[number];
  details?: string | null;
}

export const newReportSchema = Joi.object<NewReport>({
  conversationId: idSchema.required(),
  messageId: idSchema,
  reason: Joi.valid(...REPORT_REASONS).required(),
  details: createOptionalTextSchema(2000).label('Details'),
});

export const renameGroup = defineCommand<{ id: string; name: string }>({
  method: 'PATCH',
  path: '/conversations/:id',
  getLane: getConversationLane,
  schema: Joi.object({ id: idSchema.required(), name: groupNameSchema.required() }),
  getChanges({ id, name }, { userId, records }) {
    assertGroupAdmin(requireRecord(records, conversationKind, id), userId);
    return [updateRecord(conversationKind, id, { name })];
  },
});

export const muteConversation = defineCommand<{ id: string; isMuted: boolean }>({
  method: 'PUT',
  path: '/conversations/:id/mute',
  getLane: getConversationLane,
  schema: Joi.object({ id: idSchema.required(), isMuted: Joi.boolean().required() }),
  getChanges: ({ id, isMuted }, { records }) => [
    updateRecord(membershipKind, requireMembership(records, id).id, { isMuted }),
  ],
});

export const acceptConversation = defineCommand({
  method: 'POST',
  path: '/conversations/:id/accept',
  getLane: getConversationLane,
  schema: idInputSchema,
  getChanges({ id }, { records, now }) {
    const membership = requireMembership(records, id);
    if (membership.status === 'active') return [updateRecord(membershipKind, membership.id, {})];
    return [updateRecord(membershipKind, membership.id, { status: 'active', joinedAt: now })];
  },
});

export const declineConversation = defineCommand({
  method: 'POST',
  path: '/conversations/:id/decline',
  getLane: getConversationLane,
  schema: idInputSchema,
  getChanges({ id }, { records }) {
    const membership = requireMembership(records, id);
    if (membership.status === 'active') throw createConflictError('You have already accepted.');
    const isGroup = requireRecord(records, conversationKind, id).type === 'group';
    return [updateRecord(membershipKind, membership.id, { status: isGroup ? 'left' : 'declined' })];
  },
});

export const leaveGroup = defineCommand({
  method: 'POST',
  path: '/conversations/:id/leave',
  getLane: getConversationLane,
  schema: idInputSchema,
  getChanges({ id }, { records }) {
    if (requireRecord(records, conversationKind, id).type !== 'group') {
      throw createConflictError('Only a group can be left.');
    }
    return [updateRecord(membershipKind, requireMembership(records, id).id, { status: 'left' })];
  },
});
