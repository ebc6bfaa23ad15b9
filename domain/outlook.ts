import { memoizeOne } from 'memoize-one';

import { HORIZON_DAYS } from '@/constants/limits';
import type { MotionAccess } from '@/types/access';
import type { Instant } from '@/types/fields';
import type { Ring } from '@/types/ring';
import type { StoredData } from '@/types/stored-data';

import type { DayAlarm } from './resolution/resolve-day';
import type { ScheduleInput } from './resolution/rule-book';
import { createSchedule, type Schedule } from './resolution/schedule';
import { createForecast, type Forecast, type ForecastInput, hasFired } from './serious/forecast';
import { motionBlock } from './serious/motion';
import { addDays, dateOf, dayNumberOf } from './time/dates';

export interface OutlookInput extends ScheduleInput {
  data: StoredData;
  motion: MotionAccess;
  now: Instant;
}

/** What will ring. The screens, their previews and the planner all read one of these, so they cannot disagree. */
export interface Outlook {
  schedule: Schedule;
  forecast: Forecast;
  /** History by occurrence id. A finished occurrence never rings, even where its time lies ahead. */
  finished: ReadonlyMap<string, Ring>;
}

function sameValues<Shape extends object>(a: Shape, b: Shape): boolean {
  return (Object.keys(a) as (keyof Shape)[]).every((key) => a[key] === b[key]);
}

function scheduleParts({ data, entitlement, holidays, zone }: OutlookInput): object {
  const { uses, history, alarms, ...edited } = data;
  return { ...edited, premium: entitlement.premium, lapsedAt: entitlement.lapsedAt, holidays, zone };
}

/** Each builder gives back the same Outlook, or the same parts of it, for as long as their inputs stay the same. */
export function outlookBuilder(): (input: OutlookInput) => Outlook {
  const scheduleFor = memoizeOne(
    (input: OutlookInput) => createSchedule(input),
    ([a], [b]) => sameValues(scheduleParts(a), scheduleParts(b)),
  );
  const indexHistory = memoizeOne((history: Ring[]) => new Map(history.map((ring) => [ring.id, ring])));
  const indexIds = memoizeOne((...ids: string[]) => new Set(ids));
  const outlookFor = memoizeOne(
    (input: ForecastInput & Pick<Outlook, 'finished'>): Outlook => ({
      schedule: input.schedule,
      forecast: createForecast(input),
      finished: input.finished,
    }),
    ([a], [b]) => sameValues(a, b),
  );

  return (input) => {
    const schedule = scheduleFor(input);
    const today = input.zone.dateAt(input.now);
    const { history, alarms } = input.data;
    const fired = {
      finished: indexHistory(history),
      underWay: indexIds(...alarms.rings.map(({ id }) => id)),
    };
    const seriousLaterToday = schedule
      .day(today)
      .alarms.some((alarm) => alarm.serious && alarm.at > input.now && !hasFired(alarm, fired));
    return outlookFor({
      schedule,
      uses: input.data.uses,
      premium: input.entitlement.premium,
      blocked: motionBlock(input.motion),
      from: seriousLaterToday ? today : addDays(today, 1),
      ...fired,
    });
  };
}

export function ringsAsSerious({ forecast }: Outlook, alarm: DayAlarm): boolean {
  return alarm.serious && forecast(alarm.date)?.rings === true;
}

/** A little past what is scheduled, to learn whether anything is left out. */
const SEARCH_DAYS = HORIZON_DAYS + 35;

/** The alarms still to ring, soonest first: at least `count` where there are so many, and all up to `until`. */
export function upcomingAlarms(
  { schedule, finished }: Outlook,
  underWay: readonly Ring[],
  now: Instant,
  count: number,
  until: Instant = now,
): DayAlarm[] {
  const today = dayNumberOf(schedule.zone.dateAt(now));
  const lastNeeded = dayNumberOf(schedule.zone.dateAt(until));
  const fired = { finished, underWay: new Set(underWay.map((ring) => ring.id)) };
  const found: DayAlarm[] = [];
  // From yesterday, since a daylight-saving gap at 23:00 moves an alarm past midnight.
  for (let day = today - 1; day < today + SEARCH_DAYS && (found.length < count || day <= lastNeeded); day++) {
    for (const alarm of schedule.day(dateOf(day)).alarms) {
      if (alarm.at > now && !hasFired(alarm, fired)) found.push(alarm);
    }
  }
  return found;
}
