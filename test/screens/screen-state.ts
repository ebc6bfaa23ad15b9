import type { Page } from '@playwright/test';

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

/** Waits until no element moves and no finite animation runs. Requires reduced motion, which stops the loops. */
export async function waitForStableLayout(page: Page) {
  await page.evaluate(async (requiredFrameCount) => {
    function serializeLayout() {
      // A spinner rotates even with reduced motion.
      const elements = document.querySelectorAll('#app div:not([role=progressbar] *)');
      return JSON.stringify([...elements].map((element) => element.getBoundingClientRect()));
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
