import type { PermissionGate } from '@/services/types';

import type { PermissionName } from '../device/device-state';
import { deviceStore, setPermission } from '../device/device-store';
import { showPrompt } from '../system-ui/prompt-store';

export function createPermissionGate(name: PermissionName, promptTitle: string): PermissionGate {
  const getPermission = async () => deviceStore.getState().permissions[name];

  async function requestPermission() {
    const status = await getPermission();
    if (status === 'granted' || status === 'blocked') return status;

    const { permissionPolicy } = deviceStore.getState();
    const isAccepted =
      permissionPolicy === 'ask'
        ? await showPrompt({ title: promptTitle, acceptLabel: 'Allow', rejectLabel: 'Don’t allow' })
        : permissionPolicy === 'accept';
    // As on Android, the second refusal is permanent.
    const refusedStatus = status === 'denied' ? 'blocked' : 'denied';
    setPermission(name, isAccepted ? 'granted' : refusedStatus);
    return getPermission();
  }

  return { getPermission, requestPermission };
}
