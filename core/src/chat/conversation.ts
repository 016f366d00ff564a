import { createForbiddenError, createNotFoundError } from '../errors';
import { defineKind, type RecordReader } from '../records';
import type { Instant } from '../time';

/** The size of a group on any plan, invitations included. */
export const MAX_GROUP_SIZE = 500;

export const CONVERSATION_TYPES = ['direct', 'group'] as const;
export type ConversationType = (typeof CONVERSATION_TYPES)[number];

/**
 * - `hidden`: the other user opened this direct conversation and has not written yet.
 * - `pending`: a message request or a group invitation awaits an answer.
 * - `declined`: a message request was declined.
 * - `left`: left the group, was removed from it, or declined its invitation.
 */
export const MEMBER_STATUSES = ['hidden', 'pending', 'active', 'declined', 'left'] as const;
export type MemberStatus = (typeof MEMBER_STATUSES)[number];

export interface Conversation {
  id: string;
  type: ConversationType;
  name: string | null;
  /** Both users of a direct conversation, whatever their status; the active members of a group. */
  memberIds: string[];
  adminIds: string[];
  /** Users who have not answered their invitation to the group. */
  invitedIds: string[];
  createdAt: Instant;
}

/** A user's own state in a conversation. No other user sees it. */
export interface Membership {
  id: string;
  conversationId: string;
  status: MemberStatus;
  isMuted: boolean;
  invitedById: string | null;
  joinedAt: Instant;
}

export const conversationKind = defineKind<Conversation>('conversation');
export const membershipKind = defineKind<Membership>('conversationMembership');

/** `records` must hold the memberships of one user only, as a device does. */
export function findMembership(
  records: RecordReader,
  conversationId: string,
): Membership | undefined {
  return records.listBy(membershipKind, 'conversationId', conversationId)[0];
}

export function requireMembership(records: RecordReader, conversationId: string): Membership {
  const membership = findMembership(records, conversationId);
  if (!membership) throw createNotFoundError();
  return membership;
}

/** The other user of a direct conversation. Undefined for a group or a deleted account. */
export function getPeerId({ type, memberIds }: Conversation, userId: string): string | undefined {
  return type === 'direct' ? memberIds.find((id) => id !== userId) : undefined;
}

/** `records` must hold the conversations of one user only, as a device does. */
export function findDirectConversation(records: RecordReader, peerId: string) {
  return records
    .listBy(conversationKind, 'type', 'direct')
    .find(({ memberIds }) => memberIds.includes(peerId));
}

/** The outbox lane that keeps a conversation's messages and commands in order. */
export function getConversationLane({ id }: Pick<Conversation, 'id'>): string {
  return `chat/${id}`;
}

export function assertGroupAdmin({ adminIds }: Conversation, userId: string): void {
  if (!adminIds.includes(userId)) throw createForbiddenError('Only a group admin can do this.');
}
