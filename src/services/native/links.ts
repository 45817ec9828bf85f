import { openSettings, openURL } from 'expo-linking';

import type { Links } from '@/services/types';

export const links: Links = {
  // Rejects when no app handles `url`. `canOpenURL` is false for every undeclared scheme.
  openUrl: async (url) => void (await openURL(url)),
  openSystemSettings: openSettings,
};
