import { useCallback, useSyncExternalStore } from 'react';

import { SECOND } from '@/domain/time/dates';
import { useEngine } from '@/hooks/engine-provider';
import type { Unsubscribe } from '@/services/device';
import type { Instant } from '@/types/fields';

/** Counts down to 0 by the device's clock. It renders each second, so call it from a small component. */
export function useSecondsUntil(at: Instant): number {
  const { store, device } = useEngine();
  const { clock } = device;

  const subscribe = useCallback(
    (onChange: () => void): Unsubscribe => {
      let cancelTimer: Unsubscribe | undefined;
      function tick(): void {
        cancelTimer?.();
        const left = at - clock.now();
        if (left > 0) cancelTimer = clock.after(left % SECOND || SECOND, tick);
        onChange();
      }
      tick();
      // The engine hears of a changed clock, and of a return to the screen, before a timer would.
      const unsubscribe = store.subscribe(tick);
      return () => {
        unsubscribe();
        cancelTimer?.();
      };
    },
    [at, clock, store],
  );

  return useSyncExternalStore(subscribe, () => Math.max(0, Math.ceil((at - clock.now()) / SECOND)));
}
