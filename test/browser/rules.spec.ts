import { datesFrom } from '@/domain/time/dates';

import {
  expect,
  expectAccessible,
  holidayRule,
  MONDAY_NOON,
  nthWeekRule,
  rotaRule,
  weekdayRule,
} from './support';
import { test, WEEK, WORK } from './support/rule-screens';

const ONE_OF_EACH = {
  owns: 'annual' as const,
  rules: [...WEEK, rotaRule('2027-03-01', 'DDNNOOOO'), nthWeekRule([2, 4], 6, '05:30'), holidayRule(null)],
  overrides: [{ date: '2027-03-12', time: '05:00' }],
  timeOff: [{ id: 'leave', startDate: '2027-04-05', endDate: '2027-04-09', label: 'Lake' }],
  extras: [{ id: 'nap', weekdays: [3], time: '14:40', label: 'Nap' }],
};

const LOCKED_KINDS = [
  { name: 'Shift rota', feature: 'rota', editor: '/rota/new' },
  { name: 'Time off', feature: 'timeOff', editor: '/time-off/new' },
  { name: 'Extra alarm', feature: 'extra', editor: '/extra/new' },
  { name: 'Date override', feature: 'override', editor: '/override/2027-03-12' },
];

test('acceptance 1: Mon–Fri 6:30 and Sat–Sun 8:00 fill the month, in four taps', async ({
  page,
  phone,
  app,
}) => {
  await phone.install(MONDAY_NOON);
  await page.evaluate('window.taps = 0; addEventListener("pointerdown", () => taps++, true)');
  await app.button('Create your weekly rule').click();
  await app.button(/^Mon–Fri at 6:30/).click();
  await expect(app.toast).toHaveText('Added. Next alarm tomorrow at 6:30, in 18 h 30 min.');
  await app.button(/^Sat–Sun at 8:00/).click();

  const weekend = [6, 7, 13, 14, 20, 21, 27, 28];
  const days = Array.from({ length: 31 }, (_, index) => index + 1);
  await app.expectMarch(
    Object.fromEntries(days.map((day) => [day, weekend.includes(day) ? '8:00' : '6:30'])),
  );
  expect(await page.evaluate('taps')).toBe(4);
});

test('acceptance 1 by the editor and its dial, in eight taps', async ({ page, phone, app }) => {
  await phone.install(MONDAY_NOON);
  await page.evaluate('window.taps = 0; addEventListener("pointerdown", () => taps++, true)');
  await app.button('Create your weekly rule').click();
  await app.button('Add rule').click();
  await app.save();
  await app.button('Add rule').click();
  await page.getByRole('group', { name: 'Hour dial' }).getByText('8', { exact: true }).click();
  await page.getByRole('group', { name: 'Minute dial' }).getByText('00', { exact: true }).click();
  await app.save();

  await app.expectMarch({ 5: '6:30', 6: '8:00', 7: '8:00', 8: '6:30' });
  expect(await page.evaluate('taps')).toBe(8);
});

test('a starter stays on offer until a rule holds any of its days', async ({ app }) => {
  const starters = app.button(/^(Mon–Fri at|Sat–Sun at|Holidays off)/);
  await app.openRules({ rules: [weekdayRule([6], '09:00')] });
  await expect(starters).toHaveText([/Mon–Fri/, /Holidays off/]);
  await starters.last().click();
  await expect(starters).toHaveText([/Mon–Fri/]);
  await expect(app.button('Holiday rule, OFF, United States · next on May 31')).toBeVisible();
});

