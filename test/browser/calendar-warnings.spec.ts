import type { Page } from '@playwright/test';

import { button, cellTime, DAILY, expect, expectAccessible, rotaRule, test, THEMES, toast } from './support';

const SUBSCRIBER = {
  ...DAILY,
  owns: 'monthly' as const,
  overrides: [{ date: '2027-04-05', time: '05:00', serious: null }],
};

const tomorrow = (page: Page) => cellTime(page, '2027-03-02');

test.describe('storage', () => {
  test('corrupt rules give the empty Calendar and a card, until it is dismissed', async ({ page, phone }) => {
    await phone.install(DAILY);
    await phone.kill();
    await phone.faults.corrupt('rules');
    await phone.open();
    await expect(page.getByRole('alert')).toHaveText(/Some saved data was damaged.*your rules/);
    await expect(button(page, 'Create your weekly rule')).toBeVisible();
    await expect(tomorrow(page)).toHaveText('OFF');
    await button(page, 'Dismiss').click();
    await expect(page.getByRole('alert')).toBeHidden();
    await page.reload();
    await expect(tomorrow(page)).toHaveText('OFF');
    await expect(page.getByRole('alert')).toBeHidden();
  });

  test('unreadable storage says so, and Retry brings everything back', async ({ page, phone }) => {
    await phone.install(DAILY);
    await phone.kill();
    await phone.faults.fail('storage.get');
    await phone.open();
    await expect(page.getByRole('alert')).toContainText("Couldn't read your saved data");
    await expect(tomorrow(page)).toHaveText('OFF');
    await button(page, 'Retry').click();
    await expect(toast(page)).toContainText("That didn't work");

    await phone.faults.clear();
    await button(page, 'Retry').click();
    await expect(tomorrow(page)).toHaveText('6:30');
    await expect(page.getByRole('alert')).toBeHidden();
  });

  test('a failed save shows until a retry works', async ({ page, phone }) => {
    await phone.install({ ...DAILY, now: '2027-03-02T05:00:00-05:00' });
    await phone.faults.fail('storage.set');
    await button(page, "I'm already up").click();
    await expect(page.getByRole('alert')).toContainText("Couldn't save to your phone");
    await phone.faults.clear();
    await button(page, 'Retry').click();
    await expect(page.getByRole('alert')).toBeHidden();
    expect(await phone.stored('history')).toContain('skipped');
  });
});

test('a missed alarm says whether it rang, and can be dismissed', async ({ page, phone }) => {
  await phone.install(DAILY);
  await phone.advanceTo('2027-03-02T07:00:00-05:00');
  await expect(page.getByRole('alert')).toHaveText(/Missed alarm today at 6:30.*rang with no answer/);
  await button(page, 'Dismiss').click();
  await expect(page.getByRole('alert')).toBeHidden();

  await phone.setPermission('notifications', false);
  await phone.kill();
  await phone.advanceTo('2027-03-03T07:00:00-05:00');
  await phone.open();
  await expect(page.getByRole('alert')).toContainText('could not ring');
});

test.describe('the phone', () => {
  for (const [platform, permission, title] of [
    ['ios', 'notifications', 'Notifications are off'],
    ['android', 'exactAlarms', 'Exact alarms are off'],
    ['ios', 'criticalAlerts', 'Silent mode mutes alarms'],
  ] as const) {
    test(`"${title}" leads to Alarm check, and goes once it is put right`, async ({ page, phone }) => {
      await phone.install({ ...DAILY, platform });
      await phone.setPermission(permission, false);
      await expect(page.getByText(title)).toBeVisible();
      await button(page, 'Alarm check').click();
      await expect(page).toHaveURL('/alarm-check');
      await phone.setPermission(permission, true);
      await expect(page.getByText(title)).toHaveCount(0);
    });
  }

  test('alarms that the phone refused are warned of', async ({ page, phone }) => {
    await phone.install(DAILY);
    await phone.faults.fail('notifier.schedule');
    await phone.setZone('America/Chicago');
    await phone.advanceMinutes(1);
    await expect(page.getByRole('alert')).toContainText("Some alarms aren't scheduled");
  });

  test('motion that is denied before a Serious alarm leads to its setting', async ({ page, phone }) => {
    await phone.install({ ...DAILY, seriousDates: [{ date: '2027-03-04', enabled: true }] });
    await phone.setPermission('motion', false);
    await expect(page.getByText(/Thu, Mar 4 will ring as a regular alarm/)).toBeVisible();
    await button(page, 'Allow motion').click();
    await expect.poll(async () => (await phone.log()).settingsOpened).toEqual(['motion']);
  });

  test('what cannot be fixed takes one line, which opens in full', async ({ page, phone }) => {
    await phone.install({ ...DAILY, conditions: { silentModeSupported: false } });
    const line = button(page, 'Silent mode mutes alarms');
    expect((await line.boundingBox())?.height).toBe(44);
    await line.click();
    await expect(page.getByRole('dialog')).toContainText('keep the ringer on');
  });

  test('only the most urgent warning shows, and the others are a tap away', async ({ page, phone }) => {
    await phone.install({ ...DAILY, platform: 'android', conditions: { alarmVolume: 0.1 } });
    await phone.setPermission('exactAlarms', false);
    await phone.setPermission('notifications', false);
    await expect(page.getByRole('alert')).toContainText('Notifications are off');
    await expect(page.getByText('Alarm volume is low')).toBeHidden();
    await button(page, '2 more warnings').click();
    await expect(page.getByRole('dialog')).toHaveText(/Notifications.*Exact alarms.*Alarm volume is low/);
  });
});

