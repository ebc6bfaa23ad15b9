import type { SoundId } from '@/constants/sounds';

import type { Instant } from './fields';

/** The first four are alarms; a reminder or a notice is an ordinary notification. */
export type NotificationKind = 'ring' | 'followUp' | 'snooze' | 'repeat' | 'reminder' | 'notice';

export interface PlannedNotification {
  /** Deterministic, so the same id replaces the same trigger. */
  id: string;
  at: Instant;
  kind: NotificationKind;
  serious: boolean;
  canSnooze: boolean;
  /** Plain text that may hold a user's label. An adapter escapes it where the platform parses markup. */
  title: string;
  body: string;
}

export interface AlarmSound {
  soundId: SoundId;
  vibrate: boolean;
}
