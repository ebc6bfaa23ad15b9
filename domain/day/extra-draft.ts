import { FIRST_TIME, HORIZON_DAYS } from '@/constants/limits';
import type { ExtraAlarm } from '@/types/exceptions';
import type { Instant, LocalDate, LocalTime } from '@/types/fields';

import type { Outlook } from '../outlook';
import type { DayAlarm, ResolvedDay } from '../resolution/resolve-day';
import { findDays, type Schedule } from '../resolution/schedule';
import { occurrenceId } from '../rings/ids';
import { minutesOf, timeOf } from '../time/dates';

const PREVIEWED_RINGS = 3;
const TIME_STEP_MINUTES = 30;
const LAST_TIME = '23:59';

/** The first half hour from `FIRST_TIME` that is after `now` and has no alarm on `date`; otherwise `LAST_TIME`. */
function findFreeTime(date: LocalDate, schedule: Schedule, now: Instant): LocalTime {
  const { alarms } = schedule.day(date);
  for (let minutes = minutesOf(FIRST_TIME); minutes < minutesOf(LAST_TIME); minutes += TIME_STEP_MINUTES) {
    const time = timeOf(minutes);
    const isFuture = schedule.zone.instantOf(date, time) > now;
    if (isFuture && !alarms.some((alarm) => alarm.time === time)) return time;
  }
  return LAST_TIME;
}

export function createExtra(id: string, date: LocalDate, schedule: Schedule, now: Instant): ExtraAlarm {
  return { id, date, weekdays: [], time: findFreeTime(date, schedule, now), label: '', alwaysRegular: false };
}

/** The next times that an extra rings, alone or together with another alarm on its minute. */
export function nextRingsOf(extra: ExtraAlarm, { schedule, finished }: Outlook, now: Instant): DayAlarm[] {
  const ringsOn = (day: ResolvedDay): DayAlarm[] =>
    day.alarms.filter(
      (alarm) =>
        [alarm.source, ...alarm.alsoFrom].some(({ id }) => id === extra.id) &&
        alarm.at > now &&
        !finished.has(occurrenceId(alarm)),
    );
  const search = {
    from: extra.date ?? schedule.zone.dateAt(now),
    within: extra.date ? 1 : HORIZON_DAYS,
    count: PREVIEWED_RINGS,
  };
  return findDays(schedule, search, (day) => ringsOn(day).length > 0).flatMap(ringsOn);
}
