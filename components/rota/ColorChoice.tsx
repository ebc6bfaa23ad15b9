import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { circle } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/Touchable';
import { SHIFT_COLORS, type ShiftColorName } from '@/constants/colors';
import { SPACE, TOUCH_TARGET } from '@/constants/scales';
import { SHIFT_COLOR_NAMES } from '@/domain/rota/shifts';
import { useTheme } from '@/hooks/theme-provider';

interface ColorChoiceProps {
  value: ShiftColorName;
  onChange: (color: ShiftColorName) => void;
}

export function ColorChoice({ value, onChange }: ColorChoiceProps): ReactElement {
  const { scheme } = useTheme();
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.choice}>
      {SHIFT_COLOR_NAMES.map((name) => {
        const { color, container } = SHIFT_COLORS[name][scheme];
        const chosen = name === value;
        return (
          <Touchable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={chosen}
            onPress={() => onChange(name)}
            style={[circle(TOUCH_TARGET), { backgroundColor: container }]}
          >
            <View aria-hidden style={[circle(chosen ? 32 : 16), { backgroundColor: color }]}>
              {chosen && <Check size={20} color={container} />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { flexDirection: 'row', justifyContent: 'space-between', paddingVertical: SPACE.xs },
});
