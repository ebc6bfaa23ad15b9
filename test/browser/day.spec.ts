import {
  button,
  cards,
  dialogButton,
  EVERY_DAY,
  expect,
  expectAccessible,
  expectTitle,
  FREE,
  holidayRule,
  nthWeekRule,
  openDay,
  PREMIUM,
  rotaRule,
  test,
  THEMES,
  toggle,
  weekdayRule,
  WEEKDAYS,
  WEEKEND,
} from './support';

test('an alarm names its rule and what it outranks, and leads to that rule', async ({ page, phone }) => {
  const second = nthWeekRule([2], 5, '05:30');
  await phone.install({ ...PREMIUM, rules: [WEEKDAYS, second] });
  await openDay(page, '2027-03-12');
  await expectTitle(page, 'Friday, March 12');
  await expect(cards(page)).toHaveText('5:30From your 2nd Friday ruleOutranks your Mon–Fri rule (6:30).');
  await cards(page).click();
  await expect(page).toHaveURL(`/rule/${second.id}`);
});

test('an OFF day says why', async ({ page, phone }) => {
  await phone.install({
    ...PREMIUM,
    rules: [WEEKDAYS, weekdayRule([6], '08:00', { enabled: false })],
    timeOff: [{ id: 'ski', startDate: '2027-03-08', endDate: '2027-03-10', label: 'Skiing' }],
    extras: [{ id: 'nap', weekdays: [2], time: '14:00' }],
  });
  for (const [date, reason] of [
    ['2027-03-06', 'Your Saturday rule is switched off'],
    ['2027-03-07', 'No rule covers this day'],
    ['2027-03-09', 'Skiing, Mar 8 to Mar 10'],
  ]) {
    await page.goto(`/day/${date}`);
    await expect(cards(page)).toContainText(`OFF${reason}`);
  }
  await expect(page.getByText('Weekly extra alarms stay silent during your time off.')).toBeVisible();
});

test('"I work this holiday" brings the alarm back, next year too', async ({ page, phone }) => {
  await phone.install({ ...FREE, rules: [WEEKDAYS, holidayRule(null)] });
  await page.goto('/day/2027-05-31');
  await expect(page.getByText('Memorial Day')).toBeVisible();
  await expect(cards(page)).toContainText('OFFFrom your holiday rule');

  const worked = toggle(page, 'I work this holiday');
  await worked.click();
  await expect(cards(page)).toHaveText('6:30From your Mon–Fri rule');

  await page.goto('/day/2028-05-29');
  await expectTitle(page, 'Monday, May 29, 2028');
  await expect(worked).toBeChecked();
});

test('daylight saving is explained in both directions', async ({ page, phone }) => {
  await phone.install({
    ...PREMIUM,
    rules: [weekdayRule(WEEKEND, '02:30')],
    extras: [{ id: 'early', date: '2027-11-07', time: '01:30' }],
  });
  await openDay(page, '2027-03-14');
  await expect(cards(page)).toHaveText(/^3:00.*Daylight saving skips 2:30, so it moves to 3:00\.$/);
  await page.goto('/day/2027-11-07');
  await expect(cards(page)).toHaveText([/1:30 comes twice. It rings the first time only/, /^2:30.*rule$/]);
});

test('a rota day names its shift and its place in the cycle', async ({ page, phone }) => {
  await phone.install({ ...PREMIUM, rules: [rotaRule('2027-03-01', 'DDNNOOOO')] });
  await openDay(page, '2027-03-03');
  await expect(cards(page)).toHaveText('17:30Night shift, day 3 of 8');
  await page.goto('/day/2027-03-05');
  await expect(cards(page)).toHaveText('OFFNo shift, day 5 of 8');
});

test('alarms on one minute ring as one, and each can be edited', async ({ page, phone }) => {
  await phone.install({
    ...PREMIUM,
    extras: [{ id: 'pill', weekdays: EVERY_DAY, time: '06:30', label: 'Pill' }],
  });
  await openDay(page, '2027-03-03');
  await expect(cards(page).last()).toContainText(
    'On the same minute as your Mon–Fri rule, so they ring as one.',
  );
  await button(page, 'Pill').click();
  await expect(page).toHaveURL('/extra/pill');
});

test("a long list starts short, keeps the day's own alarm in view and opens in full", async ({
  page,
  phone,
}) => {
  const extras = Array.from({ length: 50 }, (_, n) => ({
    id: `x${n}`,
    date: '2027-03-03',
    time: `01:${10 + n}`,
  }));
  await phone.install({ ...PREMIUM, extras });
  await openDay(page, '2027-03-03');
  await expect(cards(page)).toHaveText([/^1:10/, /^1:11/, /^1:12/, /^1:13/, /^6:30/]);
  await button(page, 'Show more (46 left)').click();
  await button(page, 'Show 16 more').click();
  await expect(cards(page)).toHaveCount(51);
});

