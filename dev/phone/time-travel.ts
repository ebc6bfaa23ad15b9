import { MINUTE } from '@/domain/time/dates';
import type { Instant } from '@/types/fields';

import type { Launcher } from './launcher';

/** Time passes, stopping wherever something is due. */
export async function advanceTo(launcher: Launcher, target: Instant): Promise<void> {
  const { clock } = launcher.system;
  if (clock.isHeld && target < clock.now()) throw new Error('Time only passes forwards. Use setClock.');
  await launcher.settle();
  let stop: Instant;
  do {
    stop = Math.min(nextStop(launcher), target);
    if (stop > clock.now()) clock.set(stop);
    await runDue(launcher);
  } while (stop < target);
}

export async function setClock(launcher: Launcher, instant: Instant): Promise<void> {
  const { clock, notifications } = launcher.system;
  const jump = instant - clock.now();
  // Timers count elapsed time, which a change of the wall clock does not touch.
  for (const timer of launcher.app?.process.timers ?? []) timer.dueAt += jump;
  clock.set(instant);
  notifications.afterTimeJump();
  await afterTimeChange(launcher);
}

export async function setZone(launcher: Launcher, zone: string): Promise<void> {
  const { clock, notifications, state } = launcher.system;
  const previous = clock.zone();
  state.zone = zone;
  notifications.afterZoneChange(previous);
  await afterTimeChange(launcher);
}

export async function reboot(launcher: Launcher, minutesOff: number): Promise<void> {
  const { clock, notifications, state } = launcher.system;
  launcher.kill();
  if (state.platform === 'android') state.displayed = [];
  clock.set(clock.now() + minutesOff * MINUTE);
  notifications.afterTimeJump();
  await runDue(launcher);
}

export function isAnythingDue({ system, app }: Launcher): boolean {
  const timerAt = app?.process.nextTimerAt() ?? Infinity;
  return Math.min(system.notifications.nextAt(), system.store.nextEventAt(), timerAt) <= system.clock.now();
}

export async function runDue(launcher: Launcher): Promise<void> {
  const deliveries = launcher.system.notifications.deliverDue();
  launcher.system.store.catchUp();
  await launcher.announce(deliveries);
  launcher.app?.process.runDueTimers();
  await launcher.settle();
}

function nextStop({ system, app }: Launcher): Instant {
  // On screen the engine looks at the clock every minute. Only its real deadlines are worth a stop.
  const wakeAt = Math.max(app?.engine.store.getState().wakeAt ?? Infinity, app?.process.nextTimerAt() ?? 0);
  const timerAt = wakeAt > system.clock.now() ? wakeAt : Infinity;
  return Math.min(system.notifications.nextAt(), system.store.nextEventAt(), timerAt);
}

async function afterTimeChange(launcher: Launcher): Promise<void> {
  const { platform, conditions } = launcher.system.state;
  await runDue(launcher);
  if (launcher.isForeground || (platform === 'android' && conditions.timeChangeReceiver)) {
    await launcher.run((engine) => engine.refresh());
  }
}
