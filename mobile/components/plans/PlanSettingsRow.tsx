import { PLAN_NAMES } from '@daycomb/core/plans';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '@/stores/format';
import { openScreen } from '@/stores/navigation';
import { useActivePlan, useSubscription } from '@/stores/plans/plan';
import { FieldRow } from '../forms/FieldRow';
import { ValueButton } from '../forms/ValueButton';

export function PlanSettingsRow() {
  const { t } = useTranslation();
  const plan = useActivePlan();
  const hasPaymentFailed = useSubscription()?.status === 'grace';
  return (
    <FieldRow label={t('plans.plan')}>
      <ValueButton
        label={t('plans.plan')}
        text={joinDetails(PLAN_NAMES[plan], hasPaymentFailed && t('plans.paymentFailed'))}
        icon="chevronRight"
        onPress={() => openScreen('Plans')}
      />
    </FieldRow>
  );
}
