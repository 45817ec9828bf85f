import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { PermissionStatus } from '@/services/types';

import {
  DEVICE_STORAGE_KEY,
  INITIAL_DEVICE_STATE,
  type DeviceState,
  type PermissionName,
} from './device-state';

export const deviceStore = create<DeviceState>()(
  persist(() => INITIAL_DEVICE_STATE, {
    name: DEVICE_STORAGE_KEY,
    partialize: ({ cameraPhotos, ...persistentState }) => persistentState,
  }),
);

// The toolbar and the app are separate windows that share this store through localStorage.
window.addEventListener('storage', ({ key }) => {
  if (key === DEVICE_STORAGE_KEY) void deviceStore.persist.rehydrate();
});

export function setPermission(name: PermissionName, status: PermissionStatus) {
  deviceStore.setState(({ permissions }) => ({ permissions: { ...permissions, [name]: status } }));
}

export function getNow(): Date {
  return new Date(Date.now() + deviceStore.getState().clockOffsetMs);
}
