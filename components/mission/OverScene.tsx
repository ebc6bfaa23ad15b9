import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { DefaultTone } from '@/components/ui/Text';
import { COLORS } from '@/constants/colors';
import { ThemeProvider } from '@/hooks/theme-provider';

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

const styles = StyleSheet.create({ button: { backgroundColor: COLORS.light.onPrimary } });
