import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { datesIn, monthOf } from '@/domain/time/dates';
import { formatCellTime, formatShortDate } from '@/domain/time/format';
import { useLocale, useOutlook, useToday } from '@/hooks/use-app-state';

export function CalendarScreen(): ReactElement {
  const { schedule } = useOutlook();
  const { hour12 } = useLocale();
  const days = datesIn(monthOf(useToday())).map(schedule.day);
  return (
    <Screen title="Sunfetch" leading="none">
      {days.map(({ date, main }) => (
        <Row
          key={date}
          title={formatShortDate(date)}
          value={main ? formatCellTime(main.time, hour12) : 'OFF'}
        />
      ))}
    </Screen>
  );
}
