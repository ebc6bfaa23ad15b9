import type { Page } from '@playwright/test';

import type { Setup } from '@/dev/phone/setup';

import {
  button,
  expect,
  expectAccessible,
  FREE,
  heading,
  MONDAY_NOON,
  type Phone,
  PLATFORMS,
  screen,
  SERIOUS,
  test,
  THEMES,
} from './support';

const LIMITS = {
  ios: 'they use the ringer volume unless critical alerts are on',
  android: 'Nothing rings between a reboot and the first unlock',
};

const verdict = (page: Page) => screen(page).getByRole('status');
const secondsPastNoon = (seconds: number) => Date.parse(MONDAY_NOON.now) + seconds * 1000;

async function openCheck(page: Page, phone: Phone, setup: Setup) {
  await phone.install(setup);
  await page.goto('/alarm-check');
  await phone.open();
}

for (const platform of PLATFORMS) {
  test(`a healthy ${platform} phone gets a yes, how far it is scheduled, and its one limit`, async ({
    page,
    phone,
  }) => {
    await openCheck(page, phone, { ...FREE, platform });
    await expect(verdict(page)).toHaveText(/Your alarms will ring.*6:30 tomorrow/);
    await expect(screen(page)).toContainText(LIMITS[platform]);

    // The notice that asks to open the app comes a day before the first alarm that has no slot.
    const notice = (await phone.pending()).find(({ kind }) => kind === 'notice')!;
    const format = { weekday: 'short', month: 'short', day: 'numeric', timeZone: MONDAY_NOON.zone } as const;
    await expect(screen(page)).toContainText(
      `Scheduled through ${new Date(notice.at).toLocaleDateString('en-US', format)}`,
    );
  });

  test(`the test alarm rings a killed ${platform} app in 10 seconds and uses no quota`, async ({
    page,
    phone,
  }) => {
    await openCheck(page, phone, { ...SERIOUS, platform });
    await button(page, 'Test alarm').click();
    await expect(page.getByRole('timer')).toHaveText('Rings in 10 seconds');
    await phone.advanceTo(secondsPastNoon(9));
    await expect(page.getByRole('timer')).toHaveText('Rings in 1 second');
    await phone.kill();
    await phone.advanceTo(secondsPastNoon(10));

    const delivered = await phone.delivered();
    expect(delivered).toMatchObject([{ kind: 'ring', serious: false }]);
    if (platform === 'ios') await phone.press(delivered[0].id);
    await expect(heading(page, 'Test alarm')).toBeVisible();
    await expect(page.getByRole('button')).toHaveText(['Stop']);
    await button(page, 'Stop').click();
    await expect(page).toHaveURL('/');
    expect(await phone.uses()).toEqual([]);
  });
}

test('a cancelled test alarm does not ring', async ({ page, phone }) => {
  await openCheck(page, phone, FREE);
  await button(page, 'Test alarm').click();
  await button(page, 'Cancel').click();
  await phone.advanceTo(secondsPastNoon(120));
  await expect(page.getByRole('timer')).toBeHidden();
  expect(await phone.delivered()).toEqual([]);
});

test('with no alarm set it promises none', async ({ page, phone }) => {
  await openCheck(page, phone, MONDAY_NOON);
  await expect(verdict(page)).toHaveText(/Your phone is ready.*No alarm is set/);
  await expect(screen(page)).not.toContainText('Scheduled through');
});

test("each of Android's problems leads to its own setting, the most urgent first", async ({
  page,
  phone,
}) => {
  await openCheck(page, phone, {
    ...FREE,
    platform: 'android',
    conditions: { alarmVolume: 0.1, batteryLimited: true },
  });
  const permissions = ['fullScreen', 'exactAlarms', 'notifications'] as const;
  await expect(verdict(page)).toHaveText(/You could miss an alarm.*2 things/);
  for (const name of permissions) await phone.setPermission(name, false);
  await expect(verdict(page)).toHaveText(/Your alarms may not ring.*5 things/);

  for (const fix of await button(page, /^(Allow|Turn up|Open)/).all()) await fix.click();
  await expect
    .poll(async () => (await phone.log()).settingsOpened)
    .toEqual(['notifications', 'exactAlarms', 'alarmVolume', 'battery', 'fullScreen']);

  for (const name of permissions) await phone.setPermission(name, true);
  await phone.setConditions({ alarmVolume: 1, batteryLimited: false });
  await expect(verdict(page)).toContainText('Your alarms will ring');
});

test('an iPhone that was never asked is fixed by its prompts', async ({ page, phone }) => {
  await openCheck(page, phone, { ...FREE, firstRun: true, settings: { onboarded: true } });
  await button(page, 'Allow notifications').click();
  await button(page, 'Allow critical alerts').click();
  await expect(verdict(page)).toContainText('Your alarms will ring');
});

test('alarms that the phone refused can be scheduled again', async ({ page, phone }) => {
  await openCheck(page, phone, FREE);
  await phone.faults.fail('notifier.schedule');
  await phone.setZone('America/Chicago');
  await expect(screen(page)).toContainText("Some alarms aren't scheduled");
  await phone.faults.clear();
  await button(page, 'Schedule again').click();
  await expect(verdict(page)).toContainText('Your alarms will ring');
});

for (const theme of THEMES) {
  test(`Alarm check is accessible in the ${theme} theme`, async ({ page, phone }) => {
    await openCheck(page, phone, { ...FREE, settings: { theme } });
    await expectAccessible(page);
    await phone.setPermission('criticalAlerts', false);
    await expectAccessible(page);
    await phone.setPermission('notifications', false);
    await button(page, 'Test alarm').click();
    await expectAccessible(page);
  });
}
