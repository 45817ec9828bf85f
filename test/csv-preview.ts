import { previewCsv } from '../dev/preview-csv';
import { TODAY } from './builders';

/** Runs the import pipeline on `contents` without a logbook, on the date of the fake clock. */
export function previewFile(
  contents: string | Uint8Array,
  { choices, target }: Parameters<typeof previewCsv>[1] = {},
) {
  const bytes = typeof contents === 'string' ? new TextEncoder().encode(contents) : contents;
  return previewCsv(bytes, { choices, target: { today: TODAY, ...target } });
}
