import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/scales';
import { makeStyles } from '@/hooks/theme-provider';

interface DiscProps {
  /** The few characters on the disc. */
  text: string;
  /** Its spoken name. */
  label: string;
  selected: boolean;
  onPress: () => void;
  role: 'checkbox' | 'radio';
}

/** A selectable disc. Discs in a row share its width. */
export function Disc({ text, label, selected, role, onPress }: DiscProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role={role} aria-label={label} aria-checked={selected} onPress={onPress} style={styles.target}>
      <View style={[styles.disc, selected && styles.selected]}>
        <Text
          weight={selected ? 'bold' : 'medium'}
          tone={selected ? 'onPrimary' : 'muted'}
          maxFontSizeMultiplier={1.2}
        >
          {text}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  target: { flex: 1, minWidth: TOUCH_TARGET, maxWidth: 60, padding: SPACE.xxs, borderRadius: RADIUS.pill },
  disc: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceContainerHigh,
  },
  selected: { backgroundColor: colors.primary },
}));
