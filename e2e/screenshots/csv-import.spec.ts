import { DRIVVO_CSV, FUELIO_CSV } from '../../test/csv-fixtures';
import { createCsvFile, createLongCsvFile } from '../support/csv-files';
import { expect, test } from '../support/fixtures';

const SPREADSHEET = `RV expenses 2026

When,Category,Vendor,Odometer,Gallons,Total,Paid with,Notes
3/4/26,Fuel,Desert Travel Plaza,"41,260",62.418,$237.13,Visa,
3/9/26,Repair,Mesa RV Electric,"41,910",,"$1,234.56",Check,Inverter and fuse
4/3/26,Camping,Saguaro Flats,,,$135.00,Visa,Site 12
4/5/26,Dining,Casa Lucía,,,$48.20,Cash,
soon,Tolls,Border bridge,,,$14.50,Cash,
4/8/26,Repair,Refund for fuse,,,-$24.98,Visa,
Total,,,,,"$1,644.41",,
`;

const TWO_VEHICLES = `Date;Vehicle;Volume;Cost
2026-03-04;Juniper;62,418;237
2026-03-05;Jeep;;12
`;

test('spreadsheet import', async ({ app, page }) => {
  const getButton = (name: string | RegExp) => page.getByRole('button', { name });
  await app.open({ hasSampleData: true, path: '/import-history' });
  await expect(page.getByText('Your own spreadsheet')).toBeVisible();
  await app.captureScreen('import-history-start');

  await app.pickFiles(
    getButton('Choose a CSV file'),
    createCsvFile('RV expenses.csv', SPREADSHEET),
  );
  await expect(page.getByRole('heading', { name: 'Match columns' })).toBeVisible();
  await app.captureScreen('import-history-columns');

  await getButton(/^When/).click();
  await expect(page.getByRole('radio', { name: "Don't import" })).toBeVisible();
  await app.captureScreen('import-history-column-sheet');
  await page.getByRole('radio', { name: "Don't import" }).click();
  await expect(page.getByText('Match a column to Date to continue.')).toBeVisible();
  await app.captureScreen('import-history-no-date-column');
  await getButton(/^When/).click();
  await page.getByRole('radio', { name: 'Date', exact: true }).click();

  await getButton('Continue').click();
  await expect(page.getByText('Which date is 3/4/26?')).toBeVisible();
  await app.captureScreen('import-history-questions');

  await getButton('Preview import').click();
  await expect(getButton('Import 4 entries')).toBeVisible();
  await app.captureScreen('import-history-preview');
  await page.getByText('Line 10').scrollIntoViewIfNeeded();
  await app.captureScreen('import-history-left-out');

  await getButton('Import 4 entries').click();
  await expect(page.getByRole('heading', { name: 'Import complete' })).toBeVisible();
  await app.captureScreen('import-history-result');

  await getButton('Undo import').click();
  await expect(getButton('Remove entries')).toBeVisible();
  await app.captureScreen('import-history-undo-prompt');
  await getButton('Remove entries').click();
  await expect(page.getByText('4 entries removed')).toBeVisible();
  await app.captureScreen('import-history-undone');
});

test('import states', async ({ app, page }) => {
  const getButton = (name: string | RegExp) => page.getByRole('button', { name });
  const pickFile = (name: string, text: string) =>
    app.pickFiles(getButton('Choose a CSV file'), createCsvFile(name, text));
  await app.open({ hasSampleData: true, path: '/import-history' });

  await pickFile('Trips.xlsx', 'PK\x03\x04');
  await expect(page.getByText(/spreadsheet workbook/)).toBeVisible();
  await app.captureScreen('import-history-refused');

  await pickFile('two-vehicles.csv', TWO_VEHICLES);
  await getButton('Continue').click();
  await expect(page.getByText('Which vehicle do you want to import?')).toBeVisible();
  await app.captureScreen('import-history-more-questions');
  await getButton('Back').click();
  await getButton('Back').click();

  await pickFile('drivvo.csv', DRIVVO_CSV.replace('80600.0', '806000.0'));
  await expect(page.getByText('Is this right?')).toBeVisible();
  await app.captureScreen('import-history-reading-jump');
  await getButton('Back').click();

  await pickFile('fuelio.csv', FUELIO_CSV);
  await app.failDatabase(/INSERT INTO log_entries/);
  await getButton('Import 4 entries').click();
  await expect(page.getByText('Nothing was imported. Try again.')).toBeVisible();
  await app.captureScreen('import-history-failed');

  await app.clearDatabaseFault();
  await getButton('Import 4 entries').click();
  await getButton('Import another file').click();
  await pickFile('fuelio.csv', FUELIO_CSV);
  await expect(page.getByText('Nothing new to import')).toBeVisible();
  await app.captureScreen('import-history-nothing-new');
  await getButton('Choose another file').click();

  await app.pickFiles(getButton('Choose a CSV file'), createLongCsvFile(2_000));
  await expect(getButton('Import 2,000 entries')).toBeVisible();
  await app.hangDatabase(/INSERT INTO readings/);
  await getButton('Import 2,000 entries').click();
  await expect(page.getByText('15%')).toBeVisible();
  await app.captureScreen('import-history-progress');
});

test('import without a coach', async ({ app, page }) => {
  await app.open({ path: '/import-history' });
  await expect(page.getByText('Add your coach first')).toBeVisible();
  await app.captureScreen('import-history-no-coach');
});
