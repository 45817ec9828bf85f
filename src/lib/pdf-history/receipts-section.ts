import { formatDate } from '../format/date-format';
import { formatCount, formatNumber } from '../format/number-format';
import { listWorkDone } from './maintenance-section';
import { html } from './markup';
import { MAX_HISTORY_PHOTOS, type HistoryReceipts, type ReceiptPhoto } from './service-history';

const PHOTOS_PER_ROW = 2;

/** Returns a sentence for each reason that a receipt is not shown. */
function listOmissions({ photos, photoCount, documentCount }: HistoryReceipts, locale: string) {
  const unreadableCount = Math.min(photoCount, MAX_HISTORY_PHOTOS) - photos.length;
  return [
    photoCount > MAX_HISTORY_PHOTOS &&
      `This history is limited to the latest ${MAX_HISTORY_PHOTOS} of ${formatNumber(photoCount, locale)} receipt photos.`,
    unreadableCount > 0 && `${formatCount(unreadableCount, locale, 'photo')} could not be read.`,
    documentCount > 0 &&
      `The owner also holds ${formatCount(documentCount, locale, 'PDF receipt')}, not shown here.`,
  ].filter((sentence) => sentence !== false);
}

function renderPhoto({ entry, jpegBase64 }: ReceiptPhoto) {
  return html`<td>
    <p><strong>${formatDate(entry.date)}</strong> · ${listWorkDone(entry).join(', ')}</p>
    <img alt="Receipt" src="data:image/jpeg;base64,${jpegBase64}" />
  </td>`;
}

export function renderReceiptsSection(receipts: HistoryReceipts, locale: string) {
  const { photos, photoCount, documentCount } = receipts;
  if (photoCount + documentCount === 0) return null;
  const rows = Array.from({ length: Math.ceil(photos.length / PHOTOS_PER_ROW) }, (_, index) =>
    photos.slice(index * PHOTOS_PER_ROW, (index + 1) * PHOTOS_PER_ROW),
  );
  return html`<section class="${photos.length > 0 && 'receipts'}">
    <h2>Receipts</h2>
    <p class="detail">${listOmissions(receipts, locale).join(' ')}</p>
    <table>
      ${rows.map(
        (row) =>
          html`<tr>
            ${row.map(renderPhoto)}
          </tr>`,
      )}
    </table>
  </section>`;
}
