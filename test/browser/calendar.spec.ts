import type { Locator, Page } from '@playwright/test';

import {
  button,
  cell,
  cellTime,
  EVERY_DAY,
  expect,
  expectAccessible,
  holidayRule,
  MON_TO_FRI,
  MONDAY_NOON,
  rotaRule,
  swipe,
  test,
  THEMES,
  weekdayRule,
  WHOLE_WEEK,
} from './support';

const WEEK = { ...MONDAY_NOON, rules: WHOLE_WEEK };
/** A month of six weeks, with holidays on the 1st and the 18th. */
const JANUARY = { ...WEEK, now: '2027-01-07T21:18:00-05:00' };
const EVERY_MARK = {
  ...JANUARY,
  owns: 'lifetime' as const,
  rules: [...WEEK.rules, holidayRule(null), rotaRule('2027-01-24', 'DDNNOO')],
  overrides: [{ date: '2027-01-12', time: '05:00', serious: true }],
  extras: [{ id: 'nap', weekdays: [2], time: '14:00', label: 'Nap' }],
};

const boxOf = async (target: Locator) => (await target.boundingBox())!;
const groundOf = (target: Locator) =>
  target.evaluate((element) => getComputedStyle(element.firstElementChild!).backgroundColor);

async function expectMonth(page: Page, name: string) {
  await expect(page.getByRole('heading', { name })).toBeVisible();
  // Seven days in a row cover every column, so all are in view only once the month has come to rest.
  for (const day of [0, 1, 2, 3, 4, 5, 6])
    await expect(page.getByTestId(/^day-\d/).nth(day)).toBeInViewport({ ratio: 0.99 });
}

test.describe('changing month', () => {
  for (const by of ['touch', 'mouse'] as const) {
    test(`acceptance check 3: a swipe by ${by} shows the next month's times, and presses no cell`, async ({
      page,
      phone,
    }) => {
      await phone.install(WEEK);
      await swipe(cell(page, '2027-03-17'), 'left', by);
      await expectMonth(page, 'April 2027');
      const fromThursday = Array.from({ length: 30 }, (_, day) =>
        [2, 3].includes(day % 7) ? '8:00' : '6:30',
      );
      await expect(page.getByTestId(/^day-time-/)).toHaveText(fromThursday);
      await expect(page).toHaveURL('/');

      await swipe(cell(page, '2027-04-14'), 'right', by);
      await expectMonth(page, 'March 2027');
      await cell(page, '2027-03-17').click();
      await expect(page).toHaveURL('/day/2027-03-17');
    });
  }

  test('the month follows the finger, and springs back from a short drag', async ({ page, phone }) => {
    await phone.install(WEEK);
    const day = cell(page, '2027-03-17');
    const { x, y } = await boxOf(day);
    const moved = async () => Math.round((await boxOf(day)).x - x);
    await page.mouse.move(x + 20, y + 20);
    await page.mouse.down();
    await page.mouse.move(x - 100, y + 20, { steps: 30 });
    await expect.poll(moved).toBeLessThan(-90);
    await page.mouse.move(x, y + 20, { steps: 100 });
    await page.mouse.up();
    await expect.poll(moved).toBeCloseTo(0);
    await expect(page).toHaveURL('/');
  });

  test('the arrows and Today work by keyboard, and only the month on show takes the focus', async ({
    page,
    phone,
  }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await phone.install(WEEK);
    for (let turn = 0; turn < 3; turn++) await button(page, 'Previous month').press('Enter');
    await expectMonth(page, 'December 2026');
    await button(page, 'Today').press('Enter');
    await expectMonth(page, 'March 2027');
    await button(page, 'Next month').press('Enter');
    await page.keyboard.press('Tab');
    await expect(cell(page, '2027-04-01')).toBeFocused();
    await page.keyboard.press('Enter');
    await expect(page).toHaveURL('/day/2027-04-01');
    await button(page, 'Back').click();
    await expectMonth(page, 'April 2027');
  });

  test('today moves at midnight, and takes the month with it', async ({ page, phone }) => {
    await phone.install({ ...WEEK, now: '2027-03-31T23:59:00-04:00' });
    await expect(cell(page, '2027-03-31')).toHaveAccessibleName(/current date/);
    await phone.advanceMinutes(1);
    await expectMonth(page, 'April 2027');
    await expect(cell(page, '2027-04-01')).toHaveAccessibleName(/current date/);
  });

  test('the calendar ends in December 2099', async ({ page, phone }) => {
    await phone.install({ ...WEEK, now: '2099-12-01T12:00:00-05:00' });
    await expect(button(page, 'Next month')).toBeDisabled();
    await swipe(cell(page, '2099-12-16'), 'left');
    await expectMonth(page, 'December 2099');
  });
});

