import { useTranslation } from 'react-i18next';
import { joinDetails } from '@/stores/format';
import { openLink } from '@/stores/navigation';
import type { ImportResult } from '@/stores/transfer/fileImport';
import { Text } from '../common/Text';
import { Hexagon } from '../icons/Hexagon';
import { HeaderCard } from '../ui/HeaderCard';
import { ListRow } from '../ui/ListRow';

type Props = { result: ImportResult; grows: boolean };

export function ImportOverview({ result: { report, file, isPreview }, grows }: Props) {
  const { t } = useTranslation();
  const { source, target, businessName, importedCount, existingCount, tickCount } = report;
  const hasNewItems = importedCount > 0;
  const details = joinDetails(
    hasNewItems && businessName && t('transfer.import.business', { name: businessName }),
    tickCount > 0 && t('transfer.import.ticks', { count: tickCount }),
    existingCount > 0 && t('transfer.import.existing', { count: existingCount }),
  );
  const titleKey = `transfer.import.${target}.${isPreview ? 'found' : 'imported'}` as const;

  return (
    <>
      <HeaderCard
        grows={grows}
        title={
          hasNewItems ? t(titleKey, { count: importedCount }) : t('transfer.import.nothingNew')
        }
        subtitle={joinDetails(t(`transfer.import.sources.${source}`), file.name)}
        accessory={<Hexagon variant={hasNewItems && !isPreview ? 'solid' : 'outline'} size={28} />}
      >
        {details ? <Text size="label">{details}</Text> : null}
        {isPreview && hasNewItems && <Text size="label">{t('transfer.import.previewNote')}</Text>}
      </HeaderCard>
      {report.isPlanLimited && (
        <ListRow
          icon="lock"
          title={t('transfer.import.seePlans')}
          subtitle={t('transfer.import.seePlansDetail')}
          onPress={() => openLink('/plans')}
        />
      )}
    </>
  );
}