test("a ring's story shows the same day, and stays once the date can no longer be edited", async ({
  page,
  phone,
}) => {
  await phone.install(FREE);
  for (const [time, answer] of [
    ['06:30', /^Snooze/],
    ['06:35', /^Snooze/],
    ['06:41', /^Stop$/],
  ] as const) {
    await phone.advanceTo(`2027-03-02T${time}:00-05:00`);
    await button(page, answer).click();
    await expect(page).toHaveURL('/');
  }
  await openDay(page, '2027-03-02');
  await expect(cards(page)).toContainText('Rang, snoozed twice, stopped at 6:41');
  await expect(button(page, 'Override this day')).toBeVisible();

  await phone.advanceTo('2027-03-03T00:01:00-05:00');
  await expect(page.getByText('This date has passed')).toBeVisible();
  await expect(cards(page)).toContainText('Rang, snoozed twice, stopped at 6:41');
  await expect(page.getByRole('button')).toHaveAccessibleName('Back');
  await expect(page.getByRole('switch')).toHaveCount(0);
});

test('missed, could not ring and never recorded are told apart', async ({ page, phone }) => {
  await phone.install(FREE);
  await phone.kill();
  await phone.advanceTo('2027-03-02T12:00:00-05:00');
  await phone.open();
  await phone.setPermission('notifications', false);
  await phone.kill();
  await phone.advanceTo('2027-03-03T12:00:00-05:00');
  await phone.open();
  for (const [date, story] of [
    ['2027-03-01', 'No ring was recorded'],
    ['2027-03-02', 'Missed: rang, no answer by 6:40'],
    ['2027-03-03', 'Could not ring'],
  ]) {
    await page.goto(`/day/${date}`);
    await expect(cards(page)).toContainText(story);
  }
});

test('a skipped alarm can be brought back only while it is still ahead', async ({ page, phone }) => {
  const firstRing = async () => (await phone.pending()).find(({ kind }) => kind === 'ring')?.at;
  const undo = cards(page).getByRole('button', { name: 'Undo' });
  await phone.install({ ...FREE, now: '2027-03-02T05:50:00-05:00' });
  await button(page, "I'm already up").click();
  await openDay(page, '2027-03-02');
  await expect(cards(page)).toContainText('Skipped at 5:50');
  await undo.click();
  await expect(cards(page)).toHaveText('6:30From your Mon–Fri rule');
  await expect.poll(firstRing).toBe('2027-03-02T11:30:00.000Z');

  await page.goBack();
  await button(page, "I'm already up").click();
  await openDay(page, '2027-03-02');
  await phone.advanceTo('2027-03-02T06:31:00-05:00');
  await expect(cards(page)).toContainText('Skipped at 5:50');
  await expect(undo).toHaveCount(0);
});

test('a lapse leaves overrides and extras inactive, and they can be deleted', async ({ page, phone }) => {
  await phone.install({
    ...PREMIUM,
    overrides: [{ date: '2027-03-12', time: '05:00' }],
    extras: [{ id: 'nap', date: '2027-03-12', time: '14:00', label: 'Nap' }],
  });
  await openDay(page, '2027-03-12');
  await phone.store.lapse();
  await expect(cards(page)).toHaveText([/^6:30.*rule$/, /^5:00.*Inactive/, /^14:00.*Inactive/]);
  for (const name of ['Delete override', 'Delete Nap']) {
    await button(page, name).click();
    await dialogButton(page, 'Delete').click();
  }
  await expect(cards(page)).toHaveText('6:30From your Mon–Fri rule');
});

test('a link with a bad date or an unknown extra gets a proper screen', async ({ page, phone }) => {
  await phone.install(PREMIUM);
  for (const link of [
    '/day/2027-02-30',
    '/day/soon',
    '/day/9999-01-01',
    '/override/x',
    '/extra/new?date=12',
  ]) {
    await page.goto(link);
    await expect(page.getByRole('heading', { name: "That date isn't on the calendar" })).toBeVisible();
  }
  await page.goto('/extra/unknown');
  await expect(page.getByRole('heading', { name: 'That extra alarm is gone' })).toBeVisible();
  await button(page, 'Go to the Calendar').click();
  await expect(page).toHaveURL('/');
});

for (const theme of THEMES) {
  test(`Day Detail is accessible in the ${theme} theme`, async ({ page, phone }) => {
    await phone.install({
      ...FREE,
      settings: { theme },
      rules: [WEEKDAYS, holidayRule(null)],
      overrides: [{ date: '2027-05-31', time: '05:00' }],
    });
    await phone.advanceTo('2027-03-03T01:00:00-05:00');
    for (const date of ['2027-05-31', '2027-03-02']) {
      await page.goto(`/day/${date}`);
      await expect(cards(page).first()).toBeVisible();
      await expectAccessible(page);
    }
  });
}
