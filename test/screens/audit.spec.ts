import type { Page } from '@playwright/test';

import { TOUCH_TARGET } from '@/constants/scales';
import { expect, expectAccessible, test } from '@/test/browser/support';

import { CATALOGUE } from './catalogue';
import { enterState, switchToDarkTheme } from './screen-state';
import { VIEWPORTS } from './viewports';

const CONTROL_SELECTOR =
  'button, input, a, [role=button], [role=switch], [role=radio], [role=checkbox], [role=link]';
const TEXT_SELECTOR = '[dir=auto]';
/** Twelve 44 pt targets do not fit the 24-hour dial's inner ring. The dial selects the hour nearest a touch. */
const INNER_DIAL_SELECTOR = '[aria-label="Hour dial"] > button:nth-of-type(n + 13)';

/** Returns the bounds, in whole points, of each match of `selector` on the top screen or overlay. */
function measureElements(page: Page, selector: string) {
  return page
    .locator(`#app :is(${selector}):not([aria-hidden=true] *, [inert] *):visible`)
    .evaluateAll((elements) =>
      elements.map((element) => {
        const { left, right, width, height } = element.getBoundingClientRect();
        return {
          name: element.ariaLabel ?? element.textContent,
          left: Math.round(left),
          right: Math.round(right),
          shorterSide: Math.round(Math.min(width, height)),
        };
      }),
    );
}

async function expectNoHorizontalOverflow(page: Page) {
  const elements = await measureElements(page, `${CONTROL_SELECTOR}, ${TEXT_SELECTOR}`);
  expect(elements).not.toEqual([]);
  const overflowing = elements.filter(({ left, right }) => left < 0 || right > VIEWPORTS.small.width);
  expect.soft(overflowing, 'elements outside the viewport').toEqual([]);
}

async function expectMinimumTargetSize(page: Page) {
  const controls = await measureElements(page, `:is(${CONTROL_SELECTOR}):not(${INNER_DIAL_SELECTOR})`);
  const undersized = controls.filter(({ shorterSide }) => shorterSide < TOUCH_TARGET);
  expect.soft(undersized, `controls smaller than ${TOUCH_TARGET} pt`).toEqual([]);
}

test.use({ viewport: VIEWPORTS.small });

// Entering a state costs more than checking it, so each state's checks share one test.
for (const [name, state] of Object.entries(CATALOGUE)) {
  test(`${name} is accessible on a small phone`, async ({ page, phone, consoleErrors }) => {
    await enterState(state, { page, phone, consoleErrors });

    await expectNoHorizontalOverflow(page);
    await expectMinimumTargetSize(page);
    await test.step('axe, light theme', () => expectAccessible(page));
    await switchToDarkTheme(page);
    await test.step('axe, dark theme', () => expectAccessible(page));
  });
}
