import { previewFile } from '@test/csv-preview';

async function convertOneRow(header: string, row: string) {
  const { entries } = await previewFile(`Date,${header}\n2026-03-04,${row}`);
  return entries[0];
}

describe('rows that are left out', () => {
  it.each([
    [',Tolls,5,', 'It has no date.'],
    ['2026-02-30,Tolls,5,', "Date “2026-02-30” can't be read as a day, month and year."],
    ['2026-03-04,Tolls,12abc,', "Cost “12abc” isn't a number."],
    ['2026-03-04,Tolls,1.2.3,', "Cost “1.2.3” isn't a number."],
    ['2026-03-04,Tolls,2k,', "Cost “2k” isn't a number."],
    ['2026-03-04,Tolls,-5,', 'Cost “-5” is below zero.'],
    ['2026-03-04,Tolls,($5.00),', 'Cost “($5.00)” is below zero.'],
    ['2026-03-04,Dining,5,6', 'Rating “6”: Enter a whole number from 1 to 5.'],
    ['2027-01-11,Repair,5,', "Maintenance can't be in the future."],
    [
      '2026-03-04,Tolls,1,234.56,4',
      'It has more cells than there are columns, so its values may have shifted.',
    ],
    ['2026-03-04,"12" tire",5,', 'A quotation mark is out of place.'],
    ['Total,,5,', 'It is a totals row.'],
    ['Date,Category,Cost,Rating', 'It repeats the column names.'],
    ['2026-03-04,,,', 'It has nothing but a date.'],
  ])('lists %s with its reason', async (row, reason) => {
    const { skippedRows } = await previewFile(`Date,Category,Cost,Rating\n${row}\n`);

    expect(skippedRows).toEqual([{ lineNumber: 2, reason }]);
  });

  it('counts titles, blank lines and line breaks in cells in the line number', async () => {
    const file = 'My log\r\n\r\nDate,Notes\r\n2026-03-04,"One\nTwo"\r\n\r\nsoon,Three\r\n';

    expect((await previewFile(file)).skippedRows[0]?.lineNumber).toBe(7);
  });

  it('keeps a dated row whose vendor starts with Total', async () => {
    expect(await convertOneRow('Vendor,Cost', 'Total Wine,20')).toMatchObject({
      vendor: 'Total Wine',
    });
  });
});

describe('entry type', () => {
  it.each([
    ['Category', 'Repairs', 'maintenance'],
    ['Category', 'RV park', 'campground'],
    ['Category', 'Dining', 'restaurant'],
    ['Category', 'Propane', 'fuel'],
    ['Category', 'Fuel - Diesel', 'fuel'],
    ['Category', 'RV service', 'maintenance'],
    ['Category', 'Cell service', 'expense'],
    ['Gallons', '40', 'fuel'],
    ['Nights', '3', 'campground'],
    ['Category,Gallons', 'DEF,2.5', 'expense'],
  ])('%s of %s makes a %s entry', async (header, row, type) => {
    expect(await convertOneRow(header, row)).toMatchObject({ type });
  });

  it('asks about rows that do not say', async () => {
    expect((await previewFile('Date,Cost\n2026-03-04,5')).requiredInputs).toContain('entryType');
  });

  it('keeps an unknown type as the category', async () => {
    expect(await convertOneRow('Type', 'Laundry')).toMatchObject({
      type: 'expense',
      category: 'Laundry',
    });
  });

  it('accepts a stay without nights or a rating', async () => {
    expect(await convertOneRow('Type', 'Campground')).toMatchObject({ nights: null, rating: null });
  });
});

describe('amounts', () => {
  it('calculates a blank fuel cost from volume and price', async () => {
    expect(await convertOneRow('Gallons,Price', '15.0,3.139')).toMatchObject({ costMinor: 4_709 });
  });

  it('keeps a stated fuel cost', async () => {
    expect(await convertOneRow('Gallons,Price,Total', '15,3.139,45.00')).toMatchObject({
      costMinor: 4_500,
    });
  });

  it('takes a large Price beside a volume as the total', async () => {
    expect(await convertOneRow('Gallons,Price', '15,47.09')).toMatchObject({ costMinor: 4_709 });
  });

  it.each(['', '-', 'n/a', '$ -', 'Free'])('reads the cost “%s” as 0', async (cost) => {
    expect(await convertOneRow('Category,Cost', `Tolls,${cost}`)).toMatchObject({ costMinor: 0 });
  });

  it.each([
    ['Cost', '€12.50', 'EUR'],
    ['Cost', '12.50 CAD', 'CAD'],
    ['Cost (£)', '12.50', 'GBP'],
    ['Cost,Currency', '$12.50,cad', 'CAD'],
  ])('reads %s of %s as %s', async (header, row, currency) => {
    expect(await convertOneRow(header, row)).toMatchObject({ costMinor: 1_250, currency });
  });

  it("reads $ as the owner's own dollar", async () => {
    const { entries } = await previewFile('Date,Cost\n2026-03-04,$5', {
      target: { currency: 'CAD' },
    });

    expect(entries[0]?.currency).toBe('CAD');
  });

  it('never adds different currencies', async () => {
    const { totals } = await previewFile('Date,Cost\n2026-03-04,$5\n2026-03-05,¥5000');

    expect(totals).toEqual([
      { costMinor: 500, currency: 'USD' },
      { costMinor: 5_000, currency: 'JPY' },
    ]);
  });
});

describe('units', () => {
  it("converts the odometer to the coach's unit", async () => {
    const target = { distanceUnit: 'km' } as const;

    const { entries } = await previewFile('Date,Odometer (mi)\n2026-03-04,50000', { target });

    expect(entries[0]?.odometer).toBe(80_467.2);
  });

  it('takes a unit beside the number over the answer', async () => {
    const target = { distanceUnit: 'mi' } as const;

    const { entries } = await previewFile('Date,Odometer\n2026-03-04,16093.4 km', { target });

    expect(entries[0]?.odometer).toBe(10_000);
  });

  it('stores UK gallons as litres at the same cost', async () => {
    expect(await convertOneRow('UK gallons,Unit price', '10,6.50')).toMatchObject({
      fuelVolume: 45.461,
      fuelVolumeUnit: 'L',
      fuelUnitPriceMilli: 1_430,
      costMinor: 6_500,
    });
  });

  it('asks only what the file does not say', async () => {
    const file = 'Date,Odometer (km),Litres,Fuel type\n2026-03-04,1000,40,Diesel';

    expect((await previewFile(file)).requiredInputs).toEqual(['columns']);
  });
});

it('keeps a title of more than 120 characters in the notes', async () => {
  const title = 'x'.repeat(121);

  expect(await convertOneRow('Description,Notes', `${title},Paid`)).toMatchObject({
    title: null,
    notes: `${title}\nPaid`,
  });
});

it('names the columns that are not imported', async () => {
  const { ignoredColumns } = await previewFile('Date,Cost,Latitude,Spare\n2026-03-04,5,33.4,');

  expect(ignoredColumns).toEqual(['Latitude']);
});
