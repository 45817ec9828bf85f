import { html } from './markup';

/** The printer adds the page margins. Statuses differ in wording, so they survive a grey print. */
export const HISTORY_STYLES = html`<style>
  @page {
    @bottom-right {
      content: 'Page ' counter(page) ' of ' counter(pages);
      font:
        8pt Helvetica,
        Roboto,
        Arial,
        sans-serif;
      color: #4d616b;
    }
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    font:
      9.5pt/1.4 -apple-system,
      Roboto,
      Helvetica,
      Arial,
      sans-serif;
    color: #10232c;
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
    -webkit-text-size-adjust: none;
  }
  header {
    padding-bottom: 10pt;
    border-bottom: 2pt solid #0b6186;
  }
  h1 {
    font-size: 24pt;
    line-height: 1.2;
  }
  h2 {
    margin: 20pt 0 6pt;
    font-size: 13pt;
    break-after: avoid;
  }
  dl {
    display: flex;
    gap: 24pt;
    margin-top: 12pt;
  }
  dd {
    font-size: 13pt;
    font-weight: 700;
  }
  dt,
  th,
  .eyebrow {
    font-size: 7.5pt;
    font-weight: 700;
    letter-spacing: 0.5pt;
    text-transform: uppercase;
    color: #4d616b;
  }
  .eyebrow {
    color: #0b6186;
  }
  .subtitle {
    font-size: 12pt;
  }
  .detail {
    font-size: 8.5pt;
    font-weight: 400;
    color: #4d616b;
  }
  .notes {
    white-space: pre-wrap;
  }
  .notice {
    margin-top: 10pt;
    padding: 7pt 10pt;
    background: #fdf0d9;
    break-inside: avoid;
  }
  .footnote {
    margin-top: 8pt;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
  }
  thead {
    display: table-header-group;
  }
  tr {
    break-inside: avoid;
  }
  th,
  td {
    padding: 5pt 6pt;
    text-align: left;
    vertical-align: top;
  }
  th {
    background: #eaeff1;
  }
  td {
    border-bottom: 0.5pt solid #c9d4d9;
  }
  .has-notes td {
    padding-bottom: 0;
    border-bottom: 0;
  }
  tbody.entry {
    break-inside: avoid;
  }
  .long-entry tr + tr {
    break-inside: auto;
  }
  .number {
    text-align: right;
    font-variant-numeric: tabular-nums;
  }
  .overdue {
    color: #b42318;
  }
  .dueSoon {
    color: #935106;
  }
  .ok {
    color: #17713f;
  }
  .receipts {
    break-before: page;
  }
  .receipts td {
    padding: 8pt 6pt 0 0;
    border: 0;
  }
  .receipts img {
    display: block;
    max-width: 100%;
    max-height: 280pt;
    margin-top: 3pt;
    border: 0.5pt solid #c9d4d9;
  }
</style>`;
