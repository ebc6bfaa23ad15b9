import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Glyph, Icon } from '@/components/ui/Icon';
import { circle } from '@/components/ui/layout';
import { type Tint, TINTS } from '@/components/ui/tints';
import { useTheme } from '@/hooks/theme-provider';

interface IconDiscProps {
  icon: Glyph;
  tint?: Tint;
}

/** An icon in a tinted circle. */
export function IconDisc({ icon, tint = 'primary' }: IconDiscProps): ReactElement {
  const { colors } = useTheme();
  const { ground, accent } = TINTS[tint];
  return (
    <View style={[circle(36), { backgroundColor: colors[ground] }]}>
      <Icon icon={icon} size={18} tone={accent} />
    </View>
  );
}
