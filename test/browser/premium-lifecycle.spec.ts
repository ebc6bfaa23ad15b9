import type { Page } from '@playwright/test';
import { DateTime } from 'luxon';

import {
  buy,
  cell,
  cellTime,
  EVERY_DAY,
  exactButton,
  expect,
  MONDAY_NOON,
  nthWeekRule,
  openPremium,
  type Phone,
  PLATFORMS,
  rotaRule,
  screen,
  test,
  weekdayRule,
} from './support';

/** Bought at noon on 1 March, a month runs out at 13:00 on 1 April. Each Premium record falls in the week after. */
const RECORDS = {
  rules: [weekdayRule(EVERY_DAY, '06:30'), nthWeekRule([1], 2, '07:15')],
  overrides: [{ date: '2027-04-04', time: '05:00' }],
  timeOff: [{ id: 'away', startDate: '2027-04-05', endDate: '2027-04-05' }],
  extras: [{ id: 'nap', date: '2027-04-07', time: '14:00' }],
};
const DATES = ['2027-04-04', '2027-04-05', '2027-04-06', '2027-04-07'];
const ALARMS = {
  premium: [['5:00'], [], ['7:15'], ['6:30', '14:00']],
  free: [['6:30'], ['6:30'], ['6:30'], ['6:30']],
};
const DAY_AFTER_EXPIRY = '2027-04-02T12:00:00-04:00';

async function ringsOn(phone: Phone, dates: string[]) {
  const rings = (await phone.pending())
    .filter(({ kind }) => kind === 'ring')
    .map(({ at }) => DateTime.fromISO(at, { zone: MONDAY_NOON.zone }));
  return dates.map((date) => rings.filter((at) => at.toISODate() === date).map((at) => at.toFormat('H:mm')));
}

/** The Calendar, which must be on show, and the phone's pending notifications. */
async function expectAlarms(page: Page, phone: Phone, tier: keyof typeof ALARMS) {
  await expect(cell(page, DATES[0])).toBeVisible();
  for (const [index, [first = 'OFF', ...extras]] of ALARMS[tier].entries()) {
    await expect(cellTime(page, DATES[index])).toHaveText(first);
    await expect(cell(page, DATES[index]).getByText('+1')).toHaveCount(extras.length);
  }
  await expect(page.getByTestId('ad-banner')).toHaveCount(tier === 'free' ? 1 : 0);
  await expect.poll(() => ringsOn(phone, DATES)).toEqual(ALARMS[tier]);
}

async function lapseNotices(phone: Phone) {
  const { deliveries } = await phone.log();
  return deliveries.filter(({ title }) => title === 'Premium has ended').map(({ body }) => body);
}

async function expectLapsed(page: Page, phone: Phone) {
  await expectAlarms(page, phone, 'free');
  expect(await lapseNotices(phone)).toEqual([expect.stringContaining('Sunday, April 4')]);
}

async function reopenAt(phone: Phone, instant: string) {
  await phone.kill();
  await phone.advanceTo(instant);
  await phone.kill();
  await phone.open();
}

async function passOnboarding(page: Page, phone: Phone) {
  for (const name of ['notifications', 'exactAlarms', 'criticalAlerts'] as const)
    await phone.setPermission(name, true);
  await expect(async () => {
    if (await exactButton(page, 'Continue').isVisible()) await exactButton(page, 'Continue').click();
    expect(await exactButton(page, 'Get started').isVisible()).toBe(true);
  }).toPass();
  await exactButton(page, 'Get started').click();
}

async function backToCalendar(page: Page) {
  await exactButton(page, 'Close').click();
  await exactButton(page, 'Back').click();
}

