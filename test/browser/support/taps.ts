import type { Locator } from '@playwright/test';

/** The screen gets no chance to draw between the taps. */
export function tapInOneGo(target: Locator, taps: number) {
  return target.evaluate((element: HTMLElement, count) => {
    for (let tap = 0; tap < count; tap += 1) element.click();
  }, taps);
}
