import { DateTime } from 'luxon';

import type { Account } from './account';

export function describeAccount({ lifetime, subscription, awaitingApproval }: Account): string {
  const sentences = [
    lifetime && 'Owns lifetime.',
    subscription && describePlan(subscription),
    awaitingApproval && `The ${awaitingApproval} purchase awaits approval.`,
  ];
  return sentences.filter(Boolean).join(' ') || 'This account owns nothing.';
}

function describePlan({ plan, endsAt, renewsAs, payment }: NonNullable<Account['subscription']>): string {
  const date = DateTime.fromMillis(endsAt).toLocaleString(DateTime.DATE_MED);
  if (payment === 'inGrace') return `The ${plan} plan is unpaid, and in grace until ${date}.`;
  if (!renewsAs) return `The ${plan} plan ends on ${date}.`;
  return `The ${plan} plan ${renewsAs === plan ? 'renews' : `becomes ${renewsAs}`} on ${date}.`;
}
