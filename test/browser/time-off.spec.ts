import {
  alert,
  back,
  button,
  cell,
  dialogButton,
  expect,
  expectAccessible,
  expectMarchFrom,
  expectNextRings,
  field,
  FREE,
  leaveRules,
  openFromRules,
  pickMarch,
  PREMIUM,
  radio,
  save,
  test,
  THEMES,
} from './support';

const SKI_TRIP = /^Time off,.*Ski trip/;
const AWAY = {
  ...PREMIUM,
  timeOff: [{ id: 'ski', startDate: '2027-02-27', endDate: '2027-03-03', label: 'Ski trip' }],
};

test('only the days of time off have its icon', async ({ page, phone }) => {
  await phone.install(AWAY);
  await expect(cell(page, '2027-03-03').locator('svg')).toBeVisible();
  await expect(cell(page, '2027-03-06').locator('svg')).toHaveCount(0);
});

test('the legend explains time off only in a month that has it', async ({ page, phone }) => {
  await phone.install(AWAY);
  await expect(page.getByTestId('legend')).toContainText('Time off');
  await button(page, 'Next month').click();
  await expect(page.getByTestId('legend')).not.toContainText('Time off');
});

test('two taps pick the days, and the editor says what rings before saving', async ({ page, phone }) => {
  await phone.install({
    ...PREMIUM,
    overrides: [{ date: '2027-03-04', time: '09:00' }],
    extras: [
      { id: 'taxi', date: '2027-03-02', time: '04:00', label: 'Taxi' },
      { id: 'gym', weekdays: [3], time: '18:00', label: 'Gym' },
    ],
  });
  await openFromRules(page, /^Time off/);
  await save(page);
  await expect(alert(page, 'Tap your first day off')).toBeVisible();

  await pickMarch(page, 2);
  await pickMarch(page, 12);
  await expect(page.getByTestId('first-morning-back')).toContainText('Mon, Mar 15 at 6:30');
  await expect(page.getByText('11 days off')).toBeVisible();
  await expect(page.getByTestId('still-rings')).toHaveText([/Mar 2 at 4:00.*Taxi/, /Mar 4 at 9:00/]);

  await field(page, 'Name').fill('x'.repeat(61));
  await save(page);
  await expect(alert(page, 'A name can be at most 60 characters.')).toBeVisible();
  await field(page, 'Name').fill('Spring <i>leave</i>');
  await save(page);
  await expect(button(page, 'Spring <i>leave</i>')).toBeVisible();

  await leaveRules(page);
  await expectMarchFrom(page, 1, '6:30 OFF OFF 9:00 OFF');
  await expectMarchFrom(page, 12, 'OFF OFF OFF 6:30');
  await expectNextRings(phone, ['03-02T04:00-05:00', '03-04T09:00-05:00', '03-15T06:30-04:00']);
});

test('whole weeks take one more tap', async ({ page, phone }) => {
  await phone.install(PREMIUM);
  await openFromRules(page, /^Time off/);
  await pickMarch(page, 2);
  await radio(page, '3 weeks').click();
  await expect(radio(page, /^Last day/)).toContainText('Mon, Mar 22');
  await save(page);
  await expectNextRings(phone, ['03-23T06:30-04:00']);
});

test('time off that has begun can be lengthened with one tap, and deleted', async ({ page, phone }) => {
  await phone.install(AWAY);
  await openFromRules(page, SKI_TRIP);
  await pickMarch(page, 4);
  await expect(radio(page, /^First day/)).toContainText('Sat, Feb 27');
  await save(page);
  await expectNextRings(phone, ['03-05T06:30-05:00']);

  await button(page, SKI_TRIP).click();
  await button(page, 'Delete time off').click();
  await dialogButton(page, 'Delete').click();
  await leaveRules(page);
  await expectMarchFrom(page, 2, '6:30 6:30');
  await expectNextRings(phone, ['03-02T06:30-05:00']);
});

test('after a lapse time off silences nothing, says so, and can be deleted', async ({ page, phone }) => {
  await phone.install(AWAY);
  await openFromRules(page, SKI_TRIP);
  await phone.store.lapse();
  await expect(page.getByText('Your usual alarms ring on these days')).toBeVisible();
  await expect(button(page, 'Save')).toHaveCount(0);
  await expectNextRings(phone, ['03-02T06:30-05:00']);

  await button(page, 'Delete time off').click();
  await dialogButton(page, 'Delete').click();
  await expect(page).toHaveURL('/rules');
  await expect(page.getByText('Ski trip')).toHaveCount(0);
});

test('a link to the editor saves nothing for a free user, and a wrong link says so', async ({
  page,
  phone,
}) => {
  await phone.install(FREE);
  await page.goto('/time-off/new');
  await pickMarch(page, 2);
  await save(page);
  await expect(page).toHaveURL('/premium?feature=timeOff');

  await page.goto('/time-off/gone');
  await expect(page.getByRole('heading', { name: "That time off isn't here" })).toBeVisible();
  await back(page);
  await expectMarchFrom(page, 2, '6:30');
});

for (const colorScheme of THEMES) {
  test(`the time-off editor is accessible in ${colorScheme}`, async ({ page, phone }) => {
    await page.emulateMedia({ colorScheme });
    await phone.install({ ...AWAY, extras: [{ id: 'taxi', date: '2027-03-02', time: '04:00' }] });
    await openFromRules(page, SKI_TRIP);
    await expect(page.getByTestId('still-rings')).toBeVisible();
    await expectAccessible(page);
    await phone.store.lapse();
    await expectAccessible(page);
  });
}
