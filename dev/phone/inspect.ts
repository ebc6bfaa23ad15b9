import { RING_LIMIT_MS } from '@/constants/ring-style';
import type { Instant } from '@/types/fields';
import { isAlarm } from '@/types/notification';

import type { NotificationRow, PhoneLog, PhoneStatus } from './controls';
import type { Launcher } from './launcher';
import { type Delivery, type Trigger } from './state';
import type { System } from './system';

export function toRow({ id, at, kind, serious }: Trigger | Delivery): NotificationRow {
  return { id, at: new Date(at).toISOString(), kind, serious };
}

export function triggersInOrder({ state }: System): Trigger[] {
  return state.pending
    .map((trigger) => ({ ...trigger }))
    .sort((a, b) => a.at - b.at || (a.id < b.id ? -1 : 1));
}

export function statusOf({ system, app, isForeground }: Launcher): PhoneStatus {
  const ringing = app?.process.ringing;
  const heardOffScreen =
    app?.device.speaker.worksInBackground && ringing && system.clock.now() < ringing.since + RING_LIMIT_MS;
  const onScreen = isForeground ? app?.process : undefined;
  return {
    now: system.clock.now(),
    zone: system.clock.zone(),
    app: isForeground ? 'foreground' : app ? 'background' : 'closed',
    playing: ringing && (isForeground || heardOffScreen) ? ringing.sound : null,
    previewing: [...(onScreen?.previews ?? [])].at(-1) ?? null,
    keptAwake: Boolean(onScreen?.awakeHolds.size),
  };
}

export function logOf(system: System): PhoneLog {
  return {
    triggers: triggersInOrder(system),
    deliveries: [...system.state.deliveries],
    displayed: [...system.state.displayed],
    haptics: [...system.haptics],
    calls: { ...system.calls },
    overflows: system.notifications.overflows,
    settingsOpened: [...system.permissions.settingsOpened],
  };
}

/** The open app is asked too, since it rings by itself when notifications cannot. */
export function nextAlarmAt({ system, app }: Launcher): Instant | null {
  const alarms = system.state.pending.filter((it) => isAlarm(it) && it.kind !== 'followUp');
  const instants = [...alarms.map(({ at }) => at), app?.engine.store.getState().next?.at ?? 0];
  const next = Math.min(...instants.filter((at) => at > system.clock.now()));
  return next === Infinity ? null : next;
}
