import { expect, type Page } from '@playwright/test';

import { back, button, cellTime } from './day';
import type { Phone } from './fixtures';

export const save = (page: Page) => button(page, /^Save$/).click();
export const radio = (page: Page, name: string | RegExp) => page.getByRole('radio', { name });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name });
export const alert = (page: Page, text: string) => page.getByRole('alert').filter({ hasText: text }).last();
export const pickMarch = (page: Page, day: number) => button(page, `March ${day}, 2027`).click();

/** From the Calendar, by the row in Rules that has this name. */
export async function openFromRules(page: Page, name: RegExp) {
  await button(page, /^Rules$/).click();
  await button(page, name).click();
}

export async function backToCalendar(page: Page) {
  await expect(page).toHaveURL('/rules');
  await back(page);
  await expect(page).toHaveURL('/');
}

/** The Calendar's cells from a day of March on, as in "5:30 17:00 OFF". */
export async function expectMarchFrom(page: Page, first: number, times: string) {
  for (const [index, time] of times.split(' ').entries()) {
    await expect(cellTime(page, `2027-03-${String(first + index).padStart(2, '0')}`)).toHaveText(time);
  }
}

/** The first rings that the phone holds, each as "03-02T05:30-05:00". */
export async function expectNextRings(phone: Phone, rings: string[]) {
  await expect
    .poll(async () =>
      (await phone.pending())
        .filter(({ kind }) => kind === 'ring')
        .map(({ at }) => at)
        .sort()
        .slice(0, rings.length),
    )
    .toEqual(rings.map((ring) => new Date(`2027-${ring}`).toISOString()));
}
