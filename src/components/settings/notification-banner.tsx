import { Banner } from '@/components/ui/banner';
import { useNotificationPermission } from '@/hooks/notifications/use-notification-permission';
import { useSettings } from '@/hooks/settings/use-settings';

/** Shown while reminders are on in Settings and the system does not allow them. */
export function NotificationBanner({ onDismiss }: { onDismiss?: () => void }) {
  const { notificationsEnabled } = useSettings();
  const { status, allowNotifications } = useNotificationPermission();
  if (!notificationsEnabled || status === undefined || status === 'granted') return null;

  return (
    <Banner
      icon="notifications-off"
      title="Notifications are off"
      message="Coachmile can't remind you, but the app still shows what's due."
      action={{
        label: status === 'blocked' ? 'Open phone settings' : 'Allow notifications',
        onPress: () => void allowNotifications(),
      }}
      onDismiss={onDismiss}
    />
  );
}
