import type { Page } from '@playwright/test';

import config from '@/app.config';

import {
  cellTime,
  EVERY_DAY,
  expect,
  expectAccessible,
  expectTitle,
  MONDAY_NOON,
  PLATFORMS,
  radio,
  row,
  screen,
  tapInOneGo,
  tapThrough,
  test,
  THEMES,
  toast,
  toggle,
  tuesday,
  weekdayRule,
} from './support';

const stepper = (page: Page, name: string) => page.getByRole('group', { name });

async function choose(page: Page, setting: string, choice: string) {
  await tapThrough(page, setting);
  await page.getByRole('radio', { name: new RegExp(`^${choice}`) }).click();
}

for (const platform of PLATFORMS) {
  const setup = { ...MONDAY_NOON, platform };

  test.describe(platform, () => {
    test('the default snooze sets how long and how often an alarm snoozes', async ({ page, phone }) => {
      const extras = [{ id: 'nap', date: '2027-03-02', time: '06:30', label: 'Nap' }];
      await phone.install({ ...setup, owns: 'lifetime', extras });
      await tapThrough(page, 'Settings', 'Default snooze', 'Increase Snooze interval');
      await tapThrough(page, 'Decrease Snooze count', 'Decrease Snooze count', 'Done');
      await expect(row(page, 'Default snooze')).toContainText('6 min');

      await phone.advanceTo(tuesday('06:30'));
      await tapThrough(page, 'Snooze');
      await expect
        .poll(async () => (await phone.pending()).find(({ kind }) => kind === 'snooze')?.at)
        .toBe('2027-03-02T11:36:00.000Z');
      await phone.advanceMinutes(6);
      await expect(row(page, 'Stop')).toBeVisible();
      await expect(row(page, 'Snooze')).toBeHidden();
    });

    test('the step goal and repeat interval shape the next Mission', async ({ page, phone }) => {
      await phone.install({ ...setup, rules: [weekdayRule(EVERY_DAY, '06:30', { serious: true })] });
      await tapThrough(page, 'Settings', 'Decrease Step goal', 'Increase Repeat interval');
      await expect
        .poll(async () => (await phone.pending()).find(({ kind }) => kind === 'repeat')?.at)
        .toBe('2027-03-02T11:34:00.000Z');

      await phone.advanceTo(tuesday('06:30'));
      await tapThrough(page, 'Start walking');
      await phone.walk(249);
      await expect(page.getByText('Mission complete')).toBeHidden();
      await phone.walk(1);
      await expect(page.getByRole('heading', { name: 'Mission complete' })).toBeVisible();
    });

    test('the sound and vibration reach scheduled alarms and the speaker', async ({ page, phone }) => {
      const sound = { soundId: 'bugle', vibrate: false };
      await phone.install({ ...setup, rules: [weekdayRule(EVERY_DAY, '06:30')] });
      await tapThrough(page, 'Settings');
      await toggle(page, 'Vibration').click();
      await choose(page, 'Sound', 'Bugle');
      await phone.advanceMinutes(1);
      const rings = (await phone.log()).triggers.filter(({ kind }) => kind === 'ring');
      expect(rings.length).toBeGreaterThanOrEqual(14);
      for (const ring of rings) expect(ring.sound).toEqual(sound);

      await phone.advanceTo(tuesday('06:30'));
      expect((await phone.status()).playing).toEqual(sound);
    });

    test('a preview ends on request, by itself, and on leaving', async ({ page, phone }) => {
      const previewing = () => expect.poll(async () => (await phone.status()).previewing?.soundId);
      await phone.install(setup);
      await tapThrough(page, 'Settings');
      await choose(page, 'Sound', 'Birdsong');
      await previewing().toBe('birdsong');
      await radio(page, 'Marimba').click();
      await previewing().toBe('marimba');
      await tapThrough(page, 'Stop preview');
      await previewing().toBeUndefined();

      await tapThrough(page, 'Play preview');
      await phone.advanceMinutes(1);
      await previewing().toBeUndefined();

      await tapThrough(page, 'Play preview');
      await previewing().toBe('marimba');
      await tapThrough(page, 'Back');
      await previewing().toBeUndefined();
      await expect(row(page, 'Sound')).toContainText('Marimba');
    });

    test('the theme follows the phone until one is chosen', async ({ page, phone }) => {
      const [light, dark] = ['rgb(253, 251, 248)', 'rgb(15, 17, 36)'];
      await phone.install(setup);
      await tapThrough(page, 'Settings');
      await page.emulateMedia({ colorScheme: 'dark' });
      await expect(screen(page)).toHaveCSS('background-color', dark);
      await expect(row(page, 'Theme')).toContainText('Same as phone (Dark)');
      await choose(page, 'Theme', 'Light');
      await expect(screen(page)).toHaveCSS('background-color', light);
      await choose(page, 'Theme', 'Same as phone');
      await expect(screen(page)).toHaveCSS('background-color', dark);
    });

    test('the time format and first day follow the phone until chosen', async ({ page, phone }) => {
      const time = cellTime(page, '2027-03-02');
      const rowOf = async (day: string) => (await page.getByTestId(`day-2027-03-${day}`).boundingBox())!.y;
      const rules = [weekdayRule(EVERY_DAY, '18:30')];
      await phone.install({ ...setup, rules, locale: { hour12: true, firstWeekday: 1 } });
      await expect(time).toHaveText('6:30p');
      expect(await rowOf('08')).toBeGreaterThan(await rowOf('07'));

      await tapThrough(page, 'Settings');
      await expect(row(page, 'Time format')).toContainText('Same as phone (12-hour)');
      await expect(row(page, 'First day')).toContainText('Same as phone (Monday)');
      await choose(page, 'Time format', '24-hour');
      await choose(page, 'First day', 'Saturday');
      await tapThrough(page, 'Back');
      await expect(time).toHaveText('18:30');
      expect(await rowOf('06')).toBeGreaterThan(await rowOf('05'));

      await tapThrough(page, 'Settings');
      await choose(page, 'Time format', 'Same as phone');
      await tapThrough(page, 'Back');
      await expect(time).toHaveText('6:30p');
    });

    test('Alarm check shows its verdict and opens', async ({ page, phone }) => {
      await phone.install(setup);
      await tapThrough(page, 'Settings');
      await expect(row(page, 'Alarm check')).toContainText('Your phone is ready to ring');
      await phone.setPermission(platform === 'ios' ? 'criticalAlerts' : 'exactAlarms', false);
      await phone.setPermission('notifications', false);
      await expect(row(page, 'Alarm check')).toContainText('Notifications are off, and 1 more');
      await tapThrough(page, 'Alarm check');
      await expectTitle(page, 'Alarm check');
    });

    test('shows the Premium plan and restores a purchase', async ({ page, phone }) => {
      await phone.install(setup);
      await phone.kill();
      await phone.store.grant('lifetime');
      await phone.faults.fail('billing.getEntitlement');
      await phone.open();
      await tapThrough(page, 'Settings');
      await expect(row(page, 'Premium')).toContainText('Free');
      await tapThrough(page, 'Restore purchases');
      await expect(row(page, 'Premium')).toContainText('Lifetime');
    });
  });
}

