import { createJobPhoto, getJobLink, jobKind, type Job } from '@daycomb/core/business';
import type { Message } from '@daycomb/core/chat';
import { t } from 'i18next';
import type { MenuItem } from '../dialog';
import { showNotice } from '../feedback';
import { goBack, openLink, openScreen } from '../navigation';
import { getRecords, runCommand } from '../records';
import { createId } from '../runtime';
import { editDraft, readSchedule, type DraftKind } from './quickAdd';

const MAX_TITLE_LENGTH = 80;
const MAX_PARSED_LENGTH = 1000;

export interface ChatPhoto {
  storageKey: string;
  takenAt: string;
  sourceLink: string;
}

declare module '@/stores/navigation' {
  interface ScreenParams {
    ChooseJobForPhoto: ChatPhoto;
  }
}

export function getMessageLink({ conversationId, seq }: Message): string {
  return `/conversations/${conversationId}?seq=${seq}`;
}

/** "Tomorrow" in a message is the day after it was sent. */
function editDraftFromMessage(kind: DraftKind, message: Message, body: string): void {
  const schedule = readSchedule(body.slice(0, MAX_PARSED_LENGTH), message.sentAt);
  const [firstSentence = ''] = schedule.title.split(/[.!?]+(?: |$)/);
  const title = firstSentence.slice(0, MAX_TITLE_LENGTH);
  editDraft(kind, { ...schedule, title }, { notes: body, sourceLink: getMessageLink(message) });
}

/** The rows of a sent message's menu that turn it into a record. */
export function listRecordActions(message: Message): MenuItem[] {
  const { kind, body, attachmentKey, sentAt } = message;
  const actions: MenuItem[] = [];
  if (body) {
    actions.push(
      {
        icon: 'list',
        label: t('capture.message.makeTodo'),
        onPress: () => editDraftFromMessage('todo', message, body),
      },
      {
        icon: 'calendar',
        label: t('capture.message.makeEvent'),
        onPress: () => editDraftFromMessage('event', message, body),
      },
    );
  }
  if (kind === 'image' && attachmentKey && getRecords().list(jobKind).length > 0) {
    const photo = {
      storageKey: attachmentKey,
      takenAt: sentAt,
      sourceLink: getMessageLink(message),
    };
    actions.push({
      icon: 'briefcase',
      label: t('capture.message.addToJob'),
      onPress: () => openScreen('ChooseJobForPhoto', photo),
    });
  }
  return actions;
}

export function addChatPhotoToJob(photo: ChatPhoto, { id: jobId, title }: Job): void {
  runCommand(createJobPhoto, { ...photo, id: createId(), jobId });
  goBack();
  showNotice({
    message: t('capture.message.photoAdded', { title }),
    action: { label: t('capture.quickAdd.open'), onPress: () => openLink(getJobLink(jobId)) },
  });
}
