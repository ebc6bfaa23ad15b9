import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Sprite } from '@/components/scene/Sprite';
import { bounce, type LayerProps, moveTo, pupSpot } from '@/components/scene/stage';
import { PUP_PARTS, PUP_STANDING, type PupPart } from '@/constants/artwork';

const LEG_SWING_DEGREES = 30;

export function TrottingPup(props: LayerProps): ReactElement {
  const { stage } = props;
  const { travel, pace, strides, seconds } = props.motion;
  const frame = { box: PUP_STANDING.box, scale: stage.scale };

  const advance = useAnimatedStyle(() => moveTo(pupSpot(stage, travel.get())));
  const bob = useAnimatedStyle(() => ({
    transform: [{ translateY: -bounce(stage, strides.get(), pace.get()) }],
  }));
  const wag = useAnimatedStyle(() => ({
    transform: [{ rotate: `${(13 - 9 * pace.get()) * Math.sin(15 * seconds.get())}deg` }],
  }));
  const nod = useAnimatedStyle(() => {
    const trotting = 3 + 2 * Math.sin(4 * Math.PI * strides.get());
    const waiting = -3 + 4 * Math.sin(1.1 * seconds.get());
    return { transform: [{ rotate: `${waiting + (trotting - waiting) * pace.get()}deg` }] };
  });

  // In a trot, diagonal legs move together.
  return (
    <Animated.View style={[StyleSheet.absoluteFill, advance]}>
      <Sprite {...frame} {...PUP_PARTS.shadow} />
      <Animated.View style={[StyleSheet.absoluteFill, bob]}>
        <Leg {...props} part={PUP_PARTS.farHindLeg} lag={0.5} />
        <Leg {...props} part={PUP_PARTS.farForeleg} lag={0} />
        <Sprite {...frame} {...PUP_PARTS.tail} style={wag} />
        <Sprite {...frame} {...PUP_PARTS.body} />
        <Leg {...props} part={PUP_PARTS.nearHindLeg} lag={0} />
        <Leg {...props} part={PUP_PARTS.nearForeleg} lag={0.5} />
        <Sprite {...frame} {...PUP_PARTS.harness} />
        <Sprite {...frame} {...PUP_PARTS.head} style={nod} />
      </Animated.View>
    </Animated.View>
  );
}

function Leg({
  stage,
  motion: { pace, strides },
  part,
  lag,
}: LayerProps & { part: PupPart; lag: number }): ReactElement {
  const swing = useAnimatedStyle(() => {
    const phase = 2 * Math.PI * (strides.get() + lag);
    // The paw lifts on its way forward, and pushes along the ground on its way back.
    const lift = 0.16 * Math.max(0, -Math.cos(phase));
    return {
      transform: [
        { rotate: `${LEG_SWING_DEGREES * Math.sin(phase) * pace.get()}deg` },
        { scaleY: 1 - lift * pace.get() },
      ],
    };
  });
  return <Sprite box={PUP_STANDING.box} scale={stage.scale} {...part} style={swing} />;
}
