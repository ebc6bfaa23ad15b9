import type { Ring, SeriousRing } from '@/types/ring';

import { isSerious } from '../rings/mission';
import { frontRing } from '../rings/ring';
import type { MotionBlock } from '../serious/motion';

/** What an alarm puts over every other screen. */
export type Waking =
  | { route: 'ringing'; stage: 'ringing'; ring: Ring }
  | { route: 'mission'; stage: 'walking' | 'complete'; ring: SeriousRing }
  | { route: 'mission'; stage: 'uncounted'; ring: Ring; reason: MotionBlock };

export function wakingOf(rings: readonly Ring[], completedMission: SeriousRing | null): Waking | null {
  const ring = frontRing(rings);
  if (!ring) return completedMission && { route: 'mission', stage: 'complete', ring: completedMission };
  if (ring.fallback && ring.fallback !== 'noUses') {
    return { route: 'mission', stage: 'uncounted', ring, reason: ring.fallback };
  }
  return isSerious(ring) && ring.state === 'missionActive'
    ? { route: 'mission', stage: 'walking', ring }
    : { route: 'ringing', stage: 'ringing', ring };
}
