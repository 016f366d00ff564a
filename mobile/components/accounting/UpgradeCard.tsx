import type { Plan } from '@daycomb/core/accounts';
import type { Membership } from '@daycomb/core/business';
import { PLAN_NAMES } from '@daycomb/core/plans';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openLink } from '@/stores/navigation';
import { IntegrationCard } from './IntegrationCard';
import { OwnerAction } from './OwnerAction';

type Props = {
  membership: Membership;
  requiredPlan: Plan;
  title: string;
  summary: string;
  children?: ReactNode;
};

/** An integration that the owner's plan does not include. */
export function UpgradeCard({ membership, requiredPlan, children, ...text }: Props) {
  const { t } = useTranslation();
  return (
    <IntegrationCard
      {...text}
      status={t('accounting.needsPlan', { plan: PLAN_NAMES[requiredPlan] })}
    >
      <OwnerAction
        membership={membership}
        label={t('accounting.seePlans')}
        onPress={() => openLink('/plans')}
      />
      {children}
    </IntegrationCard>
  );
}
