import type { Plan } from '@daycomb/core/accounts';
import {
  findEntitlingSubscription,
  getActivePlan,
  isRenewing,
  subscriptionKind,
  type Subscription,
} from '@daycomb/core/plans';
import type { RecordReader } from '@daycomb/core/records';
import { t } from 'i18next';
import { toLocalDate } from '@daycomb/core/time';
import { useClock, useLocale } from '../clock';
import { getFormatter } from '../format';
import { useRecords, useUser } from '../records';

export function selectSubscriptions(records: RecordReader): Subscription[] {
  return records.list(subscriptionKind);
}

export function useActivePlan(): Plan {
  const user = useUser();
  return useClock((clock) => getActivePlan(user, clock.now));
}

/** The subscription behind the active plan; failing that, one that the store has suspended. */
export function useSubscription(): Subscription | undefined {
  const subscriptions = useRecords(selectSubscriptions);
  return useClock(
    (clock) =>
      findEntitlingSubscription(subscriptions, clock.now) ?? subscriptions.find(isRenewing),
  );
}

/** Renews on 7 February */
export function formatSubscriptionStatus({ status, expiresAt }: Subscription): string {
  const date = toLocalDate(expiresAt, useLocale.getState().zone);
  return t(`plans.statuses.${status}`, { date: getFormatter().formatDate(date, 'long') });
}
