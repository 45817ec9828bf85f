import fs from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';

import type { PermissionStatus } from '@/services/types';

import {
  DEVICE_STORAGE_KEY,
  type DeviceState,
  type PermissionName,
} from '../../dev/device/device-state';
import type { DocumentKind } from '../../dev/device/test-api';
import { captureScreen } from './capture-screen';

const LAUNCH_TIMEOUT_MS = 90_000;

interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

interface OpenOptions extends Partial<Omit<DeviceState, 'permissions'>> {
  path?: string;
  hasSampleData?: boolean;
  /** `YYYY-MM-DD`. The app's clock starts at noon on that date. */
  today?: string;
  permissions?: Partial<DeviceState['permissions']>;
}

/** Drives the simulated phone around the app. Tests drive the app itself through `page`. */
export class PreviewApp {
  constructor(readonly page: Page) {}

  /** Launches a fresh install. By default every permission is granted and unlocking succeeds. */
  async open(options: OpenOptions = {}) {
    const { path = '/', hasSampleData = false, today, permissions, ...overrides } = options;
    const state: Partial<DeviceState> = {
      launchTask: hasSampleData ? 'loadSampleData' : 'erase',
      hasSystemBars: true,
      clockOffsetMs: today ? new Date(`${today}T12:00`).getTime() - Date.now() : 0,
      permissions: {
        notifications: 'granted',
        camera: 'granted',
        photos: 'granted',
        ...permissions,
      },
      permissionPolicy: 'accept',
      unlockPolicy: 'accept',
      ...overrides,
    };
    await this.page.goto('/blank.html');
    await this.page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
      key: DEVICE_STORAGE_KEY,
      value: JSON.stringify({ state, version: 0 }),
    });
    await this.relaunch(path);
  }

  /** Restarts the app at `path` and keeps its storage. */
  async relaunch(path = this.page.url()) {
    await this.page.goto(path);
    await this.page.waitForFunction(
      // A suspended statement can keep the splash screen from ever hiding.
      () =>
        document.documentElement.hasAttribute('data-launched') ||
        window.preview?.getDeviceState().databaseFault?.mode === 'hang',
      null,
      { timeout: LAUNCH_TIMEOUT_MS },
    );
  }

  getDeviceState(): Promise<DeviceState> {
    return this.page.evaluate(() => window.preview.getDeviceState());
  }

  setDeviceState(state: Partial<DeviceState>): Promise<void> {
    return this.page.evaluate((update) => window.preview.setDeviceState(update), state);
  }

  async setPermission(name: PermissionName, status: PermissionStatus) {
    const { permissions } = await this.getDeviceState();
    await this.setDeviceState({ permissions: { ...permissions, [name]: status } });
  }

  /** Rejects each statement that matches `sqlPattern`, until `clearDatabaseFault`. */
  failDatabase(sqlPattern: RegExp) {
    return this.setDeviceState({ databaseFault: { mode: 'fail', sqlPattern: sqlPattern.source } });
  }

  /** Suspends the first statement that matches `sqlPattern`, and the queue behind it. */
  hangDatabase(sqlPattern: RegExp) {
    return this.setDeviceState({ databaseFault: { mode: 'hang', sqlPattern: sqlPattern.source } });
  }

  clearDatabaseFault() {
    return this.setDeviceState({ databaseFault: null });
  }

  /** Taps the first fired or scheduled notification whose title contains `title`. */
  async tapNotification(title: string) {
    const { deliveredNotifications, scheduledNotifications } = await this.getDeviceState();
    const notifications = [...deliveredNotifications, ...scheduledNotifications];
    const notification = notifications.find((candidate) => candidate.title.includes(title));
    if (!notification) throw new Error(`No notification has a title that contains "${title}"`);
    await this.setDeviceState({ pendingTap: notification.target });
  }

  /** Draws a photo of a receipt or business card that text recognition can read. */
  async createPhoto(lines: string[], kind: DocumentKind = 'receipt'): Promise<TestFile> {
    const dataUrl = await this.page.evaluate(
      (input) => window.preview.drawDocumentPhoto(input.lines, input.kind),
      { lines, kind },
    );
    const buffer = Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
    return { name: `${kind}.jpg`, mimeType: 'image/jpeg', buffer };
  }

  /** Sets what successive presses of the camera's shutter capture. */
  setCameraPhotos(...photos: TestFile[]) {
    const cameraPhotos = photos.map(
      ({ mimeType, buffer }) => `data:${mimeType};base64,${buffer.toString('base64')}`,
    );
    return this.setDeviceState({ cameraPhotos });
  }

  /** Clicks `trigger` and enters `date` (`YYYY-MM-DD`) in the date picker that opens. */
  async pickDate(trigger: Locator, date: string) {
    await trigger.click();
    const dialog = this.page.getByTestId('system-dialog');
    await dialog.locator('input').fill(date);
    await dialog.getByRole('button', { name: 'OK' }).click();
  }

  /** Clicks `trigger` and selects `files` in the photo or file picker that opens. */
  async pickFiles(trigger: Locator, ...files: TestFile[]) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), trigger.click()]);
    await chooser.setFiles(files);
  }

  /** Clicks `trigger` and returns the file that the app then shares or opens. */
  async readSharedFile(trigger: Locator): Promise<TestFile> {
    const [download] = await Promise.all([
      this.page.waitForEvent('download', { timeout: 60_000 }),
      trigger.click(),
    ]);
    const buffer = await fs.readFile(await download.path());
    return { name: download.suggestedFilename(), mimeType: 'application/octet-stream', buffer };
  }

  /** Typesets the HTML that the preview shares in place of a PDF. */
  async renderPdf(sharedFile: TestFile): Promise<Buffer> {
    const printPage = await this.page.context().newPage();
    await printPage.setContent(sharedFile.buffer.toString());
    const pdf = await printPage.pdf({ preferCSSPageSize: true, printBackground: true });
    await printPage.close();
    return pdf;
  }

  /** Disconnects the browser. The app cannot be relaunched afterwards. */
  async goOffline() {
    await this.page.evaluate(() => window.preview.preloadResources());
    await this.page.context().setOffline(true);
  }

  /** Writes `screenshots/<name>-<variant>.png` for each variant and checks accessibility. */
  captureScreen(name: string) {
    return captureScreen(this.page, name);
  }
}
