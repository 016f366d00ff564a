import type { AccountingConnection } from '@daycomb/core/accounting';
import type { Membership } from '@daycomb/core/business';
import { useTranslation } from 'react-i18next';
import { retrySync, useSyncErrors } from '@/stores/accounting/connection';
import { showNotice } from '@/stores/feedback';
import { useFormatter } from '@/stores/format';
import { openScreen } from '@/stores/navigation';
import { Button } from '../common/Button';
import { Row } from '../common/Layout';
import { Icon } from '../icons/Icon';
import { ListRow } from '../ui/ListRow';
import { DisconnectButton } from './DisconnectButton';
import { IntegrationCard } from './IntegrationCard';

type Props = { membership: Membership; connection: AccountingConnection };

export function ConnectedCard({ membership, connection }: Props) {
  const { t } = useTranslation();
  const { formatDateTime, formatTime } = useFormatter();
  const { id: businessId, tenantName, lastSyncAt, pendingCount, lastError, retryAt } = connection;
  const errorCount = useSyncErrors(businessId).length;

  async function syncNow() {
    await retrySync(businessId);
    showNotice({ message: t('accounting.syncRequested') });
  }

  return (
    <IntegrationCard
      title={t('accounting.xero')}
      status={t('accounting.status.connected')}
      tone="good"
      summary={tenantName}
    >
      <ListRow
        icon="repeat"
        title={
          lastSyncAt
            ? t('accounting.lastSync', { time: formatDateTime(lastSyncAt) })
            : t('accounting.neverSynced')
        }
        subtitle={pendingCount > 0 ? t('accounting.pending', { count: pendingCount }) : undefined}
      />
      {lastError !== null && (
        <ListRow
          icon="hourglass"
          tone="warning"
          title={lastError}
          subtitle={retryAt ? t('accounting.retryAt', { time: formatTime(retryAt) }) : undefined}
        />
      )}
      {errorCount > 0 && (
        <ListRow
          icon="warning"
          tone="bad"
          title={t('accounting.errors.count', { count: errorCount })}
          trailing={<Icon name="chevronRight" />}
          onPress={() => openScreen('AccountingErrors', { businessId })}
        />
      )}
      <ListRow
        icon="settings"
        title={t('accounting.mapping.title')}
        trailing={<Icon name="chevronRight" />}
        onPress={() => openScreen('AccountingMapping', { businessId })}
      />
      <Row align="stretch">
        <DisconnectButton fills membership={membership} />
        <Button
          isCompact
          fills
          variant="primary"
          label={t('accounting.syncNow')}
          onPress={syncNow}
        />
      </Row>
    </IntegrationCard>
  );
}
