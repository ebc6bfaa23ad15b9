import type { Instant } from '@/types/fields';

import { MINUTE } from '../time/dates';
import type { Zone } from '../time/zone';

/**
 * When the clock on the wall first shows this instant's time: earlier than the instant only where the clocks
 * have gone back. An iOS trigger is a time on the wall, so that is when it fires.
 */
export function firstPassing(at: Instant, zone: Zone): Instant {
  return zone.instantOf(zone.dateAt(at), zone.timeAt(at)) + (at % MINUTE);
}
