import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN } from '@/components/ui/layout';
import { SPACE } from '@/constants/scales';
import { useToast } from '@/hooks/toast-provider';

/** Android's default double-tap timeout. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * False until `DOUBLE_TAP_TIMEOUT_MS` after the screen gains focus. Every screen has its main action in the same
 * position, so the second tap of a double tap on "Add rule" would otherwise press Save.
 */
function useAcceptsTouches(): boolean {
  const [acceptsTouches, setAcceptsTouches] = useState(false);
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setAcceptsTouches(true), DOUBLE_TAP_TIMEOUT_MS);
      return () => {
        clearTimeout(timer);
        setAcceptsTouches(false);
      };
    }, []),
  );
  return acceptsTouches;
}

interface BottomBarProps {
  children?: ReactNode;
  /** Leaves out the margins, for a banner. */
  flush?: boolean;
}

/** The foot of a screen. It keeps its content clear of the home bar, and toasts clear of its content. */
export function BottomBar({ children, flush = false }: BottomBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { store } = useToast();
  const [height, setHeight] = useState(0);
  const acceptsTouches = useAcceptsTouches();
  const padded = Boolean(children) && !flush;

  useFocusEffect(
    useCallback(() => {
      const bottomBar = { height };
      store.setState({ bottomBar });
      return () => {
        // The next screen may have put its own bar in place already.
        if (store.getState().bottomBar === bottomBar) store.setState({ bottomBar: null });
      };
    }, [height, store]),
  );

  return (
    <View
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[
        CONTENT_COLUMN,
        padded && styles.padded,
        { paddingBottom: padded ? Math.max(insets.bottom + SPACE.xs, SPACE.lg) : insets.bottom },
      ]}
    >
      {children}
      {padded && !acceptsTouches && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  padded: { gap: SPACE.sm, paddingTop: SPACE.sm, paddingHorizontal: SPACE.lg, pointerEvents: 'box-none' },
});
