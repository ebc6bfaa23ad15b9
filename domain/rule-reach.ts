import { HORIZON_DAYS } from '@/constants/limits';
import type { Instant, LocalDate } from '@/types/fields';
import type { SimpleRule } from '@/types/rule';

import { joinWithAnd } from './lists';
import type { Outlook } from './outlook';
import type { Source } from './resolution/claim';
import type { DayAlarm, ResolvedDay } from './resolution/resolve-day';
import { findDays } from './resolution/schedule';
import { occurrenceId } from './rings/ids';
import type { MotionBlock } from './serious/motion';
import { weekdayOf } from './time/dates';
import { formatMonthDay } from './time/format';

// What one rule does in the coming year, read from an outlook that holds it.

const NEXT_DATES = 3;
/** Enough for the three trials, this month's use and next month's. */
const SERIOUS_DATES = 5;

export interface Reach {
  outlook: Outlook;
  rule: SimpleRule;
  now: Instant;
}

/** The first few of some dates. */
export interface DateSample {
  dates: LocalDate[];
  more: boolean;
}

type DayTest = (day: ResolvedDay) => boolean;

function comingDays({ outlook, rule, now }: Reach, count: number, test: DayTest): ResolvedDay[] {
  const { schedule, finished } = outlook;
  const isOver = (alarm: DayAlarm): boolean => alarm.at <= now || finished.has(occurrenceId(alarm));
  // The draft of one weekday speaks for that day only, also while it is still part of a wider rule.
  const inDraft: DayTest = ({ date }) => rule.kind === 'holiday' || rule.weekdays.includes(weekdayOf(date));
  return findDays(
    schedule,
    { from: schedule.zone.dateAt(now), within: HORIZON_DAYS, count },
    (day) => test(day) && inDraft(day) && !(day.main && isOver(day.main)),
  );
}

function sample(reach: Reach, count: number, test: DayTest): DateSample {
  const dates = comingDays(reach, count + 1, test).map(({ date }) => date);
  return { dates: dates.slice(0, count), more: dates.length > count };
}

/** "Mar 2 and Mar 9", or "Mar 2, Mar 9 and later dates". */
export function describeSample(
  { dates, more }: DateSample,
  today: LocalDate,
  rest: string = 'later dates',
): string {
  const named = dates.map((date) => formatMonthDay(date, today));
  return joinWithAnd(more ? [...named, rest] : named);
}

/** The next dates that the rule wins, leaving out today once its alarm is over. */
export function decidedDates(reach: Reach): LocalDate[] {
  const wins: DayTest = ({ winner }) => winner?.source.id === reach.rule.id;
  return comingDays(reach, NEXT_DATES, wins).map(({ date }) => date);
}

/** The first of the rule's dates that a higher kind of rule decides instead. */
export function firstOutranked(reach: Reach): { date: LocalDate; by: Source } | null {
  const { id, kind } = reach.rule;
  const [day] = comingDays(
    reach,
    1,
    ({ winner, outranked }) =>
      winner?.source.kind !== kind && outranked.some(({ source }) => source.id === id),
  );
  return day?.winner ? { date: day.date, by: day.winner.source } : null;
}

export interface NthWeekOverlap extends DateSample {
  rival: SimpleRule;
}

/** The first other nth-week rule that, being `older`, takes dates from this one, or being `newer`, loses some to it. */
export function nthWeekOverlap(reach: Reach, age: 'older' | 'newer'): NthWeekOverlap | null {
  const isOwn = (source: Source): boolean => source.id === reach.rule.id;

  function rivalOn({ winner, outranked }: ResolvedDay): SimpleRule | undefined {
    if (winner?.source.kind !== 'nthWeek') return undefined;
    if (age === 'older')
      return outranked.some(({ source }) => isOwn(source)) ? winner.source.rule : undefined;
    const second = outranked[0]?.source;
    return isOwn(winner.source) && second?.kind === 'nthWeek' ? second.rule : undefined;
  }

  const [first] = comingDays(reach, 1, (day) => rivalOn(day) !== undefined);
  const rival = first && rivalOn(first);
  return rival ? { rival, ...sample(reach, NEXT_DATES, (day) => rivalOn(day) === rival) } : null;
}

export interface SeriousCover {
  covered: DateSample;
  /** Dates left without a use. */
  regular: DateSample;
  blocked: MotionBlock | null;
}

/** What the forecast makes of the dates that the rule sets as Serious. */
export function seriousCover(reach: Reach): SeriousCover {
  const { forecast } = reach.outlook;
  const ringing =
    (asSerious: boolean): DayTest =>
    ({ date, serious, seriousFrom }) =>
      serious &&
      seriousFrom !== 'date' &&
      seriousFrom?.id === reach.rule.id &&
      forecast(date)?.rings === asSerious;

  const regular = sample(reach, NEXT_DATES, ringing(false));
  const [status] = regular.dates.map(forecast);
  return {
    covered: sample(reach, SERIOUS_DATES, ringing(true)),
    regular,
    blocked: status?.rings === false && status.reason !== 'noUses' ? status.reason : null,
  };
}
