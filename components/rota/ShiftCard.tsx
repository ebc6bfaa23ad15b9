import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SeriousBadge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { circle } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/scales';
import { shiftName } from '@/domain/describe';
import { formatTime } from '@/domain/time/format';
import { useLocale } from '@/hooks/use-app-state';
import { useShiftColors } from '@/hooks/use-shift-colors';
import type { Shift } from '@/types/rule';

export function ShiftCard({ shift, onPress }: { shift: Shift; onPress?: () => void }): ReactElement {
  const { color, container } = useShiftColors()(shift);
  const time = formatTime(shift.time, useLocale().hour12);
  return (
    <Card
      label={`${shiftName(shift)}, alarm ${time}${shift.serious ? ', Serious' : ''}`}
      chevron={onPress !== undefined}
      onPress={onPress}
    >
      <View style={styles.row}>
        <View aria-hidden style={[circle(36), { backgroundColor: container }]}>
          <Text variant="button" weight="bold" allowFontScaling={false} style={{ color }}>
            {shift.code}
          </Text>
        </View>
        <View style={styles.words}>
          <Text variant="subhead">{time}</Text>
          <Text variant="detail" tone="muted">
            {shiftName(shift)}
          </Text>
        </View>
        {shift.serious && <SeriousBadge />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.md },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 80 },
});
