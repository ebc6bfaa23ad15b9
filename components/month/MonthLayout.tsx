import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROW_OF_SEVEN } from '@/components/ui/layout';
import { TOUCH_TARGET } from '@/constants/scales';
import { weeksOf } from '@/domain/calendar/month-layout';
import { useLocale } from '@/hooks/use-app-state';
import type { LocalDate, LocalMonth } from '@/types/fields';

interface MonthLayoutProps {
  month: LocalMonth;
  /** Give what it returns `flex: 1`. */
  renderDay: (date: LocalDate) => ReactElement;
}

/** A month's days in rows of seven. The rows are a touch target high, and share any height that is spare. */
export function MonthLayout({ month, renderDay }: MonthLayoutProps): ReactElement {
  const { firstWeekday } = useLocale();
  return (
    <View style={styles.month}>
      {weeksOf(month, firstWeekday).map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((date, column) =>
            date ? (
              <Fragment key={date}>{renderDay(date)}</Fragment>
            ) : (
              <View key={column} style={styles.blank} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  month: { flexGrow: 1 },
  week: { ...ROW_OF_SEVEN, flexGrow: 1, minHeight: TOUCH_TARGET },
  blank: { flex: 1 },
});
