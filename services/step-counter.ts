import { isSerious } from '@/domain/rings/mission';

import { attempt } from './attempt';
import type { Motion, Unsubscribe } from './device';
import type { EngineState } from './engine-state';

/** Holds one pedometer subscription for as long as a Mission runs, and reports the Mission's whole count. */
export function createStepCounter(
  motion: Motion,
  report: (ringId: string, steps: number) => void,
): (state: EngineState) => Promise<void> {
  let watch: { ringId: string; stop: Unsubscribe } | null = null;

  return async ({ data, foreground, now, motion: motionAccess }) => {
    const ring = data.alarms.rings.filter(isSerious).find(({ state }) => state === 'missionActive');
    if (watch && watch.ringId !== ring?.id) {
      watch.stop();
      watch = null;
    }
    // A notification's Start walking button starts the Mission before motion access has been requested,
    // and a subscription made without access reports neither steps nor an error.
    if (watch || !ring || !foreground || motionAccess !== 'granted') return;

    // A new subscription counts from nothing, so it adds to what was stored or what the phone kept meanwhile.
    const { steps, startedAt } = ring.mission;
    const recordedSteps =
      startedAt !== null && startedAt < now
        ? await attempt(() => motion.stepsBetween(startedAt, now), null)
        : null;
    const initialSteps = Math.max(steps, recordedSteps ?? 0);
    watch = { ringId: ring.id, stop: motion.watchSteps((total) => report(ring.id, initialSteps + total)) };
    if (initialSteps > steps) report(ring.id, initialSteps);
  };
}
