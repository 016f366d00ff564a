import type { MessagePolicy } from '../accounts';
import { createForbiddenError, createNotFoundError, Refusal } from '../errors';
import type { ConversationType, MemberStatus } from './conversation';
import type { MessageKind } from './message';

/** What decides whether a sender may reach a recipient. */
export interface Relationship {
  recipientPolicy: MessagePolicy;
  areContacts: boolean;
  hasRecipientBlocked: boolean;
  hasRecipientDeclined: boolean;
  hasSenderBlocked: boolean;
}

export interface MemberFacts {
  userId: string;
  status: MemberStatus;
  messagePolicy: MessagePolicy;
  readReceipts: boolean;
  /** The members of this conversation whom the user has blocked. */
  blockedIds: string[];
}

export interface ConversationFacts {
  type: ConversationType;
  members: MemberFacts[];
  /** False for a group. */
  areContacts: boolean;
}

/**
 * - `deliver`: only the message is stored.
 * - `request`: the recipient's membership becomes pending.
 * - `accept`: both users become active, and contacts.
 */
export type SendDecision = 'deliver' | 'request' | 'accept';

/** One refusal for a block, a decline and the "nobody" policy, so that none can be told apart. */
function createNotAcceptingError(): Refusal {
  return createForbiddenError("This person isn't accepting messages", 'not_accepting');
}

/** Applies to invitations to a group or a team. Contacts may invite under any policy. */
export function findInvitationRefusal(relationship: Relationship): Refusal | undefined {
  const { recipientPolicy, areContacts, hasRecipientBlocked, hasRecipientDeclined } = relationship;
  if (relationship.hasSenderBlocked) {
    return createForbiddenError('You have blocked this person. Unblock them first.', 'blocked');
  }
  const isClosed = recipientPolicy === 'nobody' && !areContacts;
  if (hasRecipientBlocked || hasRecipientDeclined || isClosed) return createNotAcceptingError();
  return undefined;
}

function findDirectMessageRefusal(
  relationship: Relationship,
  kind: MessageKind,
): Refusal | undefined {
  const { recipientPolicy, areContacts } = relationship;
  const refusal = findInvitationRefusal(relationship);
  if (refusal) return refusal;
  if (recipientPolicy === 'nobody') return createNotAcceptingError();
  if (recipientPolicy === 'contacts' && !areContacts && kind !== 'text') {
    return createForbiddenError('You can send only text until this person accepts.', 'text_only');
  }
  return undefined;
}

function findMember(facts: ConversationFacts, userId: string): MemberFacts | undefined {
  return facts.members.find((member) => member.userId === userId);
}

/** A message request can be read before it is accepted; a group cannot. */
function canReadMessages(type: ConversationType, status: MemberStatus): boolean {
  return status === 'active' || (type === 'direct' && status !== 'hidden');
}

export function listReaderIds({ type, members }: ConversationFacts): string[] {
  return members.filter(({ status }) => canReadMessages(type, status)).map(({ userId }) => userId);
}

export function decideSend(
  facts: ConversationFacts,
  senderId: string,
  kind: MessageKind,
): SendDecision | Refusal {
  const sender = findMember(facts, senderId);
  if (!sender || !canReadMessages(facts.type, sender.status)) return createNotFoundError();
  if (facts.type === 'group') return 'deliver';

  const recipient = facts.members.find((member) => member !== sender);
  if (!recipient) return createNotAcceptingError();
  // Answering a request accepts it, also after declining it.
  const willBeContacts = facts.areContacts || sender.status !== 'active';
  const relationship = {
    recipientPolicy: recipient.messagePolicy,
    areContacts: willBeContacts,
    hasRecipientBlocked: recipient.blockedIds.includes(senderId),
    hasRecipientDeclined: recipient.status === 'declined',
    hasSenderBlocked: sender.blockedIds.includes(recipient.userId),
  };
  const refusal = findDirectMessageRefusal(relationship, kind);
  if (refusal) return refusal;

  if (!willBeContacts) return recipient.status === 'pending' ? 'deliver' : 'request';
  return sender.status === 'active' && recipient.status === 'active' ? 'deliver' : 'accept';
}

/** The members who exchange typing signals with `userId`. The relation is symmetric. */
export function listTypingPeers(facts: ConversationFacts, userId: string): MemberFacts[] {
  const user = findMember(facts, userId);
  if (user?.status !== 'active' || (facts.type === 'direct' && !facts.areContacts)) return [];
  return facts.members.filter(
    (member) =>
      member !== user &&
      member.status === 'active' &&
      !member.blockedIds.includes(userId) &&
      !user.blockedIds.includes(member.userId),
  );
}

/** The members who exchange read receipts with `userId`: both must have them turned on. */
export function listReceiptPeers(facts: ConversationFacts, userId: string): MemberFacts[] {
  if (!findMember(facts, userId)?.readReceipts) return [];
  return listTypingPeers(facts, userId).filter(({ readReceipts }) => readReceipts);
}
