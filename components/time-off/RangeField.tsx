import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DatePicker } from '@/components/month/DatePicker';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/scales';
import { addDays } from '@/domain/time/dates';
import { countOf, formatShortDate } from '@/domain/time/format';
import { lengthOf, pickDate, type RangeChoice } from '@/domain/time-off/range';
import { makeStyles } from '@/hooks/theme-provider';
import { useToday } from '@/hooks/use-app-state';

const ENDS = [
  { end: 'startDate', name: 'First day' },
  { end: 'endDate', name: 'Last day' },
] as const;
const WEEKS = [1, 2, 3];

interface RangeFieldProps {
  value: RangeChoice;
  onChange: (choice: RangeChoice) => void;
}

export function RangeField({ value, onChange }: RangeFieldProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const { range, picking } = value;
  const startDate = range?.startDate ?? today;

  return (
    <>
      <View role="radiogroup" aria-label="The day to pick" style={styles.row}>
        {ENDS.map(({ end, name }) => (
          <Touchable
            key={end}
            role="radio"
            aria-checked={end === picking}
            disabled={!range && end === 'endDate'}
            onPress={() => onChange({ range, picking: end })}
            style={[styles.end, end === picking && styles.picking]}
          >
            <Text variant="small" tone={end === picking ? 'primary' : 'muted'}>
              {name}
            </Text>
            <Text variant={range ? 'button' : 'body'} tone={range ? 'onSurface' : 'muted'}>
              {range ? formatShortDate(range[end], today) : end === picking ? 'Tap a date' : 'Not set'}
            </Text>
          </Touchable>
        ))}
      </View>
      <DatePicker
        first={range?.startDate ?? null}
        last={range?.endDate}
        earliest={today}
        onPick={(date) => onChange(pickDate(value, date))}
      />
      <View role="radiogroup" aria-label="Length" style={styles.row}>
        {WEEKS.map((weeks) => (
          <Chip
            key={weeks}
            label={countOf(weeks, 'week')}
            selected={range !== null && lengthOf(range) === weeks * 7}
            onPress={() =>
              onChange({
                range: { startDate, endDate: addDays(startDate, weeks * 7 - 1) },
                picking: 'endDate',
              })
            }
            style={styles.length}
          />
        ))}
      </View>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  end: {
    flex: 1,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.md,
    backgroundColor: colors.surfaceContainerLow,
  },
  picking: { borderColor: colors.primary },
  length: { flexGrow: 1 },
}));
