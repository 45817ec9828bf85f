import { useEffect, useId } from 'react';

import { useServices } from '@/context/services';

/** Keeps the calling screen out of the system's snapshots while it is mounted and `isEnabled`. */
export function useScreenProtection(isEnabled: boolean): void {
  const { deviceLock, logger } = useServices();
  const key = useId();

  useEffect(() => {
    if (!isEnabled) return;
    const setProtected = (isProtected: boolean) =>
      void deviceLock
        .setScreenProtected(key, isProtected)
        .catch((error: unknown) =>
          logger.logError(`Failed to set isProtected=${isProtected}`, error),
        );
    setProtected(true);
    return () => setProtected(false);
  }, [isEnabled, key, deviceLock, logger]);
}
