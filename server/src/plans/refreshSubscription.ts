import { Refusal } from '@daycomb/core/errors';
import type { PurchaseReference, Store } from '@daycomb/core/plans';
import { addMinutes, MINUTES_PER_DAY, type Instant } from '@daycomb/core/time';
import type { ServerContext } from '../context';
import { runSystemWrite } from '../sync/runWrite';
import type { Write } from '../sync/write';
import { enqueueTask, type Task } from '../tasks/task';
import type { StoreGateway, StoreSubscription } from './ports';
import { getSubscriptionId, saveSubscription } from './saveSubscription';

const OVERDUE_CHECK_INTERVAL_MINUTES = 60;

export function getStoreGateway({ adapters }: ServerContext, store: Store): StoreGateway {
  const gateway = adapters.storeGateways[store];
  if (!gateway) throw new Refusal(503, 'unavailable', 'Purchases are not available right now.');
  return gateway;
}

/** Checks at expiry and at least daily, so that a lost notification delays a change by a day at most. */
function getNextCheckTime({ status, expiresAt }: StoreSubscription, now: Instant): Instant {
  const tomorrow = addMinutes(now, MINUTES_PER_DAY);
  if (status === 'suspended' || expiresAt > tomorrow) return tomorrow;
  return expiresAt > now ? expiresAt : addMinutes(now, OVERDUE_CHECK_INTERVAL_MINUTES);
}

async function enqueueFollowUpTasks({ db, now }: Write, subscription: StoreSubscription) {
  const reference = { store: subscription.store, token: subscription.token };
  const id = getSubscriptionId(reference);
  if (subscription.needsAcknowledgement) {
    await enqueueTask(db, acknowledgePurchaseTask, reference, { jobKey: `acknowledge ${id}` });
  }
  if (subscription.status !== 'expired') {
    await enqueueTask(db, refreshSubscriptionTask, reference, {
      jobKey: `check ${id}`,
      runAt: new Date(getNextCheckTime(subscription, now)),
    });
  }
}

/** Reads a purchase from its store and saves it. Returns its owner's id, if it exists and has one. */
export async function refreshSubscription(
  context: ServerContext,
  { store, token }: PurchaseReference,
  claimantId?: string,
): Promise<string | undefined> {
  const checkedAt = context.adapters.clock.now().toISOString();
  const subscription = await getStoreGateway(context, store)
    .readSubscription(token)
    .catch((error: unknown) => {
      context.logger.error({ store, err: error }, 'store request failed');
      throw new Refusal(
        503,
        'unavailable',
        'The store could not confirm your purchase yet. Try Restore purchases in a moment.',
      );
    });
  if (!subscription) return undefined;

  return runSystemWrite(context, async (write) => {
    const ownerId = await saveSubscription(write, subscription, checkedAt, claimantId);
    if (ownerId) await enqueueFollowUpTasks(write, subscription);
    return ownerId;
  });
}

export const refreshSubscriptionTask: Task<PurchaseReference> = {
  name: 'refresh_subscription',
  async run(context, reference) {
    await refreshSubscription(context, reference);
  },
};

/** Google refunds a purchase that is not acknowledged within three days. */
export const acknowledgePurchaseTask: Task<PurchaseReference> = {
  name: 'acknowledge_purchase',
  async run(context, { store, token }) {
    const gateway = getStoreGateway(context, store);
    const subscription = await gateway.readSubscription(token);
    if (subscription?.needsAcknowledgement) await gateway.acknowledge?.(subscription);
  },
};
