import type { DeviceLock, Links, Region, Services } from '@/services/types';

import { version } from '../../package.json';
import { deviceStore, getNow } from '../device/device-store';
import { DatePicker } from '../system-ui/date-picker';
import { PermissionControls } from '../system-ui/permission-controls';
import { showPrompt } from '../system-ui/prompt-store';
import { camera } from './camera';
import { cryptography } from './cryptography';
import { database } from './database';
import { files } from './files';
import { flags } from './flags';
import { imageEncoder } from './image-encoder';
import { notifier } from './notifier';
import { pickers } from './pickers';
import { printer, sharing } from './sharing';
import { textRecognizer } from './text-recognizer';

/** Browsers do not report the region's currency. */
const CURRENCIES_BY_COUNTRY: Record<string, string> = {
  AU: 'AUD',
  CA: 'CAD',
  DE: 'EUR',
  FR: 'EUR',
  GB: 'GBP',
  NZ: 'NZD',
  US: 'USD',
};

function getRegion(): Region {
  const { locale } = new Intl.NumberFormat().resolvedOptions();
  const countryCode = new Intl.Locale(locale).maximize().region ?? null;
  return { locale, countryCode, currency: CURRENCIES_BY_COUNTRY[countryCode ?? ''] ?? null };
}

const deviceLock: DeviceLock = {
  // A browser has no app switcher snapshot.
  setScreenProtected: async () => undefined,
  async requestUnlock(promptMessage) {
    const { unlockPolicy } = deviceStore.getState();
    if (unlockPolicy !== 'ask') return unlockPolicy === 'accept';
    return showPrompt({
      title: promptMessage,
      content: <p>A phone asks for a face, a fingerprint or the passcode here.</p>,
      acceptLabel: 'Unlock',
      rejectLabel: 'Cancel',
    });
  },
};

const links: Links = {
  async openUrl(url) {
    deviceStore.setState(({ openedUrls }) => ({ openedUrls: [...openedUrls, url] }));
  },
  async openSystemSettings() {
    void showPrompt({
      title: 'Phone settings',
      content: <PermissionControls />,
      acceptLabel: 'Done',
    });
  },
};

export const browserServices: Services = {
  database,
  files,
  flags,
  notifier,
  textRecognizer,
  camera,
  pickers,
  imageEncoder,
  sharing,
  printer,
  DatePicker,
  deviceLock,
  crypto: cryptography,
  haptics: { playSelection: () => undefined, playSuccess: () => undefined },
  links,
  clock: { getNow },
  logger: { logError: (message, error) => console.error(message, error) },
  splashScreen: { hide: () => document.documentElement.setAttribute('data-launched', '') },
  region: getRegion(),
  appVersion: version,
};
