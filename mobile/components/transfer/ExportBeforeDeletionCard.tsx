import { useTranslation } from 'react-i18next';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { ExportButton } from './ExportButton';

export function ExportBeforeDeletionCard() {
  const { t } = useTranslation();
  return (
    <Card title={t('transfer.export.beforeDeletion.title')}>
      <Text size="label">{t('transfer.export.beforeDeletion.message')}</Text>
      <ExportButton isCompact />
    </Card>
  );
}
