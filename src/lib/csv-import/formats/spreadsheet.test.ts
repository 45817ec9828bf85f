import Papa from 'papaparse';

import { SPREADSHEET_CSV } from '@test/csv-fixtures';
import { previewFile } from '@test/csv-preview';

const [HEADER = [], ...ROWS] = Papa.parse<string[]>(SPREADSHEET_CSV.trim()).data;
const TABLE = [HEADER, ...ROWS];

function replaceColumn(table: string[][], name: string, cells: string[]): string[][] {
  const index = HEADER.indexOf(name);
  return table.map((row, rowIndex) =>
    rowIndex === 0 ? row : row.with(index, cells[rowIndex - 1] ?? ''),
  );
}

const formatWithDates = (...dates: string[]) => Papa.unparse(replaceColumn(TABLE, 'Date', dates));

const GERMAN_TABLE = replaceColumn(
  replaceColumn(replaceColumn(TABLE, 'Odometer', ['48.260', '48.910']), 'Gallons', ['62,418']),
  'Cost',
  ['237,13', '1.234,56', '135,00', '14,50'],
);

it('reads the clean file', async () => {
  const { format, entries } = await previewFile(SPREADSHEET_CSV);

  expect(format).toBe('spreadsheet');
  expect(entries).toMatchObject([
    {
      date: '2026-03-04',
      type: 'fuel',
      fuelKind: 'diesel',
      fuelVolume: 62.418,
      odometer: 48_260,
      costMinor: 23_713,
    },
    { date: '2026-03-25', type: 'maintenance', vendor: 'Mesa RV Electric', costMinor: 123_456 },
    { date: '2026-04-03', type: 'campground', placeName: 'Saguaro Flats', notes: 'Site 12' },
    { date: '2026-04-18', type: 'expense', category: 'Tolls', vendor: 'Café Crossing' },
  ]);
});

it.each([
  ['semicolons', Papa.unparse(TABLE, { delimiter: ';' })],
  ['tabs', Papa.unparse(TABLE, { delimiter: '\t' })],
  ['pipes', Papa.unparse(TABLE, { delimiter: '|' })],
  ['a separator line', `sep=;\n${Papa.unparse(TABLE, { delimiter: ';' })}`],
  ['every cell quoted', Papa.unparse(TABLE, { quotes: true })],
  ['a space before a quote', SPREADSHEET_CSV.replace(',14.50', ', "14.50"')],
  ['an upper-case header', Papa.unparse([HEADER.map((name) => name.toUpperCase()), ...ROWS])],
  ['spaces around every cell', Papa.unparse(TABLE.map((row) => row.map((cell) => ` ${cell} `)))],
  ['reversed columns', Papa.unparse(TABLE.map((row) => row.toReversed()))],
  ['an extra column', Papa.unparse(TABLE.map((row, index) => [index ? 'Visa' : 'Card', ...row]))],
  ['a title', `Our costs, fuel and all\nExported on,2026-05-01\n\n${SPREADSHEET_CSV}`],
  ['empty rows', Papa.unparse(TABLE.flatMap((row) => [row, row.map(() => ''), []]))],
  ['a totals row', `${SPREADSHEET_CSV}Total,,,,62.418,1621.19,\n`],
  ['CR', SPREADSHEET_CSV.replaceAll('\n', '\r')],
  ['CRLF', SPREADSHEET_CSV.replaceAll('\n', '\r\n')],
  ['mixed line endings', SPREADSHEET_CSV.replace('\n', '\r\n')],
  ['a byte order mark', `\uFEFF${SPREADSHEET_CSV}`],
  ['3/4/26', formatWithDates('3/4/26', '3/25/26', '4/3/26', '4/18/26')],
  ['04.03.2026', formatWithDates('04.03.2026', '25.03.2026', '03.04.2026', '18.04.2026')],
  ['4 Mar 2026', formatWithDates('4 Mar 2026', '25 Mar 2026', '3 Apr 2026', '18 Apr 2026')],
  [
    '$1,234.56',
    Papa.unparse(replaceColumn(TABLE, 'Cost', ['$237.13', '$1,234.56', '$135', '$14.50'])),
  ],
  ['1.234,56', Papa.unparse(GERMAN_TABLE, { delimiter: ';' })],
])('gives the entries of the clean file with %s', async (_, contents) => {
  const cleanPreview = await previewFile(SPREADSHEET_CSV);

  expect((await previewFile(contents)).entries).toEqual(cleanPreview.entries);
});

it('keeps the first row of a file without a header', async () => {
  const { entryCount } = await previewFile('2026-03-04,Tolls,5\n2026-03-05,Tolls,6\n');

  expect(entryCount).toBe(2);
});

it('finds the dates under an unknown name', async () => {
  const { firstDate } = await previewFile('Stand;Tag;Betrag\n48260;25.03.2026;12,50\n');

  expect(firstDate).toBe('2026-03-25');
});

it.each([
  ['312.4', '290', null],
  ['48260', '48550', 48_260],
])('reads Miles of %s and %s as the odometer %s', async (first, second, odometer) => {
  const { entries } = await previewFile(
    `Date,Miles,Gallons\n2026-03-04,${first},40\n2026-03-09,${second},38\n`,
  );

  expect(entries[0]?.odometer).toBe(odometer);
});

it('lists the rows of a second table with other columns', async () => {
  const { skippedRows } = await previewFile(
    `${SPREADSHEET_CSV}Date,Cost,Nights\n2026-05-01,90,2\n`,
  );

  expect(skippedRows.map(({ lineNumber }) => lineNumber)).toEqual([6, 7]);
});

it('lists a record above the column names', async () => {
  const { skippedRows } = await previewFile(`2026-01-05,Tolls,Bridge\n${SPREADSHEET_CSV}`);

  expect(skippedRows).toEqual([
    { lineNumber: 1, reason: 'It is above the column names on line 2.' },
  ]);
});

it('leaves out a subtotal that has a date', async () => {
  const { skippedRows } = await previewFile(`${SPREADSHEET_CSV}2026-04-30,Subtotal,,,,149.50,\n`);

  expect(skippedRows).toEqual([{ lineNumber: 6, reason: 'It is a totals row.' }]);
});
