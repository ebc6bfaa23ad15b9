import { CALENDAR_YEARS } from '@/constants/limits';
import type { LocalDate, LocalMonth } from '@/types/fields';

import { addMonths, datesIn, monthIndexOf, weekdayOf, yearOf } from '../time/dates';

/** The calendar's months are pages, numbered from 0. */
export const LAST_PAGE = (CALENDAR_YEARS.max - CALENDAR_YEARS.min) * 12 + 11;

export function pageOf(dateOrMonth: LocalDate | LocalMonth): number {
  return (yearOf(dateOrMonth) - CALENDAR_YEARS.min) * 12 + monthIndexOf(dateOrMonth);
}

export function monthOnPage(page: number): LocalMonth {
  return addMonths(`${CALENDAR_YEARS.min}-01`, page);
}

/** Rows of seven, with null in the places of other months' days. */
export function weeksOf(month: LocalMonth, firstWeekday: number): (LocalDate | null)[][] {
  const dates = datesIn(month);
  const lead = (weekdayOf(`${month}-01`) - firstWeekday + 7) % 7;
  return Array.from({ length: Math.ceil((lead + dates.length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (__, column) => dates[week * 7 + column - lead] ?? null),
  );
}
