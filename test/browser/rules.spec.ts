import { datesFrom } from '@/domain/time/dates';

import {
  back,
  buyPremium,
  exactButton,
  exactly,
  expect,
  expectAccessible,
  expectMarch,
  heading,
  holidayRule,
  MONDAY_NOON,
  nthWeekRule,
  openRules,
  rotaRule,
  saveToRules,
  storedRows,
  test,
  textOnTop,
  THEMES,
  toast,
  typeTime,
  weekdayRule,
  WEEKDAYS,
  WHOLE_WEEK,
} from './support';

const ONE_OF_EACH = {
  owns: 'annual' as const,
  rules: [
    ...WHOLE_WEEK,
    rotaRule('2027-03-01', 'DDNNOOOO'),
    nthWeekRule([2, 4], 6, '05:30'),
    holidayRule(null),
  ],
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

test('acceptance 1: Mon–Fri 6:30 and Sat–Sun 8:00 fill the month, in four taps', async ({ page, phone }) => {
  await phone.install(MONDAY_NOON);
  await page.evaluate('window.taps = 0; addEventListener("pointerdown", () => taps++, true)');
  await exactButton(page, 'Create your weekly rule').click();
  await exactButton(page, /^Mon–Fri at 6:30/).click();
  await expect(toast(page)).toHaveText('Added. Next alarm tomorrow at 6:30, in 18 h 30 min.');
  await exactButton(page, /^Sat–Sun at 8:00/).click();

  const weekend = [6, 7, 13, 14, 20, 21, 27, 28];
  const days = Array.from({ length: 31 }, (_, index) => index + 1);
  await back(page);
  await expectMarch(
    page,
    Object.fromEntries(days.map((day) => [day, weekend.includes(day) ? '8:00' : '6:30'])),
  );
  expect(await page.evaluate('taps')).toBe(4);
});

test('acceptance 1 by the editor and its dial, in eight taps', async ({ page, phone }) => {
  await phone.install(MONDAY_NOON);
  await page.evaluate('window.taps = 0; addEventListener("pointerdown", () => taps++, true)');
  await exactButton(page, 'Create your weekly rule').click();
  await exactButton(page, 'Add rule').click();
  await saveToRules(page);
  await exactButton(page, 'Add rule').click();
  await page.getByRole('group', { name: 'Hour dial' }).getByText('8', { exact: true }).click();
  await page.getByRole('group', { name: 'Minute dial' }).getByText('00', { exact: true }).click();
  await saveToRules(page);

  await back(page);
  await expectMarch(page, { 5: '6:30', 6: '8:00', 7: '8:00', 8: '6:30' });
  expect(await page.evaluate('taps')).toBe(8);
});

test('a starter stays on offer until a rule holds any of its days', async ({ page, phone }) => {
  const starters = exactButton(page, /^(Mon–Fri at|Sat–Sun at|Holidays off)/);
  await openRules(page, phone, { rules: [weekdayRule([6], '09:00')] });
  await expect(starters).toHaveText([/Mon–Fri/, /Holidays off/]);
  await starters.last().click();
  await expect(starters).toHaveText([/Mon–Fri/]);
  await expect(exactButton(page, 'Holiday rule, OFF, United States · next on May 31')).toBeVisible();
});

test.describe('the week strip', () => {
  test('follows the first day of the week and the clock style', async ({ page, phone }) => {
    const rules = [weekdayRule([1, 2], '18:30'), weekdayRule([3], '07:00', { enabled: false })];
    await openRules(page, phone, { rules, hour12: true, locale: { firstWeekday: 1 } });
    await expect(exactButton(page, /^Every /)).toHaveText([
      'Mon6:30p',
      'Tue6:30p',
      'WedOFF',
      'ThuOFF',
      'FriOFF',
      'SatOFF',
      'SunOFF',
    ]);
  });

  test('splits a changed day out of its rule, with the rest of its settings', async ({ page, phone }) => {
    await openRules(page, phone, { rules: [{ ...WEEKDAYS, snoozeMinutes: 9 }] });
    await exactButton(page, 'Every Wednesday, 6:30').click();
    await expect(textOnTop(page, 'Next: Wed, Mar 3 · Wed, Mar 10 · Wed, Mar 17')).toBeVisible();
    await expect(exactButton(page, 'Delete rule')).toBeHidden();
    await typeTime(page, '715');
    await saveToRules(page);

    await exactButton(page, 'Every Wednesday, 7:15').click();
    await expect(exactButton(page, 'Delete rule')).toBeVisible();
    await typeTime(page, '745');
    await saveToRules(page);
    expect(await storedRows(phone, 'rules')).toMatchObject([
      { id: WEEKDAYS.id, weekdays: [1, 2, 4, 5], time: '06:30' },
      { weekdays: [3], time: '07:45', snoozeMinutes: 9 },
    ]);
    await back(page);
    await expectMarch(page, { 2: '6:30', 3: '7:45', 4: '6:30', 10: '7:45' });
  });

  test('leaves an unchanged day in its rule', async ({ page, phone }) => {
    await openRules(page, phone, { rules: [WEEKDAYS] });
    await exactButton(page, 'Every Wednesday, 6:30').click();
    await saveToRules(page);
    expect(await storedRows(phone, 'rules')).toEqual([WEEKDAYS]);
  });

  test('sets a day that has no rule, or whose rule is switched off', async ({ page, phone }) => {
    await openRules(page, phone, { rules: [{ ...WEEKDAYS, time: '05:00', enabled: false }] });
    for (const day of ['Sunday', 'Tuesday']) {
      await exactButton(page, `Every ${day}, alarm off`).click();
      await saveToRules(page);
    }
    await back(page);
    await expectMarch(page, { 7: '6:30', 8: 'OFF', 9: '5:00', 10: 'OFF' });
  });
});

test('groups stand in priority order, each row with its summary', async ({ page, phone }) => {
  await openRules(page, phone, ONE_OF_EACH);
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
    'Weekday rule, 6:30, Mon–Fri': `/rule/${WEEKDAYS.id}`,
    'Extra alarm, 14:40, Every Wednesday · Nap': '/extra/nap',
  };
  for (const [summary, editor] of Object.entries(editors)) {
    await exactButton(page, summary).click();
    await expect(page).toHaveURL(editor);
    await exactButton(page, 'Close').click();
    await expect(page).toHaveURL('/rules');
  }
});

