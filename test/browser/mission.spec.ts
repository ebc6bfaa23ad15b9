import type { Page } from '@playwright/test';

import {
  button,
  expect,
  expectAccessible,
  heading,
  PLATFORMS,
  ring,
  screen,
  SERIOUS,
  startMission,
  test,
  THEMES,
  tuesday,
} from './support';

const NOT_CHARGED = 'No Serious use was charged';
const NOT_COUNTING = "Steps aren't counting";
const FALLBACK_BUTTONS = ['Open settings', /^Snooze/, 'Stop'];

const check = (page: Page) => page.getByRole('progressbar', { name: 'Step counter check' });
const withExtra = (time: string, alwaysRegular: boolean) => ({
  ...SERIOUS,
  owns: 'lifetime' as const,
  extras: [{ id: 'pills', date: '2027-03-02', time, label: 'Pills', alwaysRegular }],
});

// Animating the scene slows the tests, and changes nothing that they check.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const platform of PLATFORMS) {
  test(`acceptance check 10: 50 steps complete the Mission and no repeat follows on ${platform}`, async ({
    page,
    phone,
  }) => {
    await startMission(page, phone, { ...SERIOUS, platform, settings: { stepGoal: 50 } });
    await phone.walk(49);
    await expect(heading(page, '49 of 50 steps')).toBeVisible();
    await expect(page.getByRole('button')).toHaveCount(0);
    expect(await phone.status()).toMatchObject({ playing: null, keptAwake: true });

    await phone.advanceTo(tuesday('06:32'));
    await phone.walk(1);
    await expect(heading(page, 'Mission complete')).toBeVisible();
    await expect(page.getByText('50 steps in 2 minutes. Good morning!')).toBeVisible();
    await phone.advanceTo(tuesday('09:00'));
    expect((await phone.delivered()).map(({ kind }) => kind)).toEqual(['reminder', 'ring']);
    expect(await phone.status()).toMatchObject({ playing: null, keptAwake: false });
    expect((await phone.log()).haptics).toEqual(['success']);
    await button(page, 'Done').click();
    await expect(page).toHaveURL('/');
  });

  test(`a killed Mission keeps ringing and comes back with its steps on ${platform}`, async ({
    page,
    phone,
  }) => {
    await startMission(page, phone, { ...SERIOUS, platform });
    await phone.walk(40);
    await phone.kill();
    await phone.walk(10);
    await phone.advanceTo(tuesday('06:33'));
    const repeat = (await phone.delivered()).at(-1)!;
    expect(repeat.kind).toBe('repeat');
    await phone.press(repeat.id, 'dismiss');
    await phone.open();
    // Only an iPhone keeps a record of the steps taken meanwhile.
    await expect(heading(page, `${platform === 'ios' ? 50 : 40} of 100 steps`)).toBeVisible();
    await phone.walk(60);
    await expect(heading(page, 'Mission complete')).toBeVisible();
  });

  test(`steps count from the notification's Start walking on ${platform}`, async ({ page, phone }) => {
    await ring(phone, { ...SERIOUS, platform });
    await phone.kill();
    await phone.walk(500);
    await phone.press((await phone.delivered()).at(-1)!.id, 'Start walking');
    await phone.walk(7);
    await expect(heading(page, '7 of 100 steps')).toBeVisible();
  });
}

test('a Mission opened from its notification asks for motion access that was never asked for', async ({
  page,
  phone,
}) => {
  await phone.install({ ...SERIOUS, firstRun: true, settings: { onboarded: true } });
  await phone.setPermission('notifications', true);
  await phone.kill();
  await phone.advanceTo(tuesday('06:30'));
  await phone.press((await phone.delivered()).at(-1)!.id, 'Start walking');
  await expect.poll(async () => (await phone.log()).calls['motion.request']).toBe(1);
  await phone.walk(7);
  await expect(heading(page, '7 of 300 steps')).toBeVisible();
});

test('it counts down to each re-ring, which Keep walking or a step silences', async ({ page, phone }) => {
  await startMission(page, phone);
  await phone.advanceTo(tuesday('06:30:19'));
  await expect(page.getByRole('timer')).toHaveText('Rings again in 2:41');
  await phone.advanceTo(tuesday('06:30:20'));
  await expect(page.getByRole('timer')).toHaveText('Rings again in 2:40');

  const answers = { '06:33:10': () => button(page, 'Keep walking').click(), '06:36:10': () => phone.walk(1) };
  for (const [time, answer] of Object.entries(answers)) {
    await phone.advanceTo(tuesday(time));
    await expect(page.getByText('Ringing again')).toBeVisible();
    await expect(page.getByRole('button')).toHaveText(['Keep walking', NOT_COUNTING]);
    expect((await phone.status()).playing).not.toBeNull();
    await answer();
    await expect(page.getByRole('timer')).toHaveText('Rings again in 2:50');
    await expect.poll(() => phone.status()).toMatchObject({ playing: null });
  }
});

test('after its last repeat it counts down to the miss, two hours after the fire', async ({
  page,
  phone,
}) => {
  await startMission(page, phone);
  await phone.advanceTo(tuesday('08:28'));
  await phone.walk(1);
  await expect(page.getByRole('timer')).toHaveText('Counts as missed in 2:00');
  await phone.advanceTo(tuesday('08:30'));
  await expect(page).toHaveURL('/');
});

