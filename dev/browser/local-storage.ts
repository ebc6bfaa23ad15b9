import type { PhoneOptions } from '@/dev/phone/phone';
import { freshState, PhoneStateSchema } from '@/dev/phone/state';
import type { Disk, System } from '@/dev/phone/system';
import { parseSaved } from '@/dev/saved-json';
import { SavedStoreSchema } from '@/dev/store/stand-in-store';

const PHONE_KEY = 'phone';
const STORE_KEY = 'store';
const DELIVERIES_KEPT = 1000;

/** Each key is a localStorage key of its own, so it can be read and edited in the browser's tools. */
export function localDisk(prefix: string): Disk {
  return {
    get: (key) => localStorage.getItem(prefix + key) ?? undefined,
    set: (key, text) => localStorage.setItem(prefix + key, text),
    delete: (key) => localStorage.removeItem(prefix + key),
    clear() {
      for (const key of Object.keys(localStorage)) if (key.startsWith(prefix)) localStorage.removeItem(key);
    },
  };
}

export function loadPhone(): PhoneOptions['saved'] {
  return {
    state: parseSaved(PhoneStateSchema, localStorage.getItem(PHONE_KEY)) ?? freshState(),
    store: parseSaved(SavedStoreSchema, localStorage.getItem(STORE_KEY)),
  };
}

export function savePhone({ state, store }: System): void {
  const deliveries = state.deliveries.slice(-DELIVERIES_KEPT);
  localStorage.setItem(PHONE_KEY, JSON.stringify({ ...state, deliveries }));
  localStorage.setItem(STORE_KEY, JSON.stringify(store.state.getState()));
}
