import type { Subscribe } from '@/domain/events';

export interface Product {
  /** The price as the store formats it for the user's country. */
  displayPrice: string;
  isFamilyShareable: boolean;
}

/** The store could not be reached or refused the call. It says nothing about ownership. */
export interface StoreUnavailable {
  status: 'unavailable';
  reason: string;
}

export type ProductResult = { status: 'loaded'; product: Product } | StoreUnavailable;
export type PurchaseResult = { status: 'purchased' | 'pending' | 'cancelled' } | StoreUnavailable;
export type OwnershipResult = { status: 'owned' | 'pending' | 'notOwned' } | StoreUnavailable;
export type RestoreResult = OwnershipResult | { status: 'cancelled' };
export type ReceiptDatesResult = { status: 'loaded'; datesMs: number[] } | StoreUnavailable;

/** The one-time Pro purchase. No method rejects: a failure is an `unavailable` result. */
export interface Billing {
  getProduct(): Promise<ProductResult>;
  purchase(): Promise<PurchaseResult>;
  /** May show the store's sign-in prompt, so only a tap calls it. */
  restore(): Promise<RestoreResult>;
  /** Reads ownership without a prompt, and acknowledges a purchase that still needs it. */
  getOwnership(): Promise<OwnershipResult>;
  /** Dates signed by the store. Each is a lower bound of the true time. */
  getReceiptDates(): Promise<ReceiptDatesResult>;
  /** Fires when ownership may have changed: a pending purchase completed, or a refund arrived. */
  subscribe: Subscribe<void>;
}
