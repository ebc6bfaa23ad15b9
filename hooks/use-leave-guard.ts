import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import { useHeldBrowserBack } from '@/hooks/use-held-browser-back';

interface LeaveQuestion {
  asking: boolean;
  leave: () => void;
  stay: () => void;
}

/** Holds any way of leaving the screen, while `guarded`, until the user has answered. */
export function useLeaveGuard(guarded: boolean): LeaveQuestion {
  const navigation = useNavigation();
  const [held, setHeld] = useState<Parameters<typeof navigation.dispatch> | null>(null);
  usePreventRemove(guarded, ({ data }) => setHeld([data.action]));
  useHeldBrowserBack(guarded);

  return {
    asking: held !== null,
    stay: () => setHeld(null),
    leave: () => {
      setHeld(null);
      if (held) navigation.dispatch(...held);
    },
  };
}
