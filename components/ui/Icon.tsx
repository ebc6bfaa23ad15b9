import { type ComponentType, memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useTone, type Tone } from '@/components/ui/Text';

/** A lucide icon, or a mark of our own such as the paw. */
export type Glyph = ComponentType<{ size?: number; color?: string }>;

interface IconProps {
  icon: Glyph;
  size?: number;
  tone?: Tone;
}

export const Icon = memo(function Icon({ icon: Mark, size = 20, tone }: IconProps): ReactElement {
  const color = useTone(tone);
  return (
    <View aria-hidden>
      <Mark size={size} color={color} />
    </View>
  );
});
