import type { Page } from '@playwright/test';

import {
  back,
  button,
  buyPremium,
  cards,
  dialogButton,
  expect,
  expectAccessible,
  FREE,
  onTop,
  openDay,
  type Phone,
  PREMIUM,
  radio,
  test,
  THEMES,
  toast,
  toggle,
  typeTime,
  WEEKDAYS,
} from './support';

const BY_RULE = { ...FREE, rules: [{ ...WEEKDAYS, serious: true }] };
const NO_USES = 'No Serious uses left this month';
const TRIALS_SPENT = ['2027-02-01', '2027-02-02', '2027-02-03'].map((date) => ({
  date,
  kind: 'trial' as const,
  usedAt: `${date}T11:30:00Z`,
}));

const seriousOn = (...dates: string[]) => dates.map((date) => ({ date, enabled: true }));
const byDate = (page: Page) => toggle(page, 'Serious on this date');
const outcome = (page: Page) => onTop(page, 'serious-outcome');
const meter = (page: Page) => onTop(page, 'quota-meter');
const motionAccess = (page: Page) => page.evaluate('phone.engine.store.getState().motion');

async function walkItOff(page: Page, phone: Phone) {
  await button(page, 'Start walking').click();
  await expect(page).toHaveURL('/mission');
  await phone.walk(300);
  await button(page, 'Done').click();
}

// Acceptance check 8 miscounts. Three trials and one monthly use are four uses,
// so four dates ring as Serious and the fifth rings as a regular alarm.
test('acceptance check 8: four dates ring as Serious and the fifth as regular', async ({ page, phone }) => {
  await phone.install(BY_RULE);
  for (const day of ['02', '03', '04', '05']) {
    await phone.advanceTo(`2027-03-${day}T06:30:00-05:00`);
    await walkItOff(page, phone);
  }
  await openDay(page, '2027-03-08');
  await expect(outcome(page)).toContainText(
    `${NO_USES}This date rings as a regular alarm. March's use went to Fri, Mar 5.`,
  );
  await expect(meter(page)).toHaveText(/Trials · 0 of 3 left.*March · 0 leftResets Apr 1/);

  await phone.advanceTo('2027-03-08T06:30:00-05:00');
  await expect(button(page, /^Snooze/)).toBeVisible();
  await expect(button(page, 'Start walking')).toHaveCount(0);
  await button(page, /^Stop$/).click();
  await expect(page).not.toHaveURL('/ringing');
  expect((await phone.uses()).map((use) => use.kind)).toEqual(['trial', 'trial', 'trial', 'monthly']);

  await page.goto('/day/2027-03-08');
  await expect(cards(page)).toContainText('It rang as a regular alarm, because no Serious use was left.');
  await expect(outcome(page)).toContainText(NO_USES);
  await page.goto('/day/2027-03-05');
  await expect(cards(page)).toContainText('Rang, walked 300 steps by 6:30');
  await expect(outcome(page)).toHaveText("This date took March's use.");
  await page.goto('/day/2027-04-01');
  await expect(outcome(page)).toContainText("This date takes April's use when it rings.");
  await expect(meter(page)).toContainText('April · 1 leftPlanned, resets May 1');
});

test('acceptance check 9: two Serious alarms on one date take one use', async ({ page, phone }) => {
  await phone.install(BY_RULE);
  await phone.advanceTo('2027-03-02T06:30:00-05:00');
  await walkItOff(page, phone);

  await openDay(page, '2027-03-02');
  await cards(page).click();
  await typeTime(page, '9:00');
  await button(page, 'Save').click();
  await expect(cards(page)).toHaveText([/^6:30Serious.*walked/, /^9:00Serious/]);
  await phone.advanceTo('2027-03-02T09:00:00-05:00');
  await walkItOff(page, phone);

  expect(await phone.uses()).toMatchObject([{ date: '2027-03-02', kind: 'trial' }]);
  await page.goto('/day/2027-03-02');
  await expect(meter(page)).toContainText('Trials · 2 of 3 left');
  await expect(outcome(page)).toHaveText('This date took one trial. That covers all its Serious Alarms.');
});

test('acceptance check 11: making tomorrow Serious brings a reminder at 21:00', async ({ page, phone }) => {
  await phone.install(FREE);
  await openDay(page, '2027-03-02');
  await expect(outcome(page)).toHaveText('Turned on, this date would take one trial.');
  await byDate(page).click();
  await expect(outcome(page)).toHaveText(
    "This date takes one trial when it rings. We'll remind you to rest at 21:00 tonight.",
  );
  await phone.advanceTo('2027-03-01T21:00:00-05:00');
  expect(await phone.delivered()).toMatchObject([{ kind: 'reminder', at: '2027-03-02T02:00:00.000Z' }]);
  await expect(outcome(page)).toHaveText('This date takes one trial when it rings.');

  await byDate(page).click();
  await expect(cards(page)).toHaveText('6:30From your Mon–Fri rule');
  expect(await phone.uses()).toEqual([]);
});

test('Serious explains itself once, and only then asks for motion access', async ({ page, phone }) => {
  await phone.install({ ...FREE, firstRun: true, settings: { onboarded: true } });
  await openDay(page, '2027-03-03');
  await byDate(page).click();
  await expect(page.getByRole('dialog')).toContainText('Walk 300 steps');
  await dialogButton(page, 'Not now').click();
  await expect(byDate(page)).not.toBeChecked();
  expect(await motionAccess(page)).toBe('undetermined');

  await byDate(page).click();
  await dialogButton(page, 'Turn on').click();
  await expect.poll(() => motionAccess(page)).toBe('granted');
  // Notifications were never allowed, so no reminder is promised.
  await expect(outcome(page)).toHaveText('This date takes one trial when it rings.');

  await page.goto('/day/2027-03-04');
  await byDate(page).click();
  await expect(byDate(page)).toBeChecked();
});

