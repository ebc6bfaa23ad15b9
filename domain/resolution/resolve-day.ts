import type { ExtraAlarm } from '@/types/exceptions';
import type { Instant, LocalDate, LocalTime } from '@/types/fields';
import type { Holiday } from '@/types/holiday';
import type { Snooze } from '@/types/rule';

import { sortedBy } from '../lists';
import { dayNumberOf, MINUTE, minutesOf, weekdayOfDayNumber } from '../time/dates';
import type { Zone } from '../time/zone';
import type { Claim, DayFacts, Source } from './claim';
import type { RuleBook } from './rule-book';

export interface DayAlarm {
  date: LocalDate;
  /** When it really rings. */
  time: LocalTime;
  /** The time that was set. It differs from `time` only where daylight saving skips it. */
  setTime: LocalTime;
  at: Instant;
  source: Source;
  /** Other alarms on the same minute, which ring as this one. */
  alsoFrom: readonly Source[];
  /** As set. The forecast says whether a use is left for it. */
  serious: boolean;
}

export interface ResolvedDay {
  date: LocalDate;
  holiday: Holiday | null;
  worksHoliday: boolean;
  /** Null where no rule matches. */
  winner: Claim | null;
  outranked: Claim[];
  /** The winner's alarm. Null is OFF, though extras may still ring. */
  main: DayAlarm | null;
  /** Everything that rings, earliest first. */
  alarms: DayAlarm[];
  /** What makes the date Serious, if anything does. A rule is named before the date's own switch. */
  seriousFrom: Source | 'date' | null;
  /** Whether any of `alarms` is Serious. */
  serious: boolean;
  snooze: Snooze;
}

const NO_CLAIMS: readonly Claim[] = [];
const NO_SOURCES: readonly Source[] = [];

function placeAlarm(
  day: DayFacts,
  zone: Zone,
  setTime: LocalTime,
  source: Source,
  serious: boolean,
): DayAlarm {
  const midnight = zone.steadyMidnight(day.dayNumber);
  const at = midnight === null ? zone.instantOf(day.date, setTime) : midnight + minutesOf(setTime) * MINUTE;
  const time = midnight === null ? zone.timeAt(at) : setTime;
  return { date: day.date, time, setTime, at, source, alsoFrom: NO_SOURCES, serious };
}

function placeExtras(day: DayFacts, zone: Zone, extras: readonly ExtraAlarm[], serious: boolean): DayAlarm[] {
  return extras.map((extra) => {
    const source: Source = { kind: 'extra', id: extra.id, extra };
    return placeAlarm(day, zone, extra.time, source, serious && !extra.alwaysRegular);
  });
}

function oncePerMinute(alarms: DayAlarm[]): DayAlarm[] {
  const merged: DayAlarm[] = [];
  for (const alarm of sortedBy(alarms, ({ at }) => at)) {
    const previous = merged.at(-1);
    if (previous?.at === alarm.at) {
      previous.alsoFrom = [...previous.alsoFrom, alarm.source];
      previous.serious ||= alarm.serious;
    } else merged.push(alarm);
  }
  return merged;
}

const decidesSerious = (claim: Claim): boolean => claim.serious !== null;
const decidesSnooze = (claim: Claim): boolean => claim.snooze !== null;

/** The one place that decides a date: its alarms, the rule behind each and the rules that were outranked. */
export function resolveDay(book: RuleBook, date: LocalDate): ResolvedDay {
  const holiday = book.holidays.on(date);
  const worksHoliday = holiday?.keys.some((key) => book.workedHolidays.has(key)) ?? false;
  const dayNumber = dayNumberOf(date);
  const weekday = weekdayOfDayNumber(dayNumber);
  const day = { date, dayNumber, weekday, isRestHoliday: holiday !== null && !worksHoliday };

  const claims = book.claimsOn(day) ?? NO_CLAIMS;
  const winner = claims[0] ?? null;
  const decider = claims.find(decidesSerious);
  const seriousFrom = decider?.serious ? decider.source : book.seriousDates.has(date) ? 'date' : null;
  const isSeriousDate = seriousFrom !== null;

  const main = winner?.time ? placeAlarm(day, book.zone, winner.time, winner.source, isSeriousDate) : null;
  const extras = book.extrasOn(day, claims);
  let alarms = main ? [main] : [];
  if (extras.length > 0)
    alarms = oncePerMinute(alarms.concat(placeExtras(day, book.zone, extras, isSeriousDate)));

  return {
    date,
    holiday,
    worksHoliday,
    winner,
    outranked: claims.slice(1),
    main,
    alarms,
    seriousFrom,
    serious: isSeriousDate && alarms.some((alarm) => alarm.serious),
    snooze: claims.find(decidesSnooze)?.snooze ?? book.defaultSnooze,
  };
}