test.describe('cells', () => {
  test('with no rules every day is OFF, and the card leads to Rules', async ({ page, phone }) => {
    await phone.install(MONDAY_NOON);
    await expect(page.getByTestId(/^day-time-/)).toHaveText(Array(31).fill('OFF'));
    await button(page, 'Create your weekly rule').click();
    await expect(page).toHaveURL('/rules');
  });

  test('each mark is drawn, and said in words', async ({ page, phone }) => {
    await phone.install(EVERY_MARK);
    const [holiday, override, night] = ['18', '12', '27'].map((day) => cell(page, `2027-01-${day}`));
    await expect(holiday).toHaveAccessibleName('Monday 18 January, holiday, alarm off');
    expect(await groundOf(holiday)).toBe('rgb(255, 224, 229)');
    await expect(override).toHaveAccessibleName(
      'Tuesday 12 January, alarm 5:00, override, Serious, 1 extra alarm',
    );
    await expect(override).toContainText('+1');
    await expect(night).toHaveAccessibleName('Wednesday 27 January, Night shift, alarm 17:30');
    await expect(night.getByText('N', { exact: true })).toBeVisible();
    await expect(page.getByTestId('legend')).toHaveText(/Day.*Night.*Serious.*Holiday.*Override.*Extra/);
  });

  test('the paw is hollow once the uses run out', async ({ page, phone }) => {
    await phone.install({ ...WEEK, rules: [weekdayRule(EVERY_DAY, '06:30', { serious: true })] });
    await expect(cell(page, '2027-03-05').locator('path')).toHaveAttribute('fill', /^#/);
    await expect(cell(page, '2027-03-06').locator('path')).toHaveAttribute('fill', 'none');
    await expect(page.getByTestId('legend')).toContainText('Rings as regular');
    await expect(page.getByTestId('next-alarm')).toContainText('Serious');
  });

  test('weeks start on the chosen day', async ({ page, phone }) => {
    await phone.install({ ...WEEK, settings: { firstWeekday: 1 } });
    const [monday, sunday] = [await boxOf(cell(page, '2027-03-01')), await boxOf(cell(page, '2027-03-07'))];
    expect(sunday.y).toBe(monday.y);
    expect((await boxOf(page.getByText('Sun', { exact: true }))).x).toBeCloseTo(sunday.x, 0);
  });
});

test.describe('the next-alarm card', () => {
  test('counts down, and opens its day', async ({ page, phone }) => {
    await phone.install({ ...JANUARY, hour12: true });
    await expect(page.getByTestId('next-alarm')).toHaveText(/tomorrow.*6:30 AM.*in 9 h 12 min$/);
    await phone.advanceMinutes(1);
    await button(page, 'Next alarm Fri, Jan 8 at 6:30 AM, in 9 h 11 min').click();
    await expect(page).toHaveURL('/day/2027-01-08');
  });

  test('says when no alarm is coming', async ({ page, phone }) => {
    await phone.install({ ...WEEK, rules: [weekdayRule(MON_TO_FRI, '06:30', { enabled: false })] });
    await expect(page.getByTestId('next-alarm')).toContainText('No alarm coming up');
    await expect(button(page, 'Create your weekly rule')).toBeHidden();
  });

  test('shows a snooze, and stops it', async ({ page, phone }) => {
    await phone.install(WEEK);
    await phone.jumpToNextAlarm();
    await button(page, 'Snooze').click();
    const card = page.getByTestId('next-alarm');
    await expect(card).toHaveText(/Snoozed until.*6:35.*in 5 min/);
    await card.getByRole('button', { name: 'Stop' }).click();
    await expect(card).toContainText('Next alarm · tomorrow');
    await phone.advanceMinutes(6);
    expect((await phone.status()).playing).toBeNull();
  });

  test('"I\'m already up" skips one ring, and can be undone after a restart', async ({ page, phone }) => {
    await phone.install({ ...WEEK, now: '2027-03-02T05:00:00-05:00' });
    const firstRing = async () => (await phone.pending()).find(({ kind }) => kind === 'ring')?.at;
    await button(page, "I'm already up").dblclick();
    await expect(cell(page, '2027-03-02')).toHaveAccessibleName(/alarm 6:30 skipped/);
    await expect(cellTime(page, '2027-03-02')).toHaveCSS('text-decoration-line', 'line-through');
    await expect.poll(firstRing).toBe('2027-03-03T11:30:00.000Z');

    await phone.kill();
    await phone.open();
    await button(page, 'Undo').click();
    await expect(cellTime(page, '2027-03-02')).toHaveCSS('text-decoration-line', 'none');
    await expect.poll(firstRing).toBe('2027-03-02T11:30:00.000Z');
  });

  test('a double tap on "I\'m already up" leaves the alarm after it alone', async ({ page, phone }) => {
    const extras = [{ id: 'bus', date: '2027-03-02', time: '07:00', label: '' }];
    await phone.install({ ...WEEK, now: '2027-03-02T05:00:00-05:00', owns: 'annual', extras });
    await button(page, "I'm already up").dblclick({ delay: 60 });
    await expect(page.getByTestId('next-alarm')).toHaveText(/7:00.*in 2 h6:30 skipped/);
  });
});

test.describe('the banner', () => {
  test('shows for free users only', async ({ page, phone }) => {
    await phone.install(WEEK);
    await expect(page.getByTestId('ad-banner')).toBeVisible();
    await phone.store.grant('monthly');
    await expect(page.getByTestId('ad-banner')).toHaveCount(0);
  });

  test('gives its space to the month when it fails', async ({ page, phone }) => {
    await phone.install({ ...WEEK, conditions: { adsFail: true } });
    await expect(page.getByTestId('ad-banner')).toHaveCount(0);
    const { y, height } = await boxOf(page.getByTestId('legend'));
    expect(y + height).toBeCloseTo(844, 0);
  });
});

test.describe('layout', () => {
  const SAFE_AREAS = 47 + 34;
  for (const [width, height, warned] of [
    [390, 844 - SAFE_AREAS, true],
    [320, 568, false],
  ] as const) {
    test(`six weeks and the banner fit in ${width}×${height}${warned ? ', with a warning' : ''}`, async ({
      page,
      phone,
    }) => {
      await page.setViewportSize({ width, height });
      await phone.install(JANUARY);
      await phone.setPermission('notifications', !warned);
      await expect(page.getByTestId('legend')).toBeInViewport({ ratio: 0.99 });
      await expect(page.getByTestId('ad-banner')).toBeInViewport({ ratio: 0.99 });
      const box = await boxOf(cell(page, '2027-01-31'));
      expect(Math.min(box.width, box.height)).toBeGreaterThanOrEqual(44);
    });
  }

  test('on a small phone the longest times fit, and cells stop shrinking at 44 pt', async ({
    page,
    phone,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await phone.install({
      ...WEEK,
      hour12: true,
      rules: [weekdayRule([2], '00:15'), weekdayRule([3], '22:30')],
    });
    await phone.setPermission('notifications', false);
    for (const [date, text] of [
      ['2027-03-02', '12:15a'],
      ['2027-03-03', '10:30p'],
    ]) {
      await expect(cellTime(page, date)).toHaveText(text);
      const { width, height } = await boxOf(cellTime(page, date));
      expect([width <= 40, height < 24]).toEqual([true, true]);
      expect(await boxOf(cell(page, date))).toMatchObject({ width: 44, height: 44 });
    }
    await cell(page, '2027-03-31').click();
    await expect(page).toHaveURL('/day/2027-03-31');
  });
});

for (const name of ['Rules', 'Settings']) {
  test(`the header leads to ${name}`, async ({ page, phone }) => {
    await phone.install(WEEK);
    await button(page, name).click();
    await expect(page).toHaveURL(`/${name.toLowerCase()}`);
  });
}

for (const colorScheme of THEMES) {
  test(`the Calendar is accessible in ${colorScheme}`, async ({ page, phone }) => {
    await page.emulateMedia({ colorScheme });
    await phone.install(MONDAY_NOON);
    await expectAccessible(page);
    await phone.install({ ...EVERY_MARK, now: '2027-01-18T12:00:00-05:00' });
    await expectAccessible(page);
    await phone.install({ ...EVERY_MARK, now: '2027-01-25T04:00:00-05:00' });
    await button(page, "I'm already up").click();
    await expectAccessible(page);
  });
}
