import { getAspectRatio, messageBodySchema } from '@daycomb/core/chat';
import { validateInput } from '@daycomb/core/validation';
import { t } from 'i18next';
import { showMenu } from '../dialog';
import { attachFile, attachPhotos, type Attachment, type PhotoSource } from '../media/attachments';
import { openLink } from '../navigation';
import { EMPTY_DRAFT, getDraft, updateDraft } from './drafts';
import { getChatEngine } from './engine';
import { signalTyping } from './typing';

const MAX_PHOTO_COUNT = 10;

export function setDraftText(conversationId: string, text: string): void {
  const { edit } = getDraft(conversationId);
  updateDraft(conversationId, edit ? { edit: { ...edit, text } } : { text });
  if (text && !edit) signalTyping(conversationId);
}

/** Queues the draft as a new message or an edit. An invalid draft throws, and is kept. */
export function submitDraft(conversationId: string): void {
  const { text, replyToSeq, edit } = getDraft(conversationId);
  if (edit) {
    const body = validateInput(messageBodySchema, edit.text);
    getChatEngine().queueEdit({
      conversationId,
      messageId: edit.messageId,
      edit: { type: 'edit', body },
    });
    updateDraft(conversationId, { edit: null });
  } else {
    getChatEngine().queueMessage(conversationId, { kind: 'text', body: text, replyToSeq });
    updateDraft(conversationId, EMPTY_DRAFT);
  }
}

function sendAttachment(conversationId: string, attachment: Attachment): void {
  const { key, kind, fileName, sizeBytes } = attachment;
  getChatEngine().queueMessage(conversationId, {
    kind,
    attachmentKey: key,
    fileName,
    sizeBytes,
    aspectRatio: getAspectRatio(attachment),
    replyToSeq: getDraft(conversationId).replyToSeq,
  });
  updateDraft(conversationId, { replyToSeq: null });
}

export function showAttachmentMenu(conversationId: string, onSend: () => void): Promise<void> {
  function sendAll(attachments: Attachment[]) {
    for (const attachment of attachments) sendAttachment(conversationId, attachment);
    if (attachments.length > 0) onSend();
  }
  async function sendPhotos(source: PhotoSource) {
    sendAll(await attachPhotos(source, MAX_PHOTO_COUNT));
  }
  async function sendFile() {
    const file = await attachFile();
    sendAll(file ? [file] : []);
  }
  return showMenu(t('chat.composer.attach'), [
    { icon: 'camera', label: t('media.sources.camera'), onPress: () => sendPhotos('camera') },
    { icon: 'image', label: t('media.sources.library'), onPress: () => sendPhotos('library') },
    { icon: 'file', label: t('media.sources.file'), onPress: sendFile },
    {
      icon: 'calendar',
      label: t('sharing.send.menu'),
      onPress: () => openLink(`/conversations/${conversationId}/invite`),
    },
  ]);
}
