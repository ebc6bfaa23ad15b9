import { saveOverride } from '@/domain/edits/exceptions';
import { deleteRule, saveRule } from '@/domain/edits/rules';
import { changeSettings } from '@/domain/edits/settings';
import { snoozeRing, startTestAlarm, stopRing } from '@/domain/rings/actions';
import { timeOf } from '@/domain/time/dates';

import { DAILY, DAILY_SERIOUS, install, march, type TestPhone } from '../support/phone';
import { EVERY_DAY } from '../support/schedule';

/** Delivers triggers up to `until` without starting the app, which a delivery on Android otherwise does. */
async function deliverWithoutApp(phone: TestPhone, until: string) {
  const { clock, notifications } = phone.system;
  await phone.kill();
  while (notifications.nextAt() <= Date.parse(until)) {
    clock.set(notifications.nextAt());
    notifications.deliverDue();
  }
}

describe.each([
  ['ios', 64, 9],
  ['android', 50, 2],
] as const)('the scheduling window on %s', (platform, limit, followUps) => {
  async function callsDuring(phone: TestPhone, work: () => Promise<unknown>) {
    const before = phone.log().calls;
    await work();
    const after = phone.log().calls;
    const made = (call: keyof typeof after) => (after[call] ?? 0) - (before[call] ?? 0);
    return { created: made('notifier.schedule'), cancelled: made('notifier.cancel') };
  }

  test('fills every slot, with follow-ups for the next alarm and a notice a day before the first left out', async () => {
    const phone = await install({ platform });
    expect(phone.pending()).toHaveLength(limit);
    expect(phone.pendingAt('followUp').filter((at) => at < march(3, '00:00'))).toHaveLength(followUps);
    expect(phone.pendingAt('notice')).toEqual(phone.pendingAt('ring').slice(-1));
    expect(phone.state().coverage).toEqual({
      through: phone.pendingAt('notice')[0].slice(0, 10),
      partial: true,
      failed: false,
    });
  });

  test('holds at least 42 days of a daily alarm, which ring with the app never opened', async () => {
    const phone = await install({ platform });
    await deliverWithoutApp(phone, '2027-04-12T12:00:00-04:00');
    expect(phone.deliveredAt('ring')).toHaveLength(42);
  });

  test('rings the first morning after four weeks off', async () => {
    const timeOff = [{ id: 'away', startDate: '2027-03-02', endDate: '2027-03-29' }];
    const phone = await install({ platform, owns: 'lifetime', timeOff });
    await deliverWithoutApp(phone, '2027-03-30T12:00:00-04:00');
    expect(phone.deliveredAt('ring')).toEqual(['2027-03-30T10:30:00.000Z']);
  });

  test("with every day Serious holds 14 first rings and the next alarm's 10 repeats", async () => {
    const phone = await install({ platform, owns: 'lifetime', rules: [DAILY_SERIOUS] });
    expect(phone.pendingAt('ring')).toHaveLength(14);
    expect(phone.pendingAt('reminder')).toHaveLength(14);
    expect(phone.pendingAt('repeat').filter((at) => at < march(3, '00:00'))).toHaveLength(10);
    expect(phone.pending()).toHaveLength(limit);
  });

  test('with more alarms in a day than slots holds the soonest, and still asks to be opened', async () => {
    const extras = Array.from({ length: 100 }, (_, n) => ({
      id: `x${n}`,
      weekdays: EVERY_DAY,
      time: timeOf(780 + n * 5),
    }));
    const phone = await install({ platform, owns: 'lifetime', extras });
    expect(phone.pendingAt('ring')).toEqual(
      extras.slice(0, limit - followUps - 1).map(({ time }) => march(1, time)),
    );
    expect([phone.pendingAt('notice').length, phone.log().overflows]).toEqual([1, 0]);
  });

  test('changes only what differs, except on a cold start', async () => {
    const phone = await install({ platform, owns: 'lifetime' });
    const moveOneDate = () => phone.edit(saveOverride({ date: '2027-03-11', time: '05:00', serious: null }));
    expect(await callsDuring(phone, phone.runBackgroundTask)).toEqual({ created: 0, cancelled: 0 });
    expect(await callsDuring(phone, moveOneDate)).toEqual({ created: 1, cancelled: 1 });
    expect(await callsDuring(phone, phone.restart)).toEqual({ created: limit, cancelled: 0 });
  });

  test('gives every trigger the new sound', async () => {
    const phone = await install({ platform });
    await phone.edit(changeSettings({ soundId: 'bugle' }));
    expect(new Set(phone.log().triggers.map(({ sound }) => sound.soundId))).toEqual(new Set(['bugle']));
  });

  test('carries on past a failed call, says so, and makes it good', async () => {
    const phone = await install({ platform, rules: [] });
    phone.faults.fail('notifier.schedule', { times: 1 });
    await phone.edit(saveRule(DAILY));
    expect([phone.pending().length, phone.state().coverage?.failed]).toEqual([limit - 1, true]);
    await phone.advanceMinutes(1);
    expect([phone.pending().length, phone.state().coverage?.failed]).toEqual([limit, false]);
  });

  test('keeps the notice ahead of later alarms when slots cannot be freed', async () => {
    const phone = await install({ platform, rules: [] });
    await phone.answer(startTestAlarm);
    phone.faults.fail('notifier.cancel');
    await phone.answer(stopRing(phone.rings()[0].id));
    await phone.edit(saveRule(DAILY));
    expect([phone.pendingAt('notice').length, phone.log().overflows]).toEqual([1, 0]);
  });

  test('asks again what the phone holds before an edit, where it failed to say', async () => {
    const phone = await install({ platform });
    await phone.kill();
    phone.faults.fail('notifier.pendingIds');
    phone.faults.fail('notifier.schedule');
    await phone.open();
    phone.faults.clear();
    await phone.edit(deleteRule(DAILY.id));
    expect(phone.pending()).toEqual([]);
  });

  test('stays within the limit after a cold start at which the triggers cannot be listed', async () => {
    const phone = await install({ platform });
    await phone.kill();
    phone.faults.fail('notifier.pendingIds');
    await phone.open();
    await phone.edit(saveRule({ ...DAILY, time: '07:00' }));
    expect(phone.log().overflows).toBe(0);
    expect(phone.pendingAt('ring')[0]).toBe(march(2, '07:00'));
  });

  test('stays within the limit when a kill interrupts an update and the triggers cannot be listed', async () => {
    const phone = await install({ platform });
    phone.faults.killAt(40, 'after');
    await phone.edit(saveRule({ ...DAILY, time: '07:00' }));
    phone.faults.fail('notifier.pendingIds');
    await phone.open();
    expect(phone.log().overflows).toBe(0);
    expect(phone.pending().filter(({ id }) => id.includes('T06:30'))).toEqual([]);
  });

  test('finds a slot for a snooze when its follow-ups cannot be cancelled', async () => {
    const phone = await install({ platform });
    await phone.advanceTo(march(2, '06:30'));
    phone.faults.fail('notifier.cancel', { times: followUps });
    await phone.answer(snoozeRing(phone.rings()[0].id));
    expect([phone.pendingAt('snooze'), phone.log().overflows]).toEqual([[march(2, '06:35')], 0]);
  });
});
