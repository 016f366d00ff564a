import {
  acceptTeamInvitation,
  ASSIGNABLE_ROLES,
  getTeamMemberId,
  inviteTeamMember,
  listTeamMembers,
  removeTeamMember,
  teamMemberKind,
  updateTeamMember,
  type AssignableRole,
  type Business,
  type TeamMember,
} from '@daycomb/core/business';
import type { Profile } from '@daycomb/core/chat';
import type { RecordReader } from '@daycomb/core/records';
import { t } from 'i18next';
import { askChoice, askConfirmation } from '../dialog';
import { showNotice } from '../feedback';
import { runCommandOnline, useRecords } from '../records';
import { getSession } from '../session';
import { formatMemberName } from './format';
import { selectBusiness } from './membership';

export function listInvitations(records: RecordReader): TeamMember[] {
  return records
    .listBy(teamMemberKind, 'userId', getSession().userId)
    .filter(({ status }) => status === 'invited');
}

export function useInvitationCount(): number {
  return useRecords(listInvitations).length;
}

export async function acceptInvitation({ id, businessId }: TeamMember): Promise<void> {
  await runCommandOnline(acceptTeamInvitation, { id });
  await selectBusiness(businessId);
}

/** Declines the user's own invitation, or cancels someone else's. */
export function deleteInvitation({ id }: TeamMember): Promise<void> {
  return runCommandOnline(removeTeamMember, { id });
}

/** Asks for the role, and resolves to whether the invitation was sent. */
export async function invitePerson(
  businessId: string,
  profile: Profile,
  canInviteAdmins: boolean,
): Promise<boolean> {
  const { handle, displayName: name } = profile;
  const roles = ASSIGNABLE_ROLES.filter((role) => canInviteAdmins || role === 'worker');
  const role = await askChoice({
    title: t('business.team.inviteTitle', { name }),
    message: t('business.team.roleHint'),
    options: roles.map((value) => ({ value, label: t(`business.team.inviteAs.${value}`) })),
  });
  if (!role || !handle) return false;
  await runCommandOnline(inviteTeamMember, { businessId, handle, role });
  showNotice({ message: t('business.team.invited', { name }) });
  return true;
}

export async function confirmRoleChange(member: TeamMember, role: AssignableRole): Promise<void> {
  const isConfirmed = await askConfirmation({
    title: member.displayName,
    message: t('business.team.roleHint'),
    confirmLabel: t(`business.team.changeRole.${role}`),
  });
  if (isConfirmed) await runCommandOnline(updateTeamMember, { id: member.id, role });
}

export async function confirmMemberRemoval({ id, displayName }: TeamMember): Promise<void> {
  const isConfirmed = await askConfirmation({
    title: t('business.team.removeTitle', { name: displayName }),
    message: t('business.team.removeMessage'),
    confirmLabel: t('common.remove'),
    isDestructive: true,
  });
  if (isConfirmed) await runCommandOnline(removeTeamMember, { id });
}

export async function confirmLeaving({ id, name }: Business): Promise<void> {
  const isConfirmed = await askConfirmation({
    title: t('business.team.leaveTitle', { name }),
    message: t('business.team.leaveMessage'),
    confirmLabel: t('business.team.leave'),
    isDestructive: true,
  });
  if (!isConfirmed) return;
  const { userId, sync } = getSession();
  // Photos that are still uploading would be refused once the user has left.
  await sync.outbox.flush();
  await runCommandOnline(removeTeamMember, { id: getTeamMemberId(id, userId) });
}

/** The active members, and any former ones among `selectedIds`, as options of a picker. */
export function useMemberOptions(businessId: string, selectedIds: readonly string[] = []) {
  return useRecords((records) => {
    const activeIds = listTeamMembers(records, businessId)
      .filter(({ status }) => status === 'active')
      .map(({ userId }) => userId);
    return [...new Set([...activeIds, ...selectedIds])].map((userId) => ({
      value: userId,
      label: formatMemberName(records, businessId, userId),
    }));
  });
}
