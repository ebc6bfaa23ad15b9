import type { Page } from '@playwright/test';

import type { Setup } from '@/dev/phone/setup';

import {
  buy,
  cell,
  DAILY,
  exactButton,
  expect,
  expectAccessible,
  field,
  MONDAY_NOON,
  openPremium,
  type Phone,
  premiumTitle,
  screen,
  test,
  THEMES,
  toast,
} from './support';

const PRODUCTS = [
  {
    product: 'monthly',
    label: 'Subscribe for $1.99 a month',
    terms: 'Renews every month until',
    plan: 'Monthly plan · Renews on Apr 1',
  },
  {
    product: 'annual',
    label: 'Subscribe for $11.99 a year',
    terms: 'Renews every year until',
    plan: 'Annual plan · Renews on Mar 1, 2028',
  },
  {
    product: 'lifetime',
    label: 'Pay $29.99 once',
    terms: 'Nothing renews',
    plan: 'Lifetime · Yours to keep',
  },
] as const;

const settingsRow = (page: Page) => exactButton(page, /^Premium/);

async function start(page: Page, phone: Phone, setup: Setup = {}) {
  await phone.install({ ...DAILY, ...setup });
  await openPremium(page);
}

async function tryOverride(page: Page, phone: Phone) {
  await phone.install(DAILY);
  await cell(page, '2027-03-12').click();
  await exactButton(page, /^Override this day/).click();
}

/** Keeps one of the store's calls waiting. Returns the way to let it through. */
async function slowStore(page: Page, call: 'getOffers' | 'purchase') {
  await page.evaluate((name) => {
    const { store } = (window as any).phone.system;
    const answer = store[name].bind(store);
    const released = new Promise((resolve) => Object.assign(window, { releaseStore: resolve }));
    store[name] = (product: unknown) => released.then(() => answer(product));
  }, call);
  return () => page.evaluate('releaseStore()');
}

for (const { product, label, terms, plan } of PRODUCTS) {
  test.describe(product, () => {
    test('is confirmed in the store, unlocks and goes back', async ({ page, phone }) => {
      await start(page, phone);
      await page.getByTestId(`offer-${product}`).click();
      await expect(page.getByTestId(`offer-${product}`)).toBeChecked();
      await expect(screen(page)).toContainText(terms);
      await exactButton(page, label).click();
      await exactButton(page, 'Confirm').click();

      await expect(toast(page)).toContainText('Welcome to Premium');
      await expect(settingsRow(page)).toContainText(plan);
      await exactButton(page, 'Back').click();
      await expect(cell(page, '2027-03-12')).toBeVisible();
      await expect(page.getByTestId('ad-banner')).toHaveCount(0);
    });

    test('changes nothing when cancelled, failed or offline', async ({ page, phone }) => {
      await start(page, phone);
      const read = () => Promise.all([phone.stored('entitlement'), phone.pending()]);
      const before = await read();

      await buy(page, phone, product, 'cancelled');
      await expect(screen(page)).toContainText('Purchase cancelled');
      await buy(page, phone, product, 'failed');
      await expect(page.getByRole('alert')).toContainText('The purchase failed');
      await phone.store.setOnline(false);
      await buy(page, phone, product);
      await expect(screen(page)).toContainText("You're offline");
      expect(await read()).toEqual(before);

      await phone.store.setOnline(true);
      await buy(page, phone, product);
      await expect(settingsRow(page)).toContainText(plan);
    });

    test('stays locked while pending, and unlocks on approval', async ({ page, phone }) => {
      await start(page, phone);
      await buy(page, phone, product, 'pending');
      await expect(screen(page)).toContainText('Your purchase is pending');
      await exactButton(page, 'Close').click();
      await expect(settingsRow(page)).toContainText('Free');
      await settingsRow(page).click();
      await expect(premiumTitle(page)).toBeVisible();
      await expect(screen(page)).toContainText('Your purchase is pending');

      await phone.store.approvePending();
      await expect(toast(page)).toContainText('Welcome to Premium');
      await expect(settingsRow(page)).toContainText(plan);
      await expect(screen(page)).not.toContainText('pending');
    });

    test('is restored when it is already owned', async ({ page, phone }) => {
      await start(page, phone);
      await phone.background();
      await phone.store.grant(product);
      await phone.faults.fail('billing.getEntitlement');
      await phone.open();
      await buy(page, phone, product, null);
      await expect(toast(page)).toContainText('You already own Premium');
      await expect(settingsRow(page)).toContainText(plan);
    });
  });
}

