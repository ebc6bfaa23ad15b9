import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { KeyValueStore } from '@/services/device';

// The default cannot be read while the phone is locked, which is when alarms are usually planned.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const secureStorage: KeyValueStore = {
  get: (key) => getItemAsync(key, OPTIONS),
  set: (key, text) => setItemAsync(key, text, OPTIONS),
  remove: (key) => deleteItemAsync(key, OPTIONS),
};
