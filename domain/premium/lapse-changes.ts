import { HORIZON_DAYS } from '@/constants/limits';
import type { Instant, LocalDate, LocalTime } from '@/types/fields';

import { type Outlook, outlookBuilder, type OutlookInput, ringsAsSerious } from '../outlook';
import { findDays } from '../resolution/schedule';
import { timestampOf } from '../time/dates';

export interface PlainAlarm {
  time: LocalTime;
  serious: boolean;
}

export interface LapseChange {
  date: LocalDate;
  withPremium: PlainAlarm[];
  withoutPremium: PlainAlarm[];
}

/** The first `count` coming dates that ring differently because Premium ends, or ended, at `lapsesAt`. */
export function lapseChanges(input: OutlookInput, lapsesAt: Instant, count: number): LapseChange[] {
  const now = Math.max(input.now, lapsesAt);
  const build = outlookBuilder();
  const kept = build({ ...input, now, entitlement: { premium: true } });
  const lapsed = build({ ...input, now, entitlement: { premium: false, lapsedAt: timestampOf(lapsesAt) } });

  const alarmsOn = (outlook: Outlook, date: LocalDate): PlainAlarm[] =>
    outlook.schedule
      .day(date)
      .alarms.filter((alarm) => alarm.at > now)
      .map((alarm) => ({ time: alarm.time, serious: ringsAsSerious(outlook, alarm) }));

  return findDays(
    kept.schedule,
    { from: input.zone.dateAt(now), within: HORIZON_DAYS, count },
    ({ date }) => JSON.stringify(alarmsOn(kept, date)) !== JSON.stringify(alarmsOn(lapsed, date)),
  ).map(({ date }) => ({ date, withPremium: alarmsOn(kept, date), withoutPremium: alarmsOn(lapsed, date) }));
}
