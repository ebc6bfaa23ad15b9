import {
  expect,
  expectAccessible,
  holidayRule,
  MONDAY_NOON,
  nthWeekRule,
  rotaRule,
  tapInOneGo,
  weekdayRule,
} from './support';
import { test, WEEK, WORK } from './support/rule-screens';

const WORK_ROW = 'Weekday rule, 6:30, Mon–Fri';

test.describe('a weekday rule', () => {
  test('acceptance 4: a second Monday rule is blocked, with a link to the first', async ({ app }) => {
    await app.openRules({ rules: [WORK] });
    await app.button('Add rule').click();
    await app.checkbox('Monday').click();
    await app.typeTime('9');
    await app.button('Save').click();
    await expect(app.text('Monday already has a rule')).toBeVisible();
    expect(await app.stored('rules')).toEqual([WORK]);

    await app.button('Open the Mon–Fri rule').click();
    await expect(app.heading('Weekday rule')).toBeVisible();
    await app.checkbox('Monday').click();
    await app.button('Save').click();
    await expect(app.heading('New rule')).toBeVisible();
    await expect(app.text('Monday already has a rule')).toBeHidden();
    await app.save();
    await app.expectMarch({ 7: '9:00', 8: '9:00', 9: '6:30' });
  });

  test('needs a day and a real time', async ({ page, app }) => {
    await app.openRules({ rules: [weekdayRule([1], '06:30')] });
    await app.button(/^Weekday rule/).click();
    await app.checkbox('Monday').click();
    await app.button('Save').click();
    await expect(app.text('Pick at least one day.')).toBeVisible();

    await app.checkbox('Tuesday').click();
    await app.typeTime('25:00');
    await app.button('Save').click();
    await expect(page.getByRole('alert').last()).toContainText('There is no hour 25');
    expect(await app.stored('rules')).toMatchObject([{ weekdays: [1], time: '06:30' }]);

    await page.getByRole('textbox').fill('6:30 pm');
    await app.save();
    await expect(app.toast).toHaveText('Saved. Next alarm tomorrow at 18:30, in 1 day 6 h.');
  });

  test('can be OFF, which keeps the time until it is saved and never stays Serious', async ({ app }) => {
    await app.openRules({ rules: [{ ...WORK, time: '07:10', serious: true }] });
    await app.button(/^Weekday rule/).click();
    await app.toggle('Ring').click();
    await app.toggle('Ring').click();
    await expect(app.button('Minute, 10')).toBeVisible();
    await expect(app.toggle(/^Serious Alarm/)).toBeChecked();
    await app.toggle('Ring').click();
    await app.save();
    await expect(app.toast).toHaveText('Saved. No alarm is coming up.');
    expect(await app.stored('rules')).toMatchObject([{ time: null, serious: false }]);
  });

  test('starts from the default snooze, and a double tap saves it once', async ({ app }) => {
    await app.openRules({ settings: { defaultSnoozeMinutes: 9, defaultSnoozeCount: 1 } });
    await app.button('Add rule').click();
    await app.button('Snooze 9 min, up to 1 time').click();
    await app.button('Increase Snooze count').click();
    await app.button('Done').click();
    await app.button('Save').dblclick({ position: { x: 40, y: 28 } });
    await expect.poll(() => app.stored('rules')).toMatchObject([{ snoozeMinutes: 9, snoozeCount: 2 }]);
  });

  test('counts snooze taps that arrive faster than the screen, up to the limit', async ({ app }) => {
    await app.openRules();
    await app.button('Add rule').click();
    await app.button('Snooze 5 min, up to 3 times').click();
    await tapInOneGo(app.button('Increase Snooze interval'), 4);
    await tapInOneGo(app.button('Decrease Snooze count'), 5);
    await app.button('Done').click();
    await app.save();
    expect(await app.stored('rules')).toMatchObject([{ snoozeMinutes: 9, snoozeCount: 0 }]);
  });

  test('that is switched off says so, and comes on with a new time', async ({ app }) => {
    await app.openRules({ rules: [{ ...WORK, enabled: false }] });
    await app.button(WORK_ROW).click();
    await expect(app.toggle(/^Use this rule/)).not.toBeChecked();
    await app.typeTime('7');
    await expect(app.toggle(/^Use this rule/)).toBeChecked();
    await app.save();
    await app.expectMarch({ 2: '7:00' });
  });

  test('previews only the dates that it decides', async ({ app }) => {
    await app.openRules({ owns: 'annual', rules: [WORK], overrides: [{ date: '2027-03-03', time: null }] });
    await app.button(WORK_ROW).click();
    await expect(app.text('Next: Tue, Mar 2 · Thu, Mar 4 · Fri, Mar 5')).toBeVisible();
    await expect(app.text('Wed, Mar 3 follows your override instead.')).toBeVisible();
    await app.typeTime('13:00');
    await expect(app.text('Next: Mon, Mar 1 · Tue, Mar 2 · Thu, Mar 4')).toBeVisible();
  });

  test('warns when a rota leaves it no dates', async ({ app }) => {
    await app.openRules({ owns: 'annual', rules: [rotaRule('2027-03-01', 'DDOO')] });
    await app.button('Add rule').click();
    await expect(app.text('This rule decides no date in the coming year.')).toContainText('your 4-day rota');
  });

  test('is deleted only once that is confirmed', async ({ app }) => {
    await app.openRules({ rules: WEEK });
    await app.button(WORK_ROW).click();
    await app.button('Delete rule').click();
    await expect(app.heading('Delete the Mon–Fri rule?')).toBeVisible();
    await app.button('Cancel').click();
    expect(await app.stored('rules')).toHaveLength(2);

    await app.checkbox('Monday').click();
    await app.button('Delete rule').click();
    await app.button('Delete').click();
    await expect(app.toast).toContainText('Deleted. Next alarm Saturday at 8:00');
    await app.expectMarch({ 2: 'OFF', 6: '8:00' });
  });
});

