import {
  cell,
  cellTime,
  expect,
  expectAccessible,
  expectTitle,
  MONDAY_NOON,
  row,
  screen,
  searchRegions,
  swipe,
  tapThrough,
  test,
  toast,
} from './support';

const FIRST_RUN = { ...MONDAY_NOON, firstRun: true };
const TO_ACCESS = ['Continue', 'Continue'];
const TO_REGION = [...TO_ACCESS, 'Not now'];

for (const [platform, topic, ask, reason] of [
  ['ios', 'silentMode', 'Allow critical alerts', 'To sound on a muted phone'],
  ['android', 'exactAlarms', 'Allow exact alarms', 'To ring on the minute'],
] as const) {
  test.describe(platform, () => {
    test('gives its reasons before it asks, ends on the Calendar and shows once', async ({ page, phone }) => {
      await phone.install({ ...FIRST_RUN, platform });
      await tapThrough(page, ...TO_ACCESS);
      await expect(page.getByTestId('access-notifications')).toContainText('To ring while the app is closed');
      await expect(page.getByTestId(`access-${topic}`)).toContainText(reason);
      expect((await phone.log()).calls['access.request']).toBeUndefined();

      await tapThrough(page, 'Allow notifications', ask);
      await expect(page.getByTestId(`access-${topic}`)).toContainText('OK');
      await tapThrough(page, 'Continue', 'Get started');
      await expect(cellTime(page, '2027-03-02')).toHaveText('OFF');
      const { calls } = await phone.log();
      expect([calls['access.request'], calls['motion.request']]).toEqual([2, undefined]);

      await phone.kill();
      await phone.open();
      await expect(row(page, 'Create your weekly rule')).toBeVisible();
      await page.goto('/onboarding');
      await expect(row(page, 'Create your weekly rule')).toBeVisible();
    });

    test('leads a new user to a first alarm that rings with the app closed', async ({ page, phone }) => {
      await phone.install({ ...FIRST_RUN, platform });
      await tapThrough(page, ...TO_ACCESS, 'Allow notifications', ask, 'Continue', 'Get started');
      await tapThrough(page, 'Create your weekly rule', 'Mon–Fri at 6:30');
      await expect(toast(page)).toContainText('Next alarm tomorrow at 6:30');
      await phone.advanceMinutes(1);
      await phone.kill();
      await phone.advanceTo('2027-03-02T06:30:00-05:00');
      expect(await phone.delivered()).toMatchObject([{ kind: 'ring', at: '2027-03-02T11:30:00.000Z' }]);
    });

    // With its clock running, the phone shows its prompts and waits for an answer.
    test('refusing notifications says what follows, and the way stays open', async ({ page, phone }) => {
      await phone.install({ platform, firstRun: true });
      await tapThrough(page, ...TO_ACCESS, 'Allow notifications', 'Don’t allow');
      await expect(page.getByTestId('access-notifications')).toContainText('only while Sunfetch is open');
      await tapThrough(page, 'Continue', 'Get started');
      await expect(row(page, 'Create your weekly rule')).toBeVisible();
      await expect(page.getByText('Notifications are off')).toBeVisible();
    });

    test('a refusal can be taken back in the phone’s settings', async ({ page, phone }) => {
      await phone.install({ platform, firstRun: true });
      await phone.setPermission('notifications', true);
      await tapThrough(page, ...TO_ACCESS, ask, 'Don’t allow');
      await expect(row(page, 'Continue')).toBeVisible();

      await page
        .getByTestId(`access-${topic}`)
        .getByRole('button', { name: /Allow$/ })
        .click();
      await expect.poll(async () => (await phone.log()).settingsOpened).toEqual([topic]);
      await phone.answerPrompt(true);
      await expect(page.getByTestId(`access-${topic}`)).toContainText('OK');
    });

    test('a prompt that fails does not block the way', async ({ page, phone }) => {
      await phone.install({ ...FIRST_RUN, platform });
      await phone.faults.fail('access.request');
      await tapThrough(page, ...TO_ACCESS, 'Allow notifications', 'Continue');
      await expectTitle(page, 'Know your holidays');
    });

    test('asks for a subdivision where one is needed', async ({ page, phone }) => {
      await phone.install({ ...FIRST_RUN, platform, locale: { region: 'GB' } });
      await tapThrough(page, ...TO_REGION, 'Choose your region', 'Northern Ireland', 'Use this region');
      await expect(row(page, 'Holiday region')).toContainText('Northern Ireland, United Kingdom');
      await tapThrough(page, 'Get started');
      await expect(cell(page, '2027-03-17')).toHaveAccessibleName(/holiday/);
    });
  });
}

