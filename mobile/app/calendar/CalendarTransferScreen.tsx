import type { IcsImportSummary } from '@daycomb/core/calendar';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Hexagon } from '@/components/icons/Hexagon';
import { BottomBar } from '@/components/ui/BottomBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeaderCard } from '@/components/ui/HeaderCard';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import {
  importCalendarFile,
  shareCalendarExport,
  useCalendarImport,
} from '@/stores/calendar/transfer';

function ImportSummary({ summary }: { summary: IcsImportSummary }) {
  const { t } = useTranslation();
  const { imported, existingCount, droppedAlarmCount, truncatedCount, skipped } = summary;
  return (
    <>
      <HeaderCard
        grows={skipped.length === 0}
        title={t('calendar.transfer.imported', { count: imported })}
        subtitle={
          existingCount > 0 ? t('calendar.transfer.existing', { count: existingCount }) : undefined
        }
        accessory={<Hexagon variant={imported > 0 ? 'solid' : 'outline'} size={28} />}
      />
      {droppedAlarmCount > 0 && (
        <ListRow
          icon="bellOff"
          title={t('calendar.transfer.droppedAlarms', { count: droppedAlarmCount })}
          subtitle={t('calendar.transfer.droppedAlarmsDetail')}
        />
      )}
      {truncatedCount > 0 && (
        <ListRow icon="edit" title={t('calendar.transfer.truncated', { count: truncatedCount })} />
      )}
      {skipped.length > 0 && (
        <Card title={t('calendar.transfer.skipped', { count: skipped.length })} />
      )}
    </>
  );
}

export function CalendarTransferScreen() {
  const { t } = useTranslation();
  const { progress, summary } = useCalendarImport();

  const footer = (
    <>
      {progress ? (
        <Card title={t(`calendar.transfer.stages.${progress.stage}`)} aria-live="polite">
          <ProgressBar label={t('calendar.transfer.import')} fraction={progress.fraction} />
        </Card>
      ) : (
        <Button
          variant="primary"
          icon="download"
          label={t('calendar.transfer.import')}
          onPress={importCalendarFile}
        />
      )}
      <Button icon="share" label={t('calendar.transfer.export')} onPress={shareCalendarExport} />
      <BottomBar title={t('calendar.transfer.title')} />
    </>
  );
  return (
    <Screen scrolls={false} footer={footer}>
      <List
        items={summary?.skipped.map((event, index) => ({ ...event, key: String(index) })) ?? []}
        getKey={({ key }) => key}
        renderItem={({ title, reason }) => (
          <ListRow icon="warning" title={title} subtitle={reason} />
        )}
        header={summary && <ImportSummary summary={summary} />}
        empty={
          !summary && (
            <Card grows>
              <EmptyState
                icon="calendar"
                title={t('calendar.transfer.heading')}
                message={t('calendar.transfer.subtitle')}
              />
            </Card>
          )
        }
      />
    </Screen>
  );
}
