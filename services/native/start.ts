import { alarmStream } from '@/modules/alarm-stream';
import type { Device } from '@/services/device';
import { createEngine, type Engine } from '@/services/engine';

import { refreshInBackground } from './background';
import { createNativeDevice } from './device';
import { listenToNotifications } from './notifee/events';

/**
 * The Kotlin player outlives a restart of the JavaScript runtime, and `engine` stops only a player that it started.
 * Stops such an orphaned player, so that `engine` starts its own if the ring is still active.
 */
async function replaceOrphanedPlayer(engine: Engine): Promise<void> {
  const wasPlaying = await alarmStream?.silence();
  if (wasPlaying) await engine.refresh();
}

/** Call once, at the top level of an entry file, so that the handlers exist when the app starts with no screen. */
export function startNativeEngine(extras?: Pick<Device, 'billing' | 'push'>): Engine {
  const engine = createEngine({ ...createNativeDevice(), ...extras });
  replaceOrphanedPlayer(engine).catch(console.warn);
  listenToNotifications((event) => engine.onNotification(event));
  refreshInBackground(() => engine.refresh());
  return engine;
}
