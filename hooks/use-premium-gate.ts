import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import type { PremiumFeature } from '@/constants/premium-features';

import { useEngine } from './engine-provider';

/** Runs `action` at once for an owner. Anyone else sees Premium first, and it runs if they come back owning it. */
export function usePremiumGate(): (feature: PremiumFeature, action?: () => void) => void {
  const { store } = useEngine();
  const waiting = useRef<() => void>(undefined);

  useFocusEffect(
    useCallback(() => {
      const action = waiting.current;
      waiting.current = undefined;
      if (store.getState().entitlement.premium) action?.();
    }, [store]),
  );

  return useCallback(
    (feature, action) => {
      if (store.getState().entitlement.premium) return action?.();
      waiting.current = action;
      router.navigate({ pathname: '/premium', params: { feature } });
    },
    [store],
  );
}
