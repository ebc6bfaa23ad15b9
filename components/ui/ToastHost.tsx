import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { CONTENT_COLUMN } from '@/components/ui/layout';
import { useRise } from '@/components/ui/motion';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/scales';
import { makeStyles } from '@/hooks/theme-provider';
import { useToast } from '@/hooks/toast-provider';
import { useAnnouncement } from '@/hooks/use-announcement';

const SHOWN_MS = { least: 4000, perCharacter: 70 };

/** Shows the toast above the screen's bottom bar. Where it cannot tell what is at the bottom, it uses the top. */
export function ToastHost({ overOverlay }: { overOverlay: boolean }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const rise = useRise();
  const { store, dismiss } = useToast();
  const { toast, bottomBar } = useStore(store);
  const place =
    bottomBar && !overOverlay ? { bottom: bottomBar.height + SPACE.sm } : { top: insets.top + SPACE.sm };
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(dismiss, Math.max(SHOWN_MS.least, toast.message.length * SHOWN_MS.perCharacter));
    return () => clearTimeout(timer);
  }, [toast, dismiss]);

  return (
    <View role="status" aria-live="polite" collapsable={false} style={[styles.region, place]}>
      {toast && (
        <Animated.View key={toast.message} testID="toast" style={[styles.toast, rise]}>
          <Text variant="detail" weight="medium" tone="onInverseSurface">
            {toast.message}
          </Text>
        </Animated.View>
      )}
    </View>
  );
}

// A toast takes no touches, so it never blocks what is under it.
const useStyles = makeStyles((colors) => ({
  region: { position: 'absolute', left: SPACE.lg, right: SPACE.lg, pointerEvents: 'none' },
  toast: {
    ...CONTENT_COLUMN,
    paddingVertical: SPACE.inset,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.md,
    backgroundColor: colors.inverseSurface,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.2)',
  },
}));
