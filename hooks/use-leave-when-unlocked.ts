import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { inOneLine, thanksMessage } from '@/domain/premium/store-messages';
import { useEngine, useEngineState } from '@/hooks/engine-provider';
import { useToast } from '@/hooks/toast-provider';
import { canTakeNews, type StoreRequests } from '@/hooks/use-store-requests';
import type { Entitlement } from '@/types/entitlement';

/**
 * Goes back with a welcome when Premium opens, however it did. An alarm or a page on top is waited out, since going
 * back would close that instead. While the screen is on its way out, returns the entitlement from before.
 */
export function useLeaveWhenUnlocked(
  { inFlight, message }: StoreRequests,
  goBack: () => void,
): Entitlement | null {
  const { device } = useEngine();
  const toast = useToast();
  const entitlement = useEngineState((state) => state.entitlement);
  const focused = useIsFocused();
  const undisturbed = useEngineState(canTakeNews);
  const [locked, setLocked] = useState<Entitlement | null>(null);
  if (!entitlement.premium && locked?.lastVerified !== entitlement.lastVerified) setLocked(entitlement);

  const leave = useEffectEvent(() => {
    const welcome = message?.kind === 'success' ? message : thanksMessage(entitlement, false);
    device.haptics.play('success');
    toast.show(inOneLine(welcome));
    goBack();
  });

  const unlocked = locked !== null && entitlement.premium;
  const due = unlocked && focused && undisturbed && !inFlight;
  useEffect(() => {
    if (due) leave();
  }, [due]);
  return unlocked ? locked : null;
}
