import { createPhone } from '@/dev/phone/phone';
import { officeWeek, shiftRota } from '@/dev/sample-data';
import { MON_TO_FRI, MONDAY_NOON, weekdayRule } from '@/test/browser/support/records';

test('the engine starts from what install seeds', async () => {
  const phone = createPhone();
  const rules = [weekdayRule(MON_TO_FRI, '06:30')];
  const uses = [{ date: '2027-02-01', kind: 'trial' as const, usedAt: '2027-02-01T11:30:00.000Z' }];
  await phone.install({
    ...MONDAY_NOON,
    hour12: true,
    owns: 'monthly',
    rules,
    uses,
    settings: { stepGoal: 50 },
  });
  expect(phone.engine.store.getState()).toMatchObject({
    data: { rules, settings: { region: 'US', onboarded: true, seriousExplained: true, stepGoal: 50 } },
    entitlement: { premium: true, product: 'monthly' },
    locale: { hour12: true },
  });
  expect(phone.uses()).toEqual(uses);
  expect(phone.pending()[0]).toMatchObject({ at: '2027-03-02T11:30:00.000Z', kind: 'ring', serious: false });
});

test('a jump reaches an alarm that only the open app can ring', async () => {
  const phone = createPhone();
  await phone.install({ ...MONDAY_NOON, rules: [weekdayRule(MON_TO_FRI, '06:30')] });
  await phone.setPermission('notifications', false);
  await phone.jumpToNextAlarm();
  expect(phone.status()).toMatchObject({
    now: Date.parse('2027-03-02T11:30Z'),
    playing: { soundId: 'sunrise' },
  });
  expect(phone.delivered()).toEqual([]);
});

test.each([officeWeek, shiftRota])('%p is valid, and sets alarms', async (sample) => {
  const phone = createPhone();
  await phone.install(sample());
  expect(phone.engine.store.getState().data.alarms.damaged).toEqual([]);
  expect(phone.pending().map(({ kind }) => kind)).toContain('ring');
});
