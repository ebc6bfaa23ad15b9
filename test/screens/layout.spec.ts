import { cell, exactButton, expect, expectTitle, FREE, test, textOnTop } from '@/test/browser/support';

import { CATALOGUE } from './catalogue';
import { enterState } from './screen-state';
import { VIEWPORTS } from './viewports';

test.use({ viewport: VIEWPORTS.small });

test('a divider marks only the edge that clips content', async ({ page, phone, consoleErrors }) => {
  await enterState(CATALOGUE['rule-new'], { page, phone, consoleErrors });
  const dividers = page.getByTestId(/-divider$/).filter({ visible: true });
  await expect(dividers).toHaveAttribute('data-testid', 'bottom-divider');

  await page.getByRole('checkbox', { name: 'Monday' }).press('End');

  await expect(dividers.last()).toHaveAttribute('data-testid', 'top-divider');
});

test('Day Detail abbreviates its title on a small phone', async ({ page, phone }) => {
  await phone.install(FREE);

  await cell(page, '2027-03-24').click();

  await expectTitle(page, 'Wed, Mar 24');
});

test('a stepper fits on one line on a small phone', async ({ page, phone, consoleErrors }) => {
  await enterState(CATALOGUE['settings-free'], { page, phone, consoleErrors });

  const labelBounds = (await textOnTop(page, 'Repeat interval').boundingBox())!;
  const buttonBounds = (await exactButton(page, 'Decrease Repeat interval').boundingBox())!;

  expect(labelBounds.x + labelBounds.width).toBeLessThanOrEqual(buttonBounds.x);
});

test("the Calendar's cells use a tablet's width", async ({ page, phone }) => {
  await page.setViewportSize(VIEWPORTS.tablet);
  await phone.install(FREE);

  const cellBounds = (await cell(page, '2027-03-24').boundingBox())!;

  expect(cellBounds.width).toBeGreaterThan(100);
});

test('the legend lists shifts by alarm time', async ({ page, phone, consoleErrors }) => {
  await enterState(CATALOGUE['calendar-rota-three-shifts'], { page, phone, consoleErrors });

  await expect(page.getByTestId('legend')).toHaveText(/Day.*Evening.*Night/);
});

test('the Calendar hides its empty state while data is unreadable', async ({
  page,
  phone,
  consoleErrors,
}) => {
  await enterState(CATALOGUE['calendar-unreadable-data'], { page, phone, consoleErrors });

  await expect(page.getByTestId('next-alarm')).toBeHidden();
});
