import { startTransition, useCallback, useMemo, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { clamp, Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { swipeTurn } from '@/domain/calendar/swipe-turn';

/** How far a finger moves before it is a swipe or a scroll, and no longer a tap. */
const SLOP = 16;
const SLIDE = { duration: 240, easing: Easing.out(Easing.cubic) };

export interface Pager {
  page: number;
  turnTo: (page: number) => void;
  /** The page in view, with a fraction while it moves. */
  position: SharedValue<number>;
  width: SharedValue<number>;
  swiping: SharedValue<boolean>;
  pan: PanGesture;
}

/** The page on show, from 0 to `last`. A finger moves `position` alone, so React draws nothing during a drag. */
export function usePager(initial: number, last: number): Pager {
  const [page, setPage] = useState(initial);
  const position = useSharedValue(page);
  const target = useSharedValue(page);
  const grabbedAt = useSharedValue(page);
  const width = useSharedValue(1);
  const swiping = useSharedValue(false);

  const turnTo = useCallback(
    (next: number) => {
      setPage(next);
      target.set(next);
      position.set(clamp(position.get(), next - 1, next + 1));
      position.set(withTiming(next, SLIDE));
    },
    [position, target],
  );

  const pan = useMemo(() => {
    // A transition is drawn in slices, which leaves room for the frames of the slide.
    const arrive = (next: number): void => startTransition(() => setPage(next));
    const withinReach = (wanted: number): number => {
      'worklet';
      return clamp(clamp(wanted, 0, last), target.get() - 1, target.get() + 1);
    };

    return Gesture.Pan()
      .activeOffsetX([-SLOP, SLOP])
      .failOffsetY([-SLOP, SLOP])
      .onStart(() => {
        swiping.set(true);
        grabbedAt.set(position.get());
      })
      .onUpdate(({ translationX }) => {
        position.set(withinReach(grabbedAt.get() - translationX / width.get()));
      })
      .onEnd(({ translationX, velocityX }, finished) => {
        const turn = finished ? swipeTurn(translationX, velocityX, width.get()) : 0;
        const next = withinReach(target.get() + turn);
        target.set(next);
        position.set(withTiming(next, SLIDE));
        scheduleOnRN(arrive, next);
        // A mouse clicks whatever it dragged, just after it lets go.
        setTimeout(() => swiping.set(false));
      });
  }, [grabbedAt, last, position, swiping, target, width]);

  return { page, turnTo, position, width, swiping, pan };
}
