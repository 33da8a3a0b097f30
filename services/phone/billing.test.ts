import { Platform } from 'react-native';

import { requireBillingModule } from '@/modules/billing';

import { createPhoneBilling } from './billing';
import { createNativeModule } from './testing/nativeModule';

jest.mock('@/modules/billing');

const PURCHASED = { state: 'purchased', purchasedAtMs: 300 };
const PENDING = { state: 'pending', purchasedAtMs: 400, unacknowledgedToken: 'token' };

function setUp(platform, purchases = []) {
  jest.replaceProperty(Platform, 'OS', platform);
  const store = createNativeModule({
    getProduct: jest.fn(async () => ({ displayPrice: '9,99 €', isFamilyShareable: true })),
    purchase: jest.fn(async () => 'completed'),
    getPurchases: jest.fn(async () => purchases),
    ...(platform === 'ios'
      ? {
          synchronizeAccount: jest.fn(async () => 'completed'),
          getAppTransactionDates: jest.fn(async () => [100, 200]),
        }
      : { acknowledgePurchase: jest.fn(async () => {}) }),
  });
  requireBillingModule.mockReturnValue(store);
  return { store, billing: createPhoneBilling() };
}

afterEach(() => jest.restoreAllMocks());

test('the product has the price as the store formats it', async () => {
  expect(await setUp('ios').billing.getProduct()).toEqual({
    status: 'loaded',
    product: { displayPrice: '9,99 €', isFamilyShareable: true },
  });
});

test.each(['getProduct', 'purchase', 'restore', 'getOwnership', 'getReceiptDates'])(
  '%s reports a store failure as unavailable',
  async (method) => {
    const { store, billing } = setUp('android');
    for (const call of [store.getProduct, store.purchase, store.getPurchases]) {
      call.mockRejectedValue(new Error('offline'));
    }
    expect(await billing[method]()).toEqual({ status: 'unavailable', reason: 'offline' });
  },
);

test.each([
  ['notOwned', []],
  ['owned', [PENDING, PURCHASED]],
  ['pending', [PENDING]],
  ['unavailable', [{ state: 'unverified', purchasedAtMs: 1 }]],
])('ownership is %s for %j', async (status, purchases) => {
  expect(await setUp('ios', purchases).billing.getOwnership()).toMatchObject({ status });
});

test.each(['pending', 'cancelled'])('a %s purchase flow is reported as it is', async (status) => {
  const { store, billing } = setUp('ios');
  store.purchase.mockResolvedValue(status);
  expect(await billing.purchase()).toEqual({ status });
});

test('an App Store purchase succeeds before its entitlement is listed', async () => {
  expect(await setUp('ios').billing.purchase()).toEqual({ status: 'purchased' });
});

test.each([
  ['purchased', [PURCHASED]],
  ['pending', [PENDING]],
  ['unavailable', []],
])('a completed Play flow is %s for %j', async (status, purchases) => {
  expect(await setUp('android', purchases).billing.purchase()).toMatchObject({ status });
});

test.each(['purchase', 'getOwnership'])('%s acknowledges a new Play purchase', async (method) => {
  const { store, billing } = setUp('android', [{ ...PURCHASED, unacknowledgedToken: 'token' }]);
  await billing[method]();
  expect(store.acknowledgePurchase.mock.calls).toEqual([['token']]);
});

test('pending and acknowledged purchases are not acknowledged', async () => {
  const { store, billing } = setUp('android', [PENDING, PURCHASED]);
  await billing.getOwnership();
  expect(store.acknowledgePurchase).not.toHaveBeenCalled();
});

test('a failed acknowledgement still gives Pro', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { store, billing } = setUp('android', [{ ...PURCHASED, unacknowledgedToken: 'token' }]);
  store.acknowledgePurchase.mockRejectedValue(new Error('offline'));
  expect(await billing.getOwnership()).toEqual({ status: 'owned' });
});

test('reading ownership never shows the App Store sign-in', async () => {
  const { store, billing } = setUp('ios');
  await billing.getOwnership();
  expect(store.synchronizeAccount).not.toHaveBeenCalled();
});

test.each(['ios', 'android'])('restore finds a purchase on %s', async (platform) => {
  expect(await setUp(platform, [PURCHASED]).billing.restore()).toEqual({ status: 'owned' });
});

test('cancelling the App Store sign-in cancels the restore', async () => {
  const { store, billing } = setUp('ios');
  store.synchronizeAccount.mockResolvedValue('cancelled');
  expect(await billing.restore()).toEqual({ status: 'cancelled' });
});

test.each([
  ['ios', [100, 200, 300]],
  ['android', [300]],
])('receipt dates on %s are %j', async (platform, datesMs) => {
  const { billing } = setUp(platform, [PURCHASED, PENDING]);
  expect(await billing.getReceiptDates()).toEqual({ status: 'loaded', datesMs });
});

test('a cancelled sign-in for the receipt dates is not requested again', async () => {
  const { store, billing } = setUp('ios');
  store.getAppTransactionDates.mockRejectedValue(new Error('userCancelled'));
  await billing.getReceiptDates();
  await billing.getReceiptDates();
  expect(store.getAppTransactionDates).toHaveBeenCalledTimes(1);
});

test('a listener hears purchase changes until it unsubscribes', () => {
  const { store, billing } = setUp('ios');
  const listener = jest.fn();
  const unsubscribe = billing.subscribe(listener);
  store.emit('onPurchasesChanged');
  unsubscribe();
  store.emit('onPurchasesChanged');
  expect(listener).toHaveBeenCalledTimes(1);
});
