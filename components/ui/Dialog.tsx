import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DividedScrollView } from '@/components/ui/DividedScrollView';
import { Overlay, OverlayTitle, type OverlayProps } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/scales';

interface DialogProps extends OverlayProps {
  message?: string;
  /** Buttons, stacked, with the main one first. */
  actions: ReactNode;
}

export function Dialog({ message, actions, children, ...overlay }: DialogProps): ReactElement {
  return (
    <Overlay {...overlay} placement="centre" panelStyle={styles.panel}>
      <DividedScrollView
        hasTopDivider={false}
        hasBottomDivider
        alwaysBounceVertical={false}
        contentContainerStyle={styles.body}
      >
        <OverlayTitle>{overlay.title}</OverlayTitle>
        {message ? <Text tone="muted">{message}</Text> : null}
        {children}
      </DividedScrollView>
      <View style={styles.actions}>{actions}</View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: { width: '90%', maxWidth: 380, paddingTop: SPACE.xl, borderRadius: RADIUS.sheet },
  body: { gap: SPACE.md, paddingHorizontal: SPACE.xl, paddingBottom: SPACE.xs },
  actions: { gap: SPACE.sm, padding: SPACE.xl, paddingTop: SPACE.lg },
});
