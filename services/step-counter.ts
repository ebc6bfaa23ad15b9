import { isSerious } from '@/domain/rings/mission';

import { attempt } from './attempt';
import type { Motion, Unsubscribe } from './device';
import type { EngineState } from './engine-state';

/** Holds one pedometer subscription for as long as a Mission runs, and reports the Mission's whole count. */
export function stepCounter(
  motion: Motion,
  report: (ringId: string, steps: number) => void,
): (state: EngineState) => Promise<void> {
  let watch: { ringId: string; stop: Unsubscribe } | null = null;

  return async ({ data, foreground, now }) => {
    const ring = data.alarms.rings.filter(isSerious).find(({ state }) => state === 'missionActive');
    if (watch && watch.ringId !== ring?.id) {
      watch.stop();
      watch = null;
    }
    if (watch || !ring || !foreground) return;

    // A new subscription counts from nothing, so it adds to what was stored or what the phone kept meanwhile.
    const { steps, startedAt } = ring.mission;
    const kept =
      startedAt !== null && startedAt < now
        ? await attempt(() => motion.stepsBetween(startedAt, now), null)
        : null;
    const before = Math.max(steps, kept ?? 0);
    watch = { ringId: ring.id, stop: motion.watchSteps((total) => report(ring.id, before + total)) };
    if (before > steps) report(ring.id, before);
  };
}
