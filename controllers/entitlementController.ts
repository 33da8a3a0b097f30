import {
  advanceEntitlement,
  applyReceiptDates,
  type Entitlement,
  getTrialEndMs,
  grantPro,
  revokePro,
  startTrial,
} from '@/domain/entitlement';
import { MINUTE_MS } from '@/domain/time';
import type { PurchaseOutcome, PurchaseState } from '@/stores/purchaseStore';

import type { ControllerContext, TimeDriven } from './context';

/** How often a running trial's elapsed time is stored. */
const TRIAL_RECORD_INTERVAL_MS = MINUTE_MS;

const RESTORE_OUTCOMES = {
  owned: 'restored',
  notOwned: 'nothingToRestore',
  pending: 'pending',
  cancelled: 'cancelled',
  unavailable: 'unavailable',
} as const;

/** Store calls report through the purchase store. One that overlaps another is ignored. */
export interface EntitlementController extends TimeDriven {
  loadProduct(): void;
  purchasePro(): void;
  restorePurchase(): void;
  /** Does nothing once the trial has been used. Works offline. */
  startTrial(): void;
  clearOutcome(): void;
  /** Counts the trial's time now, and asks the store about ownership and receipt dates. */
  refreshEntitlement(): void;
}

export function createEntitlementController({
  services,
  stores,
}: ControllerContext): EntitlementController {
  const { billing, clock, log } = services;
  const { entitlement, purchase } = stores;

  function updateEntitlement(rule: (state: Entitlement, nowMs: number) => Entitlement): void {
    entitlement.setState(rule(entitlement.getState(), clock.getNowMs()));
  }

  function runStoreCall(
    activity: PurchaseState['activity'],
    callStore: () => Promise<PurchaseOutcome | null>,
  ): void {
    if (purchase.getState().activity !== 'idle') return;
    purchase.setState({ activity, outcome: null });
    void callStore().then((outcome) => purchase.setState({ activity: 'idle', outcome }));
  }

  async function loadProduct(): Promise<PurchaseOutcome | null> {
    const result = await billing.getProduct();
    if (result.status === 'unavailable') return 'unavailable';
    purchase.setState({ product: result.product });
    return null;
  }

  async function purchasePro(): Promise<PurchaseOutcome> {
    const result = await billing.purchase();
    if (result.status === 'purchased') updateEntitlement(grantPro);
    if (result.status === 'unavailable') log.logError('Billing.purchase failed', result.reason);
    return result.status;
  }

  async function restorePurchase(): Promise<PurchaseOutcome> {
    const result = await billing.restore();
    if (result.status === 'owned') updateEntitlement(grantPro);
    if (result.status === 'unavailable') log.logError('Billing.restore failed', result.reason);
    return RESTORE_OUTCOMES[result.status];
  }

  async function verifyWithStore(): Promise<void> {
    const { purchaseVerifiedAt } = entitlement.getState();
    const { status } = await billing.getOwnership();
    // An answer to a question asked before a purchase completed says nothing about that purchase.
    const isCurrent = purchaseVerifiedAt === entitlement.getState().purchaseVerifiedAt;
    if (status === 'notOwned' && isCurrent) updateEntitlement(revokePro);
    if (status === 'owned') {
      updateEntitlement(grantPro);
      if (purchase.getState().outcome === 'pending') purchase.setState({ outcome: 'purchased' });
    }

    if (entitlement.getState().status !== 'trial') return;
    const receipts = await billing.getReceiptDates();
    if (receipts.status === 'unavailable') return;
    updateEntitlement((state, nowMs) => applyReceiptDates(state, receipts.datesMs, nowMs));
  }

  billing.subscribe(() => void verifyWithStore());

  return {
    loadProduct() {
      if (purchase.getState().product === null) runStoreCall('loadingProduct', loadProduct);
    },
    purchasePro: () => runStoreCall('purchasing', purchasePro),
    restorePurchase: () => runStoreCall('restoring', restorePurchase),
    startTrial: () => updateEntitlement(startTrial),
    clearOutcome: () => purchase.setState({ outcome: null }),

    refreshEntitlement() {
      updateEntitlement(advanceEntitlement);
      if (stores.device.getState().isForeground) void verifyWithStore();
    },

    advanceTime(nowMs) {
      const state = entitlement.getState();
      const trialEndMs = getTrialEndMs(state);
      const isRecentlyRecorded =
        trialEndMs !== null &&
        state.lastObservedAt !== null &&
        nowMs < trialEndMs &&
        Math.abs(nowMs - Date.parse(state.lastObservedAt)) < TRIAL_RECORD_INTERVAL_MS;
      if (!isRecentlyRecorded) updateEntitlement(advanceEntitlement);
    },
  };
}
