import { useTranslation } from 'react-i18next';
import { openLink } from '@/stores/navigation';
import { ListRow } from '../ui/ListRow';

export function ReadOnlyRow() {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="lock"
      title={t('lists.readOnly')}
      subtitle={t('lists.readOnlyHint')}
      onPress={() => openLink('/plans')}
    />
  );
}
