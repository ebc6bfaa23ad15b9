import { deepStrictEqual, strictEqual } from 'node:assert';

import type { PremiumState } from '@/types/entitlement';

import type { Seen } from './observer';
import { count, type Tally } from './tally';

/** The model takes its Premium state from the app, so this audit checks that state against the store. */
export class EntitlementAudit {
  /** True from a kill or a storage failure, which can lose a store response, until the next verification. */
  private mayBeStale = false;

  constructor(
    private previous: PremiumState,
    private readonly tally: Tally,
  ) {}

  check({ screens, struck, calm, storePremium, storeResponded }: Seen) {
    this.mayBeStale ||= struck.some(
      ({ call, killed }) => killed || call.startsWith('storage.') || call === 'secureStorage.set',
    );
    for (const { entitlement, now } of screens) {
      const actual = { premium: entitlement.premium, lapsedAt: entitlement.lapsedAt };
      if (!this.mayBeStale) this.checkTransition(actual, storePremium, now);
      this.previous = actual;
    }
    if (calm && storeResponded) {
      strictEqual(this.previous.premium, storePremium, 'premium differs from the store response');
      this.mayBeStale = false;
    }
  }

  private checkTransition(actual: PremiumState, storePremium: boolean, now: number) {
    if (actual.premium === this.previous.premium) {
      strictEqual(actual.lapsedAt, this.previous.lapsedAt, 'lapsedAt changed while premium did not');
      return;
    }
    const lapsedAt = storePremium ? undefined : new Date(now).toISOString();
    deepStrictEqual(actual, { premium: storePremium, lapsedAt });
    count(this.tally, 'Simulated', storePremium ? 'Premium purchases' : 'Premium lapses');
  }
}
