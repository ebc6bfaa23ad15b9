import { standInPush } from '@/dev/stand-in-push';
import { relayBilling } from '@/dev/store/relay-billing';
import type { Billing } from '@/services/billing';
import type { Device, KeyValueStore, Motion, Notifier } from '@/services/device';

import type { AppProcess } from './app-process';
import type { Delivery } from './state';
import type { System } from './system';

/** The `Device` that one run of the app sees. `onShown` hears of notifications that it delivers at once. */
export function createDevice(system: System, app: AppProcess, onShown: (delivery: Delivery) => void): Device {
  const { state, clock, permissions } = system;
  return {
    platform: state.platform,
    clock: {
      now: () => clock.now(),
      zone: () => clock.zone(),
      after: (milliseconds, run) => app.hold(app.timers, { dueAt: clock.now() + milliseconds, run }),
    },
    storage: createKeyValueStore(system, app, 'storage'),
    secureStorage: createKeyValueStore(system, app, 'secureStorage'),
    notifier: createNotifier(system, app, onShown),
    access: {
      read: () => app.call('access.read', () => permissions.read()),
      request: (topic) =>
        app.call('access.request', async () => {
          if (!(await permissions.ask(topic))) permissions.openSettings(topic);
        }),
      openSettings: (topic) => app.call('access.openSettings', () => permissions.openSettings(topic)),
    },
    motion: createMotion(system, app),
    speaker: {
      worksInBackground: state.platform === 'android' && state.conditions.silentModeSupported,
      ring: (sound) => app.call('speaker.ring', () => void (app.ringing = { sound, since: clock.now() })),
      silence: () => app.call('speaker.silence', () => void (app.ringing = null)),
      preview: (soundId) => app.hold(app.previews, { soundId }),
    },
    display: {
      isForeground: () => app.foreground,
      onForegroundChange: (report) => app.hold(app.foregroundWatchers, { report }),
      holdAwake: () => app.hold(app.awakeHolds, {}),
    },
    haptics: {
      play(feel) {
        if (app.alive) system.haptics.push(feel);
      },
    },
    locale: system.locale,
    // Not random, so that a seeded run repeats exactly.
    newId: () => `${hex(++state.idsIssued, 8)}-0000-4000-8000-${hex(clock.now(), 12)}`,
    billing: state.conditions.billing ? createBilling(system, app) : undefined,
    push: standInPush,
  };
}

function hex(value: number, digits: number): string {
  return value.toString(16).padStart(digits, '0');
}

function createKeyValueStore(
  system: System,
  app: AppProcess,
  name: 'storage' | 'secureStorage',
): KeyValueStore {
  const disk = system[name];
  return {
    get: (key) => app.call(`${name}.get`, () => disk.get(key) ?? null, key),
    set: (key, text) => app.call(`${name}.set`, () => void disk.set(key, text), key),
    remove: (key) => app.call(`${name}.remove`, () => void disk.delete(key), key),
  };
}

function createNotifier(
  { state, notifications }: System,
  app: AppProcess,
  onShown: (delivery: Delivery) => void,
): Notifier {
  return {
    limit: notifications.limit,
    loopsSound: state.platform === 'android',
    wakesApp: state.platform === 'android',
    schedule: (notification, sound) =>
      app.call('notifier.schedule', () => notifications.schedule(notification, sound), notification.id),
    show(notification, sound) {
      const post = (): void => {
        const delivery = notifications.post(notification, sound);
        if (delivery) onShown(delivery);
      };
      return app.call('notifier.show', post, notification.id);
    },
    cancel: (id) => app.call('notifier.cancel', () => notifications.cancel(id), id),
    dismiss: (id) => app.call('notifier.dismiss', () => notifications.dismiss(id), id),
    pendingIds: () => app.call('notifier.pendingIds', () => state.pending.map(({ id }) => id)),
    displayedIds: () => app.call('notifier.displayedIds', () => state.displayed.map(({ id }) => id)),
  };
}

function createMotion({ pedometer, permissions }: System, app: AppProcess): Motion {
  return {
    read: () => app.call('motion.read', () => pedometer.access()),
    request: () =>
      app.call('motion.request', async () => {
        if (pedometer.access() === 'undetermined') await permissions.ask('motion');
        return pedometer.access();
      }),
    watchSteps(report) {
      pedometer.noteWatchStarted();
      return app.hold(app.stepWatchers, { total: 0, report });
    },
    stepsBetween: (from, to) => app.call('motion.stepsBetween', () => pedometer.stepsBetween(from, to)),
    watchAcceleration: (report) => app.hold(app.accelerationWatchers, { report }),
  };
}

function createBilling({ store }: System, app: AppProcess): Billing {
  return {
    ...relayBilling(store, (name, call) => app.call(`billing.${name}`, call)),
    // An app that is off screen hears nothing, and has to ask when it returns.
    onChange: (listener) => store.onChange((entitlement) => app.foreground && listener(entitlement)),
  };
}
