import { expect, type Page } from '@playwright/test';

import { button, cell, cellTime, exactButton, field, row } from './locators';

export const back = (page: Page) => exactButton(page, 'Back').click();
export const save = (page: Page) => exactButton(page, 'Save').click();
export const pickMarch = (page: Page, day: number) => button(page, `March ${day}, 2027`).click();
export const searchRegions = (page: Page, typed: string) => field(page, 'Search regions').fill(typed);

export async function tapThrough(page: Page, ...titles: string[]) {
  for (const title of titles) await row(page, title).click();
}

/** From the Calendar, with the date's month on show. */
export async function openDay(page: Page, date: string) {
  await cell(page, date).click();
  await expect(page).toHaveURL(`/day/${date}`);
}

export async function typeTime(page: Page, text: string) {
  await button(page, 'Type the time').click();
  await field(page, /^Time$/).fill(text);
}

/** A link that reaches the running app, with no page load. */
export async function followLink(page: Page, path: string) {
  await page.evaluate((to) => {
    history.pushState(null, '', to);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

export async function expectTitle(page: Page, title: string) {
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(title);
}

/** The Calendar's cells for these days of March. */
export async function expectMarch(page: Page, times: Record<number, string>) {
  for (const [day, time] of Object.entries(times)) {
    await expect(cellTime(page, `2027-03-${day.padStart(2, '0')}`)).toHaveText(time);
  }
}

/** From a day of March on, as in "5:30 17:00 OFF". */
export function expectMarchFrom(page: Page, first: number, times: string) {
  return expectMarch(page, Object.fromEntries(times.split(' ').map((time, index) => [first + index, time])));
}
