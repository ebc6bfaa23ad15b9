import { saveRule } from '@/domain/edits/rules';
import * as planner from '@/domain/plan/window';
import { snoozeRing, stopRing } from '@/domain/rings/actions';
import { CALL_DEADLINE } from '@/services/deadlines';
import type { Device } from '@/services/device';

import { DAILY, DAILY_SERIOUS, install, march, PLATFORMS, type TestPhone } from '../support/phone';

const never = () => new Promise<never>(() => {});
const throwBroken = () => {
  throw new Error('Broken');
};
const untilStuck = () => new Promise(setImmediate);

/** A phone on which one call has its effect and then, while `after` is set, waits for that before it answers. */
async function withCall(part: keyof Device, name: string, setup = {}) {
  const call: { after?: () => unknown } = {};
  const phone = await install(setup, (device: any) => ({
    ...device,
    [part]: {
      ...device[part],
      [name]: (...args: unknown[]) => device[part][name](...args).finally(() => call.after?.()),
    },
  }));
  return { phone, call };
}

/** The phone's own commands wait for the engine to rest, which a stuck one does only as its timers run. */
async function sitOut<T>({ system, launcher }: TestPhone, work: Promise<T>) {
  await untilStuck();
  system.clock.set(system.clock.now() + CALL_DEADLINE);
  launcher.app!.process.runDueTimers();
  return work;
}

/** The app runs at `instant`, before the phone has delivered what is due then. */
function wakeFirst(phone: TestPhone, instant: string) {
  phone.system.clock.set(Date.parse(instant));
  return phone.runBackgroundTask();
}

describe('a call that never answers', () => {
  test.each([
    ['notifier', 'pendingIds'],
    ['notifier', 'schedule'],
    ['access', 'read'],
    ['storage', 'set'],
    ['speaker', 'ring'],
    ['billing', 'getEntitlement'],
  ] as const)('holds up neither the alarm nor Stop: %s.%s', async (part, name) => {
    const { phone, call } = await withCall(part, name);
    call.after = () => (delete call.after, never());
    await sitOut(phone, wakeFirst(phone, march(2, '06:30')));
    expect([call.after, phone.isPlaying()]).toEqual([undefined, true]);
    await phone.answer(stopRing(phone.rings()[0].id));
    expect(phone.isPlaying()).toBe(false);
  });

  test('leaves no edit on disk that was reported as not saved', async () => {
    const { phone, call } = await withCall('storage', 'set');
    call.after = () => phone.stored('rules')!.includes('09:00') && (delete call.after, never());
    expect(await sitOut(phone, phone.edit(saveRule({ ...DAILY, time: '09:00' })))).toMatchObject({
      ok: false,
    });
    await phone.restart();
    expect(phone.state().data.rules).toEqual([DAILY]);
  });
});

describe('an exception', () => {
  test('in a change fails its caller, and the alarm that fell due still rings', async () => {
    const phone = await install();
    phone.system.clock.set(Date.parse(march(2, '06:30')));
    await expect(phone.answer(throwBroken)).rejects.toThrow('Broken');
    await phone.engine.idle();
    expect([phone.rings().length, phone.isPlaying()]).toEqual([1, true]);
  });

  test('in the planner cancels nothing and is reported', async () => {
    const phone = await install();
    const pending = phone.pending();
    const plan = jest.spyOn(planner, 'planWindow').mockImplementation(throwBroken);
    await phone.runBackgroundTask();
    plan.mockRestore();
    expect([phone.state().coverage?.failed, phone.pending()]).toEqual([true, pending]);
  });

  test("in a timer's pass does not stop the clock of the open app", async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    let broken = false;
    const phone = await install({}, (device) => ({
      ...device,
      locale: () => (broken ? throwBroken() : device.locale()),
    }));
    await phone.setPermission('notifications', false);
    broken = true;
    await phone.advanceMinutes(1);
    broken = false;
    await phone.advanceTo(march(2, '06:30'));
    expect([warn.mock.calls.length, phone.isPlaying()]).toEqual([1, true]);
    warn.mockRestore();
  });
});

