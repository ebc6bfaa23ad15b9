import type { RotaRule } from '@/types/rule';

import type { Edit } from '../edits/edit';
import { rotaFinder, shiftOf } from '../resolution/rota';
import { cycleDayOn, type RotaDraft, shiftsInUse } from './draft';

/** The record that a draft is saved as. */
export function rotaOf(draft: RotaDraft): RotaRule {
  const { anchor, typed, trimmed, ...rota } = draft;
  const shifts = shiftsInUse(draft).map(({ savedAs, ...shift }) => shift);
  const startDay = cycleDayOn(draft, draft.startDate);
  return { ...rota, shifts, ...(startDay > 1 && { startDay }) };
}

/** A swap follows its shift to a new letter, and keeps the last time of a shift that is removed. */
export function carrySwaps(saved: RotaRule, { shifts }: RotaDraft): Edit {
  const rotaOn = rotaFinder([saved]);
  return ({ data }) => {
    const overrides = data.overrides.map((override) => {
      const was = shiftOf(rotaOn(override.date), override.shiftCode);
      if (!was) return override;
      const now = shifts.find((shift) => shift.savedAs === was.code);
      return now?.code === was.code
        ? override
        : { ...override, shiftCode: now?.code, time: (now ?? was).time };
    });
    return overrides.some((override, index) => override !== data.overrides[index]) ? { overrides } : {};
  };
}

/** Whether `other` is under way when `rota` starts, and so can be ended the day before. */
export function canHandOver(other: RotaRule, { startDate }: RotaRule): boolean {
  return other.startDate < startDate && startDate <= (other.endDate ?? startDate);
}
