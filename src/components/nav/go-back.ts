import { router } from 'expo-router';

/** Leaves the current screen. A screen that was opened by a link has no history, and goes to `/`. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
