import type { CalendarMember } from '@daycomb/core/calendar';
import { useTranslation } from 'react-i18next';
import { useRecords } from '@/stores/records';
import { showMemberMenu } from '@/stores/sharing/calendarActions';
import { getParticipantProfile } from '@/stores/sharing/participants';
import { PersonRow } from '../chat/PersonRow';
import { Chip } from '../common/Chip';

type Props = { member: CalendarMember; isManageable: boolean };

export function CalendarMemberRow({ member, isManageable }: Props) {
  const { role, status } = member;
  const { t } = useTranslation();
  const profile = useRecords((records) => getParticipantProfile(records, member));
  return (
    <PersonRow
      profile={profile}
      subtitle={t(`sharing.roles.${role}`)}
      trailing={
        status !== 'accepted' && <Chip tone="warning" label={t(`sharing.statuses.${status}`)} />
      }
      onPress={isManageable && role !== 'owner' ? () => showMemberMenu(member) : undefined}
    />
  );
}