describe.each(PLATFORMS)('on %s', (platform) => {
  test('an alarm that falls due while slow calls are still scheduling it rings', async () => {
    const { phone, call } = await withCall('notifier', 'cancel', { platform, now: march(1, '12:00:59') });
    call.after = () => phone.system.clock.set(phone.status().now + 1000);
    await phone.edit(saveRule({ ...DAILY, time: '12:01' }));
    await phone.tick();
    expect([phone.isPlaying(), phone.state().coverage?.failed]).toEqual([true, false]);
  });

  test("suspended early in moving every alarm, it has already moved tomorrow's and lost no later one", async () => {
    const phone = await install({ platform });
    const held = phone.pending().length;
    phone.faults.killAt(31, 'after');
    await phone.edit(saveRule({ ...DAILY, time: '05:00' }));
    expect(phone.status().app).toBe('closed');
    expect(phone.pending().length).toBeGreaterThanOrEqual(held - 1);
    await phone.advanceTo(march(2, '12:00'));
    expect(phone.deliveredAt('ring')).toEqual([march(2, '05:00')]);
  });

  test('a cold start that gives way to a tap half-way still replaces every trigger', async () => {
    const { phone, call } = await withCall('notifier', 'schedule', { platform });
    await phone.kill();
    for (const trigger of phone.system.state.pending) trigger.armed = false;
    let calls = 0;
    call.after = () => ++calls === 20 && void phone.engine.act((records) => records);
    await phone.open();
    expect(phone.log().triggers.filter(({ armed }) => armed)).toHaveLength(phone.system.notifications.limit);
  });

  test('a look at 21:00, just before the rest reminder arrives, leaves it to arrive', async () => {
    const phone = await install({ platform, rules: [DAILY_SERIOUS] });
    await wakeFirst(phone, march(1, '21:00:00.005'));
    await phone.tick();
    expect(phone.deliveredAt('reminder')).toHaveLength(1);
  });

  test.each([
    ['ring', '06:30:00.005', DAILY, async () => {}],
    ['snooze', '06:35:00.005', DAILY, (phone: TestPhone) => phone.answer(snoozeRing(phone.rings()[0].id))],
    ['repeat', '06:33:00.005', DAILY_SERIOUS, (phone: TestPhone) => phone.startWalking()],
  ])(
    'a look off screen, just before a %s arrives, leaves it to arrive once',
    async (kind, time, rule, answer) => {
      const phone = await install({ platform, rules: [rule] });
      if (kind !== 'ring') await phone.advanceTo(march(2, '06:30'));
      await answer(phone);
      await phone.background();
      await wakeFirst(phone, march(2, time));
      await phone.tick();
      expect(phone.deliveredAt(kind)).toEqual([march(2, time)]);
    },
  );
});

test.each(['05:30', '05:30:20', '05:35'])(
  'a closed Android carried an hour east at %s shows the alarm at once, and drops its old trigger',
  async (time) => {
    const phone = await install({ platform: 'android', conditions: { timeChangeReceiver: true } });
    await phone.setPermission('fullScreen', false);
    await phone.kill();
    await phone.advanceTo(march(2, time));
    await phone.setZone('America/Halifax');
    expect([phone.deliveredAt('ring'), phone.pendingAt('ring')[0]]).toEqual([
      [march(2, time)],
      march(3, '05:30'),
    ]);
  },
);

test('on the night the clocks go back, an iPhone sounds no follow-up an hour before its alarm', async () => {
  const phone = await install({ now: '2027-11-06T12:00:00-04:00', rules: [{ ...DAILY, time: '01:55' }] });
  await phone.kill();
  await phone.advanceTo('2027-11-07T01:55:00-04:00');
  expect(phone.delivered()).toMatchObject([{ kind: 'ring' }]);
});

test("Android plays today's alarm although it never saw the player give up on yesterday's", async () => {
  const phone = await install({ platform: 'android' });
  await phone.setPermission('fullScreen', false);
  await phone.background();
  await phone.advanceTo(march(3, '06:30'));
  expect(phone.isPlaying()).toBe(true);
});
