import type { Device } from '@/services/device';
import { createEngine, type Engine } from '@/services/engine';

import { refreshInBackground } from './background';
import { createNativeDevice } from './device';
import { listenToNotifications } from './notifee/events';

/** Call once, at the top level of an entry file, so that the handlers exist when the app starts with no screen. */
export function startNativeEngine(extras?: Pick<Device, 'billing' | 'push'>): Engine {
  const engine = createEngine({ ...createNativeDevice(), ...extras });
  listenToNotifications((event) => engine.onNotification(event));
  refreshInBackground(() => engine.refresh());
  return engine;
}