test.describe('the offers', () => {
  test("show the store's own prices, and a saving that is rounded down", async ({ page, phone }) => {
    await start(page, phone);
    await expect(page.getByRole('radio')).toHaveText([/\$1\.99/, /Save 49%.*\$11\.99/, /\$29\.99/]);
    await expect(screen(page)).toContainText('always free');
    await start(page, phone, { locale: { region: 'JP' } });
    await expect(page.getByRole('radio')).toHaveText([/￥300/, /Save 44%.*￥2,000/, /￥4,800/]);
  });

  test('lead with the benefit that was asked for, and ignore any other value', async ({ page, phone }) => {
    await phone.install(DAILY);
    for (const [feature, first] of [
      ['rota', 'Shift rotas'],
      ['timeOff', 'Time off'],
      ['constructor', 'Change any single date'],
    ]) {
      await page.goto(`/premium?feature=${feature}`);
      await expect(page.getByRole('listitem')).toHaveCount(7);
      await expect(page.getByRole('listitem').first()).toContainText(first);
    }
    await exactButton(page, 'Close').click();
    await expect(cell(page, '2027-03-12')).toBeVisible();
  });

  test('load, give up on a silent store, and come with Retry', async ({ page, phone }) => {
    await phone.install(DAILY);
    const release = await slowStore(page, 'getOffers');
    await openPremium(page);
    await expect(page.getByRole('progressbar', { name: 'Loading prices' })).toBeVisible();
    await phone.advanceMinutes(1);
    await expect(page.getByRole('alert')).toContainText("Couldn't load the prices");
    await exactButton(page, 'Retry').click();
    await expect(page.getByRole('progressbar', { name: 'Loading prices' })).toBeVisible();
    await release();
    await expect(page.getByRole('radio')).toHaveCount(3);
  });

  test('tell being offline from a store that fails', async ({ page, phone }) => {
    await phone.install(DAILY);
    await phone.store.setOnline(false);
    await phone.store.failOffers(true);
    await openPremium(page);
    await expect(screen(page)).toContainText("You're offline");
    await expect(page.getByTestId('purchase')).toHaveCount(0);
    await phone.store.setOnline(true);
    await exactButton(page, 'Retry').click();
    await expect(page.getByRole('alert')).toContainText("Couldn't load the prices");

    await phone.background();
    await phone.store.failOffers(false);
    await phone.open();
    await expect(page.getByRole('radio')).toHaveCount(3);
  });

  test('reload once Restore reaches the store again', async ({ page, phone }) => {
    await phone.install(DAILY);
    await phone.store.setOnline(false);
    await openPremium(page);
    await expect(screen(page)).toContainText("You're offline");
    await phone.store.setOnline(true);
    await exactButton(page, 'Restore purchases').click();
    await expect(page.getByRole('radio')).toHaveCount(3);
  });

  test('stay in sight with the button and its terms at every size', async ({ page, phone }) => {
    await tryOverride(page, phone);
    for (const [width, height] of [
      [390, 844],
      [320, 568],
      [360, 740],
      [375, 667],
      [1280, 1100],
    ]) {
      await page.setViewportSize({ width, height });
      for (const id of ['offer-monthly', 'offer-annual', 'offer-lifetime', 'purchase'])
        await expect(page.getByTestId(id)).toBeInViewport({ ratio: 1 });
      await expect(page.getByText('until you cancel')).toBeInViewport({ ratio: 1 });
    }
  });

  test('link to Terms and Privacy, and keep the choice meanwhile', async ({ page, phone }) => {
    await start(page, phone);
    await page.getByTestId('offer-lifetime').press('Space');
    for (const name of ['Terms', 'Privacy']) {
      await exactButton(page, name).click();
      await expect(page).toHaveURL(`/settings/${name.toLowerCase()}`);
      await exactButton(page, 'Back').click();
    }
    await expect(exactButton(page, 'Pay $29.99 once')).toBeVisible();
  });
});

