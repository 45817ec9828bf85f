import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { DeviceLock } from '@/services/types';

export const deviceLock: DeviceLock = {
  requestUnlock: async (promptMessage) => {
    // `authenticateAsync` always fails without a screen lock. `isEnrolledAsync` cannot detect that
    // case, because it is also false on a phone that has a passcode and no biometrics.
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return true;
    const { success } = await authenticateAsync({ promptMessage });
    return success;
  },
  setScreenProtected: async (key, isProtected) => {
    // Android takes its app switcher snapshot before the app can redraw. iOS reports `inactive`
    // first, and the screen conceals itself.
    if (Platform.OS !== 'android') return;
    await (isProtected ? preventScreenCaptureAsync(key) : allowScreenCaptureAsync(key));
  },
};
