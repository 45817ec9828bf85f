import type { PermissionGate, PermissionStatus } from '@/services/types';

export class FakePermissionGate implements PermissionGate {
  permission: PermissionStatus = 'granted';
  /** The status after the system prompt. */
  promptResult: PermissionStatus = 'granted';

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    const canPrompt = this.permission === 'undetermined' || this.permission === 'denied';
    if (canPrompt) this.permission = this.promptResult;
    return this.permission;
  }
}
