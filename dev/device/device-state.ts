/** The state of the simulated phone, which the toolbar and end-to-end tests read and write. */
import type { NotificationTarget, PermissionStatus } from '@/services/types';

export const DEVICE_STORAGE_KEY = 'device';
export const INJECTED_FAULT_MESSAGE = 'Injected database fault';

export type PermissionName = 'notifications' | 'camera' | 'photos';

/** `ask` shows the system prompt. The other values answer it without showing it. */
type PromptPolicy = 'ask' | 'accept' | 'reject';

export interface RecordedNotification {
  id: string;
  title: string;
  body: string;
  target: NotificationTarget;
  /** ISO 8601 instant of delivery. */
  date: string;
}

export interface DeviceState {
  /** Runs at the next launch, before the app opens its database. Both tasks erase storage. */
  launchTask: 'erase' | 'loadSampleData' | null;
  /** Draws the status bar and home indicator, and reports their safe-area insets. */
  hasSystemBars: boolean;
  fontScale: number;
  clockOffsetMs: number;
  permissions: Record<PermissionName, PermissionStatus>;
  permissionPolicy: PromptPolicy;
  unlockPolicy: PromptPolicy;
  /** Fails or suspends each statement that matches the regular expression `sqlPattern`. */
  databaseFault: { mode: 'fail' | 'hang'; sqlPattern: string } | null;
  /** Data URLs that successive photos consume. This value does not survive a reload. */
  cameraPhotos: string[];
  scheduledNotifications: RecordedNotification[];
  deliveredNotifications: RecordedNotification[];
  /** The target of a notification tap that the app has not received yet. */
  pendingTap: NotificationTarget | null;
  openedUrls: string[];
}

export const INITIAL_DEVICE_STATE: DeviceState = {
  launchTask: null,
  hasSystemBars: false,
  fontScale: 1,
  clockOffsetMs: 0,
  permissions: { notifications: 'undetermined', camera: 'undetermined', photos: 'granted' },
  permissionPolicy: 'ask',
  unlockPolicy: 'ask',
  databaseFault: null,
  cameraPhotos: [],
  scheduledNotifications: [],
  deliveredNotifications: [],
  pendingTap: null,
  openedUrls: [],
};
