import fc from 'fast-check';
import Papa from 'papaparse';

import { buildCoach, buildEntry, buildFuelEntry } from '@test/builders';

import type { LogEntryFields } from '../records/log-entry';
import {
  formatCsvHeader,
  formatCsvRows,
  parseServiceItemNames,
  unescapeCsvText,
} from './csv-format';

function formatRow(fields: LogEntryFields, hasDetails: boolean, coach = buildCoach()) {
  const entry = { ...fields, id: 'entry', coachId: 'coach', isFromPreviousOwner: false };
  return formatCsvRows([entry], coach, hasDetails);
}

function parseCell(column: string, fields: LogEntryFields, coach = buildCoach()) {
  const text = formatCsvHeader(true) + formatRow(fields, true, coach);
  const { data } = Papa.parse<Record<string, string>>(text, {
    header: true,
    delimiter: ',',
    newline: '\r\n',
  });
  return data[0]?.[column] ?? 'missing column';
}

const awkwardText = fc.string({ unit: fc.constantFrom(...`a ,;"'=+-@\t\r\né🚐`), minLength: 1 });

it('starts with a byte order mark and the nine columns', () => {
  expect(formatCsvHeader(false)).toBe(
    '\uFEFFdate,type,category,place,odometer,genHours,cost,currency,notes\r\n',
  );
});

it('leaves unknown values blank and ends a record with CRLF', () => {
  expect(formatRow(buildEntry('expense', { vendor: 'Harbor', costMinor: 123_450 }), false)).toBe(
    '2027-01-10,expense,Other,Harbor,,,1234.50,USD,\r\n',
  );
});

it('appends the details of a fill', () => {
  expect(formatRow(buildFuelEntry({ odometer: 0, isPartialFill: true }), true)).toBe(
    '2027-01-10,fuel,Fuel,,0,,170.00,USD,,,,,,,diesel,40,gal,mi,4.25,true,false\r\n',
  );
});

it.each([
  ['JPY', '5000'],
  ['USD', '50.00'],
  ['KWD', '5.000'],
])('writes a cost with the decimals of %s', (currency, expectedCell) => {
  expect(parseCell('cost', buildEntry('expense', { costMinor: 5_000, currency }))).toBe(
    expectedCell,
  );
});

it('omits hours for a coach without a generator', () => {
  const fields = buildEntry('maintenance', { genHours: 12 });
  expect(parseCell('genHours', fields, buildCoach({ hasGenerator: false }))).toBe('');
});

it.each(['a, b', 'the 5" hose', 'one\ntwo\r\nthree', 'Lucía 🚐', "'tis fine"])(
  'keeps the notes %j as they are',
  (notes) => {
    expect(parseCell('notes', buildEntry('expense', { notes }))).toBe(notes);
  },
);

it.each(['=1+1', '+1', '-1', '@a', '\ta', '\ra', '=a\nb', "'=a"])(
  'puts an apostrophe before the notes %j',
  (notes) => {
    expect(parseCell('notes', buildEntry('expense', { notes }))).toBe(`'${notes}`);
  },
);

it('restores any notes', () => {
  fc.assert(
    fc.property(awkwardText, (notes) => {
      expect(unescapeCsvText(parseCell('notes', buildEntry('expense', { notes })))).toBe(notes);
    }),
    { seed: 4 },
  );
});

it('restores any service item names', () => {
  const itemName = awkwardText.map((text) => text.trim() || 'a');
  fc.assert(
    fc.property(fc.array(itemName), (names) => {
      const completedItems = names.map((name) => ({ name, serviceItemId: null }));
      const cell = parseCell('serviceItems', buildEntry('maintenance', { completedItems }));
      expect(parseServiceItemNames(unescapeCsvText(cell))).toEqual(names);
    }),
    { seed: 4 },
  );
});

it('quotes a cell that holds the delimiter of another locale', () => {
  expect(formatRow(buildEntry('expense', { notes: 'a;=1' }), false)).toContain(',"a;=1"\r\n');
});
