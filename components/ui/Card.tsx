import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { DefaultTone } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/scales';
import { makeStyles } from '@/hooks/theme-provider';

interface CardProps {
  children: ReactNode;
  /** The colour of a bar down the leading edge. */
  bar?: string;
  onPress?: () => void;
  /** The pressable part's name, where its text alone would not do. */
  label?: string;
  chevron?: boolean;
  /** A control of its own, such as a switch, beside the pressable part. */
  trailing?: ReactNode;
  /** Greys the card without fading its text. */
  inactive?: boolean;
  testID?: string;
}

export function Card({
  children,
  bar,
  onPress,
  label,
  chevron = false,
  trailing,
  inactive = false,
  testID,
}: CardProps): ReactElement {
  const styles = useStyles();
  const content = (
    <DefaultTone value={inactive ? 'muted' : 'onSurface'}>
      {bar ? <View style={[styles.bar, !inactive && { backgroundColor: bar }]} /> : null}
      <View style={styles.content}>{children}</View>
      {chevron && <Icon icon={ChevronRight} />}
    </DefaultTone>
  );

  return (
    <View testID={testID} style={[styles.card, inactive && styles.inactive]}>
      {onPress ? (
        <Touchable aria-label={label} onPress={onPress} style={styles.main}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surfaceContainerLow,
  },
  inactive: { backgroundColor: 'transparent' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
    paddingHorizontal: SPACE.inset,
    borderRadius: RADIUS.md,
  },
  bar: { alignSelf: 'stretch', width: 5, borderRadius: RADIUS.pill, backgroundColor: colors.outlineVariant },
  content: { flex: 1, gap: SPACE.xxs },
  trailing: { justifyContent: 'center', paddingRight: SPACE.inset },
}));
