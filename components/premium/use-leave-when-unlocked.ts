import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { goBack } from '@/components/ui/go-back';
import { inOneLine, thanksMessage } from '@/domain/premium/store-messages';
import { useEngine, useEngineState } from '@/hooks/engine-provider';
import { useToast } from '@/hooks/toast-provider';
import { useIsPremium } from '@/hooks/use-app-state';
import { canTakeNews, type StoreRequests } from '@/hooks/use-store-requests';

/**
 * Goes back with a welcome when Premium opens, however it did. An alarm or a page on top is waited out, since going
 * back would close that instead. Returns whether the screen is on its way out.
 */
export function useLeaveWhenUnlocked({ inFlight, message }: StoreRequests): boolean {
  const { device, store } = useEngine();
  const toast = useToast();
  const premium = useIsPremium();
  const focused = useIsFocused();
  const undisturbed = useEngineState(canTakeNews);
  const [wasLocked, setWasLocked] = useState(!premium);
  if (!premium && !wasLocked) setWasLocked(true);

  const leave = useEffectEvent(() => {
    const welcome =
      message?.kind === 'success' ? message : thanksMessage(store.getState().entitlement, false);
    device.haptics.play('success');
    toast.show(inOneLine(welcome));
    goBack();
  });

  const unlocked = wasLocked && premium;
  const due = unlocked && focused && undisturbed && !inFlight;
  useEffect(() => {
    if (due) leave();
  }, [due]);
  return unlocked;
}
