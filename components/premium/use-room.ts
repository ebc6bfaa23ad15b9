import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

/** The screen's usable height, counted in points of normal-sized text. */
export function useRoom(): number {
  const { top, bottom } = useSafeAreaInsets();
  return (useSafeAreaFrame().height - top - bottom) / useWindowDimensions().fontScale;
}
