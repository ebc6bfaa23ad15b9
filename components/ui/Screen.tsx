import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBar } from '@/components/ui/BottomBar';
import { CONTENT_COLUMN } from '@/components/ui/layout';
import { ScreenHeader, type ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import { SPACE } from '@/constants/scales';
import { makeStyles } from '@/hooks/theme-provider';

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** Stays above the body, under the standard header. Without a `title` it is the only header. */
  header?: ReactNode;
  /** The main action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  flushFooter?: boolean;
  /** Fills the screen behind everything, safe areas included. */
  backdrop?: ReactNode;
  /** Turn off for a body that brings its own list. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  contentStyle?: StyleProp<ViewStyle>;
}

export function Screen({
  children,
  header,
  footer,
  flushFooter,
  backdrop,
  scroll = true,
  scrollRef,
  contentStyle,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();

  return (
    <View role="main" style={styles.screen}>
      {backdrop ? <View style={styles.backdrop}>{backdrop}</View> : null}
      <View style={[styles.fill, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        <View style={CONTENT_COLUMN}>
          {headerProps.title ? <ScreenHeader {...headerProps} /> : null}
          {header}
        </View>
        {scroll ? (
          // It takes the focus so that a page of plain text can be scrolled by keyboard.
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            style={styles.fill}
            contentContainerStyle={[styles.body, styles.scrolling, contentStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.body, styles.fill, contentStyle]}>{children}</View>
        )}
        <BottomBar flush={flushFooter}>{footer}</BottomBar>
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  backdrop: { position: 'absolute', inset: 0 },
  fill: { flex: 1, outlineOffset: -2 },
  body: { ...CONTENT_COLUMN, gap: SPACE.sm, paddingHorizontal: SPACE.lg },
  scrolling: { flexGrow: 1, paddingBottom: SPACE.lg },
}));
