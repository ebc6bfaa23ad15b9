import * as v from 'valibot';

import { DateSchema, IdSchema, LabelSchema, TimeSchema, WeekdaysSchema } from './fields';

export const DateOverrideSchema = v.object({
  date: DateSchema,
  /** Null is OFF. */
  time: v.nullable(TimeSchema),
  /** Null leaves it to the rule beneath. */
  serious: v.optional(v.nullable(v.boolean()), null),
  /** Set when the day is a swap for one of the rota's shifts. */
  shiftCode: v.optional(v.string()),
});

/** Rings on `date`, or every week on `weekdays` when `date` is null. */
export const ExtraAlarmSchema = v.object({
  id: IdSchema,
  date: v.optional(v.nullable(DateSchema), null),
  weekdays: v.nullish(WeekdaysSchema, () => []),
  time: TimeSchema,
  label: v.optional(LabelSchema, ''),
  alwaysRegular: v.optional(v.boolean(), false),
});

export const SeriousDateSchema = v.object({ date: DateSchema, enabled: v.boolean() });

/** Both ends are included. */
export const TimeOffSchema = v.object({
  id: IdSchema,
  startDate: DateSchema,
  endDate: DateSchema,
  label: v.optional(LabelSchema, ''),
});

export type DateOverride = v.InferOutput<typeof DateOverrideSchema>;
export type ExtraAlarm = v.InferOutput<typeof ExtraAlarmSchema>;
export type TimeOff = v.InferOutput<typeof TimeOffSchema>;
