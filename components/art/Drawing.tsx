import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { Artwork } from '@/constants/artwork';

/** Draws shape data at the given width. Drawings are decoration, so screen readers skip them. */
export const Drawing = memo(function Drawing({
  box,
  shapes,
  width,
}: Artwork & { width: number }): ReactElement {
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * box.height) / box.width}
      viewBox={`${box.x} ${box.y} ${box.width} ${box.height}`}
    >
      {shapes.map((shape, index) => (
        <Path key={index} fill="none" strokeLinecap="round" strokeLinejoin="round" {...shape} />
      ))}
    </Svg>
  );
});
