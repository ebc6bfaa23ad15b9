import type { Page } from '@playwright/test';

import {
  alert,
  back,
  button,
  cell,
  cellTime,
  dialogButton,
  expect,
  expectAccessible,
  expectMarchFrom,
  expectNextRings,
  field,
  FREE,
  holidayRule,
  leaveRules,
  openDay,
  openFromRules,
  pickMarch,
  PREMIUM,
  radio,
  rotaRule,
  save,
  test,
  THEMES,
  toggle,
  typeTime,
  WEEKDAYS,
} from './support';

const SAVED_ROTA = /^Shift rota, 8-day rota/;
const ON_A_ROTA = { ...PREMIUM, rules: [WEEKDAYS, rotaRule('2027-02-21', 'DDNNOOOO')] };

const letters = (page: Page) => field(page, 'Pattern as letters');
const previewDay = (page: Page, name: string) => page.getByTestId('month-preview').getByRole('img', { name });

async function newRota(page: Page, way: string) {
  await openFromRules(page, /^Shift rota/);
  await button(page, way).click();
}

async function anotherRota(page: Page, pattern: string) {
  await openFromRules(page, SAVED_ROTA);
  await button(page, 'Move to a new rota').click();
  await button(page, pattern).click();
}

test('a common pattern takes five taps from the Calendar, and rings as it shows', async ({ page, phone }) => {
  await phone.install(PREMIUM);
  let taps = 0;
  await page.exposeFunction('countTap', () => taps++);
  await page.evaluate(() => addEventListener('pointerdown', () => (window as any).countTap(), true));

  await newRota(page, '2 days, 2 nights, 4 off');
  await radio(page, 'Day 3, Night shift').click();
  await expect(previewDay(page, 'Tuesday 2 March, Night shift, alarm 17:00')).toBeAttached();
  await save(page);
  await expect(page.getByText('Saved. Next alarm today at 17:00')).toBeVisible();
  expect(taps).toBe(5);

  await button(page, SAVED_ROTA).click();
  await expect(button(page, '2 days, 2 nights, 4 off')).toBeVisible();
  await expect(button(page, 'Today is day 3 of 8')).toBeVisible();
  await button(page, /^Close$/).click();

  await leaveRules(page);
  await expectMarchFrom(page, 1, '17:00 17:00 OFF OFF OFF OFF 5:30 5:30 17:00');
  await expectNextRings(phone, [
    '03-01T17:00-05:00',
    '03-02T17:00-05:00',
    '03-07T05:30-05:00',
    '03-08T05:30-05:00',
    '03-09T17:00-05:00',
    '03-10T17:00-05:00',
    '03-15T05:30-04:00',
  ]);
  await openDay(page, '2027-03-01');
  await expect(page.getByText('Night shift, day 3 of 8')).toBeVisible();
});

test("a painted cycle with a Serious shift of the user's own, between two dates", async ({ page, phone }) => {
  await phone.install({ ...PREMIUM, settings: { seriousExplained: false } });
  await newRota(page, 'Paint days');
  await save(page);
  await expect(alert(page, 'The cycle needs at least one shift.')).toBeVisible();

  await button(page, 'Add a shift').click();
  await button(page, 'Done').click();
  await expect(alert(page, 'Give the shift a name.')).toBeVisible();
  await field(page, 'Name').pressSequentially('Late <b>');
  await expect(field(page, 'Letter')).toHaveValue('L');
  await radio(page, 'green').click();
  await typeTime(page, '1115');
  await toggle(page, 'Serious Alarm').click();
  await dialogButton(page, 'Turn').click();
  await button(page, 'Done').click();

  await button(page, 'Day 1, off').click();
  await radio(page, 'Late <b>').click();
  await button(page, 'Day 2, off').click();
  for (let cut = 0; cut < 4; cut++) await button(page, 'Decrease Cycle length').click();
  await expect(letters(page)).toHaveValue('DLO');

  await button(page, 'Start date').click();
  await pickMarch(page, 3);
  await button(page, 'End date').click();
  await expect(button(page, 'March 2, 2027')).toBeDisabled();
  await pickMarch(page, 8);
  await save(page);

  await leaveRules(page);
  await expectMarchFrom(page, 2, '6:30 5:30 11:15 OFF 5:30 11:15 OFF 6:30');
  await expect(cell(page, '2027-03-04')).toHaveAccessibleName(/Late <b> shift, alarm 11:15, Serious/);
  await expectNextRings(phone, ['03-02T06:30-05:00', '03-03T05:30-05:00', '03-04T11:15-05:00']);
  await expect
    .poll(
      async () => (await phone.pending()).filter(({ kind, serious }) => kind === 'ring' && serious).length,
    )
    .toBe(2);
});

