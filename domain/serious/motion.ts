import type { MotionAccess } from '@/types/access';

export type MotionBlock = Extract<MotionAccess, 'denied' | 'unavailable'>;

/** Why steps cannot be counted. A permission not yet asked for is no block: Start walking asks. */
export function motionBlock(access: MotionAccess): MotionBlock | null {
  return access === 'denied' || access === 'unavailable' ? access : null;
}

const SAMPLES_PER_SECOND = 5;
const MOVING_SECONDS = 30;
/** In g. Walking swings well past this, and a phone held still stays far under it. */
const JOLT = 0.08;

/** Accelerometer evidence that someone is walking while the step count stands still. */
interface Movement {
  movingSamples: number;
  samplesSinceJolt: number;
}

export const NO_MOVEMENT: Movement = { movingSamples: 0, samplesSinceJolt: Infinity };

/** Counts only the time between jolts at most a second apart, so the odd turn in bed adds nothing. */
export function addSample({ movingSamples, samplesSinceJolt }: Movement, g: number): Movement {
  const gap = samplesSinceJolt + 1;
  if (Math.abs(g - 1) < JOLT) return { movingSamples, samplesSinceJolt: gap };
  return { movingSamples: movingSamples + (gap <= SAMPLES_PER_SECOND ? gap : 0), samplesSinceJolt: 0 };
}

/** From 0 to 1, where 1 proves that the pedometer is stuck. */
export function movementProgress({ movingSamples }: Movement): number {
  return Math.min(1, Math.floor(movingSamples / SAMPLES_PER_SECOND) / MOVING_SECONDS);
}
