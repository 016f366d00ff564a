import { userKind } from '@daycomb/core/accounts';
import { STORES, subscriptionKind } from '@daycomb/core/plans';
import { DAY_MS, HOUR_MS } from '@daycomb/core/time';
import { sql } from 'drizzle-orm';
import { afterEach, describe, expect, test } from 'vitest';
import { ApiClient } from '../../../dev/server/apiClient';
import { sendStoreNotification } from '../../../dev/server/plans';
import { getSubscriptionId } from '../../src/plans/saveSubscription';
import { setUpTestServer } from '../support/testServer';

const POLL_OPTIONS = { timeout: 15_000 };

const server = setUpTestServer({ environment: { LOG_LEVEL: 'silent' } });

afterEach(() => server.standIns.plans.setIsDown(false));

function createPurchase(store, user, plan = 'pro') {
  return server.standIns.plans.purchases.createPurchase({ store, plan, accountId: user?.id });
}

function confirmPurchase(user, { store, token }) {
  return user.request('POST', '/subscriptions', { store, token });
}

async function createSubscriber(store, plan = 'pro') {
  const user = await server.createUser();
  const purchase = createPurchase(store, user, plan);
  await confirmPurchase(user, purchase);
  return { user, purchase };
}

async function readPlanState(user) {
  const [subscription] = await user.listRecords(subscriptionKind);
  const [{ plan, planExpiresAt }] = await user.listRecords(userKind);
  return { plan, planExpiresAt, status: subscription?.status };
}

function pollPlanState(user) {
  return expect.poll(() => readPlanState(user), POLL_OPTIONS);
}

function changeState(purchase, state) {
  server.standIns.plans.purchases.setState(purchase, state);
  return sendStoreNotification(server.url, purchase);
}

