import type { Page } from '@playwright/test';

import { DAILY, expect, expectAccessible, test } from './support';

const FIRST_RING = '2027-03-02T11:30:00.000Z';

const route = (page: Page) => page.evaluate(() => location.pathname);
const lockScreen = (page: Page) => page.getByRole('region', { name: 'Lock screen' });
const panel = (page: Page) => page.getByRole('complementary', { name: 'Simulated phone' });

test('a first visit follows the browser, starts at Onboarding and prompts for permission', async ({
  page,
  phone,
}) => {
  await page.goto('/');
  await expect(page).toHaveURL('/onboarding');
  expect(await phone.status()).toMatchObject({ zone: 'Pacific/Auckland', app: 'foreground' });

  await page.evaluate('void phone.engine.requestAccess("notifications")');
  await page.getByRole('dialog').getByRole('button', { name: 'Allow', exact: true }).click();
  await expect
    .poll(() => page.evaluate('phone.engine.store.getState().access.notifications'))
    .toBe('granted');
});

test('a page load keeps its link, while install and a cold start open the Calendar', async ({
  page,
  phone,
}) => {
  await phone.install(DAILY);
  for (const restart of [() => phone.install(DAILY), () => phone.kill().then(() => phone.open())]) {
    await page.goto('/rules');
    await phone.open();
    expect(await route(page)).toBe('/rules');
    await restart();
    expect(await route(page)).toBe('/');
  }
});

test('a reload keeps the held clock, the notifications and the store account', async ({ page, phone }) => {
  await phone.install({ ...DAILY, platform: 'android', owns: 'annual' });
  await phone.advanceTo(FIRST_RING);
  const read = () =>
    Promise.all([phone.status(), phone.pending(), phone.delivered(), phone.store.entitlement()]);
  const before = await read();
  await page.reload();
  await phone.open();
  expect(await read()).toEqual(before);
  expect(before[0]).toMatchObject({ now: Date.parse(FIRST_RING), playing: { soundId: 'sunrise' } });
});

for (const garbage of ['{"cut', 'null', '[1]', '{"zone":"Nowhere","pending":7}']) {
  test(`${garbage} in every stored key still starts the app`, async ({ page, phone }) => {
    await phone.install({ ...DAILY, owns: 'monthly' });
    await page.evaluate(
      (text) => Object.keys(localStorage).forEach((key) => localStorage.setItem(key, text)),
      garbage,
    );
    await page.reload();
    await phone.open();
    await expect(page.locator('#app')).not.toBeEmpty();
    expect(await phone.pending()).toEqual([]);
  });
}

test('a killed iPhone stays locked until its notification is pressed', async ({ page, phone }) => {
  await phone.install(DAILY);
  await phone.kill();
  await phone.advanceTo(FIRST_RING);
  await expectAccessible(page);
  await lockScreen(page).getByRole('button', { name: 'Snooze', exact: true }).click();
  await expect(lockScreen(page)).toBeHidden();
  expect((await phone.pending())[0]).toMatchObject({ kind: 'snooze', at: '2027-03-02T11:35:00.000Z' });
});

test('a ring opens a killed Android app before the call resolves', async ({ page, phone }) => {
  await phone.install({ ...DAILY, platform: 'android' });
  await phone.kill();
  expect(await lockScreen(page).isVisible()).toBe(true);
  await phone.advanceTo(FIRST_RING);
  expect(await route(page)).toBe('/ringing');
});

test('the store confirms a purchase in its own sheet', async ({ page, phone }) => {
  await phone.install({ ...DAILY, locale: { region: 'GB' } });
  await page.evaluate('void phone.engine.purchases.purchase("annual")');
  const sheet = page.getByRole('dialog', { name: 'Confirm your purchase' });
  await expect(sheet).toContainText('£10.99 a year');
  await sheet.getByRole('button', { name: 'Confirm' }).click();
  await expect.poll(() => phone.stored('entitlement')).toContain('"product":"annual"');
});

test('the panel jumps a running clock to an alarm, which plays until it is stopped', async ({
  page,
  phone,
}) => {
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      Object.assign(window, { played: this });
      return play.call(this);
    };
  });
  await page.setViewportSize({ width: 1024, height: 1366 });
  await phone.install({ rules: DAILY.rules });
  await expect(panel(page)).toBeHidden();

  await page.setViewportSize({ width: 1366, height: 920 });
  await panel(page).getByRole('button', { name: 'Jump to the next alarm' }).click();
  await page.waitForFunction('window.played?.currentTime > 0 && played.src.includes("sunrise")');
  await expectAccessible(page);
  await panel(page).getByRole('button', { name: 'Stop', exact: true }).click();
  await page.waitForFunction('played.paused');
});
