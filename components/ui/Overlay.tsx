import { useIsFocused } from 'expo-router';
import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { Pressable, type StyleProp, View, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { FocusedHeading } from '@/components/ui/FocusedHeading';
import { FADE_IN, useRise } from '@/components/ui/motion';
import { Portal } from '@/components/ui/OverlayHost';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/scales';
import { makeStyles, ThemeProvider, useTheme } from '@/hooks/theme-provider';

export interface OverlayProps {
  visible: boolean;
  title: string;
  /** Called for Escape, Android's back button and a tap outside. */
  onClose: () => void;
  children?: ReactNode;
}

const Shown = createContext(true);

interface PanelProps extends OverlayProps {
  placement: 'centre' | 'bottom';
  panelStyle: StyleProp<ViewStyle>;
}

/** The scrim and panel behind dialogs and sheets. It hides while another screen covers its own. */
export function Overlay({
  visible,
  title,
  onClose,
  children,
  placement,
  panelStyle,
}: PanelProps): ReactElement | null {
  const styles = useStyles();
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  const rise = useRise();
  if (!visible) return null;

  return (
    <Portal onClose={onClose} hidden={!focused}>
      <ThemeProvider mode={scheme}>
        <Animated.View aria-hidden style={[styles.scrim, FADE_IN]}>
          <Pressable accessible={false} tabIndex={-1} onPress={() => onClose()} style={styles.outside} />
        </Animated.View>
        <View
          style={[
            styles.stage,
            { paddingTop: insets.top + SPACE.lg },
            placement === 'centre' && { justifyContent: 'center', paddingBottom: insets.bottom + SPACE.lg },
          ]}
        >
          <Animated.View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onClose}
            style={[styles.panel, panelStyle, rise]}
          >
            <Shown value={focused}>{children}</Shown>
          </Animated.View>
        </View>
        <DoubleTapGuard />
      </ThemeProvider>
    </Portal>
  );
}

/** An overlay's heading, which takes the focus when it opens. */
export function OverlayTitle({ children }: { children: string }): ReactElement {
  const shown = use(Shown);
  return (
    <FocusedHeading level={2} shown={shown}>
      <Text variant="headline">{children}</Text>
    </FocusedHeading>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  outside: { flex: 1, cursor: 'auto' },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.raisedSurface,
    boxShadow: `0 0 0 1px ${colors.outlineVariant}`,
  },
}));
