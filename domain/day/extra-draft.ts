import { FIRST_TIME, HORIZON_DAYS } from '@/constants/limits';
import type { ExtraAlarm } from '@/types/exceptions';
import type { Instant, LocalDate } from '@/types/fields';

import type { Outlook } from '../outlook';
import type { DayAlarm, ResolvedDay } from '../resolution/resolve-day';
import { findDays } from '../resolution/schedule';
import { occurrenceId } from '../rings/ids';

const PREVIEWED_RINGS = 3;

export function newExtra(id: string, date: LocalDate): ExtraAlarm {
  return { id, date, weekdays: [], time: FIRST_TIME, label: '', alwaysRegular: false };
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
