import * as v from 'valibot';

import { ROTA_DAYS, SNOOZE_COUNT, SNOOZE_MINUTES } from '@/constants/limits';

import {
  DateSchema,
  IdSchema,
  LabelSchema,
  TimeSchema,
  TimestampSchema,
  WeekdaysSchema,
  wholeNumber,
} from './fields';

/** In a rule's `weeks`: the month's last such weekday, be it the fourth or the fifth. */
export const LAST_WEEK = -1;
/** In a rota's `pattern`: a day with no shift. */
export const OFF_CODE = 'O';

const ruleFields = {
  id: IdSchema,
  weekdays: v.nullish(WeekdaysSchema, () => []),
  weeks: v.nullish(v.array(v.pipe(v.number(), v.values([1, 2, 3, 4, 5, LAST_WEEK]))), () => []),
  /** Null is OFF. */
  time: v.nullable(TimeSchema),
  serious: v.optional(v.boolean(), false),
  snoozeMinutes: v.optional(wholeNumber(SNOOZE_MINUTES, 'The snooze interval'), SNOOZE_MINUTES.initial),
  snoozeCount: v.optional(wholeNumber(SNOOZE_COUNT, 'The snooze count'), SNOOZE_COUNT.initial),
  enabled: v.optional(v.boolean(), true),
  /** Only a sort key, so a missing or invalid value must not discard the rule. */
  createdAt: v.fallback(TimestampSchema, '1970-01-01T00:00:00.000Z'),
};

const ShiftSchema = v.object({
  code: v.pipe(v.string(), v.regex(/^[A-NP-Z]$/, 'A shift needs one letter other than O.')),
  name: v.pipe(LabelSchema, v.nonEmpty('Give each shift a name.')),
  time: TimeSchema,
  serious: v.optional(v.boolean(), false),
  color: v.optional(v.fallback(v.optional(v.string()), undefined)),
});

const SimpleRuleSchema = v.object({ ...ruleFields, kind: v.picklist(['weekday', 'holiday', 'nthWeek']) });

const cycleMessage = `A rota's cycle is ${ROTA_DAYS.min} to ${ROTA_DAYS.max} days long.`;

const RotaRuleSchema = v.object({
  ...ruleFields,
  kind: v.literal('rota'),
  time: v.optional(ruleFields.time, null),
  startDate: DateSchema,
  /** The day of the cycle that `startDate` is, where that is not day 1. */
  startDay: v.optional(wholeNumber({ min: 1, max: ROTA_DAYS.max }, 'The day of the cycle')),
  endDate: v.optional(v.nullable(DateSchema), null),
  pattern: v.pipe(
    v.string(),
    v.minLength(ROTA_DAYS.min, cycleMessage),
    v.maxLength(ROTA_DAYS.max, cycleMessage),
    v.regex(/^[A-Z]*$/, 'A pattern has one letter for each day.'),
  ),
  shifts: v.array(ShiftSchema),
  ringsOnHolidays: v.optional(v.boolean(), true),
});

export const RuleSchema = v.variant('kind', [SimpleRuleSchema, RotaRuleSchema]);

export type Shift = v.InferOutput<typeof ShiftSchema>;
export type SimpleRule = v.InferOutput<typeof SimpleRuleSchema>;
export type RotaRule = v.InferOutput<typeof RotaRuleSchema>;
export type Rule = SimpleRule | RotaRule;
export type Snooze = Pick<Rule, 'snoozeMinutes' | 'snoozeCount'>;
