import type { ReactElement } from 'react';
import { View } from 'react-native';

import { circle } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { weekdayLabels } from '@/components/ui/weekday-labels';
import { SPACE } from '@/constants/scales';
import { makeStyles } from '@/hooks/theme-provider';

interface WeekdayDiscsProps {
  /** 0 is Sunday. */
  weekdays: readonly number[];
  firstWeekday: number;
  inactive?: boolean;
}

/** A small picture of the chosen days, read out as their names. */
export function WeekdayDiscs({ weekdays, firstWeekday, inactive = false }: WeekdayDiscsProps): ReactElement {
  const styles = useStyles();
  const days = weekdayLabels(firstWeekday).map((day) => ({ ...day, chosen: weekdays.includes(day.weekday) }));
  const names = days.filter((day) => day.chosen).map((day) => day.name);

  return (
    <View role="img" aria-label={names.join(', ') || 'No days'} style={styles.row}>
      {days.map(({ weekday, initial, chosen }) => (
        <View
          key={weekday}
          aria-hidden
          style={[styles.disc, chosen && (inactive ? styles.inactive : styles.chosen)]}
        >
          <Text variant="small" tone={chosen ? 'onPrimary' : 'muted'} maxFontSizeMultiplier={1.2}>
            {initial}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    maxWidth: 178,
    marginTop: SPACE.xxs,
    gap: SPACE.xxs,
  },
  disc: { ...circle(22), backgroundColor: colors.surfaceContainerHigh },
  chosen: { backgroundColor: colors.primary },
  inactive: { backgroundColor: colors.onSurfaceVariant },
}));