test('an earlier date says which later one loses its use, and the later one leads back to it', async ({
  page,
  phone,
}) => {
  await phone.install({ ...FREE, uses: TRIALS_SPENT, seriousDates: seriousOn('2027-03-19') });
  await openDay(page, '2027-03-10');
  await expect(outcome(page)).toContainText('Fri, Mar 19 would lose its use');
  await byDate(page).click();
  await expect(toast(page)).toContainText('Fri, Mar 19 loses its Serious use.');

  await back(page);
  await openDay(page, '2027-03-19');
  await expect(cards(page)).toContainText('Regular');
  await expect(outcome(page)).toContainText("March's use goes to Wed, Mar 10.");
  await button(page, 'Change that date').click();
  await expect(page).toHaveURL('/day/2027-03-10');
  await byDate(page).click();
  await back(page);
  await expect(outcome(page)).toContainText("This date takes March's use when it rings.");
});

test('a date without a use names the rule that takes it, and Premium lifts the limit', async ({
  page,
  phone,
}) => {
  await phone.install(BY_RULE);
  await openDay(page, '2027-03-08');
  await expect(outcome(page)).toContainText("March's use goes to Fri, Mar 5, by your Mon–Fri rule.");
  await button(page, 'Change the rule').click();
  await expect(page).toHaveURL(`/rule/${WEEKDAYS.id}`);
  await button(page, 'Close').click();

  await button(page, 'See Premium').click();
  await buyPremium(page, phone);
  await expect(outcome(page)).toContainText('Premium covers this date.');
  await expect(meter(page)).toContainText('No limit with Premium');
});

test('where a rule makes the date Serious, the switch names it and offers an override', async ({
  page,
  phone,
}) => {
  await phone.install({ ...PREMIUM, rules: BY_RULE.rules });
  await openDay(page, '2027-03-03');
  await expect(byDate(page)).toBeChecked();
  await expect(byDate(page)).toContainText('Set by your Mon–Fri rule');
  await byDate(page).click();
  await dialogButton(page, 'This date only').click();
  await expect(radio(page, 'Serious off')).toBeChecked();
  await button(page, 'Save').click();
  await expect(byDate(page)).not.toBeChecked();
  await expect(cards(page)).toContainText('6:30From your override');
});

test('a plan that will not renew makes no promise past its end', async ({ page, phone }) => {
  await phone.install({ ...BY_RULE, owns: 'monthly' });
  await phone.store.cancelRenewal();
  await page.goto('/day/2027-04-15');
  await expect(outcome(page)).toContainText(/^Premium ends on .* this date needs one of your free uses/);
});

test('a date with no alarm says so, and gets no reminder', async ({ page, phone }) => {
  await phone.install(FREE);
  await openDay(page, '2027-03-06');
  await byDate(page).click();
  await expect(byDate(page)).toBeChecked();
  await expect(byDate(page)).toContainText('This date has no alarm');
  await expect(outcome(page)).toContainText('no use is taken');
  expect((await phone.pending()).map(({ kind }) => kind)).not.toContain('reminder');
});

test('the meter lists the dates used and planned, and each leads to its day', async ({ page, phone }) => {
  const seriousDates = seriousOn('2027-03-03', '2027-03-10', '2027-03-17');
  await phone.install({ ...FREE, uses: TRIALS_SPENT.slice(1), seriousDates });
  await openDay(page, '2027-03-03');
  await expect(meter(page)).toContainText('Trials · 1 of 3 left1 planned');
  await meter(page).click();
  await expect(page.getByRole('dialog').getByRole('button', { name: /\d/ })).toHaveText([
    'Tue, Feb 2Trial',
    'Wed, Feb 3Trial',
    'Wed, Mar 3Trial',
    "Wed, Mar 10March's use",
    'Wed, Mar 17No use left, so it rings as regular',
  ]);
  await dialogButton(page, 'Wed, Mar 17').click();
  await expect(outcome(page)).toContainText(NO_USES);
});

for (const [title, disable] of [
  ['Motion access is off', (phone: Phone) => phone.setPermission('motion', false)],
  ["This phone can't count steps", (phone: Phone) => phone.setPedometer('absent')],
] as const) {
  test(`"${title}" comes with the settings link`, async ({ page, phone }) => {
    await phone.install(BY_RULE);
    await disable(phone);
    await openDay(page, '2027-03-02');
    await expect(outcome(page)).toContainText(title);
    await expect(cards(page)).toContainText('Regular');
    await button(page, 'Open settings').click();
    expect((await phone.log()).settingsOpened).toEqual(['motion']);
  });
}

for (const theme of THEMES) {
  test(`the quota and its sheets are accessible in the ${theme} theme`, async ({ page, phone }) => {
    await phone.install({
      ...FREE,
      settings: { theme, seriousExplained: false },
      uses: TRIALS_SPENT,
      seriousDates: seriousOn('2027-03-03'),
    });
    await openDay(page, '2027-03-10');
    await byDate(page).click();
    await expectAccessible(page);
    await dialogButton(page, 'Turn on').click();
    await expect(outcome(page)).toContainText('This date rings as a regular alarm.');
    await expectAccessible(page);
    await meter(page).click();
    await expectAccessible(page);
  });
}
