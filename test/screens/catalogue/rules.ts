import { datesFrom } from '@/domain/time/dates';

import type { Catalogue } from '../screen-state';
import { expirePremium, fillField, pressControl } from '../steps';
import { FREE_USER, NO_RULES, PREMIUM_USER, ROTA_USER, SERIOUS_RULE } from './setups';

const EVERY_KIND = {
  ...PREMIUM_USER,
  rules: [...PREMIUM_USER.rules, ...ROTA_USER.rules],
  timeOff: ROTA_USER.timeOff,
  overrides: datesFrom('2027-01-03', 9).map((date) => ({ date, time: '05:00' })),
};
const OPEN_NEW_RULE = ['Rules', 'Add rule'];
const OPEN_SAVED_RULE = ['Rules', 'Weekday rule, 6:30'];
const OPEN_NEW_ROTA = ['Rules', 'Shift rota'];
const OPEN_SAVED_ROTA = ['Rules', 'Shift rota,'];
const OPEN_SAVED_TIME_OFF = ['Rules', 'Time off,'];

export const RULES_STATES: Catalogue = {
  'rules-empty': { setup: NO_RULES, steps: ['Rules'], expectedText: 'Holidays off' },
  'rules-locked-with-toast': { setup: NO_RULES, steps: ['Rules', 'Mon–Fri at'], expectedText: 'Added.' },
  'rules-premium': {
    setup: { ...PREMIUM_USER, extras: [] },
    steps: ['Rules'],
    expectedText: '2nd and 4th Saturday',
  },
  'rules-every-kind': { setup: EVERY_KIND, steps: ['Rules'], expectedText: 'Ski trip' },
  'rules-lapsed': { setup: EVERY_KIND, steps: ['Rules', expirePremium], expectedText: 'Inactive' },
  'rules-past-dates': { setup: EVERY_KIND, steps: ['Rules', 'Past dates'], expectedText: 'Delete all' },
  'rules-empty-list': {
    setup: EVERY_KIND,
    steps: ['Rules', 'Past dates', 'Delete all', 'Delete'],
    expectedText: 'All clear',
  },
  'rules-override-date-sheet': {
    setup: ROTA_USER,
    steps: ['Rules', 'Date override'],
    expectedText: 'Override which date?',
  },

  'rule-new': { setup: NO_RULES, steps: OPEN_NEW_RULE, expectedText: 'New rule' },
  'rule-serious-24-hour': {
    setup: { ...SERIOUS_RULE, hour12: false },
    steps: OPEN_SAVED_RULE,
    expectedText: 'at most once a month',
  },
  'rule-holiday': { setup: FREE_USER, steps: ['Rules', 'Holiday rule'], expectedText: 'Labor Day' },
  'rule-nth-week': { setup: PREMIUM_USER, steps: ['Rules', 'Nth-week rule'], expectedText: 'Delete rule' },
  'rule-clash': {
    setup: FREE_USER,
    steps: [...OPEN_NEW_RULE, pressControl('checkbox', 'Monday'), 'Save'],
    expectedText: 'Monday already has a rule',
  },
  'rule-typed-time-error': {
    setup: FREE_USER,
    steps: [...OPEN_SAVED_RULE, 'Type the time', fillField('Time', '25:00'), 'Save'],
    expectedText: 'There is no hour 25',
  },
  'rule-save-error': {
    setup: NO_RULES,
    steps: [...OPEN_NEW_RULE, (phone) => phone.faults.fail('storage.set'), 'Save'],
    expectedText: "That wasn't saved",
  },
  'rule-snooze-sheet': {
    setup: FREE_USER,
    steps: [...OPEN_SAVED_RULE, 'Snooze'],
    expectedText: 'Snooze count',
  },
  'rule-kinds-sheet': {
    setup: FREE_USER,
    steps: [...OPEN_NEW_RULE, 'More kinds'],
    expectedText: 'Shift rota',
  },
  'rule-discard-dialog': {
    setup: FREE_USER,
    steps: [...OPEN_SAVED_RULE, pressControl('checkbox', 'Monday'), 'Close'],
    expectedText: 'Keep editing',
  },
  'rule-delete-dialog': {
    setup: FREE_USER,
    steps: [...OPEN_SAVED_RULE, 'Delete rule'],
    expectedText: 'Delete the Mon–Fri rule?',
  },

  'rota-patterns': { setup: PREMIUM_USER, steps: OPEN_NEW_ROTA, expectedText: 'Continental' },
  'rota-today-sheet': {
    setup: PREMIUM_USER,
    steps: [...OPEN_NEW_ROTA, 'Continental'],
    expectedText: 'Which day',
  },
  'rota-painting-error': {
    setup: PREMIUM_USER,
    steps: [...OPEN_NEW_ROTA, 'Type letters', fillField('Pattern as letters', 'ddx')],
    expectedText: 'is not a shift',
  },
  'rota-saved': { setup: ROTA_USER, steps: OPEN_SAVED_ROTA, expectedText: 'Move to a new rota' },
  'rota-shift-sheet': {
    setup: ROTA_USER,
    steps: [...OPEN_SAVED_ROTA, 'Night shift, alarm'],
    expectedText: 'Letter',
  },
  'rota-patterns-sheet': {
    setup: ROTA_USER,
    steps: [...OPEN_SAVED_ROTA, '2 days, 2 nights'],
    expectedText: 'Common patterns',
  },
  'rota-date-sheet': {
    setup: ROTA_USER,
    steps: [...OPEN_SAVED_ROTA, 'End date'],
    expectedText: 'No end date',
  },
  'rota-lapsed': {
    setup: ROTA_USER,
    steps: [...OPEN_SAVED_ROTA, expirePremium],
    expectedText: 'Renew Premium',
  },

  'time-off-new': { setup: PREMIUM_USER, steps: ['Rules', 'Time off'], expectedText: 'First day' },
  'time-off-saved': { setup: ROTA_USER, steps: OPEN_SAVED_TIME_OFF, expectedText: '4 days off' },
  'time-off-lapsed': {
    setup: ROTA_USER,
    steps: [...OPEN_SAVED_TIME_OFF, expirePremium],
    expectedText: 'Your usual alarms ring',
  },
};
