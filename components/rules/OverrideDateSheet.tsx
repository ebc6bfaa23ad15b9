import { type ReactElement, useState } from 'react';

import { MonthGrid } from '@/components/calendar/MonthGrid';
import { MonthHeader } from '@/components/calendar/MonthHeader';
import { WeekdayNames } from '@/components/calendar/WeekdayNames';
import { FieldError } from '@/components/ui/FieldError';
import { Sheet } from '@/components/ui/Sheet';
import { monthOf } from '@/domain/time/dates';
import { formatMonthDay } from '@/domain/time/format';
import { useOutlook, useToday } from '@/hooks/use-app-state';
import type { LocalDate } from '@/types/fields';

interface OverrideDateSheetProps {
  onPick: (date: LocalDate) => void;
  onClose: () => void;
}

/** Picks the date to override from a month that shows what rings now. */
export function OverrideDateSheet({ onPick, onClose }: OverrideDateSheetProps): ReactElement {
  const outlook = useOutlook();
  const today = useToday();
  const [month, setMonth] = useState(monthOf(today));
  const [error, setError] = useState<string | null>(null);

  function pick(date: LocalDate): void {
    if (date < today) setError(`${formatMonthDay(date, today)} has passed. Pick today or a later date.`);
    else onPick(date);
  }

  return (
    <Sheet
      visible
      title="Override which date?"
      onClose={onClose}
      footer={error && <FieldError message={error} />}
    >
      <MonthHeader month={month} onChange={setMonth} />
      <WeekdayNames />
      <MonthGrid outlook={outlook} month={month} onPressDay={pick} onShow />
    </Sheet>
  );
}
