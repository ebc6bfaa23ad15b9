import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BannerSlot } from '@/components/calendar/BannerSlot';
import { CalendarHeader } from '@/components/calendar/CalendarHeader';
import { MonthView } from '@/components/calendar/MonthView';
import { NextAlarmCard } from '@/components/calendar/NextAlarmCard';
import { Warnings } from '@/components/calendar/Warnings';
import { Screen } from '@/components/ui/Screen';
import { CALENDAR_WIDTH, SPACE } from '@/constants/scales';

/** It reads no state itself, so each part is drawn again only for what that part shows. */
export function CalendarScreen(): ReactElement {
  return (
    <Screen
      header={<CalendarHeader />}
      footer={<BannerSlot />}
      flushFooter
      maxWidth={CALENDAR_WIDTH}
      contentStyle={styles.body}
    >
      <View style={styles.cards}>
        <NextAlarmCard />
        <Warnings />
      </View>
      <MonthView />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Months slide from edge to edge.
  body: { gap: 0, paddingHorizontal: 0, paddingBottom: 0 },
  cards: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});
