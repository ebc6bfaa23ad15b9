import { RING_MINUTES } from '@/constants/limits';
import type { Instant } from '@/types/fields';
import type { Fallback, Outcome, Ring } from '@/types/ring';
import type { Snooze } from '@/types/rule';

import { alarmLabel } from '../describe';
import { sortedBy } from '../lists';
import type { DayAlarm } from '../resolution/resolve-day';
import type { Schedule } from '../resolution/schedule';
import { MINUTE, timestampOf } from '../time/dates';
import type { Zone } from '../time/zone';
import { occurrenceId } from './ids';
import { currentRepeat, isSerious, missionDeadline, nextRepeatAt } from './mission';

export const RING_LENGTH = RING_MINUTES * MINUTE;

type RingIdentity = Pick<Ring, 'id' | 'date' | 'time' | 'sourceId' | 'label'>;

export function newRing(
  { id, date, time, sourceId, label }: RingIdentity,
  at: Instant,
  snooze: Snooze,
): Ring {
  return {
    id,
    date,
    time,
    fireAt: timestampOf(at),
    sourceId,
    label,
    state: 'scheduled',
    soundsAt: at,
    sounded: 'no',
    snoozeMinutes: snooze.snoozeMinutes,
    snoozeCount: snooze.snoozeCount,
    snoozesUsed: 0,
    mission: null,
    fallback: null,
    end: null,
    seen: false,
  };
}

export function ringFor(schedule: Schedule, alarm: DayAlarm): Ring {
  const { date, time, source } = alarm;
  const identity = { id: occurrenceId(alarm), date, time, sourceId: source.id, label: alarmLabel(source) };
  return newRing(identity, alarm.at, schedule.day(date).snooze);
}

export function isWaiting(ring: Ring): boolean {
  return ring.state === 'scheduled' || ring.state === 'snoozed';
}

export function isRingingRegular(ring: Ring): boolean {
  return ring.state === 'ringing' && !isSerious(ring);
}

export function isSounding(ring: Ring, now: Instant): boolean {
  if (isWaiting(ring)) return false;
  return !isSerious(ring) || ring.mission.hushedRepeat !== currentRepeat(ring, now);
}

export function snoozesLeft(ring: Ring): number {
  return isSerious(ring) ? 0 : ring.snoozeCount - ring.snoozesUsed;
}

/** When it is missed if nobody answers. */
export function ringDeadline(ring: Ring): Instant {
  return isSerious(ring) && ring.sounded !== 'no' ? missionDeadline(ring) : ring.soundsAt + RING_LENGTH;
}

/** When time alone next changes what it does. */
export function nextChangeAt(ring: Ring, now: Instant): Instant {
  if (isWaiting(ring)) return ring.soundsAt;
  return Math.min(ringDeadline(ring), (isSerious(ring) && nextRepeatAt(ring, now)) || Infinity);
}

/** The ring that owns the screen: the latest regular one, which is quick to answer, and then the Mission. */
export function frontRing(rings: readonly Ring[]): Ring | null {
  return (
    sortedBy(rings.filter(isRingingRegular), (ring) => ring.soundsAt).at(-1) ?? rings.find(isSerious) ?? null
  );
}

export function asRegular(ring: Ring, fallback: Fallback, soundsAt: Instant): Ring {
  return { ...ring, state: 'ringing', soundsAt, mission: null, fallback };
}

export function ended(ring: Ring, outcome: Outcome, at: Instant, zone: Zone): Ring {
  return {
    ...ring,
    state: outcome === 'missed' ? 'missed' : 'done',
    end: { outcome, at, time: zone.timeAt(at) },
  };
}
