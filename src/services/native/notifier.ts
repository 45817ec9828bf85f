import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { NotificationTarget, Notifier } from '@/services/types';

import { toPermissionStatus } from './permission-status';

const CHANNEL_ID = 'reminders';

/** A delivered notification outlives app updates, so its data may have another version's shape. */
const targetSchema: z.ZodType<NotificationTarget> = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('serviceItem'), id: z.string() }),
  z.object({ kind: z.literal('serviceList'), coachId: z.string() }),
  z.object({ kind: z.literal('walletItem'), id: z.string() }),
]);

/** Idempotent. Android shows neither the permission prompt nor a notification without a channel. */
async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    description: 'Service that is due, and cards that are about to expire',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function getPermission() {
  return toPermissionStatus(await Notifications.getPermissionsAsync());
}

async function requestPermission() {
  await createChannel();
  return toPermissionStatus(await Notifications.requestPermissionsAsync());
}

async function submitNotification(
  { title, body, target }: { title: string; body: string; target: NotificationTarget },
  trigger: Notifications.NotificationTriggerInput,
): Promise<string | null> {
  if ((await getPermission()) !== 'granted') return null;
  await createChannel();
  return Notifications.scheduleNotificationAsync({
    content: { title, body, data: target, sound: true },
    trigger,
  });
}

function subscribeToTaps(listener: (target: NotificationTarget) => void) {
  function deliverTap(response: Notifications.NotificationResponse) {
    // The library retains the last response, which the next subscriber would receive again.
    Notifications.clearLastNotificationResponse();
    const target = targetSchema.safeParse(response.notification.request.content.data);
    if (target.success) listener(target.data);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(deliverTap);
  // The tap that launched the app was emitted before any listener existed.
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) deliverTap(launchResponse);
  return () => subscription.remove();
}

export function createNotifier(): Notifier {
  // Without a handler, a notification that fires while the app is open is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // On Android, false also hides the banner.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission,
    requestPermission,
    schedule: async (_itemId, date, title, details) => {
      // iOS rejects a past date. Android returns an id and drops the notification.
      if (date.getTime() <= Date.now()) return null;
      return submitNotification(
        { title, ...details },
        { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
      );
    },
    cancel: async (ids) => {
      await Promise.all(ids.map((id) => Notifications.cancelScheduledNotificationAsync(id)));
    },
    notifyNow: async (title, body, target) => {
      // A trigger that has only a channel fires immediately on both platforms.
      await submitNotification({ title, body, target }, { channelId: CHANNEL_ID });
    },
    listScheduledIds: async () => {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    subscribeToTaps,
  };
}
