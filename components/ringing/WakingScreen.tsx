import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/ui/Screen';
import type { Scheme } from '@/constants/colors';
import { SPACE } from '@/constants/scales';
import { ThemeProvider } from '@/hooks/theme-provider';
import { useCloseRequest } from '@/hooks/use-close-request';
import { useLargeText } from '@/hooks/use-large-text';

const TALL_PHONE = 720;
/** From the top edge of a tall phone to the heading. */
const HEADROOM = 76;

interface WakingScreenProps {
  heading: ReactNode;
  footer: ReactNode;
  backdrop?: ReactNode;
  scheme?: Scheme;
  children?: ReactNode;
}

/** The frame of Ringing and Mission: dark in both themes, and deaf to Android's back button. */
export function WakingScreen({
  heading,
  scheme = 'dark',
  children,
  ...screen
}: WakingScreenProps): ReactElement {
  const isLargeText = useLargeText();
  const hasSpareHeight = useWindowDimensions().height >= TALL_PHONE && !isLargeText;
  const { top } = useSafeAreaInsets();
  useCloseRequest(() => {});

  return (
    <ThemeProvider mode={scheme}>
      <Screen
        {...screen}
        contentStyle={{ paddingTop: Math.max(SPACE.lg, hasSpareHeight ? HEADROOM - top : 0) }}
      >
        <View>{heading}</View>
        {children}
      </Screen>
    </ThemeProvider>
  );
}
