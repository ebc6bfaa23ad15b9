import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { goBack } from '@/components/ui/go-back';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { SPACE, TOUCH_TARGET } from '@/constants/scales';

const LEADING = { back: { icon: ArrowLeft, label: 'Back' }, close: { icon: X, label: 'Close' } };

export interface ScreenHeaderProps {
  title?: string;
  leading?: keyof typeof LEADING;
  /** What the leading button does, in place of going back. */
  onBack?: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  leading = 'back',
  onBack = goBack,
  trailing,
}: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton {...LEADING[leading]} onPress={onBack} />
      </View>
      <Text heading={1} variant="headline" align="center" style={styles.title}>
        {title}
      </Text>
      <View style={styles.side}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingVertical: SPACE.xs,
    paddingHorizontal: SPACE.md,
  },
  side: { minWidth: TOUCH_TARGET },
  title: { flex: 1 },
});
