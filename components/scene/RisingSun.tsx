import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { SUN_RAYS } from '@/components/scene/scenery';
import { Sprite } from '@/components/scene/Sprite';
import { type LayerProps, moveTo, sunCentre } from '@/components/scene/stage';
import { SUN_ASLEEP, SUN_PARTS } from '@/constants/artwork';

export function RisingSun({ stage, motion: { travel, morning, seconds } }: LayerProps): ReactElement {
  const frame = { box: SUN_ASLEEP.box, scale: stage.scale };
  const rise = useAnimatedStyle(() => moveTo(sunCentre(stage, travel.get())));
  const breathe = useAnimatedStyle(() => ({
    transform: [{ scale: 0.96 + 0.04 * Math.sin(1.5 * seconds.get()) }],
  }));
  const turn = useDerivedValue(() => (morning.get() > 0 ? 6 * seconds.get() : 0));
  const shine = useAnimatedStyle(() => ({
    opacity: morning.get(),
    transform: [{ rotate: `${turn.get()}deg` }],
  }));
  const wake = useAnimatedStyle(() => ({ opacity: morning.get() }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, rise]}>
      <Sprite {...frame} shapes={SUN_PARTS.glow} style={breathe} />
      <Sprite {...frame} {...SUN_RAYS} style={shine} />
      <Sprite {...frame} shapes={[...SUN_PARTS.disc, ...SUN_PARTS.asleepFace]} />
      <Sprite {...frame} shapes={[...SUN_PARTS.disc, ...SUN_PARTS.awakeFace]} style={wake} />
    </Animated.View>
  );
}
