import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { CELL_TEXT_SCALE } from '@/components/month/cell-look';
import { MonthHeader } from '@/components/month/MonthHeader';
import { MonthLayout } from '@/components/month/MonthLayout';
import { WeekdayNames } from '@/components/month/WeekdayNames';
import { circle } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/scales';
import { dayOfMonth, monthOf, yearOf } from '@/domain/time/dates';
import { formatLongDate } from '@/domain/time/format';
import { makeStyles } from '@/hooks/theme-provider';
import { useToday } from '@/hooks/use-app-state';
import type { LocalDate } from '@/types/fields';

interface DatePickerProps {
  /** The chosen date, or with `last` the first of a range. */
  first: LocalDate | null;
  last?: LocalDate | null;
  earliest?: LocalDate;
  onPick: (date: LocalDate) => void;
}

export function DatePicker({ first, last = first, earliest = '', onPick }: DatePickerProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const wanted = first ?? today;
  const [month, setMonth] = useState(monthOf(wanted < earliest ? earliest : wanted));

  function renderDay(date: LocalDate): ReactElement {
    const chosen = first !== null && last !== null && first <= date && date <= last;
    const isEnd = date === first || date === last;
    const disabled = date < earliest;
    return (
      <Touchable
        aria-label={`${formatLongDate(date)}, ${yearOf(date)}${date === today ? ', current date' : ''}${chosen ? ', chosen' : ''}`}
        disabled={disabled}
        onPress={() => onPick(date)}
        style={styles.day}
      >
        {chosen && (
          <View style={[styles.band, date === first && styles.opening, date === last && styles.closing]} />
        )}
        <View style={[styles.disc, date === today && styles.today, isEnd && styles.end]}>
          <Text
            weight={isEnd || date === today ? 'bold' : disabled ? 'light' : 'medium'}
            tone={isEnd ? 'onPrimary' : disabled ? 'outline' : 'onSurface'}
            maxFontSizeMultiplier={CELL_TEXT_SCALE}
          >
            {dayOfMonth(date)}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <View>
      <MonthHeader month={month} onChange={setMonth} />
      <WeekdayNames />
      <View style={styles.sixWeeks}>
        <MonthLayout month={month} renderDay={renderDay} />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  // Every month is as tall as the longest, so that in a sheet the month buttons stay under the finger.
  sixWeeks: { minHeight: 6 * TOUCH_TARGET },
  day: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.sm },
  disc: circle(TOUCH_TARGET - SPACE.xs),
  today: { borderWidth: 1.5, borderColor: colors.primary },
  end: { backgroundColor: colors.primary },
  band: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: TOUCH_TARGET - SPACE.xs,
    backgroundColor: colors.primaryContainer,
  },
  opening: { left: '50%' },
  closing: { right: '50%' },
}));
