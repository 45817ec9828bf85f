import { deviceStore } from './device-store';

/** On a phone, permissions change in Settings, and the app then returns to the foreground. */
export function emulateForegroundOnPermissionChange() {
  deviceStore.subscribe((state, previousState) => {
    if (JSON.stringify(state.permissions) === JSON.stringify(previousState.permissions)) return;
    document.dispatchEvent(new Event('visibilitychange'));
  });
}
