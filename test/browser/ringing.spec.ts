import {
  button,
  expect,
  expectAccessible,
  FREE,
  heading,
  MON_TO_FRI,
  PLATFORMS,
  ring,
  screen,
  SERIOUS,
  test,
  THEMES,
  tuesday,
  weekdayRule,
} from './support';

test('a ring shows its label, date and time, holds the screen on, and ends at Stop', async ({
  page,
  phone,
}) => {
  await ring(phone, { ...FREE, hour12: true });
  await expect(page).toHaveURL('/ringing');
  await expect(heading(page, 'Mon–Fri alarm')).toBeVisible();
  await expect(page.getByText('Tuesday, March 2')).toBeVisible();
  await expect(page.getByRole('timer', { name: '6:30 AM' })).toBeVisible();
  expect(await phone.status()).toMatchObject({ keptAwake: true, playing: { soundId: 'sunrise' } });

  await button(page, 'Stop').click();
  await expect(page).toHaveURL('/');
  await expect.poll(() => phone.status()).toMatchObject({ keptAwake: false, playing: null });
  await phone.advanceTo(tuesday('08:00'));
  expect(await phone.delivered()).toHaveLength(1);
  expect((await phone.log()).haptics).toEqual(['tap']);
});

for (const platform of PLATFORMS) {
  test(`acceptance check 12: Snooze is absent after two snoozes of two on ${platform}`, async ({
    page,
    phone,
  }) => {
    await ring(phone, {
      ...FREE,
      platform,
      rules: [weekdayRule(MON_TO_FRI, '06:30', { snoozeCount: 2 })],
    });
    for (const [left, next] of [
      [2, '06:35'],
      [1, '06:40'],
    ] as const) {
      await expect(button(page, /^Snooze$/)).toHaveText(`Snooze 5 min · ${left} left`);
      await button(page, /^Snooze$/).click();
      await expect(page).toHaveURL('/');
      await phone.advanceTo(tuesday(next));
    }
    await expect(button(page, 'Stop')).toBeVisible();
    await expect(button(page, 'Snooze')).toHaveCount(0);
    await expect(page.getByRole('timer', { name: '6:40' })).toBeVisible();
    await expect(page.getByText('Set for 6:30')).toBeVisible();
    expect((await phone.log()).haptics).toEqual(['tap', 'tap']);
  });

  test(`Snooze and Stop work from the notification of a killed app on ${platform}`, async ({
    page,
    phone,
  }) => {
    await phone.install({ ...FREE, platform });
    for (const [time, answer] of [
      ['06:30', 'Snooze'],
      ['06:35', 'Stop'],
    ]) {
      await phone.kill();
      await phone.advanceTo(tuesday(time));
      // Android has opened the app for the ring.
      await phone.kill();
      await page
        .getByRole('region', { name: 'Lock screen' })
        .getByRole('button', { name: answer, exact: true })
        .click();
      await phone.advanceMinutes(0);
    }
    await phone.advanceTo(tuesday('08:00'));
    await phone.open();
    await expect(page).toHaveURL('/');
    expect((await phone.delivered()).map(({ kind }) => kind)).toEqual(['ring', 'snooze']);
    expect(await phone.stored('history')).toContain('"outcome":"stopped"');
  });

  test(`a ring and its snooze count survive a kill on ${platform}`, async ({ page, phone }) => {
    await ring(phone, { ...FREE, platform });
    await phone.advanceTo(tuesday('06:32'));
    await button(page, 'Snooze').click();
    await expect(page).toHaveURL('/');
    await phone.kill();
    await phone.advanceTo(tuesday('06:36'));
    await phone.open();
    await expect(page).toHaveURL('/');
    await phone.advanceTo(tuesday('06:37'));
    await phone.kill();
    await phone.open();
    await expect(button(page, /^Snooze$/)).toContainText('2 left');
  });
}

test('an unanswered ring leaves the screen after ten minutes', async ({ page, phone }) => {
  await ring(phone, FREE);
  await phone.advanceTo(tuesday('06:39'));
  await expect(page).toHaveURL('/ringing');
  await phone.advanceTo(tuesday('06:40'));
  await expect(page).toHaveURL('/');
  expect(await phone.status()).toMatchObject({ keptAwake: false, playing: null });
});

test('a Serious ring has the one button', async ({ page, phone }) => {
  await ring(phone, SERIOUS);
  await expect(page.getByRole('button')).toHaveText(['Start walking']);
  await expect(page.getByText('It rings until you walk 100 steps')).toBeVisible();
});

test('a Serious alarm with no use left says why it rings as regular', async ({ page, phone }) => {
  const use = (date: string, kind: 'trial' | 'monthly') => ({ date, kind, usedAt: `${date}T11:30:00.000Z` });
  const trials = ['2027-02-01', '2027-02-02', '2027-02-03'].map((date) => use(date, 'trial'));
  await ring(phone, { ...SERIOUS, uses: [...trials, use('2027-03-01', 'monthly')] });
  await expect(screen(page).getByText('No Serious uses left this month')).toBeVisible();
  await expect(page.getByRole('button')).toHaveText([/^Snooze/, 'Stop']);
});

test('the longest label leaves the time and both buttons on a small screen', async ({ page, phone }) => {
  const label = '<b>Wake the twins</b> and drive them to the swimming gala!!!';
  await page.setViewportSize({ width: 320, height: 568 });
  await ring(phone, {
    ...FREE,
    rules: [],
    owns: 'lifetime',
    extras: [{ id: 'gala', date: '2027-03-02', time: '06:30', label }],
  });
  for (const part of [
    heading(page, label),
    page.getByRole('timer'),
    button(page, 'Snooze'),
    button(page, 'Stop'),
  ]) {
    await expect(part).toBeInViewport({ ratio: 1 });
  }
});

test('the clock pulses, unless motion is reduced', async ({ page, phone }) => {
  const animations = () => screen(page).evaluate((main) => main.getAnimations({ subtree: true }).length);
  await ring(phone, FREE);
  await expect.poll(animations).toBeGreaterThan(0);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.reload();
  await expect(button(page, 'Stop')).toBeVisible();
  expect(await animations()).toBe(0);
});

for (const theme of THEMES) {
  test(`Ringing is accessible in the ${theme} theme, and answers to the keyboard`, async ({
    page,
    phone,
  }) => {
    for (const [setup, answer, next] of [
      [FREE, 'Stop', '/'],
      [SERIOUS, 'Start walking', '/mission'],
    ] as const) {
      await ring(phone, { ...setup, settings: { theme } });
      await expectAccessible(page);
      await button(page, answer).press('Enter');
      await expect(page).toHaveURL(next);
    }
  });
}
