import type { ViewStyle } from 'react-native';

import { CONTENT_WIDTH, TOUCH_TARGET } from '@/constants/scales';

/** Full width on a phone; capped and centred on a tablet. */
export const CONTENT_COLUMN: ViewStyle = { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' };

/** On a narrow phone this row spreads into the margins, so that each of seven `flex: 1` children is a full target. */
export const ROW_OF_SEVEN: ViewStyle = {
  flexDirection: 'row',
  alignSelf: 'center',
  width: '100%',
  minWidth: 7 * TOUCH_TARGET,
};

/** A circle with its content centred. */
export function circle(size: number): ViewStyle {
  return {
    width: size,
    height: size,
    borderRadius: size / 2,
    alignItems: 'center',
    justifyContent: 'center',
  };
}
