import type { SavedStore } from '@/dev/store/stand-in-store';
import { createStoreControls } from '@/dev/store/store-controls';
import { MINUTE } from '@/domain/time/dates';
import type { Device } from '@/services/device';
import { createEngine, type Engine } from '@/services/engine';
import { STORAGE_KEYS } from '@/services/storage';
import { decodeStored } from '@/services/stored-format';
import { COLLECTION_SCHEMAS } from '@/types/stored-data';

import { checkedZone, toInstant } from './clock';
import type { PhoneControls, StoredName } from './controls';
import { logOf, nextAlarmAt, statusOf, toRow, triggersInOrder } from './inspect';
import { Launcher } from './launcher';
import { parseAction } from './notification-actions';
import { seed, stateFor, US_LOCALE } from './setup';
import { freshState, type PhoneState } from './state';
import { createSystem, type Disk, type Host, type System } from './system';
import * as time from './time-travel';

export interface PhoneOptions {
  host?: Host;
  /** Carries on from an earlier run. */
  saved?: { state: PhoneState; store?: SavedStore };
  createEngine?(device: Device): Engine;
  onChange?(): void;
  /** Awaited at the end of each command, for whatever else has to settle. */
  afterCommand?(): Promise<void>;
}

export interface SimulatedPhone extends PhoneControls {
  /** The running app's. Throws while the app is closed. */
  readonly engine: Engine;
  /** Live, and replaced by `install`. */
  readonly system: System;
  readonly launcher: Launcher;
  /** Calls the engine and lets it settle. Resolves to undefined if the app is killed on the way. */
  act<T>(work: (engine: Engine) => T | Promise<T>): Promise<T | undefined>;
  /** Delivers what a running clock has made due. */
  tick(): Promise<void>;
}

/** A phone with the app closed. Call `install` or `open`. */
export function createPhone(options: PhoneOptions = {}): SimulatedPhone {
  const { onChange = () => {}, saved } = options;
  const host = options.host ?? { storage: new Map(), secureStorage: new Map(), locale: () => US_LOCALE };
  let system: System;
  let launcher: Launcher;
  let queue: Promise<unknown> = Promise.resolve();

  function boot(state: PhoneState, store?: SavedStore): void {
    system = createSystem(host, state, store);
    system.store.state.subscribe(onChange);
    launcher = new Launcher(system, options.createEngine ?? createEngine, onChange);
  }

  /** Commands run one at a time, so that the running clock cannot cut into one. */
  function perform<T>(action: () => T | Promise<T>): Promise<T> {
    const done = queue.then(async () => {
      const result = await action();
      await launcher.settle();
      onChange();
      await options.afterCommand?.();
      return result;
    });
    queue = done.catch(() => {});
    return done;
  }

  const changeSetting = (change: () => void): Promise<void> => perform(() => launcher.visitSettings(change));
  const diskOf = (name: StoredName): Disk => (name === 'entitlement' ? host.secureStorage : host.storage);
  const stored = (name: StoredName): string | null => diskOf(name).get(STORAGE_KEYS[name]) ?? null;

  function engine(): Engine {
    if (!launcher.app) throw new Error('The app is closed. Call open() first.');
    return launcher.app.engine;
  }

  boot(saved?.state ?? freshState(), saved?.store);

  return {
    get engine() {
      return engine();
    },
    get system() {
      return system;
    },
    get launcher() {
      return launcher;
    },
    act: (work) => perform(() => engine() && launcher.run(work)),
    tick: async () => (time.isAnythingDue(launcher) ? perform(() => time.runDue(launcher)) : undefined),

    install: (setup = {}) =>
      perform(() => {
        const state = stateFor(setup);
        launcher.kill();
        boot(state);
        seed(system, setup);
        return launcher.open();
      }),
    reinstall: () =>
      perform(() => {
        launcher.uninstall();
        return launcher.open();
      }),

    advanceTo: (instant) => perform(() => time.advanceTo(launcher, toInstant(instant))),
    advanceMinutes: (minutes) =>
      perform(() => time.advanceTo(launcher, toInstant(system.clock.now() + minutes * MINUTE))),
    jumpToNextAlarm: () =>
      perform(() => time.advanceTo(launcher, nextAlarmAt(launcher) ?? system.clock.now())),
    setClock: (instant) => perform(() => time.setClock(launcher, toInstant(instant))),
    setZone: (zone) => perform(() => time.setZone(launcher, checkedZone(zone))),
    reboot: (minutesOff = 0) => perform(() => time.reboot(launcher, minutesOff)),

    kill: () => perform(() => launcher.kill()),
    open: () => perform(() => launcher.open()),
    background: () => perform(() => launcher.background()),
    runBackgroundTask: () => perform(() => launcher.run((it) => it.refresh())),
    press: (id, action) => perform(() => launcher.press(id, parseAction(action))),
    walk: (steps) =>
      perform(() => {
        const counted = system.pedometer.count(steps);
        launcher.app?.process.feelWalking(steps, counted);
      }),

    setPermission: (name, granted) => changeSetting(() => system.permissions.set(name, granted)),
    answerPrompt: (allow) => changeSetting(() => system.permissions.prompts.shift()?.answer(allow)),
    setPedometer: (pedometer) => changeSetting(() => Object.assign(system.state, { pedometer })),
    setConditions: (conditions) => changeSetting(() => Object.assign(system.state.conditions, conditions)),
    setMuted: (muted) => perform(() => void Object.assign(system.state, { muted })),

    pending: () => triggersInOrder(system).map(toRow),
    delivered: () => system.state.deliveries.map(toRow),
    uses: () => decodeStored(COLLECTION_SCHEMAS.uses, stored('uses') ?? '').value ?? [],
    stored,
    status: () => statusOf(launcher),
    log: () => logOf(system),
    store: createStoreControls(() => system.store, perform),
    faults: {
      fail: (call, scope) => system.faults.fail(call, scope),
      killAt: (nthCall, moment) => system.faults.killAt(nthCall, moment),
      corrupt: (name, text = '{"cut short') => void diskOf(name).set(STORAGE_KEYS[name], text),
      clear: () => system.faults.clear(),
    },
  };
}
