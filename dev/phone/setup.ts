import type * as v from 'valibot';

import { grant } from '@/dev/store/account';
import { encodeStored, STORAGE_KEYS } from '@/services/storage';
import type { Product } from '@/types/entitlement';
import type { Locale, Settings } from '@/types/settings';
import type { COLLECTION_SCHEMAS } from '@/types/stored-data';

import { checkedZone, toInstant, type InstantInput } from './clock';
import { freshState, type Conditions, type PermissionName, type PhoneState } from './state';
import type { System } from './system';

const COLLECTIONS = [
  'rules',
  'overrides',
  'extras',
  'seriousDates',
  'uses',
  'timeOff',
  'workedHolidays',
] as const;

export const US_LOCALE: Locale = { region: 'US', hour12: false, firstWeekday: 0 };

type Records = { [Name in (typeof COLLECTIONS)[number]]?: v.InferInput<(typeof COLLECTION_SCHEMAS)[Name]> };

export interface Setup extends Records {
  /** Holds the clock here. Without it the clock runs, and the locale is the host's. */
  now?: InstantInput;
  /** Without it, the host's. */
  zone?: string;
  platform?: PhoneState['platform'];
  /** The device's own, not the app's setting. */
  hour12?: boolean;
  locale?: Partial<Locale>;
  conditions?: Partial<Conditions>;
  /** Starts at Onboarding, with nothing granted. */
  firstRun?: boolean;
  owns?: Product;
  settings?: Partial<Settings>;
}

export function stateFor(setup: Setup): PhoneState {
  const { now, zone, platform = 'ios', hour12 = false, locale, conditions, firstRun } = setup;
  const state = { ...freshState(), platform };
  if (zone !== undefined) state.zone = checkedZone(zone);
  if (now !== undefined) {
    state.heldAt = toInstant(now);
    state.conditions.locale = { ...US_LOCALE, hour12, ...locale };
  }
  Object.assign(state.conditions, conditions);
  if (!firstRun) {
    for (const name of Object.keys(state.permissions)) state.permissions[name as PermissionName] = 'granted';
  }
  return state;
}

/** Adds an `id` to each record that has none. Schemas without that field drop it when they are read. */
function addMissingIds(collectionName: string, rows: readonly (object | string)[]): (object | string)[] {
  return rows.map((row, index) =>
    typeof row === 'string' ? row : { id: `${collectionName}-${index}`, ...row },
  );
}

/** Replaces the app's data with the setup's. */
export function seed({ storage, secureStorage, store }: System, setup: Setup): void {
  const { firstRun, owns } = setup;
  storage.clear();
  secureStorage.clear();
  for (const name of COLLECTIONS) {
    if (setup[name]) storage.set(STORAGE_KEYS[name], encodeStored(addMissingIds(name, setup[name])));
  }
  const settings = firstRun
    ? setup.settings
    : { region: 'US', onboarded: true, seriousExplained: true, ...setup.settings };
  if (settings) storage.set(STORAGE_KEYS.settings, encodeStored(settings));
  if (owns) {
    store.change((account, now) => grant(account, owns, now));
    secureStorage.set(STORAGE_KEYS.entitlement, encodeStored(store.entitlement()));
  }
}
