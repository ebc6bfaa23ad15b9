import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/colors';
import type { Waking } from '@/domain/waking/stage';
import { useTheme } from '@/hooks/theme-provider';
import { useToast } from '@/hooks/toast-provider';
import { useJustChanged } from '@/hooks/use-just-changed';
import { useWakingKey } from '@/hooks/use-waking';

/** Outlasts the second half of a double tap, and a tap that was aimed at the screen before. */
const STRAY_TAP_MS = 500;

type RequiredRoute = Waking['route'] | 'onboarding';

interface RouteKeeperProps {
  required: RequiredRoute | undefined;
  /** The stack, bottom first. */
  routes: readonly { name: string }[];
  children: ReactNode;
}

/** One move towards having `required` on top. An alarm leaves the screens beneath it as they are. */
function approach(required: RequiredRoute, stack: string[]): void {
  const shown = stack.find((name) => name === 'ringing' || name === 'mission');
  if (required === 'onboarding') router.dismissTo('/onboarding');
  else if (!shown) router.navigate(`/${required}`);
  else if (shown === stack.at(-1)) router.replace(`/${required}`);
  else router.dismissTo(`/${shown}`);
}

/** A "Saved" toast over a newly pushed editor would read as that editor's result, and cover its errors. */
function useDismissConfirmationOnPush(routeCount: number): void {
  const toast = useToast();
  const previousRouteCount = useRef(routeCount);
  useEffect(() => {
    if (routeCount > previousRouteCount.current) toast.dismissConfirmation();
    previousRouteCount.current = routeCount;
  }, [routeCount, toast]);
}

/** Brings the required route back on top however it was left, and lets nothing else be used meanwhile. */
export function RouteKeeper({ required, routes, children }: RouteKeeperProps): ReactElement {
  const { colors } = useTheme();
  const astray = required !== undefined && routes.at(-1)?.name !== required;
  const buttonsMoved = useJustChanged(useWakingKey(), STRAY_TAP_MS);
  const { surface } = required === 'onboarding' ? colors : COLORS.dark;
  useDismissConfirmationOnPush(routes.length);

  useEffect(() => {
    if (!astray) return;
    const stack = routes.map(({ name }) => name);
    // The router must first record the move away, or each browser Back would use up a screen of history.
    const timer = setTimeout(() => approach(required, stack));
    return () => clearTimeout(timer);
  }, [astray, required, routes]);

  return (
    <View style={styles.fill}>
      {children}
      {(astray || buttonsMoved) && (
        <View collapsable={false} style={[StyleSheet.absoluteFill, astray && { backgroundColor: surface }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
