import { findPlanByProductId, PRODUCT_IDS, type Store } from '@daycomb/core/plans';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { StoreBilling, type NativePurchase } from '@/modules/store-billing';
import type { BillingService, PlansServices, StorePurchase } from '@/services/interfaces/plans';
import { crashReporter } from '../crashReporter';

const MANAGEMENT_URLS: Record<Store, string> = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  google_play: 'https://play.google.com/store/account/subscriptions',
};

const store: Store = Platform.OS === 'ios' ? 'app_store' : 'google_play';

function toStorePurchase({ productId, token }: NativePurchase): StorePurchase | null {
  const plan = findPlanByProductId(productId);
  return plan ? { store, token, plan } : null;
}

async function readCurrentEntitlement(): Promise<StorePurchase | null> {
  const purchases = await StoreBilling.getActivePurchases();
  return purchases.map(toStorePurchase).find((purchase) => purchase !== null) ?? null;
}

const billing: BillingService = {
  store,
  async getPlans() {
    const products = await StoreBilling.getProducts(Object.values(PRODUCT_IDS));
    return products.flatMap(({ productId, price }) => {
      const plan = findPlanByProductId(productId);
      return plan ? [{ plan, price }] : [];
    });
  },
  async purchase(plan, accountId) {
    try {
      const result = await StoreBilling.purchase(PRODUCT_IDS[plan], accountId);
      if (result.status !== 'purchased') return result;
      return { status: 'purchased', purchase: { store, token: result.token, plan } };
    } catch (error) {
      crashReporter.report(error);
      return { status: 'failed' };
    }
  },
  async restore() {
    await StoreBilling.syncPurchases?.();
    return readCurrentEntitlement();
  },
  currentEntitlement: readCurrentEntitlement,
  finishPurchase: async ({ token }) => StoreBilling.finishTransactions?.(token),
  onPurchasesChanged(listener) {
    const subscription = StoreBilling.addListener('onPurchasesChanged', listener);
    return () => subscription.remove();
  },
  manageSubscription: () => openURL(MANAGEMENT_URLS[store]),
};

export const plansServices: PlansServices = { billing };
