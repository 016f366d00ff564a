import { STORES } from '@daycomb/core/plans';
import { expect, test } from './support/fixtures';

async function openPlans(openPhone, user, store = 'app_store') {
  const phone = await openPhone(user);
  await phone.page.evaluate((name) => localStorage.setItem('store', name), store);
  await phone.restartApp();
  await phone.tapButton('Settings');
  await phone.openField('Plan');
  return phone;
}

async function buyPlan(phone, planName) {
  await phone.tapButton(new RegExp(`^Subscribe to ${planName}`));
  await phone.tapButton('Pay');
  await expect(phone.getText(`Welcome to ${planName}.`)).toBeVisible();
}

for (const store of STORES) {
  test(`a user buys Pro and then Max through ${store}`, async ({ openPhone, stack }) => {
    const phone = await openPlans(openPhone, await stack.createUser(), store);

    await buyPlan(phone, 'Pro');
    await buyPlan(phone, 'Max');

    await expect(phone.getText(/^You are on Max \| Renews on/)).toBeVisible();
  });
}

test('a cancelled purchase leaves the plan unchanged', async ({ openPhone, stack }) => {
  const phone = await openPlans(openPhone, await stack.createUser());

  await phone.tapButton(/^Subscribe to Pro/);
  await phone.tapButton('Cancel');

  await expect(phone.getButton(/^Subscribe to Pro/)).toHaveAttribute('aria-busy', 'false');
  await expect(phone.getText('You are on Free')).toBeVisible();
});

test('a failed purchase says so and leaves the plan unchanged', async ({ openPhone, stack }) => {
  const phone = await openPlans(openPhone, await stack.createUser());

  await phone.tapButton(/^Subscribe to Pro/);
  await phone.tapButton('Fail the payment');

  await expect(phone.getText(/^The purchase did not go through/)).toBeVisible();
  await expect(phone.getText('You are on Free')).toBeVisible();
});

test('Restore finds a purchase that was made on another phone', async ({ openPhone, stack }) => {
  const user = await stack.createUser();
  stack.standIns.plans.purchases.createPurchase({
    store: 'app_store',
    plan: 'max',
    accountId: user.id,
  });
  const phone = await openPlans(openPhone, user);

  await phone.tapButton('Restore purchases');

  await expect(phone.getText(/^You are on Max/)).toBeVisible();
});

test('Restore says when there is nothing to restore', async ({ openPhone, stack }) => {
  const phone = await openPlans(openPhone, await stack.createUser());

  await phone.tapButton('Restore purchases');

  await expect(phone.getText('The store has no active subscription to restore.')).toBeVisible();
});

test('turning off renewal keeps the plan and shows its end date', async ({ openPhone, stack }) => {
  const phone = await openPlans(openPhone, await stack.createUser());
  await buyPlan(phone, 'Pro');

  await phone.tapButton('Manage subscription');
  await phone.tapButton('Turn off renewal');

  await expect(phone.getText(/^You are on Pro \| Ends on/)).toBeVisible();
});

test('a subscriber of one store cannot buy again from the other', async ({ openPhone, stack }) => {
  const user = await stack.createUser();
  await buyPlan(await openPlans(openPhone, user, 'google_play'), 'Pro');
  const phone = await openPlans(openPhone, user, 'app_store');

  await phone.tapButton(/^Subscribe to Max/);

  await expect(phone.getText(/^Your subscription is billed by Google Play/)).toBeVisible();
});

test('deleting an account warns that the store keeps billing', async ({ openPhone, stack }) => {
  const phone = await openPlans(openPhone, await stack.createUser());
  await buyPlan(phone, 'Pro');

  await phone.tapButton('Back');
  await phone.tapButton('Delete account');

  await expect(phone.getText(/the App Store keeps charging you/)).toBeVisible();
});

test('an interrupted confirmation is repeated when the app next connects', async ({
  openPhone,
  stack,
}) => {
  const phone = await openPlans(openPhone, await stack.createUser());
  await phone.page.route('**/subscriptions', (route) => route.abort(), { times: 1 });
  await phone.tapButton(/^Subscribe to Pro/);
  await phone.tapButton('Pay');
  await expect(phone.getText(/^Your payment went through/)).toBeVisible();

  await phone.goOffline();
  await phone.goOnline();

  await expect(phone.getText(/^You are on Pro/)).toBeVisible();
});