test('a typed pattern names its mistakes, keeps the text and saves once it is right', async ({
  page,
  phone,
}) => {
  await phone.install(PREMIUM);
  await newRota(page, 'Type letters');
  await expect(letters(page)).toBeFocused();
  await page.keyboard.type('d');
  await expect(page.getByRole('alert')).toHaveCount(0);

  for (const [text, message] of [
    ['d', 'A cycle needs at least 2 days.'],
    ['dd x oo', '“X” is not a shift.'],
    ['D'.repeat(85), 'That is 85 days. A cycle can be at most 84.'],
  ]) {
    await letters(page).fill(text);
    await save(page);
    await expect(alert(page, message)).toBeVisible();
    await expect(letters(page)).toHaveValue(text);
  }
  await button(page, /^Close$/).click();
  await dialogButton(page, 'Keep editing').click();

  await letters(page).fill('ｄ, e-N / 00');
  await save(page);
  await leaveRules(page);
  await expectMarchFrom(page, 1, '5:30 12:30 17:00 OFF OFF 5:30');
  await expectNextRings(phone, ['03-02T12:30-05:00', '03-03T17:00-05:00', '03-06T05:30-05:00']);
});

test('a rota rings on holidays until that is switched off', async ({ page, phone }) => {
  await phone.install({ ...PREMIUM, now: '2027-01-17T12:00:00-05:00', rules: [holidayRule(null)] });
  await newRota(page, '4 on, 4 off');
  await radio(page, 'Day 1,').click();
  await expect(previewDay(page, '18 January, holiday, Day shift, alarm 5:30')).toBeAttached();
  await page.getByRole('switch', { name: 'Rings on holidays', checked: true }).click();
  await expect(previewDay(page, '18 January, holiday, alarm off')).toBeAttached();
  await button(page, /^Snooze/).click();
  await button(page, 'Increase Snooze interval').click();
  await button(page, 'Done').click();
  await save(page);

  await leaveRules(page);
  await expect(cellTime(page, '2027-01-18')).toHaveText('OFF');
  await expectNextRings(phone, ['01-19T05:30-05:00']);
  await phone.advanceTo('2027-01-19T05:30:00-05:00');
  await expect(button(page, 'Snooze')).toContainText('6 min');
});

test('a new rota offers to end the old one the day before', async ({ page, phone }) => {
  await phone.install(ON_A_ROTA);
  await anotherRota(page, '24/48');
  await dialogButton(page, 'Start date').click();
  await pickMarch(page, 4);
  await expect(page.getByRole('dialog', { name: 'Which day is Mar 4?' })).toBeVisible();
  await radio(page, 'Day 3, off').click();
  await save(page);
  await expect(alert(page, 'Another rota already covers Thu, Mar 4.')).toBeVisible();
  await button(page, 'End the old rota on Mar 3').click();

  await leaveRules(page);
  await expectMarchFrom(page, 1, '5:30 5:30 17:30 OFF 5:30 OFF OFF 5:30 OFF');
  await expectNextRings(phone, ['03-02T05:30-05:00', '03-03T17:30-05:00', '03-05T05:30-05:00']);
});

test('a new rota offers to replace one that has the same start date', async ({ page, phone }) => {
  await phone.install({ ...PREMIUM, rules: [rotaRule('2027-03-01', 'DDNNOOOO')] });
  await anotherRota(page, '24/48');
  await radio(page, 'Day 1,').click();
  await expect(previewDay(page, 'Thursday 4 March, 24-hour shift')).toBeAttached();
  await save(page);
  await button(page, 'Replace the old rota').click();

  await leaveRules(page);
  await expectMarchFrom(page, 1, '5:30 OFF OFF 5:30 OFF');
});

test('a double tap on a pattern does not answer or dismiss the cycle day question', async ({
  page,
  phone,
}) => {
  await phone.install(PREMIUM);
  await openFromRules(page, /^Shift rota/);
  await button(page, '2-2-3, nights only').dblclick({ delay: 20 });
  await expect(page.getByRole('dialog', { name: 'Which day is today?' })).toBeVisible();
  await radio(page, 'Day 5,').click();
  await expect(button(page, 'Today is day 5 of 14')).toBeVisible();
});

