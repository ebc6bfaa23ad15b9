import { createStore, type StoreApi } from 'zustand/vanilla';

import { announcements } from '@/domain/plan/announcements';
import type { Moment } from '@/domain/rings/moment';
import { settle } from '@/domain/rings/settle';
import { motionBlock } from '@/domain/serious/motion';
import { MINUTE } from '@/domain/time/dates';
import type { Instant } from '@/types/fields';
import type { PlannedNotification } from '@/types/notification';
import type { AlarmLog } from '@/types/ring';

import { attempt, succeeds } from './attempt';
import { Collections } from './collections';
import type { Device, Unsubscribe } from './device';
import { type EngineState, type Snapshot, snapshotTaker, whatComesNext } from './engine-state';
import { EntitlementVault } from './entitlement-vault';
import { PhoneSchedule } from './phone-schedule';
import { ASSUMED_STATUS, readPhoneStatus } from './phone-status';
import { Ringer } from './ringer';
import { createStorage } from './storage';
import { syncWindow } from './window-sync';

/** What a change has to work with, once the records are settled up to now. */
export interface Turn {
  snapshot: Snapshot;
  moment: Moment;
  collections: Collections;
  vault: EntitlementVault;
  /** Delivered at the end of the pass. */
  notices: PlannedNotification[];
  /** Published together with the change. */
  extraState: Partial<EngineState>;
}

export interface EngineLoop {
  store: StoreApi<EngineState>;
  /**
   * Joins the queue. Resolves once the change is saved and published, before the phone's scheduling calls.
   * With `look`, the phone's permissions and notifications are read afresh first.
   */
  run<Result>(change: (turn: Turn) => Result | Promise<Result>, look?: boolean): Promise<Result>;
  /** iOS removes a notification that is tapped or swiped, so the event is the only proof that it arrived. */
  noteDelivered(id: string): void;
  idle(): Promise<void>;
}

/**
 * The one queue. Every pass settles what the clock says has happened, applies its change, saves, publishes,
 * and brings the phone in step. Settling comes first so that an edit never reaches back in time.
 */
