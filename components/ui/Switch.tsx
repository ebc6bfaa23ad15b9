import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { circle } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MOTION_MS, RADIUS, SPACE, TOUCH_TARGET } from '@/constants/scales';
import { makeStyles } from '@/hooks/theme-provider';

interface SwitchProps {
  label: string;
  /** Also prints the label before the switch. */
  showLabel?: boolean;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Switch({ label, showLabel = false, value, onChange }: SwitchProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      {showLabel && (
        <Text variant="detail" tone="muted">
          {label}
        </Text>
      )}
      <SwitchTrack value={value} />
    </Touchable>
  );
}

/** The picture of a switch, for a control that takes the press itself. */
export function SwitchTrack({ value }: { value: boolean }): ReactElement {
  const styles = useStyles();
  const transitionDuration = useReducedMotion() ? 0 : MOTION_MS;
  return (
    <View style={[styles.track, value && styles.trackOn]}>
      <Animated.View
        style={{
          transform: [{ translateX: value ? 21 : 1 }, { scale: value ? 1 : 0.75 }],
          transitionProperty: 'transform',
          transitionDuration,
        }}
      >
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </Animated.View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: TOUCH_TARGET,
    borderRadius: RADIUS.sm,
  },
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    width: 48,
    height: 28,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceContainerHigh,
  },
  trackOn: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: { ...circle(22), backgroundColor: colors.outline },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
