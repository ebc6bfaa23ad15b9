import * as v from 'valibot';

import { REPEAT_MINUTES, STEP_GOAL } from '@/constants/limits';

import { DateSchema, IdSchema, TimeSchema, TimestampSchema, wholeNumber } from './fields';

/** Bounded by what a Date can hold. */
const InstantSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(8.64e15));

/** Repeats are numbered on a fixed grid from the ring's `soundsAt`; number 0 is the first ring. */
const MissionSchema = v.object({
  goal: wholeNumber(STEP_GOAL, 'The step goal'),
  repeatMinutes: wholeNumber(REPEAT_MINUTES, 'The repeat interval'),
  lastRepeat: v.number(),
  /** The repeat that walking has silenced. */
  hushedRepeat: v.nullable(v.number()),
  endsBy: InstantSchema,
  startedAt: v.nullable(InstantSchema),
  steps: v.number(),
  /** Ids of later Serious alarms that this Mission also answers. */
  joined: v.array(IdSchema),
});

/** One occurrence of an alarm, from its fire to its end. It copies what it needs, so edits never reach it. */
export const RingSchema = v.object({
  id: IdSchema,
  date: DateSchema,
  time: TimeSchema,
  fireAt: TimestampSchema,
  sourceId: IdSchema,
  label: v.string(),
  state: v.picklist(['scheduled', 'ringing', 'snoozed', 'missionActive', 'done', 'missed']),
  /** When the present bout of ringing began or, while it waits, will begin. */
  soundsAt: InstantSchema,
  /** "assumed" is a closed iPhone that held the notification and left no trace of delivering it. */
  sounded: v.picklist(['yes', 'assumed', 'no']),
  snoozeMinutes: v.number(),
  snoozeCount: v.number(),
  snoozesUsed: v.number(),
  /** Present exactly when the ring is Serious. */
  mission: v.nullable(MissionSchema),
  /** Why an alarm set as Serious rings as a regular one. */
  fallback: v.nullable(v.picklist(['denied', 'unavailable', 'noUses'])),
  end: v.nullable(
    v.object({
      outcome: v.picklist(['stopped', 'walked', 'joined', 'skipped', 'missed']),
      at: InstantSchema,
      /** By the clock on the wall then, which later travel must not change. */
      time: TimeSchema,
    }),
  ),
  /** Whether the user has dismissed the card about missing it. */
  seen: v.boolean(),
});

const ArmedSchema = v.object({ id: IdSchema, at: InstantSchema, serious: v.boolean() });

/** The engine's small working record, apart from the long history because it is written often. */
export const AlarmLogSchema = v.object({
  /** Everything due up to this moment has been dealt with. */
  settled: v.optional(
    v.nullable(v.object({ at: InstantSchema, zone: v.string(), date: DateSchema, time: TimeSchema })),
    null,
  ),
  rings: v.optional(v.array(RingSchema), () => []),
  /** The first rings and reminders that the phone held, to tell later what a closed app delivered. */
  armed: v.optional(v.array(ArmedSchema), () => []),
  /** A superset of the phone's pending notification ids, for when the phone fails to list them. */
  triggerIds: v.optional(v.array(IdSchema), () => []),
  /** Ids of the latest reminders delivered, so travel cannot repeat one. */
  reminded: v.optional(v.array(IdSchema), () => []),
  /** Read only while the keychain cannot be. */
  plannedWith: v.optional(v.object({ premium: v.boolean(), lapsedAt: v.optional(TimestampSchema) }), () => ({
    premium: false,
  })),
  /** Collections found corrupt, until the user has seen the card. */
  damaged: v.optional(v.array(v.string()), () => []),
});

export type Mission = v.InferOutput<typeof MissionSchema>;
export type Ring = v.InferOutput<typeof RingSchema>;
export type SeriousRing = Ring & { mission: Mission };
export type Outcome = NonNullable<Ring['end']>['outcome'];
export type Fallback = NonNullable<Ring['fallback']>;
export type Armed = v.InferOutput<typeof ArmedSchema>;
export type AlarmLog = v.InferOutput<typeof AlarmLogSchema>;
