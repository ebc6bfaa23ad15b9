import type { Catalogue, ScreenState } from '../screen-state';
import { advanceMinutes, denyPermission, ringNextAlarm } from '../steps';
import { FREE_USER, LONG_LABEL, NO_RULES, OUT_OF_USES, SERIOUS_RULE, TOMORROW } from './setups';

const STEPS_PER_MINUTE = 150;
const START_MISSION = [ringNextAlarm, 'Start walking'];

function createWalkState(stepCount: number, expectedText: string): ScreenState {
  return {
    setup: SERIOUS_RULE,
    steps: [...START_MISSION, advanceMinutes(stepCount / STEPS_PER_MINUTE), (phone) => phone.walk(stepCount)],
    expectedText,
  };
}

export const WAKING_STATES: Catalogue = {
  'ringing-regular': { setup: FREE_USER, steps: [ringNextAlarm], expectedText: 'Mon–Fri alarm' },
  'ringing-snoozed-24-hour': {
    setup: { ...FREE_USER, hour12: false },
    steps: [ringNextAlarm, 'Snooze', ringNextAlarm],
    expectedText: 'Set for 6:30',
  },
  'ringing-long-label': {
    setup: {
      ...NO_RULES,
      owns: 'lifetime',
      extras: [{ id: 'gala', date: TOMORROW, time: '10:45', label: LONG_LABEL }],
    },
    steps: [ringNextAlarm],
    expectedText: LONG_LABEL,
  },
  'ringing-serious': { setup: SERIOUS_RULE, steps: [ringNextAlarm], expectedText: 'Start walking' },
  'ringing-out-of-uses': {
    setup: OUT_OF_USES,
    steps: [ringNextAlarm],
    expectedText: 'No Serious uses left this month',
  },

  'mission-000': { setup: SERIOUS_RULE, steps: START_MISSION, expectedText: 'Help the pup fetch the sun' },
  'mission-025': createWalkState(75, 'A quarter done'),
  'mission-050': createWalkState(150, 'Halfway there'),
  'mission-075': createWalkState(225, 'Three quarters'),
  'mission-100': createWalkState(300, 'Mission complete'),
  'mission-ringing-again': {
    setup: SERIOUS_RULE,
    steps: [...START_MISSION, ringNextAlarm],
    expectedText: 'Ringing again',
  },
  'mission-counter-check': {
    setup: SERIOUS_RULE,
    steps: [...START_MISSION, ringNextAlarm, "Steps aren't counting"],
    expectedText: 'Step counter check',
  },
  'mission-motion-off': {
    setup: SERIOUS_RULE,
    steps: [denyPermission('motion'), ringNextAlarm],
    expectedText: 'No Serious use was charged',
  },
  'mission-no-pedometer': {
    setup: SERIOUS_RULE,
    steps: [(phone) => phone.setPedometer('absent'), ringNextAlarm],
    expectedText: 'The step counter is unavailable',
  },

  'alarm-check-ready': {
    setup: FREE_USER,
    steps: ['Settings', 'Alarm check'],
    expectedText: 'Your alarms will ring',
  },
  'alarm-check-testing': {
    setup: FREE_USER,
    steps: ['Settings', 'Alarm check', denyPermission('criticalAlerts'), 'Test alarm'],
    expectedText: 'Rings in 10 seconds',
  },
  'alarm-check-problems': {
    setup: { ...FREE_USER, platform: 'android', conditions: { alarmVolume: 0.1, batteryLimited: true } },
    steps: ['Settings', 'Alarm check', denyPermission('notifications')],
    expectedText: 'Your alarms may not ring',
  },
};
