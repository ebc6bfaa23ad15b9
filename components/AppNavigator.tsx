import { Stack } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';

import { useTheme } from '@/hooks/theme-provider';

export function AppNavigator(): ReactElement {
  const { colors } = useTheme();
  useEffect(hideSplash, []);

  return <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.surface } }} />;
}
