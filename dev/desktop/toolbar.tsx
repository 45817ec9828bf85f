import { useStore } from 'zustand';

import type { DeviceState } from '../device/device-state';
import { deviceStore } from '../device/device-store';
import { PermissionControls } from '../system-ui/permission-controls';
import { NotificationList } from './notification-list';

const LARGE_FONT_SCALE = 2;

interface ToolbarProps {
  isDark: boolean;
  onDarkChange: (isDark: boolean) => void;
  onRelaunch: (launchTask: DeviceState['launchTask']) => void;
}

export function Toolbar({ isDark, onDarkChange, onRelaunch }: ToolbarProps) {
  const device = useStore(deviceStore);
  const isBusy = device.launchTask !== null;
  const lastOpenedUrl = device.openedUrls.at(-1);
  return (
    <aside className="toolbar" aria-label="Preview controls">
      <header>
        <h1>Coachmile preview</h1>
        <p>The phone app, on a simulated phone.</p>
      </header>
      <section>
        <h2>Data</h2>
        <div className="toolbar-buttons">
          <button disabled={isBusy} onClick={() => onRelaunch('loadSampleData')}>
            {device.launchTask === 'loadSampleData' ? 'Loading…' : 'Load sample data'}
          </button>
          <button disabled={isBusy} onClick={() => onRelaunch('erase')}>
            Reset
          </button>
        </div>
        <p>Both erase the current data.</p>
      </section>
      <section>
        <h2>Display</h2>
        <label className="setting-row">
          Dark mode
          <input
            type="checkbox"
            checked={isDark}
            onChange={(event) => onDarkChange(event.target.checked)}
          />
        </label>
        <label className="setting-row">
          Large text (200%)
          <input
            type="checkbox"
            checked={device.fontScale > 1}
            onChange={(event) =>
              deviceStore.setState({ fontScale: event.target.checked ? LARGE_FONT_SCALE : 1 })
            }
          />
        </label>
      </section>
      <section>
        <h2>Permissions</h2>
        <PermissionControls />
      </section>
      <NotificationList title="Fired notifications" notifications={device.deliveredNotifications} />
      <NotificationList
        title="Scheduled notifications"
        notifications={device.scheduledNotifications}
      />
      {lastOpenedUrl && (
        <section>
          <h2>Opened in another app</h2>
          <p>{lastOpenedUrl}</p>
        </section>
      )}
    </aside>
  );
}
