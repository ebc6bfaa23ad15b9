import type { Entitlement } from '@/types/entitlement';
import type { LocalDate } from '@/types/fields';
import type { Locale } from '@/types/settings';
import type { Collection } from '@/types/stored-data';

import type { Outlook, OutlookInput } from '../outlook';

/** As much of the engine's state as the warnings read. */
export interface WarningInput extends OutlookInput {
  today: LocalDate;
  entitlement: Entitlement;
  locale: Locale;
  outlook: Outlook;
  unreadable: Collection[];
  saveFailed: boolean;
}

/** Most urgent first. A standing warning is one that the user can do nothing about, so it is there every day. */
export const WARNING_LEVELS = ['error', 'warning', 'info', 'standing'] as const;

export type Remedy = 'retry' | 'checkRules' | 'alarmCheck' | 'allowMotion' | 'renew';
export type Dismissal = 'missed' | 'damage' | 'lapse';

interface ChangedDate {
  /** "Fri, Mar 12". */
  date: string;
  /** "6:30 instead of 5:00". */
  change: string;
}

export interface Warning {
  topic: string;
  level: (typeof WARNING_LEVELS)[number];
  title: string;
  text: string;
  remedy?: Remedy;
  dismissal?: Dismissal;
  /** The first dates that ring differently without Premium, and whether later ones do too. */
  changes?: { dates: ChangedDate[]; more: boolean };
}
