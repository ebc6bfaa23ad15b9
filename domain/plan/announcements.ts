import type { PlannedNotification } from '@/types/notification';
import type { Ring } from '@/types/ring';
import type { RingRecords } from '@/types/stored-data';

import type { Moment } from '../rings/moment';
import { isUnseenMiss } from '../rings/records';
import { opening } from './alarm-notifications';
import { createMissedNotice } from './notices';

/** What an app off screen must deliver by itself after settling, because the phone has no trigger for it. */
export function announcements(
  before: RingRecords,
  after: RingRecords,
  { now, foreground, displayedIds }: Moment,
  hour12: boolean,
): PlannedNotification[] {
  if (foreground) return [];
  const { rings, armed } = before.alarms;

  // Jumped over, never scheduled, or a Mission that starts again as a regular alarm.
  const beginsNow = (ring: Ring): boolean =>
    ring.soundsAt === now && !rings.some(({ id, fallback }) => id === ring.id && fallback === ring.fallback);
  const openings = after.alarms.rings
    .filter(beginsNow)
    .map((ring) => opening(ring, hour12))
    .filter(
      ({ id }) => !displayedIds.includes(id) && !armed.some((held) => held.id === id && held.at === now),
    );

  const last = after.history.at(-1);
  const justMissed = last && isUnseenMiss(last) && !before.history.includes(last);
  return justMissed ? [...openings, createMissedNotice(last, now, hour12)] : openings;
}
