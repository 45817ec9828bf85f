import { expect, test } from './support/fixtures';

const TODAY = '2027-01-10';

test('logs a fuel stop in three taps from the Dashboard', async ({ app, page }) => {
  await app.open({ hasSampleData: true, today: TODAY });

  await page.getByRole('button', { name: 'Add entry' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Fuel' }).click();
  await page.getByRole('textbox', { name: 'Volume' }).fill('40');
  await page.getByRole('textbox', { name: 'Price per gallon' }).fill('4.25');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('Fuel stop saved')).toBeVisible();

  await app.relaunch('/log');
  await expect(
    page.getByRole('button', { name: 'Diesel, Fuel, Jan 10, 40 gal, $170.00' }),
  ).toBeVisible();
});

test('loads older pages while scrolling', async ({ app, page }) => {
  await app.open({ hasSampleData: true, path: '/log', today: TODAY });
  await page.getByRole('heading', { name: 'January 2027' }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3_000);
    await expect(page.getByRole('heading', { name: 'December 2025' })).toBeAttached({
      timeout: 300,
    });
  }).toPass({ intervals: [0] });
});

test('deletes an entry with a swipe', async ({ app, page }) => {
  await app.open({ hasSampleData: true, path: '/log', today: TODAY });
  const row = page.getByRole('button', { name: /^Casa Lucía, Restaurant, Jan 5/ });

  await row.hover();
  const { y, height } = (await row.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(20, y + height / 2, { steps: 10 });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('Entry deleted')).toBeVisible();
  await expect(row).toBeHidden();
});

test('keeps the contents of a form whose save fails', async ({ app, page }) => {
  await app.open({ hasSampleData: true, path: '/entries/new?type=expense' });
  await page.getByRole('textbox', { name: 'Cost' }).fill('14.50');
  await app.failDatabase(/INSERT INTO log_entries/);

  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByText("This couldn't be saved.")).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Cost' })).toHaveValue('14.50');
});

test('shows a new entry on returning to a Log that has more pages', async ({ app, page }) => {
  await app.open({ hasSampleData: true, path: '/log', today: TODAY });
  await expect(page.getByRole('heading', { name: 'January 2027' })).toBeVisible();

  await page.getByRole('button', { name: 'Add entry' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Expense' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Ferry crossing');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByRole('button', { name: /^Ferry crossing/ })).toBeVisible();
});
