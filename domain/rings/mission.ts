import { MISSION_HOURS, REPEATS_AHEAD } from '@/constants/limits';
import type { Instant } from '@/types/fields';
import type { Mission, Ring, SeriousRing } from '@/types/ring';
import type { Settings } from '@/types/settings';

import { HOUR, MINUTE } from '../time/dates';

export function isSerious(ring: Ring): ring is SeriousRing {
  return ring.mission !== null;
}

/** Fixes the goal and the interval, so that changing Settings is no way round them. */
export function withNewMission(ring: Ring, settings: Settings): SeriousRing {
  const mission: Mission = {
    goal: settings.stepGoal,
    repeatMinutes: settings.repeatMinutes,
    lastRepeat: REPEATS_AHEAD,
    hushedRepeat: null,
    endsBy: ring.soundsAt + MISSION_HOURS * HOUR,
    startedAt: null,
    steps: 0,
    joined: [],
  };
  return { ...ring, mission };
}

export function changeMission(ring: SeriousRing, change: Partial<Mission>): SeriousRing {
  return { ...ring, mission: { ...ring.mission, ...change } };
}

export function repeatInstant(ring: SeriousRing, repeat: number): Instant {
  return ring.soundsAt + repeat * ring.mission.repeatMinutes * MINUTE;
}

/** 0 until the first re-ring. */
export function currentRepeat(ring: SeriousRing, now: Instant): number {
  return Math.max(0, Math.floor((now - ring.soundsAt) / (ring.mission.repeatMinutes * MINUTE)));
}

/** The last repeat rings for a whole interval before the alarm is missed. */
export function missionDeadline(ring: SeriousRing): Instant {
  return Math.min(ring.mission.endsBy, repeatInstant(ring, ring.mission.lastRepeat + 1));
}

/** Null when no repeat is left. */
export function nextRepeatAt(ring: SeriousRing, now: Instant): Instant | null {
  const at = repeatInstant(ring, currentRepeat(ring, now) + 1);
  return at < missionDeadline(ring) ? at : null;
}

export function topUpRepeats(ring: SeriousRing, now: Instant): SeriousRing {
  const lastRepeat = currentRepeat(ring, now) + REPEATS_AHEAD;
  return lastRepeat > ring.mission.lastRepeat ? changeMission(ring, { lastRepeat }) : ring;
}

/** The running Mission sounds for the newcomer, and lasts as long as the newcomer would have. */
export function joinMission(ring: SeriousRing, newcomer: SeriousRing): SeriousRing {
  return changeMission(topUpRepeats(ring, newcomer.soundsAt), {
    hushedRepeat: null,
    endsBy: newcomer.mission.endsBy,
    joined: [...ring.mission.joined, newcomer.id],
  });
}
