import {
  canEditEvent,
  eventKind,
  GRANTED_ROLES,
  sharedCalendarKind,
  type GrantedRole,
} from '@daycomb/core/calendar';
import { conversationKind } from '@daycomb/core/chat';
import type { RecordReader } from '@daycomb/core/records';
import { createHandover, type InvitationDetails } from '@daycomb/core/sharing';
import { t } from 'i18next';
import { getConversationTitle } from '../chat/conversations';
import { askChoice } from '../dialog';
import { runCommand, writeOnline } from '../records';
import { createId } from '../runtime';
import { getSession } from '../session';
import type { ShareTarget } from './navigation';
import { listUpcomingEvents } from './upcomingEvents';

export type ShareOption = ShareTarget & Pick<InvitationDetails, 'title' | 'timing'>;

export function askCalendarRole(): Promise<GrantedRole | undefined> {
  return askChoice({
    title: t('sharing.calendars.roleQuestion'),
    options: GRANTED_ROLES.map((value) => ({ value, label: t(`sharing.roleChoices.${value}`) })),
  });
}

/** Resolves to false if the user cancels. */
export async function sendCard(conversationId: string, target: ShareTarget): Promise<boolean> {
  const { type, targetId, occurrence = '' } = target;
  if (type === 'handover') {
    runCommand(createHandover, { id: createId(), eventId: targetId, occurrence, conversationId });
    return true;
  }
  const role = type === 'calendar' ? await askCalendarRole() : undefined;
  if (type === 'calendar' && !role) return false;
  await writeOnline('POST', '/invitations', { conversationId, type, targetId, role });
  return true;
}

export function findTargetTitle(records: RecordReader, { type, targetId }: ShareTarget) {
  if (type === 'calendar') return records.get(sharedCalendarKind, targetId)?.name;
  if (type === 'event' || type === 'handover') return records.get(eventKind, targetId)?.title;
  const group = type === 'group' ? records.get(conversationKind, targetId) : undefined;
  return group && getConversationTitle(records, group);
}

function listEventOptions(records: RecordReader, userId: string): ShareOption[] {
  const editableEvents = records
    .list(eventKind)
    .filter((event) => canEditEvent(records, event, userId));
  return listUpcomingEvents(editableEvents).map(({ id, occurrence }) => ({
    type: 'event',
    targetId: id,
    title: occurrence.title,
    timing: occurrence,
  }));
}

/** The calendars, groups and upcoming events that the user may invite people to. */
export function listShareOptions(records: RecordReader): ShareOption[] {
  const { userId } = getSession();
  const calendars = records
    .listBy(sharedCalendarKind, 'ownerId', userId)
    .map(({ id, name }): ShareOption => ({ type: 'calendar', targetId: id, title: name }));
  const groups = records
    .list(conversationKind)
    .filter(({ adminIds }) => adminIds.includes(userId))
    .map((group): ShareOption => ({
      type: 'group',
      targetId: group.id,
      title: getConversationTitle(records, group),
    }));
  return [...calendars, ...groups, ...listEventOptions(records, userId)];
}
