import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode, Ref } from 'react';
import { type ScrollView, type StyleProp, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Action } from '@/components/ui/action';
import { AddButton } from '@/components/ui/AddButton';
import { BottomBar } from '@/components/ui/BottomBar';
import { DividedScrollView } from '@/components/ui/DividedScrollView';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { CONTENT_COLUMN } from '@/components/ui/layout';
import { ScreenHeader, type ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import { ThemedStatusBar } from '@/components/ui/ThemedStatusBar';
import { CONTENT_WIDTH, SPACE } from '@/constants/scales';
import { makeStyles } from '@/hooks/theme-provider';

/** Lets the last item scroll clear of the add button. */
const ADD_CLEARANCE = 96;

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** Stays above the body, under the standard header. Without a `title` it is the only header. */
  header?: ReactNode;
  /** The main action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  flushFooter?: boolean;
  /** A round add button that floats over the body, in place of a footer. */
  add?: Action;
  /** Fills the screen behind everything, safe areas included. */
  backdrop?: ReactNode;
  /** Turn off for a body that brings its own list. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Applies to the header and the body. */
  maxWidth?: number;
  contentStyle?: StyleProp<ViewStyle>;
}

export function Screen({
  children,
  header,
  footer,
  flushFooter,
  add,
  backdrop,
  scroll = true,
  scrollRef,
  maxWidth = CONTENT_WIDTH,
  contentStyle,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const focused = useIsFocused();

  return (
    <View role="main" style={styles.screen}>
      {focused && <ThemedStatusBar />}
      {backdrop ? <View style={styles.backdrop}>{backdrop}</View> : null}
      <View style={[styles.fill, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        <View style={[CONTENT_COLUMN, { maxWidth }]}>
          {headerProps.title ? <ScreenHeader {...headerProps} /> : null}
          {header}
          {/* Back and Close share one position, so a double tap would pop two screens. */}
          {headerProps.title && focused ? <DoubleTapGuard /> : null}
        </View>
        {scroll ? (
          <DividedScrollView
            ref={scrollRef}
            hasTopDivider={!backdrop}
            hasBottomDivider={Boolean(footer) && !flushFooter}
            style={styles.fill}
            contentContainerStyle={[
              styles.body,
              styles.scrolling,
              { maxWidth },
              add && { paddingBottom: bottom + ADD_CLEARANCE },
              contentStyle,
            ]}
          >
            {children}
          </DividedScrollView>
        ) : (
          <View style={[styles.body, styles.fill, { maxWidth }, contentStyle]}>{children}</View>
        )}
        <View style={add && styles.floating}>
          <BottomBar flush={flushFooter}>{add ? <AddButton {...add} /> : footer}</BottomBar>
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  backdrop: { position: 'absolute', inset: 0 },
  floating: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  fill: { flex: 1, outlineOffset: -2 },
  body: { ...CONTENT_COLUMN, gap: SPACE.sm, paddingHorizontal: SPACE.lg },
  scrolling: { flexGrow: 1, paddingBottom: SPACE.lg },
}));
