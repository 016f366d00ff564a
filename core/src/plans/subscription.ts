import Joi from 'joi';
import { PLANS } from '../accounts';
import { sortBy } from '../collections';
import { defineKind } from '../records';
import { addMinutes, MINUTES_PER_DAY, type Instant } from '../time';
import type { PlanHolder } from './limits';

export const STORES = ['app_store', 'google_play'] as const;
export type Store = (typeof STORES)[number];

export const PAID_PLANS = ['pro', 'max'] as const;
export type PaidPlan = (typeof PAID_PLANS)[number];

/** The same in both stores. */
export const PRODUCT_IDS: Record<PaidPlan, string> = {
  pro: 'daycomb.pro.monthly',
  max: 'daycomb.max.monthly',
};

/**
 * `cancelled` is paid up but will not renew. After a failed payment, `grace` keeps the plan while
 * the store retries, and `suspended` does not. `expired` includes refunds.
 */
export const SUBSCRIPTION_STATUSES = [
  'active',
  'cancelled',
  'grace',
  'suspended',
  'expired',
] as const;
export type SubscriptionStatus = (typeof SUBSCRIPTION_STATUSES)[number];

/** Keeps a renewing plan in force while the store, the server and the devices catch up. */
const RENEWAL_LEEWAY_MINUTES = MINUTES_PER_DAY;

export interface Subscription {
  id: string;
  store: Store;
  plan: PaidPlan;
  status: SubscriptionStatus;
  /** The end of the paid period, or of the grace period. */
  expiresAt: Instant;
}

export const subscriptionKind = defineKind<Subscription>('subscription');

/** Names a purchase. The server reads everything else from the store. */
export interface PurchaseReference {
  store: Store;
  /** Apple's original transaction id or Google's purchase token. */
  token: string;
}

export const purchaseReferenceSchema = Joi.object<PurchaseReference>({
  store: Joi.valid(...STORES).required(),
  token: Joi.string()
    .max(2000)
    .pattern(/^\w[!-~]*$/)
    .message('{#label} must be a transaction id or a purchase token')
    .required(),
});

export function findPlanByProductId(productId: string): PaidPlan | undefined {
  return PAID_PLANS.find((plan) => PRODUCT_IDS[plan] === productId);
}

function getEntitlementEnd({ status, expiresAt }: Subscription): Instant {
  return status === 'active' ? addMinutes(expiresAt, RENEWAL_LEEWAY_MINUTES) : expiresAt;
}

/** Of the subscriptions in force at `now`, the one with the highest plan, then the latest end. */
export function findEntitlingSubscription(
  subscriptions: Subscription[],
  now: Instant,
): Subscription | undefined {
  const candidates = subscriptions
    .filter(({ status }) => status !== 'suspended' && status !== 'expired')
    .filter((subscription) => getEntitlementEnd(subscription) > now);
  return sortBy(candidates, ({ plan }) => PLANS.indexOf(plan), getEntitlementEnd).pop();
}

export function getEntitlement(subscriptions: Subscription[], now: Instant): PlanHolder {
  const subscription = findEntitlingSubscription(subscriptions, now);
  return subscription
    ? { plan: subscription.plan, planExpiresAt: getEntitlementEnd(subscription) }
    : { plan: 'free', planExpiresAt: null };
}

/** Whether the store will try to charge for `subscription` again. */
export function isRenewing({ status }: Subscription): boolean {
  return status !== 'cancelled' && status !== 'expired';
}
