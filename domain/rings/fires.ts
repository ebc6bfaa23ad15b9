import { HISTORY_DAYS, MISSION_HOURS } from '@/constants/limits';
import type { Instant } from '@/types/fields';
import type { AlarmLog, Armed, Ring } from '@/types/ring';

import { sortedBy } from '../lists';
import type { DayAlarm } from '../resolution/resolve-day';
import { defaultSnooze } from '../resolution/rule-book';
import type { Schedule } from '../resolution/schedule';
import { DAY, dateOf, dayNumberOf, HOUR, MINUTE } from '../time/dates';
import { alarmNotificationId, type AlarmNotificationRef, occurrenceId, readNotificationId } from './ids';
import type { Moment } from './moment';
import { newRing, RING_LENGTH, ringFor } from './ring';

/** An alarm whose time has come, with when and whether it sounded as far as the phone's traces tell. */
export interface Fire {
  ring: Ring;
  /** Whether the user set the alarm as Serious. */
  isConfiguredSerious: boolean;
  /** False if the phone has already delivered it as a regular alarm. */
  canStartMission: boolean;
}

/** A phone takes a moment to deliver an alarm and start the app. */
const ON_TIME = MINUTE;

function lastSettled({ settled }: AlarmLog, { now, schedule, incomplete }: Moment): Instant {
  if (!settled) return now;
  // Alarms keep their wall-clock time, so after travel the search starts from the same time on the wall.
  const { zone } = schedule;
  const since = settled.zone === zone.name ? settled.at : zone.instantOf(settled.date, settled.time);
  // Incomplete data may ring, but older alarms wait to be judged until it can all be read.
  return Math.max(since, now - (incomplete ? RING_LENGTH : HISTORY_DAYS * DAY));
}

function alarmsBetween(schedule: Schedule, after: Instant, through: Instant): DayAlarm[] {
  const found: DayAlarm[] = [];
  const lastDay = dayNumberOf(schedule.zone.dateAt(through));
  for (let day = dayNumberOf(schedule.zone.dateAt(after)); day <= lastDay; day++) {
    found.push(...schedule.day(dateOf(day)).alarms.filter(({ at }) => after < at && at <= through));
  }
  return found;
}

function alarmBehind(schedule: Schedule, { date, ringId }: AlarmNotificationRef): DayAlarm | undefined {
  return schedule.day(date).alarms.find((alarm) => occurrenceId(alarm) === ringId);
}

/** Every fire since the log was last settled, in order. It may name an occurrence twice, or one already known. */
export function findFires(log: AlarmLog, moment: Moment): Fire[] {
  const { now, schedule, watching } = moment;
  const displayed = moment.displayedIds.flatMap((id) => readNotificationId(id) ?? []);
  const isDisplayed = (ringId: string): boolean => displayed.some((shown) => shown.ringId === ringId);
  const armedFor = (ringId: string): Armed | undefined =>
    log.armed.find(({ id }) => id === alarmNotificationId(ringId, 'ring'));

  function soundedOnTime(ring: Ring, armed: Armed | undefined): Ring['sounded'] {
    if (watching) return now - ring.soundsAt < ON_TIME && moment.notificationsAllowed ? 'yes' : 'no';
    if (isDisplayed(ring.id)) return 'yes';
    // Not yet due where it was armed, but past here: travel jumped over it.
    return armed && armed.at <= now && moment.notificationsAllowed ? 'assumed' : 'no';
  }

  function fireOf(alarm: DayAlarm, dueAt: Instant): Fire {
    const ring = { ...ringFor(schedule, alarm), soundsAt: dueAt };
    const armed = armedFor(ring.id);
    const sounded = soundedOnTime(ring, armed);
    const late = now - dueAt;
    const over = late >= RING_LENGTH;
    const aboutToSound = moment.foreground || isDisplayed(ring.id) || armed?.at === dueAt;
    const startsLate = late < ON_TIME ? !aboutToSound : sounded === 'no' && !over;
    // An alarm that is over, or that an unreadable ledger cannot judge, is what the phone was given.
    const repeated = displayed.some(({ ringId, kind }) => ringId === ring.id && kind === 'repeat');
    const canStartMission = over || moment.incomplete ? (armed?.serious ?? (repeated || !over)) : true;
    return {
      ring: { ...ring, sounded, soundsAt: startsLate ? now : dueAt },
      isConfiguredSerious: alarm.serious,
      canStartMission,
    };
  }

  /**
   * A closed app rang it, and then travel or a change of the clock put its time ahead again. Only a delivered
   * notification proves that: a trigger that has merely gone may have fallen due with the phone switched off.
   */
  function rangEarlier(shown: AlarmNotificationRef): Fire[] {
    const alarm = alarmBehind(schedule, shown);
    if (!alarm || alarm.at <= now) return [];
    // With the clock set back there is no telling when, so long enough ago to be over.
    const armedAt = armedFor(shown.ringId)?.at ?? Infinity;
    return [fireOf(alarm, armedAt <= now ? armedAt : now - MISSION_HOURS * HOUR)];
  }

  /** The phone is ringing for something that unreadable or damaged data cannot explain. It rings. */
  function adopt(shown: AlarmNotificationRef): Fire[] {
    const late = now - schedule.zone.instantOf(shown.date, shown.time);
    if (late < 0 || (late >= RING_LENGTH && shown.kind !== 'snooze')) return [];
    const alarm = alarmBehind(schedule, shown);
    const ring = alarm
      ? ringFor(schedule, alarm)
      : newRing({ ...shown, id: shown.ringId, label: 'Alarm' }, now - late, defaultSnooze(moment.settings));
    return [
      {
        ring: { ...ring, sounded: 'yes', soundsAt: now },
        isConfiguredSerious: false,
        canStartMission: false,
      },
    ];
  }

  const fires = [
    ...alarmsBetween(schedule, lastSettled(log, moment), now).map((alarm) => fireOf(alarm, alarm.at)),
    ...(watching ? [] : displayed.flatMap(rangEarlier)),
    ...(moment.incomplete || log.damaged.length > 0 ? displayed.flatMap(adopt) : []),
  ];
  return sortedBy(fires, ({ ring }) => ring.fireAt);
}
