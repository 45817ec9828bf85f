import type { Notifier } from '@/services/types';

import type { RecordedNotification } from '../device/device-state';
import { deviceStore, getNow } from '../device/device-store';
import { createPermissionGate } from './permissions';

const DELIVERY_INTERVAL_MS = 1000;

const isPermitted = () => deviceStore.getState().permissions.notifications === 'granted';

async function cancelNotifications(ids: string[]) {
  deviceStore.setState((state) => ({
    scheduledNotifications: state.scheduledNotifications.filter(({ id }) => !ids.includes(id)),
  }));
}

function deliverNotification(notification: RecordedNotification) {
  if (!isPermitted()) return;
  deviceStore.setState((state) => ({
    deliveredNotifications: [...state.deliveredNotifications, notification],
  }));
}

export function startNotificationDelivery() {
  setInterval(() => {
    for (const notification of deviceStore.getState().scheduledNotifications) {
      if (new Date(notification.date) > getNow()) continue;
      void cancelNotifications([notification.id]);
      deliverNotification(notification);
    }
  }, DELIVERY_INTERVAL_MS);
}

export const notifier: Notifier = {
  ...createPermissionGate('notifications', 'Allow Coachmile to send you notifications?'),
  async schedule(_itemId, date, title, details) {
    if (!isPermitted() || date <= getNow()) return null;
    const notification = { id: crypto.randomUUID(), date: date.toISOString(), title, ...details };
    deviceStore.setState((state) => ({
      scheduledNotifications: [...state.scheduledNotifications, notification],
    }));
    return notification.id;
  },
  cancel: cancelNotifications,
  notifyNow: async (title, body, target) =>
    deliverNotification({
      id: crypto.randomUUID(),
      date: getNow().toISOString(),
      title,
      body,
      target,
    }),
  listScheduledIds: async () => deviceStore.getState().scheduledNotifications.map(({ id }) => id),
  subscribeToTaps(listener) {
    function deliverPendingTap() {
      const { pendingTap } = deviceStore.getState();
      if (!pendingTap) return;
      deviceStore.setState({ pendingTap: null });
      listener(pendingTap);
    }
    deliverPendingTap();
    return deviceStore.subscribe(deliverPendingTap);
  },
};
