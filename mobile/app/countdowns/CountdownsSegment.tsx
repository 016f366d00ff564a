import { useTranslation } from 'react-i18next';
import { CountdownPanel } from '@/components/countdowns/CountdownPanel';
import { ArchiveButton } from '@/components/lists/ArchiveButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeaderCard } from '@/components/ui/HeaderCard';
import { List } from '@/components/ui/List';
import { openNewCountdown, useCountdowns } from '@/stores/countdowns/countdowns';
import { useReadOnlyIds } from '@/stores/lists/limits';
import { openScreen } from '@/stores/navigation';

export function CountdownsSegment() {
  const { t } = useTranslation();
  const { active, archived } = useCountdowns();
  const readOnlyIds = useReadOnlyIds('countdowns', active);
  return (
    <>
      <HeaderCard
        title={t('lists.segments.countdowns')}
        subtitle={t('lists.countdowns.activeCount', { count: active.length })}
        accessory={
          <ArchiveButton count={archived.length} onPress={() => openScreen('CountdownArchive')} />
        }
      />
      <List
        items={active}
        getKey={({ id }) => id}
        renderItem={(countdown) => (
          <CountdownPanel countdown={countdown} isReadOnly={readOnlyIds.has(countdown.id)} />
        )}
        empty={
          <EmptyState
            icon="hourglass"
            title={t('lists.countdowns.emptyTitle')}
            message={t('lists.countdowns.emptyMessage')}
            action={{ label: t('lists.countdowns.new'), onPress: openNewCountdown }}
          />
        }
      />
    </>
  );
}
