import type { SoundId } from '@/constants/sounds';

import type { Instant } from './fields';

export type AlarmKind = 'ring' | 'followUp' | 'snooze' | 'repeat';
export type NotificationKind = AlarmKind | 'reminder' | 'notice';

/** A reminder or a notice is an ordinary notification. */
export function isAlarm({ kind }: { kind: NotificationKind }): boolean {
  return kind !== 'reminder' && kind !== 'notice';
}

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
