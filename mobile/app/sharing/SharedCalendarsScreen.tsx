import { findCalendarRole, type SharedCalendar } from '@daycomb/core/calendar';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';
import { BottomBar } from '@/components/ui/BottomBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeaderCard } from '@/components/ui/HeaderCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { joinDetails } from '@/stores/format';
import { openScreen } from '@/stores/navigation';
import { useRecords, useUser } from '@/stores/records';
import { listSharedCalendars } from '@/stores/sharing/participants';

function SharedCalendarRow({ calendar: { id, name, memberIds } }: { calendar: SharedCalendar }) {
  const { t } = useTranslation();
  const userId = useUser().id;
  const role = useRecords((records) => findCalendarRole(records, id, userId));
  return (
    <ListRow
      icon="calendar"
      title={name}
      subtitle={joinDetails(
        t('sharing.memberCount', { count: memberIds.length }),
        role && t(`sharing.roles.${role}`),
      )}
      onPress={() => openScreen('SharedCalendar', { id })}
    />
  );
}

export function SharedCalendarsScreen() {
  const { t } = useTranslation();
  const calendars = useRecords(listSharedCalendars);
  const title = t('sharing.calendars.title');
  const footer = (
    <BottomBar title={title}>
      <IconButton
        variant="primary"
        icon="plus"
        label={t('sharing.calendars.new')}
        onPress={() => openScreen('SharedCalendarEditor')}
      />
    </BottomBar>
  );
  return (
    <Screen footer={footer}>
      <HeaderCard grows title={title} subtitle={t('sharing.calendars.subtitle')}>
        {calendars.length === 0 && (
          <EmptyState
            icon="people"
            title={t('sharing.calendars.emptyTitle')}
            message={t('sharing.calendars.emptyMessage')}
          />
        )}
      </HeaderCard>
      {calendars.map((calendar) => (
        <SharedCalendarRow key={calendar.id} calendar={calendar} />
      ))}
    </Screen>
  );
}
