import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Android's default double-tap timeout. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

/** Covers its parent for `DOUBLE_TAP_TIMEOUT_MS` after mounting, to absorb the second tap of a double tap. */
export function DoubleTapGuard(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return isActive ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
