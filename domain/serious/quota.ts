import { HORIZON_DAYS, TRIAL_USES } from '@/constants/limits';
import type { LocalDate, LocalMonth } from '@/types/fields';
import type { SeriousUse } from '@/types/serious-use';

import type { Outlook } from '../outlook';
import { findDays } from '../resolution/schedule';
import { addMonths, datesIn, monthOf } from '../time/dates';
import type { SeriousStatus } from './forecast';
import { monthlyCharge, trialsLeft } from './ledger';

/** A planned use is still left: it is spent only when its alarm rings. */
export type UseState = 'spent' | 'planned' | 'free';

interface Quota {
  trials: UseState[];
  monthly: UseState;
  resetsOn: LocalDate;
}

export interface SeriousDay {
  date: LocalDate;
  status: SeriousStatus;
}

/** The next Serious dates that have not been charged yet, whether or not a use is left for them. */
export function plannedDays({ schedule, forecast }: Outlook, today: LocalDate, count: number): SeriousDay[] {
  function planned(date: LocalDate): SeriousDay[] {
    const status = forecast(date);
    return status && !(status.rings && status.spent) ? [{ date, status }] : [];
  }
  return findDays(
    schedule,
    { from: today, within: HORIZON_DAYS, count },
    (day) => day.serious && planned(day.date).length > 0,
  ).flatMap((day) => planned(day.date));
}

/** A free user's trials, and the use of one month. */
export function quotaIn(
  month: LocalMonth,
  outlook: Outlook,
  uses: readonly SeriousUse[],
  today: LocalDate,
): Quota {
  const left = trialsLeft(uses);
  const spent = TRIAL_USES - left;
  const planned = plannedDays(outlook, today, left).filter(({ status }) => status.rings).length;
  const monthlyPlanned = datesIn(month)
    .map(outlook.forecast)
    .some((status) => status?.rings && status.use === 'monthly');

  return {
    trials: Array.from({ length: TRIAL_USES }, (_, index) =>
      index < spent ? 'spent' : index < spent + planned ? 'planned' : 'free',
    ),
    monthly: monthlyCharge(uses, month) ? 'spent' : monthlyPlanned ? 'planned' : 'free',
    resetsOn: `${addMonths(month, 1)}-01`,
  };
}

/** What the ledger alone says of a date that the forecast has nothing for: that earlier dates took every use, or null. */
export function usedUpBefore(uses: readonly SeriousUse[], date: LocalDate): SeriousStatus | null {
  const last = trialsLeft(uses) === 0 && monthlyCharge(uses, monthOf(date));
  return last && last.date < date ? { rings: false, reason: 'noUses', takenBy: last.date } : null;
}
