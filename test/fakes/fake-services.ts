import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { useEffect } from 'react';

import type { CalendarDate } from '@/lib/dates/calendar-date';
import type { DatePickerProps, FlagStore, PickedFile, Services } from '@/services/types';

import { FakeCamera } from './fake-camera';
import { createFakeImageEncoder, createFakeTextRecognizer } from './fake-images';
import { FakeNotifier } from './fake-notifier';
import { createNodeCryptography } from './node-crypto';
import { createNodeDatabaseDriver, createNodeFileStorage } from './node-storage';

export type FakeServices = ReturnType<typeof createFakeServices>;

function createMemoryFlagStore(): FlagStore {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
  };
}

/**
 * A phone whose storage is `rootDirectory` and whose clock starts at noon on 2027-01-10. Tests
 * script it and read what it recorded through `device`.
 */
export function createFakeServices(rootDirectory: string) {
  const files = createNodeFileStorage(rootDirectory);
  const device = {
    rootDirectory,
    now: new Date(2027, 0, 10, 12),
    isUnlockAccepted: true,
    /** The results of successive pickers. An exhausted queue is a cancelled picker. */
    photoPickerResults: [] as (PickedFile[] | 'denied')[],
    filePickerResults: [] as PickedFile[][],
    datePickerResults: [] as CalendarDate[],
    screenProtectionKeys: new Set<string>(),
    unlockPrompts: [] as string[],
    sharedFiles: [] as { path: string; mime: string }[],
    viewedFiles: [] as { path: string; mime: string }[],
    printedHtml: [] as string[],
    openedUrls: [] as string[],
    playedHaptics: [] as string[],
    loggedErrors: [] as { message: string; error: unknown }[],
    /** Writes a file as the camera or a picker would, and returns its URI. */
    writeTemporaryFile(contents: Uint8Array | string) {
      const filePath = path.join(rootDirectory, 'cache', randomUUID());
      fs.mkdirSync(path.dirname(filePath), { recursive: true });
      fs.writeFileSync(filePath, contents);
      return pathToFileURL(filePath).href;
    },
  };

  function FakeDatePicker({ onConfirm, onCancel }: DatePickerProps) {
    useEffect(() => {
      const date = device.datePickerResults.shift();
      if (date) onConfirm(date);
      else onCancel();
    }, [onConfirm, onCancel]);
    return null;
  }

  const services = {
    database: createNodeDatabaseDriver(rootDirectory),
    files,
    flags: createMemoryFlagStore(),
    notifier: new FakeNotifier(),
    textRecognizer: createFakeTextRecognizer(),
    camera: new FakeCamera(),
    pickers: {
      pickPhotos: async () => device.photoPickerResults.shift() ?? [],
      pickFiles: async () => device.filePickerResults.shift() ?? [],
    },
    imageEncoder: createFakeImageEncoder(device.writeTemporaryFile),
    sharing: {
      shareFile: async (path, mime) => void device.sharedFiles.push({ path, mime }),
      viewFile: async (path, mime) => void device.viewedFiles.push({ path, mime }),
    },
    printer: {
      printToPdf: async (html, path) => {
        device.printedHtml.push(html);
        await files.writeBytes(path, Buffer.from('%PDF-1.7'));
      },
    },
    DatePicker: FakeDatePicker,
    deviceLock: {
      setScreenProtected: async (key, isProtected) => {
        if (isProtected) device.screenProtectionKeys.add(key);
        else device.screenProtectionKeys.delete(key);
      },
      requestUnlock: async (promptMessage) => {
        device.unlockPrompts.push(promptMessage);
        return device.isUnlockAccepted;
      },
    },
    crypto: createNodeCryptography(),
    haptics: {
      playSelection: () => void device.playedHaptics.push('selection'),
      playSuccess: () => void device.playedHaptics.push('success'),
    },
    links: {
      openUrl: async (url) => void device.openedUrls.push(url),
      openSystemSettings: async () => void device.openedUrls.push('app-settings:'),
    },
    clock: { getNow: () => device.now },
    logger: { logError: (message, error) => void device.loggedErrors.push({ message, error }) },
    splashScreen: { hide: () => undefined },
    region: { locale: 'en-US', countryCode: 'US', currency: 'USD' },
    appVersion: '1.0.0',
  } satisfies Services;

  return { ...services, device };
}
