import * as v from 'valibot';

import { type Collection, COLLECTION_SCHEMAS, type StoredData } from '@/types/stored-data';

import type { Clock, KeyValueStore } from './device';
import { type Decoded, decodeStored, encodeStored } from './stored-format';

export { encodeStored };

export const STORAGE_KEYS: Record<Collection | 'entitlement' | 'journal', string> = {
  rules: 'sunfetch.rules',
  overrides: 'sunfetch.overrides',
  extras: 'sunfetch.extras',
  seriousDates: 'sunfetch.seriousDates',
  timeOff: 'sunfetch.timeOff',
  workedHolidays: 'sunfetch.workedHolidays',
  settings: 'sunfetch.settings',
  uses: 'sunfetch.uses',
  history: 'sunfetch.history',
  alarms: 'sunfetch.alarms',
  entitlement: 'sunfetch.entitlement',
  journal: 'sunfetch.journal',
};

const JournalSchema = v.record(v.string(), v.unknown());

export interface Storage {
  /** Rejects when the read fails, which is not the same as a missing or a corrupt value. */
  read(name: Collection): Promise<Decoded<StoredData[Collection]>>;
  /** Saves all of the collections or none. Only for those that have been read. */
  write(changes: Partial<StoredData>): Promise<void>;
}

export function createStorage(store: KeyValueStore, clock: Clock): Storage {
  /** Values, by key, that are safe in the journal but may not have reached their own keys. */
  let journal: Record<string, unknown> = {};
  /** Also after a write to it that was given up on, which may still land. */
  let journalInUse = false;
  let journalRead: Promise<void> | null = null;
  /** Corrupt text, by key, that must be set aside before its key is written. */
  const corrupt = new Map<string, string>();

  async function readJournal(): Promise<void> {
    try {
      const text = await store.get(STORAGE_KEYS.journal);
      journalInUse = text !== null;
      if (text !== null) journal = decodeStored(JournalSchema, text).value ?? {};
    } catch (error) {
      journalRead = null;
      throw error;
    }
  }

  async function read(name: Collection): Promise<Decoded<StoredData[Collection]>> {
    const key = STORAGE_KEYS[name];
    const [own] = await Promise.all([store.get(key), (journalRead ??= readJournal())]);
    const text = key in journal ? encodeStored(journal[key]) : own;
    if (text === null) return { value: undefined, damaged: false };
    const decoded = decodeStored<StoredData[Collection]>(COLLECTION_SCHEMAS[name], text);
    if (decoded.damaged) corrupt.set(key, text);
    return decoded;
  }

  async function write(changes: Partial<StoredData>): Promise<void> {
    const values = { ...journal };
    for (const [name, value] of Object.entries(changes)) values[STORAGE_KEYS[name as Collection]] = value;
    for (const [key, text] of corrupt) {
      if (!(key in values)) continue;
      await store.set(`${key}.damaged.${clock.now()}`, text);
      corrupt.delete(key);
    }

    const writeEach = async (): Promise<void> => {
      for (const [key, value] of Object.entries(values)) await store.set(key, encodeStored(value));
    };
    if (Object.keys(values).length === 1 && !journalInUse) return writeEach();

    // No platform writes several keys at once, so one write to the journal decides for all of them.
    journalInUse = true;
    await store.set(STORAGE_KEYS.journal, encodeStored(values));
    journal = values;
    try {
      await writeEach();
      await store.remove(STORAGE_KEYS.journal);
      journal = {};
      journalInUse = false;
    } catch {
      // The change is saved in the journal, and the next write finishes the job.
    }
  }

  return { read, write };
}
