/** The browser preview's entry point. It gives the app browser implementations of `Services`. */
import './desktop/desktop.css';
import './system-ui/system-ui.css';

import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';

import { AppRoot } from '@/app-root';

import { DesktopPreview } from './desktop/desktop-preview';
import { browserServices } from './services/browser-services';
import { startDevice } from './start-device';
import { SystemPrompt } from './system-ui/system-prompt';

/** The width of the phone frame and the toolbar. */
const MIN_DESKTOP_WIDTH = 780;

// As on a phone, this hides inactive tabs. By default a browser keeps their controls focusable.
enableScreens();

function PhonePreview() {
  return (
    <>
      <AppRoot services={browserServices} />
      <SystemPrompt />
    </>
  );
}

if (window.innerWidth >= MIN_DESKTOP_WIDTH) {
  registerRootComponent(DesktopPreview);
} else {
  void startDevice().then(() => registerRootComponent(PhonePreview));
}
