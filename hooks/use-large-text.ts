import { useWindowDimensions } from 'react-native';

const LARGE_SCALE = 1.3;

/** Whether the phone's text is so large that decoration should make way for it. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_SCALE;
}
