import {
  back,
  buyPremium,
  cellTime,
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
  tapInOneGo,
  test,
  textOnTop,
  THEMES,
  toast,
  typeTime,
  weekdayRule,
  WEEKDAYS,
  WHOLE_WEEK,
} from './support';

const WORK_ROW = 'Weekday rule, 6:30, Mon–Fri';

test.describe('a weekday rule', () => {
  test('acceptance 4: a second Monday rule is blocked, with a link to the first', async ({ page, phone }) => {
    await openRules(page, phone, { rules: [WEEKDAYS] });
    await exactButton(page, 'Add rule').click();
    await exactly(page, 'checkbox', 'Monday').click();
    await typeTime(page, '9');
    await exactButton(page, 'Save').click();
    await expect(textOnTop(page, 'Monday already has a rule')).toBeVisible();
    expect(await storedRows(phone, 'rules')).toEqual([WEEKDAYS]);

    await exactButton(page, 'Open the Mon–Fri rule').click();
    await expect(heading(page, 'Weekday rule')).toBeVisible();
    await exactly(page, 'checkbox', 'Monday').click();
    await exactButton(page, 'Save').click();
    await expect(heading(page, 'New rule')).toBeVisible();
    await expect(textOnTop(page, 'Monday already has a rule')).toBeHidden();
    await saveToRules(page);
    await back(page);
    await expectMarch(page, { 7: '9:00', 8: '9:00', 9: '6:30' });
  });

  test('keeps PM for a time typed after PM is selected', async ({ page, phone }) => {
    await openRules(page, phone, { hour12: true });
    await exactButton(page, 'Add rule').click();
    await exactly(page, 'radio', 'PM').click();
    await typeTime(page, '930');
    await saveToRules(page);
    expect(await storedRows(phone, 'rules')).toMatchObject([{ time: '21:30' }]);
  });

  test('needs a day and a real time', async ({ page, phone }) => {
    await openRules(page, phone, { rules: [weekdayRule([1], '06:30')] });
    await exactButton(page, /^Weekday rule/).click();
    await exactly(page, 'checkbox', 'Monday').click();
    await exactButton(page, 'Save').click();
    await expect(textOnTop(page, 'Pick at least one day.')).toBeVisible();

    await exactly(page, 'checkbox', 'Tuesday').click();
    await typeTime(page, '25:00');
    await exactButton(page, 'Save').click();
    await expect(page.getByRole('alert').last()).toContainText('There is no hour 25');
    expect(await storedRows(phone, 'rules')).toMatchObject([{ weekdays: [1], time: '06:30' }]);

    await page.getByRole('textbox').fill('6:30 pm');
    await saveToRules(page);
    await expect(toast(page)).toHaveText('Saved. Next alarm tomorrow at 18:30, in 1 day 6 h.');
  });

  test('can be OFF, which keeps the time until it is saved and never stays Serious', async ({
    page,
    phone,
  }) => {
    await openRules(page, phone, { rules: [{ ...WEEKDAYS, time: '07:10', serious: true }] });
    await exactButton(page, /^Weekday rule/).click();
    await exactly(page, 'switch', 'Ring').click();
    await exactly(page, 'switch', 'Ring').click();
    await expect(exactButton(page, 'Minute, 10')).toBeVisible();
    await expect(exactly(page, 'switch', /^Serious Alarm/)).toBeChecked();
    await exactly(page, 'switch', 'Ring').click();
    await saveToRules(page);
    await expect(toast(page)).toHaveText('Saved. No alarm is coming up.');
    expect(await storedRows(phone, 'rules')).toMatchObject([{ time: null, serious: false }]);
  });

  test('starts from the default snooze, and a double tap saves it once', async ({ page, phone }) => {
    await openRules(page, phone, { settings: { defaultSnoozeMinutes: 9, defaultSnoozeCount: 1 } });
    await exactButton(page, 'Add rule').click();
    await exactButton(page, 'Snooze 9 min, up to 1 time').click();
    await exactButton(page, 'Increase Snooze count').click();
    await exactButton(page, 'Done').click();
    await exactButton(page, 'Save').dblclick({ position: { x: 40, y: 28 } });
    await expect.poll(() => storedRows(phone, 'rules')).toMatchObject([{ snoozeMinutes: 9, snoozeCount: 2 }]);
  });

  test('counts snooze taps that arrive faster than the screen, up to the limit', async ({ page, phone }) => {
    await openRules(page, phone);
    await exactButton(page, 'Add rule').click();
    await exactButton(page, 'Snooze 5 min, up to 3 times').click();
    await tapInOneGo(exactButton(page, 'Increase Snooze interval'), 4);
    await tapInOneGo(exactButton(page, 'Decrease Snooze count'), 5);
    await exactButton(page, 'Done').click();
    await saveToRules(page);
    expect(await storedRows(phone, 'rules')).toMatchObject([{ snoozeMinutes: 9, snoozeCount: 0 }]);
  });

  test('that is switched off says so, and comes on with a new time', async ({ page, phone }) => {
    await openRules(page, phone, { rules: [{ ...WEEKDAYS, enabled: false }] });
    await exactButton(page, WORK_ROW).click();
    await expect(exactly(page, 'switch', /^Use this rule/)).not.toBeChecked();
    await typeTime(page, '7');
    await expect(exactly(page, 'switch', /^Use this rule/)).toBeChecked();
    await saveToRules(page);
    await back(page);
    await expectMarch(page, { 2: '7:00' });
  });

  test('previews only the dates that it decides', async ({ page, phone }) => {
    await openRules(page, phone, {
      owns: 'annual',
      rules: [WEEKDAYS],
      overrides: [{ date: '2027-03-03', time: null }],
    });
    await exactButton(page, WORK_ROW).click();
    await expect(textOnTop(page, 'Next: Tue, Mar 2 · Thu, Mar 4 · Fri, Mar 5')).toBeVisible();
    await expect(textOnTop(page, 'Wed, Mar 3 follows your override instead.')).toBeVisible();
    await typeTime(page, '13:00');
    await expect(textOnTop(page, 'Next: Mon, Mar 1 · Tue, Mar 2 · Thu, Mar 4')).toBeVisible();
  });

  test('warns when a rota leaves it no dates', async ({ page, phone }) => {
    await openRules(page, phone, { owns: 'annual', rules: [rotaRule('2027-03-01', 'DDOO')] });
    await exactButton(page, 'Add rule').click();
    await expect(textOnTop(page, 'This rule decides no date in the coming year.')).toContainText(
      'your 4-day rota',
    );
  });

  test('is deleted only once that is confirmed', async ({ page, phone }) => {
    await openRules(page, phone, { rules: WHOLE_WEEK });
    await exactButton(page, WORK_ROW).click();
    await exactButton(page, 'Delete rule').click();
    await expect(heading(page, 'Delete the Mon–Fri rule?')).toBeVisible();
    await exactButton(page, 'Cancel').click();
    expect(await storedRows(phone, 'rules')).toHaveLength(2);

    await exactly(page, 'checkbox', 'Monday').click();
    await exactButton(page, 'Delete rule').click();
    await exactButton(page, 'Delete').click();
    await expect(toast(page)).toContainText('Deleted. Next alarm Saturday at 8:00');
    await back(page);
    await expectMarch(page, { 2: 'OFF', 6: '8:00' });
  });
});

