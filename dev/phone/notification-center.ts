import { IANAZone } from 'luxon';
import { memoizeOne } from 'memoize-one';

import { firstPassing } from '@/domain/plan/first-passing';
import { MINUTE } from '@/domain/time/dates';
import { createZone } from '@/domain/time/zone';
import type { Instant } from '@/types/fields';
import { isAlarm, type AlarmSound, type PlannedNotification } from '@/types/notification';

import type { PhoneClock } from './clock';
import { type Delivery, type PhoneState } from './state';

const PENDING_LIMIT = { ios: 64, android: 50 };
const DISPLAYED_LIMIT = 100;

const zoneNamed = memoizeOne(createZone);

/** The system's side of local notifications. It outlives the app's process. */
export class NotificationCenter {
  /** How many times the app asked for more than the limit. */
  overflows = 0;

  constructor(
    private readonly state: PhoneState,
    private readonly clock: PhoneClock,
  ) {}

  get limit(): number {
    return PENDING_LIMIT[this.state.platform];
  }

  schedule(notification: PlannedNotification, sound: AlarmSound): void {
    const { state } = this;
    if (notification.at <= this.clock.now()) throw new Error('The timestamp must be in the future.');
    this.cancel(notification.id);
    if (state.pending.length >= this.limit) {
      this.overflows += 1;
      if (state.platform === 'android') throw new Error(`At most ${this.limit} triggers can be pending.`);
      // iOS gives no error, and keeps the ones added last.
      state.pending.shift();
    }
    const armed = state.platform === 'ios' || state.permissions.exactAlarms === 'granted';
    state.pending.push({ ...notification, at: this.firesAt(notification.at), sound, armed });
  }

  cancel(id: string): void {
    this.state.pending = this.state.pending.filter((trigger) => trigger.id !== id);
  }

  dismiss(id: string): void {
    this.state.displayed = this.state.displayed.filter((delivery) => delivery.id !== id);
  }

  /** Null when notifications are not allowed. */
  post(notification: PlannedNotification, sound: AlarmSound): Delivery | null {
    const { state } = this;
    if (state.permissions.notifications !== 'granted') return null;
    const audible = this.isAudible(notification);
    const delivery = { ...notification, sound, audible, at: this.clock.now(), dueAt: notification.at };
    this.dismiss(delivery.id);
    if (state.displayed.push(delivery) > DISPLAYED_LIMIT) state.displayed.shift();
    state.deliveries.push(delivery);
    return delivery;
  }

  /** Infinity when nothing is armed. */
  nextAt(): Instant {
    return this.state.pending.reduce((next, { at, armed }) => (armed && at < next ? at : next), Infinity);
  }

  /** Overdue triggers all arrive together, before the app can cancel any of them. */
  deliverDue(): Delivery[] {
    const now = this.clock.now();
    const due = this.state.pending.filter(({ at, armed }) => armed && at <= now).sort((a, b) => a.at - b.at);
    return due.flatMap((trigger) => {
      const { armed, sound, ...notification } = trigger;
      const delivery = this.post(notification, sound);
      // Android leaves a trigger that it could not show in its list.
      if (delivery || this.state.platform === 'ios') this.cancel(trigger.id);
      else trigger.armed = false;
      return delivery ?? [];
    });
  }

  /** iOS waits for a wall-clock time, so one that was jumped over never comes. Android replays it. */
  afterTimeJump(): void {
    if (this.state.platform !== 'ios') return;
    const now = this.clock.now();
    this.state.pending = this.state.pending.filter(({ at }) => at >= now);
  }

  /** iOS triggers keep their wall-clock time in the new zone. Android's keep their instant. */
  afterZoneChange(previousZone: string): void {
    if (this.state.platform !== 'ios') return;
    const from = IANAZone.create(previousZone);
    const to = IANAZone.create(this.clock.zone());
    for (const trigger of this.state.pending) {
      const wallTime = trigger.at + from.offset(trigger.at) * MINUTE;
      const estimate = wallTime - to.offset(trigger.at) * MINUTE;
      trigger.at = wallTime - to.offset(estimate) * MINUTE;
    }
    this.afterTimeJump();
  }

  private firesAt(at: Instant): Instant {
    const first = this.state.platform === 'ios' ? firstPassing(at, zoneNamed(this.clock.zone())) : at;
    return first > this.clock.now() ? first : at;
  }

  private isAudible(notification: PlannedNotification): boolean {
    const { platform, muted, permissions, conditions } = this.state;
    if (!isAlarm(notification) || !conditions.silentModeSupported) return !muted;
    if (platform === 'android') return conditions.alarmVolume > 0;
    return !muted || permissions.criticalAlerts === 'granted';
  }
}
