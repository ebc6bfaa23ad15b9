import * as v from 'valibot';

import { StoreOfflineError, type Billing } from '@/services/billing';
import { EntitlementSchema } from '@/types/entitlement';

/** A `Billing` on an account that owns nothing, and the store's side of it. */
export interface BillingUnderTest {
  billing: Billing;
  store: {
    nextResult(outcome: 'purchased' | 'pending' | 'cancelled' | 'failed'): Promise<void>;
    approvePending(): Promise<void>;
    cancelRenewal(): Promise<void>;
    enterGrace(): Promise<void>;
    refund(): Promise<void>;
    setOnline(online: boolean): Promise<void>;
  };
  passTimeTo(instant: number): Promise<void>;
}

const PRODUCTS = ['monthly', 'annual', 'lifetime'] as const;
const NOTHING = { premium: false, product: null };

/** What the app relies on, from any implementation of `Billing`. */
export function describeBillingContract(name: string, create: () => Promise<BillingUnderTest>) {
  describe(`${name} keeps the Billing contract`, () => {
    let billing: Billing;
    let store: BillingUnderTest['store'];
    let passTimeTo: BillingUnderTest['passTimeTo'];
    let onChange: jest.Mock;
    let stopListening: () => void;

    beforeEach(async () => {
      ({ billing, store, passTimeTo } = await create());
      onChange = jest.fn();
      stopListening = billing.onChange(onChange);
    });

    async function buy(product: (typeof PRODUCTS)[number]) {
      await store.nextResult('purchased');
      return billing.purchase(product);
    }

    const periodEnd = async () => Date.parse((await billing.getEntitlement()).expiresAt!);

    async function expectReported(entitlement: object) {
      expect(onChange).toHaveBeenLastCalledWith(expect.objectContaining(entitlement));
      expect(await billing.getEntitlement()).toMatchObject(entitlement);
    }

    test('offers each product once, with a price', async () => {
      const offers = await billing.getOffers();
      expect(offers.map(({ product }) => product).sort()).toEqual([...PRODUCTS].sort());
      for (const { price, priceText } of offers) {
        expect(price).toBeGreaterThan(0);
        expect(priceText).toMatch(/\p{Nd}/u);
      }
    });

    test('has nothing to restore on a new account', async () => {
      expect(await billing.restore()).toMatchObject(NOTHING);
    });

    describe.each(PRODUCTS)('%s', (product) => {
      const owned = { premium: true, product };

      test('once bought, is owned, restorable and not sold again', async () => {
        expect(await buy(product)).toMatchObject({ status: 'purchased', entitlement: owned });
        expect(v.parse(EntitlementSchema, await billing.restore())).toMatchObject(owned);
        expect(await buy(product)).toMatchObject({ status: 'alreadyOwned', entitlement: owned });
      });

      test.each(['pending', 'cancelled', 'failed'] as const)('%s grants nothing', async (status) => {
        await store.nextResult(status);
        expect(await billing.purchase(product)).toEqual({ status });
        expect(await billing.getEntitlement()).toMatchObject(NOTHING);
      });

      test('is reported when a pending purchase completes', async () => {
        await store.nextResult('pending');
        await billing.purchase(product);
        await store.approvePending();
        await expectReported(owned);
      });

      test('is lost on a refund', async () => {
        await buy(product);
        await store.refund();
        await expectReported(NOTHING);
      });
    });

    test('gives no definite answer while offline', async () => {
      await buy('monthly');
      await store.setOnline(false);
      await expect(billing.getOffers()).rejects.toBeInstanceOf(StoreOfflineError);
      await expect(billing.getEntitlement()).rejects.toBeInstanceOf(StoreOfflineError);
      await expect(billing.restore()).rejects.toBeInstanceOf(StoreOfflineError);
      expect(await billing.purchase('annual')).toEqual({ status: 'offline' });
    });

    test('renews a plan', async () => {
      await buy('monthly');
      const firstEnd = await periodEnd();
      await passTimeTo(firstEnd);
      await expectReported({ premium: true, product: 'monthly' });
      expect(await periodEnd()).toBeGreaterThan(firstEnd);
    });

    test('runs a cancelled plan to the end of its period', async () => {
      await buy('monthly');
      await store.cancelRenewal();
      await expectReported({ premium: true, willRenew: false });
      await passTimeTo(await periodEnd());
      await expectReported(NOTHING);
    });

    test('stays on through grace, then ends', async () => {
      await buy('annual');
      await store.enterGrace();
      await expectReported({ premium: true, inGrace: true });
      await passTimeTo(await periodEnd());
      await expectReported(NOTHING);
    });

    test('replaces a running plan instead of adding a second', async () => {
      await buy('monthly');
      const firstEnd = await periodEnd();
      expect(await buy('annual')).toMatchObject({ status: 'purchased' });
      await passTimeTo(firstEnd);
      await expectReported({ product: 'annual' });
      await store.refund();
      await expectReported(NOTHING);
    });

    test('puts lifetime first, and names the plan still running beside it', async () => {
      await buy('monthly');
      await buy('lifetime');
      expect(await billing.getEntitlement()).toMatchObject({
        product: 'lifetime',
        expiresAt: null,
        renewsAs: 'monthly',
      });
    });

    test('stops reporting when asked', async () => {
      stopListening();
      await buy('monthly');
      await store.refund();
      expect(onChange).not.toHaveBeenCalled();
    });
  });
}
