import type { Instant } from '@/types/fields';

import type { Outlook } from '../outlook';
import type { DayAlarm } from '../resolution/resolve-day';
import { addDays, datesFrom } from '../time/dates';
import { occurrenceId } from './ids';

/** Whether it was dismissed beforehand with "I'm already up". */
export function isSkipped({ finished }: Outlook, alarm: DayAlarm): boolean {
  return finished.get(occurrenceId(alarm))?.end?.outcome === 'skipped';
}

/** The skipped alarms that would still ring if the skip were undone. None is more than a few hours away. */
export function skippedAhead(outlook: Outlook, now: Instant): DayAlarm[] {
  const { schedule } = outlook;
  return datesFrom(addDays(schedule.zone.dateAt(now), -1), 3)
    .flatMap((date) => schedule.day(date).alarms)
    .filter((alarm) => alarm.at > now && isSkipped(outlook, alarm));
}
