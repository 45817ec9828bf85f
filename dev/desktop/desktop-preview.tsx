import { useEffect, useRef, useState } from 'react';

import type { DeviceState } from '../device/device-state';
import { deviceStore } from '../device/device-store';
import { Toolbar } from './toolbar';

const URL_SYNC_INTERVAL_MS = 200;

/** The app in a phone frame. The iframe gives it a phone's window size and its own colour scheme. */
export function DesktopPreview() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [initialUrl] = useState(location.href);
  const [isDark, setIsDark] = useState(matchMedia('(prefers-color-scheme: dark)').matches);

  // Mirrors the app's route in the address bar, so that a reload or a copied link restores it.
  useEffect(() => {
    const intervalId = setInterval(() => {
      const frameUrl = frameRef.current?.contentWindow?.location.href;
      const hasChanged = frameUrl?.startsWith(location.origin) && frameUrl !== location.href;
      if (hasChanged) history.replaceState(null, '', frameUrl);
    }, URL_SYNC_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  function relaunchApp(launchTask: DeviceState['launchTask']) {
    deviceStore.setState({ launchTask });
    frameRef.current?.contentWindow?.location.replace('/');
  }

  return (
    <main className="desktop" style={{ colorScheme: isDark ? 'dark' : 'light' }}>
      <div className="phone-frame">
        <iframe ref={frameRef} title="Coachmile" src={initialUrl} allow="camera" />
      </div>
      <Toolbar isDark={isDark} onDarkChange={setIsDark} onRelaunch={relaunchApp} />
    </main>
  );
}
