import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { SPACE } from '@/constants/scales';
import { shiftName } from '@/domain/describe';
import type { Shift } from '@/types/rule';

interface ShiftSwapProps {
  shifts: readonly Shift[];
  code: string | undefined;
  onPick: (shift: Shift) => void;
}

export function ShiftSwap({ shifts, code, onPick }: ShiftSwapProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Swap to a shift" style={styles.shifts}>
      {shifts.map((shift) => (
        <Chip
          key={shift.code}
          label={shiftName(shift)}
          selected={shift.code === code}
          onPress={() => onPick(shift)}
          style={styles.shift}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  shifts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  shift: { flexGrow: 1, flexShrink: 1 },
});
