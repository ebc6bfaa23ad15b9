import type { LocalDate } from '@/types/fields';
import type { RotaRule } from '@/types/rule';

/** The last date on which a rota rings without Premium, if it rings at all. No rota rings after `graceEnd`. */
export function lastGraceDate(
  { enabled, startDate, endDate }: RotaRule,
  graceEnd: LocalDate | null,
): LocalDate | null {
  if (!enabled || !graceEnd || startDate > graceEnd) return null;
  return endDate !== null && endDate < graceEnd ? endDate : graceEnd;
}
