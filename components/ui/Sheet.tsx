import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DividedScrollView } from '@/components/ui/DividedScrollView';
import { IconButton } from '@/components/ui/IconButton';
import { CONTENT_COLUMN } from '@/components/ui/layout';
import { Overlay, OverlayTitle, type OverlayProps } from '@/components/ui/Overlay';
import { RADIUS, SPACE } from '@/constants/scales';

interface SheetProps extends OverlayProps {
  /** The main action, which stays in view while the body scrolls. */
  footer?: ReactNode;
}

export function Sheet({ footer, children, ...overlay }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Overlay
      {...overlay}
      placement="bottom"
      panelStyle={[styles.panel, { paddingBottom: Math.max(insets.bottom + SPACE.xs, SPACE.lg) }]}
    >
      <View style={styles.header}>
        <OverlayTitle>{overlay.title}</OverlayTitle>
        <IconButton icon={X} label="Close" variant="tonal" onPress={overlay.onClose} />
      </View>
      <DividedScrollView
        hasTopDivider
        hasBottomDivider={Boolean(footer)}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.section}
      >
        {children}
      </DividedScrollView>
      {footer ? <View style={[styles.section, styles.footer]}>{footer}</View> : null}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: { ...CONTENT_COLUMN, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
    padding: SPACE.lg,
    paddingLeft: SPACE.lg + SPACE.xs,
    paddingBottom: SPACE.md,
  },
  section: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
  footer: { paddingTop: SPACE.md },
});
