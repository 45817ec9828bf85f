import { router, type Href } from 'expo-router';

/** Closes a record's form and the detail screen under it. Without history, it opens `listHref`. */
export function leaveDeletedRecord(listHref: Href) {
  if (router.canGoBack()) router.dismiss(2);
  else router.replace(listHref);
}
