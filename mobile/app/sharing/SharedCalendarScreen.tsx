import { findCalendarRole, sharedCalendarKind } from '@daycomb/core/calendar';
import type { Profile } from '@daycomb/core/chat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PeoplePicker } from '@/components/chat/PeoplePicker';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { IconButton } from '@/components/common/IconButton';
import { CalendarMemberRow } from '@/components/sharing/CalendarMemberRow';
import { UpcomingEvents } from '@/components/sharing/UpcomingEvents';
import { BottomBar } from '@/components/ui/BottomBar';
import { HeaderCard } from '@/components/ui/HeaderCard';
import { ListRow } from '@/components/ui/ListRow';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { Screen } from '@/components/ui/Screen';
import { openScreen, type ScreenProps } from '@/stores/navigation';
import { useRecord, useRecords, useUser } from '@/stores/records';
import { inviteCalendarMembers, showCalendarMenu } from '@/stores/sharing/calendarActions';
import { listCalendarMembers } from '@/stores/sharing/participants';

function InviteMembersRow({ calendarId, memberIds }: { calendarId: string; memberIds: string[] }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function invitePeople(profiles: Profile[]) {
    setIsOpen(false);
    return inviteCalendarMembers(calendarId, profiles);
  }
  return (
    <>
      <ListRow icon="plus" title={t('sharing.calendars.invite')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <PeoplePicker
          title={t('sharing.calendars.invite')}
          hint={t('sharing.inviteHint')}
          excludedIds={memberIds}
          onConfirm={invitePeople}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function SharedCalendarScreen({ route }: ScreenProps<'SharedCalendar'>) {
  const { id } = route.params;
  const { t } = useTranslation();
  const userId = useUser().id;
  const calendar = useRecord(sharedCalendarKind, id);
  const role = useRecords((records) => findCalendarRole(records, id, userId));
  const members = useRecords((records) => listCalendarMembers(records, id));
  if (!calendar || !role) return <MissingRecordScreen />;

  const footer = (
    <BottomBar>
      <Button
        fills
        label={t('sharing.preference.title')}
        onPress={() => openScreen('Preference', { targetId: id })}
      />
      <IconButton icon="more" label={t('common.more')} onPress={() => showCalendarMenu(calendar)} />
      {role !== 'view' && (
        <IconButton
          variant="primary"
          icon="plus"
          label={t('calendar.event.new')}
          onPress={() => openScreen('NewEvent', { fields: { calendarId: id } })}
        />
      )}
    </BottomBar>
  );
  return (
    <Screen footer={footer}>
      <HeaderCard
        title={calendar.name}
        subtitle={t('sharing.memberCount', { count: calendar.memberIds.length })}
        accessory={<Chip label={t(`sharing.roles.${role}`)} />}
      />
      <UpcomingEvents calendarId={id} />
      {members.map((member) => (
        <CalendarMemberRow key={member.id} member={member} isManageable={role === 'owner'} />
      ))}
      {role === 'owner' && <InviteMembersRow calendarId={id} memberIds={calendar.memberIds} />}
    </Screen>
  );
}
