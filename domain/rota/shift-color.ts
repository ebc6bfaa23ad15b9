import { SHIFT_COLORS, type ShiftColorName } from '@/constants/colors';
import type { Shift } from '@/types/rule';

const USUAL_COLORS: Record<string, ShiftColorName> = { D: 'amber', E: 'teal', N: 'indigo', W: 'green' };

/** The shift's own colour or, where it has none that the app knows, the usual one for its letter. */
export function shiftColorName({ code, color }: Pick<Shift, 'code' | 'color'>): ShiftColorName {
  if (color !== undefined && Object.hasOwn(SHIFT_COLORS, color)) return color as ShiftColorName;
  return USUAL_COLORS[code] ?? 'slate';
}
