import type { Collection } from '@/types/stored-data';

import { joinWithAnd } from '../lists';
import type { Warning, WarningInput } from './warning';

const COLLECTION_NAMES: Record<Collection, string> = {
  rules: 'rules',
  overrides: 'date overrides',
  extras: 'extra alarms',
  seriousDates: 'Serious dates',
  timeOff: 'time off',
  workedHolidays: 'worked holidays',
  settings: 'settings',
  uses: 'Serious uses',
  history: 'alarm history',
  alarms: 'alarm history',
};

/** "rules and settings", or "data" where a list would be too long to help. */
function nameCollections(collections: readonly string[]): string {
  const named = Object.entries(COLLECTION_NAMES).filter(([key]) => collections.includes(key));
  const names = [...new Set(named.map(([, name]) => name))];
  return names.length === 0 || names.length > 3 ? 'data' : joinWithAnd(names);
}

export function unreadableWarning({ unreadable }: WarningInput): Warning | null {
  if (unreadable.length === 0) return null;
  return {
    topic: 'unreadable',
    level: 'error',
    title: `Couldn't read your saved ${nameCollections(unreadable)}`,
    text: 'Nothing was erased, and alarms already scheduled still ring.',
    remedy: 'retry',
  };
}

export function damageWarning({ data }: WarningInput): Warning | null {
  const { damaged } = data.alarms;
  if (damaged.length === 0) return null;
  return {
    topic: 'damaged',
    level: 'error',
    title: 'Some saved data was damaged',
    text: `Sunfetch kept what it could of your ${nameCollections(damaged)}. Check that your alarms are right.`,
    remedy: 'checkRules',
    dismissal: 'damage',
  };
}

export function failedSaveWarning({ saveFailed }: WarningInput): Warning | null {
  if (!saveFailed) return null;
  return {
    topic: 'saveFailed',
    level: 'error',
    title: "Couldn't save to your phone",
    text: 'Alarms still ring, but changes may not be kept. Check that your phone has free space.',
    remedy: 'retry',
  };
}