describe.each(STORES)('%s', (store) => {
  test('a confirmed purchase sets the plan with an expiry', async () => {
    const { user, purchase } = await createSubscriber(store);

    const planExpiresAt = new Date(purchase.expiresAtMs + DAY_MS).toISOString();
    expect(await readPlanState(user)).toEqual({ plan: 'pro', planExpiresAt, status: 'active' });
  });

  test('the token is not synced to devices', async () => {
    const { user, purchase } = await createSubscriber(store);

    expect(JSON.stringify(await user.pullChanges())).not.toContain(purchase.token);
  });

  test.each(['12345', 'not-a-token'])('the unknown token %s gives 404', async (token) => {
    const user = await server.createUser();

    expect((await confirmPurchase(user, { store, token })).status).toBe(404);
  });

  test('another account cannot claim a purchase, even before its buyer does', async () => {
    const [buyer, otherUser] = [await server.createUser(), await server.createUser()];

    const response = await confirmPurchase(otherUser, createPurchase(store, buyer));

    expect(response.body.error.code).toBe('subscription_taken');
    expect(await readPlanState(otherUser)).toMatchObject({ plan: 'free' });
  });

  test('one of two simultaneous claims wins a purchase made outside the app', async () => {
    const users = [await server.createUser(), await server.createUser()];
    const purchase = createPurchase(store);

    const responses = await Promise.all(users.map((user) => confirmPurchase(user, purchase)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('a new account can restore the purchase of a deleted one', async () => {
    const { user, purchase } = await createSubscriber(store);
    await user.call('DELETE', '/account');
    const newUser = await server.createUser();

    await confirmPurchase(newUser, purchase);

    expect(await readPlanState(newUser)).toMatchObject({ plan: 'pro' });
  });

  test('a change of plan replaces the old plan', async () => {
    const { user } = await createSubscriber(store, 'max');

    await confirmPurchase(user, createPurchase(store, user, 'pro'));

    expect(await readPlanState(user)).toMatchObject({ plan: 'pro' });
  });

  test('a notification grants a purchase that the app never confirmed', async () => {
    const user = await server.createUser();

    await sendStoreNotification(server.url, createPurchase(store, user));

    await pollPlanState(user).toMatchObject({ plan: 'pro' });
  });

  test('a renewal extends the expiry', async () => {
    const { user, purchase } = await createSubscriber(store);

    await changeState(purchase, 'active');

    const planExpiresAt = new Date(purchase.expiresAtMs + DAY_MS).toISOString();
    await pollPlanState(user).toMatchObject({ planExpiresAt });
  });

  test.each(['cancelled', 'grace'])('%s keeps the plan until its period ends', async (state) => {
    const { user, purchase } = await createSubscriber(store);

    await changeState(purchase, state);

    const planExpiresAt = new Date(purchase.expiresAtMs).toISOString();
    await pollPlanState(user).toEqual({ plan: 'pro', planExpiresAt, status: state });
  });

  test.each(['on_hold', 'expired', 'refunded'])('%s ends the plan', async (state) => {
    const { user, purchase } = await createSubscriber(store);

    await changeState(purchase, state);

    await pollPlanState(user).toMatchObject({ plan: 'free', planExpiresAt: null });
  });

  test('the state comes from the store, not from the notification', async () => {
    const { user, purchase } = await createSubscriber(store);
    server.standIns.plans.purchases.setState(purchase, 'refunded');

    await sendStoreNotification(server.url, { ...purchase, state: 'active' });

    await pollPlanState(user).toMatchObject({ plan: 'free' });
  });

  test('a task at expiry ends the plan without a notification', async () => {
    const user = await server.createUser();
    const purchase = createPurchase(store, user);
    purchase.expiresAtMs = Date.now() + HOUR_MS;
    const expiresAt = new Date(purchase.expiresAtMs).toISOString();
    await confirmPurchase(user, purchase);
    server.standIns.plans.purchases.setState(purchase, 'expired');

    await server.context.db.execute(sql`
      select graphile_worker.reschedule_jobs(array(
        select id from graphile_worker.jobs
        where key = ${`check ${getSubscriptionId(purchase)}`} and run_at = ${expiresAt}
      ), run_at => now())`);

    await pollPlanState(user).toMatchObject({ plan: 'free', status: 'expired' });
  });

  test('an outage of the store gives 503 and keeps the plan', async () => {
    const { user, purchase } = await createSubscriber(store);
    server.standIns.plans.setIsDown(true);

    expect((await confirmPurchase(user, purchase)).status).toBe(503);
    expect(await readPlanState(user)).toMatchObject({ plan: 'pro' });
  });

  test('a notification with the wrong secret gives 404', async () => {
    const response = await new ApiClient(server.url).request(
      'POST',
      `/store-notifications/${store}/wrong`,
      {},
    );

    expect(response.status).toBe(404);
  });

  test('a malformed notification gives 400', async () => {
    const secret = server.standIns.plans.environment.STORE_NOTIFICATION_SECRET;

    const response = await new ApiClient(server.url).request(
      'POST',
      `/store-notifications/${store}/${secret}`,
      {},
    );

    expect(response.status).toBe(400);
  });
});

test('a Google Play purchase is acknowledged', async () => {
  const { purchase } = await createSubscriber('google_play');

  await expect.poll(() => purchase.isAcknowledged, POLL_OPTIONS).toBe(true);
});

test('an App Store subscription that is bought again by another account moves to it', async () => {
  const { user, purchase } = await createSubscriber('app_store');
  const newBuyer = await server.createUser();
  purchase.accountId = newBuyer.id;

  await confirmPurchase(newBuyer, purchase);

  expect(await readPlanState(newBuyer)).toMatchObject({ plan: 'pro' });
  expect(await readPlanState(user)).toMatchObject({ plan: 'free', status: undefined });
});

test('a user cannot set their own plan', async () => {
  const user = await server.createUser();

  expect((await user.request('PATCH', '/me', { plan: 'max' })).status).toBe(400);
});
