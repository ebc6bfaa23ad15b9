import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CELL_TEXT_SCALE } from '@/components/month/cell-look';
import { ROW_OF_SEVEN } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/scales';
import { shiftName } from '@/domain/describe';
import { makeStyles } from '@/hooks/theme-provider';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { useShiftColors } from '@/hooks/use-shift-colors';
import type { Shift } from '@/types/rule';

interface CycleGridProps {
  pattern: string;
  shifts: readonly Shift[];
  /** The day to ring round, from 1. */
  marked?: number;
  /** Stands in place of the marked day's number. */
  markedAs?: string;
  /** Without it the grid is only a picture. */
  onPress?: (day: number) => void;
  /** Makes the days radio buttons, of which `marked` is the one chosen. */
  choice?: boolean;
}

/** The days of a cycle, a week to a row unless it is made of eights. */
export function CycleGrid({
  pattern,
  shifts,
  marked,
  markedAs,
  onPress,
  choice = false,
}: CycleGridProps): ReactElement {
  const styles = useStyles();
  const colorsOf = useShiftColors();
  const eights = useIsNarrow() ? 4 : 8;
  const columns = pattern.length === 8 || pattern.length === 16 ? eights : 7;
  // A hair under its share, so that rounding never wraps a row's last day.
  const place = [styles.day, { width: `${99.99 / columns}%` } as const];

  function renderDay(code: string, index: number): ReactElement {
    const day = index + 1;
    const shift = shifts.find((each) => each.code === code);
    const { color, container } = colorsOf(shift);
    const label = `Day ${day}, ${shift ? shiftName(shift) : 'off'}`;
    const tile = (
      <View style={[styles.tile, shift && { backgroundColor: container }, day === marked && styles.marked]}>
        <Text variant="small" weight="medium" allowFontScaling={false} style={[styles.number, { color }]}>
          {(day === marked && markedAs) || day}
        </Text>
        <Text
          variant={shift ? 'button' : 'caption'}
          weight={shift ? 'bold' : 'regular'}
          maxFontSizeMultiplier={CELL_TEXT_SCALE}
          style={[styles.letter, { color }]}
        >
          {shift ? code : 'OFF'}
        </Text>
      </View>
    );
    return onPress ? (
      <Touchable
        key={day}
        {...(choice && { role: 'radio', 'aria-checked': day === marked })}
        aria-label={label}
        onPress={() => onPress(day)}
        style={place}
      >
        {tile}
      </Touchable>
    ) : (
      <View key={day} accessible role="img" aria-label={label} style={place}>
        {tile}
      </View>
    );
  }

  return (
    <View
      role={choice ? 'radiogroup' : 'group'}
      aria-label="Days of the cycle"
      style={[styles.grid, { minWidth: columns * TOUCH_TARGET + 1 }]}
    >
      {[...pattern].map(renderDay)}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  grid: { ...ROW_OF_SEVEN, flexWrap: 'wrap' },
  day: { padding: SPACE.xxs, borderRadius: RADIUS.sm },
  tile: {
    alignItems: 'center',
    paddingVertical: SPACE.xs,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.sm,
    backgroundColor: colors.surfaceContainerLow,
  },
  marked: { borderColor: colors.primary },
  number: { fontSize: 11 },
  letter: { lineHeight: 22 },
}));
