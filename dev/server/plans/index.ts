import { createNotFoundError } from '@daycomb/core/errors';
import { PAID_PLANS, STORES, type PurchaseReference } from '@daycomb/core/plans';
import { idSchema, validateInput } from '@daycomb/core/validation';
import express, { type Router } from 'express';
import Joi from 'joi';
import { ApiClient } from '../apiClient';
import { listenOnFreePort, LOOPBACK_HOST, type StandIn } from '../standIn';
import {
  createAppStoreNotification,
  createAppStoreRouter,
  getAppStoreEnvironment,
} from './appStore';
import {
  createGooglePlayNotification,
  createGooglePlayRouter,
  getGooglePlayEnvironment,
} from './googlePlay';
import {
  PURCHASE_STATES,
  PurchaseRepository,
  type Purchase,
  type PurchaseOrder,
  type PurchaseState,
} from './purchases';

const NOTIFICATION_SECRET = 'development_only_notification_secret';

const orderSchema = Joi.object<PurchaseOrder>({
  store: Joi.valid(...STORES).required(),
  plan: Joi.valid(...PAID_PLANS).required(),
  accountId: idSchema,
});

const stateChangeSchema = Joi.object<PurchaseReference & { state: PurchaseState }>({
  store: Joi.valid(...STORES).required(),
  token: Joi.string().required(),
  state: Joi.valid(...PURCHASE_STATES).required(),
});

export interface PlansStandIn extends StandIn {
  purchases: PurchaseRepository;
  setIsDown(isDown: boolean): void;
}

/** Tells the server at `serverUrl` that `purchase` has changed, as its store would. */
export async function sendStoreNotification(serverUrl: string, purchase: Purchase): Promise<void> {
  const body =
    purchase.store === 'app_store'
      ? await createAppStoreNotification(purchase)
      : createGooglePlayNotification(purchase);
  const path = `/store-notifications/${purchase.store}/${NOTIFICATION_SECRET}`;
  await new ApiClient(serverUrl).call('POST', path, body);
}

/** What the browser's `BillingService` calls in place of the phone's store. */
function addCustomerRoutes(router: Router, purchases: PurchaseRepository): void {
  router.post('/store/purchases', (request, response) => {
    response.json({ purchase: purchases.createPurchase(validateInput(orderSchema, request.body)) });
  });
  router.get('/store/accounts/:accountId/purchase', (request, response) => {
    response.json({ purchase: purchases.findCurrent(request.params.accountId) ?? null });
  });
  router.patch('/store/purchases', async (request, response) => {
    const { store, token, state } = validateInput(stateChangeSchema, request.body);
    const purchase = purchases.findByToken(store, token);
    if (!purchase) throw createNotFoundError();
    purchases.setState(purchase, state);
    await sendStoreNotification(`http://${LOOPBACK_HOST}:${request.socket.localPort}`, purchase);
    response.json({ purchase });
  });
}

/** A local App Store and Google Play on one port. */
export async function startPlansStandIn(): Promise<PlansStandIn> {
  const purchases = new PurchaseRepository();
  let isDown = false;
  const server = await listenOnFreePort(
    express()
      .use((_request, response, next) => (isDown ? response.sendStatus(503) : next()))
      .use(createAppStoreRouter(purchases), createGooglePlayRouter(purchases)),
  );

  return {
    purchases,
    environment: {
      ...getAppStoreEnvironment(server.url),
      ...getGooglePlayEnvironment(server.url),
      STORE_NOTIFICATION_SECRET: NOTIFICATION_SECRET,
    },
    setIsDown(value) {
      isDown = value;
    },
    addRoutes: (router) => addCustomerRoutes(router, purchases),
    stop: server.stop,
  };
}
