import { formatDate } from '../format/date-format';
import { formatCount } from '../format/number-format';
import { formatMoney, formatTotals, sumByCurrency } from '../money';
import { classifyReading } from '../readings/meter-history';
import { getMeterLabel, listCoachMeters } from '../readings/meter-labels';
import { getEntryPlace, type LogEntry } from '../records/log-entry';
import { formatReading, type Meter } from '../units';
import { html } from './markup';
import type { HistoryOptions, ServiceHistory } from './service-history';

const NOTES_LINE_LENGTH = 110;
const MAX_UNBROKEN_LINE_COUNT = 25;

/** Notes of about half a page or more flow across pages, since moving them whole leaves blank pages. */
function isLongText(notes: string): boolean {
  return notes.split('\n').length + notes.length / NOTES_LINE_LENGTH > MAX_UNBROKEN_LINE_COUNT;
}

/** Returns what a reader must know about the entry's reading, or null. */
function getReadingRemark(history: ServiceHistory, entry: LogEntry, meter: Meter, value: number) {
  const isCorrected = meter === 'odometer' ? entry.isOdometerCorrected : entry.isGenHoursCorrected;
  if (isCorrected) return 'Later corrected';
  const { meterIndex } = classifyReading(
    { sequence: Infinity, source: 'entry', date: entry.date, value },
    history.meterEvents[meter],
  );
  return meterIndex < (history.readings[meter]?.meterIndex ?? 0) ? 'Old meter' : null;
}

function renderReadingCell(history: ServiceHistory, entry: LogEntry, meter: Meter, locale: string) {
  const value = entry[meter];
  if (value === null) return html`<td></td>`;
  const remark = getReadingRemark(history, entry, meter, value);
  return html`<td class="number">
    ${formatReading(value, meter, history.coach.unit, locale)}
    ${remark && html`<p class="detail">${remark}</p>`}
  </td>`;
}

/** Returns the title and the completed items, or the category when the entry has neither. */
export function listWorkDone({ title, completedItems, category }: LogEntry): string[] {
  const itemNames = completedItems.map(({ name }) => name);
  const lines = [...new Set(title === null ? itemNames : [title, ...itemNames])];
  return lines.length > 0 ? lines : [category];
}

function renderEntry(
  history: ServiceHistory,
  entry: LogEntry,
  options: HistoryOptions,
  locale: string,
) {
  const meters = listCoachMeters(history.coach);
  const hasNotes = options.hasNotes && entry.notes.trim() !== '';
  const notesColumnCount = 2 + meters.length + Number(options.hasCosts);
  return html`<tbody class="${hasNotes && isLongText(entry.notes) ? 'long-entry' : 'entry'}">
    <tr class="${hasNotes && 'has-notes'}">
      <td>
        ${formatDate(entry.date)}
        ${entry.isFromPreviousOwner && html`<p class="detail">Previous owner</p>`}
      </td>
      <td>${listWorkDone(entry).map((line) => html`<p><strong>${line}</strong></p>`)}</td>
      <td>${getEntryPlace(entry)}</td>
      ${meters.map((meter) => renderReadingCell(history, entry, meter, locale))}
      ${options.hasCosts && html`<td class="number">${entry.costMinor > 0 && formatMoney(entry, locale)}</td>`}
    </tr>
    ${
      hasNotes &&
      html`<tr>
        <td></td>
        <td colspan="${notesColumnCount}" class="detail">
          <span class="notes">${entry.notes.trim()}</span>
        </td>
      </tr>`
    }
  </tbody>`;
}

export function renderMaintenanceSection(
  history: ServiceHistory,
  options: HistoryOptions,
  locale: string,
) {
  const { coach, entries } = history;
  const heading = html`<h2>Maintenance record</h2>`;
  if (entries.length === 0)
    return html`${heading}
      <p>No maintenance has been logged.</p>`;

  const entryCount = formatCount(entries.length, locale, 'entry', 'entries');
  const totalCost = formatTotals(sumByCurrency(entries), locale);
  const renderMeterHeader = (meter: Meter) =>
    html`<th class="number" style="width: 13%">${getMeterLabel(meter, coach)}</th>`;
  return html`${heading}
    <table>
      <thead>
        <tr>
          <th style="width: 14%">Date</th>
          <th>Work done</th>
          <th style="width: 20%">Vendor</th>
          ${listCoachMeters(coach).map(renderMeterHeader)}
          ${options.hasCosts && html`<th class="number" style="width: 14%">Cost</th>`}
        </tr>
      </thead>
      ${entries.map((entry) => renderEntry(history, entry, options, locale))}
    </table>
    <p class="footnote number">
      <strong>${entryCount}${options.hasCosts && ` · Total ${totalCost}`}</strong>
    </p>`;
}
