import type { Catalogue } from '../screen-state';
import {
  advanceMinutes,
  denyPermission,
  expirePremium,
  fillField,
  openDate,
  pressControl,
  ringNextAlarm,
} from '../steps';
import {
  FREE_USER,
  LONG_LABEL,
  OUT_OF_USES,
  PREMIUM_USER,
  ROTA_USER,
  SERIOUS_RULE,
  TOMORROW,
} from './setups';

const openTomorrow = openDate(TOMORROW);
const openOverriddenDate = openDate('2027-01-12');
const toggleSerious = pressControl('switch', 'Serious on this date');

export const DAY_STATES: Catalogue = {
  'day-locked': {
    setup: { ...FREE_USER, seriousDates: PREMIUM_USER.seriousDates },
    steps: [openTomorrow],
    expectedText: 'takes one trial',
  },
  'day-long-label': { setup: PREMIUM_USER, steps: [openOverriddenDate], expectedText: LONG_LABEL },
  'day-holiday': { setup: FREE_USER, steps: [openDate('2027-01-18')], expectedText: 'I work this holiday' },
  'day-rota': { setup: ROTA_USER, steps: [openDate('2027-01-09')], expectedText: 'Night shift, day 3 of 8' },
  'day-time-off': { setup: ROTA_USER, steps: [openDate('2027-01-23')], expectedText: 'Ski trip' },
  'day-past': {
    setup: FREE_USER,
    steps: [ringNextAlarm, 'Stop', advanceMinutes(18 * 60), openTomorrow],
    expectedText: 'This date has passed',
  },
  'day-lapsed': { setup: PREMIUM_USER, steps: [openOverriddenDate, expirePremium], expectedText: 'Inactive' },
  'day-out-of-uses': {
    setup: OUT_OF_USES,
    steps: [openTomorrow],
    expectedText: 'No Serious uses left this month',
  },
  'day-motion-off': {
    setup: SERIOUS_RULE,
    steps: [openTomorrow, denyPermission('motion')],
    expectedText: 'Open settings',
  },
  'day-uses-sheet': {
    setup: SERIOUS_RULE,
    steps: [openTomorrow, (_, page) => page.getByTestId('quota-meter').click()],
    expectedText: 'Mon, Jan 11',
  },
  'day-serious-intro': {
    setup: { ...FREE_USER, settings: { seriousExplained: false } },
    steps: [openTomorrow, toggleSerious],
    expectedText: 'Not now',
  },
  'day-serious-by-rule-dialog': {
    setup: SERIOUS_RULE,
    steps: [openTomorrow, toggleSerious],
    expectedText: 'This date only',
  },
  'day-delete-dialog': {
    setup: PREMIUM_USER,
    steps: [openOverriddenDate, 'Return to the rule'],
    expectedText: 'Cancel',
  },
  'override-new': {
    setup: PREMIUM_USER,
    steps: [openTomorrow, 'Override this day'],
    expectedText: 'As the rule',
  },
  'override-rota': { setup: ROTA_USER, steps: [openTomorrow, 'Override this day'], expectedText: 'Save' },
  'extra-new': {
    setup: PREMIUM_USER,
    steps: [openTomorrow, 'Add extra alarm'],
    expectedText: 'Always regular',
  },
  'extra-weekly-error': {
    setup: PREMIUM_USER,
    steps: [
      openTomorrow,
      'Add extra alarm',
      pressControl('radio', 'Every week'),
      fillField('Label', `${LONG_LABEL}s`),
    ],
    expectedText: 'at most 60 characters',
  },
};
