import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Drawing } from '@/components/art/Drawing';
import { Daylight } from '@/components/scene/Daylight';
import { FAR_HILLS, MEADOW, NEAR_HILLS, type Strip, TILE_WIDTH } from '@/components/scene/scenery';
import type { LayerProps } from '@/components/scene/stage';
import type { Shape } from '@/constants/artwork';

export function Land(props: LayerProps): ReactElement {
  return (
    <>
      <SlidingStrip {...props} strip={FAR_HILLS} />
      <SlidingStrip {...props} strip={NEAR_HILLS} />
      <View style={[StyleSheet.absoluteFill, { top: props.stage.ground }]}>
        <Daylight
          motion={props.motion}
          paint={({ ground }) => <View style={{ flex: 1, backgroundColor: ground }} />}
        />
      </View>
      <SlidingStrip {...props} strip={MEADOW} />
    </>
  );
}

function tiled(shapes: Shape[], width: number): Shape[] {
  return Array.from({ length: Math.ceil(width / TILE_WIDTH) }, (_, tile) =>
    shapes.map((shape) => ({
      ...shape,
      transform: `translate(${tile * TILE_WIDTH} 0) ${shape.transform ?? ''}`.trim(),
    })),
  ).flat();
}

/** One tile wider than the stage, so that it can slide for ever by jumping back a tile. */
function SlidingStrip({ stage, motion, strip }: LayerProps & { strip: Strip }): ReactElement {
  const { scale, left } = stage;
  const { travel, strides } = motion;
  const { perWalk, perStride } = strip;
  const box = {
    x: 0,
    y: strip.top,
    width: stage.width / scale + TILE_WIDTH,
    height: strip.bottom - strip.top,
  };
  const top = stage.ground + (strip.top + (stage.banner ? strip.bannerDrop : 0)) * scale;
  const width = box.width * scale;

  const slide = useAnimatedStyle(() => {
    const tiles = (travel.get() * perWalk + strides.get() * perStride - left / scale) / TILE_WIDTH;
    return { transform: [{ translateX: (Math.floor(tiles) - tiles) * TILE_WIDTH * scale }] };
  });

  return (
    <Animated.View style={[{ position: 'absolute', left: 0, top, width, height: box.height * scale }, slide]}>
      <Daylight
        motion={motion}
        paint={(palette) => (
          <Drawing box={box} shapes={tiled(strip.shapes(palette), box.width)} width={width} />
        )}
      />
    </Animated.View>
  );
}
