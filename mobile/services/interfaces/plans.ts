import type { PaidPlan, PurchaseReference, Store } from '@daycomb/core/plans';
import type { Unsubscribe } from './device';

export interface PlanOffer {
  plan: PaidPlan;
  /** The monthly price, formatted by the store in the customer's currency. */
  price: string;
}

/** What the device's store reports. Only the server's confirmation changes the user's plan. */
export interface StorePurchase extends PurchaseReference {
  plan: PaidPlan;
}

/** A pending purchase awaits a parent's approval or a cash payment. */
export type PurchaseResult =
  { status: 'purchased'; purchase: StorePurchase } | { status: 'pending' | 'cancelled' | 'failed' };

export interface BillingService {
  store: Store;
  getPlans(): Promise<PlanOffer[]>;
  /** The store records `accountId` with the purchase, which ties it to that account. */
  purchase(planId: PaidPlan, accountId: string): Promise<PurchaseResult>;
  /** Like `currentEntitlement`, after a sync with the store that may ask the user to sign in. */
  restore(): Promise<StorePurchase | null>;
  currentEntitlement(): Promise<StorePurchase | null>;
  /** Tells the store that the server has recorded `purchase`. */
  finishPurchase(purchase: StorePurchase): Promise<void>;
  /** Reports renewals, approvals and purchases made outside the app. */
  onPurchasesChanged(listener: () => void): Unsubscribe;
  /** Opens the store's page for changing or cancelling a subscription. */
  manageSubscription(): Promise<unknown>;
}

export interface PlansServices {
  billing: BillingService;
}
