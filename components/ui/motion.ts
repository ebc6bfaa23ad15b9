import { useReducedMotion } from 'react-native-reanimated';

import { MOTION_MS, SPACE } from '@/constants/scales';

export const FADE_IN = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: MOTION_MS,
};

const RISE = {
  animationName: { from: { transform: [{ translateY: SPACE.xl }] }, to: { transform: [{ translateY: 0 }] } },
  animationDuration: MOTION_MS,
};

/** A style that lifts an animated view into place as it appears, unless motion is reduced. */
export function useRise(): typeof RISE | undefined {
  return useReducedMotion() ? undefined : RISE;
}
