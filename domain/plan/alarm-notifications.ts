import type { Instant } from '@/types/fields';
import type { AlarmKind, PlannedNotification } from '@/types/notification';
import type { Ring, SeriousRing } from '@/types/ring';

import { alarmNotificationId } from '../rings/ids';
import { currentRepeat, isSerious, missionDeadline, repeatInstant } from '../rings/mission';
import { snoozesLeft } from '../rings/ring';
import { MINUTE } from '../time/dates';
import { formatTime } from '../time/format';

function notify(
  ring: Ring,
  kind: AlarmKind,
  number: number | string,
  at: Instant,
  hour12: boolean,
): PlannedNotification {
  return {
    id: alarmNotificationId(ring.id, kind, number),
    at,
    kind,
    serious: ring.mission !== null,
    canSnooze: snoozesLeft(ring) > 0,
    title: `${formatTime(ring.time, hour12)} · ${ring.label}`,
    body: ring.mission ? `Serious Alarm. Walk ${ring.mission.goal} steps to stop it.` : 'Time to get up.',
  };
}

/** What opens a bout of ringing: the first ring, or the end of a snooze. */
export function opening(ring: Ring, hour12: boolean): PlannedNotification {
  return notify(ring, ring.snoozesUsed > 0 ? 'snooze' : 'ring', ring.snoozesUsed, ring.soundsAt, hour12);
}

export function followUps(ring: Ring, count: number, hour12: boolean): PlannedNotification[] {
  return Array.from({ length: count }, (_, index) =>
    notify(
      ring,
      'followUp',
      `${ring.snoozesUsed}.${index + 1}`,
      ring.soundsAt + (index + 1) * MINUTE,
      hour12,
    ),
  );
}

/** The `nth` repeat after `now`, counted from 1, or nothing where the Mission has run out by then. */
export function repeat(ring: SeriousRing, nth: number, now: Instant, hour12: boolean): PlannedNotification[] {
  const number = currentRepeat(ring, now) + nth;
  const at = repeatInstant(ring, number);
  return at < missionDeadline(ring) ? [notify(ring, 'repeat', number, at, hour12)] : [];
}

/** The trigger that began the present bout of ringing. A ring that started late had none. */
export function lastTrigger(ring: Ring, now: Instant): PlannedNotification[] {
  if (isSerious(ring) && currentRepeat(ring, now) > 0) return repeat(ring, 0, now, false);
  return ring.snoozesUsed > 0 || ring.soundsAt === Date.parse(ring.fireAt) ? [opening(ring, false)] : [];
}
