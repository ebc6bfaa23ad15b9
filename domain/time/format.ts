import type { LocalDate, LocalMonth, LocalTime } from '@/types/fields';

import { dayOfMonth, daysBetween, MINUTE, monthIndexOf, weekdayOf, yearOf } from './dates';

// The app is in English, and Intl is too slow on a phone to fill a calendar.
export const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

export function weekdayName(weekday: number): string {
  return WEEKDAY_NAMES[weekday] ?? '';
}

export function shortWeekdayName(weekday: number): string {
  return weekdayName(weekday).slice(0, 3);
}

export function monthName(dateOrMonth: LocalDate | LocalMonth): string {
  return MONTH_NAMES[monthIndexOf(dateOrMonth)] ?? '';
}

export function timeParts(time: LocalTime, hour12: boolean): { clock: string; period: 'AM' | 'PM' | null } {
  const hour = Number(time.slice(0, 2));
  if (!hour12) return { clock: hour + time.slice(2), period: null };
  return { clock: (hour % 12 || 12) + time.slice(2), period: hour < 12 ? 'AM' : 'PM' };
}

/** "6:30 AM", or "6:30" on a 24-hour phone. */
export function formatTime(time: LocalTime, hour12: boolean): string {
  const { clock, period } = timeParts(time, hour12);
  return period ? `${clock} ${period}` : clock;
}

/** As narrow as can be read without doubt: "6:30", "6:30p", "12:15a". */
export function formatCellTime(time: LocalTime, hour12: boolean): string {
  const { clock, period } = timeParts(time, hour12);
  if (period === 'PM') return `${clock}p`;
  return period && time < '01:00' ? `${clock}a` : clock;
}

/** "Jan 12", with the year where `today` is given and lies in another. */
export function formatMonthDay(date: LocalDate, today: LocalDate = date): string {
  const year = yearOf(date) === yearOf(today) ? '' : `, ${yearOf(date)}`;
  return `${monthName(date).slice(0, 3)} ${dayOfMonth(date)}${year}`;
}

/** "Tue, Jan 12", with the year as in `formatMonthDay`. */
export function formatShortDate(date: LocalDate, today: LocalDate = date): string {
  return `${shortWeekdayName(weekdayOf(date))}, ${formatMonthDay(date, today)}`;
}

/** "Friday, January 8". */
export function formatLongDate(date: LocalDate): string {
  return `${weekdayName(weekdayOf(date))}, ${monthName(date)} ${dayOfMonth(date)}`;
}

/** "yesterday", "today", "tomorrow", "Monday" within the coming week, and otherwise the short date. */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  const ahead = daysBetween(today, date);
  if (ahead > 1 && ahead < 7) return weekdayName(weekdayOf(date));
  return ['yesterday', 'today', 'tomorrow'][ahead + 1] ?? formatShortDate(date, today);
}

/** "9 h 12 min" or "2 days 3 h". Rounds up, so a wait never reads as nothing. */
export function formatWait(milliseconds: number): string {
  const total = Math.max(1, Math.ceil(milliseconds / MINUTE));
  const days = Math.floor(total / 1440);
  const hours = Math.floor(total / 60) % 24;
  const minutes = days ? 0 : total % 60;
  return [days && countOf(days, 'day'), hours && `${hours} h`, minutes && `${minutes} min`]
    .filter(Boolean)
    .join(' ');
}

/** "1 day", "2 days". */
export function countOf(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