test('taps that arrive faster than the screen all count, up to the limit', async ({ page, phone }) => {
  await phone.install(MONDAY_NOON);
  await tapThrough(page, 'Settings');
  await tapInOneGo(row(page, 'Increase Step goal'), 5);
  await row(page, 'Increase Step goal').click({ clickCount: 3 });
  await tapInOneGo(row(page, 'Increase Repeat interval'), 20);
  await expect(row(page, 'Increase Repeat interval')).toBeDisabled();
  await tapThrough(page, 'Default snooze');
  await tapInOneGo(row(page, 'Increase Snooze interval'), 4);
  await tapInOneGo(row(page, 'Increase Snooze count'), 2);

  await phone.advanceMinutes(1);
  await phone.kill();
  await phone.open();
  await tapThrough(page, 'Settings');
  await expect(stepper(page, 'Step goal')).toContainText('700');
  await expect(stepper(page, 'Repeat interval')).toContainText('10 min');
  await expect(row(page, 'Default snooze')).toContainText('9 min, up to 5 times');
});

test('the slider takes the step goal to both ends of its range', async ({ page, phone }) => {
  await phone.install(MONDAY_NOON);
  await tapThrough(page, 'Settings');
  const { x, y, width, height } = (await stepper(page, 'Step goal').boundingBox())!;
  for (const [end, steps] of [
    [x + width, 2000],
    [x, 50],
  ] as const) {
    await page.mouse.move(x + width / 2, y + height - 26);
    await page.mouse.down();
    await page.mouse.move(end, y + height - 26, { steps: 5 });
    await page.mouse.up();
    await expect(page.getByText(`until you've walked ${steps} steps`)).toBeVisible();
  }
});

test('a change that cannot be saved springs back and says so', async ({ page, phone }) => {
  await phone.install(MONDAY_NOON);
  await phone.faults.fail('storage.set');
  await tapThrough(page, 'Settings', 'Increase Step goal');
  await toggle(page, 'Vibration').click();
  await expect(toast(page)).toContainText("That wasn't saved");
  await expect(stepper(page, 'Step goal')).toContainText('300');
  await expect(toggle(page, 'Vibration')).toBeChecked();
});

test('gives the version, privacy, terms and licences', async ({ page, phone }) => {
  await phone.install(MONDAY_NOON);
  await tapThrough(page, 'Settings');
  await expect(page.getByText(config.version!)).toBeVisible();
  await tapThrough(page, 'Privacy');
  await expect(page.getByText('Your alarms stay on your phone')).toBeVisible();
  await tapThrough(page, 'Back', 'Terms');
  await expect(page.getByText('A plan renews until you cancel it')).toBeVisible();

  await tapThrough(page, 'Back', 'Licences', 'Holiday data');
  await expect(page.getByRole('dialog')).toContainText(/commenthol.*The data was changed.*CC BY-SA 4\.0/s);
  await expect(row(page, 'Read the full licence')).toBeVisible();
  await tapThrough(page, 'Close', 'Figtree');
  await expect(page.getByRole('dialog')).toContainText(/Open Font License/i);
});

for (const colorScheme of THEMES) {
  for (const path of [
    ['Default snooze'],
    ['First day'],
    ['Sound'],
    ['Privacy'],
    ['Terms'],
    ['Licences', 'Figtree'],
  ]) {
    test(`${path[0]} is accessible in the ${colorScheme} theme`, async ({ page, phone }) => {
      await page.emulateMedia({ colorScheme });
      await phone.install({ ...MONDAY_NOON, platform: 'android', conditions: { alarmVolume: 0 } });
      for (const title of ['Settings', ...path]) {
        await tapThrough(page, title);
        await expectAccessible(page);
      }
    });
  }
}
