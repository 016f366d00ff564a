import { accountingConnectionKind } from '@daycomb/core/accounting';
import type { Membership } from '@daycomb/core/business';
import { useTranslation } from 'react-i18next';
import { useRecord } from '@/stores/records';
import { useBusinessLimits } from '@/stores/terminal/planAccess';
import { ConnectCard } from './ConnectCard';
import { ConnectedCard } from './ConnectedCard';
import { DisconnectButton } from './DisconnectButton';
import { UpgradeCard } from './UpgradeCard';

type Props = { membership: Membership };

export function XeroCard({ membership }: Props) {
  const { t } = useTranslation();
  const { accountingSync } = useBusinessLimits(membership.business);
  const connection = useRecord(accountingConnectionKind, membership.business.id);

  if (!accountingSync) {
    const isPaused = connection !== undefined && connection.status !== 'disconnected';
    return (
      <UpgradeCard
        membership={membership}
        requiredPlan="max"
        title={t('accounting.xero')}
        summary={t(isPaused ? 'accounting.paused' : 'accounting.summary')}
      >
        {isPaused && <DisconnectButton membership={membership} />}
      </UpgradeCard>
    );
  }
  return connection?.status === 'connected' ? (
    <ConnectedCard membership={membership} connection={connection} />
  ) : (
    <ConnectCard membership={membership} connection={connection} />
  );
}
