import type { Membership } from '@daycomb/core/business';
import { cardAccountKind } from '@daycomb/core/terminal';
import { useTranslation } from 'react-i18next';
import { openScreen } from '@/stores/navigation';
import { useRecord } from '@/stores/records';
import { useOwnTerminal } from '@/stores/terminal/enrolment';
import { useBusinessLimits } from '@/stores/terminal/planAccess';
import { IntegrationCard } from '../accounting/IntegrationCard';
import { OwnerAction } from '../accounting/OwnerAction';
import { UpgradeCard } from '../accounting/UpgradeCard';
import { Button } from '../common/Button';
import { Icon } from '../icons/Icon';
import { ListRow } from '../ui/ListRow';
import { TerminalList } from './TerminalList';

type Props = { membership: Membership };

export function TapToPayCard({ membership }: Props) {
  const { t } = useTranslation();
  const businessId = membership.business.id;
  const { tapToPay } = useBusinessLimits(membership.business);
  const account = useRecord(cardAccountKind, businessId);
  const ownTerminal = useOwnTerminal(businessId);
  const isOwner = membership.role === 'owner';
  const text = { title: t('terminal.title'), summary: t('terminal.summary') };

  function openActivation() {
    openScreen('CardActivation', { businessId });
  }

  const accountRow = account && (
    <ListRow
      icon="lock"
      title={t('terminal.activation.merchantAccount')}
      subtitle={account.merchantAccount}
      trailing={isOwner && <Icon name="chevronRight" />}
      onPress={isOwner ? openActivation : undefined}
    />
  );

  if (!tapToPay) {
    return (
      <UpgradeCard {...text} membership={membership} requiredPlan="pro">
        {accountRow}
      </UpgradeCard>
    );
  }
  if (!account) {
    return (
      <IntegrationCard {...text} status={t('terminal.status.inactive')}>
        <OwnerAction
          membership={membership}
          label={t('terminal.activation.action')}
          onPress={openActivation}
        />
      </IntegrationCard>
    );
  }
  return (
    <IntegrationCard
      {...text}
      status={t(ownTerminal ? 'terminal.status.ready' : 'terminal.status.notEnrolled')}
      tone={ownTerminal ? 'good' : 'warning'}
    >
      {accountRow}
      <TerminalList businessId={businessId} />
      {!ownTerminal && (
        <Button
          variant="primary"
          label={t('terminal.enrolment.title')}
          onPress={() => openScreen('CardEnrolment', { businessId })}
        />
      )}
    </IntegrationCard>
  );
}
