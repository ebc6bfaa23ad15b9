import { expect, type Page } from '@playwright/test';

/** A row's name goes on with its value, so this matches how it starts. */
export function row(page: Page, title: string) {
  return page.getByRole('button', { name: new RegExp(`^${title}`) });
}

export async function tapThrough(page: Page, ...titles: string[]) {
  for (const title of titles) await row(page, title).click();
}

export async function expectTitle(page: Page, title: string) {
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(title);
}

export function searchRegions(page: Page, typed: string) {
  return page.getByRole('textbox', { name: 'Search regions' }).fill(typed);
}
