import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AlarmsSection } from '@/components/day/AlarmsSection';
import { DayActions } from '@/components/day/DayActions';
import { HolidayCard } from '@/components/day/HolidayCard';
import { LapsedSection } from '@/components/day/LapsedSection';
import { MissingDate } from '@/components/day/MissingDate';
import { SeriousSection } from '@/components/day/SeriousSection';
import { Hint } from '@/components/rules/Hint';
import { Screen } from '@/components/ui/Screen';
import { dayTitle } from '@/domain/day/explain';
import { isCalendarDate } from '@/domain/time/dates';
import { useIsPremium, useOutlook, useToday } from '@/hooks/use-app-state';

export function DayScreen(): ReactElement {
  const { date } = useLocalSearchParams<{ date: string }>();
  const { schedule } = useOutlook();
  const today = useToday();
  const premium = useIsPremium();
  if (!isCalendarDate(date)) return <MissingDate />;

  const day = schedule.day(date);
  const past = date < today;
  return (
    <Screen key={date} title={dayTitle(date, today)}>
      <HolidayCard day={day} past={past} />
      <AlarmsSection day={day} past={past} />
      {!premium && !past && <LapsedSection day={day} />}
      <SeriousSection day={day} past={past} />
      {past ? <Hint>This date has passed, so it can no longer be changed.</Hint> : <DayActions day={day} />}
    </Screen>
  );
}
