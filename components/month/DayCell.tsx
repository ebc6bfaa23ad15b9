import TreePalm from 'lucide-react-native/icons/tree-palm';
import { memoizeOne } from 'memoize-one';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { Paw } from '@/components/art/Paw';
import {
  CELL_TEXT_SCALE,
  cellLook,
  isGoingToRing,
  largestTimeSize,
  MARK_SIZE,
} from '@/components/month/cell-look';
import { ShiftMark } from '@/components/month/ShiftMark';
import { Touchable } from '@/components/ui/Touchable';
import { FONTS, RADIUS } from '@/constants/scales';
import type { DaySummary } from '@/domain/calendar/day-summary';
import { dayOfMonth } from '@/domain/time/dates';
import { useTheme } from '@/hooks/theme-provider';
import type { LocalDate } from '@/types/fields';

interface DayCellProps extends DaySummary {
  narrow: boolean;
  /** Multiplies the size of the text and the marks. */
  scale: number;
  onShow: boolean;
  onPress?: (date: LocalDate) => void;
}

/** Up to three months of these are drawn at once, so it uses plain text in place of the app's own. */
export const DayCell = memo(function DayCell(props: DayCellProps): ReactElement {
  const { date, time, paw, extras, shiftCode, shiftColor, label, narrow, scale, onShow, onPress } = props;
  const { colors, scheme } = useTheme();
  const look = cellLook(props, colors, scheme);
  const shown = time ?? 'OFF';
  const largest = largestTimeSize(shown, narrow);
  const fontSize = Math.min(largest, time ? (narrow ? 15 : 16) : 13);
  const markSize = MARK_SIZE * scale;
  const scaledStyles = getScaledStyles(scale);
  const testID = onShow ? `day-${date}` : undefined;

  const tile = (
    <View style={[styles.tile, narrow && styles.narrowTile, { backgroundColor: look.ground }]}>
      {props.decidedBy === 'override' && <View style={[styles.outline, { borderColor: look.outline }]} />}
      <Text
        maxFontSizeMultiplier={CELL_TEXT_SCALE}
        style={[styles.day, scaledStyles.day, { color: look.day }]}
      >
        {dayOfMonth(date)}
      </Text>
      <Text
        testID={onShow ? `day-time-${date}` : undefined}
        maxFontSizeMultiplier={Math.min(CELL_TEXT_SCALE, largest / fontSize)}
        style={[
          styles.time,
          scaledStyles.time,
          isGoingToRing(props) && styles.ringing,
          props.skipped && styles.skipped,
          { color: look.time, fontSize: fontSize * scale },
        ]}
      >
        {shown}
      </Text>
      <View style={[styles.marks, scaledStyles.marks]}>
        {shiftCode && shiftColor && (
          <ShiftMark code={shiftCode} color={shiftColor} scale={scale} quiet={props.when === 'past'} />
        )}
        {props.decidedBy === 'timeOff' && <TreePalm aria-hidden size={markSize} color={look.day} />}
        {paw && <Paw size={markSize} color={look.paw} hollow={paw === 'hollow'} />}
        {extras > 0 && (
          <Text
            allowFontScaling={false}
            style={[styles.extras, scaledStyles.extras, { color: look.extras }]}
          >{`+${extras}`}</Text>
        )}
      </View>
    </View>
  );

  return onPress ? (
    <Touchable
      testID={testID}
      aria-label={label}
      tabIndex={onShow ? 0 : -1}
      onPress={() => onPress(date)}
      style={styles.cell}
    >
      {tile}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={styles.cell}>
      {tile}
    </View>
  );
});

// The three lines fit a touch target exactly, and move apart as far as their `maxHeight` in a taller cell.
const getScaledStyles = memoizeOne((scale: number) =>
  StyleSheet.create({
    day: { fontSize: 12 * scale, lineHeight: 12 * scale, maxHeight: 18 * scale },
    time: { lineHeight: 16 * scale, maxHeight: 22 * scale },
    marks: { height: MARK_SIZE * scale },
    extras: { fontSize: 11 * scale, lineHeight: MARK_SIZE * scale },
  }),
);

const styles = StyleSheet.create({
  cell: { flex: 1, borderRadius: RADIUS.sm },
  tile: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', margin: 1.5, borderRadius: RADIUS.sm },
  narrowTile: { margin: 1, borderRadius: 10 },
  outline: { position: 'absolute', inset: 0, borderWidth: 1.5, borderRadius: 11 },
  day: { flexGrow: 1, fontFamily: FONTS.medium },
  time: {
    flexGrow: 1,
    fontFamily: FONTS.regular,
    fontVariant: ['tabular-nums'],
    letterSpacing: -0.2,
  },
  ringing: { fontFamily: FONTS.bold },
  skipped: { textDecorationLine: 'line-through' },
  marks: { flexDirection: 'row', alignItems: 'center', gap: 1.5 },
  extras: { fontFamily: FONTS.bold },
});
