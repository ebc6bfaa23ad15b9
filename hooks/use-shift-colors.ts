import { type ColorPair, SHIFT_COLORS } from '@/constants/colors';
import { shiftColorName } from '@/domain/rota/shift-color';
import { useTheme } from '@/hooks/theme-provider';
import type { Shift } from '@/types/rule';

/** A shift's colours in the current theme. A day off, which has no shift, is grey. */
export function useShiftColors(): (shift: Shift | undefined) => ColorPair {
  const { colors, scheme } = useTheme();
  return (shift) =>
    shift
      ? SHIFT_COLORS[shiftColorName(shift)][scheme]
      : { color: colors.onSurfaceVariant, container: colors.surfaceContainerHigh };
}
