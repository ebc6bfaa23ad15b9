import { expect, type Page } from '@playwright/test';

import type { Setup } from '@/dev/phone/setup';

import type { Phone } from './fixtures';
import { MON_TO_FRI, MONDAY_NOON, weekdayRule } from './records';

export const PLATFORMS = ['ios', 'android'] as const;
export const THEMES = ['light', 'dark'] as const;

export const REGULAR = { ...MONDAY_NOON, rules: [weekdayRule(MON_TO_FRI, '06:30')] };
export const SERIOUS = {
  ...MONDAY_NOON,
  rules: [weekdayRule(MON_TO_FRI, '06:30', { serious: true })],
  settings: { stepGoal: 100 },
};

/** A time on the morning after `MONDAY_NOON`. */
export const tuesday = (time: string) => new Date(`2027-03-02T${time}-05:00`).toISOString();

export const button = (page: Page, name: string) => page.locator('#app').getByRole('button', { name });
export const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

export async function ring(phone: Phone, setup: Setup) {
  await phone.install(setup);
  await phone.advanceTo(tuesday('06:30'));
}

export async function startMission(page: Page, phone: Phone, setup: Setup = SERIOUS) {
  await ring(phone, setup);
  await button(page, 'Start walking').click();
  await expect(page.getByText('Rings again in 3:00')).toBeVisible();
}

/** A link that reaches the running app, with no page load. */
export async function followLink(page: Page, path: string) {
  await page.evaluate((to) => {
    history.pushState(null, '', to);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}
