import type { AlarmSound, PlannedNotification } from '@/types/notification';

import { attempt, succeeds } from './attempt';
import type { Clock, Notifier } from './device';

interface ScheduleRequest {
  /** Most important first. */
  plan: PlannedNotification[];
  sound: AlarmSound;
  /** Whatever else a trigger is built from. When it changes, every trigger is replaced. */
  conditions: string;
  /** Pending notifications that must be neither cancelled nor replaced. */
  isProtected(id: string): boolean;
  /** Asked between calls, so that a tap never waits behind a whole window of them. */
  shouldYield(): boolean;
}

/** For a trigger that this process did not create, or failed to replace. It matches no plan, so the trigger is replaced. */
const UNKNOWN_SIGNATURE = '';

/** The phone's pending notifications, changed only where they differ from the plan. */
export class PhoneSchedule {
  /** By id, what each was created from. */
  pending: Map<string, string> = new Map();
  /** False until the phone has said what it holds, and again whenever it fails to. */
  known: boolean = false;
  private readonly notifier: Notifier;
  private readonly clock: Clock;

  constructor(notifier: Notifier, clock: Clock) {
    this.notifier = notifier;
    this.clock = clock;
  }

  async reread(): Promise<void> {
    const ids = await attempt(() => this.notifier.pendingIds(), null);
    this.known = ids !== null;
    if (ids) this.pending = new Map(ids.map((id) => [id, this.pending.get(id) ?? UNKNOWN_SIGNATURE]));
  }

  /** Counts `ids` against the limit until they are cancelled or the phone lists its triggers. */
  assumePending(ids: readonly string[]): void {
    for (const id of ids) {
      if (!this.pending.has(id)) this.pending.set(id, UNKNOWN_SIGNATURE);
    }
  }

  /** Whether `id` is pending with a time and content that may differ from the plan's. */
  isOutdated(id: string): boolean {
    return this.pending.get(id) === UNKNOWN_SIGNATURE;
  }

  /** The number of calls that failed, or null if it yielded before the end. */
  async apply({
    plan,
    sound,
    conditions,
    isProtected,
    shouldYield,
  }: ScheduleRequest): Promise<number | null> {
    const { notifier, pending } = this;
    const plannedIds = new Set(plan.map(({ id }) => id));
    // An alarm's ids begin with its date and time, so the soonest go first.
    const obsoleteIds = [...pending.keys()].filter((id) => !plannedIds.has(id)).sort();
    let failures = 0;

    const cancel = async (id: string | undefined): Promise<void> => {
      if (id === undefined || !pending.has(id) || isProtected(id)) return;
      if (await succeeds(() => notifier.cancel(id))) pending.delete(id);
      else failures++;
    };

    const shared = `${sound.soundId} ${sound.vibrate} ${conditions}`;
    let last = plan.length - 1;
    for (const [rank, item] of plan.entries()) {
      const { id, at, serious, canSnooze, title, body } = item;
      const signature = `${at} ${serious} ${canSnooze} ${title} ${body} ${shared}`;
      const pendingSignature = pending.get(id);
      if (
        pendingSignature === signature ||
        (pendingSignature !== undefined && isProtected(id)) ||
        at <= this.clock.now()
      )
        continue;
      if (shouldYield()) return null;

      // One out, then one in. Past its limit iOS drops notifications without a word, and an app that is
      // suspended half-way must not leave the phone empty.
      await cancel(obsoleteIds.shift());
      // What could not be cancelled still takes a slot, so the least important make room.
      const isFull = (): boolean => pending.size + (pending.has(id) ? 0 : 1) > notifier.limit;
      while (isFull() && (obsoleteIds.length > 0 || last > rank))
        await cancel(obsoleteIds.shift() ?? plan[last--]?.id);
      if (isFull()) continue;
      if (pendingSignature !== undefined) pending.set(id, UNKNOWN_SIGNATURE);
      if (await succeeds(() => notifier.schedule(item, sound))) pending.set(id, signature);
      else failures++;
    }

    for (const id of obsoleteIds) {
      if (shouldYield()) return null;
      await cancel(id);
    }
    return failures;
  }
}
