import { createConflictError, createInputError, createNotFoundError } from '@daycomb/core/errors';
import { purchaseReferenceSchema, STORES } from '@daycomb/core/plans';
import { validateInput } from '@daycomb/core/validation';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { ServerFeature } from '../feature';
import type { RateLimit } from '../ports';
import { createSignature, isValidSignature } from '../signing';
import { readRecords } from '../sync/readRecords';
import { enqueueTask } from '../tasks/task';
import type { StoreGateway } from './ports';
import {
  acknowledgePurchaseTask,
  getStoreGateway,
  refreshSubscription,
  refreshSubscriptionTask,
} from './refreshSubscription';
import { syncedSubscriptions } from './synced';
import { subscriptions } from './tables';

const CONFIRMATION_LIMIT: RateLimit = { name: 'subscriptions', maxCount: 30, windowSeconds: 3600 };

/** Compares signatures of the two secrets, which takes the same time for any `candidate`. */
function isNotificationSecret({ settings, adapters }: ServerContext, candidate: string): boolean {
  if (!adapters.storeNotificationSecret) return false;
  const signature = createSignature(settings.secret, ['store', candidate]);
  return isValidSignature(settings.secret, ['store', adapters.storeNotificationSecret], signature);
}

function readNotificationToken(gateway: StoreGateway, body: unknown): string | undefined {
  try {
    return gateway.readNotificationToken(body);
  } catch {
    throw createInputError({ body: 'The body is not a notification from this store.' });
  }
}

export const plansFeature: ServerFeature = {
  syncedTables: [syncedSubscriptions],
  tasks: [refreshSubscriptionTask, acknowledgePurchaseTask],

  getCapabilities: ({ adapters }) =>
    Object.fromEntries(STORES.map((store) => [store, adapters.storeGateways[store] !== undefined])),

  addRoutes(router, context) {
    router.post('/subscriptions', async (request, response) => {
      const { userId } = response.locals;
      const reference = validateInput(purchaseReferenceSchema, request.body);
      await context.adapters.rateLimiter.consume(CONFIRMATION_LIMIT, userId);

      const ownerId = await refreshSubscription(context, reference, userId);
      if (!ownerId) throw createNotFoundError('The store has no record of this purchase.');
      if (ownerId !== userId) {
        throw createConflictError(
          'This subscription belongs to another Daycomb account. Sign in to that account to use it.',
          'subscription_taken',
        );
      }
      const isOwned = eq(subscriptions.userId, userId);
      response.json({ subscriptions: await readRecords(context.db, syncedSubscriptions, isOwned) });
    });
  },

  addPublicRoutes(router, context) {
    // A notification only says which purchase to read again; nothing else in it is trusted.
    router.post('/store-notifications/:store/:secret', async (request, response) => {
      const store = STORES.find((name) => name === request.params.store);
      if (!store || !isNotificationSecret(context, request.params.secret)) {
        throw createNotFoundError('There is no such route.');
      }
      const token = readNotificationToken(getStoreGateway(context, store), request.body);
      if (token !== undefined) {
        const reference = validateInput(purchaseReferenceSchema, { store, token });
        await enqueueTask(context.db, refreshSubscriptionTask, reference);
      }
      response.json({});
    });
  },
};
