import { USUAL_SHIFTS } from '@/constants/rota-patterns';
import type { LocalDate } from '@/types/fields';
import { OFF_CODE, type RotaRule, type Rule, type Shift } from '@/types/rule';

import { daysBetween, weekdayOf } from '../time/dates';
import { parsePattern } from './parse-pattern';
import { commonPattern } from './wording';

/** `savedAs` is the letter that it is stored under, by which swaps know it. */
export type DraftShift = Shift & { savedAs?: string };

export interface RotaDraft extends RotaRule {
  /** Only those saved or changed by the user. `shiftsInUse` has them all. */
  shifts: DraftShift[];
  /** Ties the cycle to the calendar. Until the user has `stated` it, a new start date becomes day 1. */
  anchor: { date: LocalDate; day: number; stated: boolean };
  /** The text in the pattern's field, until the cycle is changed in another way. */
  typed: string | null;
  /** Days cut off the end, which come back when the cycle is lengthened. */
  trimmed: string;
}

export type DraftChange = (draft: RotaDraft) => RotaDraft;

/** The date that the editor asks about: today while the rota runs, and otherwise its first. */
export function askedDate({ startDate, endDate }: RotaRule, today: LocalDate): LocalDate {
  return startDate <= today && today <= (endDate ?? today) ? today : startDate;
}

/** From 1. */
export function cycleDayOn({ anchor, pattern: { length } }: RotaDraft, date: LocalDate): number {
  return ((((anchor.day - 1 + daysBetween(anchor.date, date)) % length) + length) % length) + 1;
}

export function blankRota(blank: Rule, today: LocalDate): RotaRule {
  const cycle = { startDate: today, endDate: null, pattern: OFF_CODE.repeat(7), shifts: [] };
  return { ...blank, ...cycle, kind: 'rota', weekdays: [], time: null, ringsOnHolidays: true };
}

export function draftOf({ startDay = 1, ...rota }: RotaRule, today: LocalDate): RotaDraft {
  const draft = {
    ...rota,
    shifts: rota.shifts.map((shift) => ({ ...shift, savedAs: shift.code })),
    anchor: { date: rota.startDate, day: startDay, stated: startDay > 1 },
    typed: null,
    trimmed: '',
  };
  // Anchored on today, a running rota keeps its place when its cycle changes length.
  const date = askedDate(rota, today);
  return { ...draft, anchor: { ...draft.anchor, date, day: cycleDayOn(draft, date) } };
}

/** Everything that can be painted or typed: the usual shifts, as the user has them, and then the user's own. */
export function shiftsOnOffer({ shifts }: RotaDraft): DraftShift[] {
  return [...new Map([...USUAL_SHIFTS, ...shifts].map((shift) => [shift.code, shift])).values()];
}

/** What is saved. A shift of the user's that no day has is kept, for swaps. */
export function shiftsInUse(draft: RotaDraft): DraftShift[] {
  return shiftsOnOffer(draft).filter(
    (shift) => draft.shifts.includes(shift) || draft.pattern.includes(shift.code),
  );
}

function readTyped(draft: RotaDraft, text: string): ReturnType<typeof parsePattern> {
  return parsePattern(
    text,
    shiftsOnOffer(draft).map((shift) => shift.code),
  );
}

export function typingError(draft: RotaDraft): string | null {
  const read = draft.typed === null ? null : readTyped(draft, draft.typed);
  return read && 'error' in read ? read.error : null;
}

/** Set where the cycle has lost the day that the user said they were on. Guessing another would ring wrongly. */
export function anchorError({ anchor, pattern }: RotaDraft): string | null {
  return anchor.day > pattern.length
    ? `The cycle no longer has a day ${anchor.day}. Say again which day you are on.`
    : null;
}

/** The day of the cycle on `askedDate`, unless that has to be asked again. */
export function askedDay(draft: RotaDraft, today: LocalDate): number | undefined {
  return anchorError(draft) ? undefined : cycleDayOn(draft, askedDate(draft, today));
}

export function typePattern(text: string): DraftChange {
  return (draft) => {
    const read = readTyped(draft, text);
    return { ...draft, typed: text, ...('pattern' in read && { pattern: read.pattern, trimmed: '' }) };
  };
}

/** Painting a day with the shift that it already has makes it a day off. */
export function paintDay(day: number, code: string): DraftChange {
  return (draft) => {
    const days = [...draft.pattern];
    days[day - 1] = days[day - 1] === code ? OFF_CODE : code;
    return { ...draft, pattern: days.join(''), typed: null };
  };
}

export function setLength(length: number): DraftChange {
  return (draft) => {
    const days = (draft.pattern + draft.trimmed).padEnd(length, OFF_CODE);
    return { ...draft, pattern: days.slice(0, length), trimmed: days.slice(length), typed: null };
  };
}

/** Moves the cycle and leaves the start date, so no earlier date changes hands. */
export function setCycleDay(date: LocalDate, day: number): DraftChange {
  // "It starts on day 1" says no more than the start date does, and still holds when that moves.
  return (draft) => ({ ...draft, anchor: { date, day, stated: day > 1 || date !== draft.startDate } });
}

/** Day 1 is `date` or, for a pattern that follows the working week, the Monday of its week. */
function beginningOn(date: LocalDate, pattern: string): RotaDraft['anchor'] {
  return { date, day: commonPattern(pattern)?.fromMonday ? weekdayOf(date) || 7 : 1, stated: false };
}

export function setStartDate(startDate: LocalDate): DraftChange {
  return (draft) => {
    const anchor = draft.anchor.stated ? draft.anchor : beginningOn(startDate, draft.pattern);
    return { ...draft, startDate, anchor };
  };
}

export function pickPattern(pattern: string, today: LocalDate): DraftChange {
  return (draft) => {
    const anchor = pattern === draft.pattern ? draft.anchor : beginningOn(askedDate(draft, today), pattern);
    return { ...draft, pattern, anchor, typed: null, trimmed: '' };
  };
}
