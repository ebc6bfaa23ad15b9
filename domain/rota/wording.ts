import { type CommonPattern, PATTERN_GROUPS } from '@/constants/rota-patterns';
import type { LocalDate } from '@/types/fields';
import { OFF_CODE, type RotaRule, type Shift } from '@/types/rule';

import { ruleName } from '../describe';
import { addDays, weekdayOf } from '../time/dates';
import { formatShortDate } from '../time/format';
import { lastGraceDate } from './grace';

export function commonPattern(pattern: string): CommonPattern | undefined {
  return PATTERN_GROUPS.flatMap((group) => group.patterns).find((common) => common.pattern === pattern);
}

/** "2 Day, 2 Night, 4 off". */
export function spokenCycle(pattern: string, shifts: readonly Shift[]): string {
  return (pattern.match(/(.)\1*/g) ?? [])
    .map((run) => `${run.length} ${shifts.find((shift) => run.startsWith(shift.code))?.name ?? 'off'}`)
    .join(', ');
}

/** "D Day · N Night · O off". */
export function letterKey(shifts: readonly Shift[]): string {
  return [...shifts, { code: OFF_CODE, name: 'off' }]
    .map(({ code, name }) => `${code}\u00A0${name}`)
    .join(' · ');
}

export function workload(pattern: string): string {
  const worked = [...pattern].filter((code) => code !== OFF_CODE).length;
  return worked > 0 ? `Rings on ${worked} of every ${pattern.length} days` : 'Or tap for a common one';
}

/** Helps to find `date` in the cycle. In a fortnight that follows the week it can be only one of two days. */
export function cycleDayHint(pattern: string, date: LocalDate): string {
  if (!commonPattern(pattern)?.fromMonday)
    return 'Tap its place in the cycle. A night shift counts on the day its alarm rings.';
  const day = weekdayOf(date) || 7;
  return `Day 1 is a Monday, so it is day ${day} in the first week or day ${day + 7} in the second.`;
}

export function handOverNote(previous: RotaRule, { startDate, endDate }: RotaRule, today: LocalDate): string {
  const last = formatShortDate(addDays(startDate, -1), today);
  const note = `Two rotas cannot overlap. When you save, you can end your ${ruleName(previous)} on ${last}.`;
  return endDate ? `${note} It will not come back when this one ends.` : note;
}

/** What a rota does without Premium. `graceEnd` is the last date on which any rota rings. */
export function lapsedTitle(rota: RotaRule, graceEnd: LocalDate | null, today: LocalDate): string {
  const last = lastGraceDate(rota, graceEnd);
  if (!last) return 'This rota will not ring';
  return `This rota ${last < today ? 'stopped ringing after' : 'rings through'} ${formatShortDate(last, today)}`;
}