test.describe('a Serious rule', () => {
  test('names the dates covered, those left regular and the date that loses its use', async ({ app }) => {
    await app.openRules({
      rules: [WORK],
      seriousDates: [{ date: '2027-03-24', enabled: true }],
      uses: [{ date: '2027-02-10', kind: 'trial', usedAt: '2027-02-10T11:30:00Z' }],
    });
    await app.button(WORK_ROW).click();
    await app.toggle('Serious Alarm Stops after 300 steps · 3 uses left').click();
    await expect(
      app.text('Serious on Mar 2, Mar 3, Mar 4, Apr 1, May 3 and then at most once a month.'),
    ).toBeVisible();
    await expect(app.text('as a regular alarm on Mar 5, Mar 8, Mar 9 and later dates.')).toBeVisible();
    await expect(app.text('Wed, Mar 24 will lose its Serious use.')).toBeVisible();
    await app.save();
    await expect(app.toast).toContainText('Wed, Mar 24 loses its Serious use.');
    await expect(app.button(`${WORK_ROW}, Serious`)).toBeVisible();
  });

  test('covers every date once Premium is bought', async ({ app }) => {
    await app.openRules({ rules: [{ ...WORK, serious: true }] });
    await app.button(/^Weekday rule/).click();
    await app.button('Get Serious without limit').click();
    await app.buyPremium();
    await expect(app.text('Serious on Mar 2, Mar 3, Mar 4, Mar 5, Mar 8 and later dates.')).toBeVisible();
    await expect(app.text(/regular alarm|uses left/)).toBeHidden();
  });

  test('says that it rings as regular without motion access', async ({ phone, app }) => {
    await app.openRules({ rules: [{ ...WORK, serious: true }] });
    await phone.setPermission('motion', false);
    await app.button(/^Weekday rule/).click();
    await expect(app.text('Motion access is off, so these alarms ring as regular.')).toBeVisible();
    await app.button('Open settings').click();
    await expect.poll(async () => (await phone.log()).settingsOpened).toEqual(['motion']);
  });
});

