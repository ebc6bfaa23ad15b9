import { memo, type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { clamp } from 'react-native-reanimated';

import { Land } from '@/components/scene/Land';
import { PALETTES } from '@/components/scene/palettes';
import { RisingSun } from '@/components/scene/RisingSun';
import { Rope } from '@/components/scene/Rope';
import { Sky } from '@/components/scene/Sky';
import { type LayerProps, type Stage, stageFor } from '@/components/scene/stage';
import { TrottingPup } from '@/components/scene/TrottingPup';
import { useSceneMotion } from '@/hooks/use-scene-motion';

interface SunriseSceneProps {
  /** From 0, night, to 1, when the sun wakes. */
  progress: number;
  walking?: boolean;
  /** A picture with no motion. */
  still?: boolean;
}

/**
 * The pup fetching the sun. It fills its parent. At full height, the top 30% and the bottom 25% are kept
 * for white text until the progress is 1, when the top turns light.
 */
export function SunriseScene({ progress, walking = false, still = false }: SunriseSceneProps): ReactElement {
  const [stage, setStage] = useState<Stage | null>(null);
  const motion = useSceneMotion(clamp(progress, 0, 1), walking, still);
  const backgroundColor = PALETTES.at(progress >= 1 ? -1 : 0)?.sky[0];

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A covered screen has no size in a browser.
    if (layout.width > 0 && layout.height > 0) setStage(stageFor(layout.width, layout.height));
  }

  return (
    <View aria-hidden testID="sunrise-scene" onLayout={measure} style={[styles.scene, { backgroundColor }]}>
      {stage && <Layers stage={stage} motion={motion} />}
    </View>
  );
}

const Layers = memo(function Layers(props: LayerProps): ReactElement {
  return (
    <>
      <Sky {...props} />
      <RisingSun {...props} />
      <Land {...props} />
      <Rope {...props} />
      <TrottingPup {...props} />
    </>
  );
});

const styles = StyleSheet.create({
  scene: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
