import {
  conversationKind,
  findMembership,
  getPeerId,
  isBlocked,
  membershipKind,
  profileKind,
  type Conversation,
  type ConversationSummary,
  type Membership,
  type Message,
} from '@daycomb/core/chat';
import { sortBy, sumBy } from '@daycomb/core/collections';
import type { RecordReader } from '@daycomb/core/records';
import { t } from 'i18next';
import { useMemo } from 'react';
import { useRecords, useUser } from '../records';
import { getSession } from '../session';
import { useSummaries } from './engine';
import { formatHandle, getDisplayName } from './people';

const MAX_PREVIEW_LENGTH = 160;

export interface Chat {
  conversation: Conversation;
  membership: Membership;
  title: string;
}

/** "You" for the signed-in user. */
export function getMemberName(records: RecordReader, userId: string | null | undefined): string {
  if (userId === getSession().userId) return t('chat.people.you');
  return getDisplayName(userId ? records.get(profileKind, userId) : undefined);
}

export function joinMemberNames(records: RecordReader, userIds: readonly string[]): string {
  return userIds.map((id) => getMemberName(records, id)).join(', ');
}

export function getConversationTitle(records: RecordReader, conversation: Conversation): string {
  return conversation.type === 'direct'
    ? getMemberName(records, getPeerId(conversation, getSession().userId))
    : (conversation.name ?? joinMemberNames(records, conversation.memberIds));
}

export function getConversationSubtitle(records: RecordReader, conversation: Conversation): string {
  const peerId = getPeerId(conversation, getSession().userId);
  if (peerId) return formatHandle(records.get(profileKind, peerId));
  const count = conversation.memberIds.length;
  return conversation.type === 'group' ? t('chat.group.memberCount', { count }) : '';
}

/** One line that stands for a message in the chat list, a quote or a notification. */
export function getMessagePreview({ kind, body, fileName, invite, deletedAt }: Message): string {
  if (deletedAt) return t('chat.message.deleted');
  const characters = [...(body ?? '').replace(/\s+/g, ' ')];
  const ellipsis = characters.length > MAX_PREVIEW_LENGTH ? '…' : '';
  const text = characters.slice(0, MAX_PREVIEW_LENGTH).join('') + ellipsis;
  if (invite?.type === 'handover') return t('chat.message.handover', { title: text });
  if (kind === 'invite') return t('chat.message.invitation', { title: text });
  if (kind === 'file') return text || fileName || t('chat.message.file');
  return text || t('chat.message.photo');
}

function isListed(records: RecordReader, conversation: Conversation, membership: Membership) {
  if (membership.status !== 'pending') return membership.status === 'active';
  return !isBlocked(records, getRequesterId(conversation, membership));
}

/** The sender of a message request, or the user who invited to a group. */
export function getRequesterId(conversation: Conversation, membership: Membership): string | null {
  return getPeerId(conversation, getSession().userId) ?? membership.invitedById;
}

function listChats(records: RecordReader): Chat[] {
  return records.list(membershipKind).flatMap((membership) => {
    const conversation = records.get(conversationKind, membership.conversationId);
    if (!conversation || !isListed(records, conversation, membership)) return [];
    return { conversation, membership, title: getConversationTitle(records, conversation) };
  });
}

/** Undefined if the user has no access to the conversation, or has just left it. */
export function useChat(conversationId: string): Chat | undefined {
  return useRecords((records) => {
    const conversation = records.get(conversationKind, conversationId);
    const membership = findMembership(records, conversationId);
    if (!conversation || !membership || membership.status === 'left') return undefined;
    return { conversation, membership, title: getConversationTitle(records, conversation) };
  });
}

/** Both lists start with the most recent. */
export function useChatList(): { chats: Chat[]; requests: Chat[] } {
  const allChats = useRecords(listChats);
  const summaries = useSummaries();
  return useMemo(() => {
    const sorted = sortBy(
      allChats,
      ({ conversation, membership }) =>
        summaries.get(conversation.id)?.lastMessage.sentAt ?? membership.joinedAt,
    ).reverse();
    return {
      chats: sorted.filter(({ membership }) => membership.status === 'active'),
      requests: sorted.filter(({ membership }) => membership.status === 'pending'),
    };
  }, [allChats, summaries]);
}

function countUnread({ isMuted }: Membership, summary: ConversationSummary | undefined): number {
  return isMuted ? 0 : (summary?.unreadCount ?? 0);
}

/** Unread messages outside muted chats, plus requests unless the policy makes them silent. */
export function useChatBadgeCount(): number {
  const summaries = useSummaries();
  const requestWeight = useUser().messagePolicy === 'everyone' ? 1 : 0;
  return sumBy(useRecords(listChats), ({ conversation, membership }) =>
    membership.status === 'pending'
      ? requestWeight
      : countUnread(membership, summaries.get(conversation.id)),
  );
}
