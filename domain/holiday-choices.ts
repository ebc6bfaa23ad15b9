import type { LocalDate } from '@/types/fields';
import type { HolidayTable } from '@/types/holiday';

import { upcomingHolidays } from './upcoming-holidays';

/** Each holiday once, by its key, with its next date. Soonest first. */
export function nextOfEachHoliday(table: HolidayTable, today: LocalDate): { key: string; date: LocalDate }[] {
  return upcomingHolidays(table, today, Infinity)
    .flatMap(({ keys, date }) => keys.map((key) => ({ key, date })))
    .filter(({ key }, index, all) => all.findIndex((other) => other.key === key) === index);
}
