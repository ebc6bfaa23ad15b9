import type { LocalDate } from '@/types/fields';

import { dateOf, dayNumberOf } from '../time/dates';
import type { Zone } from '../time/zone';
import { type ResolvedDay, resolveDay } from './resolve-day';
import { createRuleBook, type ScheduleInput } from './rule-book';

/** Every date's alarms under one set of records. Any change to them makes a new Schedule. */
export interface Schedule {
  zone: Zone;
  day(date: LocalDate): ResolvedDay;
}

/** More than the year that the planner may read, and a bound on what paging through months can hold. */
const REMEMBERED_DAYS = 600;

export function createSchedule(input: ScheduleInput): Schedule {
  const book = createRuleBook(input);
  const days = new Map<LocalDate, ResolvedDay>();

  function day(date: LocalDate): ResolvedDay {
    const known = days.get(date);
    if (known) return known;
    if (days.size >= REMEMBERED_DAYS) days.clear();
    const resolved = resolveDay(book, date);
    days.set(date, resolved);
    return resolved;
  }

  return { zone: input.zone, day };
}

interface DaySearch {
  from: LocalDate;
  /** How many days to look through. */
  within: number;
  count: number;
}

/** The first `count` days that pass `test`, in date order. */
export function findDays(
  schedule: Schedule,
  search: DaySearch,
  test: (day: ResolvedDay) => boolean,
): ResolvedDay[] {
  const found: ResolvedDay[] = [];
  const first = dayNumberOf(search.from);
  for (let ahead = 0; ahead < search.within && found.length < search.count; ahead++) {
    const day = schedule.day(dateOf(first + ahead));
    if (test(day)) found.push(day);
  }
  return found;
}
