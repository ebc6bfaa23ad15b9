import type { Page } from '@playwright/test';

import type { PermissionName } from '@/dev/phone/state';
import { field, openDay, type Phone } from '@/test/browser/support';

type Role = Parameters<Page['getByRole']>[0];
type StepFunction = (phone: Phone, page: Page) => Promise<unknown>;

/** A string is short for `pressControl('button', string)`. */
export type Step = string | StepFunction;

export function pressControl(role: Role, namePrefix: string): StepFunction {
  return (_, page) => page.getByRole(role, { name: new RegExp(`^${namePrefix}`) }).click();
}

export function fillField(name: string, text: string): Step {
  return (_, page) => field(page, name).fill(text);
}

export function loadPath(path: string): Step {
  return (_, page) => page.goto(path);
}

export function openDate(date: string): Step {
  return (_, page) => openDay(page, date);
}

export function denyPermission(permission: PermissionName): Step {
  return (phone) => phone.setPermission(permission, false);
}

export function advanceMinutes(minutes: number): Step {
  return (phone) => phone.advanceMinutes(minutes);
}

export const expirePremium: Step = (phone) => phone.store.lapse();
export const ringNextAlarm: Step = (phone) => phone.jumpToNextAlarm();
