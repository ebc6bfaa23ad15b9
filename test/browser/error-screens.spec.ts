import type { Page } from '@playwright/test';

import {
  cell,
  cellTime,
  EVERY_DAY,
  expect,
  expectAccessible,
  MONDAY_NOON,
  type Phone,
  row,
  tapThrough,
  test,
  tuesday,
  weekdayRule,
} from './support';

const reportRegion = (phone: Phone, region: unknown) =>
  phone.setConditions({ locale: { region: region as string, hour12: false, firstWeekday: 0 } });

/** No real phone gives a number as its region, so the picker cannot draw it. React logs that failure. */
async function breakAScreen(page: Page, phone: Phone, consoleErrors: string[]) {
  await reportRegion(phone, 7);
  await tapThrough(page, 'Settings', 'Holiday region');
  await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  expect(consoleErrors.splice(0)).toEqual([expect.stringContaining('TypeError')]);
}

for (const [platform, colorScheme] of [
  ['ios', 'light'],
  ['android', 'dark'],
] as const) {
  test.describe(`${platform}, ${colorScheme}`, () => {
    test.use({ colorScheme });

    test('an unknown link leads back to the Calendar', async ({ page, phone }) => {
      await phone.install({ ...MONDAY_NOON, platform });
      await page.goto('/no/such/page');
      await expect(page.getByRole('heading', { name: 'Nothing to fetch here' })).toBeVisible();
      await expectAccessible(page);
      await tapThrough(page, 'Go to the Calendar');
      await expect(cell(page, '2027-03-01')).toBeVisible();
    });

    test('the error screen stops an alarm, and trying again brings the app back', async ({
      page,
      phone,
      consoleErrors,
    }) => {
      await phone.install({ ...MONDAY_NOON, platform, rules: [weekdayRule(EVERY_DAY, '06:30')] });
      await breakAScreen(page, phone, consoleErrors);
      await expectAccessible(page);

      await phone.advanceTo(tuesday('06:30'));
      expect((await phone.status()).playing).not.toBeNull();
      await expectAccessible(page);
      await tapThrough(page, 'Stop');
      await expect.poll(async () => (await phone.status()).playing).toBeNull();

      await tapThrough(page, 'Try again');
      await expect(cellTime(page, '2027-03-03')).toBeVisible();
    });

    test('on the error screen a Serious Alarm still ends by walking', async ({
      page,
      phone,
      consoleErrors,
    }) => {
      const rules = [weekdayRule(EVERY_DAY, '06:30', { serious: true })];
      await phone.install({ ...MONDAY_NOON, platform, rules, settings: { stepGoal: 50 } });
      await breakAScreen(page, phone, consoleErrors);
      await phone.advanceTo(tuesday('06:30'));
      await expect(row(page, 'Stop')).toBeHidden();
      await tapThrough(page, 'Start walking');
      await phone.walk(20);
      await expect(page.getByText('Keep walking: 20 of 50 steps')).toBeVisible();
      await phone.walk(30);
      await phone.advanceMinutes(10);
      expect((await phone.delivered()).filter(({ kind }) => kind === 'repeat')).toEqual([]);
    });
  });
}
