import type { LocalDate } from '@/types/fields';
import type { Holiday, HolidayTable } from '@/types/holiday';

import { yearOf } from './time/dates';

/** From today on. There are fewer than `count` where the tables run out. */
export function upcomingHolidays(table: HolidayTable, today: LocalDate, count: number): Holiday[] {
  return [yearOf(today), yearOf(today) + 1]
    .flatMap((year) => table.inYear(year) ?? [])
    .filter(({ date }) => date >= today)
    .slice(0, count);
}
