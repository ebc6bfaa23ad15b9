import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/scales';

/** A quiet line between cards. */
export function Footnote({ children }: { children: string }): ReactElement {
  return (
    <Text variant="detail" tone="muted" style={styles.note}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ note: { padding: SPACE.xs } });
