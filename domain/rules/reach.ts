import { HORIZON_DAYS } from '@/constants/limits';
import type { Instant, LocalDate } from '@/types/fields';
import type { SimpleRule } from '@/types/rule';

import { joinWithAnd } from '../lists';
import type { Outlook } from '../outlook';
import type { Source } from '../resolution/claim';
import type { DayAlarm, ResolvedDay } from '../resolution/resolve-day';
import { occurrenceId } from '../rings/ids';
import type { MotionBlock } from '../serious/motion';
import { dateOf, dayNumberOf, weekdayOfDayNumber } from '../time/dates';
import { formatMonthDay } from '../time/format';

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
interface DateSample {
  dates: LocalDate[];
  more: boolean;
}

type DayTest = (day: ResolvedDay) => boolean;

/** Resolves only the rule's own weekdays, since this runs again with every turn of the dial. */
function comingDays({ outlook, rule, now }: Reach, count: number, test: DayTest): ResolvedDay[] {
  const { schedule, finished } = outlook;
  const isOver = (alarm: DayAlarm): boolean => alarm.at <= now || finished.has(occurrenceId(alarm));
  const today = dayNumberOf(schedule.zone.dateAt(now));
  const found: ResolvedDay[] = [];
  for (let number = today; number < today + HORIZON_DAYS && found.length < count; number++) {
    if (rule.kind !== 'holiday' && !rule.weekdays.includes(weekdayOfDayNumber(number))) continue;
    const day = schedule.day(dateOf(number));
    if (test(day) && !(day.main && isOver(day.main))) found.push(day);
  }
  return found;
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

interface DecidedDates {
  dates: LocalDate[];
  /** The first date on the way to them that a higher kind of rule decides instead. */
  gap?: { date: LocalDate; decidedBy: Source };
}

/** The next dates that the rule wins, leaving out today once its alarm is over. */
export function decidedDates(reach: Reach): DecidedDates {
  const { id, kind } = reach.rule;
  const dates = comingDays(reach, NEXT_DATES, ({ winner }) => winner?.source.id === id).map(
    ({ date }) => date,
  );
  const isLost: DayTest = ({ winner, outranked }) =>
    winner?.source.kind !== kind && outranked.some(({ source }) => source.id === id);
  const [day] = comingDays(reach, 1, (each) => isLost(each) || each.date === dates.at(-1));
  return day?.winner && isLost(day)
    ? { dates, gap: { date: day.date, decidedBy: day.winner.source } }
    : { dates };
}

interface NthWeekOverlap extends DateSample {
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

interface SeriousCover {
  covered: DateSample;
  /** Dates left without a use. */
  regular: DateSample;
  blocked: MotionBlock | null;
}

/** What the forecast makes of the dates that the rule sets as Serious. */
export function seriousCover(reach: Reach, premium: boolean): SeriousCover {
  const { forecast } = reach.outlook;
  const ringing =
    (asSerious: boolean): DayTest =>
    ({ date, serious, seriousFrom }) =>
      serious &&
      seriousFrom !== 'date' &&
      seriousFrom?.id === reach.rule.id &&
      forecast(date)?.rings === asSerious;

  const covered = sample(reach, SERIOUS_DATES, ringing(true));
  // Premium covers every date or, where steps cannot be counted, none.
  const regular =
    premium && covered.more ? { dates: [], more: false } : sample(reach, NEXT_DATES, ringing(false));
  const [status] = regular.dates.map(forecast);
  return {
    covered,
    regular,
    blocked: status?.rings === false && status.reason !== 'noUses' ? status.reason : null,
  };
}