test('says that silent mode mutes alarms where no permission can change it', async ({ page, phone }) => {
  await phone.install({ ...FIRST_RUN, conditions: { silentModeSupported: false } });
  await tapThrough(page, ...TO_ACCESS, 'Allow notifications');
  await expect(page.getByTestId('access-silentMode')).toContainText('Silent mode mutes alarms');
  await expect(screen(page).getByRole('button')).toHaveText(['Back', 'Continue']);
});

test('keeps the phone’s region as it was shown', async ({ page, phone }) => {
  await phone.install({ ...FIRST_RUN, locale: { region: 'DE' } });
  await tapThrough(page, ...TO_REGION);
  await expect(row(page, 'Holiday region')).toContainText('Germany');
  await expect(page.getByText('Choose your state')).toBeVisible();
  await expect(page.getByText('Good Friday')).toBeVisible();
  await tapThrough(page, 'Get started');

  await phone.setConditions({ locale: { region: 'US', hour12: false, firstWeekday: 0 } });
  await phone.advanceMinutes(1);
  await expect(cell(page, '2027-03-26')).toHaveAccessibleName(/holiday/);
});

for (const [region, notice, finish] of [
  ['CN', 'China: no holiday list', 'Get started'],
  ['CA', 'Canada: holidays differ by region', 'Not now'],
  [null, 'No region is chosen', 'Not now'],
] as const) {
  test(`says "${notice}" and carries on`, async ({ page, phone }) => {
    await phone.install({ ...FIRST_RUN, locale: { region } });
    await tapThrough(page, ...TO_REGION);
    await expect(page.getByRole('status').filter({ hasText: notice })).toContainText(
      'no holidays are marked',
    );
    await tapThrough(page, finish);
    await expect(row(page, 'Create your weekly rule')).toBeVisible();
  });
}

for (const by of ['touch', 'mouse'] as const) {
  test(`swipes by ${by}, stops at both ends and presses nothing`, async ({ page, phone }) => {
    await phone.install(FIRST_RUN);
    const heading = page.getByRole('heading', { level: 1 });
    await swipe(heading, 'right', by);
    await expectTitle(page, 'Welcome to Sunfetch');
    await swipe(page.getByTestId('sunrise-scene'), 'left', by);
    await expectTitle(page, 'Walk to wake up');
    await swipe(row(page, 'Continue'), 'left', by);
    await expectTitle(page, 'Let alarms through');
    await swipe(heading, 'left', by);
    await expectTitle(page, 'Know your holidays');
    await swipe(row(page, 'Holiday region'), 'left', by);
    await expectTitle(page, 'Know your holidays');

    await tapThrough(page, 'Holiday region', 'Back');
    await swipe(row(page, 'Holiday region'), 'right', by);
    await expectTitle(page, 'Let alarms through');
    expect((await phone.log()).calls['access.request']).toBeUndefined();
  });
}

test('works by keyboard, which never reaches a page that is off screen', async ({ page, phone }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await phone.install(FIRST_RUN);
  for (const [title, buttons] of [
    ['Welcome to Sunfetch', ['Continue']],
    ['Walk to wake up', ['Back', 'Continue']],
    ['Let alarms through', ['Back', 'Not now']],
    ['Know your holidays', ['Holiday region']],
  ] as const) {
    await expectTitle(page, title);
    await expect(page.getByRole('heading', { level: 1 })).toBeFocused();
    for (const button of buttons) {
      await page.keyboard.press('Tab');
      await expect(row(page, button)).toBeFocused();
    }
    await page.keyboard.press('Enter');
  }

  await row(page, 'United States').press('Enter');
  await expect(page.getByRole('dialog')).toBeVisible();
  for (const title of ['Holiday region', 'Know your holidays', 'Let alarms through']) {
    await page.keyboard.press('Escape');
    await expectTitle(page, title);
  }
});

test('a failed save says so and keeps the chosen region', async ({ page, phone }) => {
  await phone.install(FIRST_RUN);
  await tapThrough(page, ...TO_REGION, 'Holiday region');
  await searchRegions(page, 'japan');
  await phone.faults.fail('storage.set');
  await tapThrough(page, 'Japan', 'Use this region', 'Get started');
  await expect(toast(page)).toContainText("That wasn't saved");

  await phone.faults.clear();
  await tapThrough(page, 'Get started', 'Settings');
  await expect(row(page, 'Holiday region')).toContainText('Japan');
});

for (const [colorScheme, platform] of [
  ['light', 'ios'],
  ['dark', 'android'],
] as const) {
  test(`every page is accessible in the ${colorScheme} theme`, async ({ page, phone }) => {
    await page.emulateMedia({ colorScheme });
    await phone.install({ ...FIRST_RUN, platform, locale: { region: 'IN' } });
    await phone.setPermission('notifications', false);
    for (const button of ['Continue', 'Continue', 'Continue', 'Get started']) {
      await expectAccessible(page);
      await tapThrough(page, button);
    }
  });
}
