import type { Product } from '@/services/billing';

export type PurchaseOutcome =
  'purchased' | 'restored' | 'pending' | 'cancelled' | 'nothingToRestore' | 'unavailable';

export interface PurchaseState {
  product: Product | null;
  /** The store call that is in progress. */
  activity: 'idle' | 'loadingProduct' | 'purchasing' | 'restoring';
  /** The result of the last store call, for the screen that made it. */
  outcome: PurchaseOutcome | null;
}

export const INITIAL_PURCHASE: PurchaseState = { product: null, activity: 'idle', outcome: null };
