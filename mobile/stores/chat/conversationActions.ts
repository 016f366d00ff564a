import {
  acceptConversation,
  blockUser,
  findDirectConversation,
  isBlocked,
  isContact,
  leaveGroup,
  newConversationSchema,
  newReportSchema,
  removeContact,
  unblockUser,
  type Conversation,
  type NewConversation,
  type NewReport,
} from '@daycomb/core/chat';
import type { RecordReader } from '@daycomb/core/records';
import { validateInput } from '@daycomb/core/validation';
import { t } from 'i18next';
import { askConfirmation, showMenu, type MenuItem } from '../dialog';
import { showNotice } from '../feedback';
import { openScreen, openTab } from '../navigation';
import { getRecords, runCommand, runCommandOnline, writeOnline } from '../records';
import { createId } from '../runtime';
import { getSession } from '../session';
import { getConversationTitle, getMemberName } from './conversations';

/** Back from the conversation then leads to the chat list. */
function openFromChatList(id: string): void {
  openTab('Chats');
  openScreen('Conversation', { id });
}

/** `input.id` is also the idempotency key, so that a second attempt creates no second group. */
export async function createAndOpenConversation(input: NewConversation): Promise<void> {
  const body = validateInput(newConversationSchema, input);
  openFromChatList((await writeOnline<Conversation>('POST', '/conversations', body, input.id)).id);
}

export async function openDirectChat(userId: string): Promise<void> {
  const existing = findDirectConversation(getRecords(), userId);
  if (existing) openFromChatList(existing.id);
  else await createAndOpenConversation({ id: createId(), type: 'direct', memberIds: [userId] });
}

/** A group's messages can be fetched only after the server has admitted the user. */
export async function acceptRequest({ id, type }: Conversation): Promise<void> {
  if (type === 'group') await runCommandOnline(acceptConversation, { id });
  else runCommand(acceptConversation, { id });
}

function confirmAction(action: 'block' | 'removeContact' | 'removeMember' | 'leave', name: string) {
  return askConfirmation({
    title: t(`chat.${action}.title`, { name }),
    message: t(`chat.${action}.message`),
    confirmLabel: t(`chat.${action}.action`),
    isDestructive: true,
  });
}

/** Resolves to whether the user was blocked. */
export async function confirmBlock(otherUserId: string): Promise<boolean> {
  const isConfirmed = await confirmAction('block', getMemberName(getRecords(), otherUserId));
  if (isConfirmed) runCommand(blockUser, { otherUserId });
  return isConfirmed;
}

async function confirmContactRemoval(otherUserId: string): Promise<void> {
  const name = getMemberName(getRecords(), otherUserId);
  if (await confirmAction('removeContact', name)) runCommand(removeContact, { otherUserId });
}

export async function confirmLeaving(group: Conversation): Promise<void> {
  if (!(await confirmAction('leave', getConversationTitle(getRecords(), group)))) return;
  openTab('Chats');
  runCommand(leaveGroup, { id: group.id });
}

export function listRelationshipActions(records: RecordReader, otherUserId: string): MenuItem[] {
  const blockAction: MenuItem = isBlocked(records, otherUserId)
    ? {
        icon: 'block',
        label: t('chat.block.undo'),
        onPress: () => runCommand(unblockUser, { otherUserId }),
      }
    : {
        icon: 'block',
        label: t('chat.block.action'),
        isDestructive: true,
        onPress: () => confirmBlock(otherUserId),
      };
  if (!isContact(records, otherUserId)) return [blockAction];
  return [
    {
      icon: 'minus',
      label: t('chat.removeContact.action'),
      onPress: () => confirmContactRemoval(otherUserId),
    },
    blockAction,
  ];
}

function listAdminActions(
  { id, memberIds, adminIds }: Conversation,
  userId: string,
): (MenuItem | false)[] {
  if (!adminIds.includes(getSession().userId)) return [];
  const path = `/conversations/${id}/members/${userId}`;
  const isAdmin = adminIds.includes(userId);
  async function confirmRemoval() {
    const name = getMemberName(getRecords(), userId);
    if (await confirmAction('removeMember', name)) await writeOnline('DELETE', path);
  }
  return [
    memberIds.includes(userId) && {
      icon: 'hexagon',
      label: t(isAdmin ? 'chat.group.demote' : 'chat.group.promote'),
      onPress: () => writeOnline('PATCH', path, { isAdmin: !isAdmin }),
    },
    {
      icon: 'signOut',
      label: t('chat.removeMember.action'),
      isDestructive: true,
      onPress: confirmRemoval,
    },
  ];
}

export function showPersonMenu(userId: string, group?: Conversation): Promise<void> {
  return showMenu(getMemberName(getRecords(), userId), [
    { icon: 'chat', label: t('chat.people.message'), onPress: () => openDirectChat(userId) },
    ...(group ? listAdminActions(group, userId) : []),
    ...listRelationshipActions(getRecords(), userId),
  ]);
}

export async function addGroupMembers(groupId: string, memberIds: string[]): Promise<void> {
  await writeOnline('POST', `/conversations/${groupId}/members`, { memberIds });
}

export async function sendReport(report: NewReport): Promise<void> {
  await writeOnline('POST', '/reports', validateInput(newReportSchema, report));
  showNotice({ message: t('chat.report.sent') });
}
