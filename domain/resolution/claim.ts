import type { DateOverride, ExtraAlarm, TimeOff } from '@/types/exceptions';
import type { LocalDate, LocalTime } from '@/types/fields';
import type { RotaRule, Shift, SimpleRule, Snooze } from '@/types/rule';

/** The record behind an alarm, or behind a day being OFF. */
export type Source =
  | { kind: 'override'; id: string; override: DateOverride; shift: Shift | null }
  | { kind: 'timeOff'; id: string; timeOff: TimeOff }
  | { kind: SimpleRule['kind']; id: string; rule: SimpleRule }
  | { kind: 'rota'; id: string; rule: RotaRule; shift: Shift | null; /** From 1. */ cycleDay: number }
  | { kind: 'extra'; id: string; extra: ExtraAlarm };

/** What one rule says about one date. */
export interface Claim {
  source: Source;
  /** Null is OFF. */
  time: LocalTime | null;
  /** Null leaves it to the claim beneath, as does a null `snooze`. */
  serious: boolean | null;
  snooze: Snooze | null;
}

export interface DayFacts {
  date: LocalDate;
  dayNumber: number;
  weekday: number;
  /** A holiday that the user does not work. */
  isRestHoliday: boolean;
}

/** One kind of rule: its claims on a date, strongest first. */
export type Layer = (day: DayFacts) => readonly Claim[] | undefined;

/** For a kind of rule that has no records. */
export const EMPTY_LAYER: Layer = () => undefined;

/** Both as one layer. An empty one is dropped, so that dates cost nothing for kinds that are not in use. */
export function stackLayers(stronger: Layer, weaker: Layer): Layer {
  if (stronger === EMPTY_LAYER) return weaker;
  if (weaker === EMPTY_LAYER) return stronger;
  return (day) => {
    const above = stronger(day);
    const below = weaker(day);
    return above && below ? above.concat(below) : (above ?? below);
  };
}

export function claimOf(rule: SimpleRule): Claim {
  return {
    source: { kind: rule.kind, id: rule.id, rule },
    time: rule.time,
    serious: rule.serious,
    snooze: rule,
  };
}
