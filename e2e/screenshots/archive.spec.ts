import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import type { PreviewApp } from '../support/preview-app';

const TEXT_FILE = {
  name: 'notes.zip',
  mimeType: 'application/zip',
  buffer: Buffer.from('Propane'),
};

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

async function captureWhenShown(app: PreviewApp, text: string | RegExp, name: string) {
  await expect(app.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await app.captureScreen(name);
}

/** Removes two attachment files from the preview's storage. It takes effect at the next launch. */
function removeAttachmentFiles(page: Page) {
  return page.evaluate(async () => {
    const awaitRequest = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await awaitRequest(indexedDB.open('files'));
    const store = database.transaction('blobs', 'readwrite').objectStore('blobs');
    const paths = await awaitRequest(store.getAllKeys(IDBKeyRange.lowerBound('attachments/'), 2));
    for (const path of paths) await awaitRequest(store.delete(path));
  });
}

test('transfer and import', async ({ app, page }) => {
  await app.open({ hasSampleData: true, path: '/transfer' });
  await captureWhenShown(app, 'Always included', 'transfer-default');
  await getButton(page, 'Select all').click();
  await page.getByRole('switch', { name: 'Restaurants' }).click();
  await app.captureScreen('transfer-selected');

  await getButton(page, 'Review attachments').click();
  await page.getByRole('checkbox').nth(1).click();
  await app.captureScreen('transfer-attachments');
  await getButton(page, 'Done').click();
  await getButton(page, 'Coach documents').click();
  await page.getByRole('checkbox').first().click();
  await app.captureScreen('transfer-documents');
  await getButton(page, 'Done').click();

  await app.failDatabase(/FROM readings/);
  await getButton(page, 'Create transfer file').click();
  await captureWhenShown(app, "The file wasn't created", 'transfer-failed');
  await app.clearDatabaseFault();
  const file = await app.readSharedFile(getButton(page, 'Create transfer file'));
  await captureWhenShown(app, 'Ready for the next owner', 'transfer-ready');

  await app.relaunch('/import-coach');
  await captureWhenShown(app, 'Choose a file', 'import-choose');
  await app.pickFiles(getButton(page, 'Choose a file'), TEXT_FILE);
  await captureWhenShown(app, "This file can't be read", 'import-unreadable');
  await app.pickFiles(getButton(page, 'Choose another file'), file);
  await captureWhenShown(app, 'You already have this VIN', 'import-preview');
  await app.hangDatabase(/INSERT INTO log_entries/);
  await getButton(page, 'Import as a new coach').click();
  await captureWhenShown(app, '50%', 'import-progress');
});

test('backup and restore', async ({ app, page }) => {
  await app.open({ hasSampleData: true, path: '/backup' });
  const passwordSwitch = page.getByRole('switch', { name: 'Protect with a password' });
  await passwordSwitch.uncheck();
  await app.captureScreen('backup-default');
  await passwordSwitch.check();
  await page.getByLabel('Password', { exact: true }).fill('correct horse');
  await getButton(page, 'Create backup').click();
  await captureWhenShown(app, "The passwords don't match", 'backup-password');
  await page.getByLabel('Repeat password').fill('correct horse');
  const file = await app.readSharedFile(getButton(page, 'Create backup'));
  await captureWhenShown(app, 'Now save it somewhere safe', 'backup-ready');

  await app.relaunch('/import-coach');
  await app.pickFiles(getButton(page, 'Choose a file'), file);
  await captureWhenShown(app, 'This is a backup', 'import-wrong-kind');

  await app.relaunch('/restore');
  await captureWhenShown(app, 'Choose a file', 'restore-choose');
  await app.pickFiles(getButton(page, 'Choose a file'), file);
  await page.getByLabel('Password', { exact: true }).fill('incorrect horse');
  await getButton(page, 'Unlock').click();
  await captureWhenShown(app, /wrong password/, 'restore-wrong-password');
  await page.getByLabel('Password', { exact: true }).fill('correct horse');
  await getButton(page, 'Unlock').click();
  await captureWhenShown(app, 'This phone', 'restore-preview');
  await getButton(page, 'Restore this backup').click();
  await captureWhenShown(app, 'Replace everything on this phone?', 'restore-confirm');
  await app.failDatabase(/DELETE FROM/);
  await getButton(page, 'Replace').click();
  await captureWhenShown(app, "The backup wasn't restored", 'restore-failed');
});

test('missing attachments, checking and the reminder', async ({ app, page }) => {
  await app.open({ hasSampleData: true });
  await removeAttachmentFiles(page);
  await app.relaunch('/backup');
  await page.getByRole('switch', { name: 'Protect with a password' }).uncheck();
  await getButton(page, 'Create backup').click();
  await captureWhenShown(app, '2 attachments are missing', 'backup-missing-files');
  const file = await app.readSharedFile(getButton(page, 'Share or save file'));

  await app.setDeviceState({ clockOffsetMs: 45 * 86_400_000 });
  await app.relaunch('/');
  await page.getByText('Time for a backup').scrollIntoViewIfNeeded();
  await app.captureScreen('backup-reminder');

  await app.open({ path: '/restore' });
  await app.hangDatabase(/integrity_check/);
  await app.pickFiles(getButton(page, 'Choose a file'), file);
  await captureWhenShown(app, 'Checking the file', 'restore-checking');
  await app.clearDatabaseFault();
  await captureWhenShown(app, '2 attachments are missing', 'restore-preview-new-phone');
});

test('nothing to transfer or back up', async ({ app }) => {
  await app.open({ path: '/transfer' });
  await captureWhenShown(app, 'No coach to transfer', 'transfer-empty');
  await app.relaunch('/backup');
  await captureWhenShown(app, 'Nothing to back up yet', 'backup-empty');
});
