import type { Entitlement, Product } from '@/types/entitlement';

import { nextCharge } from './offers';

export type StoreRequest = Product | 'restore' | 'manage';

export type StoreOutcome =
  | 'purchased'
  | 'alreadyOwned'
  | 'pending'
  | 'cancelled'
  | 'restored'
  | 'nothingToRestore'
  | 'opened'
  | 'offline'
  | 'failed';

export interface StoreMessage {
  kind: 'info' | 'success' | 'warning' | 'error';
  title: string;
  text: string;
}

const PURCHASE_FAILED = {
  title: 'The purchase failed',
  text: 'Nothing changed. Check your payment method in the store, then try again.',
};

const FAILURES: Partial<Record<StoreRequest, typeof PURCHASE_FAILED>> = {
  restore: { title: "Couldn't restore", text: "Check that you're signed in to the store, then try again." },
  manage: { title: "Couldn't open the store", text: "Look under Subscriptions in your phone's store app." },
};

export function pendingMessage(product: Product): StoreMessage {
  return {
    kind: 'info',
    title: 'Your purchase is pending',
    text: `The ${product} plan starts by itself once the store confirms it. No need to wait here.`,
  };
}

/** For a purchase that has gone through, given the entitlement after it. */
export function thanksMessage(entitlement: Entitlement, wasOwner: boolean): StoreMessage {
  const leftRunning = entitlement.product === 'lifetime' && nextCharge(entitlement);
  const thanks = wasOwner ? 'Thank you for staying.' : 'Everything is unlocked. Thank you, and sleep well.';
  return {
    kind: 'success',
    title: wasOwner ? 'Your plan is updated' : 'Welcome to Premium',
    text: leftRunning ? `Thank you. Now cancel the ${leftRunning} plan in the store.` : thanks,
  };
}

/** Null where the store's own page is the answer. */
export function outcomeMessage(
  request: StoreRequest,
  outcome: StoreOutcome,
  before: Entitlement,
  after: Entitlement,
): StoreMessage | null {
  switch (outcome) {
    case 'purchased':
      return thanksMessage(after, before.premium);
    case 'alreadyOwned':
      return { kind: 'success', title: 'You already own Premium', text: 'It is restored, at no new charge.' };
    case 'restored':
      return { kind: 'success', title: 'Premium is restored', text: 'Everything is unlocked.' };
    case 'nothingToRestore':
      return {
        kind: 'info',
        title: 'Nothing to restore',
        text: 'This store account has no active Premium. If you paid with another, sign in to that one.',
      };
    case 'cancelled':
      return { kind: 'info', title: 'Purchase cancelled', text: "You weren't charged, and nothing changed." };
    case 'offline':
      return { kind: 'warning', title: "You're offline", text: 'Nothing changed. Connect, then try again.' };
    case 'failed':
      return { kind: 'error', ...(FAILURES[request] ?? PURCHASE_FAILED) };
    case 'pending':
    case 'opened':
      return isProduct(request) ? pendingMessage(request) : null;
  }
}

export function isProduct(request: StoreRequest): request is Product {
  return request !== 'restore' && request !== 'manage';
}

export function inOneLine({ title, text }: StoreMessage): string {
  return `${title}. ${text}`;
}
