import { ALREADY_UP_HOURS, TEST_ALARM_SECONDS } from '@/constants/limits';
import type { Instant } from '@/types/fields';
import type { SeriousRing } from '@/types/ring';
import type { RingRecords } from '@/types/stored-data';

import { without } from '../lists';
import { type Outlook, ringsAsSerious } from '../outlook';
import type { DayAlarm } from '../resolution/resolve-day';
import type { MotionBlock } from '../serious/motion';
import { HOUR, MINUTE, SECOND } from '../time/dates';
import { occurrenceId, TEST_SOURCE } from './ids';
import { changeMission, currentRepeat, isSerious, topUpRepeats } from './mission';
import type { Moment } from './moment';
import { forget, isUnseenMiss, putRing, refund, withRings } from './records';
import { asRegular, ended, isRingingRegular, newRing, ringFor, snoozesLeft } from './ring';

/** An answer to an alarm, applied to settled records. One that no longer fits changes nothing. */
export type RingAction = (records: RingRecords, moment: Moment, outlook: Outlook) => RingRecords;

/** Overlapping regular alarms share one sound, so one answer ends them all. */
function stopRinging(records: RingRecords, { now, schedule }: Moment): RingRecords {
  return records.alarms.rings
    .filter(isRingingRegular)
    .reduce((result, ring) => putRing(result, ended(ring, 'stopped', now, schedule.zone)), records);
}

export function stopRing(id: string): RingAction {
  return (records, moment) => {
    const ring = records.alarms.rings.find((other) => other.id === id);
    if (!ring || ring.mission) return records;
    if (ring.state === 'ringing') return stopRinging(records, moment);
    return putRing(records, ended(ring, 'stopped', moment.now, moment.schedule.zone));
  };
}

export function snoozeRing(id: string): RingAction {
  return (records, moment) => {
    // A closed iPhone keeps a missed alarm's notification, and its Snooze button must still mean it.
    const ring = [
      ...records.alarms.rings.filter(isRingingRegular),
      ...records.history.filter(isUnseenMiss),
    ].find((other) => other.id === id);
    if (!ring || snoozesLeft(ring) <= 0) return records;
    const snoozed = putRing(
      forget(records, (other) => other === ring),
      {
        ...ring,
        state: 'snoozed',
        sounded: 'yes',
        soundsAt: moment.now + ring.snoozeMinutes * MINUTE,
        snoozesUsed: ring.snoozesUsed + 1,
        end: null,
      },
    );
    return ring.state === 'ringing' ? stopRinging(snoozed, moment) : snoozed;
  };
}

function onMission(
  act: (records: RingRecords, ring: SeriousRing, moment: Moment) => RingRecords,
): RingAction {
  return (records, moment) => {
    const ring = records.alarms.rings.find(isSerious);
    return ring ? act(records, ring, moment) : records;
  };
}

function fallBack(records: RingRecords, ring: SeriousRing, reason: MotionBlock, now: Instant): RingRecords {
  return putRing(refund(records, ring), asRegular(ring, reason, now));
}

/** Opens the Mission, or carries on with it, and silences the sound until the next repeat. */
export const startWalking: RingAction = onMission((records, ring, { now, motionBlock }) => {
  if (motionBlock) return fallBack(records, ring, motionBlock, now);
  const walking = changeMission(topUpRepeats(ring, now), {
    startedAt: ring.mission.startedAt ?? now,
    hushedRepeat: currentRepeat(ring, now),
  });
  return putRing(records, { ...walking, state: 'missionActive' });
});

export const reportStuckPedometer: RingAction = onMission((records, ring, { now }) =>
  fallBack(records, ring, 'unavailable', now),
);

/** `steps` is the Mission's whole count so far. New steps also silence a re-ring. */
export function recordSteps(id: string, steps: number): RingAction {
  return onMission((records, ring, { now, schedule }) => {
    if (ring.id !== id || steps <= ring.mission.steps) return records;
    const walked = changeMission(ring, { steps, hushedRepeat: currentRepeat(ring, now) });
    return putRing(
      records,
      steps >= ring.mission.goal ? ended(walked, 'walked', now, schedule.zone) : walked,
    );
  });
}

/** Whether "I'm already up" applies: to a regular alarm that is at most three hours away. */
export function canSkip(outlook: Outlook, alarm: DayAlarm, now: Instant): boolean {
  return alarm.at > now && alarm.at - now <= ALREADY_UP_HOURS * HOUR && !ringsAsSerious(outlook, alarm);
}

export function skipAlarm(shown: DayAlarm): RingAction {
  return (records, { now, schedule }, outlook) => {
    const id = occurrenceId(shown);
    const alarm = schedule.day(shown.date).alarms.find((other) => occurrenceId(other) === id);
    if (!alarm || outlook.finished.has(id) || !canSkip(outlook, alarm, now)) return records;
    return putRing(records, ended(ringFor(schedule, alarm), 'skipped', now, schedule.zone));
  };
}

export function undoSkip(id: string): RingAction {
  return (records, { now, schedule }) =>
    forget(
      records,
      (ring) =>
        ring.id === id &&
        ring.end?.outcome === 'skipped' &&
        schedule.zone.instantOf(ring.date, ring.time) > now,
    );
}

export const dismissMissed: RingAction = (records) => ({
  ...records,
  history: records.history.map((ring) => (isUnseenMiss(ring) ? { ...ring, seen: true } : ring)),
});

export const dismissDamage: RingAction = (records) => ({
  ...records,
  alarms: { ...records.alarms, damaged: [] },
});

/** A regular ring with no snooze, scheduled and sounded like any other. */
export const startTestAlarm: RingAction = (records, { now, schedule: { zone } }) => {
  const at = now + TEST_ALARM_SECONDS * SECOND;
  const date = zone.dateAt(at);
  const time = zone.timeAt(at);
  const id = occurrenceId({ date, setTime: time, source: { id: `${TEST_SOURCE}-${at}` } });
  const test = newRing({ id, date, time, sourceId: TEST_SOURCE, label: 'Test alarm' }, at, {
    snoozeMinutes: 0,
    snoozeCount: 0,
  });
  return withRings(records, [
    ...without(records.alarms.rings, (ring) => ring.sourceId === TEST_SOURCE),
    test,
  ]);
};
