import { router, useIsFocused } from 'expo-router';
import {
  type ComponentProps,
  type ReactElement,
  type ReactNode,
  useCallback,
  useDeferredValue,
  useState,
} from 'react';
import {
  type LayoutChangeEvent,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { CELL_TEXT_SCALE } from '@/components/month/cell-look';
import { MonthGrid } from '@/components/month/MonthGrid';
import { WeekdayNames } from '@/components/month/WeekdayNames';
import { dayLink } from '@/components/navigation/links';
import { SPACE, TOUCH_TARGET } from '@/constants/scales';
import { monthOnPage, weeksOf } from '@/domain/calendar/month-layout';
import { useLocale, useOutlook } from '@/hooks/use-app-state';
import type { Pager } from '@/hooks/use-pager';
import type { LocalDate } from '@/types/fields';

const MAX_MONTH_HEIGHT = 624;
const MIN_TABLET_WIDTH = 600;
const TABLET_CELL_SCALE = 1.4;

/** The month on show, between the two that a swipe pulls in. */
export function MonthPager({ page, position, width, swiping, pan }: Pager): ReactElement {
  const { fontScale } = useWindowDimensions();
  const weeks = weeksOf(monthOnPage(page), useLocale().firstWeekday).length;
  const [cellScale, setCellScale] = useState(1);
  const minHeight = weeks * TOUCH_TARGET * cellScale * clamp(fontScale, 1, CELL_TEXT_SCALE);
  const maxHeight = MAX_MONTH_HEIGHT * cellScale;

  // Adjacent months are deferred until after the first paint or a change of `page`.
  const middle = useDeferredValue<number | null>(page, null);
  const pages = new Set(middle === null ? [page] : [middle - 1, middle, middle + 1, page]);

  const openDay = useCallback(
    (date: LocalDate) => {
      if (!swiping.get()) router.navigate(dayLink(date));
    },
    [swiping],
  );

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    width.set(layout.width);
    setCellScale(layout.width >= MIN_TABLET_WIDTH ? TABLET_CELL_SCALE : 1);
  }

  return (
    <>
      <View style={styles.margins}>
        <WeekdayNames />
      </View>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <View collapsable={false} onLayout={handleLayout} style={[styles.window, { minHeight, maxHeight }]}>
          {[...pages].map((each) => (
            <Page key={each} page={each} position={position} hidden={each !== page}>
              <PageGrid
                month={monthOnPage(each)}
                onShow={each === page}
                onPressDay={openDay}
                cellScale={cellScale}
              />
            </Page>
          ))}
        </View>
      </GestureDetector>
    </>
  );
}

/** A month that is off screen, or beneath another screen, re-renders in the background and never delays a save. */
function PageGrid(props: Omit<ComponentProps<typeof MonthGrid>, 'outlook'>): ReactElement {
  const outlook = useOutlook();
  const deferredOutlook = useDeferredValue(outlook);
  const isVisible = useIsFocused() && props.onShow;
  return <MonthGrid {...props} outlook={isVisible ? outlook : deferredOutlook} />;
}

interface PageProps {
  page: number;
  position: SharedValue<number>;
  hidden: boolean;
  children: ReactNode;
}

function Page({ page, position, hidden, children }: PageProps): ReactElement {
  const place = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(page - position.get()) * 100}%` }],
  }));
  return (
    <Animated.View aria-hidden={hidden} style={[styles.page, styles.margins, place]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  window: {
    flexGrow: 1,
    // A browser scrolls what is merely hidden, to show a cell that takes the focus while it slides in.
    overflow: Platform.select({ web: 'clip', default: 'hidden' }) as ViewStyle['overflow'],
  },
  // A phone moves a view without painting it again, but a browser has to be asked.
  page: { position: 'absolute', inset: 0, ...Platform.select({ web: { willChange: 'transform' } }) },
  margins: { paddingHorizontal: SPACE.sm },
});
