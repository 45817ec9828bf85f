import { expect, test } from './support/fixtures';

const TODAY = '2027-01-10';

test('exports the chosen month as a CSV file', async ({ app, page }) => {
  await app.open({ hasSampleData: true, path: '/reports', today: TODAY });
  await page.getByRole('button', { name: 'Last month' }).click();

  const file = await app.readSharedFile(page.getByRole('button', { name: 'Export CSV' }));

  expect(file.name).toBe('Juniper log 2026-12-01 to 2026-12-31.csv');
  expect(file.buffer.toString()).toMatch(/^\uFEFFdate,type,category,.*\r\n2026-12-/);
});

test('shows the total of a tapped month', async ({ app, page }) => {
  await app.open({ hasSampleData: true, path: '/reports', today: TODAY });
  await page.getByRole('button', { name: 'Last year' }).click();

  await page
    .getByRole('img', { name: /^Spending by month: January 2026/ })
    .click({ position: { x: 60, y: 60 } });

  await expect(page.getByText('January 2026', { exact: true })).toBeVisible();
});

test('creates a service history that typesets as a PDF', async ({ app, page }) => {
  await app.open({ hasSampleData: true, path: '/reports', today: TODAY });
  await page.getByRole('button', { name: 'PDF history' }).click();

  const file = await app.readSharedFile(page.getByRole('button', { name: 'Create PDF' }));

  expect(file.name).toBe('Juniper service history 2027-01-10.pdf.html');
  expect((await app.renderPdf(file)).subarray(0, 4).toString()).toBe('%PDF');
});

test('shows the economy of a fill on its row and in its form', async ({ app, page }) => {
  await app.open({ hasSampleData: true, path: '/log', today: TODAY });

  await page
    .getByRole('button', { name: /\d\.\d mpg/ })
    .first()
    .click();

  await expect(page.getByText(/^\d\.\d mpg since the last full tank$/)).toBeVisible();
});
