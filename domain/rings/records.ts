import { HISTORY_DAYS, HISTORY_ROWS } from '@/constants/limits';
import type { LocalDate } from '@/types/fields';
import type { Ring } from '@/types/ring';
import type { RingRecords } from '@/types/stored-data';

import { upsert, without } from '../lists';
import { addDays } from '../time/dates';
import { TEST_SOURCE } from './ids';

export function withRings(records: RingRecords, rings: Ring[]): RingRecords {
  return { ...records, alarms: { ...records.alarms, rings } };
}

/** Files a ring where it belongs: among those under way, or in the history once it has ended. */
export function putRing(records: RingRecords, ring: Ring): RingRecords {
  const { rings } = records.alarms;
  if (!ring.end) return withRings(records, upsert(rings, ring, 'id'));
  const history = ring.sourceId === TEST_SOURCE ? records.history : records.history.concat(ring);
  return withRings(
    { ...records, history },
    without(rings, ({ id }) => id === ring.id),
  );
}

export function forget(records: RingRecords, test: (ring: Ring) => boolean): RingRecords {
  return { ...records, history: without(records.history, test) };
}

/** Gives the date's use back, unless another Mission has already run on it. */
export function refund(records: RingRecords, ring: Ring): RingRecords {
  const ranMission = (other: Ring): boolean => other.date === ring.date && Boolean(other.mission?.startedAt);
  if (records.history.some(ranMission)) return records;
  return { ...records, uses: without(records.uses, (use) => use.date === ring.date) };
}

/** Trial and monthly rows stay for good, so no change of the clock can free them. */
export function prune(records: RingRecords, today: LocalDate): RingRecords {
  const oldest = addDays(today, -HISTORY_DAYS);
  const recent = without(records.history, (ring) => ring.date < oldest);
  return {
    ...records,
    history: recent.length > HISTORY_ROWS ? recent.slice(-HISTORY_ROWS) : recent,
    uses: without(records.uses, (use) => use.kind === 'premium' && use.date < oldest),
  };
}

export function isUnseenMiss(ring: Ring): boolean {
  return ring.state === 'missed' && !ring.seen;
}
