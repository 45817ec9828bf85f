import { useToast } from '@/context/toast';
import { useLogbookMutation } from '@/hooks/logbook/use-logbook-mutation';
import { useLogbookQuery } from '@/hooks/logbook/use-logbook-query';
import type { OperationContext } from '@/operations/context';

async function requestOrOpenSettings({ services }: OperationContext) {
  if ((await services.notifier.getPermission()) === 'blocked') {
    await services.links.openSystemSettings();
  } else {
    await services.notifier.requestPermission();
  }
}

/**
 * `status` is undefined while it loads, and is read again on foreground. `allowNotifications` shows
 * the system prompt, or the system settings once the prompt is blocked, and then syncs reminders.
 */
export function useNotificationPermission() {
  const { showErrorToast } = useToast();
  const requestPermission = useLogbookMutation(requestOrOpenSettings);
  const { data: status } = useLogbookQuery(['notificationPermission'], ({ services }) =>
    services.notifier.getPermission(),
  );
  const allowNotifications = () =>
    requestPermission().catch((error: unknown) =>
      showErrorToast(error, "Allow notifications for Coachmile in your phone's settings."),
    );
  return { status, allowNotifications };
}