test.describe('going back', () => {
  test('a double tap buys once and opens the editor that was tried', async ({ page, phone }) => {
    await tryOverride(page, phone);
    const release = await slowStore(page, 'purchase');
    await phone.store.nextResult('purchased');
    await page.getByTestId('purchase').dblclick();
    await expect(page.getByTestId('purchase')).toHaveAttribute('aria-busy', 'true');
    await expect(page.getByTestId('offer-monthly')).toBeDisabled();
    await release();
    await expect(page).toHaveURL(/override\/2027-03-12/);
    expect((await phone.log()).calls['billing.purchase']).toBe(1);
    await exactButton(page, 'Close').click();
    await expect(page).toHaveURL('/day/2027-03-12');
  });

  test('closing without buying forgets what was tried', async ({ page, phone }) => {
    await tryOverride(page, phone);
    await exactButton(page, 'Close').click();
    await expect(page).toHaveURL('/day/2027-03-12');
    await phone.store.grant('annual');
    await exactButton(page, /^Add extra alarm/).click();
    await exactButton(page, 'Save').click();
    await expect(exactButton(page, /^Override this day/)).toBeVisible();
    await expect(page).toHaveURL('/day/2027-03-12');
  });

  test('a draft is intact after the purchase', async ({ page, phone }) => {
    await phone.install(MONDAY_NOON);
    await page.goto('/extra/new?date=2027-03-12');
    await field(page, 'Label').fill('School run');
    await exactButton(page, 'Save').click();
    await buy(page, phone, 'monthly');
    await expect(field(page, 'Label')).toHaveValue('School run');
    await exactButton(page, 'Save').click();
    await expect(cell(page, '2027-03-12')).toContainText('+1');
  });

  test('an alarm over the screen keeps ringing, and the return waits for it', async ({ page, phone }) => {
    await tryOverride(page, phone);
    await buy(page, phone, 'annual', null);
    await expect(exactButton(page, 'Confirm')).toBeVisible();
    await phone.jumpToNextAlarm();
    await phone.store.closeSheet('purchased');
    await expect.poll(() => phone.stored('entitlement')).toContain('annual');
    await expect(page).toHaveURL('/ringing');
    await expect(toast(page)).toHaveCount(0);
    expect((await phone.status()).playing).not.toBeNull();

    await exactButton(page, 'Stop').click();
    await expect(page).toHaveURL(/override\/2027-03-12/);
    await expect(toast(page)).toContainText('Welcome to Premium');
  });

  test('an approval does not close the Terms that are being read', async ({ page, phone }) => {
    await tryOverride(page, phone);
    await buy(page, phone, 'annual', 'pending');
    await exactButton(page, 'Terms').click();
    await phone.store.approvePending();
    await expect(page).toHaveURL('/settings/terms');
    await exactButton(page, 'Back').click();
    await expect(page).toHaveURL(/override\/2027-03-12/);
  });

  test('an approval on another screen opens the locks there', async ({ page, phone }) => {
    await tryOverride(page, phone);
    await buy(page, phone, 'monthly', 'pending');
    await exactButton(page, 'Close').click();
    await expect(exactButton(page, /^Override this day/)).toContainText('Premium');
    await phone.store.approvePending();
    await expect(toast(page)).toContainText('Welcome to Premium');
    await expect(exactButton(page, /^Override this day/)).not.toContainText('Premium');
    await expect(page).toHaveURL('/day/2027-03-12');
  });

  for (const [outcome, words] of [
    ['purchased', 'Welcome to Premium'],
    ['failed', 'The purchase failed'],
  ] as const) {
    test(`a purchase that outlasts the screen still says it was ${outcome}`, async ({ page, phone }) => {
      await start(page, phone);
      const release = await slowStore(page, 'purchase');
      await buy(page, phone, 'lifetime', outcome);
      await exactButton(page, 'Close').click();
      await settingsRow(page).click();
      await expect(exactButton(page, 'Pay $29.99 once')).toHaveAttribute('aria-busy', 'true');
      await exactButton(page, 'Close').click();
      await expect(page).toHaveURL('/settings');
      await release();
      await expect(toast(page)).toContainText(words);
      await expect(settingsRow(page)).toContainText(outcome === 'purchased' ? 'Lifetime' : 'Free');
    });
  }
});

