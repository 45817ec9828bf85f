/** Acceptance check 12: checks 2 to 7, with the browser offline after the app has loaded. */
import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import type { PreviewApp } from './support/preview-app';

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const getField = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

async function fillAndSave(page: Page, values: Record<string, string>) {
  for (const [label, text] of Object.entries(values)) await getField(page, label).fill(text);
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Save')).toBeHidden();
}

async function updateReading(page: Page, meterLabel: string, text: string) {
  await getButton(page, `Update reading, ${meterLabel}`).click();
  await fillAndSave(page, { [meterLabel]: text });
}

async function addEngineOil(page: Page) {
  await getButton(page, 'Add one item').click();
  await fillAndSave(page, { Name: 'Engine oil', Distance: '5,000', 'Odometer then': '10,000' });
}

async function startEntry(page: Page, type: string) {
  await getButton(page, 'Add entry').click();
  await page.getByRole('dialog').getByRole('button', { name: type }).click();
}

async function openMarchReport(app: PreviewApp) {
  const { page } = app;
  for (const [date, category, cost] of [
    ['2026-03-01', 'Tolls', '10'],
    ['2026-03-15', 'Insurance', '75'],
    ['2026-03-31', 'Tolls', '15'],
    ['2026-04-01', 'Tolls', '900'],
  ] as const) {
    await startEntry(page, 'Expense');
    await app.pickDate(getButton(page, /^Date,/), date);
    await getButton(page, /^Category,/).click();
    await page.getByRole('radio', { name: category }).click();
    await fillAndSave(page, { Cost: cost });
  }
  await page.getByRole('tab', { name: 'Reports' }).click();
  await getButton(page, 'Dates').click();
  await getButton(page, 'Previous year').click();
  await getButton(page, 'March 2026').click();
}

test.beforeEach(async ({ app, page }) => {
  await app.open({ today: '2027-01-10' });
  await app.goOffline();
  await getButton(page, 'Add your coach').click();
  await fillAndSave(page, { Name: 'Juniper', Odometer: '10,000', 'Generator hours': '100' });
});

test('distance makes an item Due Soon, then Overdue', async ({ page }) => {
  await addEngineOil(page);

  await updateReading(page, 'Odometer', '14,600');
  await expect(getButton(page, /^Engine oil, Due Soon/)).toBeVisible();

  await updateReading(page, 'Odometer', '15,000');
  await expect(getButton(page, /^Engine oil, Overdue/)).toBeVisible();
});

test('hours make an item Overdue before its months are due', async ({ app, page }) => {
  await getButton(page, 'Add one item').click();
  await app.pickDate(getButton(page, /^Date last done/), '2026-11-10');
  await fillAndSave(page, {
    Name: 'Generator oil',
    Months: '12',
    'Generator hours': '250',
    'Hours then': '100',
  });

  await updateReading(page, 'Generator hours', '360');

  await expect(getButton(page, /^Generator oil, Overdue/)).toBeVisible();
});

test('Mark done shows the next due value', async ({ page }) => {
  await addEngineOil(page);
  await updateReading(page, 'Odometer', '15,200');

  await getButton(page, /^Engine oil, Overdue/).click();
  await getButton(page, 'Mark done').click();
  await getButton(page, 'Save').click();

  await expect(page.getByText('At 20,200 mi')).toBeVisible();
});

test('40 units at 4.25 cost 170.00', async ({ page }) => {
  await startEntry(page, 'Fuel');

  await fillAndSave(page, { Volume: '40', 'Price per gallon': '4.25' });

  await expect(getButton(page, /^Spent in January, 1 entry, \$170\.00/)).toBeVisible();
});

test('a March report shows only the March totals', async ({ app, page }) => {
  await openMarchReport(app);

  await expect(getButton(page, 'Insurance, 1 entry, $75.00, 75%')).toBeVisible();
  await expect(getButton(page, 'Tolls, 2 entries, $25.00, 25%')).toBeVisible();
});

test('the March CSV has a header and 3 rows', async ({ app, page }) => {
  await openMarchReport(app);

  const file = await app.readSharedFile(getButton(page, 'Export CSV'));

  expect(file.buffer.toString().trim().split('\r\n')).toHaveLength(4);
});
