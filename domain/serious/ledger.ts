import { TRIAL_USES } from '@/constants/limits';
import type { LocalDate, LocalMonth } from '@/types/fields';
import type { SeriousUse, UseKind } from '@/types/serious-use';

import { monthOf } from '../time/dates';

// The rows are the only truth: every count is derived from them.

export function chargeOn(uses: readonly SeriousUse[], date: LocalDate): SeriousUse | undefined {
  return uses.find((use) => use.date === date);
}

export function trialsLeft(uses: readonly SeriousUse[]): number {
  return Math.max(0, TRIAL_USES - uses.filter((use) => use.kind === 'trial').length);
}

export function monthlyCharge(uses: readonly SeriousUse[], month: LocalMonth): SeriousUse | undefined {
  return uses.find((use) => use.kind === 'monthly' && monthOf(use.date) === month);
}

function nextKind(uses: readonly SeriousUse[], date: LocalDate, premium: boolean): UseKind | null {
  if (premium) return 'premium';
  if (trialsLeft(uses) > 0) return 'trial';
  return monthlyCharge(uses, monthOf(date)) ? null : 'monthly';
}

/** Whether `date` is already charged, or a use is left for it. */
export function canCharge(uses: readonly SeriousUse[], date: LocalDate, premium: boolean): boolean {
  return chargeOn(uses, date) !== undefined || nextKind(uses, date, premium) !== null;
}

/** The ledger with `date` paid for, or null when no use is left. A date is never charged twice. */
export function charge(
  uses: SeriousUse[],
  date: LocalDate,
  usedAt: string,
  premium: boolean,
): SeriousUse[] | null {
  if (chargeOn(uses, date)) return uses;
  const kind = nextKind(uses, date, premium);
  return kind && [...uses, { date, kind, usedAt }];
}
