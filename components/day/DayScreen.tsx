import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AlarmsSection } from '@/components/day/AlarmsSection';
import { DayActions } from '@/components/day/DayActions';
import { HolidayCard } from '@/components/day/HolidayCard';
import { LapsedSection } from '@/components/day/LapsedSection';
import { SeriousSection } from '@/components/day/SeriousSection';
import { MissingDate } from '@/components/navigation/MissingDate';
import { Footnote } from '@/components/ui/Footnote';
import { Screen } from '@/components/ui/Screen';
import { dayTitle } from '@/domain/day/explain';
import { isCalendarDate } from '@/domain/time/dates';
import { useIsPremium, useOutlook, useToday } from '@/hooks/use-app-state';
import { formatShortDate } from '@/domain/time/format';
import { useIsNarrow } from '@/hooks/use-is-narrow';

export function DayScreen(): ReactElement {
  const { date } = useLocalSearchParams<{ date: string }>();
  const { schedule } = useOutlook();
  const today = useToday();
  const premium = useIsPremium();
  const isNarrow = useIsNarrow();
  if (!isCalendarDate(date)) return <MissingDate />;

  const day = schedule.day(date);
  const past = date < today;
  const title = isNarrow ? formatShortDate(date, today) : dayTitle(date, today);
  return (
    <Screen key={date} title={title}>
      <HolidayCard day={day} past={past} />
      <AlarmsSection day={day} past={past} />
      {!premium && !past && <LapsedSection day={day} />}
      <SeriousSection day={day} past={past} />
      {past ? (
        <Footnote>This date has passed, so it can no longer be changed.</Footnote>
      ) : (
        <DayActions day={day} />
      )}
    </Screen>
  );
}
