import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { useTheme } from '@/hooks/theme-provider';

/** Keeps the status bar readable on the nearest theme. The one mounted last wins. */
export function ThemedStatusBar(): ReactElement {
  return <StatusBar style={useTheme().scheme === 'dark' ? 'light' : 'dark'} />;
}
