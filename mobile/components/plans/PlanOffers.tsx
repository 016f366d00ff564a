import type { Plan } from '@daycomb/core/accounts';
import { sortBy } from '@daycomb/core/collections';
import { PAID_PLANS, PLAN_NAMES } from '@daycomb/core/plans';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '@/stores/feedback';
import { loadOffers, purchasePlan } from '@/stores/plans/purchases';
import { useRemoteData } from '@/stores/remoteData';
import { Column } from '../common/Layout';
import { Spinner } from '../common/Spinner';
import { Text } from '../common/Text';
import { ListRow } from '../ui/ListRow';

type Props = { activePlan: Plan };

/** A purchase button for each paid plan, with the store's price. */
export function PlanOffers({ activePlan }: Props) {
  const { t } = useTranslation();
  const { data: offers = [], error, isLoading, reload } = useRemoteData(loadOffers);
  if (isLoading) return <ListRow leading={<Spinner />} title={t('plans.offers.loading')} />;
  if (offers.length === 0) {
    return (
      <ListRow
        icon="warning"
        title={t('plans.offers.unavailable')}
        subtitle={error ? getErrorMessage(error) : undefined}
        trailing={<Text size="label">{t('common.tryAgain')}</Text>}
        onPress={reload}
      />
    );
  }

  return sortBy(offers, ({ plan }) => PAID_PLANS.indexOf(plan)).map(({ plan, price }) => {
    const isActive = plan === activePlan;
    return (
      <ListRow
        key={plan}
        fill="solid"
        title={t(isActive ? 'plans.offers.active' : 'plans.offers.buy', { plan: PLAN_NAMES[plan] })}
        subtitle={t(`plans.summaries.${plan}`)}
        onPress={isActive ? undefined : () => purchasePlan(plan)}
        trailing={
          <Column gap={0} align="flex-end">
            <Text size="title">{price}</Text>
            <Text size="caption" tone="secondary">
              {t('plans.offers.period')}
            </Text>
          </Column>
        }
      />
    );
  });
}
