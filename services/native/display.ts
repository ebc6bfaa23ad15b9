import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import { alarmStream } from '@/modules/alarm-stream';
import type { Display } from '@/services/device';

const KEEP_AWAKE_TAG = 'ring';

export function createDisplay(): Display {
  const holds = new Set<symbol>();
  let held = false;

  function applyHolds(): void {
    const wanted = holds.size > 0;
    if (wanted === held) return;
    held = wanted;
    // Keep-awake rejects once the activity is gone, and then there is no screen to hold.
    void Promise.allSettled([
      held ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
      alarmStream?.holdOverLockScreen(held),
    ]);
  }

  return {
    // Under Control Centre or a system prompt iOS says "inactive", and still leaves the sound to the app.
    isForeground: () => AppState.currentState === 'active' || AppState.currentState === 'inactive',
    onForegroundChange(listener) {
      const subscription = AppState.addEventListener('change', () => listener());
      return () => subscription.remove();
    },
    holdAwake() {
      const hold = Symbol();
      holds.add(hold);
      applyHolds();
      return () => {
        holds.delete(hold);
        // Mission takes hold just after Ringing lets go, and the lock screen must not come between them.
        queueMicrotask(applyHolds);
      };
    },
  };
}
