import { createPhone } from '@/dev/phone/phone';
import { officeWeek, shiftRota } from '@/dev/sample-data';
import { MON_TO_FRI, MONDAY_NOON, rotaRule, weekdayRule } from '@/test/browser/support/records';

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

test('a rota with only its own fields is scheduled', async () => {
  const phone = createPhone();
  const rota = {
    kind: 'rota',
    startDate: '2027-03-01',
    endDate: null,
    pattern: 'NNOO',
    shifts: [{ code: 'N', name: 'Night', time: '17:00', serious: false }],
    ringsOnHolidays: true,
  };
  await phone.install({ ...MONDAY_NOON, owns: 'lifetime', rules: [rota] });
  expect(phone.pending()[0]).toMatchObject({ at: '2027-03-01T22:00:00.000Z', kind: 'ring' });
});

test.each([
  { createdAt: 'yesterday' },
  { weekdays: null, weeks: null },
  { shifts: [{ code: 'N', name: 'Night', time: '17:30', serious: false, color: null }] },
])('a rota is still scheduled with %j', async (fields) => {
  const phone = createPhone();
  await phone.install({ ...MONDAY_NOON, owns: 'lifetime', rules: [rotaRule('2027-03-01', 'NNOO', fields)] });
  expect(phone.pending()[0]).toMatchObject({ at: '2027-03-01T22:30:00.000Z', kind: 'ring' });
});
