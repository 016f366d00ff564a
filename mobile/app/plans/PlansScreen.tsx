import { PLAN_NAMES } from '@daycomb/core/plans';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { PlanComparison } from '@/components/plans/PlanComparison';
import { PlanOffers } from '@/components/plans/PlanOffers';
import { BottomBar } from '@/components/ui/BottomBar';
import { HeaderCard } from '@/components/ui/HeaderCard';
import { LegalLinks } from '@/components/ui/LegalLinks';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { joinDetails } from '@/stores/format';
import type { ScreenProps } from '@/stores/navigation';
import { formatSubscriptionStatus, useActivePlan, useSubscription } from '@/stores/plans/plan';
import { manageSubscription, restorePurchases } from '@/stores/plans/purchases';
import { getServices } from '@/stores/runtime';

export function PlansScreen({ route }: ScreenProps<'Plans'>) {
  const { t } = useTranslation();
  const activePlan = useActivePlan();
  const subscription = useSubscription();
  // The reason describes a limit of the plan that was active when the screen opened.
  const [initialPlan] = useState(activePlan);
  const reason = activePlan === initialPlan ? route.params?.reason : undefined;

  const footer = (
    <BottomBar>
      <Button fills label={t('plans.restore')} onPress={restorePurchases} />
    </BottomBar>
  );
  return (
    <Screen footer={footer}>
      <HeaderCard
        grows
        title={t('plans.title')}
        subtitle={joinDetails(
          t('plans.current', { plan: PLAN_NAMES[activePlan] }),
          subscription && formatSubscriptionStatus(subscription),
        )}
      >
        {reason ? (
          <ListRow icon="lock" title={reason} />
        ) : (
          <Text size="label">{t('plans.introduction')}</Text>
        )}
      </HeaderCard>
      <PlanComparison activePlan={activePlan} />
      <PlanOffers activePlan={activePlan} />
      {subscription && (
        <Button
          isCompact
          label={t('plans.manage')}
          onPress={() => manageSubscription(subscription)}
        />
      )}
      <Card>
        <Text size="caption" tone="secondary">
          {t('plans.terms', { store: t(`plans.stores.${getServices().billing.store}`) })}
        </Text>
      </Card>
      <LegalLinks />
    </Screen>
  );
}
