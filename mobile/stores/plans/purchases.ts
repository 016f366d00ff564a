import { createConflictError } from '@daycomb/core/errors';
import {
  getActivePlan,
  getEntitlement,
  isRenewing,
  PLAN_NAMES,
  type PaidPlan,
  type Subscription,
} from '@daycomb/core/plans';
import { userKind, type Plan } from '@daycomb/core/accounts';
import { t } from 'i18next';
import { isTransientError } from '@/services/api/http';
import { combineUnsubscribes } from '@/services/emitter';
import type { Unsubscribe } from '@/services/interfaces/device';
import type { PlanOffer, StorePurchase } from '@/services/interfaces/plans';
import type { Session } from '@/services/session';
import { reportError, showNotice } from '../feedback';
import { getRecords, writeOnline } from '../records';
import { getNow, getServices } from '../runtime';
import { getSession } from '../session';
import { selectSubscriptions } from './plan';

/** Empty if the server could not confirm a purchase from this store, so that nobody pays in vain. */
export async function loadOffers(): Promise<PlanOffer[]> {
  const { billing } = getServices();
  const [capabilities, offers] = await Promise.all([
    getSession().api.get<Record<string, boolean>>('/capabilities'),
    billing.getPlans(),
  ]);
  return capabilities[billing.store] ? offers : [];
}

/** Resolves to the user's plan after the server has read `purchase` from its store. */
async function confirmPurchase(purchase: StorePurchase): Promise<Plan> {
  const { store, token } = purchase;
  const { subscriptions } = await writeOnline<{ subscriptions: Subscription[] }>(
    'POST',
    '/subscriptions',
    { store, token },
  );
  await getServices().billing.finishPurchase(purchase);
  return getEntitlement(subscriptions, getNow()).plan;
}

async function confirmNewPurchase(purchase: StorePurchase): Promise<void> {
  try {
    // Apple starts a lower plan only at the next renewal.
    const hasStarted = (await confirmPurchase(purchase)) === purchase.plan;
    const messageKey = hasStarted ? 'plans.results.purchased' : 'plans.results.deferred';
    showNotice({ message: t(messageKey, { plan: PLAN_NAMES[purchase.plan] }) });
  } catch (error) {
    if (!isTransientError(error)) throw error;
    // The usual "try again" message would suggest paying twice. `monitorPurchases` retries.
    reportError(error);
    showNotice({ message: t('plans.results.unconfirmed') });
  }
}

/** One store cannot change or replace a subscription that the other one bills. */
function assertBilledByThisStore(subscription: Subscription | undefined): void {
  if (subscription && subscription.store !== getServices().billing.store) {
    const store = t(`plans.stores.${subscription.store}`);
    throw createConflictError(t('plans.otherStore', { store }));
  }
}

export async function purchasePlan(plan: PaidPlan): Promise<void> {
  const { billing } = getServices();
  assertBilledByThisStore(selectSubscriptions(getRecords()).find(isRenewing));
  // Throws if the store account pays for another Daycomb account, whose plan this would replace.
  const existingPurchase = await billing.currentEntitlement();
  if (existingPurchase) await confirmPurchase(existingPurchase);

  const result = await billing.purchase(plan, getSession().userId);
  if (result.status === 'purchased') {
    await confirmNewPurchase(result.purchase);
  } else if (result.status !== 'cancelled') {
    showNotice({
      message: t(`plans.results.${result.status}`),
      isError: result.status === 'failed',
    });
  }
}

export async function restorePurchases(): Promise<void> {
  const purchase = await getServices().billing.restore();
  const plan = purchase ? await confirmPurchase(purchase) : 'free';
  const messageKey = plan === 'free' ? 'plans.results.nothingToRestore' : 'plans.results.restored';
  showNotice({ message: t(messageKey, { plan: PLAN_NAMES[plan] }) });
}

export async function manageSubscription(subscription: Subscription): Promise<void> {
  assertBilledByThisStore(subscription);
  await getServices().billing.manageSubscription();
}

/** Confirms a purchase that was approved later, or whose confirmation was interrupted. */
export function monitorPurchases({ userId, socket, sync }: Session): Unsubscribe {
  const { billing } = getServices();

  async function reconcileEntitlement() {
    const purchase = await billing.currentEntitlement();
    if (!purchase) return;
    const user = sync.records.reader.get(userKind, userId);
    const isConfirmed = user && getActivePlan(user, getNow()) === purchase.plan;
    await (isConfirmed ? billing.finishPurchase(purchase) : confirmPurchase(purchase));
  }

  function startReconciliation() {
    reconcileEntitlement().catch(reportError);
  }

  return combineUnsubscribes([
    socket.onFrame('ready', startReconciliation),
    billing.onPurchasesChanged(startReconciliation),
  ]);
}
