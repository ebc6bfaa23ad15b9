import { startTransition, useCallback, useEffect, useMemo, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { clamp, Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { LAST_PAGE, pageOf } from '@/domain/month-layout';
import { swipeTurn } from '@/domain/swipe-turn';
import { useEngine } from '@/hooks/engine-provider';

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

/** The month on show and its motion. A finger moves `position` alone, so React draws nothing during a drag. */
export function useMonthPager(): Pager {
  const { store } = useEngine();
  const [page, setPage] = useState(() => pageOf(store.getState().today));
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

  // Whoever left the Calendar on this month finds it on the new one when the month ends.
  useEffect(
    () =>
      store.subscribe(({ today }, before) => {
        if (page === pageOf(before.today) && page !== pageOf(today)) turnTo(pageOf(today));
      }),
    [page, store, turnTo],
  );

  const pan = useMemo(() => {
    // A transition is drawn in slices, which leaves room for the frames of the slide.
    const arrive = (next: number): void => startTransition(() => setPage(next));
    const withinReach = (wanted: number): number => {
      'worklet';
      return clamp(clamp(wanted, 0, LAST_PAGE), target.get() - 1, target.get() + 1);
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
        // A mouse clicks the cell that it dragged, just after it lets go.
        setTimeout(() => swiping.set(false));
      });
  }, [grabbedAt, position, swiping, target, width]);

  return { page, turnTo, position, width, swiping, pan };
}
