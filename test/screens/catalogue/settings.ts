import type { Catalogue } from '../screen-state';
import { denyPermission, fillField, loadPath, ringNextAlarm, type Step } from '../steps';
import { FREE_USER, NO_RULES, PREMIUM_USER } from './setups';

const FIRST_RUN = { ...NO_RULES, firstRun: true };
const OPEN_ACCESS_PAGE = ['Continue', 'Continue'];
const OPEN_HOLIDAYS_PAGE = [...OPEN_ACCESS_PAGE, 'Not now'];
const OPEN_REGIONS = ['Settings', 'Holiday region'];

/** A numeric `locale.region` makes the region picker throw a TypeError while it renders. */
const CAUSE_RENDER_ERROR: Step[] = [
  (phone) => phone.setConditions({ locale: { region: 7 as never, hour12: true, firstWeekday: 0 } }),
  ...OPEN_REGIONS,
];

export const SETTINGS_STATES: Catalogue = {
  'onboarding-1-welcome': { setup: FIRST_RUN, expectedText: 'Welcome to Sunfetch' },
  'onboarding-2-serious': { setup: FIRST_RUN, steps: ['Continue'], expectedText: 'Walk to wake up' },
  'onboarding-3-access': { setup: FIRST_RUN, steps: OPEN_ACCESS_PAGE, expectedText: 'Allow notifications' },
  'onboarding-3-refused': {
    setup: { ...FIRST_RUN, platform: 'android' },
    steps: [denyPermission('notifications'), ...OPEN_ACCESS_PAGE],
    expectedText: 'only while Sunfetch is open',
  },
  'onboarding-4-holidays': { setup: FIRST_RUN, steps: OPEN_HOLIDAYS_PAGE, expectedText: 'Get started' },
  'onboarding-4-needs-region': {
    setup: { ...FIRST_RUN, locale: { region: 'GB' } },
    steps: OPEN_HOLIDAYS_PAGE,
    expectedText: 'Choose your region',
  },

  'settings-free': { setup: FREE_USER, steps: ['Settings'], expectedText: 'Your phone is ready to ring' },
  'settings-premium-warning': {
    setup: { ...PREMIUM_USER, platform: 'android', conditions: { alarmVolume: 0 } },
    steps: ['Settings'],
    expectedText: 'Monthly plan',
  },
  'settings-snooze-sheet': {
    setup: FREE_USER,
    steps: ['Settings', 'Default snooze'],
    expectedText: 'Snooze count',
  },
  'settings-choice-sheet': { setup: FREE_USER, steps: ['Settings', 'First day'], expectedText: 'Saturday' },
  'settings-sound': { setup: FREE_USER, steps: ['Settings', 'Sound'], expectedText: 'Birdsong' },
  'settings-privacy': {
    setup: FREE_USER,
    steps: ['Settings', 'Privacy'],
    expectedText: 'Your alarms stay on your phone',
  },
  'settings-terms': {
    setup: FREE_USER,
    steps: ['Settings', 'Terms'],
    expectedText: 'A plan renews until you cancel it',
  },
  'settings-licences': { setup: FREE_USER, steps: ['Settings', 'Licences'], expectedText: 'Figtree' },
  'settings-licence-sheet': {
    setup: FREE_USER,
    steps: ['Settings', 'Licences', 'Figtree'],
    expectedText: 'Open Font License',
  },

  'region-list': { setup: FREE_USER, steps: OPEN_REGIONS, expectedText: 'In use' },
  'region-no-match': {
    setup: FREE_USER,
    steps: [...OPEN_REGIONS, fillField('Search regions', 'Narnia')],
    expectedText: 'No region by that name',
  },
  'region-preview-sheet': {
    setup: FREE_USER,
    steps: [...OPEN_REGIONS, fillField('Search regions', 'india'), 'India'],
    expectedText: 'Some holidays are missing',
  },

  'error-not-found': {
    setup: FREE_USER,
    steps: [loadPath('/no/such/page')],
    expectedText: 'Nothing to fetch here',
  },
  'error-bad-date': {
    setup: FREE_USER,
    steps: [loadPath('/day/2027-02-30')],
    expectedText: "That date isn't on the calendar",
  },
  'error-missing-record': {
    setup: FREE_USER,
    steps: [loadPath('/rule/deleted')],
    expectedText: "That rule isn't here",
  },
  'error-crash': {
    setup: FREE_USER,
    steps: CAUSE_RENDER_ERROR,
    expectedText: 'Something went wrong',
    expectedError: 'TypeError',
  },
  'error-crash-ringing': {
    setup: FREE_USER,
    steps: [...CAUSE_RENDER_ERROR, ringNextAlarm],
    expectedText: 'Stop',
    expectedError: 'TypeError',
  },
};
