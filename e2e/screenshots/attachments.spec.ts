import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

/** Empties the preview's file storage, and leaves the rows that refer to the files. */
function clearStoredFiles(page: Page) {
  return page.evaluate(
    () =>
      new Promise((resolve) => {
        const request = indexedDB.open('files');
        request.onsuccess = () => {
          const transaction = request.result.transaction('blobs', 'readwrite');
          transaction.objectStore('blobs').clear();
          transaction.oncomplete = () => resolve(null);
        };
      }),
  );
}

test('scanning a receipt', async ({ app, page }) => {
  await app.open({ hasSampleData: true, path: '/entries/new?scan=1', today: '2027-01-10' });
  await expect(getButton(page, 'Take photo')).toBeEnabled();
  await app.captureScreen('camera');

  await getButton(page, 'Take photo').click();
  await expect(getButton(page, 'Use photo')).toBeEnabled();
  await app.captureScreen('camera-review');

  await getButton(page, 'Use photo').click();
  await expect(getButton(page, 'Use these values')).toBeVisible({ timeout: 90_000 });
  await app.captureScreen('receipt-proposal');

  await getButton(page, 'Use these values').click();
  await app.captureScreen('receipt-applied');
});

test('a camera that does not start', async ({ app, page, problemMonitor }) => {
  problemMonitor.allowConsoleError(/Camera failed to start/);
  await app.open({ hasSampleData: true, path: '/entries/new?type=expense' });
  await app.setCameraPhotos({ name: 'x.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('x') });
  await getButton(page, 'Camera').click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await app.captureScreen('camera-failed');
});

test('permissions and refused files', async ({ app, page }) => {
  await app.open({
    hasSampleData: true,
    path: '/entries/new?scan=1',
    permissions: { camera: 'undetermined', photos: 'blocked' },
    permissionPolicy: 'reject',
  });
  await expect(page.getByText('Use the camera?')).toBeVisible();
  await app.captureScreen('camera-rationale');

  await getButton(page, 'Continue').click();
  await expect(getButton(page, 'Allow camera')).toBeVisible();
  await app.captureScreen('camera-denied');

  await app.setPermission('camera', 'blocked');
  await getButton(page, 'Camera').click();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await app.captureScreen('camera-blocked');

  await getButton(page, 'Photos').click();
  await expect(getButton(page, 'Choose a file')).toBeVisible();
  await app.captureScreen('photos-denied');

  const mimeType = 'application/pdf';
  await app.pickFiles(
    getButton(page, 'Choose a file'),
    { name: 'Invoice 20417.pdf', mimeType, buffer: Buffer.from('%PDF-'.padEnd(90_000)) },
    { name: 'Chassis manual.pdf', mimeType, buffer: Buffer.from('%PDF-'.padEnd(22_000_000)) },
    await app.createPhoto(['Front of the compartment']),
    await app.createPhoto(['Back of the compartment']),
  );
  await expect(page.getByText('larger than 20 MB')).toBeVisible();
  await app.captureScreen('attachments-refused');
});

test('documents and the photo viewer', async ({ app, page }) => {
  await app.open({ hasSampleData: true, path: '/documents' });
  await expect(page.getByText('Registration.jpg')).toBeVisible();
  await app.captureScreen('documents');

  await getButton(page, 'Add a document').click();
  await app.captureScreen('documents-add');
  await getButton(page, 'Close').click();

  await getButton(page, /^Registration\.jpg/).click();
  await app.captureScreen('photo-viewer');
  await getButton(page, 'Rename').click();
  await app.captureScreen('photo-rename');

  await app.relaunch();
  const optionButtons = getButton(page, /^Options for/);
  await optionButtons.first().click();
  await app.captureScreen('documents-options');
  await getButton(page, 'Close').click();

  for (let remainingCount = 3; remainingCount >= 0; remainingCount--) {
    await optionButtons.first().click();
    await getButton(page, 'Remove').click();
    await page
      .getByRole('dialog', { name: 'Remove this file?' })
      .getByRole('button', { name: 'Remove' })
      .click();
    await expect(optionButtons).toHaveCount(remainingCount);
  }
  await expect(page.getByText('No documents yet')).toBeVisible();
  await app.captureScreen('documents-empty');

  await app.failDatabase(/parentType = 'coach'/);
  await app.relaunch();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await app.captureScreen('documents-error');
});

test('loading, adding and a missing photo', async ({ app, page }) => {
  await app.open({ hasSampleData: true, path: '/documents' });
  await expect(page.getByText('Registration.jpg')).toBeVisible();
  await clearStoredFiles(page);
  await app.relaunch();
  await getButton(page, /^Registration\.jpg/).click();
  await expect(page.getByText("This photo is missing or can't be read.")).toBeVisible();
  await app.captureScreen('photo-missing');
  await getButton(page, 'Close photo').click();

  await app.hangDatabase(/INSERT INTO attachments/);
  await getButton(page, 'Add a document').click();
  const photo = await app.createPhoto(['Awning warranty']);
  await app.pickFiles(getButton(page, /^Photos/), photo, photo, photo);
  await expect(page.getByText('Adding 3 files')).toBeVisible();
  await app.captureScreen('attachments-progress');

  await app.hangDatabase(/parentType = 'coach'/);
  await app.relaunch();
  await expect(page.getByRole('heading', { name: 'Documents' })).toBeVisible();
  await app.captureScreen('documents-loading');
});
