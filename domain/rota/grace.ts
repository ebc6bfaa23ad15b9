import type { LocalDate } from '@/types/fields';
import type { RotaRule } from '@/types/rule';

import { rotaGraceEnd, type ScheduleInput } from '../resolution/rule-book';
import { rulesOfKind } from '../resolution/rules-of-kind';

/** The last date on which a rota rings without Premium, if it rings at all. No rota rings after `graceEnd`. */
export function lastGraceDate(
  { enabled, startDate, endDate }: RotaRule,
  graceEnd: LocalDate | null,
): LocalDate | null {
  if (!enabled || !graceEnd || startDate > graceEnd) return null;
  return endDate !== null && endDate < graceEnd ? endDate : graceEnd;
}

/** The last date of the grace period, if it stops a rota that has not reached its own `endDate`. */
export function getRotaCutoffDate(
  { data, entitlement, zone }: ScheduleInput,
  today: LocalDate,
): LocalDate | null {
  const graceEnd = rotaGraceEnd(entitlement, zone);
  if (!graceEnd) return null;
  const stopsRota = rulesOfKind(data.rules, 'rota').some((rota) => {
    const hasLaterDates = rota.endDate === null || (rota.endDate > graceEnd && rota.endDate >= today);
    return hasLaterDates && lastGraceDate(rota, graceEnd) === graceEnd;
  });
  return stopsRota ? graceEnd : null;
}
