import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While there is something to close, Escape and Android's back button close it and do nothing else. */
export function useCloseRequest(onClose: (() => void) | undefined): void {
  const listening = onClose !== undefined;
  const close = useEffectEvent(() => onClose?.());

  useEffect(() => {
    if (!listening) return;
    if (Platform.OS === 'web') {
      const onKeyDown = (event: KeyboardEvent): void => {
        if (event.key === 'Escape' && !event.repeat) close();
      };
      // Captured, because a text field stops its key events from bubbling.
      document.addEventListener('keydown', onKeyDown, true);
      return () => document.removeEventListener('keydown', onKeyDown, true);
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => subscription.remove();
  }, [listening]);
}
