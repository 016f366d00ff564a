import {
  conversationKind,
  findMembership,
  isContact,
  membershipKind,
  profileKind,
  type ConversationSummary,
  type Membership,
} from '@daycomb/core/chat';
import { t } from 'i18next';
import type { Unsubscribe } from '@/services/interfaces/device';
import type { Session } from '@/services/session';
import { reportError } from '../feedback';
import { joinDetails } from '../format';
import { getRecords, getUser } from '../records';
import { showNotification } from '../reminders';
import { getServices } from '../runtime';
import { useSession } from '../session';
import { getConversationTitle, getMemberName, getMessagePreview } from './conversations';
import { isConversationOnScreen } from './reading';

/** One key for each conversation, so that a newer notification replaces the older. */
function getNotificationKey(conversationId: string): string {
  return `chat/${conversationId}`;
}

export function dismissChatNotification(conversationId: string): void {
  getServices().push.dismiss(getNotificationKey(conversationId)).catch(reportError);
}

async function showChatNotification(membership: Membership, detail: string | false, body: string) {
  const { conversationId, status, isMuted } = membership;
  const conversation = getRecords().get(conversationKind, conversationId);
  const isSilentRequest = status !== 'active' && getUser().messagePolicy !== 'everyone';
  if (!conversation || isMuted || isSilentRequest || isConversationOnScreen(conversationId)) return;
  await showNotification({
    key: getNotificationKey(conversationId),
    title: joinDetails(getConversationTitle(getRecords(), conversation), detail),
    body,
    link: `/conversations/${conversationId}`,
  });
}

export async function notifyOfMessage(session: Session, summary: ConversationSummary) {
  const { lastMessage, unreadCount } = summary;
  const { conversationId, senderId } = lastMessage;
  const records = session.sync.records.reader;
  if (!senderId) return;
  function isGroup() {
    return records.get(conversationKind, conversationId)?.type === 'group';
  }
  // A message can arrive before the records of its conversation, its sender or its request.
  const isSenderKnown = isGroup()
    ? records.get(profileKind, senderId)
    : isContact(records, senderId);
  if (!isSenderKnown || !findMembership(records, conversationId)) await session.sync.pull();

  const membership = findMembership(records, conversationId);
  if (!membership || session !== useSession.getState().session) return;
  const text = getMessagePreview(lastMessage);
  const unreadDetail = unreadCount > 1 && t('chat.list.unread', { count: unreadCount });
  await showChatNotification(
    membership,
    membership.status === 'pending' ? t('chat.request.title') : unreadDetail,
    isGroup() ? t('chat.list.preview', { name: getMemberName(records, senderId), text }) : text,
  );
}

export function monitorGroupInvitations({ sync }: Session): Unsubscribe {
  const records = sync.records.reader;
  function listInvitations() {
    return records
      .listBy(membershipKind, 'status', 'pending')
      .filter(({ invitedById }) => invitedById);
  }
  let invitations = listInvitations();

  return sync.pullStatusChanged.subscribe((status) => {
    if (status !== 'idle') return;
    const knownIds = invitations.map(({ id }) => id);
    for (const { id, conversationId } of invitations) {
      const isAnswered = records.get(membershipKind, id)?.status !== 'pending';
      if (isAnswered) dismissChatNotification(conversationId);
    }
    invitations = listInvitations();
    for (const invitation of invitations.filter(({ id }) => !knownIds.includes(id))) {
      const name = getMemberName(records, invitation.invitedById);
      showChatNotification(invitation, false, t('chat.request.invitedBy', { name })).catch(
        reportError,
      );
    }
  });
}
