import type { Entitlement, Product } from '@/types/entitlement';

export interface Offer {
  product: Product;
  /** The store's own text, in the account's currency and language. */
  priceText: string;
  /** The same price as a number, used only to compare offers. */
  price: number;
}

export type PurchaseResult =
  | { status: 'purchased' | 'alreadyOwned'; entitlement: Entitlement }
  | { status: 'pending' | 'cancelled' | 'failed' | 'offline' };

/** What a `Billing` call rejects with when the store cannot be reached. */
export class StoreOfflineError extends Error {}

/**
 * The app stores' billing. A resolved Entitlement is a definite answer and can end Premium,
 * so a call that is unsure must reject.
 */
export interface Billing {
  getOffers(): Promise<Offer[]>;
  /** Never rejects. Acknowledges the purchase, and replaces a running plan instead of adding a second. */
  purchase(product: Product): Promise<PurchaseResult>;
  /** May ask the user to sign in. */
  restore(): Promise<Entitlement>;
  /** Never prompts. */
  getEntitlement(): Promise<Entitlement>;
  /** Reports renewals, lapses, refunds and pending purchases that complete. Returns the way to stop. */
  onChange(listener: (entitlement: Entitlement) => void): () => void;
  /** Opens the store's page for changing or cancelling the plan. */
  manageSubscription(): Promise<void>;
}
