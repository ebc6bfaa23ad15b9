import { type ReactElement, type Ref, useRef, useState } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';

import { makeStyles } from '@/hooks/theme-provider';

/** Layout rounds to device pixels, so an overflow of up to this many points counts as none. */
const OVERFLOW_TOLERANCE = 1;

interface ScrollMetrics {
  offset: number;
  viewportHeight: number;
  contentHeight: number;
}

interface DividedScrollViewProps extends Omit<
  ScrollViewProps,
  'onScroll' | 'onLayout' | 'onContentSizeChange'
> {
  ref?: Ref<ScrollView>;
  hasTopDivider: boolean;
  hasBottomDivider: boolean;
}

/** A vertical ScrollView that draws a hairline at an edge while content is clipped there. */
export function DividedScrollView({
  hasTopDivider,
  hasBottomDivider,
  ...scrollViewProps
}: DividedScrollViewProps): ReactElement {
  const styles = useStyles();
  const metrics = useRef<ScrollMetrics>({ offset: 0, viewportHeight: Infinity, contentHeight: 0 });
  const [isTopClipped, setIsTopClipped] = useState(false);
  const [isBottomClipped, setIsBottomClipped] = useState(false);

  function updateMetrics(changes: Partial<ScrollMetrics>): void {
    metrics.current = { ...metrics.current, ...changes };
    const { offset, viewportHeight, contentHeight } = metrics.current;
    setIsTopClipped(offset > OVERFLOW_TOLERANCE);
    setIsBottomClipped(contentHeight - viewportHeight - Math.max(offset, 0) > OVERFLOW_TOLERANCE);
  }

  return (
    <>
      {hasTopDivider && isTopClipped && <View testID="top-divider" style={styles.divider} />}
      {/* `tabIndex` lets a keyboard scroll content that has no focusable control. */}
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        {...scrollViewProps}
        onScroll={({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.y })}
        onLayout={({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height })}
        onContentSizeChange={(_, contentHeight) => updateMetrics({ contentHeight })}
      />
      {hasBottomDivider && isBottomClipped && <View testID="bottom-divider" style={styles.divider} />}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  // The negative margin cancels the height, so showing a divider does not move its siblings.
  divider: {
    zIndex: 1,
    height: StyleSheet.hairlineWidth,
    marginBottom: -StyleSheet.hairlineWidth,
    backgroundColor: colors.outlineVariant,
  },
}));
