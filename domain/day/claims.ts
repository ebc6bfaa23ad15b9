import type { Shift } from '@/types/rule';

import type { Claim, Source } from '../resolution/claim';
import type { ResolvedDay } from '../resolution/resolve-day';

/** Every rule with a say on the date, strongest first. */
export function claimsOn({ winner, outranked }: ResolvedDay): Claim[] {
  return winner ? [winner, ...outranked] : [];
}

/** Whether the date belongs to a rota that the holiday rule leaves alone. */
export function rotaIgnoresHolidays(day: ResolvedDay): boolean {
  return claimsOn(day).some(({ source }) => source.kind === 'rota' && source.rule.ringsOnHolidays);
}

/** The shift of a rota's day or of a swap. */
export function shiftFrom(source: Source | undefined): Shift | null {
  return source && 'shift' in source ? source.shift : null;
}
