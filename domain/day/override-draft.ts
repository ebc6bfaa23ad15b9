import { FIRST_TIME } from '@/constants/limits';
import type { DateOverride } from '@/types/exceptions';

import type { ResolvedDay } from '../resolution/resolve-day';
import { shiftFrom } from './claims';

/** Where the override editor starts. Saved as it is, an existing override changes nothing about its date. */
export function overrideDraft(day: ResolvedDay, saved: DateOverride | undefined): DateOverride {
  const { date, winner, seriousFrom } = day;
  const shiftCode = shiftFrom(winner?.source)?.code;
  if (!saved) return { date, time: winner?.time ?? FIRST_TIME, serious: null, shiftCode };
  if (winner?.source.kind !== 'override') return saved;
  return {
    date,
    // A swap has followed its shift's time since it was saved.
    time: winner.time,
    // The date's own switch was turned on since, and saving Serious as off would clear it.
    serious: saved.serious === false ? seriousFrom === 'date' : saved.serious,
    shiftCode,
  };
}