test.describe('the week strip', () => {
  test('follows the first day of the week and the clock style', async ({ app }) => {
    const rules = [weekdayRule([1, 2], '18:30'), weekdayRule([3], '07:00', { enabled: false })];
    await app.openRules({ rules, hour12: true, locale: { firstWeekday: 1 } });
    await expect(app.button(/^Every /)).toHaveText([
      'Mon6:30p',
      'Tue6:30p',
      'WedOFF',
      'ThuOFF',
      'FriOFF',
      'SatOFF',
      'SunOFF',
    ]);
  });

  test('splits a changed day out of its rule, with the rest of its settings', async ({ app }) => {
    await app.openRules({ rules: [{ ...WORK, snoozeMinutes: 9 }] });
    await app.button('Every Wednesday, 6:30').click();
    await expect(app.text('Next: Wed, Mar 3 · Wed, Mar 10 · Wed, Mar 17')).toBeVisible();
    await expect(app.button('Delete rule')).toBeHidden();
    await app.typeTime('715');
    await app.save();

    await app.button('Every Wednesday, 7:15').click();
    await expect(app.button('Delete rule')).toBeVisible();
    await app.typeTime('745');
    await app.save();
    expect(await app.stored('rules')).toMatchObject([
      { id: WORK.id, weekdays: [1, 2, 4, 5], time: '06:30' },
      { weekdays: [3], time: '07:45', snoozeMinutes: 9 },
    ]);
    await app.expectMarch({ 2: '6:30', 3: '7:45', 4: '6:30', 10: '7:45' });
  });

  test('leaves an unchanged day in its rule', async ({ app }) => {
    await app.openRules({ rules: [WORK] });
    await app.button('Every Wednesday, 6:30').click();
    await app.save();
    expect(await app.stored('rules')).toEqual([WORK]);
  });

  test('sets a day that has no rule, or whose rule is switched off', async ({ app }) => {
    await app.openRules({ rules: [{ ...WORK, time: '05:00', enabled: false }] });
    for (const day of ['Sunday', 'Tuesday']) {
      await app.button(`Every ${day}, alarm off`).click();
      await app.save();
    }
    await app.expectMarch({ 7: '6:30', 8: 'OFF', 9: '5:00', 10: 'OFF' });
  });
});

test('groups stand in priority order, each row with its summary', async ({ page, app }) => {
  await app.openRules(ONE_OF_EACH);
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    '1 · Date overrides',
    '2 · Time off',
    '3 · Holidays',
    '4 · Nth week',
    '5 · Rota',
    '6 · Weekdays',
    'Extra alarms',
  ]);
  const editors = {
    'Date override, 5:00, Fri, Mar 12': '/override/2027-03-12',
    'Time off, Apr 5 – Apr 9, 5 days · Lake': '/time-off/leave',
    'Holiday rule, OFF, United States': '/rule/holiday',
    'Nth-week rule, 5:30, 2nd and 4th Saturday': '/rule/nth-24-6',
    'Shift rota, 8-day rota, Day 5:30 · Night 17:30': '/rota/rota',
    'Weekday rule, 6:30, Mon–Fri': `/rule/${WORK.id}`,
    'Extra alarm, 14:40, Every Wednesday · Nap': '/extra/nap',
  };
  for (const [summary, editor] of Object.entries(editors)) {
    await app.button(summary).click();
    await expect(page).toHaveURL(editor);
    await app.button('Close').click();
    await expect(page).toHaveURL('/rules');
  }
});

test('a switch takes a rule out of the calendar, and stays put if that cannot be saved', async ({
  phone,
  app,
}) => {
  await app.openRules({ rules: WEEK });
  await phone.faults.fail('storage.set');
  await app.toggle('Mon–Fri rule').click();
  await expect(app.toast).toContainText("That wasn't saved");
  await expect(app.toggle('Mon–Fri rule')).toBeChecked();

  await phone.faults.clear();
  await app.toggle('Mon–Fri rule').click();
  await expect(app.toast).toContainText('Switched off. Next alarm Saturday at 8:00');
  await expect(app.button('Every Monday, alarm off')).toBeVisible();
  await app.expectMarch({ 2: 'OFF', 6: '8:00' });
});

test('thousands of records bury nothing, and only those in view are drawn', async ({ page, app }) => {
  const overrides = datesFrom('2027-03-02', 3650).map((date) => ({ date, time: '05:00' }));
  const extras = datesFrom('2027-03-02', 1000).map((date) => ({ id: date, date, time: '14:00' }));
  await app.openRules({ owns: 'annual', rules: WEEK, overrides: overrides.reverse(), extras });
  const overrideRows = app.button(/^Date override,/);
  await expect(overrideRows).toHaveText([/Mar 2$/, /Mar 3$/, /Mar 4$/]);
  await expect(app.button(/^Extra alarm,/)).toHaveCount(3);
  await expect(app.toggle('Sat–Sun rule')).toBeInViewport();

  await app.button('Show all 3650, Date overrides').click();
  await overrideRows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByTestId('override-2027-06-15')).toBeAttached({ timeout: 300 });
  }).toPass({ intervals: [0] });
  expect(await overrideRows.count()).toBeLessThan(150);
  await page.getByTestId('override-2027-06-15').click();
  await expect(page).toHaveURL('/override/2027-06-15');
});

