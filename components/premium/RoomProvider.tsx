import { createContext, type ReactElement, type ReactNode, use, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Heights in points of normal-sized text. */
const NEEDED = { allWords: 644, fullLayout: 736, fixedFooter: 440 };
const SCENE_HEIGHT = { min: 96, max: 440 };

interface Room {
  /** What the words leave over. */
  sceneHeight: number;
  /** Whether the benefits, the offers and the small print can all be in sight at once. */
  roomy: boolean;
  /** False where, as with very large text, a fixed footer would leave too little to scroll in. */
  fixedFooter: boolean;
}

const ScreenHeight = createContext(0);

/** Measures the screen, which need not fill the window. */
export function RoomProvider({ children }: { children: ReactNode }): ReactElement {
  const [height, setHeight] = useState(useWindowDimensions().height);

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A covered screen has no size in a browser.
    if (layout.height > 0) setHeight(layout.height);
  }

  return (
    <View onLayout={measure} style={StyleSheet.absoluteFill}>
      <ScreenHeight value={height}>{children}</ScreenHeight>
    </View>
  );
}

export function useRoom(): Room {
  const { top, bottom } = useSafeAreaInsets();
  const height = (use(ScreenHeight) - top - bottom) / useWindowDimensions().fontScale;
  return {
    sceneHeight: clamp(height - NEEDED.allWords, SCENE_HEIGHT.min, SCENE_HEIGHT.max),
    roomy: height >= NEEDED.fullLayout,
    fixedFooter: height >= NEEDED.fixedFooter,
  };
}
