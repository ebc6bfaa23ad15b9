import { test as base, expect, type Page } from '@playwright/test';

import type { PhoneControls } from '@/dev/phone/controls';

type Remote<T> = {
  [K in keyof T]: T[K] extends (...args: infer A) => infer R
    ? (...args: A) => Promise<Awaited<R>>
    : Remote<T[K]>;
};

/** `window.phone`, called from a test. Every call is awaited. */
export type Phone = Remote<PhoneControls>;

async function callPhone(page: Page, path: string[], args: unknown[]) {
  if (page.url() === 'about:blank') await page.goto('/');
  return page.evaluate(
    async ([names, values]) => {
      while (!('phone' in window)) await new Promise(requestAnimationFrame);
      return names.reduce((owner: any, name) => owner[name], window)(...values);
    },
    [path, args] as const,
  );
}

function remote(page: Page, path: string[]): unknown {
  return new Proxy(() => {}, {
    // With a `then`, awaiting the proxy itself would call it.
    get: (_, name) =>
      typeof name === 'string' && name !== 'then' ? remote(page, [...path, name]) : undefined,
    apply: (_, __, args) => callPhone(page, path, args),
  });
}

const DISABLED_FEATURES = [
  // Chromium loads two hidden pages for each test's address bar, at over half the cost of loading the app.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // The switch replaces Playwright's own, so those that keep a run steady and off the network are repeated.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export const test = base.extend<{ phone: Phone; consoleErrors: string[] }>({
  launchOptions: [
    ({ launchOptions }, provide) =>
      provide({
        ...launchOptions,
        args: [...(launchOptions.args ?? []), `--disable-features=${DISABLED_FEATURES}`],
      }),
    { scope: 'worker' },
  ],

  phone: ({ page }, provide) => provide(remote(page, ['phone']) as Phone),

  /** A test that expects an error takes it out of this list. */
  consoleErrors: [
    async ({ page }, provide) => {
      const errors: string[] = [];
      page.on(
        'console',
        (message) =>
          message.type() === 'error' && errors.push(`${message.text()} (${message.location().url})`),
      );
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      await provide(errors);
      expect(errors, 'console and page errors').toEqual([]);
    },
    { auto: true },
  ],
});
