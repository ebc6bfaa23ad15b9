import { DateTime } from 'luxon';

import type { Setup } from './phone/setup';

const createdAt = '2026-01-01T00:00:00.000Z';

function inDays(days: number): string {
  return DateTime.now().plus({ days }).toISODate();
}

/** A free user with office hours, and one Serious morning ahead. */
export function officeWeek(): Setup {
  return {
    rules: [
      { id: 'workdays', kind: 'weekday', weekdays: [1, 2, 3, 4, 5], time: '06:30', createdAt },
      { id: 'saturday', kind: 'weekday', weekdays: [6], time: '08:30', createdAt },
      { id: 'holidays', kind: 'holiday', time: null, createdAt },
    ],
    seriousDates: [{ date: inDays(8 - DateTime.now().weekday), enabled: true }],
  };
}

/** A Premium user on two days, two nights and four off. */
export function shiftRota(): Setup {
  const shifts = [
    { code: 'D', name: 'Day', time: '05:15', serious: true },
    { code: 'N', name: 'Night', time: '16:30' },
  ];
  return {
    owns: 'annual',
    rules: [{ id: 'rota', kind: 'rota', startDate: inDays(-31), pattern: 'DDNNOOOO', shifts, createdAt }],
    overrides: [{ date: inDays(7), time: '07:45' }],
    extras: [{ id: 'school-run', weekdays: [3], time: '14:40', label: 'School run', alwaysRegular: true }],
    timeOff: [{ id: 'leave', startDate: inDays(17), endDate: inDays(20), label: 'Annual leave' }],
  };
}
