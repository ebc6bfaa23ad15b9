import { deleteRule, saveRule } from '@/domain/edits/rules';
import { skipAlarm, snoozeRing, startTestAlarm, stopRing, undoSkip } from '@/domain/rings/actions';

import { DAILY, DAILY_SERIOUS, install, march, PLATFORMS } from '../support/phone';

describe.each(PLATFORMS)('a regular ring on %s', (platform) => {
  async function ringing(setup = {}) {
    const phone = await install({ platform, ...setup });
    await phone.advanceTo(march(2, '06:30'));
    return Object.assign(phone, { id: phone.rings()[0].id });
  }

  test('sounds until Stop, and nothing follows', async () => {
    const phone = await ringing();
    expect(phone.isPlaying()).toBe(true);
    await phone.answer(stopRing(phone.id));
    await phone.advanceTo(march(2, '12:00'));
    expect([phone.isPlaying(), phone.log().displayed]).toEqual([false, []]);
    expect(phone.delivered()).toMatchObject([{ kind: 'ring', at: march(2, '06:30') }]);
  });

  test('is missed after 10 minutes, and the next one still rings', async () => {
    const phone = await ringing();
    await phone.advanceTo(march(2, '06:39:59'));
    expect(phone.isPlaying()).toBe(true);
    await phone.advanceTo(march(2, '06:40'));
    expect([phone.isPlaying(), phone.history()]).toMatchObject([
      false,
      [{ state: 'missed', sounded: 'yes' }],
    ]);
    await phone.advanceTo(march(3, '06:30'));
    expect(phone.isPlaying()).toBe(true);
  });

  test('snoozes from the tap, across restarts and the loss of its rule, up to the count', async () => {
    const phone = await ringing({ rules: [{ ...DAILY, snoozeCount: 2 }] });
    await phone.advanceTo(march(2, '06:31:20'));
    await phone.answer(snoozeRing(phone.id));
    await phone.edit(deleteRule(DAILY.id));
    await phone.restart();
    expect([phone.isPlaying(), phone.pendingAt('snooze')]).toEqual([false, [march(2, '06:36:20')]]);

    await phone.advanceTo(march(2, '06:36:20'));
    await phone.answer(snoozeRing(phone.id));
    expect(phone.log().triggers.filter((trigger) => trigger.canSnooze)).toEqual([]);
    await phone.advanceTo(march(2, '06:41:20'));
    await phone.answer(snoozeRing(phone.id));
    expect(phone.rings()).toMatchObject([{ state: 'ringing', snoozesUsed: 2 }]);
  });

  test('takes a double tap on Snooze as one', async () => {
    const phone = await ringing();
    await phone.act((engine) => Promise.all([1, 2].map(() => engine.act(snoozeRing(phone.id)))));
    expect(phone.rings()).toMatchObject([{ snoozesUsed: 1 }]);
  });

  test('is snoozed and stopped from the notification with the app killed', async () => {
    const phone = await install({ platform });
    for (const [time, button] of [
      ['06:30', 'Snooze'],
      ['06:35', 'Stop'],
    ]) {
      await phone.kill();
      await phone.advanceTo(march(2, time));
      await phone.kill();
      await phone.press(phone.delivered().at(-1)!.id, button);
    }
    await phone.advanceTo(march(2, '12:00'));
    await phone.open();
    expect(phone.delivered().map(({ kind }) => kind)).toEqual(['ring', 'snooze']);
    expect(phone.history()).toMatchObject([{ snoozesUsed: 1, end: { outcome: 'stopped', time: '06:35' } }]);
  });

  test('does not come from a time already past, but does from one moved later', async () => {
    const phone = await ringing();
    await phone.answer(stopRing(phone.id));
    await phone.advanceTo(march(2, '07:00'));
    await phone.edit(saveRule({ ...DAILY, time: '06:58' }));
    await phone.restart();
    expect([phone.rings().length, phone.history().length]).toEqual([0, 1]);
    await phone.edit(saveRule({ ...DAILY, time: '07:15' }));
    await phone.advanceTo(march(2, '07:15'));
    expect(phone.isPlaying()).toBe(true);
  });

  test('rings in the open app when notifications are denied', async () => {
    const phone = await install({ platform });
    await phone.setPermission('notifications', false);
    await phone.advanceTo(march(2, '06:30'));
    expect([phone.isPlaying(), phone.delivered()]).toEqual([true, []]);
  });

  test('shares one Stop with an alarm that overlaps it', async () => {
    const phone = await ringing({
      owns: 'lifetime',
      extras: [{ id: 'x', date: '2027-03-02', time: '06:33' }],
    });
    await phone.advanceTo(march(2, '06:33'));
    await phone.answer(stopRing(phone.rings()[1].id));
    expect([phone.isPlaying(), phone.history().length]).toEqual([false, 2]);
  });

  test('can be skipped within three hours, across a restart, and the skip undone', async () => {
    const phone = await install({ platform });
    const skipNext = () => phone.answer(skipAlarm(phone.state().next!));
    await skipNext();
    expect(phone.history()).toEqual([]);
    await phone.advanceTo(march(2, '03:30'));
    await skipNext();
    await phone.restart();
    expect(phone.pendingAt('ring')[0]).toBe(march(3, '06:30'));
    await phone.answer(undoSkip(phone.history()[0].id));
    expect(phone.pendingAt('ring')[0]).toBe(march(2, '06:30'));

    await phone.edit(saveRule(DAILY_SERIOUS));
    await skipNext();
    expect(phone.history()).toEqual([]);
  });

  test('as a test rings in 10 seconds through the phone, and leaves no trace', async () => {
    const phone = await install({ platform, rules: [DAILY_SERIOUS] });
    await phone.answer(startTestAlarm);
    await phone.advanceTo(march(1, '12:00:10'));
    expect([phone.isPlaying(), phone.deliveredAt('ring')]).toEqual([true, [march(1, '12:00:10')]]);
    await phone.answer(stopRing(phone.rings()[0].id));
    expect([phone.uses(), phone.history()]).toEqual([[], []]);
  });
});

test('Snooze on the notification of an alarm that a closed iPhone has missed still snoozes', async () => {
  const phone = await install();
  await phone.kill();
  await phone.advanceTo(march(2, '06:45'));
  await phone.press(phone.delivered().at(-1)!.id, 'Snooze');
  expect([phone.pendingAt('snooze'), phone.history()]).toEqual([[march(2, '06:50')], []]);
});