for (const platform of PLATFORMS) {
  const IN_MARCH = { ...MONDAY_NOON, ...RECORDS, platform };
  const IN_APRIL = { ...IN_MARCH, now: DAY_AFTER_EXPIRY };

  test.describe(platform, () => {
    test('buy, lapse and renew', async ({ page, phone }) => {
      await phone.install(IN_APRIL);
      await expectAlarms(page, phone, 'free');
      await openPremium(page);
      await buy(page, phone, 'monthly');
      await exactButton(page, 'Back').click();
      await expectAlarms(page, phone, 'premium');

      await phone.store.lapse();
      await expectLapsed(page, phone);

      await openPremium(page);
      await expect(screen(page)).toContainText(
        '1 date override, 1 extra alarm, 1 nth-week rule and 1 time-off period',
      );
      await buy(page, phone, 'annual');
      await exactButton(page, 'Back').click();
      await expectAlarms(page, phone, 'premium');
      await expect(screen(page)).not.toContainText('Premium has ended');
    });

    test('reinstall and restore', async ({ page, phone }) => {
      await phone.install({ ...IN_APRIL, owns: 'lifetime' });
      await phone.faults.fail('billing.getEntitlement');
      await phone.reinstall();
      await passOnboarding(page, phone);
      await exactButton(page, 'Settings').click();
      // Only iOS keeps its keychain.
      await expect(exactButton(page, /^Premium/)).toContainText(platform === 'ios' ? 'Lifetime' : 'Free');
      await exactButton(page, /^Restore purchases/).click();
      await expect(exactButton(page, /^Premium/)).toContainText('Lifetime');
      await exactButton(page, 'Back').click();
      expect(await phone.pending()).toEqual([]);

      await cell(page, '2027-04-04').click();
      await exactButton(page, /^Override this day/).click();
      await exactButton(page, 'Save').click();
      await exactButton(page, 'Back').click();
      await expect(cellTime(page, '2027-04-04')).toHaveText('6:30');
      await expect(page.getByTestId('ad-banner')).toHaveCount(0);
      await expect.poll(() => ringsOn(phone, DATES)).toEqual([['6:30'], [], [], []]);
    });

    test('a refund of lifetime, learned with the app closed', async ({ page, phone }) => {
      await phone.install({ ...IN_APRIL, owns: 'lifetime' });
      await phone.kill();
      await phone.store.refund();
      await phone.runBackgroundTask();
      expect(await ringsOn(phone, DATES)).toEqual(ALARMS.free);
      await phone.open();
      await expectLapsed(page, phone);
    });

    test('grace keeps Premium, and asks for a payment', async ({ page, phone }) => {
      await phone.install({ ...IN_MARCH, owns: 'monthly' });
      await phone.store.failRenewal();
      await reopenAt(phone, DAY_AFTER_EXPIRY);
      await expectAlarms(page, phone, 'premium');
      await openPremium(page);
      await expect(screen(page)).toContainText('payment method in the store before Apr 17');
      await phone.store.fixPayment();
      await expect(page.getByTestId('plan')).toContainText('Renews on May 2');
      expect(await lapseNotices(phone)).toEqual([]);
    });

    test('a plan that will not renew warns three days ahead, then ends', async ({ page, phone }) => {
      await phone.install({ ...IN_MARCH, owns: 'monthly' });
      await phone.store.cancelRenewal();
      await openPremium(page);
      await expect(page.getByTestId('plan')).toContainText('Ends on Apr 1 and will not renew');
      const warning = expect.objectContaining({
        id: 'notice|premium-ending',
        at: '2027-03-29T17:00:00.000Z',
      });
      expect(await phone.pending()).toContainEqual(warning);

      await buy(page, phone, 'monthly');
      await expect(page.getByTestId('plan')).toContainText('Renews on Apr 1');
      await expect.poll(() => phone.pending()).not.toContainEqual(warning);
      await phone.store.cancelRenewal();

      await reopenAt(phone, '2027-04-01T12:00:00-04:00');
      expect(await phone.delivered()).toContainEqual(warning);
      await expectAlarms(page, phone, 'premium');
      await phone.advanceMinutes(61);
      await expectLapsed(page, phone);
    });

    test('offline past the expiry date, Premium stays until the store answers', async ({ page, phone }) => {
      await phone.install({ ...IN_MARCH, owns: 'monthly' });
      await phone.store.cancelRenewal();
      await phone.store.setOnline(false);
      await reopenAt(phone, DAY_AFTER_EXPIRY);
      await expectAlarms(page, phone, 'premium');
      await openPremium(page);
      await expect(page.getByTestId('plan')).toContainText('Stays on until the store can be checked');
      await backToCalendar(page);

      await phone.store.setOnline(true);
      await expectLapsed(page, phone);
    });

    test('a lapsed rota rings for 14 more days', async ({ page, phone }) => {
      await phone.install({
        ...MONDAY_NOON,
        platform,
        owns: 'monthly',
        rules: [rotaRule('2027-03-01', 'DN')],
      });
      await phone.store.lapse();
      await expect(cellTime(page, '2027-03-15')).toHaveText('5:30');
      await expect(cellTime(page, '2027-03-16')).toHaveText('OFF');
      expect(await ringsOn(phone, ['2027-03-15', '2027-03-16'])).toEqual([['5:30'], []]);
      expect(await lapseNotices(phone)).toEqual([expect.stringContaining('Tuesday, March 16')]);
    });
  });
}
