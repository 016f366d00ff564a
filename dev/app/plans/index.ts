import { PLAN_NAMES, type Store } from '@daycomb/core/plans';
import { readResponse, sendJsonRequest } from '@/services/api/http';
import type { BillingService, PlansServices, StorePurchase } from '@/services/interfaces/plans';
import { askChoice } from '@/stores/dialog';
import { showNotice } from '@/stores/feedback';
import { getSession } from '@/stores/session';
import type { PurchaseState } from '../../server/plans/purchases';
import { apiUrl } from '../apiUrl';

/** Set `store` to `google_play` in localStorage to buy as an Android phone would. */
const store: Store = localStorage.getItem('store') === 'google_play' ? 'google_play' : 'app_store';

async function callStore(method: string, path: string, body?: object) {
  const request = { url: `${apiUrl}/dev/store${path}`, headers: {} };
  const response = await sendJsonRequest(method, request, body);
  return readResponse<{ purchase: StorePurchase | null }>(response).body.purchase;
}

function fetchAccountPurchase(): Promise<StorePurchase | null> {
  return callStore('GET', `/accounts/${getSession().userId}/purchase`);
}

/** The accounts that have bought in this browser tab. Only `restore` finds other purchases. */
const buyerIds = new Set<string>();

/** Buys from the dev server's store stand-ins, so the server confirms it as it would a real one. */
const localBilling: BillingService = {
  store,
  getPlans: async () => [
    { plan: 'pro', price: '£4.99' },
    { plan: 'max', price: '£14.99' },
  ],
  async purchase(plan, accountId) {
    const choice = await askChoice<'paid' | 'failed'>({
      title: `Test store: Daycomb ${PLAN_NAMES[plan]}`,
      message: 'Nothing is charged.',
      options: [
        { value: 'paid', label: 'Pay' },
        { value: 'failed', label: 'Fail the payment', isDestructive: true },
      ],
    });
    if (choice !== 'paid') return { status: choice ?? 'cancelled' };
    const purchase = await callStore('POST', '/purchases', { store, plan, accountId });
    buyerIds.add(accountId);
    return purchase ? { status: 'purchased', purchase } : { status: 'failed' };
  },
  restore: fetchAccountPurchase,
  currentEntitlement: async () =>
    buyerIds.has(getSession().userId) ? fetchAccountPurchase() : null,
  finishPurchase: () => Promise.resolve(),
  onPurchasesChanged: () => () => undefined,
  async manageSubscription() {
    const purchase = await fetchAccountPurchase();
    if (!purchase) return showNotice({ message: 'The test store has no subscription for you.' });
    const state = await askChoice<PurchaseState>({
      title: 'Test store: your subscription',
      options: [
        { value: 'active', label: 'Renew it' },
        { value: 'cancelled', label: 'Turn off renewal' },
        { value: 'grace', label: 'Miss a payment' },
        { value: 'expired', label: 'Let it expire' },
        { value: 'refunded', label: 'Refund it' },
      ],
    });
    if (state) await callStore('PATCH', '/purchases', { store, token: purchase.token, state });
  },
};

export const plansServices: PlansServices = { billing: localBilling };
