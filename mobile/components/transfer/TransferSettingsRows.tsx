import { useTranslation } from 'react-i18next';
import { openScreen } from '@/stores/navigation';
import { ListRow } from '../ui/ListRow';

export function TransferSettingsRows() {
  const { t } = useTranslation();
  return (
    <>
      <ListRow
        icon="download"
        title={t('transfer.import.row')}
        onPress={() => openScreen('FileImport')}
      />
      <ListRow
        icon="archive"
        title={t('transfer.export.row')}
        onPress={() => openScreen('AccountExport')}
      />
    </>
  );
}
