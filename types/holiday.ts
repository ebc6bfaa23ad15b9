import type { LocalDate } from './fields';

export interface Holiday {
  date: LocalDate;
  /** As shown, with the names of holidays that share the date merged. */
  name: string;
  region: string;
  /** One for each holiday on the date; the same every year, and shared with its substitute day. */
  keys: string[];
}

/** One region's bundled tables. */
export interface HolidayTable {
  on(date: LocalDate): Holiday | null;
  /** In date order, or null for a year with no table. */
  inYear(year: number): Holiday[] | null;
}