test.describe('the holiday rule', () => {
  const NOVEMBER = { now: '2027-11-01T12:00:00-04:00', rules: WEEK };

  test('acceptance 2: set to OFF, it leaves holidays OFF and tinted', async ({ page, app }) => {
    await app.openRules(NOVEMBER);
    await app.button('Add rule').click();
    await app.radio('Holiday').click();
    await expect(app.toggle('Ring')).not.toBeChecked();
    await app.save();
    await app.button('Back').click();

    for (const date of ['2027-11-11', '2027-11-25']) {
      const time = page.getByTestId(`day-time-${date}`);
      await expect(time).toHaveText('OFF');
      await expect(time.locator('..')).toHaveCSS('background-color', 'rgb(255, 224, 229)');
    }
    await expect(page.getByTestId('day-time-2027-11-12')).toHaveText('6:30');
  });

  test('saves the holidays that are worked together with the rule', async ({ page, app }) => {
    await app.openRules(NOVEMBER);
    await app.button(/^Holiday rule/).click();
    await app.toggle('Ring').click();
    await app.typeTime('9');
    await expect(app.text('This time rings on every holiday')).toBeVisible();
    await expect(app.text('Next: Thu, Nov 11 · Thu, Nov 25')).toBeVisible();
    await app.checkbox(/^Veterans Day/).click();
    await expect(app.text('Next: Thu, Nov 25')).toBeVisible();
    expect(await app.stored('workedHolidays')).toEqual([]);

    await app.save();
    await app.button('Back').click();
    await expect(page.getByTestId('day-time-2027-11-11')).toHaveText('6:30');
    await expect(page.getByTestId('day-time-2027-11-25')).toHaveText('9:00');
  });

  test('leads to the region, and keeps its draft meanwhile', async ({ page, app }) => {
    await app.openRules({ rules: [holidayRule(null)], workedHolidays: ['Labor Day'] });
    await app.button(/^Holiday rule/).click();
    await app.checkbox(/^Labor Day/).uncheck();
    await app.button('Holiday region United States').click();
    await expect(page).toHaveURL('/settings/region');
    await app.button('Back').click();
    await app.save();
    expect(await app.stored('workedHolidays')).toEqual([]);
  });

  test('cannot be made twice', async ({ page, app }) => {
    await app.openRules({ rules: [holidayRule('09:00')] });
    await app.button('Add rule').click();
    await app.radio('Holiday').click();
    await app.button('Save').click();
    await expect(app.text('Holidays already have a rule')).toBeVisible();
    expect(await app.stored('rules')).toHaveLength(1);
    await app.button('Open the holiday rule').click();
    await expect(page).toHaveURL('/rule/holiday');
    await expect(app.button('Hour, 9')).toBeVisible();
  });
});

test.describe('an nth-week rule', () => {
  test('acceptance 7: the 2nd and 4th Saturday ring at 5:30, the others at 8:00', async ({ app }) => {
    await app.openRules({ owns: 'monthly', rules: WEEK });
    await app.button('Add rule').click();
    await app.radio('Nth week').click();
    await app.button('Save').click();
    await expect(app.text('Pick at least one week of the month.')).toBeVisible();

    await app.checkbox('2nd').click();
    await app.checkbox('4th').click();
    await app.radio('Saturday').click();
    await app.typeTime('530');
    await expect(app.text('Next: Sat, Mar 13 · Sat, Mar 27 · Sat, Apr 10')).toBeVisible();
    await app.save();
    await app.expectMarch({ 6: '8:00', 13: '5:30', 20: '8:00', 27: '5:30' });
  });

  test('says where an older rule wins', async ({ app }) => {
    await app.openRules({ owns: 'monthly', rules: [nthWeekRule([4], 5, '05:30')] });
    await app.button('Add rule').click();
    await app.radio('Nth week').click();
    await app.checkbox('Last').click();
    await app.radio('Friday').click();
    await app.toggle('Ring').click();
    await expect(app.text('Next OFF: Fri, Apr 30 · Fri, Jul 30 · Fri, Oct 29')).toBeVisible();
    await expect(
      app.text('Your older 4th Friday rule wins on Mar 26, May 28, Jun 25 and later'),
    ).toBeVisible();
    await app.save();
    await app.button(/4th Friday$/).click();
    await expect(
      app.text('This rule is older than your Last Friday rule, so it wins on Mar 26'),
    ).toBeVisible();
  });

  test('has a locked tab, which comes back from Premium with the draft', async ({ page, app }) => {
    await app.openRules();
    await app.button('Add rule').click();
    await app.typeTime('445');
    await app.radio('Nth week, Premium').click();
    await expect(page).toHaveURL('/premium?feature=nthWeek');
    await app.button('Close').click();
    await expect(page).toHaveURL('/rule/new');
    await expect(app.radio('Weekday')).toBeChecked();

    await app.radio('Nth week, Premium').click();
    await app.buyPremium();
    await expect(app.radio('Nth week')).toBeChecked();
    await expect(app.button('Hour, 4')).toBeVisible();
    await expect(app.button('Minute, 45')).toBeVisible();
  });

  test('opened by a link saves nothing for a free user', async ({ page, phone, app }) => {
    await phone.install(MONDAY_NOON);
    await page.goto('/rule/new?kind=nthWeek');
    await app.checkbox('2nd').click();
    await app.radio('Saturday').click();
    await app.button('Save').click();
    await expect(page).toHaveURL('/premium?feature=nthWeek');
    expect(await app.stored('rules')).toEqual([]);
  });
});

