import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type Glyph } from '@/components/ui/Icon';
import { circle } from '@/components/ui/layout';
import { TINTS, type Tint } from '@/components/ui/tints';
import { useTheme } from '@/hooks/theme-provider';

interface IconDiscProps {
  icon: Glyph;
  tint?: Tint;
  size?: number;
}

/** An icon in a tinted circle. */
export function IconDisc({ icon, tint = 'primary', size = 36 }: IconDiscProps): ReactElement {
  const { colors } = useTheme();
  const { ground, accent } = TINTS[tint];
  return (
    <View style={[circle(size), { backgroundColor: colors[ground] }]}>
      <Icon icon={icon} size={size / 2} tone={accent} />
    </View>
  );
}