test('past records move to a list of their own, where they can be cleared', async ({ app }) => {
  await app.openRules({
    owns: 'annual',
    rules: [WORK, rotaRule('2027-01-01', 'DO', { endDate: '2027-01-31' })],
    overrides: ['2027-02-28', '2027-03-01'].map((date) => ({ date, time: '05:00' })),
    extras: [{ id: 'old', date: '2027-02-10', time: '14:00' }],
  });
  await expect(app.button(/^(Date override|Extra alarm|Shift rota),/)).toHaveText([/Mar 1$/]);
  await app.button('Past dates (3)').click();
  await app.button('Delete all').click();
  await expect(app.heading('Delete all 3?')).toBeVisible();
  await app.button('Delete').click();
  await app.button('Done').click();

  await expect(app.button(/^Past dates/)).toBeHidden();
  expect(await app.stored('rules')).toEqual([WORK]);
  expect(await app.stored('overrides')).toMatchObject([{ date: '2027-03-01' }]);
  expect(await app.stored('extras')).toEqual([]);
});

for (const { name, feature, editor } of LOCKED_KINDS) {
  test(`the add button reaches ${name}, through Premium for a free user`, async ({ page, app }) => {
    await app.openRules();
    await app.button('Add rule').click();
    await app.button('More kinds').click();
    await app.button(new RegExp(`^${name}.*Premium$`)).click();
    await expect(page).toHaveURL(`/premium?feature=${feature}`);
    await app.buyPremium();
    if (feature === 'override') await app.button('Friday, March 12, 2027').click();
    await expect(page).toHaveURL(editor);
    await app.button('Close').click();
    await expect(app.heading('Rules')).toBeVisible();
  });
}

test('a free user sees each locked kind, and it opens Premium', async ({ page, app }) => {
  await app.openRules({ rules: WEEK });
  for (const { name, feature } of [...LOCKED_KINDS, { name: 'Nth-week rule', feature: 'nthWeek' }]) {
    await app.button(new RegExp(`^${name}.*Premium$`)).click();
    await expect(page).toHaveURL(`/premium?feature=${feature}`);
    await app.button('Close').click();
    await expect(page).toHaveURL('/rules');
  }
  await app.button(/^Nth-week rule/).click();
  await app.buyPremium();
  await expect(app.radio('Nth week')).toBeChecked();
});

test.describe('after a lapse', () => {
  test.beforeEach(async ({ phone, app }) => {
    await app.openRules(ONE_OF_EACH);
    await phone.store.lapse();
  });

  test('Premium records are inactive, can be deleted, and return on renewal', async ({ page, app }) => {
    await expect(app.button(/Inactive$/)).toHaveCount(4);
    await expect(app.toggle(/Saturday|rota/)).toHaveCount(0);
    await app.button('Delete 5:00, Fri, Mar 12').click();
    await app.button('Delete').click();
    await expect(app.button(/Inactive$/)).toHaveCount(3);
    expect(await app.stored('overrides')).toEqual([]);

    await app.button(/^Nth-week rule.*Inactive$/).click();
    await app.buyPremium();
    await expect(page).toHaveURL('/rule/nth-24-6');
    await app.button('Close').click();
    await expect(app.toggle('2nd and 4th Saturday rule')).toBeChecked();
    await expect(app.button(/Inactive$/)).toHaveCount(0);
  });

  test('a rota names the date that it rings until, and then goes grey', async ({ phone, app }) => {
    await expect(app.button(/^Shift rota.*Rings until Mon, Mar 15$/)).toBeVisible();
    await phone.setClock('2027-03-16T12:00:00-04:00');
    await expect(app.button(/^Shift rota.*Inactive$/)).toBeVisible();
  });
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`Rules is accessible in ${colorScheme}`, async ({ page, phone, app }) => {
    await page.emulateMedia({ colorScheme });
    await app.openRules();
    await expectAccessible(page);
    await app.openRules({
      ...ONE_OF_EACH,
      overrides: datesFrom('2027-02-01', 40).map((date) => ({ date, time: null })),
    });
    await expectAccessible(page);
    await phone.store.lapse();
    await expectAccessible(page);
    await app.button(/^Past dates/).click();
    await expectAccessible(page);
  });
}
