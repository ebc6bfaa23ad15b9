import notifee from '@notifee/react-native';

import { alarmStream } from '@/modules/alarm-stream';

import { alarmIn, androidAlarm, type AndroidAlarm } from './android-content';
import { exactAlarmsAllowed } from './settings';

/*
 * On Android every alarm notification loops its own sound, so it is heard even if JavaScript never starts.
 * Once the app's player is sounding, each is posted again on a quiet channel, which ends that loop, and
 * one of them holds notifee's only foreground service, which keeps the player alive.
 */

const REMOVAL_CHECKS = 50;

let holder: { id: string; finish: () => void } | null = null;
let lastTurn: Promise<unknown> = Promise.resolve();

/** One change at a time, or posting an alarm again could bring back one that has just been removed. */
function inTurn(change: () => Promise<unknown>): Promise<void> {
  const turn = lastTurn.then(change).then(() => undefined);
  lastTurn = turn.catch(() => undefined);
  return turn;
}

function post(alarm: AndroidAlarm): Promise<string> {
  return notifee.displayNotification(androidAlarm(alarm));
}

async function displayedAlarms(): Promise<AndroidAlarm[]> {
  const displayed = await notifee.getDisplayedNotifications();
  return displayed.flatMap(({ notification }) => alarmIn(notification) ?? []);
}

async function handOver(): Promise<void> {
  if (!(await alarmStream?.prolong())) return;
  const alarms = await displayedAlarms();

  const hasService = holder !== null || alarms.some(({ service }) => service);
  const heir = !hasService && (await exactAlarmsAllowed()) ? alarms.pop() : undefined;
  if (heir) {
    try {
      await post({ ...heir, service: true, quiet: true });
    } catch {
      // Android refused a service from the background and may stop the player, so this one stays audible.
      if (heir.quiet) await post({ ...heir, quiet: false });
      return;
    }
  }
  for (const alarm of alarms) {
    if (!alarm.quiet) await post({ ...alarm, quiet: true });
  }
}

/** Android removes a notification a moment after the call returns. Timers may be paused, so this just asks again. */
async function untilRemoved(id: string): Promise<void> {
  for (let check = 0; check < REMOVAL_CHECKS; check++) {
    if (!(await displayedAlarms()).some(({ planned }) => planned.id === id)) return;
  }
}

/** Does nothing unless the player is sounding. */
export function handSoundToPlayer(): Promise<void> {
  return inTurn(handOver);
}

/** The service's task. While it runs, JavaScript timers keep going off screen. */
export function holdService(id: string): Promise<void> {
  return new Promise((resolve) => {
    // The end of any of these tasks ends the service, so an earlier one waits for this one.
    const earlier = holder;
    holder = {
      id,
      finish: () => {
        earlier?.finish();
        resolve();
      },
    };
  });
}

/** The service outlives its notification where that is swiped away or notifications are off. */
export function serviceHolderId(): string | undefined {
  return holder?.id;
}

/** For an alarm that notifee dropped because another holds the service. */
export function showWithoutService(alarm: AndroidAlarm): Promise<void> {
  return inTurn(() => post({ ...alarm, service: false }));
}

/** A swipe does not stop the player, so it must not take the buttons away either. */
export function showAgainIfRinging(alarm: AndroidAlarm): Promise<void> {
  return inTurn(async () => {
    if (!(await alarmStream?.prolong()) || (await displayedAlarms()).length > 0) return;
    await post({ ...alarm, service: holder?.id === alarm.planned.id, quiet: true });
  });
}

export function removeDisplayed(id: string): Promise<void> {
  return inTurn(async () => {
    const alarm = (await displayedAlarms()).find(({ planned }) => planned.id === id);
    // A service's notification cannot be cancelled; it goes when the service stops.
    if (alarm?.service || holder?.id === id) await notifee.stopForegroundService();
    await notifee.cancelDisplayedNotification(id);
    await untilRemoved(id);

    if (holder?.id === id) {
      holder.finish();
      holder = null;
    }
    await alarmStream?.updateLockScreen();
    await handOver();
  });
}
