import { previewFile } from '@test/csv-preview';

it.each([
  ['Date,Cost,Notes', '$1,234.56', 'Cost “$1,234.56”'],
  ['Date,Cost,Notes', '1,200', 'Cost “1,200”'],
  ['Date,Cost,Balance', '$1,234.56', 'Cost “$1,234.56”'],
  ['Date,Cost,Balance', '1,234.56,', 'Cost “1,234.56”'],
  ['Date,Cost,Odometer', '1,234.56', 'Cost “1,234.56”'],
  ['Date,Odometer,Cost,Notes', '48,260,55.10', 'Odometer “48,260”'],
  ['Date,Description,Cost,Notes,Odometer', 'Tires,$1,234.56,', 'Cost “$1,234.56”'],
])('leaves out a number that its comma split: %s with %s', async (header, cells, quotedCell) => {
  const { skippedRows } = await previewFile(`${header}\n2026-03-04,${cells}\n`);

  expect(skippedRows).toEqual([
    {
      lineNumber: 2,
      reason: `${quotedCell} may be one number or two. If one, remove its comma. If two, add “.0” to the first.`,
    },
  ]);
});

it('sees the shift into a column of words that is not imported', async () => {
  const file = 'Date,Cost,Card\n2026-03-03,5.00,Visa\n2026-03-04,1,234.56\n';

  expect((await previewFile(file)).skippedRowCount).toBe(1);
});

it.each([
  ['a quoted number', 'Date,Cost,Notes\n2026-03-04,"$1,234.56"', 123_456],
  ['a cost beside an odometer', 'Date,Cost,Odometer\n2026-03-04,45,120', 4_500],
  ['a cost beside a volume', 'Date,Cost,Liters\n2026-03-04,300,160.25', 30_000],
  ['a cost beside a running total', 'Date,Cost,Balance\n2026-03-04,45,345.60', 4_500],
  ['a cost with decimals beside a site number', 'Date,Cost,Notes\n2026-03-04,45.0,112', 4_500],
  ['semicolons', 'Date;Cost;Notes\n2026-03-04;45;112', 4_500],
])('imports %s', async (_, file, costMinor) => {
  expect((await previewFile(file)).entries).toMatchObject([{ costMinor }]);
});
