import Paintbrush from 'lucide-react-native/icons/paintbrush';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/scales';
import { useShiftColors } from '@/hooks/use-shift-colors';
import { OFF_CODE, type Shift } from '@/types/rule';

interface BrushesProps {
  shifts: readonly Shift[];
  value: string;
  onChange: (code: string) => void;
}

/** What a tap on a day paints it with. */
export function Brushes({ shifts, value, onChange }: BrushesProps): ReactElement {
  const colorsOf = useShiftColors();
  return (
    <View role="radiogroup" aria-label="Paint with" style={styles.brushes}>
      {[...shifts, undefined].map((shift) => {
        const code = shift?.code ?? OFF_CODE;
        const chosen = code === value;
        const { color, container } = colorsOf(shift);
        const [ink, ground] = chosen ? [container, color] : [color, container];
        return (
          <Touchable
            key={code}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(code)}
            style={[styles.brush, { backgroundColor: ground }]}
          >
            {chosen && (
              <View aria-hidden>
                <Paintbrush size={14} color={ink} />
              </View>
            )}
            <Text variant="label" numberOfLines={1} style={[styles.name, { color: ink }]}>
              {shift?.name ?? 'Off'}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  brushes: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  brush: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xxs,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 5,
    borderRadius: RADIUS.pill,
  },
  name: { flexShrink: 1 },
});
