import {
  findRunningEntry,
  getManagingRole,
  hasRole,
  jobKind,
  type Membership,
  type TeamMember,
} from '@daycomb/core/business';
import type { RecordReader } from '@daycomb/core/records';
import type { LocalDate } from '@daycomb/core/time';
import { t } from 'i18next';
import { Avatar } from '@/components/chat/Avatar';
import { Chip } from '@/components/common/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { formatTimerStart } from '@/stores/business/format';
import { confirmMemberRemoval, confirmRoleChange, deleteInvitation } from '@/stores/business/team';
import { useProfile } from '@/stores/chat/people';
import { useClock } from '@/stores/clock';
import { showMenu, type MenuItem } from '@/stores/dialog';
import { joinDetails } from '@/stores/format';
import { openScreen } from '@/stores/navigation';
import { useRecords } from '@/stores/records';
import { getSession } from '@/stores/session';

type Props = { member: TeamMember; membership: Membership };

function listMenuItems({ member, membership: { role, isAdmin } }: Props): (MenuItem | false)[] {
  const { businessId, userId, status } = member;
  const canManage = member.role !== 'owner' && hasRole(role, getManagingRole(member.role));
  const otherRole = member.role === 'worker' ? 'admin' : 'worker';
  return [
    status === 'active' &&
      (isAdmin || userId === getSession().userId) && {
        icon: 'clock',
        label: t('business.timesheet.title'),
        onPress: () => openScreen('Timesheet', { businessId, userId }),
      },
    canManage &&
      role === 'owner' && {
        icon: 'person',
        label: t(`business.team.changeRole.${otherRole}`),
        onPress: () => confirmRoleChange(member, otherRole),
      },
    canManage &&
      status === 'invited' && {
        icon: 'close',
        label: t('business.team.cancelInvitation'),
        isDestructive: true,
        onPress: () => deleteInvitation(member),
      },
    canManage &&
      status === 'active' && {
        icon: 'trash',
        label: t('business.team.remove'),
        isDestructive: true,
        onPress: () => confirmMemberRemoval(member),
      },
  ];
}

function describeCurrentWork(
  records: RecordReader,
  { userId, businessId }: TeamMember,
  today: LocalDate,
) {
  const entry = findRunningEntry(records, userId);
  const job = entry && records.get(jobKind, entry.jobId);
  if (!entry || job?.businessId !== businessId) return null;
  return t('business.team.workingOn', { title: job.title, time: formatTimerStart(entry, today) });
}

export function TeamMemberRow({ member, membership }: Props) {
  const { userId, displayName, handle, role, status } = member;
  const profile = useProfile(userId);
  const today = useClock((clock) => clock.today);
  const currentWork = useRecords((records) => describeCurrentWork(records, member, today));
  const menuItems = listMenuItems({ member, membership });
  return (
    <ListRow
      leading={<Avatar profile={profile ?? { displayName, avatarKey: null }} />}
      title={displayName}
      subtitle={joinDetails(t(`business.team.roles.${role}`), currentWork ?? `@${handle}`)}
      trailing={
        status === 'invited' && <Chip tone="warning" label={t('business.team.filters.invited')} />
      }
      onPress={menuItems.some(Boolean) ? () => showMenu(displayName, menuItems) : undefined}
    />
  );
}
