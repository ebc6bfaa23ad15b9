import type { RingRecords } from '@/types/stored-data';

import { upsert, without } from '../lists';
import { charge } from '../serious/ledger';

/** Joins records that could be read at last with what rang while they could not. */
export function recover(meanwhile: RingRecords, stored: Partial<RingRecords>): RingRecords {
  const uses = stored.uses
    ? meanwhile.uses.reduce(
        (ledger, use) => charge(ledger, use.date, use.usedAt, use.kind === 'premium') ?? ledger,
        stored.uses,
      )
    : meanwhile.uses;
  const history = stored.history
    ? meanwhile.history.reduce((rows, ring) => upsert(rows, ring, 'id'), stored.history)
    : meanwhile.history;

  const log = stored.alarms ?? meanwhile.alarms;
  const rings = meanwhile.alarms.rings.reduce((rows, ring) => upsert(rows, ring, 'id'), log.rings);
  const alarms = {
    ...log,
    rings: without(rings, (ring) => history.some(({ id }) => id === ring.id)),
    damaged: [...new Set([...log.damaged, ...meanwhile.alarms.damaged])],
  };
  return { uses, history, alarms };
}