test.describe('Premium', () => {
  test('a lapse names the first date that changes, and leads to Premium', async ({ page, phone }) => {
    await phone.install(SUBSCRIBER);
    await phone.store.lapse();
    await expect(page.getByText('The first alarm to change is on Monday, April 5.')).toBeVisible();
    await button(page, 'Renew').click();
    await expect(page).toHaveURL('/premium');
  });

  test("a rota's grace stays in view after the lapse is dismissed", async ({ page, phone }) => {
    await phone.install({ ...SUBSCRIBER, rules: [rotaRule('2027-03-01', 'DDNN')] });
    await phone.store.lapse();
    await button(page, 'Dismiss').click();
    await expect(page.getByText('Your rota stops ringing after Mon, Mar 15')).toBeVisible();
    await expect(page.getByTestId(/day-time-2027-03-1[56]/)).toHaveText(['17:30', 'OFF']);
    await phone.store.grant('annual');
    await expect(page.getByText(/Your rota/)).toBeHidden();
  });

  test('a plan that will not renew lists the dates that will change', async ({ page, phone }) => {
    await phone.install({ ...SUBSCRIBER, rules: [] });
    await phone.store.cancelRenewal();
    await phone.setClock('2027-03-28T12:00:00-04:00');
    await phone.advanceMinutes(1);
    await expect(page.getByText(/Premium ends/)).toBeHidden();
    await phone.setClock('2027-03-30T12:00:00-04:00');
    await phone.advanceMinutes(1);
    await expect(page.getByText('Premium ends on Thursday, April 1')).toBeVisible();
    await button(page, 'See the dates').click();
    await expect(page.getByRole('dialog')).toHaveText(/Mon, Apr 5.*OFF instead of 5:00/);
  });
});

test.describe('holidays', () => {
  test('a year with no table has a notice, which leaves the arrows where they were', async ({
    page,
    phone,
  }) => {
    await phone.install({ ...DAILY, now: '2026-01-05T12:00:00-05:00' });
    const previous = button(page, 'Previous month');
    const before = await previous.boundingBox();
    await expect(page.getByText(/No holiday dates/)).toBeHidden();
    await previous.click();
    await expect(page.getByText('No holiday dates for 2025')).toBeVisible();
    expect(await previous.boundingBox()).toEqual(before);
  });

  test('a phone set to Canada is still asked for its province', async ({ page, phone }) => {
    await phone.install({ ...DAILY, settings: { region: null } });
    await phone.setConditions({ locale: { region: 'CA', hour12: false, firstWeekday: 0 } });
    await phone.kill();
    await phone.open();
    await expect(button(page, 'Choose your holiday region')).toBeVisible();
  });

  for (const [region, subdivisionType] of [
    ['CA', 'province'],
    ['CH', 'canton'],
  ]) {
    test(`in ${region}, the notice suggests looking for a ${subdivisionType}`, async ({ page, phone }) => {
      await phone.install({ ...DAILY, settings: { region } });
      await expect(button(page, `Tap to see if your ${subdivisionType} is listed.`)).toBeVisible();
    });
  }

  for (const [region, title] of [
    ['AQ', 'No holiday dates for your region'],
    ['CA', 'No holiday dates for your region'],
    ['CH', 'No holiday dates for your region'],
    ['GB', 'Choose your holiday region'],
  ]) {
    test(`in ${region}, "${title}" leads to the picker`, async ({ page, phone }) => {
      await phone.install({ ...DAILY, settings: { region } });
      await button(page, title).click();
      await expect(page).toHaveURL('/settings/region');
    });
  }
});

for (const colorScheme of THEMES) {
  test(`warnings are accessible in ${colorScheme}`, async ({ page, phone }) => {
    await page.emulateMedia({ colorScheme });
    await phone.install({ ...SUBSCRIBER, settings: { region: 'AQ' } });
    await phone.store.lapse();
    await phone.setPermission('notifications', false);
    await expectAccessible(page);
    await button(page, '1 more warning').click();
    await expectAccessible(page);
  });
}