test('a switch takes a rule out of the calendar, and stays put if that cannot be saved', async ({
  page,
  phone,
}) => {
  await openRules(page, phone, { rules: WHOLE_WEEK });
  await phone.faults.fail('storage.set');
  await exactly(page, 'switch', 'Mon–Fri rule').click();
  await expect(toast(page)).toContainText("That wasn't saved");
  await expect(exactly(page, 'switch', 'Mon–Fri rule')).toBeChecked();

  await phone.faults.clear();
  await exactly(page, 'switch', 'Mon–Fri rule').click();
  await expect(toast(page)).toContainText('Switched off. Next alarm Saturday at 8:00');
  await expect(exactButton(page, 'Every Monday, alarm off')).toBeVisible();
  await back(page);
  await expectMarch(page, { 2: 'OFF', 6: '8:00' });
});

test('thousands of records bury nothing, and only those in view are drawn', async ({ page, phone }) => {
  const overrides = datesFrom('2027-03-02', 3650).map((date) => ({ date, time: '05:00' }));
  const extras = datesFrom('2027-03-02', 1000).map((date) => ({ id: date, date, time: '14:00' }));
  await openRules(page, phone, { owns: 'annual', rules: WHOLE_WEEK, overrides: overrides.reverse(), extras });
  const overrideRows = exactButton(page, /^Date override,/);
  await expect(overrideRows).toHaveText([/Mar 2$/, /Mar 3$/, /Mar 4$/]);
  await expect(exactButton(page, /^Extra alarm,/)).toHaveCount(3);
  await expect(exactly(page, 'switch', 'Sat–Sun rule')).toBeInViewport();

  await exactButton(page, 'Show all 3650, Date overrides').click();
  await overrideRows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByTestId('override-2027-06-15')).toBeAttached({ timeout: 300 });
  }).toPass({ intervals: [0] });
  expect(await overrideRows.count()).toBeLessThan(150);
  await page.getByTestId('override-2027-06-15').click();
  await expect(page).toHaveURL('/override/2027-06-15');
});

