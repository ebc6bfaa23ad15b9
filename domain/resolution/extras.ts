import type { ExtraAlarm } from '@/types/exceptions';
import type { LocalDate } from '@/types/fields';

import { weekOrder } from '../time/dates';
import type { Claim, DayFacts } from './claim';

export type ExtrasFinder = (day: DayFacts, claims: readonly Claim[]) => readonly ExtraAlarm[];

const NONE: readonly ExtraAlarm[] = [];

export function extrasFinder(extras: readonly ExtraAlarm[]): ExtrasFinder {
  if (extras.length === 0) return () => NONE;
  const byWeekday = weekOrder(0).map((weekday) =>
    extras.filter((extra) => extra.date === null && extra.weekdays.includes(weekday)),
  );
  const byDate = new Map<LocalDate, ExtraAlarm[]>();
  for (const extra of extras) {
    if (extra.date !== null) byDate.set(extra.date, [...(byDate.get(extra.date) ?? NONE), extra]);
  }

  return ({ date, weekday }, claims) => {
    const dated = byDate.get(date) ?? NONE;
    const weekly = byWeekday[weekday] ?? NONE;
    // Time off silences the weekly extras, also on a date that has its own override.
    if (weekly.length === 0 || claims.some((claim) => claim.source.kind === 'timeOff')) return dated;
    return dated.concat(weekly);
  };
}
