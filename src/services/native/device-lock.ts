import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { DeviceLock } from '@/services/types';

export const deviceLock: DeviceLock = {
  requestUnlock: async (promptMessage) => {
    // `authenticateAsync` always fails without a screen lock. `isEnrolledAsync` cannot detect that
    // case, because it is also false on a phone that has a passcode and no biometrics.
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return true;
    const { success } = await authenticateAsync({ promptMessage });
    return success;
  },
};
