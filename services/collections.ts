import * as v from 'valibot';

import { recover } from '@/domain/rings/recover';
import { AlarmLogSchema } from '@/types/ring';
import { SettingsSchema } from '@/types/settings';
import {
  type Collection,
  COLLECTION_SCHEMAS,
  type RingRecords,
  type StoredData,
  type UserData,
} from '@/types/stored-data';

import type { Storage } from './storage';

const COLLECTIONS = Object.keys(COLLECTION_SCHEMAS) as Collection[];

export const EMPTY_DATA: StoredData = {
  rules: [],
  overrides: [],
  extras: [],
  seriousDates: [],
  timeOff: [],
  workedHolidays: [],
  settings: v.parse(SettingsSchema, {}),
  uses: [],
  history: [],
  alarms: v.parse(AlarmLogSchema, {}),
};

/** The stored data in memory, and how far storage has kept up with it. */
export class Collections {
  data: StoredData = EMPTY_DATA;
  /** Never written, for fear of replacing what is there. */
  unreadable: Collection[] = COLLECTIONS;
  saveFailed: boolean = false;
  private saved: Partial<StoredData> = {};
  private readonly storage: Storage;

  constructor(storage: Storage) {
    this.storage = storage;
  }

  /** Reads whatever has not been read yet. */
  async load(): Promise<void> {
    const names = this.unreadable;
    if (names.length === 0) return;
    const results = await Promise.allSettled(names.map((name) => this.storage.read(name)));
    if (results.every((result) => result.status === 'rejected')) return;

    const found: Partial<StoredData> = {};
    const damaged: Collection[] = [];
    names.forEach((name, index) => {
      const result = results[index];
      if (result?.status !== 'fulfilled') return;
      const { value } = result.value;
      if (value) Object.assign(found, { [name]: value });
      if (result.value.damaged) damaged.push(name);
      else Object.assign(this.saved, { [name]: value ?? EMPTY_DATA[name] });
    });
    this.unreadable = names.filter((_, index) => results[index]?.status === 'rejected');

    const data = { ...this.data, ...found, ...recover(this.data, found) };
    data.alarms = { ...data.alarms, damaged: [...new Set([...data.alarms.damaged, ...damaged])] };
    // Only someone who has used the app has settings to damage.
    if (damaged.includes('settings')) data.settings = { ...data.settings, onboarded: true };
    this.data = data;
  }

  /** Takes effect at once, because an alarm must ring and stop even where it cannot be saved. */
  record({ uses, history, alarms }: RingRecords): void {
    this.data = { ...this.data, uses, history, alarms };
  }

  /** Saves what has been recorded. After a failure the next call tries again. */
  async flush(): Promise<void> {
    this.saveFailed = !(await this.write(this.data));
  }

  /** Takes effect only once it is saved, and is never saved without the records that came before it. */
  async commit(changes: Partial<UserData>): Promise<boolean> {
    const written = await this.write({ ...this.data, ...changes });
    if (written) this.data = { ...this.data, ...changes };
    return written;
  }

  private async write(data: StoredData): Promise<boolean> {
    const names = COLLECTIONS.filter(
      (name) => data[name] !== this.saved[name] && !this.unreadable.includes(name),
    );
    const changes = Object.fromEntries(names.map((name) => [name, data[name]]));
    try {
      if (names.length > 0) await this.storage.write(changes);
    } catch {
      // A write that was given up on may still land, so the next one puts back what is in force.
      for (const name of names) delete this.saved[name];
      return false;
    }
    Object.assign(this.saved, changes);
    return true;
  }
}
