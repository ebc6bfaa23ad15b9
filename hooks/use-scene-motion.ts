import { useCallback, useEffect, useMemo } from 'react';
import {
  Easing,
  type FrameInfo,
  ReduceMotion,
  type SharedValue,
  useFrameCallback,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const STRIDES_PER_SECOND = 1.9;
/** Long enough to join one batch of steps to the next. */
const GLIDE = { duration: 1000, easing: Easing.out(Easing.quad), reduceMotion: ReduceMotion.Never };
/** Short, because the text over the scene turns dark at once. */
const DAYBREAK = { ...GLIDE, duration: 500 };
const PACE_CHANGE = { duration: 300 };
/** A pause longer than this, such as time in the background, is not caught up. */
const LONGEST_FRAME_MS = 50;

export interface SceneMotion {
  /** The progress, smoothed. It sets the light. */
  light: SharedValue<number>;
  /** The progress that sets where things are. With reduced motion it does not glide. */
  travel: SharedValue<number>;
  /** Goes from 0 to 1 when the goal is reached. */
  morning: SharedValue<number>;
  /** 0 standing, 1 trotting. */
  pace: SharedValue<number>;
  strides: SharedValue<number>;
  seconds: SharedValue<number>;
}

/** Turns the scene's props into shared values, so that no frame needs a React render. */
export function useSceneMotion(progress: number, walking: boolean, still: boolean): SceneMotion {
  const moving = !useReducedMotion() && !still;
  const goal = progress >= 1 ? 1 : 0;
  const exact = useSharedValue(progress);
  const light = useSharedValue(progress);
  const morning = useSharedValue(goal);
  const pace = useSharedValue(0);
  const strides = useSharedValue(0.2);
  const seconds = useSharedValue(0);

  useEffect(() => {
    exact.set(progress);
    light.set(still ? progress : withTiming(progress, GLIDE));
    morning.set(still ? goal : withTiming(goal, DAYBREAK));
  }, [progress, goal, still, exact, light, morning]);

  useEffect(() => {
    // Without motion, a walking pup is caught in mid-stride.
    pace.set(moving ? withTiming(Number(walking), PACE_CHANGE) : Number(walking));
  }, [walking, moving, pace]);

  const advance = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo): void => {
      'worklet';
      const elapsed = Math.min(timeSincePreviousFrame ?? 0, LONGEST_FRAME_MS) / 1000;
      seconds.set(seconds.get() + elapsed);
      strides.set(strides.get() + elapsed * STRIDES_PER_SECOND * pace.get());
    },
    [seconds, strides, pace],
  );
  const frames = useFrameCallback(advance, false);
  useEffect(() => frames.setActive(moving), [frames, moving]);

  const travel = moving ? light : exact;
  return useMemo(
    () => ({ light, travel, morning, pace, strides, seconds }),
    [light, travel, morning, pace, strides, seconds],
  );
}
