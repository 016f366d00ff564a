import { randomInt, randomUUID } from 'node:crypto';
import {
  PRODUCT_IDS,
  type PaidPlan,
  type PurchaseReference,
  type Store,
} from '@daycomb/core/plans';
import { DAY_MS } from '@daycomb/core/time';

const PERIOD_MS = 30 * DAY_MS;
const GRACE_PERIOD_MS = 6 * DAY_MS;

export const PURCHASE_STATES = [
  'active',
  'cancelled',
  'grace',
  'on_hold',
  'expired',
  'refunded',
] as const;
export type PurchaseState = (typeof PURCHASE_STATES)[number];

export interface PurchaseOrder {
  store: Store;
  plan: PaidPlan;
  accountId?: string;
}

export interface Purchase extends PurchaseOrder, PurchaseReference {
  productId: string;
  state: PurchaseState;
  /** The end of the paid period, or of the grace period. */
  expiresAtMs: number;
  isAcknowledged: boolean;
  replacedToken?: string;
}

/** What both store stand-ins have sold. It is lost when the dev server stops. */
export class PurchaseRepository {
  private readonly purchases = new Map<string, Purchase>();

  findByToken(store: Store, token: string): Purchase | undefined {
    const purchase = this.purchases.get(token);
    return purchase?.store === store ? purchase : undefined;
  }

  findCurrent(accountId: string): Purchase | undefined {
    return [...this.purchases.values()].findLast(
      (purchase) => purchase.accountId === accountId && purchase.expiresAtMs > Date.now(),
    );
  }

  /** In a change of plan Apple keeps the token, and Google issues one that links to the old. */
  createPurchase(order: PurchaseOrder): Purchase {
    const current = order.accountId ? this.findCurrent(order.accountId) : undefined;
    const replaced = current?.store === order.store ? current : undefined;
    if (replaced) this.setState(replaced, 'expired');

    const tokens =
      order.store === 'app_store'
        ? { token: replaced?.token ?? String(2e15 + randomInt(1e12)) }
        : { token: `play.${randomUUID()}`, replacedToken: replaced?.token };
    const purchase: Purchase = {
      ...order,
      ...tokens,
      productId: PRODUCT_IDS[order.plan],
      state: 'active',
      expiresAtMs: Date.now() + PERIOD_MS,
      isAcknowledged: false,
    };
    this.purchases.set(purchase.token, purchase);
    return purchase;
  }

  /** Setting `active` renews for one more period. */
  setState(purchase: Purchase, state: PurchaseState): void {
    purchase.state = state;
    if (state === 'active') purchase.expiresAtMs += PERIOD_MS;
    else if (state === 'grace') purchase.expiresAtMs = Date.now() + GRACE_PERIOD_MS;
    else if (state !== 'cancelled') purchase.expiresAtMs = Date.now();
  }
}
