import { ENDING_WARNING_DAYS } from '@/constants/limits';
import type { Entitlement } from '@/types/entitlement';
import type { Instant, LocalDate } from '@/types/fields';

import { DAY, timestampOf } from '../time/dates';
import type { Zone } from '../time/zone';

export const NEVER_PREMIUM: Entitlement = {
  premium: false,
  product: null,
  expiresAt: null,
  lastVerified: timestampOf(0),
};

/** Takes in a definite answer from the store, which is the only thing that can end Premium. */
export function acceptAnswer(
  previous: Entitlement,
  { lapsedAt: _, ...answer }: Entitlement,
  now: Instant,
): Entitlement {
  const lapsedAt = previous.premium ? timestampOf(now) : previous.lapsedAt;
  return answer.premium || !lapsedAt ? answer : { ...answer, lapsedAt };
}

export interface PlanEnding {
  at: Instant;
  date: LocalDate;
  warnAt: Instant;
}

/** When a subscription that will not renew runs out. */
export function planEnding(
  { premium, product, willRenew, expiresAt }: Entitlement,
  zone: Zone,
): PlanEnding | null {
  if (!premium || product === 'lifetime' || willRenew !== false || !expiresAt) return null;
  const at = Date.parse(expiresAt);
  return { at, date: zone.dateAt(at), warnAt: at - ENDING_WARNING_DAYS * DAY };
}
