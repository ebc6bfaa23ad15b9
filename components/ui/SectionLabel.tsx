import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/scales';

export function SectionLabel({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text heading={2} variant="small" weight="bold" tone="primary" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: SPACE.md, marginHorizontal: SPACE.xs, letterSpacing: 0.9, textTransform: 'uppercase' },
});
