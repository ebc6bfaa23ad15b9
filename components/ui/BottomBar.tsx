import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { CONTENT_COLUMN } from '@/components/ui/layout';
import { SPACE } from '@/constants/scales';
import { useToast } from '@/hooks/toast-provider';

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
  const isFocused = useIsFocused();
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
      {/* Main actions share one position, so a double tap on "Add rule" would also press Save. */}
      {padded && isFocused && <DoubleTapGuard />}
    </View>
  );
}

const styles = StyleSheet.create({
  padded: { gap: SPACE.sm, paddingTop: SPACE.sm, paddingHorizontal: SPACE.lg, pointerEvents: 'box-none' },
});
