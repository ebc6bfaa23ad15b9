import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { RADIUS } from '@/constants/scales';
import { makeStyles } from '@/hooks/theme-provider';

const GLIDE = { transitionProperty: 'width', transitionDuration: 600 } as const;

export function ProgressBar({ label, progress }: { label: string; progress: number }): ReactElement {
  const styles = useStyles();
  const reducedMotion = useReducedMotion();
  const percent = Math.round(progress * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.bar}
    >
      <View style={styles.track} />
      <Animated.View style={[styles.fill, { width: `${percent}%` }, !reducedMotion && GLIDE]} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { height: 10, borderRadius: RADIUS.pill, overflow: 'hidden' },
  track: { position: 'absolute', inset: 0, opacity: 0.22, backgroundColor: colors.onPrimary },
  fill: { height: '100%', borderRadius: RADIUS.pill, backgroundColor: colors.sun },
}));
