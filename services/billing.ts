import type { Offer } from '@/domain/premium/offers';
import type { Entitlement, Product } from '@/types/entitlement';

export type { Offer };

export type StoreFailure = 'offline' | 'failed';

export type PurchaseResult =
  | { status: 'purchased' | 'alreadyOwned'; entitlement: Entitlement }
  | { status: 'pending' | 'cancelled' | StoreFailure };

/** What a `Billing` call rejects with when the store cannot be reached. */
export class StoreOfflineError extends Error {}

export function failureOf(error: unknown): StoreFailure {
  return error instanceof StoreOfflineError ? 'offline' : 'failed';
}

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
