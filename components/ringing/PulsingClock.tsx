import { type ReactElement, useState } from 'react';
import { View, type ViewStyle } from 'react-native';
import Animated, { type CSSStyle, useReducedMotion } from 'react-native-reanimated';

import { Pup, type PupPose } from '@/components/art/Pup';
import { circle } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { formatTime, timeParts } from '@/domain/time/format';
import { makeStyles } from '@/hooks/theme-provider';
import type { LocalTime } from '@/types/fields';

const SIZE = { min: 150, roomy: 240, max: 520 };

/** The disc and its halos, as shares of the whole width. A cramped screen gives the disc more. */
const HALOS = [
  { roomy: 1, cramped: 1, opacity: 0.18, delay: 360 },
  { roomy: 0.86, cramped: 0.94, opacity: 0.28, delay: 180 },
  { roomy: 0.72, cramped: 0.88, opacity: 1, delay: 0 },
];

const PULSE: CSSStyle<ViewStyle> = {
  animationName: { from: { transform: [{ scale: 1 }] }, to: { transform: [{ scale: 0.95 }] } },
  animationDuration: 1100,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};

interface PulsingClockProps {
  time: LocalTime;
  hour12: boolean;
  pose: PupPose;
}

/** The time on a breathing disc, as large as the room left on the screen allows. */
export function PulsingClock({ time, hour12, pose }: PulsingClockProps): ReactElement {
  const styles = useStyles();
  const reducedMotion = useReducedMotion();
  const [size, setSize] = useState(0);
  const { clock, period } = timeParts(time, hour12);
  const fit = size < SIZE.roomy ? 'cramped' : 'roomy';
  const fontSize = Math.max(SIZE.min, size) * (fit === 'roomy' ? 0.25 : 0.31) * (clock.length > 4 ? 0.88 : 1);

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => setSize(Math.min(layout.width, layout.height, SIZE.max))}
      style={[styles.room, size === 0 && styles.unmeasured]}
    >
      {HALOS.map((halo) => (
        <Animated.View
          key={halo.delay}
          style={[
            styles.halo,
            circle(size * halo[fit]),
            { opacity: halo.opacity },
            !reducedMotion && { ...PULSE, animationDelay: halo.delay },
          ]}
        />
      ))}
      <View style={[styles.face, circle(size)]}>
        <View accessible role="timer" aria-label={formatTime(time, hour12)}>
          <Text variant="hero" align="center" style={{ fontSize, lineHeight: fontSize * 1.1 }}>
            {clock}
          </Text>
          {period && (
            <Text weight="medium" align="center" maxFontSizeMultiplier={1.2}>
              {period}
            </Text>
          )}
        </View>
        {fit === 'roomy' && (
          <View style={[styles.pup, { bottom: size * 0.035 }]}>
            <Pup pose={pose} size={size * 0.29} />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  room: { flex: 1, minHeight: SIZE.min, alignItems: 'center', justifyContent: 'center' },
  unmeasured: { opacity: 0 },
  halo: { position: 'absolute', backgroundColor: colors.primaryContainer },
  face: { position: 'absolute' },
  pup: { position: 'absolute' },
}));