test.describe('restoring', () => {
  for (const route of ['/premium', '/settings']) {
    test(`${route} gives each result`, async ({ page, phone }) => {
      await phone.install(DAILY);
      await page.goto(route);
      const restore = exactButton(page, /^Restore purchases/);
      await restore.click();
      await expect(screen(page)).toContainText('Nothing to restore');
      await phone.faults.fail('billing.restore', { times: 1 });
      await restore.click();
      await expect(screen(page)).toContainText("Couldn't restore");
      await phone.store.setOnline(false);
      await restore.click();
      await expect(screen(page)).toContainText("You're offline");

      await phone.background();
      await phone.store.setOnline(true);
      await phone.store.grant('annual');
      await phone.faults.fail('billing.getEntitlement');
      await phone.open();
      await restore.click();
      await expect(page.getByText('Premium is restored')).toBeVisible();
      expect(await phone.stored('entitlement')).toContain('annual');
    });
  }

  test('a result does not outlive the state that it describes', async ({ page, phone }) => {
    await start(page, phone, { owns: 'monthly' });
    await exactButton(page, 'Restore purchases').click();
    await expect(screen(page)).toContainText('Premium is restored');
    await phone.store.lapse();
    await expect(screen(page)).toContainText('Premium ended on Mar 1');
    await expect(screen(page)).not.toContainText('Premium is restored');
  });
});

test.describe('an owner', () => {
  test('switches between monthly and annual', async ({ page, phone }) => {
    await start(page, phone, { owns: 'monthly', rules: [] });
    await expect(page.getByTestId('plan')).toContainText('Renews on Apr 1');
    await expect(page.getByRole('radio')).toHaveText([/^Annual/, /^Lifetime/]);
    await expect(page.getByTestId('purchase')).toHaveCount(0);

    await buy(page, phone, 'annual');
    await expect(page.getByTestId('plan')).toContainText('Switches to annual on Apr 1');
    await expect(screen(page)).toContainText('Your plan is updated');
    await phone.advanceTo('2027-04-02T12:00:00-04:00');
    await expect(page.getByTestId('plan')).toContainText('Annual plan');
    await buy(page, phone, 'monthly');
    await expect(page.getByTestId('plan')).toContainText('Switches to monthly on Apr 1, 2028');
  });

  test('who buys lifetime is told to cancel the plan, until they have', async ({ page, phone }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await start(page, phone, { owns: 'annual' });
    await exactButton(page, 'Privacy').scrollIntoViewIfNeeded();
    await page.getByTestId('offer-lifetime').click();
    await expect(screen(page)).toContainText('It does not end your annual plan');
    await buy(page, phone, 'lifetime');
    await expect(page.getByTestId('plan')).toContainText('Lifetime');
    await expect(page.getByText('Your annual plan is still running', { exact: true })).toBeInViewport();
    await expect(page.getByRole('radio')).toHaveCount(0);

    await exactButton(page, /^Manage subscription/).click();
    await exactButton(page, 'Cancel subscription').click();
    await exactButton(page, 'Done').click();
    await expect(screen(page)).not.toContainText('annual plan');
    await expect(exactButton(page, /^Manage subscription/)).toHaveCount(0);
  });

  test('is told when the store cannot be opened', async ({ page, phone }) => {
    await start(page, phone, { owns: 'annual' });
    await phone.faults.fail('billing.manageSubscription');
    await exactButton(page, /^Manage subscription/).click();
    await expect(page.getByRole('alert')).toContainText("Couldn't open the store");
  });
});

test('with no billing, purchases are unavailable and nothing is granted', async ({ page, phone }) => {
  await start(page, phone, { conditions: { billing: false } });
  await expect(screen(page)).toContainText('Purchases are unavailable');
  await expect(page.getByTestId('purchase')).toHaveCount(0);
  await exactButton(page, 'Go back').click();
  await expect(settingsRow(page)).toContainText('Free');
  await expect(screen(page)).toContainText('Not available in this version');
});

for (const colorScheme of THEMES) {
  test.describe(`in the ${colorScheme} theme`, () => {
    test.use({ colorScheme });

    test('the offers and their messages are accessible', async ({ page, phone }) => {
      await phone.install(DAILY);
      const release = await slowStore(page, 'getOffers');
      await cell(page, '2027-03-12').click();
      await exactButton(page, /^Override this day/).click();
      await expect(premiumTitle(page)).toBeVisible();
      await expectAccessible(page);
      await release();
      for (const outcome of ['failed', 'pending'] as const) {
        await buy(page, phone, 'annual', outcome);
        await expect(screen(page)).toContainText(outcome);
        await expectAccessible(page);
      }
    });

    test('grace, a lapse and no billing are accessible', async ({ page, phone }) => {
      await start(page, phone, { owns: 'monthly' });
      await phone.store.enterGrace();
      await expectAccessible(page);
      await phone.store.lapse();
      await expectAccessible(page);
      await start(page, phone, { conditions: { billing: false } });
      await expectAccessible(page);
    });
  });
}
