import type { Printer, Sharing, StoragePath } from '@/services/types';

import { files, readBlob, writeBlob } from './files';

const PRINTABLE_MIME = 'text/html';
/** The margin that the phone's printer applies. */
const PAGE_MARGIN_POINTS = 36;

/** A page cannot create a PDF, so the file holds the HTML, ready for the browser's Print command. */
export const printer: Printer = {
  printToPdf(html, path, { width, height }) {
    const pageStyle = `<style>@page { size: ${width}pt ${height}pt; margin: ${PAGE_MARGIN_POINTS}pt; }</style>`;
    return writeBlob(path, new Blob([html, pageStyle], { type: PRINTABLE_MIME }));
  },
};

async function downloadFile(path: StoragePath, mime: string) {
  const blob = readBlob(files.getUri(path));
  const name = path.slice(path.lastIndexOf('/') + 1);
  const isPrintable = blob.type === PRINTABLE_MIME;
  const link = document.createElement('a');
  link.href = URL.createObjectURL(isPrintable ? blob : new Blob([blob], { type: mime }));
  link.download = isPrintable ? `${name}.html` : name;
  link.click();
}

export const sharing: Sharing = { shareFile: downloadFile, viewFile: downloadFile };
