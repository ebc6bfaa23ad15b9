import type { Page } from '@playwright/test';

import type { Scheme } from '@/constants/colors';
import { SPACE } from '@/constants/scales';
import { test } from '@/test/browser/support';

import { CATALOGUE } from './catalogue';
import { enterState, switchToDarkTheme, waitForStableLayout } from './screen-state';
import { VIEWPORTS } from './viewports';

const OUTPUT_DIRECTORY = 'screenshots';

const README_SAFE_AREA = { top: 24, bottom: 16 };
const README_STATES = [
  ['calendar-premium', 'light'],
  ['rules-premium', 'light'],
  ['calendar-rota-three-shifts', 'dark'],
  ['mission-050', 'dark'],
  ['premium-offers', 'light'],
] as const;

/** Scrolls the top dialog, or the screen if none is open. Returns the scroll range in points. */
function scrollToEdge(page: Page, edge: 'top' | 'bottom') {
  const container = page.locator('#app, #app [role=dialog]').last();
  return container.evaluate((root, targetEdge) => {
    let scrollRange = 0;
    for (const element of root.querySelectorAll('div')) {
      if (getComputedStyle(element).overflowY !== 'auto') continue;
      element.scrollTop = targetEdge === 'top' ? 0 : element.scrollHeight;
      scrollRange = Math.max(scrollRange, element.scrollHeight - element.clientHeight);
    }
    return scrollRange;
  }, edge);
}

/** Writes `basePath`.png, and `basePath`.scrolled.png if more than the bottom padding overflows. */
async function saveScreenshots(page: Page, basePath: string) {
  await scrollToEdge(page, 'top');
  await waitForStableLayout(page);
  await page.screenshot({ path: `${basePath}.png` });

  const scrollRange = await scrollToEdge(page, 'bottom');
  if (scrollRange <= SPACE.lg) return;
  await waitForStableLayout(page);
  await page.screenshot({ path: `${basePath}.scrolled.png` });
}

async function captureViewports(page: Page, stateName: string, scheme: Scheme) {
  for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
    await page.setViewportSize(viewport);
    await saveScreenshots(page, `${OUTPUT_DIRECTORY}/${viewportName}-${scheme}/${stateName}`);
  }
}

for (const [name, state] of Object.entries(CATALOGUE)) {
  test(name, async ({ page, phone, consoleErrors }) => {
    await enterState(state, { page, phone, consoleErrors });
    await captureViewports(page, name, 'light');
    await switchToDarkTheme(page);
    await captureViewports(page, name, 'dark');
  });
}

test('readme', async ({ page, phone, consoleErrors }) => {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: README_SAFE_AREA });

  const images: string[] = [];
  for (const [name, colorScheme] of README_STATES) {
    await page.emulateMedia({ colorScheme });
    await enterState(CATALOGUE[name], { page, phone, consoleErrors });
    const base64 = (await page.screenshot()).toString('base64');
    images.push(`<img src="data:image/png;base64,${base64}">`);
  }

  await page.goto('about:blank');
  await page.setContent(`
    <style>
      main { display: flex; gap: 20px; width: max-content; padding: 20px; background: #c9c8d8 }
      img { border-radius: 28px }
    </style>
    <main>${images.join('')}</main>`);
  await page.getByRole('main').screenshot({ path: `${OUTPUT_DIRECTORY}/readme.png` });
});
