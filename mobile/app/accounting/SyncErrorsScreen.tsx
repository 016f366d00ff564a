import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Layout';
import { Text } from '@/components/common/Text';
import { BottomBar } from '@/components/ui/BottomBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeaderCard } from '@/components/ui/HeaderCard';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { retrySync, useSyncErrors, type SyncErrorRow } from '@/stores/accounting/connection';
import { openScreen, type ScreenProps } from '@/stores/navigation';

function SyncErrorCard({ id, businessId, recordType, title, message }: SyncErrorRow) {
  const { t } = useTranslation();

  function openRecord() {
    if (recordType === 'client') openScreen('ClientEditor', { businessId, id });
    else openScreen('Document', { id });
  }

  return (
    <Card>
      <Text role="heading">{title}</Text>
      <Text size="label" tone="bad">
        {message}
      </Text>
      <Row align="stretch">
        <Button
          isCompact
          fills
          label={t(`accounting.errors.open.${recordType}`)}
          onPress={openRecord}
        />
        <Button
          isCompact
          fills
          label={t('accounting.errors.retry')}
          onPress={() => retrySync(businessId, id)}
        />
      </Row>
    </Card>
  );
}

export function SyncErrorsScreen({ route }: ScreenProps<'AccountingErrors'>) {
  const { t } = useTranslation();
  const { businessId } = route.params;
  const errors = useSyncErrors(businessId);
  const title = t('accounting.errors.title');
  const footer = (
    <BottomBar title={title}>
      <IconButton
        icon="settings"
        label={t('accounting.mapping.title')}
        onPress={() => openScreen('AccountingMapping', { businessId })}
      />
    </BottomBar>
  );
  return (
    <Screen scrolls={false} footer={footer}>
      <List
        items={errors}
        getKey={({ id }) => id}
        renderItem={(error) => <SyncErrorCard {...error} />}
        header={<HeaderCard title={title} subtitle={t('accounting.errors.hint')} />}
        empty={
          <EmptyState
            icon="check"
            title={t('accounting.errors.empty')}
            message={t('accounting.errors.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
