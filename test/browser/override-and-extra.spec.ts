import type { Page } from '@playwright/test';

import {
  back,
  button,
  buyPremium,
  cards,
  cell,
  cellTime,
  dialogButton,
  expect,
  expectAccessible,
  field,
  FREE,
  openDay,
  PREMIUM,
  radio,
  rotaRule,
  save,
  test,
  THEMES,
  toggle,
  typeTime,
} from './support';

const TWELFTH = '2027-03-12';

const label = (page: Page) => field(page, 'Label');

async function openEditor(page: Page, action: 'Override this day' | 'Add extra alarm') {
  await openDay(page, TWELFTH);
  await button(page, action).click();
}

test('acceptance check 5: "Override this day" opens Premium for a free user, and resumes after a purchase', async ({
  page,
  phone,
}) => {
  await phone.install(FREE);
  await openEditor(page, 'Override this day');
  await expect(page).toHaveURL('/premium?feature=override');
  await buyPremium(page, phone);
  await expect(page).toHaveURL(`/override/${TWELFTH}`);
});

test('"Add extra alarm" is locked in the same way, and stays shut if Premium is closed', async ({
  page,
  phone,
}) => {
  await phone.install(FREE);
  await openEditor(page, 'Add extra alarm');
  await button(page, 'Close').click();
  await expect(page).toHaveURL(`/day/${TWELFTH}`);
  await button(page, 'Add extra alarm').click();
  await buyPremium(page, phone);
  await expect(page).toHaveURL(`/extra/new?date=${TWELFTH}`);
});

test('acceptance check 6: overriding the 12th to 5:00 changes only the 12th', async ({ page, phone }) => {
  const times = page.getByTestId(/^day-time-/);
  await phone.install(PREMIUM);
  await expect(times).toHaveCount(31);
  const before = await times.allTextContents();

  await openEditor(page, 'Override this day');
  await typeTime(page, '5:00');
  await save(page);
  await expect(cards(page)).toHaveText('5:00From your overrideOutranks your Mon–Fri rule (6:30).');
  await back(page);
  await expect(times).toHaveText(before.with(11, '5:00'));
  const rings = (await phone.pending()).filter(({ kind, at }) => kind === 'ring' && at.startsWith(TWELFTH));
  expect(rings).toMatchObject([{ at: '2027-03-12T10:00:00.000Z' }]);
});

test('an override can be OFF, and the day can return to its rule', async ({ page, phone }) => {
  await phone.install(PREMIUM);
  await openEditor(page, 'Override this day');
  await toggle(page, 'Ring').click();
  await save(page);
  await expect(cards(page)).toContainText('OFFFrom your override');
  await button(page, 'Return to the rule').click();
  await dialogButton(page, 'Delete').click();
  await expect(cards(page)).toHaveText('6:30From your Mon–Fri rule');
});

test("an override turns Serious on, and turning it off also clears the date's own switch", async ({
  page,
  phone,
}) => {
  const byDate = toggle(page, 'Serious on this date');
  await phone.install({ ...PREMIUM, seriousDates: [{ date: TWELFTH, enabled: true }] });
  await openEditor(page, 'Override this day');
  await expect(radio(page, 'As the rule')).toBeChecked();
  await radio(page, 'Serious off').click();
  await expect(page.getByText('This date will not be Serious.')).toBeVisible();
  await radio(page, 'Serious on').click();
  await save(page);
  await expect(byDate).toContainText('Set by your override');
  await byDate.click();
  await expect(byDate).not.toBeChecked();
});

test("an override can swap to one of the rota's shifts, until its time is changed", async ({
  page,
  phone,
}) => {
  await phone.install({ ...PREMIUM, rules: [rotaRule('2027-03-01', 'DDNNOOOO')] });
  await openEditor(page, 'Override this day');
  await radio(page, 'Day shift').click();
  await save(page);
  await expect(cards(page)).toContainText('5:30Day shift, from your override');

  await cards(page).click();
  await expect(radio(page, 'Day shift')).toBeChecked();
  await typeTime(page, '7');
  await save(page);
  await expect(cards(page)).toContainText('7:00From your override');
});

test('leaving an editor asks only once something has changed', async ({ page, phone }) => {
  await phone.install(PREMIUM);
  await openDay(page, TWELFTH);
  for (const action of ['Override this day', 'Add extra alarm']) {
    await button(page, action).click();
    await button(page, 'Close').click();
    await button(page, action).click();
    await typeTime(page, '8');
    await button(page, 'Close').click();
    await dialogButton(page, 'Discard').click();
    await expect(cards(page)).toHaveText('6:30From your Mon–Fri rule');
  }
});

