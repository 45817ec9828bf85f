import { router } from 'expo-router';

/** Shows the Service tab. Screens above the tabs close first, so the tabs are never stacked twice. */
export function openServiceList(): void {
  if (router.canDismiss()) router.dismissTo('/service');
  else router.navigate('/service');
}
