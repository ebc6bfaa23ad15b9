import { Figtree_300Light } from '@expo-google-fonts/figtree/300Light';
import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { useFonts } from 'expo-font';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OverlayHost } from '@/components/ui/OverlayHost';
import { ThemedStatusBar } from '@/components/ui/ThemedStatusBar';
import { FONTS } from '@/constants/scales';
import { makeStyles, ThemeProvider, useTheme, type ThemeMode } from '@/hooks/theme-provider';
import { ToastProvider } from '@/hooks/toast-provider';

const FONT_FILES = {
  [FONTS.light]: Figtree_300Light,
  [FONTS.regular]: Figtree_400Regular,
  [FONTS.medium]: Figtree_500Medium,
  [FONTS.semibold]: Figtree_600SemiBold,
  [FONTS.bold]: Figtree_700Bold,
};

/** Everything the primitives need around them. Its children mount once the fonts have loaded. */
export function UiRoot({ mode, children }: { mode: ThemeMode; children: ReactNode }): ReactElement {
  const [loaded, error] = useFonts(FONT_FILES);
  // An alarm must still be answered if a font fails to load.
  const ready = loaded || error !== null;

  return (
    <ThemeProvider mode={mode}>
      <ToastProvider>
        <AppWindow>{ready && <OverlayHost>{children}</OverlayHost>}</AppWindow>
      </ToastProvider>
    </ThemeProvider>
  );
}

function AppWindow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    void setBackgroundColorAsync(colors.surface);
  }, [colors.surface]);

  return (
    <GestureHandlerRootView style={styles.window}>
      <ThemedStatusBar />
      {/* Neither iOS nor edge-to-edge Android resizes the window for the keyboard, so the whole app makes room here.
          The keyboard covers the home bar, so the space kept for that may slide under it. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

const useStyles = makeStyles((colors) => ({
  window: { flex: 1, backgroundColor: colors.surface },
  fill: { flex: 1 },
}));
