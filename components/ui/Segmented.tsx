import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE, TOUCH_TARGET } from '@/constants/scales';
import { makeStyles } from '@/hooks/theme-provider';

interface SegmentedProps<T> {
  label: string;
  /** A locked option shows a lock and still reports its press, so that the caller can offer Premium. */
  options: readonly { value: T; label: string; locked?: boolean }[];
  value: T;
  onChange: (value: T) => void;
}

export function Segmented<T>({ label, options, value, onChange }: SegmentedProps<T>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        const tone = selected ? 'onPrimary' : 'onSurface';
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={selected}
            aria-label={option.locked ? `${option.label}, Premium` : option.label}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && styles.selected]}
          >
            <Text variant="label" tone={tone}>
              {option.label}
            </Text>
            {option.locked && <Icon icon={Lock} size={14} tone={tone} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colors.surfaceContainerHigh,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.xs,
    borderRadius: TOUCH_TARGET / 2,
  },
  selected: { backgroundColor: colors.primary },
}));
