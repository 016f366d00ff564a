import { useTranslation } from 'react-i18next';
import { openScreen } from '@/stores/navigation';
import { ListRow } from '../ui/ListRow';

export function SettingsRows() {
  const { t } = useTranslation();
  return (
    <>
      <ListRow
        icon="person"
        title={t('chat.profile.title')}
        onPress={() => openScreen('Profile')}
      />
      <ListRow
        icon="lock"
        title={t('chat.privacy.title')}
        onPress={() => openScreen('PrivacySettings')}
      />
    </>
  );
}
