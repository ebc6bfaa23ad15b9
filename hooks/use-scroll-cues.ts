import { type RefObject, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Each scrolls the page when it changes to a new text. */
interface ScrollCues {
  /** A warning at the top, which must not go unseen. */
  toTop?: string;
  /** A message in the footer, which would cover the last offer. */
  toEnd?: string | false;
}

export function useScrollCues({ toTop, toEnd }: ScrollCues): RefObject<ScrollView | null> {
  const scroll = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  useEffect(() => {
    if (toTop) scroll.current?.scrollTo({ y: 0, animated });
  }, [toTop, animated]);
  useEffect(() => {
    if (toEnd) scroll.current?.scrollToEnd({ animated });
  }, [toEnd, animated]);
  return scroll;
}
