import type { SoundId } from '@/constants/sounds';
import type { StoreControls } from '@/dev/store/store-controls';
import type { STORAGE_KEYS } from '@/services/storage';
import type { AccessTopic } from '@/types/access';
import type { Instant } from '@/types/fields';
import type { AlarmSound, NotificationKind } from '@/types/notification';
import type { SeriousUse } from '@/types/serious-use';

import type { InstantInput } from './clock';
import type { DeviceCall, FailureScope, KillMoment } from './faults';
import type { Setup } from './setup';
import type { Conditions, Delivery, PermissionName, PhoneState, Trigger } from './state';
import type { System } from './system';

export interface NotificationRow {
  id: string;
  /** ISO text. */
  at: string;
  kind: NotificationKind;
  serious: boolean;
}

export interface PhoneStatus {
  now: Instant;
  zone: string;
  app: 'foreground' | 'background' | 'closed';
  /** The ring that can be heard from the app's own speaker. */
  playing: AlarmSound | null;
  previewing: { soundId: SoundId } | null;
  keptAwake: boolean;
}

/** Everything since `install`, in full. */
export interface PhoneLog {
  triggers: Trigger[];
  deliveries: Delivery[];
  /** The deliveries still on the lock screen. */
  displayed: Delivery[];
  haptics: System['haptics'];
  calls: System['calls'];
  /** How many times the app asked for more pending notifications than the limit. */
  overflows: number;
  settingsOpened: AccessTopic[];
}

export type StoredName = keyof typeof STORAGE_KEYS;

/** Takes and gives plain data, so it works across a browser's boundary. A promise resolves once the app has settled. */
export interface PhoneControls {
  /** A new phone and store account, with the app open. */
  install(setup?: Setup): Promise<void>;
  /** Loses the app's data and notifications, and opens it again. The store account and iOS's keychain stay. */
  reinstall(): Promise<void>;
  advanceTo(instant: InstantInput): Promise<void>;
  advanceMinutes(minutes: number): Promise<void>;
  /** Advances to the next ring, snooze or Mission repeat. Does nothing if there is none. */
  jumpToNextAlarm(): Promise<void>;
  setClock(instant: InstantInput): Promise<void>;
  setZone(zone: string): Promise<void>;
  kill(): Promise<void>;
  open(): Promise<void>;
  background(): Promise<void>;
  reboot(minutesOff?: number): Promise<void>;
  runBackgroundTask(): Promise<void>;
  /** `action` is a button's title, "dismiss" for a swipe, or nothing for the notification itself. */
  press(id: string, action?: string | null): Promise<void>;
  /** Does not move the clock. */
  walk(steps: number): Promise<void>;
  setPermission(name: PermissionName, granted: boolean): Promise<void>;
  answerPrompt(allow: boolean): Promise<void>;
  setPedometer(pedometer: PhoneState['pedometer']): Promise<void>;
  setMuted(muted: boolean): Promise<void>;
  setConditions(conditions: Partial<Conditions>): Promise<void>;
  pending(): NotificationRow[];
  delivered(): NotificationRow[];
  uses(): SeriousUse[];
  /** The text under one of the app's keys. */
  stored(name: StoredName): string | null;
  status(): PhoneStatus;
  log(): PhoneLog;
  store: StoreControls;
  faults: {
    fail(call: DeviceCall, scope?: FailureScope): void;
    /** Kills the app at its nth device call from now. */
    killAt(nthCall: number, moment: KillMoment): void;
    corrupt(name: StoredName, text?: string): void;
    clear(): void;
  };
}
