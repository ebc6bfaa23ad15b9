import { memo, type ReactElement } from 'react';

import { DayCell } from '@/components/month/DayCell';
import { MonthLayout } from '@/components/month/MonthLayout';
import { summarizeDay } from '@/domain/calendar/day-summary';
import type { Outlook } from '@/domain/outlook';
import { useLocale, useToday } from '@/hooks/use-app-state';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import type { LocalDate, LocalMonth } from '@/types/fields';

interface MonthGridProps {
  outlook: Outlook;
  month: LocalMonth;
  /** Without it the grid is a read-only preview. Keep it the same between renders. */
  onPressDay?: (date: LocalDate) => void;
  /** For the Calendar's month on show, whose cells alone have test ids and take the keyboard's focus. */
  onShow?: boolean;
  /** Multiplies the size of each cell's text and marks. */
  cellScale?: number;
}

/** Each day of a month with its alarm. `MonthHeader` and `WeekdayNames` go above it. */
export const MonthGrid = memo(function MonthGrid({
  outlook,
  month,
  onPressDay,
  onShow = false,
  cellScale = 1,
}: MonthGridProps): ReactElement {
  const today = useToday();
  const { hour12 } = useLocale();
  const narrow = useIsNarrow();
  return (
    <MonthLayout
      month={month}
      renderDay={(date) => (
        <DayCell
          {...summarizeDay(outlook, date, today, hour12)}
          narrow={narrow}
          scale={cellScale}
          onShow={onShow}
          onPress={onPressDay}
        />
      )}
    />
  );
});
