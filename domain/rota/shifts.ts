import { SHIFT_COLORS, type ShiftColorName } from '@/constants/colors';
import { FIRST_TIME } from '@/constants/limits';
import { OFF_CODE, type Shift } from '@/types/rule';

import { getLabelError } from '../edits/label-error';
import { type DraftChange, type DraftShift, typePattern, typingError } from './draft';
import { shiftColorName } from './shift-color';

export const SHIFT_COLOR_NAMES = Object.keys(SHIFT_COLORS) as ShiftColorName[];
export const SHIFT_LETTERS = [...'ABCDEFGHIJKLMNPQRSTUVWXYZ'];

export function blankShift(others: readonly Shift[]): Shift {
  const taken = others.map(shiftColorName);
  const color = SHIFT_COLOR_NAMES.find((name) => !taken.includes(name));
  return { code: '', name: '', time: FIRST_TIME, serious: false, color };
}

export function letterError(code: string, others: readonly Shift[]): string | null {
  if (code === OFF_CODE) return `${OFF_CODE} stands for a day off. Pick another letter.`;
  if (!SHIFT_LETTERS.includes(code)) return 'Give the shift one letter, from A to Z.';
  const holder = others.find((other) => other.code === code);
  return holder ? `${holder.name} already has the letter ${code}.` : null;
}

export function nameError(name: string): string | null {
  return name.trim() ? getLabelError(name, 'name') : 'Give the shift a name.';
}

/** The name's initial or, where that cannot be had, the next of its letters that can, or any other. */
export function letterFor(name: string, others: readonly Shift[]): string {
  // NFKD parts a letter from its accent.
  const wanted = [...name.normalize('NFKD').toUpperCase(), ...SHIFT_LETTERS];
  return (name.trim() && wanted.find((letter) => !letterError(letter, others))) || '';
}

/** Adds a shift, or puts it in place of the one that had the letter `was`, on all of that one's days. */
export function putShift(shift: DraftShift, was: string): DraftChange {
  return (draft) => {
    const changed = {
      ...draft,
      shifts: [...draft.shifts.filter((other) => other.code !== was), shift],
      pattern: [...draft.pattern].map((code) => (code === was ? shift.code : code)).join(''),
      typed: null,
      trimmed: '',
    };
    // Text that was refused may have been waiting for this very letter.
    return draft.typed !== null && typingError(draft) ? typePattern(draft.typed)(changed) : changed;
  };
}

export function removeShift(code: string): DraftChange {
  return (draft) => ({
    ...draft,
    shifts: draft.shifts.filter((shift) => shift.code !== code),
    typed: null,
    trimmed: '',
  });
}
