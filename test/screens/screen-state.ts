import type { Page } from '@playwright/test';

import { COLORS } from '@/constants/colors';
import type { Setup } from '@/dev/phone/setup';
import { expect, type Phone } from '@/test/browser/support';

import { pressControl, type Step } from './steps';

export interface ScreenState {
  setup: Setup;
  steps?: Step[];
  /** Visible text or an accessible label that identifies the state. */
  expectedText: string;
  /** Part of the one console error that `steps` cause. */
  expectedError?: string;
}

export type Catalogue = Record<string, ScreenState>;

interface Fixtures {
  page: Page;
  phone: Phone;
  consoleErrors: string[];
}

const STABLE_FRAME_COUNT = 3;
const THEME_TIMEOUT_MS = 2000;

/** Waits until no element moves or fades. Requires reduced motion, which stops the loops. */
export async function waitForStableLayout(page: Page) {
  await page.evaluate(async (requiredFrameCount) => {
    function serializeLayout() {
      // A spinner rotates even with reduced motion.
      const elements = document.querySelectorAll('#app div:not([role=progressbar] *)');
      // Reanimated fades the scene through inline styles, which `getAnimations` does not list.
      return JSON.stringify(
        [...elements].map((element) => [element.getBoundingClientRect(), element.style.cssText]),
      );
    }

    function isRunningFiniteAnimation({ playState, effect }: Animation) {
      return playState === 'running' && effect?.getTiming().iterations !== Infinity;
    }

    let previousLayout = '';
    let stableFrameCount = 0;
    while (stableFrameCount < requiredFrameCount) {
      await new Promise(requestAnimationFrame);
      const layout = serializeLayout();
      const isStable = layout === previousLayout && !document.getAnimations().some(isRunningFiniteAnimation);
      stableFrameCount = isStable ? stableFrameCount + 1 : 0;
      previousLayout = layout;
    }
  }, STABLE_FRAME_COUNT);
}

/** Converts "#RRGGBB" to the notation of computed styles. */
function toRgbString(hexColor: string) {
  const channels = [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16));
  return `rgb(${channels.join(', ')})`;
}

function hasDarkSurface(page: Page) {
  return page
    .locator('#app :is(div, main)')
    .evaluateAll(
      (elements, color) => elements.some((element) => getComputedStyle(element).backgroundColor === color),
      toRgbString(COLORS.dark.surface),
    );
}

/** Changes the system theme from light to dark, and waits until the app has applied it. */
export async function switchToDarkTheme(page: Page) {
  // Chromium drops a media query's change event if a render reads the query first, hence the retry.
  await expect(async () => {
    await page.emulateMedia({ colorScheme: 'light' });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.emulateMedia({ colorScheme: 'dark' });
    await expect.poll(() => hasDarkSurface(page), { timeout: THEME_TIMEOUT_MS }).toBe(true);
  }).toPass();
  await waitForStableLayout(page);
}

export async function enterState(state: ScreenState, { page, phone, consoleErrors }: Fixtures) {
  const { setup, steps = [], expectedText, expectedError } = state;
  await phone.install(setup);
  for (const step of steps) {
    const runStep = typeof step === 'string' ? pressControl('button', step) : step;
    await runStep(phone, page);
  }

  const matches = page.getByText(expectedText).or(page.getByLabel(expectedText));
  await expect(matches.filter({ visible: true }).first()).toBeVisible();
  if (expectedError) expect(consoleErrors.splice(0)).toEqual([expect.stringContaining(expectedError)]);
  await waitForStableLayout(page);
}
