export interface Range {
  min: number;
  max: number;
}

export const SNOOZE_MINUTES = { min: 1, max: 30, initial: 5 } as const;
export const SNOOZE_COUNT = { min: 0, max: 10, initial: 3 } as const;
export const STEP_GOAL = { min: 50, max: 2000, initial: 300 } as const;
export const REPEAT_MINUTES = { min: 1, max: 10, initial: 3 } as const;
export const ROTA_DAYS = { min: 2, max: 84 } as const;
export const CALENDAR_YEARS = { min: 2000, max: 2099 } as const;
export const LABEL_LENGTH = 60;
/** Where the time picker starts. */
export const FIRST_TIME = '06:30';

export const TRIAL_USES = 3;

/** How long an unanswered regular alarm rings, and how late a jumped-over alarm may still start. */
export const RING_MINUTES = 10;
export const REPEATS_AHEAD = 10;
export const MISSION_HOURS = 2;
export const REMINDER_TIME = '21:00';
export const ALREADY_UP_HOURS = 3;
export const TEST_ALARM_SECONDS = 10;

export const WINDOW_DAYS = 14;
export const HORIZON_DAYS = 366;

export const HISTORY_DAYS = 400;
export const HISTORY_ROWS = 2000;

export const ROTA_GRACE_DAYS = 14;
export const ENDING_WARNING_DAYS = 3;
