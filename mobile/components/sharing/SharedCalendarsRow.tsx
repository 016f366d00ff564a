import { useTranslation } from 'react-i18next';
import { openScreen } from '@/stores/navigation';
import { ListRow } from '../ui/ListRow';

export function SharedCalendarsRow() {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="people"
      title={t('sharing.calendars.title')}
      onPress={() => openScreen('SharedCalendars')}
    />
  );
}
