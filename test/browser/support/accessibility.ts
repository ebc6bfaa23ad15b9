import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG_A_AND_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function violationsOn(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // Every rule still runs, but the thousands of nodes that pass are not described.
    .options({ resultTypes: ['violations'] })
    // The app has no frames, so axe needs no second page in which to merge their results.
    .setLegacyMode()
    .withTags(WCAG_A_AND_AA)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
  );
}

/** Polls, because text that is still fading in has too little contrast. */
export async function expectAccessible(page: Page) {
  await expect.poll(() => violationsOn(page), { timeout: 20_000 }).toEqual([]);
}
