import type { Setup } from '@/dev/phone/setup';
import {
  holidayRule,
  MONDAY_NOON,
  nthWeekRule,
  rotaRule,
  weekdayRule,
  WEEKDAYS,
} from '@/test/browser/support';

/** Has the maximum length of a label, 60 characters. */
export const LONG_LABEL = 'Wake the twins and drive them to the swimming gala, with kit';
export const TOMORROW = '2027-01-08';

/** A Thursday evening in a month of six weeks, with holidays on the 1st and the 18th. */
export const NO_RULES = { ...MONDAY_NOON, now: '2027-01-07T21:18:00-05:00', hour12: true } satisfies Setup;

export const FREE_USER = {
  ...NO_RULES,
  rules: [WEEKDAYS, weekdayRule([6], '08:00'), holidayRule(null)],
} satisfies Setup;

export const SERIOUS_RULE = { ...NO_RULES, rules: [{ ...WEEKDAYS, serious: true }] } satisfies Setup;

export const OUT_OF_USES = {
  ...SERIOUS_RULE,
  uses: (['trial', 'trial', 'trial', 'monthly'] as const).map((kind, index) => {
    const date = `2027-01-0${4 + index}`;
    return { date, kind, usedAt: `${date}T11:30:00Z` };
  }),
} satisfies Setup;

export const PREMIUM_USER = {
  ...FREE_USER,
  owns: 'monthly',
  rules: [...FREE_USER.rules, nthWeekRule([2, 4], 6, '05:30')],
  overrides: [{ date: '2027-01-12', time: '05:00', serious: true }],
  extras: [
    { id: 'nap', weekdays: [4], time: '14:00', label: 'Nap' },
    { id: 'gala', date: '2027-01-12', time: '10:45', label: LONG_LABEL, alwaysRegular: true },
  ],
  seriousDates: [TOMORROW, '2027-01-25'].map((date) => ({ date, enabled: true })),
} satisfies Setup;

export const ROTA_USER = {
  ...NO_RULES,
  owns: 'annual',
  hour12: false,
  locale: { firstWeekday: 1 },
  rules: [rotaRule('2026-12-30', 'DDNNOOOO')],
  timeOff: [{ id: 'leave', startDate: '2027-01-23', endDate: '2027-01-26', label: 'Ski trip' }],
  extras: [{ id: 'taxi', date: '2027-01-23', time: '04:00', label: 'Taxi' }],
} satisfies Setup;
