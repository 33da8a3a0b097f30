import { Platform } from 'react-native';

import { requireBillingModule, type StorePurchase } from '@/modules/billing';
import type { Billing, OwnershipResult, StoreUnavailable } from '@/services/billing';

/** The non-consumable's ID in both App Store Connect and Play Console. */
const PRO_PRODUCT_ID = 'com.lullmere.app.pro';

function describeFailure(error: unknown): StoreUnavailable {
  return { status: 'unavailable', reason: error instanceof Error ? error.message : String(error) };
}

async function callStore<Result>(call: () => Promise<Result>): Promise<Result | StoreUnavailable> {
  try {
    return await call();
  } catch (error) {
    return describeFailure(error);
  }
}

function deriveOwnership(purchases: StorePurchase[]): OwnershipResult {
  const states = purchases.map(({ state }) => state);
  if (states.includes('purchased')) return { status: 'owned' };
  if (states.includes('pending')) return { status: 'pending' };
  // A wrong device clock can fail verification, so this must not remove Pro.
  if (states.includes('unverified')) return describeFailure('The transaction is unverified.');
  return { status: 'notOwned' };
}

export function createPhoneBilling(): Billing {
  const store = requireBillingModule();
  const isAppStore = Platform.OS === 'ios';
  let appDatesPromise: Promise<number[]> | undefined;

  /**
   * Asks once per process, even after a failure. The call shows a sign-in prompt to a signed-out
   * user, and closing the prompt is a return to the foreground, which reads the dates again.
   */
  function readAppDates(): Promise<number[]> {
    return (appDatesPromise ??= store.getAppTransactionDates());
  }

  /** Google Play refunds a purchase after 3 unacknowledged days. Each ownership read retries. */
  async function acknowledgePurchase({ state, unacknowledgedToken }: StorePurchase): Promise<void> {
    if (state !== 'purchased' || !unacknowledgedToken) return;
    try {
      await store.acknowledgePurchase(unacknowledgedToken);
    } catch (error) {
      console.warn('acknowledgePurchase failed; the next ownership read retries it.', error);
    }
  }

  async function readOwnership(): Promise<OwnershipResult> {
    const purchases = await store.getPurchases(PRO_PRODUCT_ID);
    await Promise.all(purchases.map(acknowledgePurchase));
    return deriveOwnership(purchases);
  }

  return {
    getProduct: () =>
      callStore(async () => ({
        status: 'loaded' as const,
        product: await store.getProduct(PRO_PRODUCT_ID),
      })),

    purchase: () =>
      callStore(async () => {
        const outcome = await store.purchase(PRO_PRODUCT_ID);
        if (outcome !== 'completed') return { status: outcome };
        // StoreKit has verified the transaction, which its entitlement list can briefly omit.
        if (isAppStore) return { status: 'purchased' as const };

        const { status } = await readOwnership();
        if (status === 'owned') return { status: 'purchased' as const };
        if (status === 'pending') return { status };
        return describeFailure(`The purchase flow completed, but ownership is ${status}.`);
      }),

    restore: () =>
      callStore(async () => {
        const isCancelled = isAppStore && (await store.synchronizeAccount()) === 'cancelled';
        return isCancelled ? { status: 'cancelled' as const } : readOwnership();
      }),

    getOwnership: () => callStore(readOwnership),

    getReceiptDates: () =>
      callStore(async () => {
        const purchases = await store.getPurchases(PRO_PRODUCT_ID);
        const purchaseDatesMs = purchases
          .filter(({ state }) => state === 'purchased')
          .map(({ purchasedAtMs }) => purchasedAtMs);
        const appDatesMs = isAppStore ? await readAppDates() : [];
        return { status: 'loaded' as const, datesMs: [...appDatesMs, ...purchaseDatesMs] };
      }),

    subscribe(listener) {
      const subscription = store.addListener('onPurchasesChanged', () => listener());
      return () => subscription.remove();
    },
  };
}
