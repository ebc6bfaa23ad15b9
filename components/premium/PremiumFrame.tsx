import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRoom } from '@/components/premium/use-room';
import { SunriseScene } from '@/components/scene/SunriseScene';
import { goBack } from '@/components/ui/go-back';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { COLORS } from '@/constants/colors';
import { SPACE } from '@/constants/scales';
import { ThemeProvider } from '@/hooks/theme-provider';
import { useIsPremium } from '@/hooks/use-app-state';

/** The picture gets the height that the offers and their words leave over. */
const WORDS_HEIGHT = 664;
const SCENE_HEIGHT = { min: 96, max: 220 };
/** With less room than this, as with very large text, a fixed footer would leave too little to scroll in. */
const ROOM_FOR_FOOTER = 440;
const DAWN = 0.62;

interface PremiumFrameProps {
  children: ReactNode;
  footer?: ReactNode;
  /** The small print, at the end of the page. */
  closing: ReactNode;
}

/** The pup is still pulling for a free user, and the sun is up for an owner. */
export function PremiumFrame({ children, footer, closing }: PremiumFrameProps): ReactElement {
  const premium = useIsPremium();
  const focused = useIsFocused();
  const { top } = useSafeAreaInsets();
  const room = useRoom();
  const height = Math.min(SCENE_HEIGHT.max, Math.max(SCENE_HEIGHT.min, room - WORDS_HEIGHT));
  const fixedFooter = room >= ROOM_FOR_FOOTER;

  return (
    <Screen
      backdrop={
        <View style={{ height: top + height }}>
          {focused && <StatusBar style={premium ? 'dark' : 'light'} />}
          <SunriseScene progress={premium ? 1 : DAWN} walking={!premium} still />
        </View>
      }
      header={
        <View style={[styles.header, { height }]}>
          <ThemeProvider mode="dark">
            <IconButton icon={X} label="Close" onPress={goBack} style={styles.close} />
          </ThemeProvider>
        </View>
      }
      footer={fixedFooter && footer}
      contentStyle={styles.content}
    >
      <Text heading={1} variant="title" weight="semibold" style={styles.title}>
        Sunfetch Premium
      </Text>
      {children}
      {!fixedFooter && footer}
      <View style={styles.closing}>{closing}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-end', padding: SPACE.md },
  close: { backgroundColor: COLORS.light.scrim },
  content: { paddingTop: SPACE.md, paddingBottom: 0 },
  title: { marginHorizontal: SPACE.xs },
  closing: { marginTop: 'auto' },
});
