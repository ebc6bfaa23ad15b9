import { IANAZone } from 'luxon';
import * as v from 'valibot';

import { SOUND_IDS } from '@/constants/sounds';

const PermissionSchema = v.picklist(['granted', 'denied', 'undetermined']);

const notificationFields = {
  id: v.string(),
  at: v.number(),
  kind: v.picklist(['ring', 'followUp', 'snooze', 'repeat', 'reminder', 'notice']),
  serious: v.boolean(),
  canSnooze: v.boolean(),
  title: v.string(),
  body: v.string(),
  sound: v.object({ soundId: v.picklist(SOUND_IDS), vibrate: v.boolean() }),
};

/** One that is not `armed` is listed as pending and never fires. */
const TriggerSchema = v.object({ ...notificationFields, armed: v.boolean() });

/** `at` is when it arrived, which is after `dueAt` for a replay. */
const DeliverySchema = v.object({ ...notificationFields, dueAt: v.number(), audible: v.boolean() });

const ConditionsSchema = v.object({
  /** Null follows the computer that runs the simulation. */
  locale: v.optional(
    v.nullable(v.object({ region: v.nullable(v.string()), hour12: v.boolean(), firstWeekday: v.number() })),
    null,
  ),
  alarmVolume: v.optional(v.number(), 0.8),
  batteryLimited: v.optional(v.boolean(), false),
  /** False is a build without the critical-alert entitlement (iOS) or the native alarm module (Android). */
  silentModeSupported: v.optional(v.boolean(), true),
  /** Whether a zone or clock change wakes an Android app that is off screen. */
  timeChangeReceiver: v.optional(v.boolean(), false),
  adsFail: v.optional(v.boolean(), false),
  /** False starts the app with no store, as the release entry does. */
  billing: v.optional(v.boolean(), true),
});

/** All that a phone keeps outside the app's storage and the store account. Plain JSON, so it can be saved. */
export const PhoneStateSchema = v.object({
  platform: v.optional(v.picklist(['ios', 'android']), 'ios'),
  /** Null while the clock runs, `clockOffset` ahead of the real one. */
  heldAt: v.optional(v.nullable(v.number()), null),
  clockOffset: v.optional(v.number(), 0),
  /** Null follows the real zone. */
  zone: v.optional(v.nullable(v.pipe(v.string(), v.check(IANAZone.isValidZone))), null),
  permissions: v.optional(
    v.object({
      notifications: v.optional(PermissionSchema, 'undetermined'),
      exactAlarms: v.optional(PermissionSchema, 'undetermined'),
      criticalAlerts: v.optional(PermissionSchema, 'undetermined'),
      motion: v.optional(PermissionSchema, 'undetermined'),
      fullScreen: v.optional(PermissionSchema, 'granted'),
    }),
    {},
  ),
  pedometer: v.optional(v.picklist(['working', 'absent', 'stuck']), 'working'),
  muted: v.optional(v.boolean(), false),
  conditions: v.optional(ConditionsSchema, {}),
  pending: v.optional(v.array(TriggerSchema), () => []),
  displayed: v.optional(v.array(DeliverySchema), () => []),
  deliveries: v.optional(v.array(DeliverySchema), () => []),
  stepRecord: v.optional(v.array(v.object({ at: v.number(), steps: v.number() })), () => []),
  stepsWatchedAt: v.optional(v.nullable(v.number()), null),
  idsIssued: v.optional(v.number(), 0),
});

export type PhoneState = v.InferOutput<typeof PhoneStateSchema>;
export type Trigger = v.InferOutput<typeof TriggerSchema>;
export type Delivery = v.InferOutput<typeof DeliverySchema>;
export type Conditions = PhoneState['conditions'];
export type PermissionName = keyof PhoneState['permissions'];

export function freshState(): PhoneState {
  return v.parse(PhoneStateSchema, {});
}
