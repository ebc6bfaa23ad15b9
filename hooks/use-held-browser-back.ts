import { router, useFocusEffect, usePathname } from 'expo-router';
import { useCallback } from 'react';
import { Platform } from 'react-native';

/** Puts the current history entry back once the browser has left it, before the router hears of the step. */
function turnIntoAppBack(): void {
  const { state } = history;
  const { href } = location;
  navigation.addEventListener(
    'currententrychange',
    () => {
      history.pushState(state, '', href);
      router.back();
    },
    { once: true },
  );
}

/**
 * The router answers a browser's Back by resetting its whole state, which no screen can hold up.
 * While `held`, Back goes the way of a phone's back button, which a screen can.
 */
export function useHeldBrowserBack(held: boolean): void {
  const pathname = usePathname();

  useFocusEffect(
    useCallback(() => {
      if (!held || Platform.OS !== 'web') return;

      function onNavigate({ navigationType, destination }: NavigateEvent): void {
        const backwards =
          navigationType === 'traverse' && destination.index < (navigation.currentEntry?.index ?? 0);
        // The browser also steps back when a screen above this one has closed.
        if (backwards && location.pathname === pathname) turnIntoAppBack();
      }

      const listening = new AbortController();
      const { signal } = listening;
      window.navigation?.addEventListener('navigate', onNavigate, { signal });
      // From a screen opened by a link, Back leaves the page, and only the browser can ask.
      window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
      return () => listening.abort();
    }, [held, pathname]),
  );
}
