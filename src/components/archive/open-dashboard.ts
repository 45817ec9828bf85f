import { router } from 'expo-router';

/** Clears the stack, whose screens may show records that no longer exist. */
export function openDashboard() {
  if (router.canDismiss()) router.dismissAll();
  router.replace('/');
}
