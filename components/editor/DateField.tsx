import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useState } from 'react';

import { DatePicker } from '@/components/month/DatePicker';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import type { RowContentProps } from '@/components/ui/RowContent';
import { Sheet } from '@/components/ui/Sheet';
import { formatShortDate } from '@/domain/time/format';
import { useToday } from '@/hooks/use-app-state';
import type { LocalDate } from '@/types/fields';

interface DateFieldProps extends Pick<RowContentProps, 'title' | 'icon'> {
  value: LocalDate | null;
  onChange: (date: LocalDate) => void;
  earliest?: LocalDate;
  /** Lets the date be left out. `label` says what that means, as in "No end date". */
  none?: { label: string; onPress: () => void };
}

/** A row that shows a date and opens a month to pick another from. */
export function DateField({ value, onChange, earliest, none, ...row }: DateFieldProps): ReactElement {
  const today = useToday();
  const [open, setOpen] = useState(false);

  function choose(date: LocalDate | null): void {
    setOpen(false);
    if (date) onChange(date);
    else none?.onPress();
  }

  return (
    <>
      <Row
        icon={CalendarDays}
        {...row}
        value={value ? formatShortDate(value, today) : none?.label}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title={row.title}
        onClose={() => setOpen(false)}
        footer={none && <Button label={none.label} variant="neutral" onPress={() => choose(null)} />}
      >
        <DatePicker first={value} earliest={earliest} onPick={choose} />
      </Sheet>
    </>
  );
}
