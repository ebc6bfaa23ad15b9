import type { BillingCall } from '@/dev/store/relay-billing';

import { install, march, PLATFORMS } from '../support/phone';

type Phone = Awaited<ReturnType<typeof install>>;

const EARLY_TUESDAY = { overrides: [{ date: '2027-03-02', time: '05:00' }] };

/** Lets everything run that does not wait on the store. */
const settled = () => new Promise((resolve) => setImmediate(resolve));
const storeOf = (phone: Phone) => phone.engine.purchases!;
const lapseNotices = (phone: Phone) => phone.delivered().filter(({ id }) => id === 'notice|premium-ended');

/** The store works out its next answer at once, and the app hears it only on release. */
function delayNext(phone: Phone, call: BillingCall) {
  const store: any = phone.system.store;
  let release!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  store[call] = async (product: unknown) => {
    delete store[call];
    const answer = await store[call](product);
    await released;
    return answer;
  };
  return () => {
    release();
    return settled();
  };
}

function expectPremium(phone: Phone, premium: boolean) {
  expect(phone.state().entitlement.premium).toBe(premium);
  expect(phone.pendingAt('ring')[0]).toBe(march(2, premium ? '05:00' : '06:30'));
}

describe.each(PLATFORMS)('%s', (platform) => {
  const setup = { ...EARLY_TUESDAY, platform };

  test('two taps make one purchase, and a later tap makes another', async () => {
    const phone = await install(setup);
    await phone.store.nextResult('cancelled');
    const tap = () => storeOf(phone).purchase('annual');
    expect(await Promise.all([tap(), tap()])).toEqual(['cancelled', 'cancelled']);
    expect(phone.log().calls['billing.purchase']).toBe(1);
    expectPremium(phone, false);

    await phone.store.nextResult('purchased');
    expect(await phone.act(tap)).toBe('purchased');
    expectPremium(phone, true);
  });

  test('a purchase that throws has failed', async () => {
    const phone = await install(setup);
    phone.faults.fail('billing.purchase');
    expect(await storeOf(phone).purchase('annual')).toBe('failed');
    expectPremium(phone, false);
  });

  test.each([
    ['verify', 'getEntitlement'],
    ['restore', 'restore'],
  ] as const)('a slow %s undoes neither a purchase nor a refund', async (method, call) => {
    const phone = await install(setup);
    await phone.store.nextResult('purchased');
    let release = delayNext(phone, call);
    void storeOf(phone)[method]();
    await storeOf(phone).purchase('monthly');
    await release();
    expectPremium(phone, true);
    expect(lapseNotices(phone)).toEqual([]);

    release = delayNext(phone, call);
    void storeOf(phone)[method]();
    await phone.store.refund();
    await release();
    expectPremium(phone, false);
  });

  test.each([[[0, 1]], [[1, 0]]])(
    'of two checks answered in the order %j, the later asked stands',
    async (order) => {
      const phone = await install(setup);
      await phone.background();
      const releases = [delayNext(phone, 'getEntitlement')];
      void storeOf(phone).verify();
      await phone.store.grant('annual');
      releases.push(delayNext(phone, 'getEntitlement'));
      void storeOf(phone).verify();
      for (const index of order) await releases[index]();
      expectPremium(phone, true);
    },
  );

  test('a lapse that is heard three times is announced once', async () => {
    const phone = await install({ ...setup, owns: 'monthly' });
    phone.system.store.change((account) => (account.subscription = null));
    await phone.act(() => Promise.all([storeOf(phone).verify(), storeOf(phone).restore()]));
    expectPremium(phone, false);
    expect(lapseNotices(phone)).toHaveLength(1);
  });

  test('a purchase is kept wherever the app is killed after paying', async () => {
    for (let nthCall = 1; nthCall <= 12; nthCall++) {
      const phone = await install(setup);
      await phone.store.nextResult('purchased');
      phone.faults.killAt(nthCall, 'after');
      await phone.act(() => storeOf(phone).purchase('lifetime'));
      expect(phone.status().app).toBe('closed');
      await phone.open();
      expectPremium(phone, true);
    }
  });

  test('a pending purchase approved with the app closed unlocks at the next start', async () => {
    const phone = await install(setup);
    await phone.store.nextResult('pending');
    await phone.act(() => storeOf(phone).purchase('annual'));
    expectPremium(phone, false);
    await phone.kill();
    await phone.store.approvePending();
    await phone.open();
    expectPremium(phone, true);
  });

  test('taking up a cancelled plan again stays pending until it renews', async () => {
    const phone = await install({ ...setup, owns: 'monthly' });
    await phone.store.cancelRenewal();
    await phone.store.nextResult('pending');
    await storeOf(phone).purchase('monthly');
    await storeOf(phone).verify();
    expect(storeOf(phone).pending.getState()).toBe('monthly');
    await phone.store.approvePending();
    expect(storeOf(phone).pending.getState()).toBeNull();
  });

  test('a store that never answers holds up neither the first screen nor the alarms', async () => {
    const phone = await install({ ...setup, owns: 'annual' });
    await phone.kill();
    phone.system.state.pending = [];
    phone.system.store.getEntitlement = () => new Promise(() => {});

    // Past the phone's own commands, which wait for the store too.
    void phone.launcher.open();
    await phone.engine.start();
    expect(phone.state().ready).toBe(true);
    await settled();
    expectPremium(phone, true);

    phone.system.state.heldAt = Date.parse(march(2, '05:00'));
    const [{ id }] = phone.system.notifications.deliverDue();
    await phone.engine.onNotification({ id, action: 'delivered' });
    expect(phone.isPlaying()).toBe(true);
    await phone.engine.onNotification({ id, action: 'stop' });
    expect(phone.isPlaying()).toBe(false);
  });
});
