import type { LocalDate } from '@/types/fields';
import type { RotaRule } from '@/types/rule';

import { addDays } from '../time/dates';
import { formatShortDate } from '../time/format';
import { cycleDayOn, type RotaDraft } from './draft';

/**
 * A stored rota starts on day 1. One that is joined later in its cycle is dated back to its day 1 where the days
 * between are over and belong to no other rota. Otherwise its cycle is turned to begin on the start date.
 */
export function fromDayOne(
  draft: RotaDraft,
  others: readonly RotaRule[],
  today: LocalDate,
): Pick<RotaRule, 'startDate' | 'pattern'> {
  const { startDate, pattern } = draft;
  const gone = cycleDayOn(draft, startDate) - 1;
  const dayOne = addDays(startDate, -gone);
  const taken = others.some((other) => other.startDate < startDate && dayOne <= (other.endDate ?? dayOne));
  return taken || startDate > today
    ? { startDate, pattern: pattern.slice(gone) + pattern.slice(0, gone) }
    : { startDate: dayOne, pattern };
}

/** Says what `fromDayOne` did, if anything. */
export function dayOneNote(draft: RotaDraft, rota: RotaRule, today: LocalDate): string | null {
  const first = formatShortDate(rota.startDate, today);
  if (rota.startDate !== draft.startDate) return `Day 1 was ${first}, so the rota is saved as starting then.`;
  return rota.pattern === draft.pattern
    ? null
    : `Earlier dates stay as they are, so once saved the cycle counts ${first} as its day 1.`;
}
