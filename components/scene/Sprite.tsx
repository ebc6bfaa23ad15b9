import type { ComponentProps, ReactElement } from 'react';
import Animated from 'react-native-reanimated';

import { Drawing } from '@/components/art/Drawing';
import type { Artwork, Point } from '@/constants/artwork';

const ORIGIN: Point = { x: 0, y: 0 };

interface SpriteProps extends Artwork {
  scale: number;
  /** Where the drawing's 0,0 sits in its parent, in points. */
  at?: Point;
  /** The point of the drawing that it turns and grows about. */
  pivot?: Point;
  style?: ComponentProps<typeof Animated.View>['style'];
}

/** A drawing on a layer of its own. It is painted once, and after that only moved and faded. */
export function Sprite({
  box,
  shapes,
  scale,
  at = ORIGIN,
  pivot = ORIGIN,
  style,
}: SpriteProps): ReactElement {
  return (
    <Animated.View
      style={[
        {
          position: 'absolute',
          left: at.x + box.x * scale,
          top: at.y + box.y * scale,
          transformOrigin: [(pivot.x - box.x) * scale, (pivot.y - box.y) * scale, 0],
        },
        style,
      ]}
    >
      <Drawing box={box} shapes={shapes} width={box.width * scale} />
    </Animated.View>
  );
}
