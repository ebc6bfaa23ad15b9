import type { DeviceCall } from '@/dev/phone/faults';
import type { EngineState } from '@/services/engine-state';

import type { DueAlarm } from './model/calendar';
import { MISSION_LENGTH, type Rings } from './model/rings';
import { dateAt, instantOf } from './model/time';
import type { Seen } from './observer';
import type { Cause } from './tally';

/** The reads from which the app infers what a closed iPhone delivered. */
const EVIDENCE_CALLS: DeviceCall[] = ['storage.get', 'access.read', 'notifier.displayedIds'];

export const movesTime = (event?: Cause) => event === 'off' || event === 'zone' || event === 'clock';

/** What the app cannot know, since it last ran to the end with nothing in its way. */
export class Doubts {
  /**
   * Alarms and reminders whose fate is hidden from it: an answer that never reached the disk, or a fire that
   * left no trace. Its own account of these is accepted, within bounds, and the model carries on from it.
   */
  readonly ids = new Set<string>();
  /** All that has kept it from bringing the phone in step. */
  upsets: Cause[] = [];
  lastScreen?: EngineState;
  /** Due on a closed iPhone. Its app will judge them later, by the permissions and traces that it finds. */
  private unobservedAlarms: DueAlarm[] = [];

  constructor(private readonly rings: Rings) {}

  get fault() {
    return this.upsets.findLast((cause) => cause === 'killed' || cause === 'refused' || cause === 'storage');
  }

  beforeStep(seen: Seen, event?: Cause) {
    for (const cause of [event, seen.trouble]) if (cause) this.upsets.push(cause);
    if (seen.unsaved || (movesTime(event) && seen.screens.length === 0)) this.add(this.underWay);
    const readFailed = seen.struck.some(({ call, killed }) => !killed && EVIDENCE_CALLS.includes(call));
    if (readFailed || event === 'motion') this.add(this.unobservedAlarms.map(({ id }) => id));
    if (event !== 'clock') return;
    // It cannot tell how much time passed before the clock moved, nor whether that clock was right.
    this.add(this.unobservedAlarms.filter(({ at }) => at + MISSION_LENGTH > seen.now).map(({ id }) => id));
    const believedUnderWay = this.lastScreen!.data.alarms.rings.map(({ id }) => id);
    this.add(believedUnderWay.filter((id) => !this.underWay.includes(id)));
    // Today's reminder is included, because travel west can bring yesterday evening back.
    this.add([...this.rings.spent].filter((id) => id >= `reminder|${dateAt(seen.now, seen.zone)}`));
  }

  afterStep(seen: Seen) {
    if (seen.unsaved) this.add(this.underWay);
    this.lastScreen = seen.screens.at(-1) ?? this.lastScreen;
  }

  /** A delivered notification is proof whatever the clock did, unless the app's record of its triggers is stale. */
  recordUnobservedAlarm(alarm: DueAlarm, { delivered }: Seen) {
    this.unobservedAlarms.push(alarm);
    const isProven = delivered.some(({ id }) => id === alarm.id) && this.upsets.every(movesTime);
    if (!isProven) this.addIfUpset(alarm.id);
  }

  /** Its first ring was not heard, but a follow-up or a repeat was. */
  echoed(id: string) {
    if (this.unobservedAlarms.some((alarm) => alarm.id === id)) this.ids.add(id);
  }

  addIfUpset(id: string) {
    if (this.upsets.length > 0) this.ids.add(id);
  }

  /** Already past when the app last ran, and brought round again by a change that the app did not see. */
  wasPast({ date, time }: DueAlarm) {
    const { now, zone } = this.lastScreen!;
    return instantOf(date, time, zone.name) <= now;
  }

  clearUpsets() {
    this.upsets = [];
    this.unobservedAlarms = [];
  }

  private get underWay() {
    return this.rings.underWay.map(({ id }) => id);
  }

  private add(ids: string[]) {
    for (const id of ids) this.ids.add(id);
  }
}
