import { type Colors, type Scheme, SHIFT_COLORS } from '@/constants/colors';
import type { DaySummary } from '@/domain/calendar/day-summary';

/** Seven columns leave little room for the phone's text size. Day Detail has the same facts at full size. */
export const CELL_TEXT_SCALE = 1.25;

/** The size of a cell's paw, palm and shift marks, in points. */
export const MARK_SIZE = 13;

interface CellLook {
  ground: string | undefined;
  day: string;
  time: string;
  paw: string;
  extras: string;
  outline: string;
}

export function isGoingToRing({ time, skipped, when }: DaySummary): boolean {
  return time !== null && !skipped && when !== 'past';
}

export function cellLook(summary: DaySummary, colors: Colors, scheme: Scheme): CellLook {
  const { when, holiday, shiftColor, decidedBy } = summary;
  if (when === 'today') {
    const ink = holiday ? colors.holidayContainer : colors.onPrimary;
    const ground = holiday ? colors.holiday : colors.primary;
    return { ground, day: ink, time: ink, paw: ink, extras: ink, outline: colors.inversePrimary };
  }

  const muted = colors.onSurfaceVariant;
  const past = when === 'past';
  const quiet: CellLook = {
    ground: undefined,
    day: muted,
    time: muted,
    paw: past ? colors.outline : colors.tertiary,
    extras: past ? muted : colors.primary,
    outline: past ? colors.outlineVariant : colors.primary,
  };
  if (holiday)
    return { ...quiet, ground: colors.holidayContainer, day: colors.holiday, time: colors.holiday };
  if (!isGoingToRing(summary)) return quiet;
  return {
    ...quiet,
    ground: shiftColor ? SHIFT_COLORS[shiftColor][scheme].container : colors.surfaceContainerLow,
    time: decidedBy === 'override' || decidedBy === 'nthWeek' ? colors.primary : colors.onSurface,
  };
}

/** The largest type in which a time such as "10:30p" fits across a cell. */
export function largestTimeSize(time: string, narrow: boolean): number {
  const room = narrow ? 38 : 43;
  // Figures are tabular, and the colon is about half of one.
  return Math.floor((2 * room) / (0.6 * (time.length - 0.5))) / 2;
}
