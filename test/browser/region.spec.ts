import {
  cell,
  cellTime,
  expect,
  expectAccessible,
  expectTitle,
  holidayRule,
  MON_TO_FRI,
  MONDAY_NOON,
  PLATFORMS,
  row,
  searchRegions,
  tapThrough,
  test,
  THEMES,
  toast,
  weekdayRule,
} from './support';

const TO_PICKER = ['Settings', 'Holiday region'];

for (const platform of PLATFORMS) {
  test(`${platform}: a new region is previewed, then moves the next alarm and says so`, async ({
    page,
    phone,
  }) => {
    const nextRing = () =>
      expect.poll(async () => (await phone.pending()).find(({ kind }) => kind === 'ring')?.at);
    const rules = [weekdayRule(MON_TO_FRI, '06:30'), holidayRule(null)];
    await phone.install({ ...MONDAY_NOON, now: '2027-03-25T12:00:00-04:00', platform, rules });
    await tapThrough(page, ...TO_PICKER);
    await expect(row(page, 'United States')).toContainText('In use');

    await searchRegions(page, 'bavaria');
    await tapThrough(page, 'Bavaria');
    await expect(page.getByRole('dialog')).toContainText(/Good Friday.*Mar 26.*Easter Monday.*Mar 29/);
    await nextRing().toBe('2027-03-26T10:30:00.000Z');

    await tapThrough(page, 'Use this region');
    await expect(toast(page)).toContainText('Region set to Bavaria. Next alarm Tuesday at 6:30');
    await expect(row(page, 'Holiday region')).toContainText('Bavaria, Germany');
    await nextRing().toBe('2027-03-30T10:30:00.000Z');
    await tapThrough(page, 'Back');
    await expect(cellTime(page, '2027-03-26')).toHaveText('OFF');
  });
}

test.describe('the picker', () => {
  test.beforeEach(async ({ page, phone }) => {
    await phone.install(MONDAY_NOON);
    await tapThrough(page, ...TO_PICKER);
  });

  test('ignores case, accents and stray spaces', async ({ page }) => {
    for (const [typed, name] of [
      ['  COTE d’ivoire ', 'Côte d'],
      ['aland', 'Åland Islands'],
      ['MÉXICO', 'Mexico'],
    ] as const) {
      await searchRegions(page, typed);
      await expect(row(page, name)).toBeVisible();
      await expect(page.getByText('1 region found')).toBeVisible();
    }
  });

  test('says when nothing matches, with a way back', async ({ page }) => {
    await searchRegions(page, 'Narnia (.*');
    await expect(page.getByText('No region by that name')).toBeVisible();
    await tapThrough(page, 'Show all regions');
    await expect(page.getByRole('textbox')).toBeEmpty();
    await expect(row(page, 'Andorra')).toBeVisible();
  });

  test('says when a region is incomplete, and looking changes nothing', async ({ page }) => {
    await searchRegions(page, 'india');
    await expect(row(page, 'India')).toContainText('Incomplete');
    await tapThrough(page, 'India');
    await expect(page.getByRole('dialog')).toContainText('Some holidays are missing');
    await tapThrough(page, 'Close', 'Back');
    await expect(row(page, 'Holiday region')).toContainText('United States');
  });

  test('draws its last rows only when they are scrolled to', async ({ page }) => {
    await row(page, 'Andorra').hover();
    await expect(row(page, 'Venezuela')).toHaveCount(0);
    await expect(async () => {
      await page.mouse.wheel(0, 3000);
      await expect(row(page, 'Venezuela')).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [100] });
  });

  test('stays open when the choice cannot be saved', async ({ page, phone }) => {
    await phone.faults.fail('storage.set');
    await tapThrough(page, 'Andorra', 'Use this region');
    await expect(toast(page)).toContainText("That wasn't saved");
    await expectTitle(page, 'Holiday region');
    await expect(row(page, 'United States')).toContainText('In use');
  });

  for (const colorScheme of THEMES) {
    test(`is accessible in the ${colorScheme} theme`, async ({ page }) => {
      await page.emulateMedia({ colorScheme });
      for (const typed of ['', 'narnia', 'india']) {
        await searchRegions(page, typed);
        await expectAccessible(page);
      }
      await tapThrough(page, 'India');
      await expectAccessible(page);
    });
  }
});

test('someone whose province has no list can give up another’s holidays', async ({ page, phone }) => {
  await phone.install({ ...MONDAY_NOON, settings: { region: 'CA-ON' } });
  await expect(cell(page, '2027-03-26')).toHaveAccessibleName(/holiday/);
  await tapThrough(page, ...TO_PICKER, 'Canada', 'Use this region');
  await expectTitle(page, 'Settings');
  await tapThrough(page, 'Back');
  await expect(cell(page, '2027-03-26')).toBeVisible();
  await expect(cell(page, '2027-03-26')).not.toHaveAccessibleName(/holiday/);
});
