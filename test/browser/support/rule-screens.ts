import { expect, type Page } from '@playwright/test';

import type { Setup } from '@/dev/phone/setup';

import { type Phone, test as base } from './fixtures';
import { MON_TO_FRI, MONDAY_NOON, weekdayRule, WEEKEND } from './records';

export const WORK = weekdayRule(MON_TO_FRI, '06:30');
export const WEEK = [WORK, weekdayRule(WEEKEND, '08:00')];

function ruleScreens(page: Page, phone: Phone) {
  const named = (role: Parameters<Page['getByRole']>[0]) => (name: string | RegExp) =>
    page.getByRole(role, { name, exact: true });
  const button = named('button');
  const heading = named('heading');

  return {
    button,
    heading,
    toggle: named('switch'),
    checkbox: named('checkbox'),
    radio: named('radio'),
    text: (words: string | RegExp) => page.getByText(words).filter({ visible: true }),
    toast: page.getByTestId('toast'),

    async openRules(setup: Setup = {}) {
      await phone.install({ ...MONDAY_NOON, ...setup });
      await button('Rules').click();
      await expect(heading('Rules')).toBeVisible();
    },
    async typeTime(text: string) {
      await button('Type the time').click();
      await named('textbox')('Time').fill(text);
    },
    async save() {
      await button('Save').click();
      await expect(heading('Rules')).toBeVisible();
    },
    async buyPremium() {
      await phone.store.nextResult('purchased');
      await page.getByTestId('purchase').click();
    },
    /** Goes back from Rules, and checks the Calendar's cells for these days of March. */
    async expectMarch(times: Record<number, string>) {
      await button('Back').click();
      for (const [day, time] of Object.entries(times)) {
        await expect(page.getByTestId(`day-time-2027-03-${day.padStart(2, '0')}`)).toHaveText(time);
      }
    },
    async stored(name: Parameters<Phone['stored']>[0]): Promise<any[]> {
      const text = await phone.stored(name);
      return text ? JSON.parse(text).data : [];
    },
  };
}

export const test = base.extend<{ app: ReturnType<typeof ruleScreens> }>({
  app: ({ page, phone }, provide) => provide(ruleScreens(page, phone)),
});
