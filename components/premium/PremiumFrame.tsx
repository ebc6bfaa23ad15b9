import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode, Ref } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRoom } from '@/components/premium/RoomProvider';
import { SunriseScene } from '@/components/scene/SunriseScene';
import { goBack } from '@/components/ui/go-back';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { COLORS } from '@/constants/colors';
import { SPACE } from '@/constants/scales';
import { ThemeProvider } from '@/hooks/theme-provider';
import { useIsPremium } from '@/hooks/use-app-state';

const DAWN = 0.62;

interface PremiumFrameProps {
  children: ReactNode;
  footer?: ReactNode;
  /** The small print, at the end of the page. */
  closing: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

/** The pup is still pulling for a free user, and the sun is up for an owner. */
export function PremiumFrame({ children, footer, closing, scrollRef }: PremiumFrameProps): ReactElement {
  const premium = useIsPremium();
  const focused = useIsFocused();
  const { top } = useSafeAreaInsets();
  const { sceneHeight, roomy, fixedFooter } = useRoom();
  // A Premium user has no purchase button by default to separate a fixed `closing` from the body text.
  const isClosingFixed = roomy && !premium;

  return (
    <Screen
      backdrop={
        <View style={{ height: top + sceneHeight }}>
          {focused && <StatusBar style={premium ? 'dark' : 'light'} />}
          <SunriseScene progress={premium ? 1 : DAWN} walking={!premium} still />
        </View>
      }
      header={
        <View style={[styles.header, { height: sceneHeight }]}>
          <ThemeProvider mode="dark">
            <IconButton icon={X} label="Close" onPress={goBack} style={styles.close} />
          </ThemeProvider>
        </View>
      }
      footer={
        isClosingFixed ? (
          <>
            {footer}
            {closing}
          </>
        ) : (
          fixedFooter && footer
        )
      }
      scrollRef={scrollRef}
      contentStyle={styles.content}
    >
      <Text heading={1} variant="title" weight="semibold" style={styles.title}>
        Sunfetch Premium
      </Text>
      {children}
      {!fixedFooter && footer}
      {!isClosingFixed && <View style={styles.closing}>{closing}</View>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-end', padding: SPACE.md },
  close: { backgroundColor: COLORS.light.scrim },
  content: { paddingTop: SPACE.md, paddingBottom: SPACE.xs },
  closing: { marginTop: 'auto', paddingVertical: SPACE.sm },
  title: { marginHorizontal: SPACE.xs },
});
