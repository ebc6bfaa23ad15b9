import { EVERY_DAY, MON_TO_FRI, MONDAY_NOON, weekdayRule, WEEKEND } from './records';

export const PLATFORMS = ['ios', 'android'] as const;
export const THEMES = ['light', 'dark'] as const;

export const WEEKDAYS = weekdayRule(MON_TO_FRI, '06:30');
export const WHOLE_WEEK = [WEEKDAYS, weekdayRule(WEEKEND, '08:00')];

export const FREE = { ...MONDAY_NOON, rules: [WEEKDAYS] };
export const PREMIUM = { ...FREE, owns: 'annual' as const };
export const DAILY = { ...MONDAY_NOON, rules: [weekdayRule(EVERY_DAY, '06:30')] };
export const SERIOUS = {
  ...MONDAY_NOON,
  rules: [{ ...WEEKDAYS, serious: true }],
  settings: { stepGoal: 100 },
};

/** A time on the morning after `MONDAY_NOON`. */
export const tuesday = (time: string) => new Date(`2027-03-02T${time}-05:00`).toISOString();
