import { HORIZON_DAYS, REMINDER_TIME } from '@/constants/limits';
import { canDeliver } from '@/domain/access/can-deliver';
import { lastTrigger } from '@/domain/plan/alarm-notifications';
import { firstUnscheduled, planWindow } from '@/domain/plan/window';
import { planEnding } from '@/domain/premium/entitlement';
import { readNotificationId } from '@/domain/rings/ids';
import { isSounding } from '@/domain/rings/ring';
import { getRotaCutoffDate } from '@/domain/rota/grace';
import { addDays, MINUTE } from '@/domain/time/dates';
import type { Armed } from '@/types/ring';

import type { Notifier } from './device';
import type { Coverage, EngineState } from './engine-state';
import type { PhoneSchedule } from './phone-schedule';

/** The app can wake a moment before the phone delivers. What fell due this minute is left to arrive. */
function getArrivingIds({ data, now, zone, foreground }: EngineState): string[] {
  const { rings, reminded, armed } = data.alarms;
  // On screen the app rings by itself.
  const alarms = rings
    .filter((ring) => !foreground && isSounding(ring, now))
    .flatMap((ring) => lastTrigger(ring, now))
    .filter(({ at }) => now - at < MINUTE)
    // After travel east, Android still holds the trigger at the old zone's instant, where it would ring again.
    .filter(({ id }) => !armed.some((trigger) => trigger.id === id && trigger.at > now));
  return [...alarms.map(({ id }) => id), ...(zone.timeAt(now) === REMINDER_TIME ? reminded : [])];
}

function protector(state: EngineState): (id: string) => boolean {
  const { unreadable, outlook } = state;
  const { rings } = state.data.alarms;
  const arriving = getArrivingIds(state);
  const hasFired = (ringId: string = ''): boolean =>
    outlook.finished.has(ringId) || rings.some(({ id }) => id === ringId);

  // With data unreadable the plan may be missing alarms, so only those known to have fired are touched.
  return (id) =>
    arriving.includes(id) || (unreadable.length > 0 && !hasFired(readNotificationId(id)?.ringId));
}

interface SyncResult {
  coverage: Coverage;
  armed: Armed[];
}

/** Plans the window and applies it. Null where that says nothing sure: it yielded, or data is unreadable. */
export async function syncWindow(
  state: EngineState,
  phone: Pick<Notifier, 'limit' | 'loopsSound'>,
  schedule: PhoneSchedule,
  shouldYield: () => boolean,
  saveTriggerIds: (ids: string[]) => Promise<void>,
): Promise<SyncResult | null> {
  const { now, outlook, access, zone } = state;
  const { settings, alarms: log } = state.data;
  const { notifications, upcoming } = planWindow({
    now,
    outlook,
    log,
    settings,
    phone,
    hour12: state.locale.hour12,
    planEnding: planEnding(state.entitlement, zone),
    rotaCutoffDate: getRotaCutoffDate(state, state.today),
  });

  if (!schedule.known) schedule.assumePending(log.triggerIds);
  // Saved before the triggers are created, so that a kill cannot leave one unrecorded.
  await saveTriggerIds([...new Set([...schedule.pending.keys(), ...notifications.map(({ id }) => id)])]);

  const failures = await schedule.apply({
    plan: notifications,
    sound: { soundId: settings.soundId, vibrate: settings.vibrate },
    conditions: `${zone.name} ${access.notifications} ${access.exactAlarms} ${access.silentMode}`,
    isProtected: protector(state),
    shouldYield,
  });
  if (failures === null || state.unreadable.length > 0) return null;

  const unscheduled = firstUnscheduled(upcoming, schedule.pending);
  const through = unscheduled ? addDays(unscheduled.date, -1) : addDays(state.today, HORIZON_DAYS - 1);
  return {
    coverage: { through, partial: unscheduled !== undefined, failed: failures > 0 },
    armed: notifications
      .filter(
        ({ id, kind }) =>
          canDeliver(access) && (kind === 'ring' || kind === 'reminder') && schedule.pending.has(id),
      )
      // A failed replacement leaves the previous trigger with the phone, so its previous record still applies.
      .flatMap(({ id, at, serious }) =>
        schedule.isOutdated(id) ? log.armed.filter((trigger) => trigger.id === id) : { id, at, serious },
      ),
  };
}
