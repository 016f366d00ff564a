import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/common/Chip';
import { Hexagon } from '@/components/icons/Hexagon';
import { PlaceCard } from '@/components/travel/PlaceCard';
import { BottomBar } from '@/components/ui/BottomBar';
import { HeaderCard } from '@/components/ui/HeaderCard';
import { ListRow } from '@/components/ui/ListRow';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { Screen } from '@/components/ui/Screen';
import { formatEntryPeriod } from '@/stores/calendar/format';
import type { ScreenProps } from '@/stores/navigation';
import { useDeviceOverlay } from '@/stores/travel/deviceCalendars';

export function DeviceEventScreen({ route }: ScreenProps<'DeviceEvent'>) {
  const { t } = useTranslation();
  const entry = useDeviceOverlay(({ entries }) =>
    entries.find(({ key }) => key === route.params.entryKey),
  );
  if (!entry) return <MissingRecordScreen />;

  return (
    <Screen footer={<BottomBar title={t('travel.deviceCalendar.screenTitle')} />}>
      <HeaderCard
        grows
        title={entry.title}
        subtitle={formatEntryPeriod(entry)}
        accessory={<Chip label={t('travel.deviceCalendar.readOnly')} />}
      />
      <ListRow
        leading={<Hexagon variant="solid" color={entry.color} />}
        title={entry.label}
        subtitle={t('travel.deviceCalendar.readOnlyDetail')}
      />
      <PlaceCard place={entry} />
    </Screen>
  );
}
