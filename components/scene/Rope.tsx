import type { ReactElement } from 'react';
import { useAnimatedStyle } from 'react-native-reanimated';

import { Sprite } from '@/components/scene/Sprite';
import { harnessKnot, type LayerProps, moveTo, sunKnot } from '@/components/scene/stage';
import { type Artwork, oval } from '@/constants/artwork';

const LENGTH = 170;
const CURVE = `M0 0q${LENGTH / 2} 20 ${LENGTH} 0`;

// A dark edge keeps the pale rope visible against the morning sky.
const ROPE: Artwork = {
  box: { x: -3, y: -3, width: LENGTH + 6, height: 16 },
  shapes: [
    { d: CURVE, stroke: '#C98A35', strokeWidth: 3.2 },
    { d: CURVE, stroke: '#FFE6A8', strokeWidth: 1.8 },
  ],
};

const KNOT: Artwork = {
  box: { x: -6, y: -6, width: 12, height: 12 },
  shapes: [{ d: oval(0, 0, 3.6), fill: '#FFE6A8', stroke: '#C98A35', strokeWidth: 1.2 }],
};

/** One drawn curve, turned and stretched so that its ends lie on the sun and on the harness. */
export function Rope({ stage, motion: { travel, strides, pace } }: LayerProps): ReactElement {
  const span = useAnimatedStyle(() => {
    const from = sunKnot(stage, travel.get());
    const to = harnessKnot(stage, travel.get(), strides.get(), pace.get());
    return {
      transform: [
        { translateX: from.x },
        { translateY: from.y },
        { rotate: `${Math.atan2(to.y - from.y, to.x - from.x)}rad` },
        { scaleX: Math.hypot(to.x - from.x, to.y - from.y) / (LENGTH * stage.scale) },
        // It tightens while the pup pulls.
        { scaleY: 1 - 0.25 * pace.get() },
      ],
    };
  });
  const tie = useAnimatedStyle(() => moveTo(sunKnot(stage, travel.get())));

  return (
    <>
      <Sprite {...ROPE} scale={stage.scale} style={span} />
      <Sprite {...KNOT} scale={stage.scale} style={tie} />
    </>
  );
}
