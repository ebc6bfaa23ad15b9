import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Disc } from '@/components/ui/Disc';
import { ROW_OF_SEVEN } from '@/components/ui/layout';
import { weekdayLabels } from '@/components/ui/weekday-labels';

interface WeekdayPickerProps {
  /** 0 is Sunday. */
  value: readonly number[];
  onChange: (weekdays: number[]) => void;
  firstWeekday: number;
  /** Allows one day only. */
  single?: boolean;
}

export function WeekdayPicker({
  value,
  onChange,
  firstWeekday,
  single = false,
}: WeekdayPickerProps): ReactElement {
  function toggled(weekday: number): number[] {
    return value.includes(weekday)
      ? value.filter((day) => day !== weekday)
      : [...value, weekday].sort((a, b) => a - b);
  }

  return (
    <View role={single ? 'radiogroup' : 'group'} aria-label="Days of the week" style={styles.row}>
      {weekdayLabels(firstWeekday).map(({ weekday, name, initial }) => (
        <Disc
          key={weekday}
          role={single ? 'radio' : 'checkbox'}
          text={initial}
          label={name}
          selected={value.includes(weekday)}
          onPress={() => onChange(single ? [weekday] : toggled(weekday))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { ...ROW_OF_SEVEN, justifyContent: 'space-between' } });
