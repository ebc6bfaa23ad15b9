import type { LocalDate } from '@/types/fields';
import { LAST_WEEK, type SimpleRule } from '@/types/rule';

import { addDays, dayOfMonth, weekOrder } from '../time/dates';
import { claimOf, EMPTY_LAYER, type Layer } from './claim';

function fallsInWeeks(date: LocalDate, weeks: readonly number[]): boolean {
  if (weeks.includes(Math.ceil(dayOfMonth(date) / 7))) return true;
  return weeks.includes(LAST_WEEK) && dayOfMonth(addDays(date, 7)) <= 7;
}

export function nthWeekLayer(rules: readonly SimpleRule[]): Layer {
  if (rules.length === 0) return EMPTY_LAYER;
  const byWeekday = weekOrder(0).map((weekday) => rules.filter((rule) => rule.weekdays.includes(weekday)));
  return ({ date, weekday }) => {
    const candidates = byWeekday[weekday];
    return candidates?.length
      ? candidates.filter((rule) => fallsInWeeks(date, rule.weeks)).map(claimOf)
      : undefined;
  };
}
