import type { LocalDate } from '@/types/fields';
import type { Ring } from '@/types/ring';
import { LAST_WEEK, type Rule, type Shift } from '@/types/rule';

import { joinWithAnd, sortedBy } from './lists';
import type { Source } from './resolution/claim';
import { weekOrder } from './time/dates';
import {
  formatRelativeDate,
  formatShortDate,
  formatTime,
  shortWeekdayName,
  weekdayName,
} from './time/format';

const MONDAY = 1;

/** "Monday", "Mon–Fri", "Sat–Sun", "Mon, Wed, Fri" or "Daily". */
export function describeWeekdays(weekdays: readonly number[]): string {
  const days = weekOrder(MONDAY).filter((day) => weekdays.includes(day));
  if (days.length === 7) return 'Daily';
  const [start, ...otherStarts] = days.filter((day) => !days.includes((day + 6) % 7));
  if (start === undefined || otherStarts.length > 0) return days.map(shortWeekdayName).join(', ');
  if (days.length === 1) return weekdayName(start);
  return `${shortWeekdayName(start)}–${shortWeekdayName((start + days.length - 1) % 7)}`;
}

/** "1st" to "5th", or "last". */
export function weekName(week: number): string {
  return week === LAST_WEEK ? 'last' : (['1st', '2nd', '3rd'][week - 1] ?? `${week}th`);
}

/** "Mon–Fri", "Holiday", "2nd and 4th Saturday" or "8-day rota". */
export function ruleName(rule: Rule): string {
  switch (rule.kind) {
    case 'weekday':
      return describeWeekdays(rule.weekdays);
    case 'holiday':
      return 'Holiday';
    case 'nthWeek': {
      const weeks = sortedBy(rule.weeks, (week) => (week === LAST_WEEK ? Infinity : week)).map(weekName);
      return `${joinWithAnd(weeks).replace(/^last/, 'Last')} ${describeWeekdays(rule.weekdays)}`;
    }
    case 'rota':
      return `${rule.pattern.length}-day rota`;
  }
}

/** "Night shift", whether the user named it "Night" or "Night shift". */
export function shiftName(shift: Shift): string {
  return /\bshift\b/i.test(shift.name) ? shift.name : `${shift.name} shift`;
}

/** What an alarm is called while it rings. It may be the user's own text. */
export function alarmLabel(source: Source): string {
  if ('shift' in source && source.shift) return shiftName(source.shift);
  if (source.kind === 'extra') return source.extra.label || 'Extra alarm';
  return 'rule' in source ? `${ruleName(source.rule)} alarm` : 'Alarm';
}

/** Why a ring was missed, by its `sounded` value. The text follows the ring's label or a count. */
export const MISS_CAUSES: Record<Ring['sounded'], string> = {
  yes: 'rang with no answer',
  // The iPhone may have been switched off, so the text does not claim that the alarm rang.
  assumed: 'got no answer',
  no: 'could not ring',
};

type DateAndTime = Pick<Ring, 'date' | 'time'>;

/** "Fri, Mar 19 at 6:30". */
export function describeAlarm({ date, time }: DateAndTime, today: LocalDate, hour12: boolean): string {
  return `${formatShortDate(date, today)} at ${formatTime(time, hour12)}`;
}

/** "tomorrow at 6:30". */
export function describeNearAlarm({ date, time }: DateAndTime, today: LocalDate, hour12: boolean): string {
  return `${formatRelativeDate(date, today)} at ${formatTime(time, hour12)}`;
}
