import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { SHIFT_COLORS, type ShiftColorName } from '@/constants/colors';
import { FONTS } from '@/constants/scales';
import { useTheme } from '@/hooks/theme-provider';

interface ShiftMarkProps {
  code: string;
  color: ShiftColorName;
  quiet?: boolean;
}

/** A shift's letter on its colour. */
export function ShiftMark({ code, color: name, quiet = false }: ShiftMarkProps): ReactElement {
  const { color, container } = SHIFT_COLORS[name][useTheme().scheme];
  const look = quiet ? { color, backgroundColor: container } : { color: container, backgroundColor: color };
  return (
    <Text allowFontScaling={false} style={[styles.mark, look]}>
      {code}
    </Text>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 13,
    borderRadius: 4,
    overflow: 'hidden',
    fontFamily: FONTS.bold,
    fontSize: 10,
    lineHeight: 13,
    textAlign: 'center',
  },
});
