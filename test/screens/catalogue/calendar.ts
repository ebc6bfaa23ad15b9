import { rotaRule, weekdayRule } from '@/test/browser/support';

import type { Catalogue } from '../screen-state';
import { advanceMinutes, denyPermission, expirePremium, ringNextAlarm, type Step } from '../steps';
import { FREE_USER, NO_RULES, PREMIUM_USER, ROTA_USER, SERIOUS_RULE } from './setups';

const BEFORE_ALARM = { ...FREE_USER, now: '2027-01-08T05:40:00-05:00' };
const LOW_VOLUME = { ...FREE_USER, platform: 'android' as const, conditions: { alarmVolume: 0.1 } };
const THREE_SHIFTS = {
  ...ROTA_USER,
  timeOff: [],
  extras: [],
  rules: [
    rotaRule('2026-12-29', 'DDEEENNOODDDEENNOOODDEENNNOO', {
      shifts: [
        { code: 'D', name: 'Day', time: '05:00', serious: true },
        { code: 'E', name: 'Evening', time: '12:30', serious: false },
        { code: 'N', name: 'Night', time: '20:30', serious: false },
      ],
    }),
  ],
};
const DENY_PERMISSIONS: Step[] = [denyPermission('exactAlarms'), denyPermission('notifications')];

const runWhileClosed = (step: Step): Step[] => [(phone) => phone.kill(), step, (phone) => phone.open()];

export const CALENDAR_STATES: Catalogue = {
  'calendar-empty': { setup: NO_RULES, expectedText: 'Create your weekly rule' },
  'calendar-free': { setup: SERIOUS_RULE, expectedText: 'Rings as regular' },
  'calendar-premium': { setup: PREMIUM_USER, expectedText: 'Override' },
  'calendar-rota-24-hour': { setup: ROTA_USER, expectedText: 'Night' },
  'calendar-rota-three-shifts': { setup: THREE_SHIFTS, expectedText: 'Evening' },
  'calendar-rota-12-hour': {
    setup: {
      ...PREMIUM_USER,
      rules: ROTA_USER.rules,
      overrides: [
        { date: '2027-01-12', time: '22:30', serious: true },
        { date: '2027-01-15', time: '00:15' },
      ],
    },
    expectedText: '12:15a',
  },
  'calendar-rota-lapsed': {
    setup: ROTA_USER,
    steps: [expirePremium, 'Dismiss'],
    expectedText: 'Your rota stops ringing',
  },
  'calendar-no-alarm': {
    setup: {
      ...NO_RULES,
      rules: [weekdayRule([1], '06:30', { enabled: false })],
      settings: { region: 'AQ' },
    },
    expectedText: 'No alarm coming up',
  },
  'calendar-alarm-soon': { setup: BEFORE_ALARM, expectedText: "I'm already up" },
  'calendar-skipped': { setup: BEFORE_ALARM, steps: ["I'm already up"], expectedText: 'Undo' },
  'calendar-snoozed': { setup: FREE_USER, steps: [ringNextAlarm, 'Snooze'], expectedText: 'Snoozed until' },
  'calendar-missed': {
    setup: FREE_USER,
    steps: [ringNextAlarm, advanceMinutes(30)],
    expectedText: 'Missed alarm',
  },
  'calendar-warning': { setup: LOW_VOLUME, steps: DENY_PERMISSIONS, expectedText: 'Notifications are off' },
  'calendar-warnings-sheet': {
    setup: LOW_VOLUME,
    steps: [...DENY_PERMISSIONS, '2 more warnings'],
    expectedText: 'Alarm volume is low',
  },
  'calendar-lapsed': {
    setup: PREMIUM_USER,
    steps: [expirePremium],
    expectedText: 'The first alarm to change',
  },
  'calendar-plan-ending-sheet': {
    setup: {
      ...NO_RULES,
      owns: 'monthly',
      overrides: ['2027-02-09', '2027-02-12'].map((date) => ({ date, time: '05:00' })),
    },
    steps: [
      (phone) => phone.store.cancelRenewal(),
      (phone) => phone.setClock('2027-02-05T12:00:00-05:00'),
      advanceMinutes(1),
      'See the dates',
    ],
    expectedText: 'instead of',
  },
  'calendar-damaged-data': {
    setup: FREE_USER,
    steps: runWhileClosed((phone) => phone.faults.corrupt('rules')),
    expectedText: 'Some saved data was damaged',
  },
  'calendar-unreadable-data': {
    setup: FREE_USER,
    steps: runWhileClosed((phone) => phone.faults.fail('storage.get')),
    expectedText: "Couldn't read your saved data",
  },
};
