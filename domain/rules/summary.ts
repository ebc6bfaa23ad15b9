import type { LocalDate } from '@/types/fields';
import type { HolidayTable } from '@/types/holiday';
import type { RotaRule } from '@/types/rule';

import { comingHolidays } from '../calendar/coming-holidays';
import { timeOrOff } from '../day/explain';
import { describeWeekdays, ruleName, shiftName } from '../describe';
import type { Schedule } from '../resolution/schedule';
import { countOf, formatMonthDay, formatShortDate, formatTime } from '../time/format';
import { lengthOf } from '../time-off/range';
import type { Entry } from './list';

interface SummaryContext {
  schedule: Schedule;
  holidays: HolidayTable;
  regionName: string | null;
  today: LocalDate;
  hour12: boolean;
}

export interface Summary {
  /** The time, where it has just one. */
  headline: string;
  detail: string;
  serious: boolean;
}

function joined(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function holidayDetail(id: string, { schedule, holidays, regionName, today }: SummaryContext): string {
  const coming = comingHolidays(holidays, today);
  if (coming.length === 0) return joined(regionName, 'No holiday dates');
  const next = coming.find(({ date }) => schedule.day(date).winner?.source.id === id);
  return joined(regionName, next && `next on ${formatMonthDay(next.date, today)}`);
}

function rotaSummary(rota: RotaRule, { today, hour12 }: SummaryContext): Summary {
  const shifts = rota.shifts.filter(({ code }) => rota.pattern.includes(code));
  const times = joined(...shifts.map(({ name, time }) => `${name} ${formatTime(time, hour12)}`));
  const span = joined(
    rota.startDate > today && `Starts ${formatMonthDay(rota.startDate, today)}`,
    rota.endDate && `Ends ${formatMonthDay(rota.endDate, today)}`,
  );
  return {
    headline: ruleName(rota),
    detail: span ? `${times}\n${span}` : times,
    serious: shifts.some(({ serious }) => serious),
  };
}

export function summarize(entry: Entry, context: SummaryContext): Summary {
  const { schedule, today, hour12 } = context;
  switch (entry.kind) {
    case 'override': {
      const { date, time, serious } = entry.override;
      // A swap follows its shift, so the stored time may be out of date.
      const source = schedule.day(date).winner?.source;
      const shift = source?.kind === 'override' ? source.shift : null;
      return {
        headline: timeOrOff(shift?.time ?? time, hour12),
        detail: joined(formatShortDate(date, today), shift && shiftName(shift)),
        serious: serious ?? shift?.serious ?? false,
      };
    }
    case 'timeOff': {
      const { startDate, endDate, label } = entry.timeOff;
      const ends = [...new Set([startDate, endDate])].map((date) => formatMonthDay(date, today));
      return {
        headline: ends.join(' – '),
        detail: joined(countOf(lengthOf(entry.timeOff), 'day'), label),
        serious: false,
      };
    }
    case 'extra': {
      const { date, weekdays, time, label } = entry.extra;
      const weekly = `${weekdays.length === 1 ? 'Every ' : ''}${describeWeekdays(weekdays)}`;
      const days = date ? formatShortDate(date, today) : weekly;
      return { headline: formatTime(time, hour12), detail: joined(days, label), serious: false };
    }
    case 'rota':
      return rotaSummary(entry.rule, context);
    default: {
      const { time, serious } = entry.rule;
      return {
        headline: timeOrOff(time, hour12),
        detail: entry.kind === 'holiday' ? holidayDetail(entry.id, context) : ruleName(entry.rule),
        serious: serious && time !== null,
      };
    }
  }
}
