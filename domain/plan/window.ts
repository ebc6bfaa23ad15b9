import { HORIZON_DAYS, REPEATS_AHEAD, RING_MINUTES, WINDOW_DAYS } from '@/constants/limits';
import type { Instant, LocalDate } from '@/types/fields';
import type { PlannedNotification } from '@/types/notification';
import type { AlarmLog, Ring, SeriousRing } from '@/types/ring';
import type { Settings } from '@/types/settings';

import { type Outlook, ringsAsSerious, upcomingAlarms } from '../outlook';
import type { PlanEnding } from '../premium/entitlement';
import type { DayAlarm } from '../resolution/resolve-day';
import { alarmNotificationId, occurrenceId } from '../rings/ids';
import { isSerious, withNewMission } from '../rings/mission';
import { ringFor } from '../rings/ring';
import { DAY } from '../time/dates';
import { followUps, opening, repeat } from './alarm-notifications';
import { firstPassing } from './first-passing';
import { createRotaCutoffNotice, openAppNotice, planEndingNotice, restReminder } from './notices';

interface WindowInput {
  now: Instant;
  outlook: Outlook;
  log: Pick<AlarmLog, 'rings' | 'reminded'>;
  settings: Settings;
  hour12: boolean;
  planEnding: PlanEnding | null;
  rotaCutoffDate: LocalDate | null;
  phone: { limit: number; loopsSound: boolean };
}

interface WindowPlan {
  /** Most important first, and never more than the phone's limit. */
  notifications: PlannedNotification[];
  /** The coming alarms, soonest first, reaching past the last that got a slot. */
  upcoming: DayAlarm[];
}

const SAFETY_FOLLOW_UPS = 2;
const LATER_ALARMS_WITH_FOLLOW_UPS = 4;
const EACH_REPEAT = Array.from({ length: REPEATS_AHEAD }, (_, index) => index + 1);

export function firstUnscheduled(
  upcoming: DayAlarm[],
  ids: { has(id: string): boolean },
): DayAlarm | undefined {
  return upcoming.find((alarm) => !ids.has(alarmNotificationId(occurrenceId(alarm), 'ring')));
}

/** Where the notice that asks the user to open the app ranks, should it turn out to be needed. */
const NOTICE = 'notice';

/** Everything worth a slot, most important first. It is read only as far as there are slots. */
function* candidates(
  input: WindowInput,
  upcoming: DayAlarm[],
): Generator<PlannedNotification | typeof NOTICE> {
  const { now, outlook, hour12, phone } = input;
  const asRing = (alarm: DayAlarm): Ring => ringFor(outlook.schedule, alarm);
  const asMission = (alarm: DayAlarm): SeriousRing => withNewMission(asRing(alarm), input.settings);
  const serious = (alarm: DayAlarm): boolean => ringsAsSerious(outlook, alarm);
  const firstRing = (alarm: DayAlarm): PlannedNotification =>
    opening(serious(alarm) ? asMission(alarm) : asRing(alarm), hour12);
  const reminder = (alarm: DayAlarm): PlannedNotification =>
    restReminder(alarm, outlook.schedule.zone, hour12);
  const inFull = (ring: Ring): PlannedNotification[] => [
    opening(ring, hour12),
    ...(isSerious(ring)
      ? EACH_REPEAT.flatMap((nth) => repeat(ring, nth, now, hour12))
      : followUps(ring, phone.loopsSound ? SAFETY_FOLLOW_UPS : RING_MINUTES - 1, hour12)),
  ];

  yield* input.log.rings.flatMap(inFull);

  const nextRegular = upcoming.find((alarm) => !serious(alarm));
  const nextSerious = upcoming.find(serious);
  if (nextRegular) yield* inFull(asRing(nextRegular));
  if (nextSerious) yield* [...inFull(asMission(nextSerious)), reminder(nextSerious)];
  yield NOTICE;
  if (input.planEnding) yield planEndingNotice(input.planEnding);
  if (input.rotaCutoffDate) yield createRotaCutoffNotice(input.rotaCutoffDate, outlook.schedule.zone);

  const near = upcoming.filter((alarm) => alarm.at <= now + WINDOW_DAYS * DAY);
  for (const alarm of near) yield firstRing(alarm);

  const nearSerious = near.filter(serious);
  yield* nearSerious.map(reminder);
  const missions = nearSerious.slice(1).map(asMission);
  for (const nth of EACH_REPEAT) yield* missions.flatMap((ring) => repeat(ring, nth, now, hour12));
  if (!phone.loopsSound) {
    const later = near.filter((alarm) => !serious(alarm)).slice(1, 1 + LATER_ALARMS_WITH_FOLLOW_UPS);
    yield* later.flatMap((alarm) => followUps(asRing(alarm), SAFETY_FOLLOW_UPS, hour12));
  }

  // The background task is not guaranteed, so spare slots reach as far ahead as they can.
  for (const alarm of upcoming.slice(near.length)) yield firstRing(alarm);
}

function canSchedule({ id, at, kind }: PlannedNotification, { now, log, outlook }: WindowInput): boolean {
  if (at <= now || at > now + HORIZON_DAYS * DAY || log.reminded.includes(id)) return false;
  if (kind !== 'followUp' && kind !== 'repeat') return true;
  // In a repeated hour it would sound an hour early, before its own alarm, so it waits until that has passed.
  const first = firstPassing(at, outlook.schedule.zone);
  return first === at || first <= now;
}

/** A day ahead or, where even that is past, with the last alarm that the phone holds. */
function askToOpen(unscheduled: DayAlarm, upcoming: DayAlarm[], now: Instant): PlannedNotification {
  const lastHeld = upcoming[upcoming.indexOf(unscheduled) - 1] ?? unscheduled;
  return openAppNotice(unscheduled, unscheduled.at - DAY > now ? unscheduled.at - DAY : lastHeld.at);
}

/** Shares the phone's few notification slots among everything that is due. */
export function planWindow(input: WindowInput): WindowPlan {
  const { now, log, phone } = input;
  const upcoming = upcomingAlarms(input.outlook, log.rings, now, phone.limit + 1, now + WINDOW_DAYS * DAY);

  const slots = new Map<string, PlannedNotification>();
  let lastId = '';
  let noticeRank = phone.limit;
  for (const candidate of candidates(input, upcoming)) {
    if (candidate === NOTICE) noticeRank = slots.size;
    else if (!slots.has(candidate.id) && canSchedule(candidate, input)) {
      slots.set(candidate.id, candidate);
      lastId = candidate.id;
      if (slots.size === phone.limit) break;
    }
  }

  // The notice outranks the least important slot.
  if (slots.size === phone.limit && firstUnscheduled(upcoming, slots)) slots.delete(lastId);
  const unscheduled = firstUnscheduled(upcoming, slots);
  const notifications = [...slots.values()];
  if (unscheduled) notifications.splice(noticeRank, 0, askToOpen(unscheduled, upcoming, now));
  return { notifications, upcoming };
}
