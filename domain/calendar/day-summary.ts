import type { ShiftColorName } from '@/constants/colors';
import type { LocalDate, LocalMonth } from '@/types/fields';
import type { Shift } from '@/types/rule';

import { shiftFrom } from '../day/claims';
import { shiftName } from '../describe';
import { sortedBy } from '../lists';
import type { Outlook } from '../outlook';
import type { Source } from '../resolution/claim';
import type { ResolvedDay } from '../resolution/resolve-day';
import { isSkipped } from '../rings/skipped';
import { shiftColorName } from '../rota/shift-color';
import { datesIn, dayOfMonth, weekdayOf } from '../time/dates';
import { countOf, formatCellTime, formatTime, monthName, weekdayName } from '../time/format';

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

const PAW_WORDS = { solid: 'Serious', hollow: 'set as Serious but rings as regular' };

function pawOn({ forecast }: Outlook, { date, serious }: ResolvedDay): DaySummary['paw'] {
  const status = serious ? forecast(date) : null;
  return status && (status.rings ? 'solid' : 'hollow');
}

export function summarizeDay(
  outlook: Outlook,
  date: LocalDate,
  today: LocalDate,
  hour12: boolean,
): DaySummary {
  const day = outlook.schedule.day(date);
  const { main, alarms, winner, holiday } = day;
  const source = winner?.source;
  const shift = shiftFrom(source);
  const paw = pawOn(outlook, day);
  const skipped = main !== null && isSkipped(outlook, main);
  const extras = alarms.filter((alarm) => alarm !== main && !isSkipped(outlook, alarm)).length;

  const words = [
    `${weekdayName(weekdayOf(date))} ${dayOfMonth(date)} ${monthName(date)}`,
    holiday && 'holiday',
    shift && shiftName(shift),
    main ? `alarm ${formatTime(main.time, hour12)}${skipped ? ' skipped' : ''}` : 'alarm off',
    source?.kind === 'override' && 'override',
    source?.kind === 'timeOff' && 'time off',
    paw && PAW_WORDS[paw],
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
    paw,
    extras,
    shiftCode: shift?.code ?? null,
    shiftColor: shift && shiftColorName(shift),
    label: words.filter(Boolean).join(', '),
  };
}

/** The marks that the legend explains only in a month that has them. `shifts` is sorted by alarm time. */
export function getLegendMarks(
  outlook: Outlook,
  month: LocalMonth,
): { hasHollowPaw: boolean; hasTimeOff: boolean; shifts: Shift[] } {
  const days = datesIn(month).map(outlook.schedule.day);
  const shifts = new Set(days.flatMap((day) => shiftFrom(day.winner?.source) ?? []));
  return {
    hasHollowPaw: days.some((day) => pawOn(outlook, day) === 'hollow'),
    hasTimeOff: days.some((day) => day.winner?.source.kind === 'timeOff'),
    shifts: sortedBy([...shifts], (shift) => shift.time),
  };
}
