import { DAY } from '@/domain/time/dates';
import type { MotionAccess } from '@/types/access';
import type { Instant } from '@/types/fields';

import type { PhoneClock } from './clock';
import type { PhoneState } from './state';

const RECORD_DAYS = 7;

/** The step counter, and the record of it that iOS keeps. */
export class Pedometer {
  constructor(
    private readonly state: PhoneState,
    private readonly clock: PhoneClock,
  ) {}

  access(): MotionAccess {
    return this.state.pedometer === 'absent' ? 'unavailable' : this.state.permissions.motion;
  }

  /** Returns how many of the steps were counted. */
  count(steps: number): number {
    const { state } = this;
    if (state.pedometer !== 'working' || this.access() !== 'granted') return 0;
    const now = this.clock.now();
    // A held clock gives steps before and after "Start walking" one instant, so the earlier ones are backdated.
    const at = state.stepsWatchedAt === now ? now : now - 1;
    state.stepRecord = [...state.stepRecord.filter((row) => row.at > now - RECORD_DAYS * DAY), { at, steps }];
    return steps;
  }

  noteWatchStarted(): void {
    this.state.stepsWatchedAt = this.clock.now();
  }

  stepsBetween(from: Instant, to: Instant): number | null {
    if (this.state.platform === 'android' || this.access() !== 'granted') return null;
    return this.state.stepRecord.reduce(
      (sum, { at, steps }) => (at >= from && at <= to ? sum + steps : sum),
      0,
    );
  }
}
