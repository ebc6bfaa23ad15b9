import { DateTime } from 'luxon';
import * as v from 'valibot';

import type { Entitlement, Product } from '@/types/entitlement';
import type { Instant } from '@/types/fields';

const PERIODS = { monthly: { months: 1 }, annual: { years: 1 }, grace: { days: 16 } };

const PlanSchema = v.picklist(['monthly', 'annual']);

/** What the store knows of its customer. It outlives the app's data. */
export const AccountSchema = v.object({
  lifetime: v.boolean(),
  subscription: v.nullable(
    v.object({
      plan: PlanSchema,
      /** The end of the paid period, or of the grace that follows a failed payment. */
      endsAt: v.number(),
      /** Null once cancelled. */
      renewsAs: v.nullable(PlanSchema),
      payment: v.picklist(['good', 'willFail', 'inGrace']),
    }),
  ),
  awaitingApproval: v.nullable(v.picklist([...PlanSchema.options, 'lifetime'])),
});

export type Account = v.InferOutput<typeof AccountSchema>;

export function emptyAccount(): Account {
  return { lifetime: false, subscription: null, awaitingApproval: null };
}

export function periodEnd(period: keyof typeof PERIODS, from: Instant): Instant {
  return DateTime.fromMillis(from, { zone: 'utc' }).plus(PERIODS[period]).toMillis();
}

export function owns({ lifetime, subscription }: Account, product: Product): boolean {
  return lifetime || (subscription?.plan === product && subscription.renewsAs === product);
}

export function grant(account: Account, product: Product, now: Instant): void {
  account.awaitingApproval = null;
  // As in the real stores, lifetime leaves a plan running, and a switch waits for the next renewal.
  if (product === 'lifetime') account.lifetime = true;
  else if (account.subscription) account.subscription.renewsAs = product;
  else
    account.subscription = {
      plan: product,
      endsAt: periodEnd(product, now),
      renewsAs: product,
      payment: 'good',
    };
}

/** Plays out every renewal, grace period and expiry up to `now`. */
export function billUntil(account: Account, now: Instant): void {
  while (account.subscription && account.subscription.endsAt <= now) {
    const { plan, endsAt, renewsAs, payment } = account.subscription;
    if (!renewsAs || payment === 'inGrace') {
      account.subscription = null;
    } else if (payment === 'willFail') {
      account.subscription = { plan, endsAt: periodEnd('grace', endsAt), renewsAs, payment: 'inGrace' };
    } else {
      account.subscription = { plan: renewsAs, endsAt: periodEnd(renewsAs, endsAt), renewsAs, payment };
    }
  }
}

export function entitlementOf({ lifetime, subscription }: Account, now: Instant): Entitlement {
  const product = lifetime ? 'lifetime' : (subscription?.plan ?? null);
  const renewsAs = subscription?.renewsAs;
  return {
    premium: product !== null,
    product,
    expiresAt: null,
    lastVerified: new Date(now).toISOString(),
    ...(renewsAs && renewsAs !== product && { renewsAs }),
    ...(subscription &&
      !lifetime && {
        expiresAt: new Date(subscription.endsAt).toISOString(),
        willRenew: renewsAs !== null,
        inGrace: subscription.payment === 'inGrace',
      }),
  };
}
