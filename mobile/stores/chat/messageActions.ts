import type { Message, MessageEdit, NewMessage } from '@daycomb/core/chat';
import { t } from 'i18next';
import { listRecordActions } from '../capture/messageRecords';
import { confirmDeletion, type MenuItem } from '../dialog';
import { copyText } from '../feedback';
import { discardUpload, retryUpload } from '../media/uploads';
import { openScreen } from '../navigation';
import { getSession } from '../session';
import { updateDraft } from './drafts';
import { getChatEngine } from './engine';
import type { DisplayedMessage } from './timeline';

function queueEdit({ id, conversationId }: Message, edit: MessageEdit): void {
  getChatEngine().queueEdit({ conversationId, messageId: id, edit });
}

export function toggleReaction(message: Message, emoji: string): void {
  const isChosen = message.reactions[getSession().userId] === emoji;
  queueEdit(message, { type: 'react', emoji: isChosen ? null : emoji });
}

export function retryUnsentMessage({ clientId, attachmentKey }: NewMessage): void {
  if (attachmentKey) retryUpload(attachmentKey);
  getSession().sync.outbox.retry(clientId);
}

export function discardUnsentMessage({ clientId, attachmentKey }: NewMessage): void {
  getSession().sync.outbox.discard(clientId);
  if (attachmentKey) discardUpload(attachmentKey);
}

async function deleteMessage(message: Message): Promise<void> {
  const isConfirmed = await confirmDeletion(
    t('chat.message.deleteTitle'),
    t('chat.message.deleteExplanation'),
  );
  if (isConfirmed) queueEdit(message, { type: 'delete' });
}

/** The rows of a message's menu, in order. */
export function listMessageActions(message: DisplayedMessage): MenuItem[] {
  const { id, conversationId, seq, kind, body, senderId, outboxEntry } = message;
  const isSent = !outboxEntry;
  const isOwn = senderId === getSession().userId;
  const actions: (MenuItem | false)[] = [
    isSent && {
      icon: 'reply',
      label: t('chat.message.reply'),
      onPress: () => updateDraft(conversationId, { replyToSeq: seq, edit: null }),
    },
    body !== null && { icon: 'copy', label: t('common.copy'), onPress: () => copyText(body) },
    isSent &&
      isOwn &&
      kind === 'text' && {
        icon: 'edit',
        label: t('common.edit'),
        onPress: () => updateDraft(conversationId, { edit: { messageId: id, text: body ?? '' } }),
      },
    ...(isSent ? listRecordActions(message) : []),
    isOwn && {
      icon: 'trash',
      label: t('common.delete'),
      isDestructive: true,
      onPress: () => (isSent ? deleteMessage(message) : discardUnsentMessage(message)),
    },
    !isOwn && {
      icon: 'flag',
      label: t('chat.report.action'),
      isDestructive: true,
      onPress: () => openScreen('ReportConversation', { conversationId, messageId: id }),
    },
  ];
  return actions.filter((action) => action !== false);
}
