import type { PurchaseOutcome } from '@/dev/store/stand-in-store';

import type { Catalogue } from '../screen-state';
import { expirePremium, openDate, pressControl, type Step } from '../steps';
import { FREE_USER, PREMIUM_USER, TOMORROW } from './setups';

const OPEN_PREMIUM = ['Settings', 'Premium'];

const attemptPurchase = (outcome: PurchaseOutcome): Step[] => [
  ...OPEN_PREMIUM,
  (phone) => phone.store.nextResult(outcome),
  'Subscribe',
];

/** Replaces the store's `method` with one whose promise never settles. */
function hangStoreRequest(method: 'getOffers' | 'purchase'): Step {
  return (_, page) => page.evaluate(`void (phone.system.store.${method} = () => new Promise(() => {}))`);
}

export const PREMIUM_STATES: Catalogue = {
  'premium-offers': { setup: FREE_USER, steps: OPEN_PREMIUM, expectedText: 'Subscribe for' },
  'premium-for-a-feature': {
    setup: FREE_USER,
    steps: [openDate(TOMORROW), 'Override this day'],
    expectedText: 'Subscribe for',
  },
  'premium-loading': {
    setup: FREE_USER,
    steps: [hangStoreRequest('getOffers'), ...OPEN_PREMIUM],
    expectedText: 'Loading prices',
  },
  'premium-offline': {
    setup: FREE_USER,
    steps: [(phone) => phone.store.setOnline(false), ...OPEN_PREMIUM],
    expectedText: "You're offline",
  },
  'premium-no-prices': {
    setup: FREE_USER,
    steps: [(phone) => phone.store.failOffers(true), ...OPEN_PREMIUM],
    expectedText: "Couldn't load the prices",
  },
  'premium-unavailable': {
    setup: { ...FREE_USER, conditions: { billing: false } },
    steps: OPEN_PREMIUM,
    expectedText: 'Purchases are unavailable',
  },
  'premium-buying': {
    setup: FREE_USER,
    steps: [hangStoreRequest('purchase'), ...OPEN_PREMIUM, 'Subscribe'],
    expectedText: 'Sunfetch Premium',
  },
  'premium-pending': {
    setup: FREE_USER,
    steps: attemptPurchase('pending'),
    expectedText: 'Your purchase is pending',
  },
  'premium-cancelled': {
    setup: FREE_USER,
    steps: attemptPurchase('cancelled'),
    expectedText: 'Purchase cancelled',
  },
  'premium-failed': {
    setup: FREE_USER,
    steps: attemptPurchase('failed'),
    expectedText: 'The purchase failed',
  },
  'premium-nothing-to-restore': {
    setup: FREE_USER,
    steps: [...OPEN_PREMIUM, 'Restore purchases'],
    expectedText: 'Nothing to restore',
  },
  'premium-subscribed': { setup: PREMIUM_USER, steps: OPEN_PREMIUM, expectedText: 'Renews on Feb 7' },
  'premium-purchased': {
    setup: FREE_USER,
    steps: attemptPurchase('purchased'),
    expectedText: 'Welcome to Premium',
  },
  'premium-restored': {
    setup: PREMIUM_USER,
    steps: [...OPEN_PREMIUM, 'Restore purchases'],
    expectedText: 'Premium is restored',
  },
  'premium-change-plan': {
    setup: PREMIUM_USER,
    steps: [...OPEN_PREMIUM, pressControl('radio', 'Annual')],
    expectedText: '$11.99 a year',
  },
  'premium-not-renewing': {
    setup: PREMIUM_USER,
    steps: [...OPEN_PREMIUM, (phone) => phone.store.cancelRenewal()],
    expectedText: 'Ends on Feb 7',
  },
  'premium-lifetime': {
    setup: { ...FREE_USER, owns: 'lifetime' },
    steps: OPEN_PREMIUM,
    expectedText: 'Yours to keep',
  },
  'premium-grace': {
    setup: PREMIUM_USER,
    steps: [...OPEN_PREMIUM, (phone) => phone.store.enterGrace()],
    expectedText: 'payment',
  },
  'premium-lapsed': {
    setup: PREMIUM_USER,
    steps: [...OPEN_PREMIUM, expirePremium],
    expectedText: 'Premium ended on Jan 7',
  },
};