test('an extra alarm is added, moved to another date and deleted', async ({ page, phone }) => {
  await phone.install(PREMIUM);
  await openEditor(page, 'Add extra alarm');
  await typeTime(page, '2pm');
  await label(page).fill('  <b>Nap</b> ');
  await save(page);
  await expect(cards(page)).toHaveText([/^6:30/, '14:00<b>Nap</b> · This date only']);

  await cards(page).last().click();
  await button(page, /^Date/).click();
  await dialogButton(page, 'Saturday, March 13').click();
  await save(page);
  await expect(cards(page)).toHaveCount(1);
  await back(page);
  await expect(cellTime(page, '2027-03-13')).toHaveText('OFF');
  await expect(cell(page, '2027-03-13')).toContainText('+1');

  await openDay(page, '2027-03-13');
  await cards(page).last().click();
  await button(page, 'Delete extra alarm').click();
  await dialogButton(page, 'Delete').click();
  await expect(cards(page)).toHaveText([/^OFF/]);
});

test('a weekly extra needs a day, and follows a Serious date unless it is always regular', async ({
  page,
  phone,
}) => {
  const weekday = (name: string) => page.getByRole('checkbox', { name });
  await phone.install({ ...PREMIUM, seriousDates: [{ date: '2027-03-03', enabled: true }] });
  await openEditor(page, 'Add extra alarm');
  await typeTime(page, '14:00');
  await radio(page, 'Every week').click();
  await weekday('Friday').click();
  await save(page);
  await expect(page.getByRole('alert')).toHaveText('Pick at least one day.');

  await weekday('Wednesday').click();
  await expect(page.getByText('Next: Wed, Mar 3 (Serious) · Wed, Mar 10 · Wed, Mar 17')).toBeVisible();
  await toggle(page, 'Always regular').click();
  await save(page);
  await back(page);
  await openDay(page, '2027-03-03');
  await expect(cards(page)).toHaveText([/^6:30Serious/, '14:00Extra alarm · Wednesday']);
});

test('a label over 60 characters is refused with its length, and is kept to be shortened', async ({
  page,
  phone,
}) => {
  await phone.install(PREMIUM);
  await openEditor(page, 'Add extra alarm');
  await label(page).fill('n'.repeat(61));
  await expect(page.getByRole('alert')).toHaveText('A label can be at most 60 characters. This one has 61.');
  await save(page);
  await expect(label(page)).toHaveValue('n'.repeat(61));
  expect(await phone.stored('extras')).toBeNull();

  await label(page).fill('n'.repeat(60));
  await save(page);
  await expect(cards(page)).toHaveCount(2);
});

test('an extra at a time already over today says that it would not ring', async ({ page, phone }) => {
  await phone.install(PREMIUM);
  await page.goto('/extra/new');
  await expect(page.getByText('Rings: Mon, Mar 1')).toBeVisible();
  await typeTime(page, '11:00');
  await expect(page.getByText('That time is already over')).toBeVisible();
});

for (const [collection, link] of [
  ['overrides', '/override/'],
  ['extras', '/extra/new?date='],
] as const) {
  test(`a link straight to an editor saves no ${collection} for a free user or a past date`, async ({
    page,
    phone,
  }) => {
    await phone.install(FREE);
    await page.goto(link + TWELFTH);
    await save(page);
    await expect(page).toHaveURL(/\/premium/);
    expect(await phone.stored(collection)).toBeNull();

    await phone.install(PREMIUM);
    await page.goto(`${link}2027-02-26`);
    await save(page);
    await expect(page.getByRole('alert')).toContainText('That date has passed');
    expect(await phone.stored(collection)).toBeNull();
  });
}

for (const theme of THEMES) {
  test(`both editors are accessible in the ${theme} theme`, async ({ page, phone }) => {
    await phone.install({ ...PREMIUM, settings: { theme }, rules: [rotaRule('2027-03-01', 'DDNNOOOO')] });
    await openEditor(page, 'Override this day');
    await radio(page, 'Day shift').click();
    await expectAccessible(page);
    await save(page);
    await button(page, 'Add extra alarm').click();
    await label(page).fill('n'.repeat(61));
    await expectAccessible(page);
  });
}
