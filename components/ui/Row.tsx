import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ROW, RowContent, type RowContentProps } from '@/components/ui/RowContent';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/scales';

interface RowProps extends RowContentProps {
  onPress?: () => void;
  /** A control of its own, beside the pressable part. */
  trailing?: ReactNode;
  /** By default a pressable row has one, unless a badge or a control takes its place. */
  chevron?: boolean;
  disabled?: boolean;
  /** When set, the accessible name is `title` alone, and this replaces the rest of the row's text. */
  accessibilityHint?: string;
  testID?: string;
}

export function Row({
  onPress,
  trailing,
  chevron,
  accessibilityHint,
  testID,
  ...content
}: RowProps): ReactElement {
  return (
    <View testID={testID} style={styles.row}>
      {onPress ? (
        <Touchable
          {...(accessibilityHint && { 'aria-label': content.title, accessibilityHint })}
          onPress={onPress}
          disabled={content.disabled}
          style={styles.main}
        >
          <RowContent {...content} />
          {(chevron ?? !(trailing || content.badge)) && <Icon icon={ChevronRight} tone="muted" />}
        </Touchable>
      ) : (
        <View accessible style={styles.main}>
          <RowContent {...content} />
        </View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: { ...ROW, flex: 1 },
  trailing: { maxWidth: '50%', paddingRight: SPACE.inset },
});
