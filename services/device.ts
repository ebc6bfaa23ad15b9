import type { SoundId } from '@/constants/sounds';
import type { AccessTopic, AlarmAccess, MotionAccess } from '@/types/access';
import type { Instant } from '@/types/fields';
import type { AlarmSound, PlannedNotification } from '@/types/notification';
import type { Locale } from '@/types/settings';

import type { Billing } from './billing';
import type { PushGateway } from './push-gateway';

export type Unsubscribe = () => void;

export interface Clock {
  now(): Instant;
  /** The IANA zone, read afresh on every call. */
  zone(): string;
  /** Counts elapsed time, not wall time, and may never fire once the app leaves the screen. */
  after(milliseconds: number, run: () => void): Unsubscribe;
}

/** `get` gives null for a missing key and rejects when the read fails. */
export interface KeyValueStore {
  get(key: string): Promise<string | null>;
  set(key: string, text: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** The phone's local notifications. Their events go to `Engine.onNotification`, wired by the entry point. */
export interface Notifier {
  /** How many may be pending: 64 on iOS, 50 on Android. */
  readonly limit: number;
  /** Whether an alarm's sound loops (Android) or ends within 30 seconds (iOS). */
  readonly loopsSound: boolean;
  /** Whether a delivery starts a closed app's JavaScript (Android). */
  readonly wakesApp: boolean;
  /** Replaces a pending notification with the same id. Fails for a time that has passed. */
  schedule(notification: PlannedNotification, sound: AlarmSound): Promise<void>;
  /** Delivers at once. */
  show(notification: PlannedNotification, sound: AlarmSound): Promise<void>;
  /** Removes a pending notification. */
  cancel(id: string): Promise<void>;
  /** Removes a delivered notification, and ends its sound. */
  dismiss(id: string): Promise<void>;
  pendingIds(): Promise<string[]>;
  displayedIds(): Promise<string[]>;
}

export interface NotificationEvent {
  id: string;
  /** "walk" is the Start walking button. */
  action: 'delivered' | 'press' | 'dismissed' | 'snooze' | 'stop' | 'walk';
}

export interface Access {
  read(): Promise<AlarmAccess>;
  /** Shows the system's prompt where it still can, and otherwise opens the settings page for the topic. */
  request(topic: keyof AlarmAccess): Promise<void>;
  openSettings(topic: AccessTopic): Promise<void>;
}

export interface Motion {
  /** Never prompts. */
  read(): Promise<MotionAccess>;
  request(): Promise<MotionAccess>;
  /** Reports the running total of steps since this call. */
  watchSteps(onTotal: (total: number) => void): Unsubscribe;
  /** Steps the phone recorded by itself, or null where it keeps no record (Android). */
  stepsBetween(from: Instant, to: Instant): Promise<number | null>;
  /** Reports the size of the acceleration in g, about five times a second. At rest it is 1. */
  watchAcceleration(onSample: (g: number) => void): Unsubscribe;
}

export interface Speaker {
  /** Whether `ring` is heard while the app is off screen (Android's alarm stream). */
  readonly worksInBackground: boolean;
  /** Loops with a rising volume until `silence`. Replaces whatever is playing. */
  ring(sound: AlarmSound): Promise<void>;
  silence(): Promise<void>;
  /** Plays a few seconds. Ending it never silences a ring. */
  preview(soundId: SoundId): Unsubscribe;
}

export interface Display {
  isForeground(): boolean;
  onForegroundChange(listener: () => void): Unsubscribe;
  /** Keeps the screen on, and the app over the lock screen, until released. */
  holdAwake(): Unsubscribe;
}

export interface Haptics {
  play(feel: 'tick' | 'tap' | 'success'): void;
}

/** Everything the app asks of a phone. Each entry point builds one and hands it in. */
export interface Device {
  platform: 'ios' | 'android';
  clock: Clock;
  storage: KeyValueStore;
  secureStorage: KeyValueStore;
  notifier: Notifier;
  access: Access;
  motion: Motion;
  speaker: Speaker;
  display: Display;
  haptics: Haptics;
  locale(): Locale;
  newId(): string;
  /** Without it, purchases are unavailable. */
  billing?: Billing;
  push?: PushGateway;
}
