import * as v from 'valibot';

import { LABEL_LENGTH, type Range } from '@/constants/limits';

/** A calendar date, "YYYY-MM-DD". These sort and compare as text. */
export type LocalDate = string;
/** A calendar month, "YYYY-MM". */
export type LocalMonth = string;
/** A wall-clock time, "HH:mm". */
export type LocalTime = string;
/** Milliseconds since 1970 in UTC. */
export type Instant = number;

export function isLocalDate(text: string): boolean {
  // Date rolls 30 February over into March, which changes the day of the month.
  return /^\d{4}-\d\d-\d\d$/.test(text) && new Date(text).getUTCDate() === Number(text.slice(8));
}

export function wholeNumber({ min, max }: Range, name: string): v.GenericSchema<number> {
  const message = `${name} must be a whole number from ${min} to ${max}.`;
  return v.pipe(v.number(message), v.integer(message), v.minValue(min, message), v.maxValue(max, message));
}

export const IdSchema = v.pipe(v.string(), v.nonEmpty());
export const DateSchema = v.pipe(v.string(), v.check(isLocalDate, 'That date does not exist.'));
export const TimeSchema = v.pipe(
  v.string(),
  v.regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'That time does not exist.'),
);
export const TimestampSchema = v.pipe(
  v.string(),
  v.check((text) => !Number.isNaN(Date.parse(text))),
);
/** 0 is Sunday. */
export const WeekdaysSchema = v.array(wholeNumber({ min: 0, max: 6 }, 'A weekday'));
export const LabelSchema = v.pipe(
  v.string(),
  v.trim(),
  v.check(
    // Counted in code points, so an emoji is one character.
    (text) => text.length <= LABEL_LENGTH * 2 && [...text].length <= LABEL_LENGTH,
    `A name can be at most ${LABEL_LENGTH} characters.`,
  ),
);
