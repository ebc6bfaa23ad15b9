import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CELL_TEXT_SCALE } from '@/components/month/cell-look';
import { ROW_OF_SEVEN } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/scales';
import { weekOrder } from '@/domain/time/dates';
import { shortWeekdayName } from '@/domain/time/format';
import { useLocale } from '@/hooks/use-app-state';

/** The heads of a month's columns. Screen readers skip them, since each day says its own weekday. */
export function WeekdayNames(): ReactElement {
  const { firstWeekday } = useLocale();
  return (
    <View aria-hidden style={styles.row}>
      {weekOrder(firstWeekday).map((weekday) => (
        <Text
          key={weekday}
          variant="small"
          tone="muted"
          align="center"
          maxFontSizeMultiplier={CELL_TEXT_SCALE}
          style={styles.name}
        >
          {shortWeekdayName(weekday)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...ROW_OF_SEVEN, paddingBottom: SPACE.xs },
  name: { flex: 1 },
});
