import { ROTA_DAYS } from '@/constants/limits';
import { OFF_CODE } from '@/types/rule';

type ParsedPattern = { pattern: string } | { error: string };

/** Spaces, punctuation and dashes of any keyboard, and the quotes and unseen marks that come with a paste. */
const SEPARATORS = /[\s,、.。;:/\\|·・_'"‘’“”\u2010-\u2015\u2212ー\u200B-\u200F-]/g;

/** Upper case, with full-width letters made plain and a zero read as O. */
export function plainLetters(text: string): string {
  return text.normalize('NFKC').replace(SEPARATORS, '').toUpperCase().replace(/0/g, OFF_CODE);
}

/** Reads a cycle as people type it. `codes` are the letters of the shifts on offer. */
export function parsePattern(text: string, codes: readonly string[]): ParsedPattern {
  const pattern = plainLetters(text);
  for (const letter of pattern) {
    if (letter === OFF_CODE || codes.includes(letter)) continue;
    return {
      error: `“${letter}” is not a shift. Type one letter a day: ${codes.join(', ')}, or ${OFF_CODE} for off.`,
    };
  }
  if (pattern.length < ROTA_DAYS.min) return { error: `A cycle needs at least ${ROTA_DAYS.min} days.` };
  if (pattern.length > ROTA_DAYS.max) {
    return { error: `That is ${pattern.length} days. A cycle can be at most ${ROTA_DAYS.max}.` };
  }
  return { pattern };
}
