import { openLogbook } from '@/operations/open-logbook';

import { emulateForegroundOnPermissionChange } from './device/app-state';
import { deviceStore } from './device/device-store';
import { emulateFontScale } from './device/font-scale';
import { loadSampleData } from './sample-data';
import { browserServices } from './services/browser-services';
import { database, eraseDatabase, openDraftDatabase } from './services/database';
import { drawDocumentPhoto } from './services/document-photo';
import { eraseFiles, loadFileIndex } from './services/files';
import { eraseFlags } from './services/flags';
import { startNotificationDelivery } from './services/notifier';
import { loadRecognitionWorker } from './services/text-recognizer';

async function eraseStorage() {
  await Promise.all([eraseDatabase(), eraseFiles()]);
  eraseFlags();
  deviceStore.setState({ scheduledNotifications: [], deliveredNotifications: [], openedUrls: [] });
}

async function installSampleData() {
  const context = await openLogbook({
    ...browserServices,
    database: { ...database, openMain: openDraftDatabase },
  });
  await loadSampleData(context);
  await context.db.close();
}

async function runLaunchTask() {
  const { launchTask } = deviceStore.getState();
  if (!launchTask) return;
  try {
    await eraseStorage();
    if (launchTask === 'loadSampleData') await installSampleData();
  } catch (error) {
    console.error(`Launch task launchTask=${launchTask} failed`, error);
  } finally {
    deviceStore.setState({ launchTask: null });
  }
}

function exposeTestApi() {
  window.preview = {
    getDeviceState: deviceStore.getState,
    setDeviceState: (state) => void deviceStore.setState(state),
    drawDocumentPhoto,
    async preloadResources() {
      const fontLoads = Array.from(document.fonts, (font) => font.load());
      await Promise.all([loadRecognitionWorker(), ...fontLoads]);
    },
  };
}

/** Prepares the simulated phone. The app may render once this resolves. */
export async function startDevice() {
  await loadFileIndex();
  await runLaunchTask();
  const hasSystemBars = deviceStore.getState().hasSystemBars || window.frameElement !== null;
  document.body.classList.toggle('has-system-bars', hasSystemBars);
  emulateFontScale();
  emulateForegroundOnPermissionChange();
  startNotificationDelivery();
  exposeTestApi();
}