test.describe('a Serious rule', () => {
  test('names the dates covered, those left regular and the date that loses its use', async ({
    page,
    phone,
  }) => {
    await openRules(page, phone, {
      rules: [WEEKDAYS],
      seriousDates: [{ date: '2027-03-24', enabled: true }],
      uses: [{ date: '2027-02-10', kind: 'trial', usedAt: '2027-02-10T11:30:00Z' }],
    });
    await exactButton(page, WORK_ROW).click();
    await exactly(page, 'switch', 'Serious Alarm Stops after 300 steps · 3 uses left').click();
    await expect(
      textOnTop(page, 'Serious on Mar 2, Mar 3, Mar 4, Apr 1, May 3 and then at most once a month.'),
    ).toBeVisible();
    await expect(textOnTop(page, 'as a regular alarm on Mar 5, Mar 8, Mar 9 and later dates.')).toBeVisible();
    await expect(textOnTop(page, 'Wed, Mar 24 will lose its Serious use.')).toBeVisible();
    await saveToRules(page);
    await expect(toast(page)).toContainText('Wed, Mar 24 loses its Serious use.');
    await expect(exactButton(page, `${WORK_ROW}, Serious`)).toBeVisible();
  });

  test('covers every date once Premium is bought', async ({ page, phone }) => {
    await openRules(page, phone, { rules: [{ ...WEEKDAYS, serious: true }] });
    await exactButton(page, /^Weekday rule/).click();
    await exactButton(page, 'Get Serious without limit').click();
    await buyPremium(page, phone);
    await expect(
      textOnTop(page, 'Serious on Mar 2, Mar 3, Mar 4, Mar 5, Mar 8 and later dates.'),
    ).toBeVisible();
    await expect(textOnTop(page, /regular alarm|uses left/)).toBeHidden();
  });

  test('says that it rings as regular without motion access', async ({ page, phone }) => {
    await openRules(page, phone, { rules: [{ ...WEEKDAYS, serious: true }] });
    await phone.setPermission('motion', false);
    await exactButton(page, /^Weekday rule/).click();
    await expect(textOnTop(page, 'Motion access is off, so these alarms ring as regular.')).toBeVisible();
    await exactButton(page, 'Open settings').click();
    await expect.poll(async () => (await phone.log()).settingsOpened).toEqual(['motion']);
  });
});

