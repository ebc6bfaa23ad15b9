import { StandInStore, type SavedStore } from '@/dev/store/stand-in-store';
import type { Haptics } from '@/services/device';
import type { Locale } from '@/types/settings';

import { PhoneClock } from './clock';
import { Faults, type DeviceCall } from './faults';
import { NotificationCenter } from './notification-center';
import { Pedometer } from './pedometer';
import { Permissions } from './permissions';
import type { PhoneState } from './state';

/** Where stored text lives: a Map, or the browser's localStorage. */
export interface Disk {
  get(key: string): string | undefined;
  set(key: string, text: string): void;
  delete(key: string): void;
  clear(): void;
}

/** What the simulation borrows from the place where it runs. */
export interface Host {
  storage: Disk;
  secureStorage: Disk;
  locale(): Locale;
}

/** The phone without the app: everything that is still there after a kill. */
export interface System extends Host {
  state: PhoneState;
  clock: PhoneClock;
  notifications: NotificationCenter;
  permissions: Permissions;
  pedometer: Pedometer;
  store: StandInStore;
  faults: Faults;
  calls: Partial<Record<DeviceCall, number>>;
  haptics: Parameters<Haptics['play']>[0][];
}

export function createSystem(host: Host, state: PhoneState, savedStore?: SavedStore): System {
  const clock = new PhoneClock(state);
  const locale = (): Locale => state.conditions.locale ?? host.locale();
  return {
    storage: host.storage,
    secureStorage: host.secureStorage,
    locale,
    state,
    clock,
    notifications: new NotificationCenter(state, clock),
    permissions: new Permissions(state, clock),
    pedometer: new Pedometer(state, clock),
    store: new StandInStore({ now: () => clock.now(), region: () => locale().region }, savedStore),
    faults: new Faults(),
    calls: {},
    haptics: [],
  };
}
