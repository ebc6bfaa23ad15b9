import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { PAW_OUTLINE } from '@/constants/artwork';
import { useTheme } from '@/hooks/theme-provider';

interface PawProps {
  size?: number;
  color?: string;
  /** An outline only: Serious is asked for, but no use is left. */
  hollow?: boolean;
}

/** The mark of a Serious Alarm. It also serves wherever an `icon` is asked for. */
export function Paw({ size = 14, color, hollow = false }: PawProps): ReactElement {
  const { colors } = useTheme();
  const ink = color ?? colors.tertiary;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path d={PAW_OUTLINE} fill={hollow ? 'none' : ink} stroke={ink} strokeWidth={hollow ? 1.6 : 0.4} />
    </Svg>
  );
}
