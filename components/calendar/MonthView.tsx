import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HolidayNotice } from '@/components/calendar/HolidayNotice';
import { Legend } from '@/components/calendar/Legend';
import { MonthPager } from '@/components/calendar/MonthPager';
import { MonthHeader } from '@/components/month/MonthHeader';
import { SPACE } from '@/constants/scales';
import { monthOnPage, pageOf } from '@/domain/calendar/month-layout';
import { yearOf } from '@/domain/time/dates';
import { useToday } from '@/hooks/use-app-state';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { useMonthPager } from '@/hooks/use-month-pager';

/** Everything that changes with the month on show. */
export function MonthView(): ReactElement {
  const today = useToday();
  const narrow = useIsNarrow();
  const pager = useMonthPager();
  const month = monthOnPage(pager.page);

  return (
    <>
      <View style={[styles.header, !narrow && styles.roomy]}>
        <MonthHeader
          month={month}
          onChange={(next) => pager.turnTo(pageOf(next))}
          onToday={() => pager.turnTo(pageOf(today))}
        />
      </View>
      <MonthPager {...pager} />
      <HolidayNotice year={yearOf(month)} />
      <Legend month={month} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: SPACE.lg, paddingRight: SPACE.sm },
  roomy: { paddingTop: SPACE.sm, paddingBottom: SPACE.xs },
});
