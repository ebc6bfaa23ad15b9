import type { LocalDate } from '@/types/fields';
import type { Holiday, HolidayTable } from '@/types/holiday';

import { yearOf } from '../time/dates';

/** From today to the end of next year, so that even a holiday that moves comes round once. */
export function comingHolidays(table: HolidayTable, today: LocalDate): Holiday[] {
  return [yearOf(today), yearOf(today) + 1]
    .flatMap((year) => table.inYear(year) ?? [])
    .filter(({ date }) => date >= today);
}

/** Each holiday once, by its key, with its next date. Soonest first. */
export function nextOfEachHoliday(table: HolidayTable, today: LocalDate): { key: string; date: LocalDate }[] {
  return comingHolidays(table, today)
    .flatMap(({ keys, date }) => keys.map((key) => ({ key, date })))
    .filter(({ key }, index, all) => all.findIndex((other) => other.key === key) === index);
}
