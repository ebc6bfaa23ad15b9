import { expect, type Page } from '@playwright/test';

import type { Setup } from '@/dev/phone/setup';

import type { Phone } from './fixtures';
import { button, exactButton, heading } from './locators';
import { MONDAY_NOON } from './records';
import { back, save } from './steps';

export async function openRules(page: Page, phone: Phone, setup: Setup = {}) {
  await phone.install({ ...MONDAY_NOON, ...setup });
  await exactButton(page, 'Rules').click();
  await expect(heading(page, 'Rules')).toBeVisible();
}

/** From the Calendar, by the row in Rules that has this name. */
export async function openFromRules(page: Page, name: RegExp) {
  await exactButton(page, 'Rules').click();
  await button(page, name).click();
}

export async function saveToRules(page: Page) {
  await save(page);
  await expect(heading(page, 'Rules')).toBeVisible();
}

export async function leaveRules(page: Page) {
  await expect(page).toHaveURL('/rules');
  await back(page);
  await expect(page).toHaveURL('/');
}

export async function storedRows(phone: Phone, name: Parameters<Phone['stored']>[0]): Promise<any[]> {
  const text = await phone.stored(name);
  return text ? JSON.parse(text).data : [];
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
