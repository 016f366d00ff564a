import type { Store, Subscription } from '@daycomb/core/plans';

/** A subscription as its store reports it. */
export interface StoreSubscription extends Omit<Subscription, 'id'> {
  /** Stays the same across renewals. */
  token: string;
  /** The user id that the app attached to the purchase, if it was made in the app. */
  accountId: string | null;
  /** The token of the subscription that this one replaced in a change of plan. */
  replacedToken?: string;
  needsAcknowledgement?: boolean;
}

export interface StoreGateway {
  /** Resolves to null if `token` is not a completed purchase of one of our products. */
  readSubscription(token: string): Promise<StoreSubscription | null>;
  /** Only for a store that reports `needsAcknowledgement`. */
  acknowledge?(subscription: StoreSubscription): Promise<void>;
  /** The token that a notification is about, if any. Throws if `body` is malformed. */
  readNotificationToken(body: unknown): string | undefined;
}

export interface PlansAdapters {
  storeGateways: Partial<Record<Store, StoreGateway>>;
  /** The last segment of the notification URLs. Set whenever a store is configured. */
  storeNotificationSecret?: string;
}
