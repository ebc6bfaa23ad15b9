import { type Edit, tryEdit } from '@/domain/edits/edit';
import {
  deleteOverride,
  saveExtra,
  saveOverride,
  saveTimeOff,
  setSeriousDate,
} from '@/domain/edits/exceptions';
import {
  deleteRule,
  saveRotaEndingPrevious,
  saveRule,
  saveWeekdayAlone,
  setRuleEnabled,
} from '@/domain/edits/rules';
import { changeSettings } from '@/domain/edits/settings';

import {
  EVERY_DAY,
  holidayRule,
  inputFor,
  MON_TO_FRI,
  nthWeekRule,
  rotaRule,
  weekdayRule,
} from '../support/schedule';

const apply = (edit: Edit, setup = {}, firstWeekday = 0) =>
  tryEdit(edit, { ...inputFor(setup), today: '2027-01-07', locale: { firstWeekday } });

const work = weekdayRule(MON_TO_FRI, '06:30');
const rota = rotaRule('2027-01-01', 'DDOO');
const override = { date: '2027-01-12', time: '05:00', serious: null };
const extra = { id: 'nap', date: '2027-01-12', weekdays: [], time: '14:00', label: '', alwaysRegular: false };
const timeOff = { id: 'away', startDate: '2027-02-01', endDate: '2027-02-07', label: '' };

test('a clash names the first shared day in week order, and its rule, even a disabled one', () => {
  const sunday = weekdayRule([0], '08:00', { enabled: false });
  const daily = saveRule(weekdayRule(EVERY_DAY, '07:00'));
  expect(apply(daily, { rules: [work, sunday] }, 1)).toMatchObject({
    message: 'Monday already has a rule',
    rule: work,
  });
  expect(apply(daily, { rules: [work, sunday] }, 0)).toMatchObject({
    message: 'Sunday already has a rule',
    rule: sunday,
  });
});

test('a rule never clashes with itself', () => {
  const later = { ...work, time: '07:00' };
  expect(apply(saveRule(later), { rules: [work] })).toEqual({ ok: true, changes: { rules: [later] } });
});

test('setting a weekday alone splits it out of its rule', () => {
  const wednesday = weekdayRule([3], '08:00');
  expect(apply(saveWeekdayAlone(wednesday), { rules: [work] })).toMatchObject({
    changes: { rules: [{ ...work, weekdays: [1, 2, 4, 5] }, wednesday] },
  });
});

test('a new rota may not overlap the old one, and can end it the day before', () => {
  const next = rotaRule('2027-03-01', 'NO', { id: 'next' });
  expect(apply(saveRule(next), { rules: [rota] })).toMatchObject({ reason: 'clash', rule: rota });
  expect(apply(saveRotaEndingPrevious(next), { rules: [rota] })).toMatchObject({
    changes: { rules: [{ endDate: '2027-02-28' }, next] },
  });
});

test('an override with Serious off clears the Serious date', () => {
  const setup = { seriousDates: [{ date: override.date, enabled: true }] };
  expect(apply(saveOverride({ ...override, serious: false }), setup)).toHaveProperty(
    'changes.seriousDates',
    [],
  );
  expect(apply(saveOverride(override), setup)).toEqual({ ok: true, changes: { overrides: [override] } });
});

test('a free user can delete Premium records but not save them', () => {
  const free = { premium: false, rules: [rota], overrides: [override] };
  const saves = [
    saveOverride(override),
    saveExtra(extra),
    saveTimeOff(timeOff),
    saveRule(rota),
    saveRule(nthWeekRule([2], 6, null)),
    setRuleEnabled(rota.id, true),
  ];
  for (const edit of saves) expect(apply(edit, free)).toMatchObject({ reason: 'premium' });
  for (const edit of [deleteRule(rota.id), deleteOverride(override.date)])
    expect(apply(edit, free).ok).toBe(true);
});

test.each([
  ['at least one day', saveRule(weekdayRule([], '06:30'))],
  ['Holidays already have a rule', saveRule(holidayRule(null, { id: 'second' }))],
  ['at least one week', saveRule(nthWeekRule([], 6, null))],
  ['letter X', saveRule(rotaRule('2027-01-01', 'DXO'))],
  ['at least one shift', saveRule(rotaRule('2027-01-01', 'OO'))],
  ['2 to 84 days', saveRule(rotaRule('2027-01-01', 'D'.repeat(85)))],
  ['has passed', setSeriousDate('2027-01-06', true)],
  ['has passed', saveOverride({ ...override, date: '2027-01-06' })],
  ['does not exist', saveOverride({ ...override, date: '2027-02-30' })],
  ['at most 60 characters', saveExtra({ ...extra, label: 'x'.repeat(61) })],
  ['before the first', saveTimeOff({ ...timeOff, endDate: '2027-01-31' })],
  ['from 50 to 2000', changeSettings({ stepGoal: 49 })],
])('refuses with "%s"', (message, edit) => {
  expect(apply(edit, { rules: [holidayRule(null)] })).toMatchObject({
    ok: false,
    message: expect.stringContaining(message),
  });
});

test('a label is counted in characters and saved as typed, less the space around it', () => {
  for (const label of ['🐶'.repeat(60), '<b>R&D</b>']) {
    expect(apply(saveExtra({ ...extra, label: ` ${label} ` }))).toMatchObject({
      changes: { extras: [{ label }] },
    });
  }
});
