import { GRANTED_ROLES, type CalendarMember, type SharedCalendar } from '@daycomb/core/calendar';
import type { Profile } from '@daycomb/core/chat';
import {
  deleteSharedCalendar,
  inviteCalendarMember,
  removeCalendarMember,
  setCalendarRole,
} from '@daycomb/core/sharing';
import { t } from 'i18next';
import { askConfirmation, confirmDeletion, showMenu } from '../dialog';
import { goBack, openScreen } from '../navigation';
import { runCommand, runCommandOnline } from '../records';
import { getSession } from '../session';
import { askCalendarRole } from './sending';

export async function inviteCalendarMembers(
  calendarId: string,
  profiles: Profile[],
): Promise<void> {
  const role = profiles.length > 0 ? await askCalendarRole() : undefined;
  if (!role) return;
  for (const { id: userId } of profiles)
    runCommand(inviteCalendarMember, { calendarId, userId, role });
}

async function confirmMemberRemoval({ calendarId, userId, displayName }: CalendarMember) {
  const isConfirmed = await askConfirmation({
    title: t('sharing.calendars.removeQuestion', { name: displayName }),
    message: t('sharing.calendars.removeMessage'),
    confirmLabel: t('common.remove'),
    isDestructive: true,
  });
  if (isConfirmed) runCommand(removeCalendarMember, { calendarId, userId });
}

export function showMemberMenu(member: CalendarMember): Promise<void> {
  const { calendarId, userId } = member;
  return showMenu(member.displayName, [
    ...GRANTED_ROLES.filter((role) => role !== member.role).map((role) => ({
      label: t(`sharing.roleChanges.${role}`),
      onPress: () => runCommand(setCalendarRole, { calendarId, userId, role }),
    })),
    {
      label: t('sharing.calendars.removeMember'),
      isDestructive: true,
      onPress: () => confirmMemberRemoval(member),
    },
  ]);
}

async function confirmCalendarDeletion({ id, name }: SharedCalendar): Promise<void> {
  const title = t('calendar.event.deleteQuestion', { title: name });
  if (!(await confirmDeletion(title, t('sharing.calendars.deleteMessage')))) return;
  runCommand(deleteSharedCalendar, { id });
  goBack();
}

async function confirmLeavingCalendar({ id, name }: SharedCalendar): Promise<void> {
  const isConfirmed = await askConfirmation({
    title: t('sharing.leaveQuestion', { title: name }),
    message: t('sharing.calendars.leaveMessage'),
    confirmLabel: t('sharing.leave'),
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await runCommandOnline(removeCalendarMember, { calendarId: id, userId: getSession().userId });
  goBack();
}

export function showCalendarMenu(calendar: SharedCalendar): Promise<void> {
  const { id, name, ownerId } = calendar;
  if (ownerId !== getSession().userId) {
    return showMenu(name, [
      {
        icon: 'signOut',
        label: t('sharing.calendars.leave'),
        isDestructive: true,
        onPress: () => confirmLeavingCalendar(calendar),
      },
    ]);
  }
  return showMenu(name, [
    {
      icon: 'chat',
      label: t('sharing.send.toChat'),
      onPress: () => openScreen('ShareToChat', { type: 'calendar', targetId: id }),
    },
    {
      icon: 'edit',
      label: t('sharing.calendars.rename'),
      onPress: () => openScreen('SharedCalendarEditor', { id }),
    },
    {
      icon: 'trash',
      label: t('sharing.calendars.delete'),
      isDestructive: true,
      onPress: () => confirmCalendarDeletion(calendar),
    },
  ]);
}