test('Rules hides the week strip when there is a rota and no weekday rule', async ({ page, phone }) => {
  await phone.install({ ...PREMIUM, rules: [rotaRule('2027-03-01', 'DDNNOOOO')] });
  await button(page, /^Rules$/).click();
  await expect(button(page, SAVED_ROTA)).toBeVisible();
  await expect(page.getByRole('group', { name: 'Your week' })).toHaveCount(0);
});

test('Rules shows the week strip until a rota has started', async ({ page, phone }) => {
  await phone.install({ ...PREMIUM, rules: [rotaRule('2027-04-01', 'DDNNOOOO')] });
  await button(page, /^Rules$/).click();
  await expect(page.getByRole('group', { name: 'Your week' })).toBeVisible();
});

test('a rota that runs into a later one offers to end before it', async ({ page, phone }) => {
  await phone.install({ ...PREMIUM, rules: [rotaRule('2027-03-06', 'NNNNOOOO')] });
  await anotherRota(page, '24/48');
  await radio(page, 'Day 1,').click();
  await save(page);
  await button(page, 'End this rota on Mar 5').click();
  await save(page);
  await leaveRules(page);
  await expectMarchFrom(page, 3, 'OFF 5:30 OFF 17:30 17:30');
});

test("a saved rota's shift can be changed, and the rota deleted", async ({ page, phone }) => {
  await phone.install(ON_A_ROTA);
  await openFromRules(page, SAVED_ROTA);
  await button(page, 'Day shift, alarm 5:30').click();
  await field(page, 'Name').fill('Morning');
  await typeTime(page, '25:00');
  await dialogButton(page, 'Close').click();
  await dialogButton(page, 'Keep editing').click();
  await field(page, 'Time').fill('445');
  await dialogButton(page, 'Close').click();
  await save(page);
  await leaveRules(page);
  await expect(cell(page, '2027-03-02')).toHaveText('24:45M');
  await expectNextRings(phone, ['03-02T04:45-05:00']);

  await openFromRules(page, SAVED_ROTA);
  await button(page, 'Delete rota').click();
  await dialogButton(page, 'Delete').click();
  await leaveRules(page);
  await expectMarchFrom(page, 2, '6:30 6:30');
  await expectNextRings(phone, ['03-02T06:30-05:00']);
});

test('after a lapse a rota is read-only, says until when it rings, and can be deleted', async ({
  page,
  phone,
}) => {
  await phone.install(ON_A_ROTA);
  await phone.store.lapse();
  await expectMarchFrom(page, 12, '17:30 OFF OFF OFF 6:30 6:30');
  await openFromRules(page, SAVED_ROTA);
  await expect(page.getByText('This rota rings through Mon, Mar 15')).toBeVisible();
  await expect(button(page, /Save|shift|Paint|date/)).toHaveCount(0);

  await button(page, 'Delete rota').click();
  await dialogButton(page, 'Delete').click();
  await leaveRules(page);
  await expectNextRings(phone, ['03-02T06:30-05:00']);
});

test('a link to the editor saves nothing for a free user, and a wrong link says so', async ({
  page,
  phone,
}) => {
  await phone.install(FREE);
  await page.goto('/rota/new');
  await button(page, '4 on, 4 off').click();
  await radio(page, 'Day 1,').click();
  await save(page);
  await expect(page).toHaveURL('/premium?feature=rota');

  await page.goto('/rota/gone');
  await expect(page.getByRole('heading', { name: "That rota isn't here" })).toBeVisible();
  await back(page);
  await expectMarchFrom(page, 2, '6:30 6:30');
  await expectNextRings(phone, ['03-02T06:30-05:00']);
});

for (const colorScheme of THEMES) {
  test(`every part of the rota editor is accessible in ${colorScheme}`, async ({ page, phone }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });
    await phone.install(PREMIUM);
    await openFromRules(page, /^Shift rota/);
    await expectAccessible(page);
    await button(page, 'Continental').click();
    await expectAccessible(page);
    await radio(page, 'Day 4,').click();
    await button(page, 'Paint or type days').click();
    await letters(page).fill('ddx');
    await expectAccessible(page);
    await letters(page).fill('DEWNOOOO');
    await button(page, 'Night shift, alarm').click();
    await expectAccessible(page);
    await button(page, 'Done').click();
    await button(page, 'End date').click();
    await expectAccessible(page);
    await dialogButton(page, 'No end date').click();
    await save(page);
    await button(page, SAVED_ROTA).click();
    await phone.store.lapse();
    await expect(button(page, 'Renew Premium')).toBeVisible();
    await expectAccessible(page);
  });
}
