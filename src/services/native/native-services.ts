import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import * as SplashScreen from 'expo-splash-screen';
import { Platform } from 'react-native';

import type { Services } from '@/services/types';

import { cryptography } from './cryptography';
import { DatePickerDialog } from './date-picker/date-picker-dialog';
import { DatePickerSheet } from './date-picker/date-picker-sheet';
import { deviceLock } from './device-lock';
import { haptics } from './haptics';
import { links } from './links';
import { camera } from './media/camera';
import { imageEncoder } from './media/image-encoder';
import { pickers } from './media/pickers';
import { textRecognizer } from './media/text-recognizer';
import { createNotifier } from './notifier';
import { printer } from './printer';
import { getRegion } from './region';
import { sharing } from './sharing';
import { databaseDriver } from './storage/database-driver';
import { fileStorage } from './storage/file-storage';

/** Call it once, before the first render. The splash screen then stays until `splashScreen.hide`. */
export function createNativeServices(): Services {
  void SplashScreen.preventAutoHideAsync();

  return {
    database: databaseDriver,
    files: fileStorage,
    flags: AsyncStorage,
    notifier: createNotifier(),
    textRecognizer,
    camera,
    pickers,
    imageEncoder,
    sharing,
    printer,
    DatePicker: Platform.OS === 'ios' ? DatePickerSheet : DatePickerDialog,
    deviceLock,
    crypto: cryptography,
    haptics,
    links,
    clock: { getNow: () => new Date() },
    logger: { logError: (message, error) => console.error(message, error) },
    splashScreen: { hide: SplashScreen.hide },
    region: getRegion(),
    appVersion: Constants.expoConfig?.version ?? '',
  };
}
