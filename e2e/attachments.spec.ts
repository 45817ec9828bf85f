import { expect, test } from './support/fixtures';

const RECOGNITION_TIMEOUT = { timeout: 90_000 };

test('finds an entry by a word that recognition reads in its receipt', async ({ app, page }) => {
  await app.open({ hasSampleData: true, path: '/entries/new?type=expense' });
  const receipt = await app.createPhoto([
    'SOLAR SUPPLY',
    'Pure sine inverter  329.00',
    'TOTAL  329.00',
  ]);
  await page.getByRole('textbox', { name: 'Title' }).fill('Electrical upgrade');
  await app.pickFiles(page.getByRole('button', { name: 'Photos' }), receipt);
  await expect(page.getByRole('button', { name: 'View receipt.jpg' })).toBeVisible();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page).not.toHaveURL(/entries/);

  await app.relaunch('/search');
  await page.getByRole('searchbox').fill('inverter');
  await page
    .getByRole('button', { name: /^Electrical upgrade, .*inverter/ })
    .click(RECOGNITION_TIMEOUT);

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Electrical upgrade');
});

test('logs a fuel stop from a scanned receipt', async ({ app, page }) => {
  await app.open({ hasSampleData: true, path: '/log', today: '2027-01-10' });
  await app.setCameraPhotos(
    await app.createPhoto([
      'SUNSET TRUCK STOP',
      '01/09/2027 14:32',
      'PUMP 7 DIESEL',
      'GALLONS        40.125',
      'PRICE/GAL      $4.259',
      'TOTAL         $170.89',
    ]),
  );
  await page.getByRole('button', { name: 'Add entry' }).click();
  await page.getByRole('button', { name: 'Scan a receipt' }).click();
  await page.getByRole('button', { name: 'Take photo' }).click();
  await page.getByRole('button', { name: 'Use photo' }).click();
  await page.getByRole('button', { name: 'Use these values' }).click(RECOGNITION_TIMEOUT);
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(
    page.getByRole('button', { name: /^Sunset Truck Stop, .*Jan 9, 40\.125 gal.*\$170\.89/ }),
  ).toBeVisible();
});

test('zooms a photo with a double tap', async ({ app, page }) => {
  await app.open({ hasSampleData: true, path: '/documents' });
  await page.getByRole('button', { name: /^Registration\.jpg/ }).click();
  const photo = page.getByRole('img', { name: 'Registration.jpg' });
  await expect(photo).toBeVisible();

  await page.getByRole('dialog').dblclick({ delay: 40 });

  await expect.poll(async () => (await photo.boundingBox())?.width).toBeGreaterThan(900);
});

test('zooms a photo with a pinch', async ({ app, page }) => {
  await app.open({ hasSampleData: true, path: '/documents' });
  await page.getByRole('button', { name: /^Registration\.jpg/ }).click();
  const photo = page.getByRole('img', { name: 'Registration.jpg' });
  await photo.hover({ force: true });

  // Playwright's own touchscreen has one finger.
  const session = await page.context().newCDPSession(page);
  for (let spread = 20; spread <= 140; spread += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: spread === 20 ? 'touchStart' : 'touchMove',
      touchPoints: [-spread, spread].map((offset, id) => ({ id, x: 195 + offset, y: 420 })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect.poll(async () => (await photo.boundingBox())?.width).toBeGreaterThan(780);
});

test('swipes to the adjacent photo', async ({ app, page }) => {
  await app.open({ hasSampleData: true, path: '/documents' });
  await page.getByRole('button', { name: /^Registration\.jpg/ }).click();
  await page.getByRole('img', { name: 'Registration.jpg' }).hover({ force: true });

  await page.mouse.down();
  await page.mouse.move(380, 420, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('img', { name: 'Insurance card.jpg' })).toBeVisible();
});

test('shares a document with the bytes that were attached', async ({ app, page }) => {
  const lease = {
    name: 'Storage lease.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.7 lease'),
  };
  await app.open({ hasSampleData: true, path: '/documents' });
  await page.getByRole('button', { name: 'Add a document' }).click();
  await app.pickFiles(page.getByRole('button', { name: 'File', exact: true }), lease);
  await page.getByRole('button', { name: 'Options for Storage lease.pdf' }).click();

  const sharedFile = await app.readSharedFile(page.getByRole('button', { name: 'Share' }));

  expect(sharedFile).toMatchObject({ name: lease.name, buffer: lease.buffer });
});

test('opens a contact from Search', async ({ app, page }) => {
  await app.open({ hasSampleData: true, path: '/contacts/new' });
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Zoë Quintero');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page).not.toHaveURL(/new/);

  await app.relaunch('/search');
  await page.getByRole('searchbox').fill('zoe');
  await page.getByRole('button', { name: 'Zoë Quintero' }).click();

  await expect(page.getByRole('heading', { name: 'Zoë Quintero' })).toBeVisible();
});
