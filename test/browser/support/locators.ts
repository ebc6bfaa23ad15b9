import type { Page } from '@playwright/test';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

// These match any part of a name.

/** The app's own, since a notification has buttons of the same names. */
export const button = (page: Page, name: Name) => page.locator('#app').getByRole('button', { name });
export const dialogButton = (page: Page, name: Name) =>
  page.getByRole('dialog').getByRole('button', { name });
export const field = (page: Page, name: Name) => page.getByRole('textbox', { name });
export const radio = (page: Page, name: Name) => page.getByRole('radio', { name });
export const toggle = (page: Page, name: Name) => page.getByRole('switch', { name });
export const alert = (page: Page, text: string) => page.getByRole('alert').filter({ hasText: text }).last();

/** A row's name goes on with its value, so this matches how it starts. */
export const row = (page: Page, title: string) => page.getByRole('button', { name: new RegExp(`^${title}`) });

// These match the whole name.

export const exactly = (page: Page, role: Role, name: Name) => page.getByRole(role, { name, exact: true });
export const exactButton = (page: Page, name: Name) => exactly(page, 'button', name);
export const heading = (page: Page, name: Name) => exactly(page, 'heading', name);

export const screen = (page: Page) => page.getByRole('main');
export const toast = (page: Page) => page.getByTestId('toast');
export const cell = (page: Page, date: string) => page.getByTestId(`day-${date}`);
export const cellTime = (page: Page, date: string) => page.getByTestId(`day-time-${date}`);

// Screens beneath the top one stay in the page.

export const onTop = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });
export const textOnTop = (page: Page, words: Name) => page.getByText(words).filter({ visible: true });
export const cards = (page: Page) => onTop(page, 'time-card');
