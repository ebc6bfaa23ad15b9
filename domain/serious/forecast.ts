import type { LocalDate } from '@/types/fields';
import type { SeriousUse, UseKind } from '@/types/serious-use';

import type { DayAlarm, ResolvedDay } from '../resolution/resolve-day';
import type { Schedule } from '../resolution/schedule';
import { occurrenceId } from '../rings/ids';
import { addDays, monthOf } from '../time/dates';
import { charge, chargeOn, monthlyCharge, trialsLeft } from './ledger';
import type { MotionBlock } from './motion';

export type SeriousStatus =
  /** `spent` tells "took" from "takes". */
  | { rings: true; use: UseKind; spent: boolean }
  /** `takenBy` is the date that has this month's use. */
  | { rings: false; reason: 'noUses'; takenBy: LocalDate }
  | { rings: false; reason: MotionBlock };

/** Whether a date rings as Serious. Null where it has no Serious alarm to come and took no use. */
export type Forecast = (date: LocalDate) => SeriousStatus | null;

export interface ForecastInput {
  schedule: Schedule;
  uses: SeriousUse[];
  premium: boolean;
  blocked: MotionBlock | null;
  /** The first date on which a Serious alarm can still fire. */
  from: LocalDate;
  finished: ReadonlyMap<string, unknown>;
  underWay: ReadonlySet<string>;
}

/** After travel west or a change of the clock, that can be so of an alarm whose time lies ahead. */
export function hasFired(
  alarm: DayAlarm,
  { finished, underWay }: Pick<ForecastInput, 'finished' | 'underWay'>,
): boolean {
  const id = occurrenceId(alarm);
  return finished.has(id) || underWay.has(id);
}

/** Plays the coming Serious dates through the same `charge` that real fires use, as far as it is asked. */
export function createForecast({
  schedule,
  uses,
  premium,
  blocked,
  from,
  ...fired
}: ForecastInput): Forecast {
  const wantsUse = (day: ResolvedDay): boolean =>
    day.serious && day.date >= from && day.alarms.some((alarm) => alarm.serious && !hasFired(alarm, fired));
  const play = (ledger: SeriousUse[], date: LocalDate): SeriousUse[] =>
    (wantsUse(schedule.day(date)) && charge(ledger, date, date, false)) || ledger;

  let withTrials = uses;
  let unplayed = from;

  function ledgerThrough(date: LocalDate): SeriousUse[] {
    for (; unplayed <= date && trialsLeft(withTrials) > 0; unplayed = addDays(unplayed, 1)) {
      withTrials = play(withTrials, unplayed);
    }
    // Once the trials are gone, no month depends on another.
    let ledger = withTrials;
    for (let day = `${monthOf(date)}-01`; day <= date && ledger === withTrials; day = addDays(day, 1)) {
      ledger = play(ledger, day);
    }
    return ledger;
  }

  return (date) => {
    const wanted = wantsUse(schedule.day(date));
    if (wanted && blocked) return { rings: false, reason: blocked };
    const spent = chargeOn(uses, date);
    if (spent) return { rings: true, use: spent.kind, spent: true };
    if (!wanted) return null;
    if (premium) return { rings: true, use: 'premium', spent: false };

    const ledger = ledgerThrough(date);
    const planned = chargeOn(ledger, date);
    if (planned) return { rings: true, use: planned.kind, spent: false };
    return { rings: false, reason: 'noUses', takenBy: monthlyCharge(ledger, monthOf(date))?.date ?? date };
  };
}
