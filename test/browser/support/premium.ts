import type { Page } from '@playwright/test';

import type { PurchaseOutcome } from '@/dev/store/stand-in-store';
import type { Product } from '@/types/entitlement';

import type { Phone } from './fixtures';
import { exactButton } from './locators';

export const premiumTitle = (page: Page) => page.getByRole('heading', { name: 'Sunfetch Premium' });

/** From the Calendar, through Settings. */
export async function openPremium(page: Page) {
  await exactButton(page, 'Settings').click();
  await exactButton(page, /^Premium/).click();
}

/** On the Premium screen. A null `outcome` leaves the store's sheet open. */
export async function buy(
  page: Page,
  phone: Phone,
  product: Product,
  outcome: PurchaseOutcome | null = 'purchased',
) {
  await phone.store.nextResult(outcome);
  await page.getByTestId(`offer-${product}`).click();
  await page.getByTestId('purchase').click();
}

/** On the Premium screen, whichever plan it starts on. */
export async function buyPremium(page: Page, phone: Phone) {
  await phone.store.nextResult('purchased');
  await page.getByTestId('purchase').click();
}
