import { HISTORY_STYLES } from './history-styles';
import { renderMaintenanceSection } from './maintenance-section';
import { html } from './markup';
import { renderReceiptsSection } from './receipts-section';
import type { HistoryOptions, ServiceHistory } from './service-history';
import { renderStatusSection } from './status-section';
import { renderSummary } from './summary-section';

const LETTER_COUNTRY_CODES = ['US', 'CA', 'MX'];

/** Returns US Letter or A4, in points. */
export function getPageSize(countryCode: string | null) {
  return LETTER_COUNTRY_CODES.includes(countryCode ?? 'US')
    ? { width: 612, height: 792 }
    : { width: 595, height: 842 };
}

export function renderHistoryDocument(
  history: ServiceHistory,
  options: HistoryOptions,
  locale: string,
): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${history.coach.name} service history</title>
        ${HISTORY_STYLES}
      </head>
      <body>
        ${renderSummary(history, locale)} ${renderStatusSection(history, locale)}
        ${renderMaintenanceSection(history, options, locale)}
        <p class="footnote detail">Prepared with Coachmile from the owner's own records.</p>
        ${history.receipts && renderReceiptsSection(history.receipts, locale)}
      </body>
    </html>`.source;
}
