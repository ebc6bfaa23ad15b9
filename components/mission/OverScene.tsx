import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { DefaultTone } from '@/components/ui/Text';
import { COLORS } from '@/constants/colors';
import { ThemeProvider } from '@/hooks/theme-provider';
import { useLargeText } from '@/hooks/use-large-text';

/** Makes text and icons pure white, which alone is readable on every sky before the morning. */
export function OverScene({ children }: { children: ReactNode }): ReactElement {
  return (
    <ThemeProvider mode="light">
      <DefaultTone value="onPrimary">{children}</DefaultTone>
    </ThemeProvider>
  );
}

/** A white button, which stands out on the ground by night and by day. */
export function SceneButton(props: ComponentProps<typeof Button>): ReactElement {
  return (
    <OverScene>
      <Button {...props} variant="tonal" style={styles.button} />
    </OverScene>
  );
}

/** Large white text reaches over the sun and the pup, so the scene is dimmed behind it. */
export function SceneVeil(): ReactElement | null {
  return useLargeText() ? <View style={styles.veil} /> : null;
}

const styles = StyleSheet.create({
  button: { backgroundColor: COLORS.light.onPrimary },
  veil: { position: 'absolute', inset: 0, opacity: 0.58, backgroundColor: COLORS.dark.surface },
});
