import dayjs from 'dayjs';

import type { RecordedNotification } from '../device/device-state';
import { deviceStore } from '../device/device-store';

interface NotificationListProps {
  title: string;
  notifications: RecordedNotification[];
}

/** A click on a row is a tap on that notification. */
export function NotificationList({ title, notifications }: NotificationListProps) {
  const sortedNotifications = [...notifications].sort((a, b) => a.date.localeCompare(b.date));
  return (
    <section>
      <h2>
        {title} ({notifications.length})
      </h2>
      {notifications.length === 0 && <p>None yet.</p>}
      <div className="notification-list">
        {sortedNotifications.map((notification) => (
          <button
            key={notification.id}
            onClick={() => deviceStore.setState({ pendingTap: notification.target })}
          >
            <strong>{notification.title}</strong>
            <span>{notification.body}</span>
            <time>{dayjs(notification.date).format('MMM D, YYYY h:mm A')}</time>
          </button>
        ))}
      </div>
    </section>
  );
}
