import type { Ring } from '@/types/ring';
import type { RingRecords } from '@/types/stored-data';

import type { Moment } from './moment';
import { forget } from './records';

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
  const { settled, rings, reminded } = records.alarms;
  const setBack = settled !== null && now < settled.at;
  if (!settled || (!setBack && settled.zone === zone.name)) return records;

  // Missed alarms whose time is ahead once more are due again, unless they are known to have rung.
  const freed = forget(
    records,
    (ring) => ring.state === 'missed' && ring.sounded !== 'yes' && zone.instantOf(ring.date, ring.time) > now,
  );
  if (!setBack) return freed;
  const alarms = {
    ...records.alarms,
    // A five-minute snooze stays five minutes long.
    rings: rings.map((ring) => shifted(ring, now - settled.at)),
    // A clock that was days ahead jumped over evenings that are still to come.
    reminded: zone.dateAt(now) < settled.date ? [] : reminded,
  };
  return { ...freed, alarms };
}
