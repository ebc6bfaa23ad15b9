import type { ShiftColorName } from '@/constants/colors';
import type { LocalDate } from '@/types/fields';

import { shiftName } from './describe';
import type { Outlook } from './outlook';
import type { Source } from './resolution/claim';
import type { DayAlarm } from './resolution/resolve-day';
import { occurrenceId } from './rings/ids';
import { shiftColorName } from './shift-color';
import { dayOfMonth, weekdayOf } from './time/dates';
import { countOf, formatCellTime, formatTime, monthName, weekdayName } from './time/format';

/** What a calendar cell shows. Plain values only, so that a cell is drawn again only when one of them changes. */
export interface DaySummary {
  date: LocalDate;
  when: 'past' | 'today' | 'future';
  /** As shown. Null is OFF. */
  time: string | null;
  /** Dismissed beforehand with "I'm already up". */
  skipped: boolean;
  decidedBy: Source['kind'] | null;
  holiday: boolean;
  /** Hollow where Serious is asked for but the date rings as regular. */
  paw: 'solid' | 'hollow' | null;
  extras: number;
  shiftCode: string | null;
  shiftColor: ShiftColorName | null;
  /** For screen readers: "Monday 18 January, holiday, alarm off". */
  label: string;
}

export function summarizeDay(
  outlook: Outlook,
  date: LocalDate,
  today: LocalDate,
  hour12: boolean,
): DaySummary {
  const { main, alarms, winner, holiday, serious } = outlook.schedule.day(date);
  const isSkipped = (alarm: DayAlarm): boolean =>
    outlook.finished.get(occurrenceId(alarm))?.end?.outcome === 'skipped';

  const source = winner?.source;
  const shift = source && 'shift' in source ? source.shift : null;
  const status = serious ? outlook.forecast(date) : null;
  const skipped = main !== null && isSkipped(main);
  const extras = alarms.filter((alarm) => alarm !== main && !isSkipped(alarm)).length;

  const words = [
    `${weekdayName(weekdayOf(date))} ${dayOfMonth(date)} ${monthName(date)}`,
    holiday && 'holiday',
    shift && shiftName(shift),
    main ? `alarm ${formatTime(main.time, hour12)}${skipped ? ' skipped' : ''}` : 'alarm off',
    source?.kind === 'override' && 'override',
    source?.kind === 'timeOff' && 'time off',
    status && (status.rings ? 'Serious' : 'set as Serious but rings as regular'),
    extras > 0 && countOf(extras, 'extra alarm'),
    // Not "today", which would give voice control two buttons of that name.
    date === today && 'current date',
  ];

  return {
    date,
    when: date === today ? 'today' : date < today ? 'past' : 'future',
    time: main && formatCellTime(main.time, hour12),
    skipped,
    decidedBy: source?.kind ?? null,
    holiday: holiday !== null,
    paw: status && (status.rings ? 'solid' : 'hollow'),
    extras,
    shiftCode: shift?.code ?? null,
    shiftColor: shift && shiftColorName(shift),
    label: words.filter(Boolean).join(', '),
  };
}
