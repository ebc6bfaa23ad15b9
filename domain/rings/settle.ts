import { REMINDER_TIME } from '@/constants/limits';
import type { Instant } from '@/types/fields';
import type { AlarmLog, Ring, SeriousRing } from '@/types/ring';
import type { RingRecords } from '@/types/stored-data';

import { canCharge, charge } from '../serious/ledger';
import { timestampOf } from '../time/dates';
import { type Fire, findFires } from './fires';
import { readNotificationId } from './ids';
import { isSerious, joinMission, topUpRepeats, withNewMission } from './mission';
import type { Moment } from './moment';
import { prune, putRing, refund } from './records';
import { rewind } from './rewind';
import { asRegular, ended, isWaiting, ringDeadline } from './ring';

const REMEMBERED_REMINDERS = 3;

/** Wakes the snoozes and misses the unanswered rings whose time has come by `at`. */
function passTime(records: RingRecords, at: Instant, { schedule }: Moment): RingRecords {
  return records.alarms.rings.reduce((result, ring) => {
    const deadline = ringDeadline(ring);
    if (at >= deadline) return putRing(result, ended(ring, 'missed', deadline, schedule.zone));
    return isWaiting(ring) && at >= ring.soundsAt ? putRing(result, { ...ring, state: 'ringing' }) : result;
  }, records);
}

/** A Serious ring holds a use once it has sounded, for as long as steps can be counted. */
function account(records: RingRecords, ring: SeriousRing, moment: Moment): RingRecords {
  if (moment.motionBlock) {
    // Until Start walking is tapped the ring stays as it is, and the Mission then explains.
    const fallen = ring.state === 'missionActive' ? asRegular(ring, moment.motionBlock, moment.now) : ring;
    return putRing(refund(records, ring), fallen);
  }
  const uses = charge(records.uses, ring.date, timestampOf(ring.soundsAt), moment.premium);
  if (!uses) return putRing(records, asRegular(ring, 'noUses', ring.soundsAt));
  return putRing(ring.sounded === 'no' ? records : { ...records, uses }, ring);
}

function isAudible({ foreground, notificationsAllowed }: Moment): boolean {
  return foreground || notificationsAllowed;
}

function startRing(records: RingRecords, fire: Fire, moment: Moment): RingRecords {
  const { ring, isConfiguredSerious, canStartMission } = fire;
  const ringing: Ring = { ...ring, state: 'ringing' };
  const tooLate = ring.sounded === 'no' && moment.now >= ringDeadline(ring);
  if (!isConfiguredSerious || tooLate) return putRing(records, ringing);
  if (moment.motionBlock) return putRing(records, asRegular(ring, moment.motionBlock, ring.soundsAt));
  if (!canCharge(records.uses, ring.date, moment.premium))
    return putRing(records, asRegular(ring, 'noUses', ring.soundsAt));
  if (!canStartMission) return putRing(records, ringing);

  // A ring that starts late is charged here, because joining a running Mission ends it before `attend`.
  const sounded = ring.sounded === 'no' && isAudible(moment) ? 'yes' : ring.sounded;
  const started = account(records, withNewMission({ ...ringing, sounded }, moment.settings), moment);
  const [running, newcomer] = started.alarms.rings.filter(isSerious);
  if (!running || !newcomer) return started;
  const joined = ended(newcomer, 'joined', newcomer.soundsAt, moment.schedule.zone);
  return putRing(putRing(started, joined), joinMission(running, newcomer));
}

function attend(records: RingRecords, ring: Ring, moment: Moment): RingRecords {
  const heard = !isWaiting(ring) && ring.sounded !== 'yes' && isAudible(moment);
  const current: Ring = heard ? { ...ring, sounded: 'yes' } : ring;
  if (!isSerious(current)) return heard ? putRing(records, current) : records;
  const missionOpen = current.state === 'missionActive' && moment.foreground;
  return account(records, missionOpen ? topUpRepeats(current, moment.now) : current, moment);
}

function markSettled(log: AlarmLog, { now, schedule: { zone }, pendingIds, incomplete }: Moment): AlarmLog {
  const reminders = log.armed
    .filter(({ id, at }) => at <= now && !readNotificationId(id))
    // One that is still pending at any other time of day has moved west with an iPhone.
    .filter(({ id }) => zone.timeAt(now) === REMINDER_TIME || !pendingIds.includes(id))
    .map(({ id }) => id);
  const reminded = [...new Set([...log.reminded, ...reminders])].slice(-REMEMBERED_REMINDERS);
  // The mark stays put while data is unreadable, so that this stretch is settled again with all of it.
  if (incomplete && log.settled && log.settled.at <= now) return { ...log, reminded };
  return {
    ...log,
    reminded,
    settled: { at: now, zone: zone.name, date: zone.dateAt(now), time: zone.timeAt(now) },
  };
}

/** Brings the records up to the clock: starts what fell due, charges it in order and misses what ran out. */
export function settle(before: RingRecords, moment: Moment): RingRecords {
  let records = rewind(before, moment);

  const fires = findFires(records.alarms, moment);
  const known = new Set(
    fires.length > 0 ? records.history.concat(records.alarms.rings).map(({ id }) => id) : [],
  );
  for (const fire of fires) {
    if (known.has(fire.ring.id)) continue;
    known.add(fire.ring.id);
    records = startRing(passTime(records, fire.ring.soundsAt, moment), fire, moment);
  }

  records = passTime(records, moment.now, moment);
  records = records.alarms.rings.reduce((result, ring) => attend(result, ring, moment), records);
  if (records.history !== before.history) records = prune(records, moment.schedule.zone.dateAt(moment.now));
  return { uses: records.uses, history: records.history, alarms: markSettled(records.alarms, moment) };
}
