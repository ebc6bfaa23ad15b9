import { router } from 'expo-router';

/** Leaves the screen. One opened by a link has no history, so that goes home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
