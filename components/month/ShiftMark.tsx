import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { MARK_SIZE } from '@/components/month/cell-look';
import { SHIFT_COLORS, type ShiftColorName } from '@/constants/colors';
import { FONTS } from '@/constants/scales';
import { useTheme } from '@/hooks/theme-provider';

interface ShiftMarkProps {
  code: string;
  color: ShiftColorName;
  quiet?: boolean;
  /** Multiplies `MARK_SIZE`. */
  scale?: number;
}

/** A shift's letter on its colour. */
export function ShiftMark({ code, color: name, quiet = false, scale = 1 }: ShiftMarkProps): ReactElement {
  const { color, container } = SHIFT_COLORS[name][useTheme().scheme];
  const look = quiet ? { color, backgroundColor: container } : { color: container, backgroundColor: color };
  const dimensions = { width: MARK_SIZE * scale, lineHeight: MARK_SIZE * scale, fontSize: 10 * scale };
  return (
    <Text allowFontScaling={false} style={[styles.mark, dimensions, look]}>
      {code}
    </Text>
  );
}

const styles = StyleSheet.create({
  mark: {
    borderRadius: 4,
    overflow: 'hidden',
    fontFamily: FONTS.bold,
    textAlign: 'center',
  },
});
