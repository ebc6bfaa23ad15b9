import { comingUp } from '@/domain/calendar/coming-up';
import { saveRule } from '@/domain/edits/rules';
import { skipAlarm, snoozeRing } from '@/domain/rings/actions';

import { DAILY, DAILY_SERIOUS, install, march } from '../../support/phone';

test('offers "I\'m already up" from three hours before a regular alarm, and never for a Serious one', async () => {
  const skippable = async (setup: object) => comingUp((await install(setup)).state()).skippable?.time;
  expect(await skippable({ now: march(2, '03:29') })).toBeUndefined();
  expect(await skippable({ now: march(2, '03:30') })).toBe('06:30');
  expect(await skippable({ now: march(2, '03:30'), rules: [DAILY_SERIOUS] })).toBeUndefined();
});

test('a skip can be undone across midnight, until its time has come', async () => {
  const phone = await install({ now: march(1, '23:00'), rules: [{ ...DAILY, time: '00:15' }] });
  await phone.answer(skipAlarm(phone.state().next!));
  expect(comingUp(phone.state())).toMatchObject({
    skipped: [{ date: '2027-03-02' }],
    countdown: { heading: 'Next alarm · Wednesday', wait: 'in 1 day 1 h' },
  });
  await phone.advanceTo(march(2, '00:15'));
  expect(comingUp(phone.state()).skipped).toEqual([]);
});

test('an alarm that is moved after a skip is no longer shown as skipped', async () => {
  const phone = await install({ now: march(2, '05:00') });
  await phone.answer(skipAlarm(phone.state().next!));
  await phone.edit(saveRule({ ...DAILY, time: '07:00' }));
  expect(comingUp(phone.state())).toMatchObject({
    skipped: [],
    countdown: { time: '07:00', wait: 'in 2 h' },
  });
});

test('counts down a snooze before the next alarm', async () => {
  const phone = await install();
  await phone.advanceTo(march(2, '06:31'));
  await phone.answer(snoozeRing(phone.rings()[0].id));
  expect(comingUp(phone.state())).toMatchObject({
    snoozed: { state: 'snoozed' },
    countdown: { heading: 'Snoozed until', time: '06:36', wait: 'in 5 min' },
  });
});
