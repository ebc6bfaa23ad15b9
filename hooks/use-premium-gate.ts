import { router, useNavigationContainerRef } from 'expo-router';
import type { Route } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';

import type { PremiumFeature } from '@/constants/premium-features';
import { useEngine } from '@/hooks/engine-provider';

/** Calls back once, when the screen now on show has been left and is on show again. Returns the way to stop. */
function onReturn(
  navigation: ReturnType<typeof useNavigationContainerRef>,
  callback: () => void,
): () => void {
  const onShow = (): Route<string> | undefined => navigation.getCurrentRoute();
  const origin = onShow()?.key;
  let left = false;
  const stop = navigation.addListener('state', () => {
    if (onShow()?.key !== origin) {
      left = true;
    } else if (left) {
      stop();
      callback();
    }
  });
  return stop;
}

/** Runs `action` at once for an owner. Anyone else sees Premium first, and it runs if they come back owning it. */
export function usePremiumGate(): (feature: PremiumFeature, action?: () => void) => void {
  const { store } = useEngine();
  const navigation = useNavigationContainerRef();
  const stopWaiting = useRef<() => void>(undefined);

  return useCallback(
    (feature, action) => {
      const owns = (): boolean => store.getState().entitlement.premium;
      if (owns()) return action?.();
      // The wait outlives the locked control, which may be gone once its sheet closes or its lock opens.
      stopWaiting.current?.();
      stopWaiting.current = onReturn(navigation, () => owns() && action?.());
      router.navigate({ pathname: '/premium', params: { feature } });
    },
    [navigation, store],
  );
}
