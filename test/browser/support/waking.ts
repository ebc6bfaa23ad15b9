import { expect, type Page } from '@playwright/test';

import type { Setup } from '@/dev/phone/setup';

import type { Phone } from './fixtures';
import { button } from './locators';
import { SERIOUS, tuesday } from './setups';

export async function ring(phone: Phone, setup: Setup) {
  await phone.install(setup);
  await phone.advanceTo(tuesday('06:30'));
}

export async function startMission(page: Page, phone: Phone, setup: Setup = SERIOUS) {
  await ring(phone, setup);
  await button(page, 'Start walking').click();
  await expect(page.getByText('Rings again in 3:00')).toBeVisible();
}
