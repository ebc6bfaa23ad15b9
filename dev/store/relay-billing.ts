import type { Billing } from '@/services/billing';

export type BillingCall = Exclude<keyof Billing, 'onChange'>;

/** Sends each of the store's calls through `relay`. */
export function relayBilling(
  store: Billing,
  relay: <T>(name: BillingCall, call: () => Promise<T>) => Promise<T>,
): Billing {
  return {
    getOffers: () => relay('getOffers', () => store.getOffers()),
    purchase: (product) => relay('purchase', () => store.purchase(product)),
    restore: () => relay('restore', () => store.restore()),
    getEntitlement: () => relay('getEntitlement', () => store.getEntitlement()),
    manageSubscription: () => relay('manageSubscription', () => store.manageSubscription()),
    onChange: (listener) => store.onChange(listener),
  };
}
