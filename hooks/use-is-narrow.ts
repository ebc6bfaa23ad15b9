import { useWindowDimensions } from 'react-native';

/** Whether the phone is one of the smallest, on which the calendar's type is a size down. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width < 360;
}
