import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CELL_TEXT_SCALE } from '@/components/calendar/cell-look';
import { useShiftColors } from '@/components/rota/use-shift-colors';
import { ROW_OF_SEVEN } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/scales';
import { shiftName } from '@/domain/describe';
import { makeStyles } from '@/hooks/theme-provider';
import type { Shift } from '@/types/rule';

interface CycleGridProps {
  pattern: string;
  shifts: readonly Shift[];
  /** The day to ring round, from 1. */
  marked?: number;
  /** Without it the grid is only a picture. */
  onPress?: (day: number) => void;
  /** Makes the days radio buttons, of which `marked` is the one chosen. */
  choice?: boolean;
}

/** The days of a cycle, in rows of seven. */
export function CycleGrid({
  pattern,
  shifts,
  marked,
  onPress,
  choice = false,
}: CycleGridProps): ReactElement {
  const styles = useStyles();
  const colorsOf = useShiftColors();

  function renderDay(code: string, index: number): ReactElement {
    const day = index + 1;
    const shift = shifts.find((each) => each.code === code);
    const { color, container } = colorsOf(shift);
    const label = `Day ${day}, ${shift ? shiftName(shift) : 'off'}`;
    const ink = { style: { color }, maxFontSizeMultiplier: CELL_TEXT_SCALE };
    const tile = (
      <View style={[styles.tile, shift && { backgroundColor: container }, day === marked && styles.marked]}>
        <Text variant="small" weight="medium" {...ink}>
          {day}
        </Text>
        <Text
          variant={shift ? 'button' : 'caption'}
          weight={shift ? 'bold' : 'regular'}
          {...ink}
          style={[ink.style, styles.letter]}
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
        style={styles.day}
      >
        {tile}
      </Touchable>
    ) : (
      <View key={day} accessible role="img" aria-label={label} style={styles.day}>
        {tile}
      </View>
    );
  }

  return (
    <View role={choice ? 'radiogroup' : 'group'} aria-label="Days of the cycle" style={styles.grid}>
      {[...pattern].map(renderDay)}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  grid: { ...ROW_OF_SEVEN, flexWrap: 'wrap' },
  // A hair under a seventh, so that rounding never wraps the seventh day.
  day: { width: '14.28%', padding: SPACE.xxs, borderRadius: RADIUS.sm },
  tile: {
    alignItems: 'center',
    paddingVertical: SPACE.xs,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.sm,
    backgroundColor: colors.surfaceContainerLow,
  },
  marked: { borderColor: colors.primary },
  letter: { lineHeight: 22 },
}));
