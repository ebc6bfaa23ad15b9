import { memoizeOne } from 'memoize-one';

import { type Outlook, outlookBuilder, type OutlookInput, upcomingAlarms } from '@/domain/outlook';
import type { DayAlarm } from '@/domain/resolution/resolve-day';
import { nextChangeAt } from '@/domain/rings/ring';
import { createZone } from '@/domain/time/zone';
import type { AlarmAccess } from '@/types/access';
import type { Entitlement } from '@/types/entitlement';
import type { Instant, LocalDate } from '@/types/fields';
import type { SeriousRing } from '@/types/ring';
import type { Locale } from '@/types/settings';
import type { Collection, StoredData } from '@/types/stored-data';

import type { Device } from './device';
import { holidayTable } from './holidays';
import type { PhoneStatus } from './phone-status';

/** The stored data and the phone at one instant, with everything that follows from them. */
export interface Snapshot extends OutlookInput {
  today: LocalDate;
  entitlement: Entitlement;
  access: AlarmAccess;
  /** The device's, with Settings applied. */
  locale: Locale;
  outlook: Outlook;
}

export interface Coverage {
  /** Every alarm up to and including this date is with the phone. */
  through: LocalDate;
  /** Whether there are later alarms that it does not hold yet. */
  partial: boolean;
  /** Whether the phone refused any of the last scheduling calls. */
  failed: boolean;
}

export interface EngineState extends Snapshot {
  /** False until storage has been read. */
  ready: boolean;
  foreground: boolean;
  next: DayAlarm | null;
  /** When time alone next starts, repeats or ends a ring. */
  wakeAt: Instant | null;
  unreadable: Collection[];
  saveFailed: boolean;
  /** Null until the phone's schedule has been checked. */
  coverage: Coverage | null;
  /** The Mission just walked, until its screen is closed. */
  completedMission: SeriousRing | null;
}

type TakeSnapshot = (
  data: StoredData,
  entitlement: Entitlement,
  status: PhoneStatus,
  now: Instant,
) => Snapshot;

/** Parts that have not changed keep their identity, so the screens that select them are not drawn again. */
export function snapshotTaker(device: Device): TakeSnapshot {
  const zoneNamed = memoizeOne(createZone);
  const buildOutlook = outlookBuilder();
  const localeOf = memoizeOne((region: string | null, hour12: boolean, firstWeekday: number): Locale => ({
    region,
    hour12,
    firstWeekday,
  }));

  return (data, entitlement, { access, motion }, now) => {
    const { settings } = data;
    const own = device.locale();
    const locale = localeOf(
      settings.region ?? own.region,
      settings.hour12 ?? own.hour12,
      settings.firstWeekday ?? own.firstWeekday,
    );
    const zone = zoneNamed(device.clock.zone());
    const input = { data, entitlement, holidays: holidayTable(locale.region), zone, motion, now };
    return { ...input, today: zone.dateAt(now), access, locale, outlook: buildOutlook(input) };
  };
}

export function whatComesNext({ outlook, data, now }: Snapshot): Pick<EngineState, 'next' | 'wakeAt'> {
  const { rings } = data.alarms;
  const next = upcomingAlarms(outlook, rings, now, 1)[0] ?? null;
  const wakeAt = Math.min(next?.at ?? Infinity, ...rings.map((ring) => nextChangeAt(ring, now)));
  return { next, wakeAt: wakeAt === Infinity ? null : wakeAt };
}
