import type { AccountingConnection } from '@daycomb/core/accounting';
import type { Membership } from '@daycomb/core/business';
import { useTranslation } from 'react-i18next';
import { useAuthorization } from '@/stores/accounting/connection';
import { Spinner } from '../common/Spinner';
import { ListRow } from '../ui/ListRow';
import { DisconnectButton } from './DisconnectButton';
import { IntegrationCard } from './IntegrationCard';
import { OwnerAction } from './OwnerAction';

type Props = { membership: Membership; connection?: AccountingConnection };

export function ConnectCard({ membership, connection }: Props) {
  const { t } = useTranslation();
  const { authorizationStatus, startAuthorization } = useAuthorization(membership.business.id);
  const isExpired = connection?.status === 'expired';
  return (
    <IntegrationCard
      title={t('accounting.xero')}
      status={t(isExpired ? 'accounting.status.expired' : 'accounting.status.disconnected')}
      tone={isExpired ? 'bad' : undefined}
      summary={connection?.lastError ?? t('accounting.summary')}
    >
      {authorizationStatus === 'pending' && (
        <ListRow leading={<Spinner />} title={t('accounting.authorization.pending')} />
      )}
      {authorizationStatus === 'failed' && (
        <ListRow icon="warning" tone="bad" title={t('accounting.authorization.failed')} />
      )}
      <OwnerAction
        membership={membership}
        label={t('accounting.connect')}
        onPress={startAuthorization}
      />
      {isExpired && <DisconnectButton membership={membership} />}
    </IntegrationCard>
  );
}
