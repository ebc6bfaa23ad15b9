import { expect, type Page } from '@playwright/test';

import type { Phone } from './fixtures';
import { MON_TO_FRI, MONDAY_NOON, weekdayRule } from './records';

export const WEEKDAYS = weekdayRule(MON_TO_FRI, '06:30');
export const FREE = { ...MONDAY_NOON, rules: [WEEKDAYS] };
export const PREMIUM = { ...FREE, owns: 'annual' as const };

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
export const dialogButton = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name });
export const cellTime = (page: Page, date: string) => page.getByTestId(`day-time-${date}`);

/** Screens beneath the top one stay in the page. */
export const onTop = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });
export const cards = (page: Page) => onTop(page, 'time-card');

/** From the Calendar, with the date's month on show. */
export async function openDay(page: Page, date: string) {
  await page.getByTestId(`day-${date}`).click();
  await expect(page).toHaveURL(`/day/${date}`);
}

export const back = (page: Page) => page.getByRole('button', { name: 'Back', exact: true }).click();

export async function typeTime(page: Page, text: string) {
  await button(page, 'Type the time').click();
  await page.getByRole('textbox', { name: 'Time' }).fill(text);
}

/** On the Premium screen. */
export async function buyPremium(page: Page, phone: Phone) {
  await phone.store.nextResult('purchased');
  await page.getByTestId('purchase').click();
}
