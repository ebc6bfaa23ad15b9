import { CALENDAR_YEARS } from '@/constants/limits';
import { isLocalDate, type LocalDate, type LocalMonth, type LocalTime } from '@/types/fields';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export function twoDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

/** Calendar days since 1 January 1970. Date-only text parses as UTC, so no zone takes part. */
export function dayNumberOf(date: LocalDate): number {
  return Date.parse(date) / DAY;
}

/** "-00" to "-31". Every search through dates builds their text, and joining strings is most of that work. */
const DATE_PARTS = Array.from({ length: 32 }, (_, value) => `-${twoDigits(value)}`);

export function dateOf(dayNumber: number): LocalDate {
  const utc = new Date(dayNumber * DAY);
  return `${utc.getUTCFullYear()}${DATE_PARTS[utc.getUTCMonth() + 1]}${DATE_PARTS[utc.getUTCDate()]}`;
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return dateOf(dayNumberOf(date) + days);
}

export function daysBetween(from: LocalDate, to: LocalDate): number {
  return dayNumberOf(to) - dayNumberOf(from);
}

/** 0 is Sunday. Day number 0 was a Thursday. */
export function weekdayOfDayNumber(dayNumber: number): number {
  return ((dayNumber % 7) + 11) % 7;
}

export function weekdayOf(date: LocalDate): number {
  return weekdayOfDayNumber(dayNumberOf(date));
}

export function dayOfMonth(date: LocalDate): number {
  return Number(date.slice(8));
}

export function monthOf(date: LocalDate): LocalMonth {
  return date.slice(0, 7);
}

export function yearOf(dateOrMonth: LocalDate | LocalMonth): number {
  return Number(dateOrMonth.slice(0, 4));
}

/** 0 is January. */
export function monthIndexOf(dateOrMonth: LocalDate | LocalMonth): number {
  return Number(dateOrMonth.slice(5, 7)) - 1;
}

export function addMonths(month: LocalMonth, months: number): LocalMonth {
  return monthOf(dateOf(Date.UTC(yearOf(month), monthIndexOf(month) + months) / DAY));
}

export function datesFrom(first: LocalDate, count: number): LocalDate[] {
  const start = dayNumberOf(first);
  return Array.from({ length: count }, (_, index) => dateOf(start + index));
}

export function datesIn(month: LocalMonth): LocalDate[] {
  return datesFrom(`${month}-01`, daysBetween(`${month}-01`, `${addMonths(month, 1)}-01`));
}

/** Whether text from a link names a date that the calendar can show. */
export function isCalendarDate(text: string): boolean {
  return isLocalDate(text) && yearOf(text) >= CALENDAR_YEARS.min && yearOf(text) <= CALENDAR_YEARS.max;
}

export function weekOrder(firstWeekday: number): number[] {
  return Array.from({ length: 7 }, (_, index) => (firstWeekday + index) % 7);
}

/** Minutes since midnight. */
export function minutesOf(time: LocalTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function timeOf(minutes: number): LocalTime {
  return `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
}

export function timestampOf(instant: number): string {
  return new Date(instant).toISOString();
}
