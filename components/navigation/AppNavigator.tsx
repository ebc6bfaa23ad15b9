import { Stack } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { RouteKeeper } from '@/components/navigation/RouteKeeper';
import { COLORS } from '@/constants/colors';
import { useEngineState } from '@/hooks/engine-provider';
import { useTheme } from '@/hooks/theme-provider';
import { useWakingRoute, useWakingTakeover } from '@/hooks/use-waking';

// A transition would show the screen beneath, also over the lock screen.
const WAKING_OPTIONS = {
  animation: 'none',
  gestureEnabled: false,
  contentStyle: { backgroundColor: COLORS.dark.surface },
} as const;

export function AppNavigator(): ReactElement {
  const { colors } = useTheme();
  const reducedMotion = useReducedMotion();
  const wakingRoute = useWakingRoute();
  // Settings that cannot be read say nothing of Onboarding, and the Calendar explains the fault.
  const onboarded = useEngineState(
    ({ data, unreadable }) => data.settings.onboarded || unreadable.includes('settings'),
  );
  const required = wakingRoute ?? (onboarded ? undefined : 'onboarding');
  useWakingTakeover();
  useEffect(hideSplash, []);

  return (
    <Stack
      screenOptions={{
        headerShown: false,
        // From iOS 26 a swipe anywhere goes back, which would take over drags on the dial and the sliders.
        fullScreenGestureEnabled: false,
        animation: reducedMotion ? 'fade' : 'default',
        contentStyle: { backgroundColor: colors.surface },
      }}
      layout={({ state, children }) => (
        <RouteKeeper required={required} routes={state.routes}>
          {children}
        </RouteKeeper>
      )}
    >
      <Stack.Protected guard={onboarded}>
        <Stack.Screen name="index" />
      </Stack.Protected>
      <Stack.Protected guard={!onboarded}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
      {/* Closing this guard takes the screens off the stack, which uncovers where the user was. */}
      <Stack.Protected guard={wakingRoute !== undefined}>
        <Stack.Screen name="ringing" options={WAKING_OPTIONS} />
        <Stack.Screen name="mission" options={WAKING_OPTIONS} />
      </Stack.Protected>
      <Stack.Screen name="premium" options={{ animation: reducedMotion ? 'fade' : 'slide_from_bottom' }} />
    </Stack>
  );
}
