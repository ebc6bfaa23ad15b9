import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';

import { DateField } from '@/components/editor/DateField';
import { DatePicker } from '@/components/month/DatePicker';
import { CycleGrid } from '@/components/rota/CycleGrid';
import { Footnote } from '@/components/ui/Footnote';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { shiftName } from '@/domain/describe';
import { askedDate, askedDay, setCycleDay, setStartDate, shiftsInUse } from '@/domain/rota/draft';
import { cycleDayHint } from '@/domain/rota/wording';
import { formatMonthDay, formatShortDate } from '@/domain/time/format';
import { useToday } from '@/hooks/use-app-state';
import type { DraftProps } from '@/hooks/use-rota-draft';

interface DateFieldsProps extends DraftProps {
  /** Whether the sheet that asks for the day of the cycle is open. */
  asking: boolean;
  onAsking: (asking: boolean) => void;
}

/** Where the cycle lies on the calendar, and from when to when it rings. */
export function DateFields({ draft, change, asking, onAsking }: DateFieldsProps): ReactElement {
  const today = useToday();
  const { pattern, startDate, endDate } = draft;
  const shifts = shiftsInUse(draft);
  const date = askedDate(draft, today);
  const day = askedDay(draft, today);
  const shift = day && shifts.find(({ code }) => code === pattern[day - 1]);
  const otherDate = date === today ? null : formatMonthDay(date, today);
  const [pickingStart, setPickingStart] = useState(false);
  const startRow = (
    <Row
      icon={CalendarDays}
      title="Start date"
      value={formatShortDate(startDate, today)}
      onPress={() => setPickingStart(true)}
    />
  );

  return (
    <>
      <Group>
        <Row
          icon={MapPin}
          {...(day
            ? {
                title: `${otherDate ?? 'Today'} is day ${day} of ${pattern.length}`,
                subtitle: shift ? shiftName(shift) : 'A day off',
              }
            : { title: 'Which day are you on?', subtitle: 'The cycle is shorter now', tint: 'error' })}
          onPress={() => onAsking(true)}
        />
        {startRow}
        <DateField
          icon={CalendarOff}
          title="End date"
          value={endDate}
          earliest={startDate}
          onChange={(end) => change({ endDate: end })}
          none={{ label: 'No end date', onPress: () => change({ endDate: null }) }}
        />
      </Group>
      <Sheet visible={asking} title={`Which day is ${otherDate ?? 'today'}?`} onClose={() => onAsking(false)}>
        <Footnote>{cycleDayHint(pattern, date)}</Footnote>
        <CycleGrid
          choice
          pattern={pattern}
          shifts={shifts}
          marked={day}
          onPress={(picked) => {
            change(setCycleDay(date, picked));
            onAsking(false);
          }}
        />
        <Footnote>Does the rota begin on another date?</Footnote>
        <Group>{startRow}</Group>
      </Sheet>
      <Sheet visible={pickingStart} title="Start date" onClose={() => setPickingStart(false)}>
        <DatePicker
          first={startDate}
          onPick={(start) => {
            change(setStartDate(start));
            setPickingStart(false);
          }}
        />
      </Sheet>
    </>
  );
}
