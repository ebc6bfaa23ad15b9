import type { SimpleRule } from '@/types/rule';

import { weekOrder } from '../time/dates';
import { claimOf, type Layer } from './claim';

export function weekdayLayer(rules: readonly SimpleRule[]): Layer {
  const byWeekday = weekOrder(0).map((weekday) =>
    rules.filter((rule) => rule.weekdays.includes(weekday)).map(claimOf),
  );
  return ({ weekday }) => byWeekday[weekday];
}