test('past records move to a list of their own, where they can be cleared', async ({ page, phone }) => {
  await openRules(page, phone, {
    owns: 'annual',
    rules: [WEEKDAYS, rotaRule('2027-01-01', 'DO', { endDate: '2027-01-31' })],
    overrides: ['2027-02-28', '2027-03-01'].map((date) => ({ date, time: '05:00' })),
    extras: [{ id: 'old', date: '2027-02-10', time: '14:00' }],
  });
  await expect(exactButton(page, /^(Date override|Extra alarm|Shift rota),/)).toHaveText([/Mar 1$/]);
  await exactButton(page, 'Past dates (3)').click();
  await exactButton(page, 'Delete all').click();
  await expect(heading(page, 'Delete all 3?')).toBeVisible();
  await exactButton(page, 'Delete').click();
  await exactButton(page, 'Done').click();

  await expect(exactButton(page, /^Past dates/)).toBeHidden();
  expect(await storedRows(phone, 'rules')).toEqual([WEEKDAYS]);
  expect(await storedRows(phone, 'overrides')).toMatchObject([{ date: '2027-03-01' }]);
  expect(await storedRows(phone, 'extras')).toEqual([]);
});

for (const { name, feature, editor } of LOCKED_KINDS) {
  test(`the add button reaches ${name}, through Premium for a free user`, async ({ page, phone }) => {
    await openRules(page, phone);
    await exactButton(page, 'Add rule').click();
    await exactButton(page, 'More kinds').click();
    await exactButton(page, new RegExp(`^${name}.*Premium$`)).click();
    await expect(page).toHaveURL(`/premium?feature=${feature}`);
    await buyPremium(page, phone);
    if (feature === 'override') await exactButton(page, 'Friday, March 12, 2027').click();
    await expect(page).toHaveURL(editor);
    await exactButton(page, 'Close').click();
    await expect(heading(page, 'Rules')).toBeVisible();
  });
}

test('a free user sees each locked kind, and it opens Premium', async ({ page, phone }) => {
  await openRules(page, phone, { rules: WHOLE_WEEK });
  for (const { name, feature } of [...LOCKED_KINDS, { name: 'Nth-week rule', feature: 'nthWeek' }]) {
    await exactButton(page, new RegExp(`^${name}.*Premium$`)).click();
    await expect(page).toHaveURL(`/premium?feature=${feature}`);
    await exactButton(page, 'Close').click();
    await expect(page).toHaveURL('/rules');
  }
  await exactButton(page, /^Nth-week rule/).click();
  await buyPremium(page, phone);
  await expect(exactly(page, 'radio', 'Nth week')).toBeChecked();
});

test.describe('after a lapse', () => {
  test.beforeEach(async ({ page, phone }) => {
    await openRules(page, phone, ONE_OF_EACH);
    await phone.store.lapse();
  });

  test('Premium records are inactive, can be deleted, and return on renewal', async ({ page, phone }) => {
    await expect(exactButton(page, /Inactive$/)).toHaveCount(4);
    await expect(exactly(page, 'switch', /Saturday|rota/)).toHaveCount(0);
    await exactButton(page, 'Delete 5:00, Fri, Mar 12').click();
    await exactButton(page, 'Delete').click();
    await expect(exactButton(page, /Inactive$/)).toHaveCount(3);
    expect(await storedRows(phone, 'overrides')).toEqual([]);

    await exactButton(page, /^Nth-week rule.*Inactive$/).click();
    await buyPremium(page, phone);
    await expect(page).toHaveURL('/rule/nth-24-6');
    await exactButton(page, 'Close').click();
    await expect(exactly(page, 'switch', '2nd and 4th Saturday rule')).toBeChecked();
    await expect(exactButton(page, /Inactive$/)).toHaveCount(0);
  });

  test('a rota names the date that it rings until, and then goes grey', async ({ page, phone }) => {
    await expect(exactButton(page, /^Shift rota.*Rings until Mon, Mar 15$/)).toBeVisible();
    await phone.setClock('2027-03-16T12:00:00-04:00');
    await expect(exactButton(page, /^Shift rota.*Inactive$/)).toBeVisible();
  });
});

for (const colorScheme of THEMES) {
  test(`Rules is accessible in ${colorScheme}`, async ({ page, phone }) => {
    await page.emulateMedia({ colorScheme });
    await openRules(page, phone);
    await expectAccessible(page);
    await openRules(page, phone, {
      ...ONE_OF_EACH,
      overrides: datesFrom('2027-02-01', 40).map((date) => ({ date, time: null })),
    });
    await expectAccessible(page);
    await phone.store.lapse();
    await expectAccessible(page);
    await exactButton(page, /^Past dates/).click();
    await expectAccessible(page);
  });
}
