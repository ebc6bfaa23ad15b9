import type { LocalDate } from '@/types/fields';
import type { HolidayTable } from '@/types/holiday';
import type { Rule, SimpleRule } from '@/types/rule';

import { comingHolidays } from '../calendar/coming-holidays';
import { MON_TO_FRI, weekdayHolder, WEEKEND } from './draft';

export type Starter = Pick<SimpleRule, 'kind' | 'weekdays' | 'time'> & { purpose: string };

const STARTERS: Starter[] = [
  { kind: 'weekday', weekdays: MON_TO_FRI, time: '06:30', purpose: 'For the working week' },
  { kind: 'weekday', weekdays: WEEKEND, time: '08:00', purpose: 'Later at the weekend' },
  { kind: 'holiday', weekdays: [], time: null, purpose: 'Sleep in on public holidays' },
];

/** The ready-made rules whose days no rule holds yet. */
export function startersOnOffer(rules: readonly Rule[], holidays: HolidayTable, today: LocalDate): Starter[] {
  return STARTERS.filter(({ kind, weekdays }) =>
    kind === 'holiday'
      ? !rules.some((rule) => rule.kind === kind) && comingHolidays(holidays, today).length > 0
      : !weekdays.some((day) => weekdayHolder(rules, day)),
  );
}
