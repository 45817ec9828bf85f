import { useConfirm } from '@/context/confirm';
import { useServices } from '@/context/services';
import type { PermissionStatus } from '@/services/types';

/**
 * Returns a function that asks for the camera where the system still allows it. The first request
 * follows a rationale, and declining that leaves the status `undetermined`.
 */
export function useCameraAccess(): () => Promise<PermissionStatus> {
  const { camera } = useServices();
  const confirm = useConfirm();
  return async () => {
    const status = await camera.getPermission();
    if (status === 'granted' || status === 'blocked') return status;
    if (status === 'denied') return camera.requestPermission();
    const isAccepted = await confirm({
      title: 'Use the camera?',
      message:
        'Coachmile photographs receipts, documents and cards. The photos stay on this phone.',
      confirmLabel: 'Continue',
      cancelLabel: 'Not now',
    });
    return isAccepted ? camera.requestPermission() : status;
  };
}
