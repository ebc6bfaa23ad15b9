import { REMINDER_TIME } from '@/constants/limits';
import type { Instant, LocalDate } from '@/types/fields';
import type { PlannedNotification } from '@/types/notification';
import type { Ring } from '@/types/ring';

import { MISS_CAUSES } from '../describe';
import type { PlanEnding } from '../premium/entitlement';
import type { DayAlarm } from '../resolution/resolve-day';
import { addDays } from '../time/dates';
import { formatLongDate, formatTime } from '../time/format';
import type { Zone } from '../time/zone';

function notice(topic: string, at: Instant, title: string, body: string): PlannedNotification {
  return { id: `notice|${topic}`, at, kind: 'notice', serious: false, canSnooze: false, title, body };
}

export function restReminder({ date, time }: DayAlarm, zone: Zone, hour12: boolean): PlannedNotification {
  return {
    id: `reminder|${date}`,
    at: zone.instantOf(addDays(date, -1), REMINDER_TIME),
    kind: 'reminder',
    serious: false,
    canSnooze: false,
    title: `Serious Alarm tomorrow at ${formatTime(time, hour12)}`,
    body: 'Rest early tonight. This one stops only when you walk.',
  };
}

export function openAppNotice(firstUnscheduled: DayAlarm, at: Instant): PlannedNotification {
  const body = `Your phone holds only so many alarms. Open the app to set those from ${formatLongDate(firstUnscheduled.date)} on.`;
  return notice('open-app', at, 'Open Sunfetch to keep your alarms ringing', body);
}

export function createMissedNotice(ring: Ring, now: Instant, hour12: boolean): PlannedNotification {
  const body = `${ring.label} ${MISS_CAUSES[ring.sounded]}.`;
  return notice('missed', now, `Missed alarm at ${formatTime(ring.time, hour12)}`, body);
}

export function planEndingNotice({ warnAt, date }: PlanEnding): PlannedNotification {
  const title = `Premium ends on ${formatLongDate(date)}`;
  return notice('premium-ending', warnAt, title, 'Open Sunfetch to see which alarms will change.');
}

/** Due on the evening before `cutoffDate`, the last date on which a lapsed rota rings. */
export function createRotaCutoffNotice(cutoffDate: LocalDate, zone: Zone): PlannedNotification {
  return notice(
    'rota-cutoff',
    zone.instantOf(addDays(cutoffDate, -1), REMINDER_TIME),
    `Your rota stops ringing after ${formatLongDate(cutoffDate)}`,
    'Renew Premium to keep it, or set weekday rules for your shifts.',
  );
}

export function lapseNotice(firstChange: LocalDate | undefined, now: Instant): PlannedNotification {
  const body = firstChange
    ? `Your alarm on ${formatLongDate(firstChange)} is the first to change. Open Sunfetch to check it.`
    : 'None of your alarms change.';
  return notice('premium-ended', now, 'Premium has ended', body);
}
