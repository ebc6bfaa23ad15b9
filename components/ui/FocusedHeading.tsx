import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useOverlayFocus } from '@/hooks/use-overlay-focus';

interface FocusedHeadingProps {
  level: 1 | 2;
  shown: boolean;
  children: ReactNode;
}

/** A heading that takes the focus each time it comes into view. */
export function FocusedHeading({ level, shown, children }: FocusedHeadingProps): ReactElement {
  const ref = useOverlayFocus(shown);
  return (
    <View
      ref={ref}
      accessible
      role="heading"
      aria-level={level}
      {...(Platform.OS === 'web' && { tabIndex: -1 })}
      style={styles.heading}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { flexShrink: 1, outlineStyle: 'solid', outlineWidth: 0 } });
