import fc from 'fast-check';

import { NEVER_PREMIUM } from '@/domain/premium/entitlement';
import { annualSaving, chosenOffer, type Offer, productsFor } from '@/domain/premium/offers';
import { standingOf } from '@/domain/premium/standing';
import type { Entitlement, Product } from '@/types/entitlement';

import { inputFor, nthWeekRule, rotaRule } from '../support/schedule';

const offers = (prices: Partial<Record<Product, number>>) =>
  Object.entries(prices).map(([product, price]) => ({ product, price, priceText: '' }) as Offer);
const owning = (product: Product | null, rest?: Partial<Entitlement>) => ({
  ...NEVER_PREMIUM,
  premium: true,
  product,
  ...rest,
});
const standing = (entitlement: Entitlement, records?: object) =>
  standingOf({ ...inputFor(records), entitlement });

describe('the annual saving', () => {
  test.each([
    [{ monthly: 1.99, annual: 11.99 }, 49],
    [{ monthly: 10, annual: 96 }, 20],
    [{ monthly: 29000, annual: 179000 }, 48],
    [{ monthly: 1, annual: 11.99 }, null],
    [{ monthly: 1, annual: 12 }, null],
    [{ monthly: 1, annual: 15 }, null],
    [{ monthly: 0, annual: 15 }, null],
    [{ monthly: 1, annual: 0 }, null],
    [{ annual: 15 }, null],
  ])('of %j is %s', (prices, saving) => expect(annualSaving(offers(prices))).toBe(saving));

  test('is the exact figure rounded down', () => {
    const cents = fc.integer({ min: 1, max: 100_000_000 });
    fc.assert(
      fc.property(cents, cents, (monthly, annual) => {
        const exact = Number((BigInt(12 * monthly - annual) * 100n) / BigInt(12 * monthly));
        expect(annualSaving(offers({ monthly: monthly / 100, annual: annual / 100 }))).toBe(
          exact >= 1 ? exact : null,
        );
      }),
    );
  });
});

test.each([
  [NEVER_PREMIUM, ['monthly', 'annual', 'lifetime']],
  [owning('monthly'), ['annual', 'lifetime']],
  [owning('monthly', { renewsAs: 'annual' }), ['monthly', 'lifetime']],
  [owning('annual', { willRenew: false }), ['monthly', 'annual', 'lifetime']],
  [owning('lifetime', { renewsAs: 'annual' }), []],
  [owning('lifetime', { premium: false }), ['monthly', 'annual', 'lifetime']],
  [owning(null), []],
])('%j is offered %j', (entitlement, products) => expect(productsFor(entitlement)).toEqual(products));

test('the button buys only what the store has and the user lacks', () => {
  const withoutAnnual = offers({ lifetime: 30, monthly: 2 });
  expect(chosenOffer(withoutAnnual, undefined, NEVER_PREMIUM)?.product).toBe('monthly');
  expect(chosenOffer(withoutAnnual, 'lifetime', NEVER_PREMIUM)?.product).toBe('lifetime');
  expect(chosenOffer(withoutAnnual, 'monthly', owning('monthly'))).toBeUndefined();
});

test.each([
  [{ expiresAt: '2027-02-01T03:00:00.000Z' }, 'Renews on Jan 31'],
  [{ expiresAt: null }, 'Renews when this period is over'],
  [{ expiresAt: null, willRenew: false }, 'Ends when this period is over and will not renew'],
  [{ expiresAt: '2026-12-20T00:00:00.000Z' }, 'Stays on until the store can be checked'],
])('a plan with %j reads "%s"', (plan, detail) =>
  expect(standing(owning('monthly', plan)).detail).toBe(detail),
);

test('a lapsed user is promised only what would still take effect', () => {
  const lapsed = { ...NEVER_PREMIUM, lapsedAt: '2026-12-30T17:00:00.000Z' };
  const { notice } = standing(lapsed, {
    rules: [rotaRule('2026-12-01', 'DO'), nthWeekRule([2], 6, '05:30', { enabled: false })],
    overrides: ['2026-12-31', '2027-01-01', '2027-02-01'].map((date) => ({ date, time: null })),
    timeOff: [{ id: 'over', startDate: '2026-12-20', endDate: '2026-12-27' }],
  });
  expect(notice).toMatchObject({
    title: 'Premium ended on Dec 30, 2026',
    text: 'Renew to get back 1 rota and 2 date overrides. Nothing was deleted.',
  });
});
