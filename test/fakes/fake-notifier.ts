import type { NotificationTarget, Notifier } from '@/services/types';

import { FakePermissionGate } from './fake-permission';

interface RecordedNotification {
  title: string;
  body: string;
  target: NotificationTarget;
}

/** Records notifications in memory. */
export class FakeNotifier extends FakePermissionGate implements Notifier {
  scheduled: (RecordedNotification & { id: string; itemId: string; date: Date })[] = [];
  delivered: RecordedNotification[] = [];
  private nextId = 1;
  private tapListeners = new Set<(target: NotificationTarget) => void>();
  private launchTap: NotificationTarget | null = null;

  async schedule(...[itemId, date, title, details]: Parameters<Notifier['schedule']>) {
    if (this.permission !== 'granted') return null;
    const id = `notification-${this.nextId++}`;
    this.scheduled.push({ id, itemId, date, title, ...details });
    return id;
  }

  async cancel(ids: string[]) {
    this.scheduled = this.scheduled.filter(({ id }) => !ids.includes(id));
  }

  async notifyNow(title: string, body: string, target: NotificationTarget) {
    if (this.permission === 'granted') this.delivered.push({ title, body, target });
  }

  async listScheduledIds() {
    return this.scheduled.map(({ id }) => id);
  }

  subscribeToTaps(listener: (target: NotificationTarget) => void) {
    this.tapListeners.add(listener);
    if (this.launchTap) listener(this.launchTap);
    this.launchTap = null;
    return () => void this.tapListeners.delete(listener);
  }

  /** Before the app subscribes, the tap is the one that launches it. */
  simulateTap(target: NotificationTarget) {
    if (this.tapListeners.size === 0) this.launchTap = target;
    this.tapListeners.forEach((listener) => listener(target));
  }
}
