import { reportStuckPedometer, snoozeRing, stopRing } from '@/domain/rings/actions';

import { DAILY_SERIOUS, install, march, PLATFORMS } from '../support/phone';

describe.each(PLATFORMS)('changes of zone and clock on %s', (platform) => {
  test('alarms keep their time on the wall, and one that rang does not ring again', async () => {
    const phone = await install({ platform });
    await phone.advanceTo(march(2, '06:30'));
    await phone.answer(stopRing(phone.rings()[0].id));
    await phone.setZone('America/Los_Angeles');
    expect(phone.pendingAt('ring')[0]).toBe(march(3, '09:30'));
    await phone.setClock(march(2, '01:00'));
    expect(phone.pendingAt('ring')[0]).toBe(march(3, '09:30'));
  });

  test('one that a closed app rang before the flight does not ring again', async () => {
    const phone = await install({ platform });
    await phone.kill();
    await phone.advanceTo(march(2, '08:00'));
    await phone.kill();
    await phone.setZone('America/Los_Angeles');
    await phone.open();
    expect(phone.pendingAt('ring')[0]).toBe(march(3, '09:30'));
  });

  test.each([
    ['05:39', true],
    ['05:40', false],
  ])('jumping an hour east at %s rings: %s', async (time, rings) => {
    const phone = await install({ platform, rules: [DAILY_SERIOUS] });
    await phone.advanceTo(march(2, time));
    await phone.setZone('America/Halifax');
    expect([phone.isPlaying(), phone.uses().length]).toEqual([rings, Number(rings)]);
    expect(phone.history()).toMatchObject(rings ? [] : [{ state: 'missed', sounded: 'no' }]);
  });

  test.each(['open', 'kill'] as const)(
    'a clock put right after being a week ahead rings that week (%s)',
    async (app) => {
      const phone = await install({ platform });
      await phone[app]();
      await phone.setClock(march(8, '12:00'));
      await phone.open();
      await phone.setClock(march(1, '12:05'));
      expect([phone.pendingAt('ring')[0], phone.history()]).toEqual([march(2, '06:30'), []]);
    },
  );

  test('a snooze keeps its length when the clock is set back', async () => {
    const phone = await install({ platform });
    await phone.advanceTo(march(2, '06:30'));
    await phone.answer(snoozeRing(phone.rings()[0].id));
    await phone.setClock(march(2, '04:00'));
    expect([phone.pendingAt('snooze'), phone.pendingAt('ring')[0]]).toEqual([
      [march(2, '04:05')],
      march(3, '06:30'),
    ]);
  });

  test('the rest reminder comes once', async () => {
    const phone = await install({ platform, rules: [DAILY_SERIOUS] });
    await phone.advanceTo(march(1, '21:30'));
    await phone.setZone('America/Los_Angeles');
    await phone.advanceTo(march(2, '05:00'));
    expect(phone.deliveredAt('reminder')).toEqual([march(1, '21:00')]);
  });
});

test.each([
  [35, true],
  [360, false],
])('Android switched off at 6:00 for %i minutes rings: %s', async (minutes, rings) => {
  const phone = await install({ platform: 'android', rules: [DAILY_SERIOUS] });
  await phone.advanceTo(march(2, '06:00'));
  await phone.reboot(minutes);
  expect([phone.isPlaying(), phone.uses().length]).toEqual([rings, Number(rings)]);
  expect(phone.log().displayed.some(({ serious }) => serious)).toBe(rings);
});

describe('a closed iPhone flown west', () => {
  test('rings an alarm that fell due while it was switched off', async () => {
    const phone = await install();
    await phone.advanceTo(march(2, '02:00'));
    await phone.reboot(360);
    await phone.setZone('America/Los_Angeles');
    await phone.open();
    expect(phone.pendingAt('ring')[0]).toBe(march(2, '09:30'));
  });

  test('does not repeat one whose only notification was swiped away', async () => {
    const phone = await install();
    await phone.kill();
    await phone.advanceTo(march(9, '08:00'));
    await phone.setZone('America/Los_Angeles');
    await phone.press(phone.delivered().at(-1)!.id, 'dismiss');
    expect(phone.pendingAt('ring')[0]).toBe(march(10, '09:30'));
  });

  test('does not repeat one that rang after notifications were allowed behind its back', async () => {
    const phone = await install();
    await phone.setPermission('notifications', false);
    await phone.kill();
    await phone.setPermission('notifications', true);
    await phone.advanceTo(march(2, '08:00'));
    await phone.setZone('America/Los_Angeles');
    await phone.open();
    expect(phone.pendingAt('ring')[0]).toBe(march(3, '09:30'));
  });

  test('keeps the rest reminder when opened between the old 21:00 and the new', async () => {
    const phone = await install({ rules: [DAILY_SERIOUS] });
    await phone.kill();
    await phone.setZone('America/Los_Angeles');
    await phone.advanceTo(march(1, '22:00'));
    await phone.open();
    expect(phone.pendingAt('reminder')[0]).toBe(march(2, '00:00'));
  });
});

test("a clock put right after being a day ahead keeps tonight's rest reminder", async () => {
  const phone = await install({ rules: [DAILY_SERIOUS] });
  await phone.setClock(march(2, '12:00'));
  await phone.setClock(march(1, '12:05'));
  expect(phone.pendingAt('reminder')[0]).toBe(march(1, '21:00'));
});

test('a ring under way whose time is ahead again holds no use in the forecast', async () => {
  const phone = await install({ rules: [DAILY_SERIOUS] });
  await phone.advanceTo(march(2, '06:30'));
  await phone.answer(reportStuckPedometer);
  await phone.setZone('America/Chicago');
  expect(phone.state().outlook.forecast('2027-03-06')).toMatchObject({ rings: true, use: 'monthly' });
});
