import { snoozeRing, stopRing } from '@/domain/rings/actions';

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
