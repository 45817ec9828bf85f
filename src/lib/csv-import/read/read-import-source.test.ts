import { previewFile } from '@test/csv-preview';

import { createLongTask, TaskCancelledError } from '../../tasks/long-task';
import { readImportSource } from './read-import-source';

const buildRows = (rowCount: number) => `Date,Cost\n${'2026-03-04,1\n'.repeat(rowCount)}`;
const encodeText = (text: string) => new TextEncoder().encode(text);

it.each([
  ['an empty file', '', 'This file is empty.'],
  ['only blank rows', '\uFEFF\r\n,,\r\n', 'This file is empty.'],
  ['only a header', 'Date,Cost\n', 'no rows under them'],
  ['a JPEG', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0), 'This is a photo'],
  ['a PNG', Uint8Array.of(0x89, 0x50, 0x4e, 0x47), 'This is a photo'],
  ['a HEIC', '\0\0\0\x18ftypheic', 'This is a photo'],
  ['an .xlsx workbook', 'PK\x03\x04', 'spreadsheet workbook'],
  ['an .xls workbook', Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0), 'spreadsheet workbook'],
  ['a PDF', '%PDF-1.7', 'This is a PDF'],
  ['Windows-1252', Buffer.from('Date,Notes\n2026-03-04,Café', 'latin1'), '“CSV UTF-8”'],
  ['UTF-16', Buffer.from('Date,Cost\n2026-03-04,1', 'utf16le'), '“CSV UTF-8”'],
  ['prose', 'Dear diary\nWe drove to Tucson\n', "isn't a table"],
  [
    'an open quote',
    'Date,Notes\n2026-03-04,"Open\n2026-03-05,Next\n',
    'Line 2 has a quotation mark',
  ],
  ['20 MB and one byte', new Uint8Array(20 * 1024 * 1024 + 1), 'larger than 20 MB'],
  ['100,001 rows', buildRows(100_001), 'more than 100,000 rows'],
])('refuses %s with its cause', async (_, contents, expectedText) => {
  await expect(previewFile(contents)).rejects.toMatchObject({
    userMessage: expect.stringContaining(expectedText),
  });
});

it('reads exactly 100,000 rows', async () => {
  const { tables } = await readImportSource(encodeText(buildRows(100_000)), createLongTask());

  expect(tables[0]?.rows.at(-1)?.lineNumber).toBe(100_001);
});

it('keeps the last row when the parser pauses on it', async () => {
  const bytes = encodeText(buildRows(2_499).trimEnd());

  const { tables } = await readImportSource(bytes, createLongTask());

  expect(tables[0]?.rows).toHaveLength(2_499);
});

it('stops reading when the task is cancelled', async () => {
  const controller = new AbortController();
  const task = createLongTask({ signal: controller.signal, onProgress: () => controller.abort() });

  const reading = readImportSource(encodeText(buildRows(10_000)), task);

  await expect(reading).rejects.toBeInstanceOf(TaskCancelledError);
});
