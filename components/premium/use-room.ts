import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

/** Heights in points of normal-sized text. */
const NEEDED = { allWords: 644, fullLayout: 730, fixedFooter: 440 };
const SCENE_HEIGHT = { min: 96, max: 220 };

interface Room {
  /** What the words leave over. */
  sceneHeight: number;
  /** Whether the benefits, the offers and the small print can all be in sight at once. */
  roomy: boolean;
  /** False where, as with very large text, a fixed footer would leave too little to scroll in. */
  fixedFooter: boolean;
}

export function useRoom(): Room {
  const { top, bottom } = useSafeAreaInsets();
  const height = (useSafeAreaFrame().height - top - bottom) / useWindowDimensions().fontScale;
  return {
    sceneHeight: Math.min(SCENE_HEIGHT.max, Math.max(SCENE_HEIGHT.min, height - NEEDED.allWords)),
    roomy: height >= NEEDED.fullLayout,
    fixedFooter: height >= NEEDED.fixedFooter,
  };
}
