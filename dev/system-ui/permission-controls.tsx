import { useStore } from 'zustand';

import type { PermissionStatus } from '@/services/types';

import type { PermissionName } from '../device/device-state';
import { deviceStore, setPermission } from '../device/device-store';

const PERMISSIONS: { name: PermissionName; label: string }[] = [
  { name: 'notifications', label: 'Notifications' },
  { name: 'camera', label: 'Camera' },
  { name: 'photos', label: 'Photos' },
];

export function PermissionControls() {
  const permissions = useStore(deviceStore, (state) => state.permissions);
  return PERMISSIONS.map(({ name, label }) => (
    <label key={name} className="setting-row">
      {label}
      <select
        value={permissions[name]}
        onChange={(event) => setPermission(name, event.target.value as PermissionStatus)}
      >
        <option value="undetermined">Not asked</option>
        <option value="granted">Allowed</option>
        <option value="denied">Denied</option>
        <option value="blocked">Blocked</option>
      </select>
    </label>
  ));
}
