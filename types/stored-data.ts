import * as v from 'valibot';

import { DateOverrideSchema, ExtraAlarmSchema, SeriousDateSchema, TimeOffSchema } from './exceptions';
import { AlarmLogSchema, RingSchema } from './ring';
import { RuleSchema } from './rule';
import { SeriousUseSchema } from './serious-use';
import { SettingsSchema } from './settings';

export const COLLECTION_SCHEMAS = {
  rules: v.array(RuleSchema),
  overrides: v.array(DateOverrideSchema),
  extras: v.array(ExtraAlarmSchema),
  seriousDates: v.array(SeriousDateSchema),
  timeOff: v.array(TimeOffSchema),
  /** Keys of the holidays marked "I work this holiday". */
  workedHolidays: v.array(v.string()),
  settings: SettingsSchema,
  uses: v.array(SeriousUseSchema),
  /** Finished rings, oldest first. */
  history: v.array(RingSchema),
  alarms: AlarmLogSchema,
};

export type Collection = keyof typeof COLLECTION_SCHEMAS;
export type StoredData = { [Name in Collection]: v.InferOutput<(typeof COLLECTION_SCHEMAS)[Name]> };

/** What the engine records as alarms fire. */
export type RingRecords = Pick<StoredData, 'uses' | 'history' | 'alarms'>;
/** What the user edits. */
export type UserData = Omit<StoredData, keyof RingRecords>;