test('progress is announced at milestones, not at every step', async ({ page, phone }) => {
  await startMission(page, phone);
  const spoken = new Set<string | null>();
  for (let steps = 10; steps < 100; steps += 10) {
    await phone.walk(10);
    await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', String(steps));
    spoken.add(await screen(page).getByRole('status').textContent());
  }
  expect([...spoken]).toEqual([
    'Help the pup fetch the sun',
    'A quarter done. Good start',
    'Halfway there. Keep going',
    'Three quarters. Nearly morning',
    'Almost there!',
  ]);
});

test('stopping a regular alarm that overlaps leads back to the Mission', async ({ page, phone }) => {
  await startMission(page, phone, withExtra('06:31', true));
  await phone.walk(30);
  await phone.advanceTo(tuesday('06:31'));
  await expect(heading(page, 'Pills')).toBeVisible();
  await button(page, 'Stop').click();
  await expect(heading(page, '30 of 100 steps')).toBeVisible();
});

test('"Mission complete" left open does not come back after a later alarm', async ({ page, phone }) => {
  await startMission(page, phone, withExtra('08:00', true));
  await phone.walk(100);
  await phone.advanceTo(tuesday('08:00'));
  await button(page, 'Stop').click();
  await expect(page).toHaveURL('/');
});

test('a stuck pedometer is believed only after 30 seconds of movement', async ({ page, phone }) => {
  await startMission(page, phone);
  await phone.setPedometer('stuck');
  await expect(button(page, NOT_COUNTING)).toHaveCount(0);
  await phone.advanceTo(tuesday('06:33'));
  await button(page, NOT_COUNTING).click();
  await phone.advanceTo(tuesday('06:35'));
  await expect(check(page)).toHaveAttribute('aria-valuenow', '0');
  await phone.walk(32);
  await expect(check(page)).toHaveAttribute('aria-valuenow', '50');

  // While it rings, the phone's own vibration could be the movement.
  await phone.advanceTo(tuesday('06:36'));
  await phone.walk(100);
  await button(page, 'Keep walking').click();
  await expect(check(page)).toHaveAttribute('aria-valuenow', '50');
  expect(await phone.uses()).toHaveLength(1);

  await phone.walk(32);
  await expect(page.getByText('The step counter is unavailable')).toBeVisible();
  await expect(page.getByText(NOT_CHARGED)).toBeVisible();
  await expect(page.getByRole('button')).toHaveText(FALLBACK_BUTTONS);
  expect(await phone.uses()).toEqual([]);
});

test('steps that do arrive end the check, and the next one starts over', async ({ page, phone }) => {
  await startMission(page, phone);
  await phone.advanceTo(tuesday('06:33'));
  await button(page, NOT_COUNTING).click();
  await expect(check(page)).toBeVisible();
  await phone.walk(90);
  await expect(heading(page, '90 of 100 steps')).toBeVisible();
  await expect(check(page)).toBeHidden();
  await button(page, NOT_COUNTING).click();
  await expect(check(page)).toHaveAttribute('aria-valuenow', '0');
  expect(await phone.uses()).toHaveLength(1);
});

for (const [reason, title] of [
  ['denied', 'Motion permission is off'],
  ['unavailable', 'The step counter is unavailable'],
]) {
  for (const found of ['at the fire', 'at Start walking', 'on the walk']) {
    test(`motion found ${reason} ${found} leaves a regular alarm and no charge`, async ({ page, phone }) => {
      const block = () =>
        reason === 'denied' ? phone.setPermission('motion', false) : phone.setPedometer('absent');
      await phone.install(SERIOUS);
      if (found === 'at the fire') await block();
      await phone.advanceTo(tuesday('06:30'));
      if (found === 'at Start walking') await block();
      if (found !== 'at the fire') await button(page, 'Start walking').click();
      await expect(page).toHaveURL('/mission');
      if (found === 'on the walk') await block();

      await expect(screen(page).getByText(title)).toBeVisible();
      await expect(page.getByText(NOT_CHARGED)).toBeVisible();
      await expect(page.getByRole('button')).toHaveText(FALLBACK_BUTTONS);
      await button(page, 'Open settings').click();
      await button(page, 'Stop').click();
      await expect(page).toHaveURL('/');
      expect((await phone.log()).settingsOpened).toEqual(['motion']);
      expect(await phone.uses()).toEqual([]);
    });
  }
}

test('the fallback stays true after an earlier Mission, and once motion is allowed', async ({
  page,
  phone,
}) => {
  await startMission(page, phone, withExtra('08:00', false));
  await phone.walk(100);
  await phone.setPermission('motion', false);
  await phone.advanceTo(tuesday('08:00'));
  await expect(screen(page).getByText('Motion permission is off')).toBeVisible();
  await expect(page.getByText(NOT_CHARGED)).toHaveCount(0);
  expect(await phone.uses()).toHaveLength(1);
  await phone.setPermission('motion', true);
  await expect(page.getByText('Motion permission is on now')).toBeVisible();
});

for (const theme of THEMES) {
  test(`every state of the Mission is accessible in the ${theme} theme`, async ({ page, phone }) => {
    test.slow();
    await startMission(page, phone, { ...withExtra('08:00', false), settings: { theme } });
    await expectAccessible(page);
    await phone.advanceTo(tuesday('06:33'));
    await expectAccessible(page);
    await button(page, NOT_COUNTING).click();
    await expectAccessible(page);
    await phone.walk(300);
    await expectAccessible(page);
    await phone.setPedometer('absent');
    await phone.advanceTo(tuesday('08:00'));
    await expectAccessible(page);
  });
}
