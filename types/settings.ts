import * as v from 'valibot';

import { REPEAT_MINUTES, SNOOZE_COUNT, SNOOZE_MINUTES, STEP_GOAL } from '@/constants/limits';
import { SOUND_IDS } from '@/constants/sounds';

import { TimestampSchema, wholeNumber } from './fields';

/** A null `region`, `hour12` or `firstWeekday` follows the device. */
export const SettingsSchema = v.object({
  region: v.optional(v.nullable(v.string()), null),
  stepGoal: v.optional(wholeNumber(STEP_GOAL, 'The step goal'), STEP_GOAL.initial),
  repeatMinutes: v.optional(wholeNumber(REPEAT_MINUTES, 'The repeat interval'), REPEAT_MINUTES.initial),
  soundId: v.optional(v.picklist(SOUND_IDS), SOUND_IDS[0]),
  vibrate: v.optional(v.boolean(), true),
  defaultSnoozeMinutes: v.optional(
    wholeNumber(SNOOZE_MINUTES, 'The snooze interval'),
    SNOOZE_MINUTES.initial,
  ),
  defaultSnoozeCount: v.optional(wholeNumber(SNOOZE_COUNT, 'The snooze count'), SNOOZE_COUNT.initial),
  theme: v.optional(v.picklist(['system', 'light', 'dark']), 'system'),
  hour12: v.optional(v.nullable(v.boolean()), null),
  firstWeekday: v.optional(v.nullable(wholeNumber({ min: 0, max: 6 }, 'The first day of the week')), null),
  onboarded: v.optional(v.boolean(), false),
  seriousExplained: v.optional(v.boolean(), false),
  /** The `lapsedAt` of the Premium lapse whose card was dismissed. */
  lapseSeen: v.optional(v.nullable(TimestampSchema), null),
});

export type Settings = v.InferOutput<typeof SettingsSchema>;

/** What the device says, and what results once Settings has had its say. */
export interface Locale {
  region: string | null;
  hour12: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}
