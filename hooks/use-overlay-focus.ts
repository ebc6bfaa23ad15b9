import { useEffect, useRef, useState, type RefObject } from 'react';
import { AccessibilityInfo, Platform, TextInput, type View } from 'react-native';

/** Moves the focus to the returned view, unless a field in the overlay took it, and gives it back on closing. */
export function useOverlayFocus(shown: boolean): RefObject<View | null> {
  const target = useRef<View>(null);
  // Read while rendering, because the opener loses the focus as soon as its layer is inert.
  const [opener] = useState(() => (Platform.OS === 'web' ? document.activeElement : null));

  useEffect(() => {
    const view = target.current;
    if (!shown || !view) return;
    if (Platform.OS !== 'web') {
      if (!TextInput.State.currentlyFocusedInput()) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
      return;
    }
    if (view instanceof HTMLElement && !view.closest('[aria-modal]')?.contains(document.activeElement)) {
      view.focus({ preventScroll: true });
    }
  }, [shown]);

  useEffect(() => {
    return () => {
      if (opener && opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    };
  }, [opener]);

  return target;
}
