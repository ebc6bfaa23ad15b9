import type { Instant } from '@/types/fields';
import type { Settings } from '@/types/settings';

import type { Schedule } from '../resolution/schedule';
import type { MotionBlock } from '../serious/motion';

/** Everything outside the records that decides what has happened to an alarm. */
export interface Moment {
  now: Instant;
  schedule: Schedule;
  settings: Settings;
  premium: boolean;
  motionBlock: MotionBlock | null;
  foreground: boolean;
  notificationsAllowed: boolean;
  /** The app would have been running at any fire since it last settled: it was open, or deliveries wake it. */
  watching: boolean;
  displayedIds: readonly string[];
  pendingIds: readonly string[];
  /** Some stored data could not be read, so the schedule and the ledger may be incomplete. */
  incomplete: boolean;
}
