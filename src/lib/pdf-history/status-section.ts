import { SERVICE_STATUS_APPEARANCE } from '@/constants/appearance';

import { formatDate } from '../format/date-format';
import type { ScheduledItem } from '../service/schedule';
import { formatInterval, formatRemaining } from '../service/trigger-text';
import type { Trigger } from '../service-status';
import { formatReading, type DistanceUnit } from '../units';
import { html } from './markup';
import type { ServiceHistory } from './service-history';

function formatDueValue(trigger: Trigger, unit: DistanceUnit, locale: string): string {
  if (trigger.kind === 'months') return formatDate(trigger.dueDate);
  if (trigger.dueValue < 0) return 'On the old meter';
  return formatReading(trigger.dueValue, trigger.kind, unit, locale);
}

function renderItem(scheduled: ScheduledItem, unit: DistanceUnit, locale: string) {
  const { item, baseline, status, triggers, leadingTrigger } = scheduled;
  const lastDoneDate = formatDate(baseline.lastDoneDate);
  // An estimate is only where counting started, and must not read as work that was done.
  const lastDone = baseline.isEstimated
    ? html`Not recorded
        <p class="detail">Counted from ${lastDoneDate}</p>`
    : lastDoneDate;
  return html`<tr>
    <td><strong>${item.name}</strong></td>
    <td>${lastDone}</td>
    <td>${triggers.map((trigger) => html`<p>${formatInterval(trigger, unit, locale)}</p>`)}</td>
    <td>${triggers.map((trigger) => html`<p>${formatDueValue(trigger, unit, locale)}</p>`)}</td>
    <td>
      <strong class="${status}">${SERVICE_STATUS_APPEARANCE[status].label}</strong>
      <p class="detail">${formatRemaining(leadingTrigger, unit, locale)}</p>
    </td>
  </tr>`;
}

export function renderStatusSection({ coach, items }: ServiceHistory, locale: string) {
  if (items.length === 0) return null;
  return html`<h2>Service status</h2>
    <table>
      <thead>
        <tr>
          <th style="width: 30%">Item</th>
          <th style="width: 21%">Last done</th>
          <th style="width: 18%">Interval</th>
          <th>Next due</th>
          <th>Status</th>
        </tr>
      </thead>
      <tbody>
        ${items.map((item) => renderItem(item, coach.unit, locale))}
      </tbody>
    </table>`;
}
