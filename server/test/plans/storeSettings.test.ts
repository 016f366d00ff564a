import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { startPlansStandIn } from '../../../dev/server/plans';
import { createPlansAdapters } from '../../src/adapters/plans';

let standIn;

beforeAll(async () => {
  standIn = await startPlansStandIn();
});
afterAll(() => standIn.stop());

function createGateways(overrides) {
  return createPlansAdapters({ ...standIn.environment, ...overrides }).storeGateways;
}

test('no store is enabled without settings', () => {
  expect(createPlansAdapters({})).toEqual({ storeGateways: {} });
});

test.each(['APP_STORE_KEY_ID', 'GOOGLE_PLAY_CLIENT_EMAIL', 'STORE_NOTIFICATION_SECRET'])(
  'a missing %s is named',
  (name) => {
    expect(() => createGateways({ [name]: '' })).toThrow(name);
  },
);

test('a malformed key is refused without being printed', () => {
  expect(() => createGateways({ APP_STORE_PRIVATE_KEY: 'secret text' })).toThrow(
    /^Invalid settings: "APP_STORE_PRIVATE_KEY" must be a private key in PEM format$/,
  );
});

test('a key may be written on one line', async () => {
  const key = standIn.environment.GOOGLE_PLAY_PRIVATE_KEY.replaceAll('\n', '\\n');
  const { token } = standIn.purchases.createPurchase({ store: 'google_play', plan: 'max' });

  const gateway = createGateways({ GOOGLE_PLAY_PRIVATE_KEY: key }).google_play;

  expect(await gateway.readSubscription(token)).toMatchObject({ plan: 'max' });
});

test.each([
  ['app_store', { APP_STORE_KEY_ID: 'OTHER' }],
  ['google_play', { GOOGLE_PLAY_CLIENT_EMAIL: 'other@daycomb.test' }],
])(
  'credentials that %s refuses are an error, not an unknown purchase',
  async (store, overrides) => {
    await expect(createGateways(overrides)[store].readSubscription('12345')).rejects.toThrow();
  },
);

test('the App Store sandbox is read only if its URL is set', async () => {
  const sandbox = await startPlansStandIn();
  onTestFinished(sandbox.stop);
  const { token } = sandbox.purchases.createPurchase({ store: 'app_store', plan: 'pro' });
  const sandboxSettings = { APP_STORE_SANDBOX_URL: sandbox.environment.APP_STORE_API_URL };

  expect(await createGateways({}).app_store.readSubscription(token)).toBeNull();
  expect(await createGateways(sandboxSettings).app_store.readSubscription(token)).toMatchObject({
    plan: 'pro',
  });
});