test.describe('the holiday rule', () => {
  const NOVEMBER = { now: '2027-11-01T12:00:00-04:00', rules: WHOLE_WEEK };

  test('acceptance 2: set to OFF, it leaves holidays OFF and tinted', async ({ page, phone }) => {
    await openRules(page, phone, NOVEMBER);
    await exactButton(page, 'Add rule').click();
    await exactly(page, 'radio', 'Holiday').click();
    await expect(exactly(page, 'switch', 'Ring')).not.toBeChecked();
    await saveToRules(page);
    await exactButton(page, 'Back').click();

    for (const date of ['2027-11-11', '2027-11-25']) {
      const time = cellTime(page, date);
      await expect(time).toHaveText('OFF');
      await expect(time.locator('..')).toHaveCSS('background-color', 'rgb(255, 224, 229)');
    }
    await expect(cellTime(page, '2027-11-12')).toHaveText('6:30');
  });

  test('saves the holidays that are worked together with the rule', async ({ page, phone }) => {
    await openRules(page, phone, NOVEMBER);
    await exactButton(page, /^Holiday rule/).click();
    await exactly(page, 'switch', 'Ring').click();
    await typeTime(page, '9');
    await expect(textOnTop(page, 'This time rings on every holiday')).toBeVisible();
    await expect(textOnTop(page, 'Next: Thu, Nov 11 · Thu, Nov 25')).toBeVisible();
    await exactly(page, 'checkbox', /^Veterans Day/).click();
    await expect(textOnTop(page, 'Next: Thu, Nov 25')).toBeVisible();
    expect(await storedRows(phone, 'workedHolidays')).toEqual([]);

    await saveToRules(page);
    await exactButton(page, 'Back').click();
    await expect(cellTime(page, '2027-11-11')).toHaveText('6:30');
    await expect(cellTime(page, '2027-11-25')).toHaveText('9:00');
  });

  test('leads to the region, and keeps its draft meanwhile', async ({ page, phone }) => {
    await openRules(page, phone, { rules: [holidayRule(null)], workedHolidays: ['Labor Day'] });
    await exactButton(page, /^Holiday rule/).click();
    await exactly(page, 'checkbox', /^Labor Day/).uncheck();
    await exactButton(page, 'Holiday region United States').click();
    await expect(page).toHaveURL('/settings/region');
    await exactButton(page, 'Back').click();
    await saveToRules(page);
    expect(await storedRows(phone, 'workedHolidays')).toEqual([]);
  });

  test('cannot be made twice', async ({ page, phone }) => {
    await openRules(page, phone, { rules: [holidayRule('09:00')] });
    await exactButton(page, 'Add rule').click();
    await exactly(page, 'radio', 'Holiday').click();
    await exactButton(page, 'Save').click();
    await expect(textOnTop(page, 'Holidays already have a rule')).toBeVisible();
    expect(await storedRows(phone, 'rules')).toHaveLength(1);
    await exactButton(page, 'Open the holiday rule').click();
    await expect(page).toHaveURL('/rule/holiday');
    await expect(exactButton(page, 'Hour, 9')).toBeVisible();
  });
});

