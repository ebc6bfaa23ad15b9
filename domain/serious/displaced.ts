import { HORIZON_DAYS } from '@/constants/limits';
import type { LocalDate } from '@/types/fields';

import type { Outlook } from '../outlook';
import { findDays } from '../resolution/schedule';

/** The first date that had a use before an edit and is left without one after it. */
export function displacedDate(before: Outlook, after: Outlook, today: LocalDate): LocalDate | undefined {
  const lostItsUse = (date: LocalDate): boolean =>
    after.forecast(date)?.rings === false && before.forecast(date)?.rings === true;
  return findDays(
    after.schedule,
    { from: today, within: HORIZON_DAYS, count: 1 },
    (day) => day.serious && lostItsUse(day.date),
  )[0]?.date;
}
