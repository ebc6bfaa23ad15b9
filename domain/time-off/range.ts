import { HORIZON_DAYS } from '@/constants/limits';
import type { TimeOff } from '@/types/exceptions';
import type { Instant, LocalDate } from '@/types/fields';

import type { DayAlarm } from '../resolution/resolve-day';
import { findDays, type Schedule } from '../resolution/schedule';
import { addDays, daysBetween } from '../time/dates';

export type DateRange = Pick<TimeOff, 'startDate' | 'endDate'>;

export interface RangeChoice {
  range: DateRange | null;
  /** The end that the next tap sets. */
  picking: keyof DateRange;
}

export function lengthOf({ startDate, endDate }: DateRange): number {
  return daysBetween(startDate, endDate) + 1;
}

/** One tap is a single day and two are a range. A tap before the first day always moves the first day. */
export function pickDate({ range, picking }: RangeChoice, date: LocalDate): RangeChoice {
  if (range && picking === 'endDate' && date >= range.startDate) {
    return { range: { startDate: range.startDate, endDate: date }, picking: 'startDate' };
  }
  const endDate = range && range.endDate > date ? range.endDate : date;
  return { range: { startDate: date, endDate }, picking: 'endDate' };
}

/** An extra alarm, such as a nap, is not a morning back. */
export function firstMorningBack(schedule: Schedule, { endDate }: DateRange): DayAlarm | null {
  const search = { from: addDays(endDate, 1), within: HORIZON_DAYS, count: 1 };
  return findDays(schedule, search, (day) => day.main !== null)[0]?.main ?? null;
}

/** The alarms still to come inside the range. */
export function stillRinging(schedule: Schedule, range: DateRange, now: Instant): DayAlarm[] {
  const search = { from: range.startDate, within: lengthOf(range), count: Infinity };
  return findDays(schedule, search, (day) => day.alarms.length > 0)
    .flatMap((day) => day.alarms)
    .filter((alarm) => alarm.at > now);
}
