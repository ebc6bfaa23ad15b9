import * as v from 'valibot';

import { outlookBuilder } from '@/domain/outlook';
import { createZone } from '@/domain/time/zone';
import { EMPTY_DATA } from '@/services/collections';
import { holidayTable } from '@/services/holidays';
import { COLLECTION_SCHEMAS } from '@/types/stored-data';

export * from '../browser/support/records';

/** An Outlook's input from bare records, in New York at the start of 2027 unless told otherwise. */
export function inputFor({
  premium = true,
  lapsedAt = undefined,
  zone = 'America/New_York',
  region = 'US',
  motion = 'granted',
  now = '2027-01-01T00:00:00-05:00',
  ...records
}: any = {}) {
  return {
    data: v.parse(v.object(COLLECTION_SCHEMAS), { ...EMPTY_DATA, ...records }),
    entitlement: { premium, lapsedAt },
    holidays: holidayTable(region),
    zone: createZone(zone),
    motion,
    now: Date.parse(now),
  };
}

export const outlookFor = (setup?: object) => outlookBuilder()(inputFor(setup));

export const dayOf = (date: string, setup?: object) => outlookFor(setup).schedule.day(date);

export const timesOn = (date: string, setup?: object) => dayOf(date, setup).alarms.map((alarm) => alarm.time);
