import type { Locator } from '@playwright/test';

import {
  button,
  cell,
  expect,
  field,
  followLink,
  FREE,
  heading,
  MONDAY_NOON,
  openDay,
  openRules,
  PREMIUM,
  ring,
  screen,
  SERIOUS,
  startMission,
  swipe,
  tapInOneGo,
  test,
  toast,
  tuesday,
} from './support';

/** Taps `target`, and the same spot again the moment that it has gone. */
function doubleTap(target: Locator) {
  return target.evaluate(async (element: HTMLElement) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    element.click();
    while (element.checkVisibility()) await new Promise(requestAnimationFrame);
    document
      .elementFromPoint(x + width / 2, y + height / 2)
      ?.dispatchEvent(new MouseEvent('click', { bubbles: true }));
  });
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const route of ['/ringing', '/mission']) {
  test(`with nothing ringing, ${route} leads to the Calendar`, async ({ page, phone }) => {
    await phone.install(FREE);
    await page.goto(route);
    await expect(page).toHaveURL('/');
    await followLink(page, route);
    await expect(heading(page, 'Sunfetch')).toBeVisible();
  });

  test(`every way round ${route} leads back to it`, async ({ page, phone }) => {
    test.slow();
    await (route === '/mission' ? startMission(page, phone) : ring(phone, SERIOUS));
    const ways = {
      'browser back': () => page.goBack(),
      'browser back again': () => page.goBack(),
      Escape: () => page.keyboard.press('Escape'),
      'a swipe': () => swipe(screen(page), 'right', 'mouse'),
      'a link': () => followLink(page, '/alarm-check'),
      'a link home': () => followLink(page, '/'),
      'a broken link': () => followLink(page, '/nowhere'),
      'the site map': () => followLink(page, '/_sitemap'),
      'a link to the other screen': () => followLink(page, route === '/mission' ? '/ringing' : '/mission'),
      'a launch by link': () => page.goto('/alarm-check'),
      'a launch by a broken link': () => page.goto('/nowhere'),
      'a kill': () => phone.kill(),
    };
    for (const [name, leave] of Object.entries(ways)) {
      await test.step(name, async () => {
        await leave();
        await phone.open();
        await expect(page).toHaveURL(route);
        await expect(page.getByRole('timer')).toBeVisible();
        await expect(page.getByRole('button')).toHaveText(route === '/mission' ? [] : ['Start walking']);
      });
    }
  });
}

test('a ring leaves back to where the user was, and Back works from there', async ({ page, phone }) => {
  await phone.install(FREE);
  await page.goto('/alarm-check');
  await phone.advanceTo(tuesday('06:30'));
  await expect(button(page, 'Test alarm')).toBeHidden();
  await button(page, 'Stop').click();
  await expect(page).toHaveURL('/alarm-check');
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/');
});

test('a draft and its open dialog wait under a ring, browser back and a whole Mission', async ({
  page,
  phone,
}) => {
  await phone.install({ ...SERIOUS, owns: 'lifetime' });
  await cell(page, '2027-03-12').click();
  await button(page, 'Add extra alarm').click();
  const label = field(page, 'Label');
  await label.fill('Half typed');
  await button(page, 'Close').click();

  await phone.advanceTo(tuesday('06:30'));
  await page.goBack();
  await expect(page.getByRole('button')).toHaveText(['Start walking']);
  await button(page, 'Start walking').click();
  await expect(page).toHaveURL('/mission');
  await page.goBack();
  await phone.walk(100);
  await button(page, 'Done').click();

  await button(page, 'Keep editing').click();
  await expect(label).toHaveValue('Half typed');
});

test('a Mission outlives its rule', async ({ page, phone }) => {
  await startMission(page, phone);
  await phone.kill();
  await phone.faults.corrupt('rules', JSON.stringify({ version: 1, data: [] }));
  await phone.open();
  await phone.advanceTo(tuesday('06:33'));
  await expect(button(page, 'Keep walking')).toBeVisible();
  expect((await phone.pending()).filter(({ kind }) => kind !== 'repeat')).toEqual([]);
});

test('a double tap on Stop does not press what lies beneath', async ({ page, phone }) => {
  await phone.install(FREE);
  await page.goto('/alarm-check');
  await phone.advanceTo(tuesday('06:30'));
  await doubleTap(button(page, 'Stop'));
  await phone.advanceTo(tuesday('06:31'));
  await expect(page).toHaveURL('/alarm-check');
  expect(await phone.delivered()).toHaveLength(1);
});

test('a double tap on Stop does not answer the next ring', async ({ page, phone }) => {
  const extras = [{ id: 'pills', date: '2027-03-02', time: '06:31', label: 'Pills', alwaysRegular: true }];
  await ring(phone, { ...SERIOUS, owns: 'lifetime', extras });
  await phone.advanceTo(tuesday('06:31'));
  await doubleTap(button(page, 'Stop'));
  await phone.open();
  await expect(button(page, 'Start walking')).toBeVisible();
  expect((await phone.status()).playing).not.toBeNull();
});

test('a double tap on "Add rule" does not press Save', async ({ page, phone }) => {
  await openRules(page, phone);
  await doubleTap(button(page, 'Add rule'));
  await phone.open();
  await expect(page).toHaveURL('/rule/new');
  expect(await phone.stored('rules')).toBeNull();
});

test('a double tap on Close goes back one screen', async ({ page, phone }) => {
  await openRules(page, phone);
  await button(page, 'Add rule').click();
  await doubleTap(button(page, 'Close'));
  await phone.open();
  await expect(page).toHaveURL('/rules');
});

for (const name of [/^Override this day$/, /^Add extra alarm$/, /From your Mon–Fri rule/]) {
  test(`a double tap on ${name} opens one editor`, async ({ page, phone }) => {
    await phone.install(PREMIUM);
    await openDay(page, '2027-03-12');
    await tapInOneGo(button(page, name), 2);
    await button(page, 'Close').click();
    await expect(page).toHaveURL('/day/2027-03-12');
  });
}

test('opening an editor dismisses the previous save confirmation', async ({ page, phone }) => {
  await openRules(page, phone);
  await button(page, 'Mon–Fri at 6:30').click();
  await expect(toast(page)).toContainText('Added.');
  await button(page, 'Add rule').click();
  await expect(heading(page, 'New rule')).toBeVisible();
  // The timeout is shorter than the toast's own duration.
  await expect(toast(page)).toBeHidden({ timeout: 500 });
});

test('a first run opens on Onboarding whatever the link', async ({ page, phone }) => {
  await phone.install({ ...MONDAY_NOON, firstRun: true });
  for (const link of ['/', '/alarm-check', '/ringing', '/nowhere']) {
    await page.goto(link);
    await expect(page).toHaveURL('/onboarding');
  }
});

test('Onboarding cannot be reached once it is done', async ({ page, phone }) => {
  await phone.install(FREE);
  await page.goto('/onboarding');
  await expect(page).toHaveURL('/');
});

test('an alarm rings over Onboarding', async ({ page, phone }) => {
  await ring(phone, { ...FREE, firstRun: true });
  await button(page, 'Stop').click();
  await expect(page).toHaveURL('/onboarding');
});

test('unreadable settings open the Calendar, not Onboarding', async ({ page, phone }) => {
  await phone.install(FREE);
  await phone.kill();
  await phone.faults.fail('storage.get');
  await phone.open();
  await expect(heading(page, 'Sunfetch')).toBeVisible();
  await expect(page).toHaveURL('/');
});
