import type { Locator } from '@playwright/test';

import {
  exactButton,
  exactly,
  expect,
  field,
  FREE,
  MONDAY_NOON,
  ring,
  test,
  toast,
} from '@/test/browser/support';

const MAX_TAB_COUNT = 40;

/** Tabs to `control`, asserts that it has a focus ring, and presses Space. */
async function pressByKeyboard(control: Locator) {
  const page = control.page();
  const focusedControl = control.and(page.locator(':focus-visible'));
  await control.waitFor();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    if (await focusedControl.isVisible()) break;
    await page.keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  await expect(control).not.toHaveCSS('outline-style', 'none');
  await page.keyboard.press('Space');
}

test('Onboarding can be completed by keyboard', async ({ page, phone }) => {
  await phone.install({ ...MONDAY_NOON, firstRun: true });

  const buttonNames = [
    'Continue',
    'Continue',
    'Allow notifications',
    'Allow critical alerts',
    'Continue',
    'Get started',
  ];
  for (const name of buttonNames) await pressByKeyboard(exactButton(page, name));

  await expect(exactButton(page, 'Create your weekly rule')).toBeVisible();
});

test('a rule can be created by keyboard', async ({ page, phone }) => {
  await phone.install(MONDAY_NOON);

  await pressByKeyboard(exactButton(page, 'Create your weekly rule'));
  await pressByKeyboard(exactButton(page, 'Add rule'));
  await pressByKeyboard(exactly(page, 'checkbox', 'Tuesday'));
  await pressByKeyboard(exactButton(page, 'Type the time'));
  await expect(field(page, 'Time')).toBeFocused();
  await page.keyboard.type('715');
  await pressByKeyboard(exactButton(page, 'Save'));

  await expect(toast(page)).toContainText('Next alarm Wednesday at 7:15');
});

test('an alarm can be stopped by keyboard', async ({ page, phone }) => {
  await ring(phone, FREE);

  await pressByKeyboard(exactButton(page, 'Stop'));

  await expect.poll(async () => (await phone.status()).playing).toBeNull();
});