export function createEngineLoop(
  device: Device,
  afterPublish: (state: EngineState) => Promise<void>,
): EngineLoop {
  const { clock, display, notifier } = device;
  const collections = new Collections(createStorage(device.storage, clock));
  const vault = new EntitlementVault(device.secureStorage);
  const schedule = new PhoneSchedule(notifier, clock);
  const ringer = new Ringer(device);
  const takeSnapshot = snapshotTaker(device);

  const touchedIds: string[] = [];
  let status = ASSUMED_STATUS;
  let stayedOpen = false;
  let cancelTimer: Unsubscribe | undefined;
  let tail: Promise<void> = Promise.resolve();
  let queued = 0;

  const snapshotAt = (now: Instant): Snapshot =>
    takeSnapshot(collections.data, vault.current(collections.data.alarms.plannedWith), status, now);

  const store = createStore<EngineState>(() => ({
    ...snapshotAt(clock.now()),
    ready: false,
    foreground: false,
    next: null,
    wakeAt: null,
    unreadable: [],
    saveFailed: false,
    coverage: null,
    completedMission: null,
  }));

  display.onForegroundChange(() => {
    stayedOpen = false;
  });

  async function lookAtPhone(): Promise<void> {
    [status] = await Promise.all([readPhoneStatus(device, status), schedule.reread()]);
  }

  function settleNow(): Turn {
    const snapshot = snapshotAt(clock.now());
    const moment: Moment = {
      now: snapshot.now,
      schedule: snapshot.outlook.schedule,
      settings: snapshot.data.settings,
      premium: snapshot.entitlement.premium,
      motionBlock: motionBlock(status.motion),
      foreground: display.isForeground(),
      notificationsAllowed: status.access.notifications === 'granted',
      watching: notifier.wakesApp || stayedOpen,
      displayedIds: [...status.displayedIds, ...touchedIds.splice(0)],
      pendingIds: [...schedule.pending.keys()],
      incomplete: collections.unreadable.length > 0,
    };
    collections.record(settle(collections.data, moment));
    stayedOpen = moment.foreground;

    const notices = announcements(snapshot.data, collections.data, moment, snapshot.locale.hour12);
    return { snapshot: snapshotAt(moment.now), moment, collections, vault, notices, extraState: {} };
  }

  function recordAlarmLog(changes: Partial<AlarmLog>): void {
    collections.record({ ...collections.data, alarms: { ...collections.data.alarms, ...changes } });
  }

  async function saveAndPublish({ moment, extraState }: Turn): Promise<EngineState> {
    const { alarms } = collections.data;
    const { premium, lapsedAt } = vault.current(alarms.plannedWith);
    if (premium !== alarms.plannedWith.premium || lapsedAt !== alarms.plannedWith.lapsedAt) {
      recordAlarmLog({ plannedWith: { premium, lapsedAt } });
    }
    await collections.flush();
    await vault.flush();

    const snapshot = snapshotAt(moment.now);
    const { unreadable, saveFailed } = collections;
    const { foreground } = moment;
    store.setState({
      ...snapshot,
      ...whatComesNext(snapshot),
      ...extraState,
      ready: true,
      foreground,
      unreadable,
      saveFailed,
    });
    return store.getState();
  }

  function lookAgainIn(wait: number | null): void {
    cancelTimer?.();
    if (wait !== null) cancelTimer = clock.after(wait, () => void run(() => {}, true).catch(console.warn));
  }

  function setTimer({ foreground, wakeAt, data }: EngineState): void {
    const now = clock.now();
    const untilDue = Math.max(0, (wakeAt ?? Infinity) - now);
    // Each minute on screen, for the countdown and because no event tells of every clock or zone change.
    const wait = foreground ? Math.min(untilDue, MINUTE - (now % MINUTE)) : untilDue;
    lookAgainIn(foreground || data.alarms.rings.length > 0 ? wait : null);
  }

  async function saveAlarmLog(changes: Partial<AlarmLog>): Promise<void> {
    recordAlarmLog(changes);
    await collections.flush();
  }

  async function saveTriggerIds(triggerIds: string[]): Promise<void> {
    const savedIds = new Set(collections.data.alarms.triggerIds);
    if (triggerIds.some((id) => !savedIds.has(id))) await saveAlarmLog({ triggerIds });
  }

  async function syncDevice(state: EngineState, notices: PlannedNotification[]): Promise<void> {
    status = { ...status, displayedIds: await ringer.follow(state, status.displayedIds, notices) };
    await succeeds(() => afterPublish(state));

    const { alarms } = collections.data;
    // The caller has had its answer by now, so only the coverage can say that planning threw.
    const unplanned = {
      coverage: { through: state.today, partial: true, failed: true },
      armed: alarms.armed,
    };
    const synced = await attempt(
      () => syncWindow(state, notifier, schedule, () => queued > 1, saveTriggerIds),
      unplanned,
    );
    if (!synced) return;
    if (JSON.stringify(synced.armed) !== JSON.stringify(alarms.armed))
      await saveAlarmLog({ armed: synced.armed });
    if (JSON.stringify(synced.coverage) !== JSON.stringify(state.coverage))
      store.setState({ coverage: synced.coverage });
  }

  function run<Result>(
    change: (turn: Turn) => Result | Promise<Result>,
    look: boolean = false,
  ): Promise<Result> {
    queued++;
    return new Promise((resolve, reject) => {
      const pass = async (): Promise<void> => {
        // Stands only if this pass throws, which must not stop the clock for good.
        lookAgainIn(MINUTE);
        await Promise.all([collections.load(), vault.load(), (look || !schedule.known) && lookAtPhone()]);
        const turn = settleNow();
        // A change that throws fails its caller alone. What has fallen due still rings.
        const result = Promise.resolve(turn).then(change);
        await succeeds(() => result);
        const state = await saveAndPublish(turn);
        setTimer(state);
        resolve(result);
        await syncDevice(state, turn.notices);
      };
      tail = tail
        .then(pass)
        .catch(reject)
        .finally(() => queued--);
    });
  }

  async function idle(): Promise<void> {
    while (queued > 0) await tail;
  }

  return { store, run, idle, noteDelivered: (id) => void touchedIds.push(id) };
}
