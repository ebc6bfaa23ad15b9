import type { Fallback, Ring } from '@/types/ring';

import { formatTime } from '../time/format';
import type { Zone } from '../time/zone';

const FALLBACK_CAUSES: Record<Fallback, string> = {
  noUses: 'no Serious use was left',
  denied: 'motion access was off',
  unavailable: 'steps could not be counted',
};

function snoozed({ snoozesUsed }: Ring): string {
  if (snoozesUsed === 0) return '';
  return `, snoozed ${['once', 'twice'][snoozesUsed - 1] ?? `${snoozesUsed} times`}`;
}

/** "Rang, snoozed twice, stopped at 6:41". */
export function describeRing(ring: Ring, zone: Zone, hour12: boolean): string {
  const { end, mission } = ring;
  if (!end) {
    if (ring.state !== 'snoozed') return 'Ringing now';
    return `Rang${snoozed(ring)}, rings again at ${formatTime(zone.timeAt(ring.soundsAt), hour12)}`;
  }

  const time = formatTime(end.time, hour12);
  switch (end.outcome) {
    case 'stopped':
      return `Rang${snoozed(ring)}, stopped at ${time}`;
    case 'walked':
      return `Rang, walked ${mission?.goal} steps by ${time}`;
    case 'joined':
      return 'Rang, and joined the Mission under way';
    case 'skipped':
      return `Skipped at ${time}: you were already up`;
    case 'missed':
      if (ring.sounded === 'no') return 'Could not ring';
      if (mission?.steps) return `Missed: walked ${mission.steps} of ${mission.goal} steps by ${time}`;
      if (ring.sounded === 'assumed') return `Missed: no answer by ${time}`;
      return `Missed: rang${snoozed(ring)}, no answer by ${time}`;
  }
}

export function describeFallback({ fallback, sounded }: Ring): string | null {
  const verb = sounded === 'yes' ? 'rang as' : 'was';
  return fallback && `It ${verb} a regular alarm, because ${FALLBACK_CAUSES[fallback]}.`;
}
