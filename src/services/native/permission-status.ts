import type { PermissionStatus } from '@/services/types';

interface PermissionResponse {
  status: string;
  granted: boolean;
  canAskAgain: boolean;
}

/** Android 13 reports `status: 'denied'` before the first prompt, so `canAskAgain` decides. */
export function toPermissionStatus(response: PermissionResponse): PermissionStatus {
  if (response.granted) return 'granted';
  if (!response.canAskAgain) return 'blocked';
  return response.status === 'undetermined' ? 'undetermined' : 'denied';
}
