import { isRenewing, PLAN_NAMES } from '@daycomb/core/plans';
import { useTranslation } from 'react-i18next';
import { selectSubscriptions } from '@/stores/plans/plan';
import { manageSubscription } from '@/stores/plans/purchases';
import { useRecords } from '@/stores/records';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Text } from '../common/Text';

/** Shown before an account is deleted, if a store would go on charging for it. */
export function SubscriptionWarning() {
  const { t } = useTranslation();
  const subscription = useRecords(selectSubscriptions).find(isRenewing);
  if (!subscription) return null;

  return (
    <Card title={t('plans.deletion.title', { plan: PLAN_NAMES[subscription.plan] })}>
      <Text size="label" tone="warning">
        {t('plans.deletion.message', { store: t(`plans.stores.${subscription.store}`) })}
      </Text>
      <Button
        isCompact
        label={t('plans.manage')}
        onPress={() => manageSubscription(subscription)}
      />
    </Card>
  );
}