test.describe('an nth-week rule', () => {
  test('acceptance 7: the 2nd and 4th Saturday ring at 5:30, the others at 8:00', async ({ page, phone }) => {
    await openRules(page, phone, { owns: 'monthly', rules: WHOLE_WEEK });
    await exactButton(page, 'Add rule').click();
    await exactly(page, 'radio', 'Nth week').click();
    await exactButton(page, 'Save').click();
    await expect(textOnTop(page, 'Pick at least one week of the month.')).toBeVisible();

    await exactly(page, 'checkbox', '2nd').click();
    await exactly(page, 'checkbox', '4th').click();
    await exactly(page, 'radio', 'Saturday').click();
    await typeTime(page, '530');
    await expect(textOnTop(page, 'Next: Sat, Mar 13 · Sat, Mar 27 · Sat, Apr 10')).toBeVisible();
    await saveToRules(page);
    await back(page);
    await expectMarch(page, { 6: '8:00', 13: '5:30', 20: '8:00', 27: '5:30' });
  });

  test('says where an older rule wins', async ({ page, phone }) => {
    await openRules(page, phone, { owns: 'monthly', rules: [nthWeekRule([4], 5, '05:30')] });
    await exactButton(page, 'Add rule').click();
    await exactly(page, 'radio', 'Nth week').click();
    await exactly(page, 'checkbox', 'Last').click();
    await exactly(page, 'radio', 'Friday').click();
    await exactly(page, 'switch', 'Ring').click();
    await expect(textOnTop(page, 'Next OFF: Fri, Apr 30 · Fri, Jul 30 · Fri, Oct 29')).toBeVisible();
    await expect(
      textOnTop(page, 'Your older 4th Friday rule wins on Mar 26, May 28, Jun 25 and later'),
    ).toBeVisible();
    await saveToRules(page);
    await exactButton(page, /4th Friday$/).click();
    await expect(
      textOnTop(page, 'This rule is older than your Last Friday rule, so it wins on Mar 26'),
    ).toBeVisible();
  });

  test('has a locked tab, which comes back from Premium with the draft', async ({ page, phone }) => {
    await openRules(page, phone);
    await exactButton(page, 'Add rule').click();
    await typeTime(page, '445');
    await exactly(page, 'radio', 'Nth week, Premium').click();
    await expect(page).toHaveURL('/premium?feature=nthWeek');
    await exactButton(page, 'Close').click();
    await expect(page).toHaveURL('/rule/new');
    await expect(exactly(page, 'radio', 'Weekday')).toBeChecked();

    await exactly(page, 'radio', 'Nth week, Premium').click();
    await buyPremium(page, phone);
    await expect(exactly(page, 'radio', 'Nth week')).toBeChecked();
    await expect(exactButton(page, 'Hour, 4')).toBeVisible();
    await expect(exactButton(page, 'Minute, 45')).toBeVisible();
  });

  test('opened by a link saves nothing for a free user', async ({ page, phone }) => {
    await phone.install(MONDAY_NOON);
    await page.goto('/rule/new?kind=nthWeek');
    await exactly(page, 'checkbox', '2nd').click();
    await exactly(page, 'radio', 'Saturday').click();
    await exactButton(page, 'Save').click();
    await expect(page).toHaveURL('/premium?feature=nthWeek');
    expect(await storedRows(phone, 'rules')).toEqual([]);
  });
});

