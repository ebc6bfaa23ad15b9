import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { FocusedHeading } from '@/components/ui/FocusedHeading';
import { CONTENT_COLUMN } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/scales';
import type { Pager } from '@/hooks/use-pager';

interface OnboardingPageProps {
  pager: Pager;
  index: number;
  title: string;
  text: string;
  children: ReactNode;
}

/** Only the page on show takes up room or can be reached. Its heading takes the focus when it arrives. */
export function OnboardingPage({
  pager: { page, position },
  index,
  title,
  text,
  children,
}: OnboardingPageProps): ReactElement {
  const away = page !== index;
  const slides = !useReducedMotion();
  const place = useAnimatedStyle(() => {
    const offset = index - position.get();
    const opacity = Math.max(0, 1 - Math.abs(offset));
    // An unseen page rests in the middle, which leaves a browser nothing to scroll sideways to.
    return { opacity, transform: [{ translateX: `${slides && opacity > 0 ? offset * 100 : 0}%` }] };
  });

  return (
    <Animated.View aria-hidden={away} {...{ inert: away }} style={[away && styles.away, place]}>
      <View style={styles.column}>
        <FocusedHeading level={1} shown={!away}>
          <Text variant="title" weight="semibold" align="center">
            {title}
          </Text>
        </FocusedHeading>
        <Text tone="muted" align="center" style={styles.text}>
          {text}
        </Text>
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  away: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  column: { ...CONTENT_COLUMN, gap: SPACE.sm, paddingTop: SPACE.lg + SPACE.xs, paddingHorizontal: SPACE.lg },
  text: { alignSelf: 'center', maxWidth: 360, marginBottom: SPACE.sm },
});
