import type { Entitlement } from '@/types/entitlement';
import type { Instant, LocalDate } from '@/types/fields';
import type { UserData } from '@/types/stored-data';

import { joinWithAnd } from '../lists';
import { rulesOfKind } from '../resolution/rules-of-kind';
import { countOf, formatMonthDay } from '../time/format';
import type { Zone } from '../time/zone';
import { nextCharge, PRODUCT_WORDS } from './offers';
import type { StoreMessage } from './store-messages';

interface StandingInput {
  entitlement: Entitlement;
  data: UserData;
  zone: Zone;
  now: Instant;
}

/** Where the user stands with Premium, in words. */
export interface Standing {
  plan: string;
  detail: string;
  /** Something that the user has to know or do. */
  notice?: StoreMessage;
  /** Whether the store has a subscription to show. */
  manageable: boolean;
}

function dayOf(timestamp: string, { zone, now }: StandingInput): string {
  return formatMonthDay(zone.dateAt(Date.parse(timestamp)), zone.dateAt(now));
}

/** Counts only what would still ring or silence something. */
function whatReturns({ entitlement, data, zone, now }: StandingInput): string {
  const today = zone.dateAt(now);
  const ahead = (lastDate: LocalDate | null): boolean => lastDate === null || lastDate >= today;
  const rules = data.rules.filter((rule) => rule.enabled);
  const kept = Object.entries({
    rota: rulesOfKind(rules, 'rota').filter((rota) => ahead(rota.endDate)),
    'date override': data.overrides.filter((override) => ahead(override.date)),
    'extra alarm': data.extras.filter((extra) => ahead(extra.date)),
    'nth-week rule': rulesOfKind(rules, 'nthWeek'),
    'time-off period': data.timeOff.filter((period) => ahead(period.endDate)),
  }).flatMap(([noun, rows]) => (rows.length > 0 ? [countOf(rows.length, noun)] : []));
  return kept.length > 0
    ? `Renew to get back ${joinWithAnd(kept)}. Nothing was deleted.`
    : 'Your alarms keep their times. Renew to unlock everything again.';
}

function withoutPremium(input: StandingInput): Standing {
  const { lapsedAt } = input.entitlement;
  const free = { plan: 'Free', manageable: false };
  if (!lapsedAt) return { ...free, detail: 'Get rotas, overrides and more' };
  const ended = `Premium ended on ${dayOf(lapsedAt, input)}`;
  return { ...free, detail: ended, notice: { kind: 'warning', title: ended, text: whatReturns(input) } };
}

function withLifetime(entitlement: Entitlement): Standing {
  const running = nextCharge(entitlement);
  const standing = { plan: 'Lifetime', detail: 'Yours to keep', manageable: running !== null };
  if (!running) return standing;
  const text = 'Lifetime does not end it. Cancel it in the store, or you will be charged again.';
  return { ...standing, notice: { kind: 'warning', title: `Your ${running} plan is still running`, text } };
}

function renewalDetail(input: StandingInput): string {
  const { expiresAt, willRenew, renewsAs } = input.entitlement;
  if (expiresAt && Date.parse(expiresAt) <= input.now) return 'Stays on until the store can be checked';
  const when = expiresAt ? `on ${dayOf(expiresAt, input)}` : 'when this period is over';
  if (willRenew === false) return `Ends ${when} and will not renew`;
  return renewsAs ? `Switches to ${renewsAs} ${when}` : `Renews ${when}`;
}

export function standingOf(input: StandingInput): Standing {
  const { premium, product, inGrace, expiresAt } = input.entitlement;
  if (!premium) return withoutPremium(input);
  if (product === 'lifetime') return withLifetime(input.entitlement);
  if (!product) return { plan: 'Active', detail: 'Your plan shows once the store answers', manageable: true };

  const subscription = { plan: `${PRODUCT_WORDS[product].name} plan`, manageable: true };
  if (!inGrace) return { ...subscription, detail: renewalDetail(input) };
  const deadline =
    expiresAt && Date.parse(expiresAt) > input.now ? `before ${dayOf(expiresAt, input)}` : 'soon';
  const text = `Premium stays on for now. Update your payment method in the store ${deadline} to keep it.`;
  const notice = { kind: 'warning', title: "Your last payment didn't go through", text } as const;
  return { ...subscription, detail: 'Payment needed', notice };
}