test.describe('an unsaved draft', () => {
  test.beforeEach(async ({ app }) => {
    await app.openRules({ rules: [WORK] });
    await app.button(WORK_ROW).click();
    await app.checkbox('Saturday').click();
  });

  for (const way of ['the close button', "the browser's Back"]) {
    test(`is dropped by ${way} only after a question`, async ({ page, app }) => {
      const leave = () => (way === 'the close button' ? app.button('Close').click() : page.goBack());
      await leave();
      await app.button('Keep editing').click();
      await expect(app.checkbox('Saturday')).toBeChecked();
      await expect(page).toHaveURL(`/rule/${WORK.id}`);

      await leave();
      await app.button('Discard').click();
      await expect(page).toHaveURL('/rules');
      expect(await app.stored('rules')).toEqual([WORK]);
      await page.goBack();
      await expect(app.button('Next month')).toBeVisible();
    });
  }

  test('that was changed back asks nothing', async ({ app }) => {
    await app.checkbox('Saturday').click();
    await app.button('Close').click();
    await expect(app.heading('Rules')).toBeVisible();
  });

  test('outlives a failed save', async ({ page, phone, app }) => {
    await phone.faults.fail('storage.set');
    await app.button('Save').click();
    await expect(page.getByRole('alert')).toContainText("That wasn't saved");
    expect(await app.stored('rules')).toEqual([WORK]);

    await phone.faults.clear();
    await app.save();
    await app.expectMarch({ 6: '6:30' });
  });

  test('outlives an alarm that rings over it', async ({ phone, app }) => {
    await phone.jumpToNextAlarm();
    await app.button('Stop').click();
    await expect(app.checkbox('Saturday')).toBeChecked();
    await app.save();
  });
});

test('an unknown id or a bad parameter gets a screen with a way out', async ({ page, phone, app }) => {
  await phone.install({ ...MONDAY_NOON, rules: [rotaRule('2027-03-01', 'DO')] });
  for (const link of [
    '/rule/nope',
    '/rule/rota',
    '/rule/new?kind=yearly',
    '/rule/new?weekday=7',
    '/rules?list=x',
  ]) {
    await page.goto(link);
    await expect(app.heading(/isn't here$/)).toBeVisible();
  }
  await app.button('Go to the Calendar').click();
  await expect(app.button('Next month')).toBeVisible();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the Rule Editor is accessible in ${colorScheme}`, async ({ page, phone, app }) => {
    await page.emulateMedia({ colorScheme });
    await app.openRules({ rules: [WORK] });
    await app.button('Add rule').click();
    await app.toggle(/^Serious Alarm/).click();
    await expectAccessible(page);
    await app.checkbox('Monday').click();
    await app.button('Save').click();
    await expectAccessible(page);
    await phone.store.grant('annual');
    for (const control of [app.radio('Holiday'), app.radio('Nth week'), app.button('More kinds')]) {
      await control.click();
      await expectAccessible(page);
    }
  });
}
