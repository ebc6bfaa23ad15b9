import { StandInStore } from '@/dev/store/stand-in-store';
import { createStoreControls } from '@/dev/store/store-controls';

import { describeBillingContract } from './billing-contract';

async function create(region = 'US') {
  let now = Date.parse('2027-01-31T12:00:00Z');
  const billing = new StandInStore({ now: () => now, region: () => region });
  async function passTimeTo(instant: number) {
    now = instant;
    billing.catchUp();
  }
  return { billing, store: createStoreControls(() => billing), passTimeTo };
}

describeBillingContract('The stand-in store', create);

test.each([
  ['US', '$1.99'],
  ['GB-SCT', '£1.79'],
  ['DE', '2,29\u00a0€'],
  ['JP', '￥300'],
  ['KE', '$1.99'],
])('in %s a month costs %s', async (region, priceText) => {
  const { billing } = await create(region);
  expect((await billing.getOffers())[0]).toMatchObject({ product: 'monthly', priceText });
});

test('a set result is used once, and then the sheet asks', async () => {
  const { billing, store } = await create();
  await store.nextResult('failed');
  expect(await billing.purchase('annual')).toEqual({ status: 'failed' });
  const result = billing.purchase('annual');
  expect(billing.state.getState().sheet).toMatchObject({ kind: 'confirm', offer: { priceText: '$11.99' } });
  await store.closeSheet('purchased');
  expect(await result).toMatchObject({ entitlement: { expiresAt: '2028-01-31T12:00:00.000Z' } });
});

test('a failed renewal enters grace, and a fixed payment leaves it', async () => {
  const { store, passTimeTo } = await create();
  await store.grant('monthly');
  await store.failRenewal();
  await passTimeTo(Date.parse('2027-03-01T12:00:00Z'));
  expect(store.entitlement()).toMatchObject({ inGrace: true, expiresAt: '2027-03-16T12:00:00.000Z' });
  await store.fixPayment();
  expect(store.entitlement()).toMatchObject({ inGrace: false, expiresAt: '2027-04-01T12:00:00.000Z' });
});

test('a lapse while offline is reported on reconnecting', async () => {
  const { billing, store } = await create();
  await store.grant('lifetime');
  const onChange = jest.fn();
  billing.onChange(onChange);
  await store.setOnline(false);
  await store.lapse();
  expect(onChange).not.toHaveBeenCalled();
  await store.setOnline(true);
  expect(onChange.mock.calls).toMatchObject([[{ premium: false }]]);
});
