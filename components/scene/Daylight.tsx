import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { type Palette, PALETTES } from '@/components/scene/palettes';
import type { LayerProps } from '@/components/scene/stage';

const MORNING = PALETTES.length - 1;

type MotionProps = Pick<LayerProps, 'motion'>;

/** Paints its content once in each palette and fades between them, which costs far less than repainting. */
export function Daylight({
  motion,
  paint,
}: MotionProps & { paint: (palette: Palette) => ReactNode }): ReactElement[] {
  return PALETTES.map((palette, index) => (
    <Coat key={index} index={index} motion={motion}>
      {paint(palette)}
    </Coat>
  ));
}

function strength(index: number, light: number, morning: number): number {
  'worklet';
  if (index >= MORNING) return index === MORNING ? morning : 0;
  return Math.min(1, Math.max(0, light * (MORNING - 1) - index + 1));
}

function Coat({
  index,
  motion: { light, morning },
  children,
}: MotionProps & { index: number; children: ReactNode }): ReactElement {
  const fade = useAnimatedStyle(() => {
    const covered = strength(index + 1, light.get(), morning.get()) === 1;
    return { opacity: covered ? 0 : strength(index, light.get(), morning.get()) };
  });
  return <Animated.View style={[StyleSheet.absoluteFill, fade]}>{children}</Animated.View>;
}