test.describe('an unsaved draft', () => {
  test.beforeEach(async ({ page, phone }) => {
    await openRules(page, phone, { rules: [WEEKDAYS] });
    await exactButton(page, WORK_ROW).click();
    await exactly(page, 'checkbox', 'Saturday').click();
  });

  for (const way of ['the close button', "the browser's Back"]) {
    test(`is dropped by ${way} only after a question`, async ({ page, phone }) => {
      const leave = () => (way === 'the close button' ? exactButton(page, 'Close').click() : page.goBack());
      await leave();
      await exactButton(page, 'Keep editing').click();
      await expect(exactly(page, 'checkbox', 'Saturday')).toBeChecked();
      await expect(page).toHaveURL(`/rule/${WEEKDAYS.id}`);

      await leave();
      await exactButton(page, 'Discard').click();
      await expect(page).toHaveURL('/rules');
      expect(await storedRows(phone, 'rules')).toEqual([WEEKDAYS]);
      await page.goBack();
      await expect(exactButton(page, 'Next month')).toBeVisible();
    });
  }

  test('that was changed back asks nothing', async ({ page }) => {
    await exactly(page, 'checkbox', 'Saturday').click();
    await exactButton(page, 'Close').click();
    await expect(heading(page, 'Rules')).toBeVisible();
  });

  test('outlives a failed save', async ({ page, phone }) => {
    await phone.faults.fail('storage.set');
    await exactButton(page, 'Save').click();
    await expect(page.getByRole('alert')).toContainText("That wasn't saved");
    expect(await storedRows(phone, 'rules')).toEqual([WEEKDAYS]);

    await phone.faults.clear();
    await saveToRules(page);
    await back(page);
    await expectMarch(page, { 6: '6:30' });
  });

  test('outlives an alarm that rings over it', async ({ page, phone }) => {
    await phone.jumpToNextAlarm();
    await exactButton(page, 'Stop').click();
    await expect(exactly(page, 'checkbox', 'Saturday')).toBeChecked();
    await saveToRules(page);
  });
});

test('an unknown id or a bad parameter gets a screen with a way out', async ({ page, phone }) => {
  await phone.install({ ...MONDAY_NOON, rules: [rotaRule('2027-03-01', 'DO')] });
  for (const link of [
    '/rule/nope',
    '/rule/rota',
    '/rule/new?kind=yearly',
    '/rule/new?weekday=7',
    '/rules/x',
  ]) {
    await page.goto(link);
    await expect(heading(page, /isn't here$/)).toBeVisible();
  }
  await exactButton(page, 'Go to the Calendar').click();
  await expect(exactButton(page, 'Next month')).toBeVisible();
});

for (const colorScheme of THEMES) {
  test(`the Rule Editor is accessible in ${colorScheme}`, async ({ page, phone }) => {
    await page.emulateMedia({ colorScheme });
    await openRules(page, phone, { rules: [WEEKDAYS] });
    await exactButton(page, 'Add rule').click();
    await exactly(page, 'switch', /^Serious Alarm/).click();
    await expectAccessible(page);
    await exactly(page, 'checkbox', 'Monday').click();
    await exactButton(page, 'Save').click();
    await expectAccessible(page);
    await phone.store.grant('annual');
    for (const control of [
      exactly(page, 'radio', 'Holiday'),
      exactly(page, 'radio', 'Nth week'),
      exactButton(page, 'More kinds'),
    ]) {
      await control.click();
      await expectAccessible(page);
    }
  });
}
