import './nativeModules';
import { Platform } from 'react-native';
import { StoreBilling } from '@/modules/store-billing';
import { plansServices } from '@/platform/plans';

const { billing } = plansServices;
const store = Platform.OS === 'ios' ? 'app_store' : 'google_play';

test('lists the paid plans with the prices of the store', async () => {
  expect(await billing.getPlans()).toEqual([
    { plan: 'pro', price: '£4.99' },
    { plan: 'max', price: '£4.99' },
  ]);
});

test('attaches the account id to a purchase', async () => {
  await billing.purchase('max', 'account-1');

  expect(StoreBilling.purchase).toHaveBeenLastCalledWith('daycomb.max.monthly', 'account-1');
});

test('returns the token of a completed purchase', async () => {
  StoreBilling.purchase.mockResolvedValueOnce({ status: 'purchased', token: '42' });

  expect(await billing.purchase('pro', 'account-1')).toEqual({
    status: 'purchased',
    purchase: { store, token: '42', plan: 'pro' },
  });
});

test('reports a native error as a failed purchase', async () => {
  StoreBilling.purchase.mockRejectedValueOnce(new Error('responseCode 3'));

  expect(await billing.purchase('pro', 'account-1')).toEqual({ status: 'failed' });
});

test('restore skips products that are not plans', async () => {
  StoreBilling.getActivePurchases.mockResolvedValueOnce([
    { productId: 'other', token: '1' },
    { productId: 'daycomb.max.monthly', token: '2' },
  ]);

  expect(await billing.restore()).toEqual({ store, token: '2', plan: 'max' });
});
