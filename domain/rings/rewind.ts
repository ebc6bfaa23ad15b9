import type { Ring } from '@/types/ring';
import type { RingRecords } from '@/types/stored-data';

import type { Moment } from './moment';
import { forget, withRings } from './records';

function shifted(ring: Ring, by: number): Ring {
  const { mission } = ring;
  return {
    ...ring,
    soundsAt: ring.soundsAt + by,
    mission: mission && {
      ...mission,
      endsBy: mission.endsBy + by,
      startedAt: mission.startedAt && mission.startedAt + by,
    },
  };
}

/** Makes the records true again after the time on the wall has gone backwards. */
export function rewind(records: RingRecords, { now, schedule: { zone } }: Moment): RingRecords {
  const { settled, rings } = records.alarms;
  const setBack = settled !== null && now < settled.at;
  if (!settled || (!setBack && settled.zone === zone.name)) return records;

  // A clock that was wrongly ahead jumped over alarms. They are due again unless they are known to have rung.
  const neverRang = (ring: Ring): boolean => ring.sounded === 'no' || (setBack && ring.sounded === 'assumed');
  const freed = forget(
    records,
    (ring) => ring.state === 'missed' && neverRang(ring) && zone.instantOf(ring.date, ring.time) > now,
  );
  // A five-minute snooze stays five minutes long.
  return setBack
    ? withRings(
        freed,
        rings.map((ring) => shifted(ring, now - settled.at)),
      )
    : freed;
}
