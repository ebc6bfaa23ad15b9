import type { Setup } from '@/dev/phone/setup';
import type { RotaRule, SimpleRule } from '@/types/rule';

export const MON_TO_FRI = [1, 2, 3, 4, 5];
export const WEEKEND = [0, 6];
export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

/** Noon on Monday 1 March 2027, on an iPhone in New York. The clocks go forward on the 14th. */
export const MONDAY_NOON = {
  now: '2027-03-01T12:00:00-05:00',
  zone: 'America/New_York',
  platform: 'ios',
} satisfies Setup;

const RULE = {
  weekdays: [],
  weeks: [],
  time: null,
  serious: false,
  snoozeMinutes: 5,
  snoozeCount: 3,
  enabled: true,
  createdAt: '2026-01-01T00:00:00.000Z',
};

type Time = string | null;

export function weekdayRule(weekdays: number[], time: Time, rest?: Partial<SimpleRule>): SimpleRule {
  return { ...RULE, id: `weekday-${weekdays.join('')}`, kind: 'weekday', weekdays, time, ...rest };
}

export function holidayRule(time: Time, rest?: Partial<SimpleRule>): SimpleRule {
  return { ...RULE, id: 'holiday', kind: 'holiday', time, ...rest };
}

export function nthWeekRule(
  weeks: number[],
  weekday: number,
  time: Time,
  rest?: Partial<SimpleRule>,
): SimpleRule {
  const id = `nth-${weeks.join('')}-${weekday}`;
  return { ...RULE, id, kind: 'nthWeek', weeks, weekdays: [weekday], time, ...rest };
}

/** `pattern` is made of D (Day, 5:30), N (Night, 17:30) and O (off). */
export function rotaRule(startDate: string, pattern: string, rest?: Partial<RotaRule>): RotaRule {
  const shifts = [
    { code: 'D', name: 'Day', time: '05:30', serious: false },
    { code: 'N', name: 'Night', time: '17:30', serious: false },
  ];
  return {
    ...RULE,
    id: 'rota',
    kind: 'rota',
    startDate,
    endDate: null,
    pattern,
    shifts,
    ringsOnHolidays: true,
    ...rest,
  };
}
